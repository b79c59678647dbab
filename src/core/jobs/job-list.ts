import { sql } from 'kysely';
import { page } from '../db/paging';
import type { Reader } from '../db/store';
import type { JobStatus } from '../db/tables/jobs';
import { matchingIds } from '../search/word-index';

export interface JobFilter {
  status?: JobStatus;
  customerId?: string;
  search?: string;
}

export type JobSummary = Awaited<ReturnType<typeof listJobs>>[number];

const summaries = (r: Reader) =>
  r.db
    .selectFrom('jobs')
    .innerJoin('customers', 'customers.id', 'jobs.customerId')
    .select(['jobs.id', 'title', 'siteAddress', 'scheduledOn', 'scheduledTime', 'status'])
    .select('customers.name as customerName')
    .where('jobs.archived', '=', 0);

export function listJobs(r: Reader, { status, customerId, search }: JobFilter, after?: object) {
  let query = summaries(r);
  if (status) query = query.where('status', '=', status);
  if (customerId) query = query.where('customerId', '=', customerId);
  const jobs = matchingIds('job', search);
  const customers = matchingIds('customer', search);
  if (jobs && customers) {
    query = query.where((eb) => eb('jobs.id', 'in', jobs).or('customerId', 'in', customers));
  }
  return page(query, ['jobs.id'], 'desc', after);
}

export function readTodaysJobs(r: Reader) {
  return summaries(r)
    .where('scheduledOn', '=', r.today)
    .where('status', '<>', 'Cancelled')
    .orderBy(sql`scheduledTime nulls last`)
    .orderBy('jobs.id')
    .execute();
}
