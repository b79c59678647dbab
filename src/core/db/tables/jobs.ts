import type { Generated, GeneratedAlways } from 'kysely';
import type { CalendarDate, Timestamp, WallTime } from '../../base/calendar';
import type { Signature } from '../../base/signature';
import type { Flag, Json } from '../columns';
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

export interface Recurrence {
  freq: 'weekly' | 'monthly';
  interval: number;
  /** The last day on which a visit may fall. */
  until: CalendarDate | null;
}

/** A rule pinned to the calendar. Every date counts from the anchor, so a month keeps its day. */
export interface SeriesPlan extends Recurrence {
  /** The date of the visit numbered `anchorNumber`. */
  anchorOn: CalendarDate;
  anchorNumber: number;
  time: WallTime | null;
}

export type WorkReportKind = 'workOrder' | 'serviceReport';

export interface Task {
  text: string;
  done: boolean;
}

export interface Material {
  description: string;
  quantityMilli: number;
}

export interface JobTables {
  jobs: {
    id: string;
    customerId: string;
    title: string;
    siteAddress: string | null;
    notes: string | null;
    scheduledOn: CalendarDate | null;
    scheduledTime: WallTime | null;
    /** Date and time as one key to sort and page by: undated first, untimed last in their day. */
    dayOrder: GeneratedAlways<string>;
    lengthMinutes: number | null;
    status: JobStatus;

    /** Shared by the visits of one series. It names no row, so any visit can be deleted. */
    seriesKey: string | null;
    visitNumber: Generated<number>;
    /** Dates the visits after this one, as far as the next that is stored. Null when none follow. */
    plan: Json<SeriesPlan> | null;

    pricesIncludeTax: Flag;
    /** Nothing on the job is left to invoice. Billing keeps it true through `setJobBilled`. */
    billed: Generated<Flag>;
    /** The job's own work was invoiced before it was imported. */
    billedElsewhere: Generated<Flag>;
    noCharge: Generated<Flag>;
    archived: Generated<Flag>;
    createdAt: Timestamp;
    updatedAt: Timestamp;
  };
  jobLines: Line & { jobId: string; position: number };
  workReports: {
    id: string;
    jobId: string;
    kind: WorkReportKind;
    /** The work order that a service report started from, and whose time and materials it took. */
    workOrderId: string | null;
    date: CalendarDate;
    tasks: Json<Task[]>;
    materials: Json<Material[]>;
    notes: string | null;
    minutesSpent: number;
    timerStartedAt: Timestamp | null;
    signature: Json<Signature> | null;
    createdAt: Timestamp;
  };
  reportPhotos: {
    id: string;
    reportId: string;
    filePath: string;
    /** A smaller copy, for thumbnails and the PDF. */
    smallPath: string;
    caption: string | null;
  };
}
