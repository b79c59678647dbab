import { refuse } from '../base/refusal';
import type { Writer } from '../db/store';
import { readJobHead, updateJob, type Appointment } from './job-rows';
import { storeVisit, type VisitRef } from './series';
import { NEEDS_A_DATE, shiftSeries } from './series-edits';
import { advanceJob } from './status';

export type MoveScope = 'thisVisit' | 'thisAndLater';

export const isMoved = (from: Appointment, to: Partial<Appointment>) =>
  from.scheduledOn !== to.scheduledOn || from.scheduledTime !== to.scheduledTime;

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
