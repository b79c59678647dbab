import type { Timestamp } from '../../base/calendar';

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
    at: Timestamp;
  };
}
