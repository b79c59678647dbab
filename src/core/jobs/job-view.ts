import { isCalendarDate } from '../base/calendar';
import { readCustomer } from '../contacts/customers';
import type { Reader } from '../db/store';
import type { JobStatus } from '../db/tables/jobs';
import { computeTotals } from '../pricing/totals';
import { readProfile } from '../settings/profile';
import { readTaxRates } from '../settings/tax-rates';
import { readJobContent, readJobHead, type Appointment, type JobContent } from './job-rows';
import type { JobInput } from './jobs';
import { readNextVisit } from './series';
import { readJobReports } from './work-reports';

const JOBS_SEARCHED = 200;
const MAX_SITES = 20;

export type JobView = Awaited<ReturnType<typeof readJobView>>;

/** Everything on a job's screen but its money. */
export async function readJobView(r: Reader, id: string) {
  const job = await readJobHead(r, id);
  const customer = await readCustomer(r, job.customerId);
  const { name: business } = await readProfile(r);
  const content = await readJobContent(r, job);
  return {
    ...job,
    lines: content.lines,
    totalCents: computeTotals(content, await readTaxRates(r)).totalCents,
    customer,
    address: job.siteAddress ?? customer.billingAddress,
    onMyWay: `Hello ${customer.name}, this is ${business}. I’m on my way to you now.`,
    nextVisit: await readNextVisit(r, job),
    reports: await readJobReports(r, id),
  };
}

export type JobStep =
  'schedule' | 'quote' | 'start' | 'complete' | 'invoice' | 'noCharge' | 'reopen';

/** What is likely to be done next, with the likeliest last. */
export function nextSteps({ status, scheduledOn, billed, noCharge }: JobView): JobStep[] {
  const steps: Record<JobStatus, JobStep[]> = {
    Enquiry: ['schedule', 'quote'],
    Quoted: ['schedule'],
    Scheduled: scheduledOn ? ['start', 'complete'] : ['complete', 'schedule'],
    InProgress: ['complete'],
    Completed: billed || noCharge ? [] : ['noCharge', 'invoice'],
    Cancelled: ['reopen'],
  };
  return steps[status];
}

/** Names a job, or says how a new one begins. */
export type JobStart = { id?: string; customerId?: string; scheduledOn?: string };

export type JobToEdit = JobContent &
  Appointment &
  Pick<JobInput, 'id' | 'status'> & { recurrence: NonNullable<JobInput['recurrence']> };

export async function readJobToEdit(
  r: Reader,
  { id, customerId = '', scheduledOn = '' }: JobStart,
): Promise<JobToEdit> {
  const job = id ? await readJobHead(r, id) : null;
  const { freq = null, interval = 1, until = null } = job?.plan ?? {};
  const content = job
    ? await readJobContent(r, job)
    : {
        customerId,
        title: '',
        siteAddress: '',
        notes: '',
        lengthMinutes: null,
        pricesIncludeTax: (await readProfile(r)).pricesIncludeTax,
        lines: [],
      };
  return {
    ...content,
    id,
    status: job?.status,
    scheduledOn: job?.scheduledOn ?? (isCalendarDate(scheduledOn) ? scheduledOn : null),
    scheduledTime: job?.scheduledTime ?? null,
    recurrence: { freq, interval, until },
  };
}

/** Where the customer's earlier jobs were, latest first, and then their billing address. */
export async function readEarlierSites(r: Reader, customerId: string): Promise<string[]> {
  if (!customerId) return [];
  const jobs = await r.db
    .selectFrom('jobs')
    .select('siteAddress')
    .where('customerId', '=', customerId)
    .orderBy('id', 'desc')
    .limit(JOBS_SEARCHED)
    .execute();
  const { billingAddress } = await readCustomer(r, customerId);
  const sites = new Set([...jobs.map((job) => job.siteAddress), billingAddress]);
  return [...sites].filter((site) => site !== null).slice(0, MAX_SITES);
}
