import { object, string } from 'yup';
import { daysBetween, shiftDate, type CalendarDate } from '../base/calendar';
import type { Format } from '../base/format';
import { optionalDate, wholeNumber } from '../base/validation';
import type { Recurrence, SeriesPlan } from '../db/tables/jobs';

const INTERVAL = 'Enter a number from 1 to 12.';
const UNITS = { weekly: 'week', monthly: 'month' } as const;
const MOST_DAYS = { weekly: 7, monthly: 31 };
const DAY_MS = 86_400_000;

/** With no `freq`, the job does not repeat. */
export const recurrenceSchema = object({
  freq: string()
    .oneOf(['weekly', 'monthly'] as const)
    .nullable()
    .default(null),
  interval: wholeNumber(1, 12, INTERVAL).required(INTERVAL).default(1),
  until: optionalDate(),
})
  // What was typed before choosing not to repeat is out of sight, and must not block the save.
  .transform((rule?: Partial<Recurrence>) =>
    rule?.freq === null ? { freq: null, interval: 1, until: null } : rule,
  );

const stepsTo = (plan: SeriesPlan, visitNumber: number) =>
  (visitNumber - plan.anchorNumber) * plan.interval;

/** Where the series puts this visit, wherever it may have been moved to since. */
export function visitDate(plan: SeriesPlan, visitNumber: number): CalendarDate {
  return shiftDate(plan.anchorOn, { [UNITS[plan.freq]]: stepsTo(plan, visitNumber) });
}

export function hasVisit(plan: SeriesPlan, visitNumber: number): boolean {
  return plan.until === null || visitDate(plan, visitNumber) <= plan.until;
}

// `visitDate` in plain numbers, since Luxon is too slow to lay hundreds of series over a month.
function daysFromAnchor(plan: SeriesPlan, visitNumber: number): number {
  const steps = stepsTo(plan, visitNumber);
  if (plan.freq === 'weekly') return steps * MOST_DAYS.weekly;
  const anchor = new Date(plan.anchorOn);
  const [year, month] = [anchor.getUTCFullYear(), anchor.getUTCMonth() + steps];
  const sameDay = Date.UTC(year, month, anchor.getUTCDate());
  const monthEnd = Date.UTC(year, month + 1, 0);
  return (Math.min(sameDay, monthEnd) - anchor.getTime()) / DAY_MS;
}

/** The visits numbered strictly between `after` and `before` that fall on this run of days. */
export function projectVisits(
  plan: SeriesPlan,
  { after, before }: { after: number; before: number | null },
  days: CalendarDate[],
) {
  const start = daysBetween(plan.anchorOn, days[0] ?? plan.anchorOn);
  const earliest = plan.anchorNumber + Math.ceil(start / (MOST_DAYS[plan.freq] * plan.interval));
  const visits: { visitNumber: number; date: CalendarDate }[] = [];
  for (let number = Math.max(after + 1, earliest); number < (before ?? Infinity); number += 1) {
    const index = daysFromAnchor(plan, number) - start;
    if (index >= days.length) break;
    const date = days[index];
    if (date && date <= (plan.until ?? date)) visits.push({ visitNumber: number, date });
  }
  return visits;
}

/** `Every week`, `Every 2 months until 3 Jun 2027` */
export function describeRecurrence({ freq, interval, until }: Recurrence, format: Format): string {
  const every = interval === 1 ? UNITS[freq] : `${interval} ${UNITS[freq]}s`;
  return `Every ${every}${until ? ` until ${format.date(until)}` : ''}`;
}
