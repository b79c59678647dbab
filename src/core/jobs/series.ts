import { sql, type SqlBool } from 'kysely';
import { refuse } from '../base/refusal';
import { fromJson } from '../db/columns';
import type { Reader, Writer } from '../db/store';
import type { SeriesPlan } from '../db/tables/jobs';
import { copyTags } from '../tags/tag-links';
import { insertJobRows, isOpen, readJobContent, readJobHead, type JobHead } from './job-rows';
import { hasVisit, visitDate } from './recurrence';

/**
 * A series is its visits, numbered from 1. Some are stored as jobs; each of the rest is projected
 * from the nearest stored visit before it. A number can be stored only once, so nothing can double
 * a visit, and a skipped one stays as a cancelled job, so nothing brings it back.
 */

/** A stored job, or the later visit of its series that has this number. */
export interface VisitRef {
  jobId: string;
  visitNumber?: number;
}

type Place = Pick<JobHead, 'seriesKey' | 'visitNumber'>;

// Spelt as the partial index has it, or SQLite would not use that.
export const IS_OPEN_VISIT = sql<SqlBool>`seriesKey is not null
  and status not in ('Completed', 'Cancelled') and archived = 0`;

async function hasOpenVisit(r: Reader, side: '<' | '>', { seriesKey, visitNumber }: Place) {
  const visit = await r.db
    .selectFrom('jobs')
    .select('id')
    .where(IS_OPEN_VISIT)
    .where('seriesKey', '=', seriesKey)
    .where('visitNumber', side, visitNumber)
    .limit(1)
    .executeTakeFirst();
  return visit !== undefined;
}

/** Where a job stands among the open visits of its series. Null if it is not one of them. */
export async function readOpenPlace(r: Reader, job: JobHead) {
  if (!job.plan || !isOpen(job)) return null;
  if (await hasOpenVisit(r, '<', job)) return 'later';
  return (await hasOpenVisit(r, '>', job)) ? 'first' : 'only';
}

export type LaterVisit = Awaited<ReturnType<typeof readLaterVisits>>[number];

/** The stored visits after this one, in order. */
export async function readLaterVisits(r: Reader, { seriesKey, visitNumber }: Place) {
  if (!seriesKey) return [];
  const visits = await r.db
    .selectFrom('jobs')
    .select(['id', 'visitNumber', 'status', 'scheduledOn', 'scheduledTime', 'plan', 'archived'])
    .where('seriesKey', '=', seriesKey)
    .where('visitNumber', '>', visitNumber)
    .orderBy('visitNumber')
    .execute();
  return visits.map((visit) => ({ ...visit, plan: visit.plan && fromJson(visit.plan) }));
}

async function addVisit(w: Writer, model: JobHead, plan: SeriesPlan, visitNumber: number) {
  const id = w.newId();
  await insertJobRows(w, [
    {
      ...(await readJobContent(w, model)),
      id,
      status: 'Scheduled',
      scheduledOn: visitDate(plan, visitNumber),
      scheduledTime: plan.time,
      seriesKey: model.seriesKey,
      visitNumber,
      plan,
    },
  ]);
  await copyTags(w, { jobId: model.id }, { jobId: id });
  return id;
}

/** Gives the id of a visit's job, storing the visit first if it is only projected. */
export async function storeVisit(w: Writer, { jobId, visitNumber }: VisitRef): Promise<string> {
  const job = await readJobHead(w, jobId);
  if (visitNumber === undefined || visitNumber === job.visitNumber) return jobId;
  const later = await readLaterVisits(w, job);
  const nearer = later.findLast((visit) => visit.visitNumber <= visitNumber);
  if (nearer) return storeVisit(w, { jobId: nearer.id, visitNumber });
  if (!job.plan || visitNumber < job.visitNumber || !hasVisit(job.plan, visitNumber)) {
    refuse('This visit is no longer part of the series.');
  }
  return addVisit(w, job, job.plan, visitNumber);
}

/** After a visit is completed or skipped, sees that the next one still to do is stored. */
export async function continueSeries(w: Writer, job: JobHead): Promise<void> {
  // A skip in advance stores nothing more. The visit before it will carry the series past it.
  if (job.status === 'Cancelled' && (await hasOpenVisit(w, '<', job))) return;
  let { plan, visitNumber } = job;
  for (const visit of await readLaterVisits(w, job)) {
    if (visit.visitNumber > visitNumber + 1) break;
    if (isOpen(visit) && !visit.archived) return;
    ({ plan, visitNumber } = visit);
  }
  if (plan && hasVisit(plan, visitNumber + 1)) await addVisit(w, job, plan, visitNumber + 1);
}

/**
 * Call before a job is archived or deleted. If a later open visit keeps its series alive, those
 * in between would have nothing left to be projected from.
 */
export async function handOnSeries(w: Writer, id: string): Promise<void> {
  const job = await readJobHead(w, id);
  if ((await readOpenPlace(w, job)) === 'first') await continueSeries(w, job);
}

/** The first visit after this one that is not skipped. It has no `id` while it is projected. */
export async function readNextVisit(r: Reader, job: JobHead) {
  const later = await readLaterVisits(r, job);
  for (const [index, { plan, visitNumber }] of [job, ...later].entries()) {
    const stored = later[index];
    if (stored?.visitNumber !== visitNumber + 1 && plan && hasVisit(plan, visitNumber + 1)) {
      return { id: null, scheduledOn: visitDate(plan, visitNumber + 1) };
    }
    if (stored && stored.status !== 'Cancelled')
      return { id: stored.id, scheduledOn: stored.scheduledOn };
  }
  return null;
}
