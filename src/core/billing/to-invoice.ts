import { sql, type SqlBool } from 'kysely';
import type { CalendarDate } from '../base/calendar';
import { sumBy } from '../base/money';
import { refuse } from '../base/refusal';
import { toFlag } from '../db/columns';
import { page } from '../db/paging';
import type { Reader, Writer } from '../db/store';
import type { Line } from '../db/tables/pricing';
import { atCurrentRate, readJobHead, updateJob } from '../jobs/job-rows';
import { logJob } from '../jobs/status';
import { LINE_COLUMNS } from '../pricing/lines';
import { computeTotals } from '../pricing/totals';
import { readTaxRates } from '../settings/tax-rates';
import { readAcceptedQuotes } from './sources';

/** Finished jobs with something left to bill. */

export interface ToInvoiceFilter {
  /** Leaves out jobs dated after this day. */
  through?: CalendarDate;
  customerIds?: string[];
}

export type UnbilledJob = Awaited<ReturnType<typeof readJobsToInvoice>>[number];
export type CustomerToInvoice = Awaited<ReturnType<typeof listCustomersToInvoice>>[number];

const CUSTOMERS_ON_HOME = 3;

// Spelt as the partial index has it, or SQLite would not use that.
const IS_TO_INVOICE = sql<SqlBool>`jobs.status = 'Completed' and billed = 0
  and noCharge = 0 and jobs.archived = 0`;

/** A draft invoice that will bill the job, alone or among others. */
export const DRAFT_ID = sql<string | null>`coalesce(
  (select id from documents where jobId = jobs.id and +type = 'invoice' and status = 'Draft'),
  (select id from invoiceSources source join documents on id = invoiceId
    where source.jobId = jobs.id and status = 'Draft'))`;

export async function readDraftId(r: Reader, jobId: string): Promise<string | null> {
  const job = await r.db
    .selectFrom('jobs')
    .select(DRAFT_ID.as('draftId'))
    .where('id', '=', jobId)
    .executeTakeFirst();
  return job?.draftId ?? null;
}

export function jobsToInvoice(r: Reader, { through, customerIds }: ToInvoiceFilter) {
  let query = r.db.selectFrom('jobs').where(IS_TO_INVOICE);
  if (through) query = query.where(sql`coalesce(scheduledOn, '')`, '<=', through);
  if (customerIds) query = query.where('customerId', 'in', customerIds);
  return query;
}

export function countToInvoice(r: Reader, filter: ToInvoiceFilter) {
  // Drafts are few, so this starts from them rather than asking of each job.
  const drafted = sql<string>`(select coalesce(source.jobId, documents.jobId)
    from documents left join invoiceSources source on invoiceId = id
    where type = 'invoice' and status = 'Draft')`;
  return jobsToInvoice(r, filter)
    .select((eb) => [
      eb.fn.countAll<number>().as('jobs'),
      eb.fn.count<number>('customerId').distinct().as('customers'),
      eb.fn.countAll<number>().filterWhere('id', 'in', drafted).as('drafted'),
    ])
    .executeTakeFirstOrThrow();
}

/** Oldest first. A job is billed through its accepted quotes if it has any, or else its lines. */
export async function readJobsToInvoice(r: Reader, filter: ToInvoiceFilter) {
  const matching = jobsToInvoice(r, filter);
  const jobs = await matching
    .select(['id', 'customerId', 'title', 'siteAddress', 'scheduledOn', 'pricesIncludeTax'])
    .select(DRAFT_ID.as('draftId'))
    .select(
      sql`exists (select 1 from documents where jobId = jobs.id and status = 'Accepted')`.as(
        'isQuoted',
      ),
    )
    .orderBy('customerId')
    .orderBy('dayOrder')
    .execute();
  const linesByJob = new Map(jobs.map((job): [string, Line[]] => [job.id, []]));
  const lines = await r.db
    .selectFrom('jobLines')
    .select(['jobId', ...LINE_COLUMNS])
    .where('jobId', 'in', matching.select('id'))
    .orderBy('jobId')
    .orderBy('position')
    .execute();
  const rates = await readTaxRates(r);
  for (const { jobId, ...line } of lines) linesByJob.get(jobId)?.push(atCurrentRate(line, rates));

  const priced = [];
  for (const { isQuoted, ...row } of jobs) {
    const job = {
      ...row,
      pricesIncludeTax: Boolean(row.pricesIncludeTax),
      lines: linesByJob.get(row.id) ?? [],
    };
    const quotes = isQuoted
      ? (await readAcceptedQuotes(r, job.id)).filter((quote) => !quote.isBilled)
      : [];
    const cents = isQuoted
      ? sumBy(quotes, (quote) => quote.unbilledCents)
      : computeTotals(job, rates).totalCents;
    priced.push({ ...job, quotes, cents });
  }
  return priced;
}

export const customersToInvoice = (r: Reader, filter: ToInvoiceFilter) =>
  r.db
    .selectFrom('customers')
    .select(['id', 'name', 'sortName'])
    .where('id', 'in', jobsToInvoice(r, filter).select('customerId'));

export async function listCustomersToInvoice(r: Reader, filter: ToInvoiceFilter, after?: object) {
  return withJobs(
    r,
    filter,
    await page(customersToInvoice(r, filter), ['sortName', 'id'], 'asc', after),
  );
}

/** For Home: the counts, and the few customers whose work was finished last. */
export async function readToInvoiceDigest(r: Reader) {
  const finished = jobsToInvoice(r, {})
    .select((eb) => ['customerId', eb.fn.max('dayOrder').as('lastDay')])
    .groupBy('customerId')
    .orderBy('lastDay', 'desc')
    .limit(CUSTOMERS_ON_HOME);
  const latest = await r.db
    .selectFrom(finished.as('finished'))
    .innerJoin('customers', 'id', 'customerId')
    .select(['id', 'name', 'sortName'])
    .orderBy('lastDay', 'desc')
    .execute();
  return { ...(await countToInvoice(r, {})), latest: await withJobs(r, {}, latest) };
}

async function withJobs(
  r: Reader,
  filter: ToInvoiceFilter,
  customers: { id: string; name: string; sortName: string }[],
) {
  if (customers.length === 0) return [];
  const all = await readJobsToInvoice(r, { ...filter, customerIds: customers.map(({ id }) => id) });
  return customers.map((customer) => {
    const jobs = all.filter((job) => job.customerId === customer.id);
    return { ...customer, jobs, cents: sumBy(jobs, (job) => job.cents) };
  });
}

/** A job at no charge is never listed to invoice. */
export async function setNoCharge(w: Writer, jobId: string, noCharge: boolean): Promise<void> {
  const job = await readJobHead(w, jobId);
  if (noCharge === Boolean(job.noCharge)) return;

  if (noCharge && job.billed) refuse('This job is already billed. Void or credit its invoice.');
  if (noCharge && (await readDraftId(w, jobId)))
    refuse('This job is on a draft invoice. Delete that draft first.');
  await updateJob(w, jobId, { noCharge: toFlag(noCharge) });
  await logJob(w, job, noCharge ? 'No charge' : 'To be charged');
}
