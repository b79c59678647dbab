import { useRouter } from 'expo-router';
import type { JobStatus } from '../../core/db/tables/jobs';
import type { JobSummary } from '../../core/jobs/job-list';
import { JOB_STATUS_LABELS } from '../../core/jobs/status';
import { useFormat } from '../../hooks/app';
import { Badge } from '../../ui/Badge';
import { Row } from '../../ui/Row';
import type { Tone } from '../../ui/theme';

const TONES: Record<JobStatus, Tone> = {
  Enquiry: 'neutral',
  Quoted: 'accent',
  Scheduled: 'info',
  InProgress: 'warning',
  Completed: 'success',
  Cancelled: 'neutral',
};

export function JobBadge({ status }: { status: JobStatus }) {
  return <Badge label={JOB_STATUS_LABELS[status]} tone={TONES[status]} />;
}

export function JobRow({ job }: { job: JobSummary }) {
  const router = useRouter();
  const format = useFormat();
  const { scheduledOn, scheduledTime } = job;
  return (
    <Row
      title={job.title}
      detail={[
        job.customerName,
        scheduledOn && format.day(scheduledOn),
        scheduledTime && format.time(scheduledTime),
      ]}
      badge={<JobBadge status={job.status} />}
      onPress={() => router.push(`/job/${job.id}`)}
    />
  );
}
