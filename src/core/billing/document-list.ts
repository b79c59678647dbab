import { sql } from 'kysely';
import { found } from '../base/refusal';
import { page } from '../db/paging';
import type { Reader } from '../db/store';
import type { DocumentStatus, DocumentType } from '../db/tables/billing';
import { searched } from '../search/searched';

export interface DocumentFilter {
  type?: DocumentType;
  /** A status, or a state of the balance. Owed is Unpaid and PartPaid together. */
  show?: DocumentStatus | 'Owed' | 'Overdue' | 'RefundDue';
  customerId?: string;
  leadId?: string;
  search?: string;
}

export type DocumentSummary = Awaited<ReturnType<typeof listDocuments>>[number];

/** What a row in any list of documents shows. */
const SUMMARY = [
  'documents.id',
  'type',
  'kind',
  'status',
  'number',
  'issueDate',
  'dueDate',
  'documents.siteAddress',
  'totalCents',
  'paidCents',
  'creditedCents',
  'writtenOffCents',
  'refundedCents',
  'balanceCents',
  sql<string | null>`coalesce(
        (select name from customers where id = documents.customerId),
        (select name from leads where id = documents.leadId))`.as('addressee'),
] as const;

export const documentSummaries = (r: Reader) => r.db.selectFrom('documents').select(SUMMARY);

/** Newest first, except that what is owed comes in the order it falls due. */
export async function listDocuments(r: Reader, filter: DocumentFilter, after?: object) {
  const { type, show, customerId, leadId, search } = filter;
  const found = await searched(r, 'documents', search, {
    document: 'id',
    customer: 'customerId',
    lead: 'leadId',
  });
  let query = r.db.selectFrom(found).select(SUMMARY);
  if (customerId) query = query.where('customerId', '=', customerId);
  if (leadId) query = query.where('leadId', '=', leadId);

  // The partial indexes on the balance apply only when its bound is a literal.
  if (show === 'Owed' || show === 'Overdue') {
    query = query.where('balanceCents', '>', sql.lit(0));
    if (show === 'Overdue') query = query.where('dueDate', '<', r.today);
    return page(query, ['dueDate', 'id'], 'asc', after);
  }
  if (show === 'RefundDue') {
    return page(query.where('balanceCents', '<', sql.lit(0)), ['issueDate', 'id'], 'desc', after);
  }
  if (show) query = query.where('status', '=', show);
  if (type) query = query.where('type', '=', type);
  return page(query, ['issueDate', 'id'], 'desc', after);
}

const COUNT_AND_SUM = sql`count(*) as count, coalesce(sum(balanceCents), 0) as cents`;

/** The count and sum of unpaid invoices, and of those that are overdue. */
export async function readOwed(r: Reader) {
  // Few debts are not yet due, so taking those away is quicker than testing every date.
  const { rows } = await sql<Record<'count' | 'cents' | 'overdueCount' | 'overdueCents', number>>`
    select owed.*, owed.count - coming.count as overdueCount, owed.cents - coming.cents as overdueCents
    from (select ${COUNT_AND_SUM} from documents where balanceCents > 0) as owed,
      (select ${COUNT_AND_SUM} from documents where balanceCents > 0 and dueDate >= ${r.today}) as coming`.execute(
    r.db,
  );
  return found(rows[0], 'total');
}

/** What one customer owes, and what is due back to them. */
export function readCustomerBalance(r: Reader, customerId: string) {
  return r.db
    .selectFrom('documents')
    .select([
      sql<number>`coalesce(sum(max(balanceCents, 0)), 0)`.as('owedCents'),
      sql<number>`coalesce(sum(max(-balanceCents, 0)), 0)`.as('refundDueCents'),
    ])
    .where('customerId', '=', customerId)
    .where('balanceCents', '<>', sql.lit(0))
    .executeTakeFirstOrThrow();
}
