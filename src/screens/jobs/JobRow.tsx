import { useRouter } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { isLate, type JobSummary } from '../../core/jobs/job-list';
import { useBusiness } from '../../hooks/app';
import { Badge } from '../../ui/Badge';
import { Stack } from '../../ui/layout';
import { Compact, Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { JobBadge } from './JobBadge';
import { JobWords } from './JobWords';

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
  const detail =
    year && !today.startsWith(year)
      ? year
      : day && `${day} ${time ? format.time(time) : ''}`.trim();
  const badge = late ? (
    <Badge label="Late" tone="danger" />
  ) : (
    !grouped && <JobBadge status={job.status} />
  );
  return (
    <Touchable onPress={() => router.push(`/job/${job.id}`)} style={styles.row}>
      <Stack fill>
        <JobWords job={job} detail={detail} badge={badge} />
      </Stack>
      <View style={styles.date}>
        <Compact>{when}</Compact>
      </View>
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
  date: { minWidth: 36, alignItems: 'center' },
});
