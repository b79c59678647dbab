import { object, string } from 'yup';
import { daysBetween, shiftDate, type CalendarDate } from '../base/calendar';
import type { Format } from '../base/format';
import { optionalDate, wholeNumber } from '../base/validation';
import type { Recurrence, SeriesPlan } from '../db/tables/jobs';

const INTERVAL = 'Enter a number from 1 to 12.';
const UNITS = { weekly: 'week', monthly: 'month' } as const;
const MOST_DAYS = { weekly: 7, monthly: 31 };

/** With no `freq`, the job does not repeat. */
export const recurrenceSchema = object({
  freq: string()
    .oneOf(['weekly', 'monthly'] as const)
    .nullable()
    .default(null),
  interval: wholeNumber(1, 12, INTERVAL).required(INTERVAL).default(1),
  until: optionalDate(),
});

/** Where the series puts this visit, wherever it may have been moved to since. */
export function visitDate(plan: SeriesPlan, visitNumber: number): CalendarDate {
  const steps = (visitNumber - plan.anchorNumber) * plan.interval;
  return shiftDate(plan.anchorOn, { [UNITS[plan.freq]]: steps });
}

export function hasVisit(plan: SeriesPlan, visitNumber: number): boolean {
  return plan.until === null || visitDate(plan, visitNumber) <= plan.until;
}

/** The visits numbered strictly between `after` and `before` that fall within the days. */
export function projectVisits(
  plan: SeriesPlan,
  { after, before }: { after: number; before: number | null },
  { from, to }: { from: CalendarDate; to: CalendarDate },
) {
  const last = plan.until !== null && plan.until < to ? plan.until : to;
  const stepsAway = daysBetween(plan.anchorOn, from) / (MOST_DAYS[plan.freq] * plan.interval);
  const first = Math.max(after + 1, plan.anchorNumber + Math.ceil(stepsAway));
  const visits: { visitNumber: number; date: CalendarDate }[] = [];
  for (let visitNumber = first; visitNumber < (before ?? Infinity); visitNumber += 1) {
    const date = visitDate(plan, visitNumber);
    if (daysBetween(date, last) < 0) break;
    if (date >= from) visits.push({ visitNumber, date });
  }
  return visits;
}

/** `Every week`, `Every 2 months until 3 Jun 2027` */
export function describeRecurrence({ freq, interval, until }: Recurrence, format: Format): string {
  const every = interval === 1 ? UNITS[freq] : `${interval} ${UNITS[freq]}s`;
  return `Every ${every}${until ? ` until ${format.date(until)}` : ''}`;
}
