import { sql } from 'kysely';
import { found } from '../base/refusal';
import { page } from '../db/paging';
import type { Reader } from '../db/store';
import { identify, type Owner } from '../timeline/owner';

export type FollowUp = Awaited<ReturnType<typeof readFollowUp>>;

const withOwners = (r: Reader) =>
  r.db
    .selectFrom('followUps')
    .leftJoin('jobs', 'jobs.id', 'followUps.jobId')
    .leftJoin('customers', (join) =>
      join.on('customers.id', '=', sql<string>`coalesce(followUps.customerId, jobs.customerId)`),
    )
    .leftJoin('leads', 'leads.id', 'followUps.leadId')
    .selectAll('followUps')
    .select([
      sql<string>`coalesce(customers.name, leads.name)`.as('contactName'),
      'jobs.title as jobTitle',
      'jobs.customerId as jobCustomerId',
    ]);

/** What is not done, unless its record is archived. */
export const openFollowUps = (r: Reader) =>
  withOwners(r)
    .where('doneAt', 'is', null)
    .where(sql<number>`coalesce(jobs.archived, customers.archived, leads.archived)`, '=', 0);

export const findFollowUp = (r: Reader, id: string) =>
  withOwners(r).where('followUps.id', '=', id).executeTakeFirst();

export const readFollowUp = async (r: Reader, id: string) =>
  found(await findFollowUp(r, id), 'follow-up');

const soonestFirst = (query: ReturnType<typeof withOwners>, after?: object) =>
  page(query, ['dueOn', 'dueTime', 'followUps.id'], 'asc', after);

/** `due` is today's and the overdue. */
export function listFollowUps(r: Reader, which: 'due' | 'all', after?: object) {
  const open = openFollowUps(r);
  return soonestFirst(which === 'due' ? open.where('dueOn', '<=', r.today) : open, after);
}

export function listFollowUpsOf(r: Reader, owner: Owner, after?: object) {
  const { column, id } = identify(owner);
  const query = withOwners(r).where(`followUps.${column}`, '=', id).where('doneAt', 'is', null);
  return soonestFirst(query, after);
}

export function readNextFollowUp(r: Reader) {
  return openFollowUps(r).orderBy('dueOn').orderBy('dueTime').limit(1).executeTakeFirst();
}

/** `Dana Sample`, or `Dana Sample: Replace boiler` */
export function followUpSubject({ contactName, jobTitle }: FollowUp): string {
  return jobTitle ? `${contactName}: ${jobTitle}` : contactName;
}
