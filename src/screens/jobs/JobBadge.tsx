import type { JobStatus } from '../../core/db/tables/jobs';
import { JOB_STATUS_LABELS } from '../../core/jobs/status';
import { Badge } from '../../ui/Badge';
import type { Tone } from '../../ui/theme';

export const JOB_TONES: Record<JobStatus, Tone> = {
  Enquiry: 'neutral',
  Quoted: 'accent',
  Scheduled: 'info',
  InProgress: 'warning',
  Completed: 'success',
  Cancelled: 'neutral',
};

export function JobBadge({ status }: { status: JobStatus }) {
  return <Badge label={JOB_STATUS_LABELS[status]} tone={JOB_TONES[status]} />;
}
