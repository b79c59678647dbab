import { sql, type RawBuilder } from 'kysely';
import { refuse } from '../base/refusal';
import { removeCustomer, removeLead } from '../contacts/upkeep';
import type { Schema } from '../db/schema';
import type { Reader, Writer } from '../db/store';
import { hasDocuments } from '../jobs/job-rows';
import { handOnSeries } from '../jobs/series';
import { removeJobs } from '../jobs/upkeep';
import { identify, type Owner } from '../timeline/owner';
import { readRecord } from './archive';

async function count(r: Reader, table: keyof Schema, condition: RawBuilder<unknown>) {
  const query = sql<{ count: number }>`
    select count(*) as count from ${sql.table(table)} where ${condition}`;
  return (await query.execute(r.db)).rows[0]?.count ?? 0;
}

/** Rows of this job, or of any job of this customer. */
const underJobsOf = (id: string) =>
  sql`jobId in (select id from jobs where id = ${id} or customerId = ${id})`;

/** Why a record cannot be deleted, or null when it can. */
async function findObstacle(r: Reader, owner: Owner): Promise<string | null> {
  const { kind, column, id } = identify(owner);
  const theirs = sql`${sql.ref(column)} = ${id} or ${underJobsOf(id)}`;
  const because = (what: string) =>
    `This ${kind} has ${what}, so it cannot be deleted. It can be archived.`;
  if (await (kind === 'job' ? hasDocuments(r, id) : count(r, 'documents', theirs)))
    return because('documents');
  const signed = sql`${underJobsOf(id)} and signature is not null`;
  return (await count(r, 'workReports', signed)) ? because('a signed report') : null;
}

/** How many of each thing would go with a record, by the thing's name. */
async function countContents(r: Reader, owner: Owner): Promise<Record<string, number>> {
  const { kind, id } = identify(owner);
  const ofCustomer = sql`customerId = ${id}`;
  const going = {
    job: sql`jobId = ${id}`,
    lead: sql`leadId = ${id} and +customerId is null`,
    customer: sql`${ofCustomer} or ${underJobsOf(id)}`,
  }[kind];
  return {
    job: await count(r, 'jobs', ofCustomer),
    lead: await count(r, 'leads', ofCustomer),
    report: await count(r, 'workReports', underJobsOf(id)),
    'follow-up': await count(r, 'followUps', going),
    attachment: await count(r, 'attachments', going),
    // A job's entries stay on its customer's timeline.
    'timeline item': kind === 'job' ? 0 : await count(r, 'activities', going),
  };
}

export async function previewDeletion(r: Reader, owner: Owner) {
  const { name } = await readRecord(r, owner);
  return { name, obstacle: await findObstacle(r, owner), contents: await countContents(r, owner) };
}

export async function deleteRecord(w: Writer, owner: Owner): Promise<void> {
  const obstacle = await findObstacle(w, owner);
  if (obstacle) refuse(obstacle);
  const { kind, id } = identify(owner);
  if (kind === 'lead') return removeLead(w, id);
  if (kind === 'job') {
    await handOnSeries(w, id);
    return removeJobs(w, 'id', id);
  }
  await removeJobs(w, 'customerId', id);
  await removeCustomer(w, id);
}
