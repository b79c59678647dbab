import { shiftDate, startOf, type CalendarDate } from './calendar';
import { refuse } from './refusal';

/** Both ends are included. */
export interface Period {
  from: CalendarDate;
  to: CalendarDate;
}

export function checkPeriod({ from, to }: Period): void {
  if (to < from) refuse('The period ends before it starts.', 'to');
}

const spanning = (from: CalendarDate, months: number): Period => ({
  from,
  to: shiftDate(from, { months, days: -1 }),
});

export function usualPeriods(today: CalendarDate) {
  const back = (unit: 'month' | 'quarter' | 'year', months: number) =>
    shiftDate(startOf(unit, today), { months: -months });
  return {
    'This month': spanning(back('month', 0), 1),
    'Last month': spanning(back('month', 1), 1),
    'This quarter': spanning(back('quarter', 0), 3),
    'Last quarter': spanning(back('quarter', 3), 3),
    'Last 3 months': spanning(back('month', 2), 3),
    'Last 12 months': spanning(back('month', 11), 12),
    'This year': spanning(back('year', 0), 12),
    'Last year': spanning(back('year', 12), 12),
  };
}

/** These end today at the latest, since a statement cannot vouch for days to come. */
export function statementPeriods(today: CalendarDate) {
  const usual = usualPeriods(today);
  const soFar = ({ from }: Period): Period => ({ from, to: today });
  return {
    'This month': soFar(usual['This month']),
    'Last month': usual['Last month'],
    'Last 3 months': soFar(usual['Last 3 months']),
    'Last quarter': usual['Last quarter'],
    'Last 12 months': soFar(usual['Last 12 months']),
    'This year': soFar(usual['This year']),
    'Last year': usual['Last year'],
  };
}

/** The period cut into runs of `length` months. Its first and last pieces may be part months. */
export function monthsOf({ from, to }: Period, length = 1): Period[] {
  const months: Period[] = [];
  for (let start = from; start <= to;) {
    const end = spanning(startOf('month', start), length).to;
    months.push({ from: start, to: end < to ? end : to });
    start = shiftDate(end, { days: 1 });
  }
  return months;
}
