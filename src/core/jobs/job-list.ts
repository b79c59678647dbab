import { sql, type InferResult } from 'kysely';
import { page, PAGE_SIZE } from '../db/paging';
import type { Reader } from '../db/store';
import type { JobStatus } from '../db/tables/jobs';
import { searched } from '../search/searched';
import { isOpen } from './job-rows';

export interface JobFilter {
  /** A status, the scheduled jobs that are past their date, or the open ones with none. */
  show?: JobStatus | 'Late' | 'Undated';
  search?: string;
}

export type JobSummary = InferResult<ReturnType<typeof jobSummaries>>[number];

const OPEN: JobStatus[] = ['InProgress', 'Scheduled', 'Quoted', 'Enquiry'];

/** A job that has been begun is not late, however many days it takes. */
export const isLate = (job: Pick<JobSummary, 'status' | 'scheduledOn'>, today: string) =>
  job.status === 'Scheduled' && job.scheduledOn !== null && job.scheduledOn < today;

/** What a row in any list of jobs shows. */
const SUMMARY = [
  'id',
  'title',
  'siteAddress',
  'status',
  'dayOrder',
  'scheduledOn',
  'scheduledTime',
  'lengthMinutes',
  sql<number>`"plan" is not null`.as('repeats'),
  sql<string>`(select name from customers where id = jobs.customerId)`.as('customerName'),
] as const;

export const jobSummaries = (r: Reader) => r.db.selectFrom('jobs').select(SUMMARY);

function statusesOf(show: JobFilter['show']): JobStatus[] {
  if (show === 'Late') return ['Scheduled'];
  if (show === 'Undated') return OPEN;
  return show ? [show] : [...OPEN, 'Completed', 'Cancelled'];
}

/** Grouped by status. Open jobs run from the soonest, and closed ones from the latest. */
export async function listJobs(r: Reader, { show, search }: JobFilter, after?: JobSummary) {
  const found = await searched(r, 'jobs', search, { job: 'id', customer: 'customerId' });
  let query = r.db.selectFrom(found).select(SUMMARY).where('archived', '=', 0);
  if (show === 'Undated') query = query.where('dayOrder', '=', '');
  if (show === 'Late') query = query.where('dayOrder', '>', '').where('dayOrder', '<', r.today);

  const statuses = statusesOf(show);
  const jobs: JobSummary[] = [];
  for (const status of statuses.slice(after ? statuses.indexOf(after.status) : 0)) {
    if (jobs.length >= PAGE_SIZE) break;
    const direction = isOpen({ status }) ? 'asc' : 'desc';
    const from = status === after?.status ? after : undefined;
    jobs.push(
      ...(await page(query.where('status', '=', status), ['dayOrder', 'id'], direction, from)),
    );
  }
  return jobs.slice(0, PAGE_SIZE);
}

/** Latest first. A job with no date stands where it was added. */
export function listCustomerJobs(r: Reader, customerId: string, after?: object) {
  const jobs = jobSummaries(r)
    .select(sql<string>`iif(scheduledOn is null, createdAt, dayOrder)`.as('historyOrder'))
    .where('customerId', '=', customerId)
    .where('archived', '=', 0);
  return page(
    r.db.selectFrom(jobs.as('history')).selectAll(),
    ['historyOrder', 'id'],
    'desc',
    after,
  );
}
