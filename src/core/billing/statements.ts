import { sql } from 'kysely';
import type { CalendarDate } from '../base/calendar';
import type { Format } from '../base/format';
import { checkPeriod, type Period } from '../base/periods';
import type { Reader } from '../db/store';
import type { PaymentMethod } from '../db/tables/billing';
import { readCustomerBalance } from './document-list';
import { ADJUSTMENT_LABELS, methodLabels } from './wording';

interface Movement {
  id: string;
  date: CalendarDate;
  kind: 'invoice' | 'creditNote' | 'payment' | keyof typeof ADJUSTMENT_LABELS;
  /** A document's number, or a payment's reference. */
  reference: string | null;
  method: PaymentMethod | null;
  documentId: string | null;
  siteAddress: string | null;
  /** Positive when it adds to what is owed. */
  cents: number;
}

export function describeMovement({ kind, reference, method }: Movement, format: Format): string {
  if (kind === 'invoice') return reference ? `Invoice ${reference}` : 'Balance brought forward';
  if (kind === 'creditNote') return `Credit note ${reference}`;
  const what =
    kind === 'payment'
      ? ['Payment', method && methodLabels(format)[method].toLowerCase()]
      : [ADJUSTMENT_LABELS[kind]];
  return [...what, reference].filter(Boolean).join(', ');
}

/** A customer's account over a period. Drafts, void documents and receipts are left out. */
export async function readStatement(r: Reader, customerId: string, period: Period) {
  checkPeriod(period);
  const { rows } = await sql<Movement & { balanceCents: number }>`
    select * from (
      select id, issueDate as date, type as kind, number as reference, null as method,
        id as documentId, siteAddress, iif(type = 'invoice', totalCents, -totalCents) as cents
      from documents
      where customerId = ${customerId} and issueDate >= ${period.from}
        and +type in ('invoice', 'creditNote') and status not in ('Draft', 'Void')
      union all
      select id, date, 'payment', reference, method, null, null, -amountCents
      from payments where customerId = ${customerId} and date >= ${period.from}
      union all
      select entry.id, date, entry.kind, number, method, invoiceId, siteAddress,
        iif(entry.kind = 'writeOff', -amountCents, amountCents)
      from adjustments as entry cross join documents on documents.id = invoiceId
      where customerId = ${customerId} and date >= ${period.from}
    ) order by date, kind <> 'invoice', id`.execute(r.db);

  // Working back from today's balance spares reading the years before the period.
  const { owedCents, refundDueCents } = await readCustomerBalance(r, customerId);
  const openingCents = rows.reduce(
    (balance, row) => balance - row.cents,
    owedCents - refundDueCents,
  );

  const entries = rows.filter((row) => row.date <= period.to);
  let closingCents = openingCents;
  for (const entry of entries) entry.balanceCents = closingCents += entry.cents;
  return { openingCents, entries, closingCents };
}
