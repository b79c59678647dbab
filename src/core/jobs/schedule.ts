import { sql } from 'kysely';
import { type CalendarDate } from '../base/calendar';
import { fromJson } from '../db/columns';
import type { Reader } from '../db/store';
import { jobSummaries, type JobSummary } from './job-list';
import type { Appointment } from './job-rows';
import { projectVisits } from './recurrence';
import { IS_OPEN_VISIT, type VisitRef } from './series';
import { overlap, type Slot } from './time';

/** A job on the calendar. A projected one has a `visitNumber`, and an id that names no job. */
export type Visit = JobSummary & VisitRef & { clashes?: boolean };

const NEXT_STORED = sql<number | null>`(select min(visitNumber) from jobs later
  where seriesKey = jobs.seriesKey and visitNumber > jobs.visitNumber)`;

/** A day that the next visit cannot come before, which spares working out most series. */
const SOONEST_NEXT = sql<number>`julianday("plan" ->> 'anchorOn')
  + iif("plan" ->> 'freq' = 'weekly', 7, 28) * ("plan" ->> 'interval')
  * (visitNumber + 1 - ("plan" ->> 'anchorNumber'))`;

/** A series with no open visit projects nothing, so archiving that visit pauses it. */
async function readProjected(r: Reader, days: CalendarDate[]) {
  const live = r.db
    .selectFrom('jobs')
    .select((eb) => ['seriesKey', eb.fn.min('visitNumber').as('firstOpen')])
    .where(IS_OPEN_VISIT)
    .groupBy('seriesKey');
  const stored = await r.db
    .selectFrom(live.as('live'))
    .crossJoin('jobs')
    .select(['id', 'visitNumber as after', NEXT_STORED.as('before')])
    .select((eb) => eb.ref('plan').$notNull().as('plan'))
    .whereRef('jobs.seriesKey', '=', 'live.seriesKey')
    .whereRef('visitNumber', '>=', 'firstOpen')
    .where(SOONEST_NEXT, '<=', sql<number>`julianday(${days.at(-1)})`)
    .execute();
  return stored.flatMap(({ id, plan, ...gap }) =>
    projectVisits(fromJson(plan), gap, days).map((visit) => ({ jobId: id, ...visit })),
  );
}

/** One day's jobs in the order of their times, with those for any time last. */
export async function readDay(r: Reader, day: CalendarDate): Promise<Visit[]> {
  const stored = await jobSummaries(r)
    .select('id as jobId')
    .where('scheduledOn', '=', day)
    .where('status', '<>', 'Cancelled')
    .where('archived', '=', 0)
    .orderBy('id')
    .execute();
  const visits: Visit[] = [...stored, ...(await readProjectedDay(r, day))];
  const timeOf = (visit: Visit) => visit.scheduledTime ?? 'any';
  const toDo = visits.filter((visit) => visit.status !== 'Completed' && visit.scheduledTime);
  for (const visit of toDo)
    visit.clashes = toDo.some((other) => other !== visit && overlap(visit, other));
  return visits.sort((a, b) => Number(timeOf(a) > timeOf(b)) - Number(timeOf(a) < timeOf(b)));
}

async function readProjectedDay(r: Reader, day: CalendarDate): Promise<Visit[]> {
  const numbers = new Map(
    (await readProjected(r, [day])).map((visit) => [visit.jobId, visit.visitNumber]),
  );
  if (numbers.size === 0) return [];
  const models = await jobSummaries(r)
    .select('plan')
    .where('id', 'in', [...numbers.keys()])
    .execute();
  return models.map(({ plan, ...model }) => ({
    ...model,
    id: `${model.id} ${day}`,
    jobId: model.id,
    visitNumber: numbers.get(model.id),
    status: 'Scheduled',
    scheduledOn: day,
    scheduledTime: plan && fromJson(plan).time,
  }));
}

/** How many jobs each of a run of days has. Days with none are left out. */
export async function readBusyDays(
  r: Reader,
  days: CalendarDate[],
): Promise<Record<CalendarDate, number>> {
  if (days.length === 0) return {};
  const stored = await r.db
    .selectFrom('jobs')
    .select((eb) => [
      eb.ref('scheduledOn').$notNull().as('date'),
      eb.fn.countAll<number>().as('count'),
    ])
    .where('scheduledOn', 'in', days)
    .where('status', '<>', 'Cancelled')
    .where('archived', '=', 0)
    .groupBy('scheduledOn')
    .execute();
  const busy = Object.fromEntries(stored.map(({ date, count }) => [date, count]));
  for (const { date } of await readProjected(r, days)) busy[date] = (busy[date] ?? 0) + 1;
  return busy;
}

/** The other jobs that this appointment would run into. */
export async function readClashes(r: Reader, visit: Appointment & Slot & Partial<VisitRef>) {
  if (!visit.scheduledOn || !visit.scheduledTime) return [];
  const isSame = (other: Visit) =>
    other.jobId === visit.jobId && other.visitNumber === visit.visitNumber;
  return (await readDay(r, visit.scheduledOn)).filter(
    (other) => other.status !== 'Completed' && !isSame(other) && overlap(visit, other),
  );
}
