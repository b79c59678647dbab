import { isCalendarDate } from '../base/calendar';
import { readCustomer } from '../contacts/customers';
import type { Reader } from '../db/store';
import { readProfile } from '../settings/profile';
import { readJobContent, readJobHead, type Appointment, type JobContent } from './job-rows';
import type { JobInput } from './jobs';

const JOBS_SEARCHED = 200;
const MAX_SITES = 20;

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
