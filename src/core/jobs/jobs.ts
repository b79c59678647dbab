import { boolean, object, string, type InferType } from 'yup';
import { refuse } from '../base/refusal';
import {
  LONG_TEXT,
  optionalDate,
  optionalText,
  optionalTime,
  requiredText,
  validate,
  wholeNumber,
} from '../base/validation';
import { readCustomer } from '../contacts/customers';
import { toFlag } from '../db/columns';
import type { Reader, Writer } from '../db/store';
import { JOB_STATUSES, type Recurrence } from '../db/tables/jobs';
import { hasContent, linesSchema } from '../pricing/lines';
import { computeTotals } from '../pricing/totals';
import { readProfile } from '../settings/profile';
import { readTaxRates } from '../settings/tax-rates';
import { hasDocuments, insertJobRows, readJobContent, readJobHead, type JobHead } from './job-rows';
import { moveVisit, type MoveScope } from './moving';
import { recurrenceSchema } from './recurrence';
import { continueSeries } from './series';
import { changeContent, planFrom, setRecurrence } from './series-edits';
import { logJob, setJobStatus } from './status';
import { readJobReports } from './work-reports';

export const jobSchema = object({
  customerId: string().required('Choose a customer.'),
  title: requiredText('Say what the job is.'),
  siteAddress: optionalText(1000),
  notes: optionalText(LONG_TEXT),
  scheduledOn: optionalDate(),
  scheduledTime: optionalTime(),
  lengthMinutes: wholeNumber(1, 24 * 60, 'Choose a length of up to a day.')
    .nullable()
    .default(null),
  status: string().oneOf(JOB_STATUSES),
  /** Left out, a job keeps the rule that it has. */
  recurrence: recurrenceSchema.optional().default(undefined),
  pricesIncludeTax: boolean(),
  lines: linesSchema,
});

type ValidJob = InferType<typeof jobSchema>;
export type JobInput = Partial<ValidJob> & {
  id?: string;
  /** Which visits of a series a changed date or time applies to. */
  moves?: MoveScope;
};

function ruleOf({ recurrence }: ValidJob): Recurrence | null {
  return recurrence?.freq ? { ...recurrence, freq: recurrence.freq } : null;
}

/**
 * Stores any number of jobs that have passed `jobSchema`, in a few statements and with no timeline
 * entries. One with a date and no status is Scheduled. `billed` is for work invoiced elsewhere.
 */
export async function insertJobs(w: Writer, jobs: (ValidJob & { id: string; billed?: boolean })[]) {
  const { pricesIncludeTax } = await readProfile(w);
  const rows = jobs.map((job) => {
    const rule = ruleOf(job);
    const visit = { ...job, visitNumber: 1 };
    return {
      ...visit,
      status: job.status ?? (job.scheduledOn ? 'Scheduled' : 'Enquiry'),
      pricesIncludeTax: job.pricesIncludeTax ?? pricesIncludeTax,
      seriesKey: rule && w.newId(),
      plan: rule && planFrom(visit, rule),
    };
  });
  await insertJobRows(w, rows);
}

/** Adds a job, or changes the one that `input.id` names. */
export async function saveJob(w: Writer, input: JobInput): Promise<string> {
  const valid = validate(jobSchema, input);
  const before = input.id ? await readJobHead(w, input.id) : null;
  checkDates(valid, before);
  const job = {
    ...valid,
    id: before?.id ?? w.newId(),
    lines: valid.lines.filter(hasContent),
    pricesIncludeTax: valid.pricesIncludeTax ?? (before ?? (await readProfile(w))).pricesIncludeTax,
  };
  computeTotals(job, await readTaxRates(w));

  if (!before) {
    await insertJobs(w, [job]);
    await logJob(w, job, 'Job added');
    if (ruleOf(job) && job.status === 'Completed')
      await continueSeries(w, await readJobHead(w, job.id));
    return job.id;
  }

  if (before.customerId !== job.customerId) await checkTransferable(w, job.id);
  const rule = ruleOf(job);
  await changeContent(w, before, job);
  // A rule is dropped before the move, which may clear the date, and set after it, from the new date.
  if (job.recurrence && !rule) await setRecurrence(w, job.id, null);
  await moveVisit(w, { jobId: job.id }, job, input.moves);
  if (rule) await setRecurrence(w, job.id, rule);
  if (job.status && job.status !== before.status) await setJobStatus(w, job.id, job.status);
  return job.id;
}

async function checkTransferable(r: Reader, id: string): Promise<void> {
  if (await hasDocuments(r, id)) {
    refuse('This job has documents, so it stays with its customer.', 'customerId');
  }
  if ((await readJobReports(r, id)).some((report) => report.signature)) {
    refuse('This job has a signed report, so it stays with its customer.', 'customerId');
  }
}

function checkDates(job: ValidJob, before: JobHead | null): void {
  const { scheduledOn, scheduledTime } = job;
  if (scheduledTime && !scheduledOn) refuse('Choose a date for this time.', 'scheduledOn');
  const until = ruleOf(job)?.until;
  // The last visit may be moved past the end, so only a new end is checked.
  if (until && scheduledOn && until < scheduledOn && until !== before?.plan?.until) {
    refuse('This cannot be before the job’s date.', 'recurrence.until');
  }
}

export async function setJobBilled(w: Writer, id: string, billed: boolean): Promise<void> {
  await w.db
    .updateTable('jobs')
    .set({ billed: toFlag(billed) })
    .where('id', '=', id)
    .execute();
}

export async function readJob(r: Reader, id: string) {
  const job = await readJobHead(r, id);
  const { name: customerName } = await readCustomer(r, job.customerId);
  return { ...job, ...(await readJobContent(r, job)), customerName };
}
