import type { Generated } from 'kysely';
import type { CalendarDate, Timestamp, WallTime } from '../../base/calendar';
import type { Flag } from '../columns';
import type { Line } from './pricing';

export const JOB_STATUSES = [
  'Enquiry',
  'Quoted',
  'Scheduled',
  'InProgress',
  'Completed',
  'Cancelled',
] as const;
export type JobStatus = (typeof JOB_STATUSES)[number];

export interface JobTables {
  jobs: {
    id: string;
    customerId: string;
    title: string;
    siteAddress: string | null;
    notes: string | null;
    scheduledOn: CalendarDate | null;
    scheduledTime: WallTime | null;
    status: JobStatus;
    pricesIncludeTax: Flag;
    /** Nothing on the job is left to invoice. Billing keeps it true through `setJobBilled`. */
    billed: Generated<Flag>;
    archived: Generated<Flag>;
    createdAt: Timestamp;
    updatedAt: Timestamp;
  };
  jobLines: Line & { jobId: string; position: number };
}
