import { sql } from 'kysely';
import type { CalendarDate } from '../base/calendar';
import { apportion, scale, sum } from '../base/money';
import { monthsOf, type Period } from '../base/periods';
import { fromJson, type Json } from '../db/columns';
import type { Reader } from '../db/store';
import type { RateTotal } from '../db/tables/pricing';
import { combined, grossOf, negated, remainderOf } from '../pricing/rate-totals';
import { invoiced, type Entry } from './entries';

export type TaxBasis = 'invoice' | 'payment';
export type TaxEntry = Pick<Entry, 'id' | 'date' | 'event'> & {
  documentId: string;
  byRate: RateTotal[];
};

type Stored = Omit<TaxEntry, 'byRate'> & { byRate: Json<RateTotal[]>; cents: number };

export function readTaxEntries(r: Reader, period: Period, basis: TaxBasis): Promise<TaxEntry[]> {
  return basis === 'invoice' ? byInvoiceDate(r, period) : byPaymentDate(r, period);
}

/** Adds the entries up a year at a time, so that a long period is never in memory whole. */
export async function readTaxTotals(r: Reader, period: Period, basis: TaxBasis) {
  const yearly: RateTotal[] = [];
  for (const year of monthsOf(period, 12)) {
    const entries = await readTaxEntries(r, year, basis);
    yearly.push(...combined(entries.flatMap((entry) => entry.byRate)));
  }
  return combined(yearly);
}

async function byInvoiceDate(r: Reader, period: Period): Promise<TaxEntry[]> {
  const { rows } = await sql<Stored>`
    select entry.id, date, event, documentId, cents, byRate
    from (${invoiced(period)}) as entry cross join documents on documents.id = documentId`.execute(
    r.db,
  );
  return rows.map(({ id, date, event, documentId, cents, byRate }) => ({
    id,
    date,
    event,
    documentId,
    byRate: cents < 0 ? fromJson(byRate).map(negated) : fromJson(byRate),
  }));
}

interface Credit {
  issueDate: CalendarDate;
  voidedOn: CalendarDate | null;
  byRate: Json<RateTotal[]>;
}

/**
 * Each payment or refund carries the change in its invoice's paid share. The share is worked out
 * from everything paid so far, so an invoice's entries add up to its tax with no cent adrift. A
 * credit note moves no money, but can move what was paid from one tax to another.
 */
async function byPaymentDate(r: Reader, { from, to }: Period): Promise<TaxEntry[]> {
  const { rows } = await sql<Stored>`
    with moved(invoiceId) as (
      select invoiceId from payments cross join allocations on paymentId = id
      where date between ${from} and ${to}
      union
      select invoiceId from adjustments where kind = 'refund' and date between ${from} and ${to}
      union
      select creditedInvoiceId from documents where type = 'creditNote'
        and (issueDate between ${from} and ${to} or voidedOn between ${from} and ${to})
    )
    select cash.*, byRate from (
      select id || ' ' || invoiceId as id, date, 'payment' as event, invoiceId as documentId,
        allocations.amountCents as cents
      from allocations cross join payments on id = paymentId where invoiceId in moved
      union all
      select id, date, 'refund', invoiceId, -amountCents
      from adjustments where kind = 'refund' and invoiceId in moved
      union all
      select id, issueDate, 'document', creditedInvoiceId, 0
      from documents where creditedInvoiceId in moved
      union all
      select id || ' void', voidedOn, 'document', creditedInvoiceId, 0
      from documents where creditedInvoiceId in moved
    ) as cash cross join documents on documents.id = documentId
    where +date <= ${to}
    order by documentId, date, cash.id`.execute(r.db);
  const credits = await readCreditsByInvoice(
    r,
    rows.filter(({ event }) => event === 'document').map(({ documentId }) => documentId),
  );

  const entries: TaxEntry[] = [];
  let before = { documentId: '', cents: 0, share: [] as RateTotal[] };
  for (const { id, date, event, documentId, ...row } of rows) {
    if (before.documentId !== documentId) before = { documentId, cents: 0, share: [] };
    const credited = (credits.get(documentId) ?? [])
      .filter(
        ({ issueDate, voidedOn }) => issueDate <= date && (voidedOn === null || voidedOn > date),
      )
      .flatMap((credit) => fromJson(credit.byRate));
    const cents = before.cents + row.cents;
    const share = paidShare(cents, fromJson(row.byRate), credited);
    const byRate = remainderOf(share, before.share).filter(
      (total) => total.netCents !== 0 || total.taxCents.some((tax) => tax !== 0),
    );
    if (date >= from) entries.push({ id, date, event, documentId, byRate });
    before = { documentId, cents, share };
  }
  return entries;
}

async function readCreditsByInvoice(r: Reader, invoiceIds: string[]) {
  const credits = await r.db
    .selectFrom('documents')
    .select(['creditedInvoiceId', 'issueDate', 'voidedOn', 'byRate'])
    .where(
      'creditedInvoiceId',
      'in',
      sql<string>`(select value from json_each(${JSON.stringify(invoiceIds)}))`,
    )
    .execute();
  const byInvoice = new Map<string | null, Credit[]>();
  for (const credit of credits) {
    byInvoice.set(credit.creditedInvoiceId, [
      ...(byInvoice.get(credit.creditedInvoiceId) ?? []),
      credit,
    ]);
  }
  return byInvoice;
}

/** Money goes first to what credits have left of the invoice. Any more is held against the credits. */
function paidShare(cents: number, invoice: RateTotal[], credited: RateTotal[]): RateTotal[] {
  if (credited.length === 0 || cents < 0) return shareOf(invoice, cents);
  const standing = remainderOf(invoice, credited);
  const excess = cents - grossOf(standing);
  return excess > 0
    ? combined([...standing, ...shareOf(combined(credited), excess)])
    : shareOf(standing, cents);
}

function shareOf(whole: RateTotal[], cents: number): RateTotal[] {
  if (cents === grossOf(whole)) return whole;
  if (cents < 0) return shareOf(whole, -cents).map(negated);
  const taxes = whole.map((total) =>
    total.taxCents.map((tax) => scale(tax, cents, grossOf(whole))),
  );
  const nets = apportion(
    cents - sum(taxes.flat()),
    whole.map((total) => total.netCents),
  );
  return whole.map(({ rate }, index) => ({
    rate,
    netCents: nets[index] ?? 0,
    taxCents: taxes[index] ?? [],
  }));
}
