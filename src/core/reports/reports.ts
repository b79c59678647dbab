import { sql, type RawBuilder } from 'kysely';
import { counted, type Format } from '../base/format';
import { scale, sumBy } from '../base/money';
import { checkPeriod, monthsOf, type Period } from '../base/periods';
import type { Reader } from '../db/store';
import { netOf } from '../pricing/rate-totals';
import { partKey, taxSummary } from '../pricing/tax-summary';
import { readFormat } from '../settings/profile';
import { partLabel } from '../settings/tax-rates';
import { DEBT_BANDS, invoiced, owed, quoted, received, type Entry } from './entries';
import { UNTAXED, type Behind } from './records-behind';
import { readTaxTotals, type TaxBasis } from './tax-entries';

export interface ReportRow {
  label: string;
  /** How many records it holds, where the report counts them. */
  count?: number;
  /** One for each of the report's columns. */
  figures: { cents: number; behind: Behind }[];
}

export interface Report {
  columns: string[];
  /** What the rows count, in the singular. */
  counts?: string;
  headlines: { label: string; value: string }[];
  rows: ReportRow[];
}

export type ReportKind = keyof typeof BUILDERS;
type Builder = (r: Reader, period: Period, format: Format) => Promise<Report>;

export const REPORT_TITLES: Record<ReportKind, string> = {
  sales: 'Invoiced and received',
  debt: 'Aged debt',
  taxInvoiced: 'Tax by invoice date',
  taxReceived: 'Tax by payment date',
  customers: 'Best customers',
  quotes: 'Quote win rate',
};

const columnTotal = (rows: ReportRow[], column = 0) =>
  sumBy(rows, (row) => row.figures[column]?.cents ?? 0);

async function sumsBy(r: Reader, key: RawBuilder<unknown>, entries: RawBuilder<Entry>) {
  const { rows } = await sql<{ key: string; count: number; cents: number }>`
    select ${key} as key, count(*) as count, sum(cents) as cents from (${entries}) group by 1`.execute(
    r.db,
  );
  const sums = new Map(rows.map((row) => [row.key, row]));
  return (wanted: string) => sums.get(wanted) ?? { count: 0, cents: 0 };
}

const sales: Builder = async (r, period, format) => {
  const MONTH = sql`substr(date, 1, 7)`;
  const sums = {
    invoiced: await sumsBy(r, MONTH, invoiced(period)),
    received: await sumsBy(r, MONTH, received(period)),
  };
  const rows = monthsOf(period).map((month) => ({
    label: format.month(month.from),
    figures: (['invoiced', 'received'] as const).map((source) => ({
      cents: sums[source](month.from.slice(0, 7)).cents,
      behind: { source, ...month },
    })),
  }));
  const columns = ['Invoiced', 'Received'];
  return {
    columns,
    rows,
    headlines: columns.map((label, column) => ({
      label,
      value: format.money(columnTotal(rows, column)),
    })),
  };
};

const debt: Builder = async (r, period, format) => {
  const sumOf = await sumsBy(r, sql`band`, owed(period, r.today));
  const rows = Object.keys(DEBT_BANDS).map((band): ReportRow => {
    const { count, cents } = sumOf(band);
    return {
      label: band,
      count,
      figures: [{ cents, behind: { source: 'owed', ...period, band } }],
    };
  });
  return {
    columns: ['Owed'],
    counts: 'invoice',
    rows,
    headlines: [{ label: 'Owed', value: format.money(columnTotal(rows)) }],
  };
};

const tax =
  (basis: TaxBasis): Builder =>
  async (r, period, format) => {
    const byRate = await readTaxTotals(r, period, basis);
    const row = (label: string, band: string, taxCents: number, netCents: number): ReportRow => ({
      label,
      figures: [
        { cents: taxCents, behind: { source: 'tax', basis, ...period, band } },
        { cents: netCents, behind: { source: 'net', basis, ...period, band } },
      ],
    });
    const rows = taxSummary(byRate)
      .sort((a, b) => b.taxCents - a.taxCents)
      .map(({ part, taxCents, netCents }) =>
        row(partLabel(part, format), partKey(part), taxCents, netCents),
      );
    const untaxed = byRate.filter((total) => !total.rate);
    if (untaxed.length > 0) rows.push(row('No tax', UNTAXED, 0, netOf(untaxed)));
    return {
      columns: ['Tax', 'Sales before tax'],
      rows,
      headlines: [
        { label: 'Tax', value: format.money(columnTotal(rows)) },
        // A sale under two taxes is in two rows, so this is not the column's sum.
        { label: 'Sales before tax', value: format.money(netOf(byRate)) },
      ],
    };
  };

const customers: Builder = async (r, period, format) => {
  const totals = await sql<{ customerId: string; name: string; cents: number }>`
    select customerId, name, cents
    from (select customerId, sum(cents) as cents from (${invoiced(period)}) group by 1)
    cross join customers on customers.id = customerId
    where cents <> 0 order by cents desc, sortName`.execute(r.db);
  const rows = totals.rows.map(({ customerId, name, cents }): ReportRow => ({
    label: name,
    figures: [{ cents, behind: { source: 'invoiced', ...period, customerId } }],
  }));
  const label = `Invoiced to ${counted(rows.length, 'customer')}`;
  return {
    columns: ['Invoiced'],
    rows,
    headlines: [{ label, value: format.money(columnTotal(rows)) }],
  };
};

const quotes: Builder = async (r, period) => {
  const sumOf = await sumsBy(r, sql`band`, quoted(period));
  const rows = Object.entries({
    Accepted: 'Accepted',
    Declined: 'Declined',
    Sent: 'Unanswered',
  }).map(([band, label]): ReportRow => {
    const { count, cents } = sumOf(band);
    return { label, count, figures: [{ cents, behind: { source: 'quoted', ...period, band } }] };
  });
  const sent = sumBy(rows, (row) => row.count ?? 0);
  const won = sumOf('Accepted').count;
  const headline = {
    label: `Won ${won} of ${counted(sent, 'quote')}`,
    value: `${sent && scale(100, won, sent)}%`,
  };
  return { columns: ['Value'], counts: 'quote', rows, headlines: [headline] };
};

const BUILDERS = {
  sales,
  debt,
  taxInvoiced: tax('invoice'),
  taxReceived: tax('payment'),
  customers,
  quotes,
};

export async function readReport(r: Reader, kind: ReportKind, period: Period): Promise<Report> {
  checkPeriod(period);
  return BUILDERS[kind](r, period, await readFormat(r));
}
