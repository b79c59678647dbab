import type { Device } from '../base/device';
import type { Period } from '../base/periods';
import type { Store } from '../db/store';
import { readReport, REPORT_TITLES, type ReportKind } from '../reports/reports';
import { readFormat } from '../settings/profile';
import { decimal, shareCsv } from './csv';

const ROW_HEADINGS: Record<ReportKind, string> = {
  sales: 'Month',
  debt: 'Age',
  taxInvoiced: 'Rate',
  taxReceived: 'Rate',
  customers: 'Customer',
  quotes: 'Answer',
};

export async function shareReport(
  device: Device,
  store: Store,
  kind: ReportKind,
  period: Period,
): Promise<void> {
  const { columns, counts, rows } = await store.read(readReport, kind, period);
  const { currency, decimals } = await store.read(readFormat);
  const dates = period.from === period.to ? period.to : `${period.from} to ${period.to}`;
  await shareCsv(device, `${REPORT_TITLES[kind]} ${dates}`, [
    [
      ROW_HEADINGS[kind],
      ...(counts ? ['Count'] : []),
      ...columns.map((column) => `${column} (${currency})`),
    ],
    ...rows.map(({ label, count = 0, figures }) => [
      label,
      ...(counts ? [decimal(count, 0)] : []),
      ...figures.map(({ cents }) => decimal(cents, decimals)),
    ]),
  ]);
}
