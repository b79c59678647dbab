import { boolean, object, string, type InferType } from 'yup';
import { found, refuse } from '../base/refusal';
import { LONG_TEXT, optionalDate, optionalText, requiredText, validate } from '../base/validation';
import { toFlag } from '../db/columns';
import { insertMany } from '../db/insert-many';
import type { Reader, Writer } from '../db/store';
import { JOB_STATUSES } from '../db/tables/jobs';
import { hasContent, LINE_COLUMNS, linesSchema } from '../pricing/lines';
import { computeTotals } from '../pricing/totals';
import { reindex } from '../search/word-index';
import { wordsOf } from '../search/words';
import { readProfile } from '../settings/profile';
import { readTaxRates } from '../settings/tax-rates';
import { logActivity } from '../timeline/timeline';
import { setJobStatus } from './status';

const jobSchema = object({
  customerId: string().required('Choose a customer.'),
  title: requiredText('Say what the job is.'),
  siteAddress: optionalText(1000),
  notes: optionalText(LONG_TEXT),
  scheduledOn: optionalDate(),
  scheduledTime: optionalText().matches(/^([01]\d|2[0-3]):[0-5]\d$/, 'Choose a time.'),
  status: string().oneOf(JOB_STATUSES),
  pricesIncludeTax: boolean(),
  lines: linesSchema,
});

export type JobInput = Partial<InferType<typeof jobSchema>> & { id?: string };
export type Job = Awaited<ReturnType<typeof readJob>>;

/** Adds a job, or changes the one that `input.id` names. A new job with a date is Scheduled. */
export async function saveJob(w: Writer, input: JobInput): Promise<string> {
  const { lines: typedLines, status, ...job } = validate(jobSchema, input);
  if (job.scheduledTime && !job.scheduledOn) refuse('Choose a date for this time.', 'scheduledOn');
  const before = input.id ? await readJob(w, input.id) : null;
  const pricesIncludeTax =
    job.pricesIncludeTax ?? (before ?? (await readProfile(w))).pricesIncludeTax;
  const lines = typedLines.filter(hasContent);
  computeTotals({ lines, pricesIncludeTax }, await readTaxRates(w));

  const id = before?.id ?? w.newId();
  const row = { ...job, pricesIncludeTax: toFlag(pricesIncludeTax), updatedAt: w.now };
  if (before) {
    if (before.customerId !== job.customerId && (await hasDocuments(w, id))) {
      refuse('This job has documents, so it stays with its customer.', 'customerId');
    }
    await w.db.updateTable('jobs').set(row).where('id', '=', id).execute();
    await w.db.deleteFrom('jobLines').where('jobId', '=', id).execute();
  } else {
    const firstStatus = status ?? (job.scheduledOn ? 'Scheduled' : 'Enquiry');
    await w.db
      .insertInto('jobs')
      .values({ ...row, id, status: firstStatus, createdAt: w.now })
      .execute();
    await logActivity(w, {
      customerId: job.customerId,
      jobId: id,
      type: 'job_status',
      summary: `Job added: ${job.title}`,
    });
  }
  await insertMany(
    w.db,
    'jobLines',
    lines.map((line, position) => ({ ...line, jobId: id, position })),
  );
  await reindex(w, 'job', { id, words: wordsOf(job.title, job.siteAddress) });
  if (before && status) await setJobStatus(w, id, status);
  return id;
}

async function hasDocuments(r: Reader, jobId: string): Promise<boolean> {
  const document = await r.db
    .selectFrom('documents')
    .select('jobId')
    .where('jobId', '=', jobId)
    .unionAll(r.db.selectFrom('invoiceSources').select('jobId').where('jobId', '=', jobId))
    .executeTakeFirst();
  return document !== undefined;
}

export async function setJobBilled(w: Writer, id: string, billed: boolean): Promise<void> {
  await w.db
    .updateTable('jobs')
    .set({ billed: toFlag(billed) })
    .where('id', '=', id)
    .execute();
}

export async function moveJobLinesToRate(w: Writer, from: string, to: string | null) {
  await w.db.updateTable('jobLines').set({ taxRateId: to }).where('taxRateId', '=', from).execute();
}

export async function readJob(r: Reader, id: string) {
  const row = await r.db
    .selectFrom('jobs')
    .innerJoin('customers', 'customers.id', 'jobs.customerId')
    .selectAll('jobs')
    .select('customers.name as customerName')
    .where('jobs.id', '=', id)
    .executeTakeFirst();
  const job = found(row, 'job');
  const lines = await r.db
    .selectFrom('jobLines')
    .select(LINE_COLUMNS)
    .where('jobId', '=', id)
    .orderBy('position')
    .execute();
  return { ...job, pricesIncludeTax: Boolean(job.pricesIncludeTax), lines };
}
