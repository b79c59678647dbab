import type { CalendarDate, Timestamp, WallTime } from '../../base/calendar';

export const TAG_COLORS = ['blue', 'green', 'amber', 'red', 'plum', 'grey'] as const;
export type TagColor = (typeof TAG_COLORS)[number];

/** The record that a row belongs to. A converted lead's rows name its customer too. */
export interface OwnerColumns {
  leadId: string | null;
  customerId: string | null;
  jobId: string | null;
}

export type ActivityType =
  'note' | 'stage_change' | 'call' | 'doc_issued' | 'payment' | 'job_status' | 'follow_up';

export interface HistoryTables {
  activities: {
    id: string;
    customerId: string | null;
    leadId: string | null;
    type: ActivityType;
    summary: string;
    /** Kept out of the summary so that it is shown in the reader's locale. */
    amountCents: number | null;
    jobId: string | null;
    documentId: string | null;
    paymentId: string | null;
    followUpId: string | null;
    at: Timestamp;
  };
  tags: { id: string; label: string; labelKey: string; color: TagColor };
  /** Each link has exactly one owner, so conversion copies a lead's. */
  tagLinks: OwnerColumns & { tagId: string };
  attachments: OwnerColumns & {
    id: string;
    name: string;
    filePath: string;
    mime: string;
    sizeBytes: number;
    createdAt: Timestamp;
  };
  /** Whose photo the camera is taking, in case Android closes the app meanwhile. At most one row. */
  cameraTarget: OwnerColumns;
  followUps: OwnerColumns & {
    id: string;
    dueOn: CalendarDate;
    dueTime: WallTime;
    note: string | null;
    doneAt: Timestamp | null;
  };
}
