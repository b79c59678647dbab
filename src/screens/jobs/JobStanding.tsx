import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet, View } from 'react-native';
import { JOB_STATUSES, type JobStatus } from '../../core/db/tables/jobs';
import { isLate } from '../../core/jobs/job-list';
import type { JobView } from '../../core/jobs/job-view';
import { JOB_STATUS_LABELS } from '../../core/jobs/status';
import { useBusiness } from '../../hooks/app';
import { Badge } from '../../ui/Badge';
import { useDialog } from '../../ui/Dialog';
import { Icon } from '../../ui/Icon';
import { Inline } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { radius, size, space, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { JOB_TONES } from './JobBadge';

const STEPS: JobStatus[] = JOB_STATUSES.filter((status) => status !== 'Cancelled');

/** How far a job has come from Enquiry to Completed. A tap moves it to any other step. */
export function JobStanding({
  job,
  onChange,
}: {
  job: JobView;
  onChange: (status: JobStatus) => void;
}) {
  const { today } = useBusiness();
  const colors = useColors();
  const dialog = useDialog();
  const label = JOB_STATUS_LABELS[job.status];
  const reached = STEPS.indexOf(job.status);
  const choose = () =>
    dialog.menu(
      'Change the status to',
      STEPS.map(
        (step) =>
          step !== job.status && { label: JOB_STATUS_LABELS[step], onPress: () => onChange(step) },
      ),
    );

  return (
    <Touchable aria-label={`Status: ${label}`} onPress={choose} style={styles.standing}>
      <Inline wrap>
        <Text variant="title">{label}</Text>
        <Icon glyph={ChevronDown} ink="muted" />
        {isLate(job, today) && <Badge label="Late" tone="danger" />}
        {job.billed ? <Badge label="Invoiced" tone="success" /> : null}
        {job.noCharge ? <Badge label="No charge" /> : null}
      </Inline>
      <Inline gap="xs">
        {STEPS.map((step, index) => (
          <View
            key={step}
            style={[
              styles.step,
              { backgroundColor: index <= reached ? colors[JOB_TONES[job.status]] : colors.border },
            ]}
          />
        ))}
      </Inline>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  standing: { minHeight: size.target, gap: space.sm },
  step: { flex: 1, height: 6, borderRadius: radius.pill },
});
