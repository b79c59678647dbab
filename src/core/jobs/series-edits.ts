import { refuse } from '../base/refusal';
import { toJson } from '../db/columns';
import type { Writer } from '../db/store';
import type { Recurrence, SeriesPlan } from '../db/tables/jobs';
import {
  hasDocuments,
  isOpen,
  readJobContent,
  readJobHead,
  replaceJobContent,
  updateJob,
  type Appointment,
  type JobContent,
  type JobHead,
} from './job-rows';
import { hasVisit, visitDate } from './recurrence';
import { continueSeries, readLaterVisits, type LaterVisit } from './series';
import { setJobStatus } from './status';

/** How an edit of one visit reaches the visits after it. */

export const NEEDS_A_DATE = 'A repeating job needs a date.';

const isBegun = ({ status }: Pick<JobHead, 'status'>) =>
  status === 'InProgress' || status === 'Completed';

/** The plan of a series that runs from this visit. */
export function planFrom(
  visit: Appointment & { visitNumber: number },
  rule: Recurrence,
): SeriesPlan {
  const { freq, interval, until } = rule;
  const anchorOn = visit.scheduledOn ?? refuse(NEEDS_A_DATE, 'scheduledOn');
  return {
    freq,
    interval,
    until,
    anchorOn,
    anchorNumber: visit.visitNumber,
    time: visit.scheduledTime,
  };
}

const isOnPlan = ({
  plan,
  visitNumber,
  scheduledOn,
}: Pick<JobHead, 'plan' | 'visitNumber' | 'scheduledOn'>) =>
  plan !== null && scheduledOn === visitDate(plan, visitNumber);

/** Puts this visit and those after it on a new plan. Any that were moved alone stay put. */
async function replan(w: Writer, job: JobHead, plan: SeriesPlan): Promise<void> {
  await updateJob(w, job.id, { seriesKey: job.seriesKey ?? w.newId(), plan: toJson(plan) });
  for (const visit of await readLaterVisits(w, job)) {
    if (!visit.plan) break;
    const follows = isOnPlan(visit) && !isBegun(visit);
    const appointment = {
      scheduledOn: visitDate(plan, visit.visitNumber),
      scheduledTime: plan.time,
    };
    await updateJob(w, visit.id, { plan: toJson(plan), ...(follows && appointment) });
  }
}

/** Makes later visits follow this one's date and time. */
export async function shiftSeries(w: Writer, id: string): Promise<void> {
  const job = await readJobHead(w, id);
  if (!job.plan) return;
  // A new time on 28 February must not turn a series on the 31st into one on the 28th.
  const plan = isOnPlan(job) ? { ...job.plan, time: job.scheduledTime } : planFrom(job, job.plan);
  await replan(w, job, plan);
}

/**
 * Cancels visits that were stored early and now lie past the end, unless they were moved or are on
 * a document. They leave the series, so that a later end brings their days back.
 */
async function dropVisits(w: Writer, visits: LaterVisit[]): Promise<void> {
  for (const visit of visits) {
    if (visit.status !== 'Scheduled' || !isOnPlan(visit) || (await hasDocuments(w, visit.id)))
      continue;
    await updateJob(w, visit.id, { seriesKey: null, plan: null });
    await setJobStatus(w, visit.id, 'Cancelled');
  }
}

/** Starts, changes or stops the repeating from this visit on. */
export async function setRecurrence(w: Writer, id: string, rule: Recurrence | null): Promise<void> {
  const job = await readJobHead(w, id);
  const keepsPace = rule?.freq === job.plan?.freq && rule?.interval === job.plan?.interval;
  if (keepsPace && rule?.until === job.plan?.until) return;
  const later = await readLaterVisits(w, job);

  if (!rule) {
    for (const visit of [job, ...later]) await updateJob(w, visit.id, { plan: null });
    await dropVisits(w, later);
  } else if (job.plan && keepsPace) {
    for (const visit of [job, ...later]) {
      await updateJob(w, visit.id, {
        plan: toJson({ ...(visit.plan ?? job.plan), until: rule.until }),
      });
    }
    const isPastEnd = ({ plan, visitNumber }: LaterVisit) =>
      plan !== null && !hasVisit({ ...plan, until: rule.until }, visitNumber);
    await dropVisits(w, later.filter(isPastEnd));
  } else {
    if (later.some(isBegun) || (!isOpen(job) && later.some(isOpen))) {
      refuse('Change how often on the next visit still to do.', 'recurrence.freq');
    }
    // Skips and moves belong to the old dates. They stay as jobs of their own.
    for (const visit of later) {
      if (!isOpen(visit) || !isOnPlan(visit))
        await updateJob(w, visit.id, { seriesKey: null, plan: null });
    }
    await replan(w, job, planFrom(job, rule));
  }
  if (!isOpen(job)) await continueSeries(w, await readJobHead(w, id));
}

/** The parts of a visit that follow an edit, each by itself. */
const PARTS = [
  ['customerId'],
  ['title'],
  ['siteAddress'],
  ['notes'],
  ['lengthMinutes'],
  ['lines', 'pricesIncludeTax'],
] as const;

/**
 * Changes a job, and whatever the visits stored after it still had in common with it. Otherwise a
 * visit moved or noted in advance would hand the old price on to the rest of the series.
 */
export async function changeContent(w: Writer, job: JobHead, content: JobContent): Promise<void> {
  const before = await readJobContent(w, job);
  await replaceJobContent(w, job.id, content);
  if (!isOpen(job)) return;
  for (const { id, status } of await readLaterVisits(w, job)) {
    if (isBegun({ status }) || (await hasDocuments(w, id))) continue;
    const visit = await readJobContent(w, await readJobHead(w, id));
    const shared = PARTS.filter((keys) =>
      keys.every((key) => JSON.stringify(visit[key]) === JSON.stringify(before[key])),
    );
    const edits = Object.fromEntries(shared.flat().map((key) => [key, content[key]]));
    await replaceJobContent(w, id, { ...visit, ...edits });
  }
}
