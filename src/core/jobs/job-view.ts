import { readCustomer } from '../contacts/customers';
import type { Reader } from '../db/store';
import type { JobStatus } from '../db/tables/jobs';
import { computeTotals } from '../pricing/totals';
import { readProfile } from '../settings/profile';
import { readTaxRates } from '../settings/tax-rates';
import { readJobContent, readJobHead } from './job-rows';
import { readNextVisit } from './series';
import { readJobReports } from './work-reports';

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
    totals: computeTotals(content, await readTaxRates(r)),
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
