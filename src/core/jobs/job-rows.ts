import type { Updateable } from 'kysely';
import type { CalendarDate, WallTime } from '../base/calendar';
import { found } from '../base/refusal';
import { fromJson, toFlag, toJson } from '../db/columns';
import { insertMany } from '../db/insert-many';
import type { Schema } from '../db/schema';
import type { Reader, Writer } from '../db/store';
import type { JobStatus, SeriesPlan } from '../db/tables/jobs';
import type { Line } from '../db/tables/pricing';
import { LINE_COLUMNS } from '../pricing/lines';
import { addToIndex, removeFromIndex } from '../search/word-index';
import { wordsOf } from '../search/words';
import { currentRateId, readTaxRates, type StoredRate } from '../settings/tax-rates';

/** What the work is, as opposed to when it is. A visit hands this on to the next. */
export interface JobContent {
  customerId: string;
  title: string;
  siteAddress: string | null;
  notes: string | null;
  lengthMinutes: number | null;
  pricesIncludeTax: boolean;
  lines: Line[];
}

export interface Appointment {
  scheduledOn: CalendarDate | null;
  scheduledTime: WallTime | null;
}

interface NewJobRow extends JobContent, Appointment {
  id: string;
  status: JobStatus;
  seriesKey: string | null;
  visitNumber: number;
  plan: SeriesPlan | null;
  billed?: boolean;
}

export type JobHead = Awaited<ReturnType<typeof readJobHead>>;

export const isOpen = ({ status }: { status: JobStatus }) =>
  status !== 'Completed' && status !== 'Cancelled';

/** The stored job without its lines. */
export async function readJobHead(r: Reader, id: string) {
  const row = await r.db.selectFrom('jobs').selectAll().where('id', '=', id).executeTakeFirst();
  const { plan, pricesIncludeTax, ...job } = found(row, 'job');
  return { ...job, plan: plan && fromJson(plan), pricesIncludeTax: Boolean(pricesIncludeTax) };
}

/** A job's line is stored with the rate of its day, and follows that rate's edits when read. */
export const atCurrentRate = (line: Line, rates: StoredRate[]): Line => ({
  ...line,
  taxRateId: currentRateId(rates, line.taxRateId),
});

export async function readJobContent(r: Reader, job: JobHead): Promise<JobContent> {
  const { customerId, title, siteAddress, notes, lengthMinutes, pricesIncludeTax } = job;
  const stored = await r.db
    .selectFrom('jobLines')
    .select(LINE_COLUMNS)
    .where('jobId', '=', job.id)
    .orderBy('position')
    .execute();
  const rates = await readTaxRates(r);
  const lines = stored.map((line) => atCurrentRate(line, rates));
  return { customerId, title, siteAddress, notes, lengthMinutes, pricesIncludeTax, lines };
}

export async function updateJob(w: Writer, id: string, changes: Updateable<Schema['jobs']>) {
  await w.db
    .updateTable('jobs')
    .set({ ...changes, updatedAt: w.now })
    .where('id', '=', id)
    .execute();
}

function contentColumns(content: JobContent) {
  const { customerId, title, siteAddress, notes, lengthMinutes } = content;
  const pricesIncludeTax = toFlag(content.pricesIncludeTax);
  return { customerId, title, siteAddress, notes, lengthMinutes, pricesIncludeTax };
}

async function addLinesAndWords(w: Writer, jobs: (JobContent & { id: string })[]) {
  const lines = jobs.flatMap((job) =>
    job.lines.map((line, position) => ({ ...line, jobId: job.id, position })),
  );
  await insertMany(w.db, 'jobLines', lines);
  await addToIndex(
    w,
    'job',
    jobs.map(({ id, title, siteAddress }) => ({ id, words: wordsOf(title, siteAddress) })),
  );
}

export async function insertJobRows(w: Writer, jobs: NewJobRow[]): Promise<void> {
  const rows = jobs.map((job) => ({
    ...contentColumns(job),
    id: job.id,
    scheduledOn: job.scheduledOn,
    scheduledTime: job.scheduledTime,
    status: job.status,
    seriesKey: job.seriesKey,
    visitNumber: job.visitNumber,
    plan: job.plan && toJson(job.plan),
    billed: toFlag(job.billed ?? false),
    billedElsewhere: toFlag(job.billed ?? false),
    createdAt: w.now,
    updatedAt: w.now,
  }));
  await insertMany(w.db, 'jobs', rows);
  await addLinesAndWords(w, jobs);
}

export async function replaceJobContent(w: Writer, id: string, content: JobContent) {
  await updateJob(w, id, contentColumns(content));
  await w.db.deleteFrom('jobLines').where('jobId', '=', id).execute();
  await removeFromIndex(w, id);
  await addLinesAndWords(w, [{ ...content, id }]);
}

export async function hasDocuments(r: Reader, jobId: string): Promise<boolean> {
  const document = await r.db
    .selectFrom('documents')
    .select('jobId')
    .where('jobId', '=', jobId)
    .unionAll(r.db.selectFrom('invoiceSources').select('jobId').where('jobId', '=', jobId))
    .executeTakeFirst();
  return document !== undefined;
}
