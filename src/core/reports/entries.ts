import { sql, type RawBuilder } from 'kysely';
import type { CalendarDate } from '../base/calendar';
import type { Period } from '../base/periods';

/**
 * The dated amounts behind the reports. A figure is a sum of entries, and opening it lists the
 * same entries, so the two cannot disagree.
 */
export interface Entry {
  id: string;
  date: CalendarDate;
  event: 'document' | 'void' | 'payment' | 'refund';
  /** The document to open, or null for a payment. */
  documentId: string | null;
  customerId: string | null;
  /** What a report groups by, where that is not the month or the customer. */
  band: string | null;
  cents: number;
}

const within = (column: string, { from, to }: Period) =>
  sql`${sql.ref(column)} between ${from} and ${to}`;

const SIGNED_TOTAL = sql`iif(type = 'invoice', totalCents, -totalCents)`;

/** A credit note or a void counts on its own date, so a period that was filed never changes. */
export const invoiced = (period: Period): RawBuilder<Entry> => sql`
  select id, issueDate as date, 'document' as event, id as documentId, customerId, null as band,
    ${SIGNED_TOTAL} as cents
  from documents
  where type in ('invoice', 'creditNote') and ${within('issueDate', period)} and +number is not null
  union all
  select id || ' void', voidedOn, 'void', id, customerId, null, -${SIGNED_TOTAL}
  from documents
  where +type in ('invoice', 'creditNote') and ${within('voidedOn', period)} and +number is not null`;

export const received = (period: Period): RawBuilder<Entry> => sql`
  select id, date, 'payment' as event, null as documentId, customerId, null as band,
    amountCents as cents
  from payments where ${within('date', period)}
  union all
  select refund.id, date, 'refund', invoiceId, customerId, null, -amountCents
  from adjustments as refund join documents on documents.id = invoiceId
  where refund.kind = 'refund' and ${within('date', period)}`;

export const quoted = (period: Period): RawBuilder<Entry> => sql`
  select id, issueDate as date, 'document' as event, id as documentId, customerId, status as band,
    totalCents as cents
  from documents
  where type = 'quote' and ${within('issueDate', period)} and status in ('Sent', 'Accepted', 'Declined')`;

/** Each band with the most days late that it holds. */
export const DEBT_BANDS = {
  'Not yet due': 0,
  '1–30 days late': 30,
  '31–60 days late': 60,
  '61–90 days late': 90,
  'Over 90 days late': 10 ** 7,
};

/** What was owed at the end of the period, or now: today's balances with later events undone. */
export function owed({ to }: Period, today: CalendarDate): RawBuilder<Entry> {
  const asAt = to < today ? to : today;
  const cutOff = to < today ? to : '9999-12-31';
  const bands = Object.entries(DEBT_BANDS).map(
    ([band, days]) =>
      sql`when dueDate >= coalesce(date(${asAt}, ${`-${days} days`}), '') then ${band}`,
  );
  const changes = sql`
    select id as invoiceId, balanceCents as cents from documents where balanceCents < 0
    union all
    select invoiceId, allocations.amountCents
    from payments cross join allocations on paymentId = id where date > ${cutOff}
    union all
    select invoiceId, iif(kind = 'writeOff', amountCents, -amountCents)
    from adjustments where date > ${cutOff}
    union all
    select creditedInvoiceId, totalCents
    from documents where type = 'creditNote' and issueDate > ${cutOff}
    union all
    select coalesce(creditedInvoiceId, id), ${SIGNED_TOTAL}
    from documents where voidedOn > ${cutOff} and +type in ('invoice', 'creditNote')`;
  return sql`
    select id, dueDate as date, 'document' as event, id as documentId, customerId,
      case ${sql.join(bands, sql` `)} end as band, cents
    from (
      select id, issueDate, dueDate, customerId, sum(cents) as cents from (
        select id, issueDate, dueDate, customerId, balanceCents as cents
        from documents where balanceCents > 0
        union all
        select id, issueDate, dueDate, customerId, cents
        from (${changes}) cross join documents on id = invoiceId
      ) group by id
    )
    where cents > 0 and issueDate <= ${cutOff}`;
}
