import { shiftDate } from '../base/calendar';
import { toJson } from '../db/columns';
import type { Writer } from '../db/store';
import { isOpen, readJobHead, updateJob } from './job-rows';
import { hasVisit, visitDate } from './recurrence';
import { readLaterVisits, storeVisit, type VisitRef } from './series';
import { setJobStatus } from './status';

/** Cancels one visit and lets the series go on. Gives the visit's id. */
export async function skipVisit(w: Writer, visit: VisitRef): Promise<string> {
  const id = await storeVisit(w, visit);
  await setJobStatus(w, id, 'Cancelled');
  return id;
}

/** Cancels this visit, and every later one that has not been begun. */
export async function endSeries(w: Writer, from: VisitRef): Promise<void> {
  const end = await readJobHead(w, await storeVisit(w, from));
  const visits = await readLaterVisits(w, { ...end, visitNumber: 0 });
  const first = visits.findIndex((visit) => isOpen(visit) || visit.id === end.id);
  // Last first, so that no cancelled visit finds a later one's plan to continue with.
  for (const { id, visitNumber, plan, status } of visits.slice(first).reverse()) {
    if (visitNumber >= end.visitNumber) {
      await updateJob(w, id, { plan: null });
      const isDropped = id === end.id ? isOpen(end) : status === 'Scheduled';
      if (isDropped) await setJobStatus(w, id, 'Cancelled');
    } else if (plan && hasVisit(plan, end.visitNumber)) {
      const until = shiftDate(visitDate(plan, end.visitNumber), { days: -1 });
      await updateJob(w, id, { plan: toJson({ ...plan, until }) });
    }
  }
}
