import type { Locale } from '../../base/device';
import { needsOrder, orderShownBy, type DateOrder } from './dates';
import { columnsOf, type Mapping } from './headings';
import type { Table } from './table';
import type { Role } from './vocabulary';

/** How a file writes dates and amounts. */
export interface Conventions {
  dateOrder: DateOrder;
  decimalMark: Locale['decimalMark'];
}

/** For each convention that the file leaves open, a value that could be read either way. */
export type Doubts = Partial<Record<keyof Conventions, string>>;

const THOUSAND_OR_FRACTION = /^[^\d.,]*[1-9]\d{0,2}[.,]\d{3}\D*$/;

function markShownBy(text: string): Conventions['decimalMark'] | null {
  if (/\.\d\d?\D*$|\d,\d{3},\d|[$£]\d+,\d{3}$/.test(text)) return '.';
  return /,\d\d?\D*$|\d\.\d{3}\.\d/.test(text) ? ',' : null;
}

function settle<Answer>(values: string[], shownBy: (text: string) => Answer | null) {
  const shown = [...new Set(values.map(shownBy))].filter((answer) => answer !== null);
  return shown.length === 1 ? shown[0] : undefined;
}

/** Lets the values speak first, then the user. Where neither has, the result is only for a preview. */
export function settleConventions(table: Table, mapping: Mapping, answers: Partial<Conventions>) {
  const valuesOf = (...roles: Role[]) =>
    columnsOf(mapping, ...roles).flatMap((column) =>
      table.rows.map(({ cells }) => cells[column] ?? ''),
    );
  const dates = valuesOf('date', 'until', 'endDate');
  const amounts = valuesOf('amount');
  const dateOrder = settle(dates, orderShownBy);
  const decimalMark = table.isOwnExport ? '.' : settle(amounts, markShownBy);

  const doubts: Doubts = {
    dateOrder: dateOrder ? undefined : dates.find(needsOrder),
    decimalMark: decimalMark ? undefined : amounts.find((text) => THOUSAND_OR_FRACTION.test(text)),
  };
  const conventions: Conventions = {
    dateOrder: dateOrder ?? answers.dateOrder ?? 'dayFirst',
    decimalMark: decimalMark ?? answers.decimalMark ?? '.',
  };
  const isOpen = (key: keyof Conventions) => Boolean(doubts[key] && !answers[key]);
  return { conventions, doubts, needsAnswer: isOpen('dateOrder') || isOpen('decimalMark') };
}
