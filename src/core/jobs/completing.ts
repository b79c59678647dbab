import type { CalendarDate } from '../base/calendar';
import type { Writer } from '../db/store';
import type { JobStatus } from '../db/tables/jobs';
import type { JobSummary } from './job-list';
import { storeVisit, type VisitRef } from './series';
import { setJobStatus } from './status';

/** A job can be ticked off from a list once it is booked and its day has come. */
export const isDue = (job: Pick<JobSummary, 'status' | 'scheduledOn'>, today: CalendarDate) =>
  (job.status === 'Scheduled' || job.status === 'InProgress') &&
  job.scheduledOn !== null &&
  job.scheduledOn <= today;

type Standing = { id: string; status: JobStatus };

/** Completes visits, stored or projected, and gives what Undo needs. */
export async function completeVisits(w: Writer, visits: VisitRef[]): Promise<Standing[]> {
  const before: Standing[] = [];
  for (const visit of visits) {
    const id = await storeVisit(w, visit);
    before.push({ id, status: await setJobStatus(w, id, 'Completed') });
  }
  return before;
}

export async function restoreStatuses(w: Writer, jobs: Standing[]): Promise<void> {
  for (const { id, status } of jobs) await setJobStatus(w, id, status);
}
