import type { Db } from '../../schema';
import {
  createIndexes,
  createTable,
  id,
  integer,
  oneOf,
  optional,
  reference,
  sparse,
  text,
} from '../builders';

export async function createHistory(db: Db): Promise<void> {
  await createTable(
    db,
    'activities',
    {
      id,
      customerId: optional(reference('customers')),
      leadId: optional(reference('leads')),
      type: oneOf(
        'note',
        'stage_change',
        'call',
        'doc_issued',
        'payment',
        'job_status',
        'follow_up',
      ),
      summary: text,
      amountCents: optional(integer),
      jobId: optional(reference('jobs', 'set null')),
      documentId: optional(reference('documents', 'set null')),
      paymentId: optional(reference('payments', 'set null')),
      at: text,
    },
    { checks: { aboutSomeone: 'customerId is not null or leadId is not null' } },
  );
  await createIndexes(db, 'activities', {
    ByCustomer: sparse('customerId', 'at', 'id'),
    ByLead: sparse('leadId', 'at', 'id'),
    ByJob: sparse('jobId'),
    ByDocument: sparse('documentId'),
    ByPayment: sparse('paymentId'),
  });
}
