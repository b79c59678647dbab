import type { CalendarDate } from '../base/calendar';
import { refuse } from '../base/refusal';
import type { Reader, Writer } from '../db/store';
import type { JobToEdit } from './job-form';
import { isOpen, readJobHead, updateJob, type Appointment } from './job-rows';
import { visitDate } from './recurrence';
import { readDay } from './schedule';
import { storeVisit, type VisitRef } from './series';
import { NEEDS_A_DATE, shiftSeries } from './series-edits';
import { advanceJob } from './status';

export type MoveScope = 'thisVisit' | 'thisAndLater';

export const isMoved = (from: Appointment, to: Partial<Appointment>) =>
  from.scheduledOn !== to.scheduledOn || from.scheduledTime !== to.scheduledTime;

/** Whether an edit needs a `MoveScope`. A new pace starts from the new date either way. */
export function movesInSeries(before: JobToEdit, after: JobToEdit): boolean {
  const { freq, interval } = before.recurrence;
  const keepsPace = freq === after.recurrence.freq && interval === after.recurrence.interval;
  return freq !== null && keepsPace && after.scheduledOn !== null && isMoved(before, after);
}

/** Gives a job another date or time. An enquiry that gets its first date is Scheduled. */
export async function moveVisit(
  w: Writer,
  visit: VisitRef,
  { scheduledOn, scheduledTime }: Appointment,
  scope: MoveScope = 'thisVisit',
): Promise<void> {
  const job = await readJobHead(w, await storeVisit(w, visit));
  if (!isMoved(job, { scheduledOn, scheduledTime })) return;
  if (job.plan && !scheduledOn) refuse(NEEDS_A_DATE, 'scheduledOn');
  await updateJob(w, job.id, { scheduledOn, scheduledTime });
  if (scope === 'thisAndLater') await shiftSeries(w, job.id);
  if (!job.scheduledOn && job.status === 'Enquiry') await advanceJob(w, job.id, 'Scheduled');
}

/** Like `moveVisit`, for when the date is agreed: a job not yet Scheduled becomes so. */
export async function bookVisit(w: Writer, visit: VisitRef, to: Appointment, scope?: MoveScope) {
  if (!to.scheduledOn) refuse('Choose a date.', 'scheduledOn');
  const jobId = await storeVisit(w, visit);
  await moveVisit(w, { jobId }, to, scope);
  await advanceJob(w, jobId, 'Scheduled');
}

export type VisitToMove = Awaited<ReturnType<typeof readVisitToMove>>;

export async function readVisitToMove(r: Reader, visit: VisitRef) {
  const { title, lengthMinutes, scheduledOn, scheduledTime, plan } = await readJobHead(
    r,
    visit.jobId,
  );
  const appointment: Appointment =
    plan && visit.visitNumber
      ? { scheduledOn: visitDate(plan, visit.visitNumber), scheduledTime: plan.time }
      : { scheduledOn, scheduledTime };
  return { ...visit, ...appointment, title, lengthMinutes, repeats: plan !== null };
}

/** Moves what is still to do on a day, each visit alone and at its own time. Gives their ids. */
export async function moveDay(w: Writer, from: CalendarDate, to: CalendarDate): Promise<string[]> {
  if (from === to) refuse('Choose another day.');
  const ids: string[] = [];
  for (const visit of await readDay(w, from))
    if (isOpen(visit)) ids.push(await storeVisit(w, visit));
  await moveJobsTo(w, ids, to);
  return ids;
}

export async function moveJobsTo(w: Writer, ids: string[], scheduledOn: CalendarDate) {
  await w.db
    .updateTable('jobs')
    .set({ scheduledOn, updatedAt: w.now })
    .where('id', 'in', ids)
    .execute();
}
