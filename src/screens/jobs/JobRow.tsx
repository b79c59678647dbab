import { useRouter } from 'expo-router';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { isLate, type JobSummary } from '../../core/jobs/job-list';
import type { Visit } from '../../core/jobs/schedule';
import { describeMinutes } from '../../core/jobs/time';
import { useBusiness, useFormat } from '../../hooks/app';
import { Badge } from '../../ui/Badge';
import { Icon } from '../../ui/Icon';
import { Inline, Stack } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { JobBadge } from './JobBadge';

interface JobRowProps {
  job: JobSummary;
  /** A heading above already names the status. */
  grouped?: boolean;
}

/** A job in a list of many days, led by its date. */
export function JobRow({ job, grouped }: JobRowProps) {
  const router = useRouter();
  const { format, today } = useBusiness();
  const { scheduledOn: date, scheduledTime: time } = job;
  const year = date?.slice(0, 4);
  const late = isLate(job, today);
  const when = date ? (
    <>
      <Text variant="small" ink={late ? 'danger' : 'muted'}>
        {format.shortMonth(date)}
      </Text>
      <Text variant="heading" ink={late ? 'danger' : 'ink'}>
        {Number(date.slice(8))}
      </Text>
    </>
  ) : (
    <Text variant="small" ink="muted" align="center">
      {'No\ndate'}
    </Text>
  );
  const day = date && (date === today ? 'Today' : format.weekday(date));
  return (
    <Entry
      job={job}
      when={<View style={styles.date}>{when}</View>}
      detail={
        year && !today.startsWith(year)
          ? year
          : day && `${day} ${time ? format.time(time) : ''}`.trim()
      }
      badges={
        late ? <Badge label="Late" tone="danger" /> : !grouped && <JobBadge status={job.status} />
      }
      onPress={() => router.push(`/job/${job.id}`)}
    />
  );
}

/** A job in one day's list, led by its time. */
export function VisitRow({ visit, onPress }: { visit: Visit; onPress: () => void }) {
  const format = useFormat();
  const { scheduledTime: time, lengthMinutes, status, clashes } = visit;
  const when = (
    <View style={styles.time}>
      <Text variant="label" ink={time ? 'ink' : 'muted'}>
        {time ? format.time(time) : 'Any time'}
      </Text>
      {lengthMinutes ? (
        <Text variant="small" ink="muted">
          {describeMinutes(lengthMinutes)}
        </Text>
      ) : null}
    </View>
  );
  const badge =
    status === 'Scheduled' ? (
      clashes && <Badge label="Clash" tone="danger" />
    ) : (
      <JobBadge status={status} />
    );
  return (
    <Entry
      job={visit}
      when={when}
      detail={visit.siteAddress?.split('\n')[0]}
      badges={badge}
      onPress={onPress}
    />
  );
}

interface EntryProps {
  job: JobSummary;
  when: ReactNode;
  detail: string | null | undefined;
  badges: ReactNode;
  onPress: () => void;
}

function Entry({ job, when, detail, badges, onPress }: EntryProps) {
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Stack gap="none" fill>
        <View style={styles.title}>
          <Text variant="strong" lines={3}>
            {job.title}
          </Text>
          {badges}
        </View>
        <Inline spread>
          <Text variant="caption" lines={2}>
            {[job.customerName, detail].filter(Boolean).join(' · ')}
          </Text>
          {job.repeats ? <Icon glyph={Repeat} ink="muted" size={16} /> : null}
        </Inline>
      </Stack>
      {when}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // Reversed, so that a screen reader begins with the title.
  row: {
    flexDirection: 'row-reverse',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  title: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  date: { minWidth: 36, alignItems: 'center' },
  time: { minWidth: 72 },
});
