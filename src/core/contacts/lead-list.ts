import { sql } from 'kysely';
import { toFlag, type Flag } from '../db/columns';
import { page } from '../db/paging';
import type { Reader } from '../db/store';
import type { LeadStage } from '../db/tables/contacts';
import { searched } from '../search/searched';
import { taggedIds } from '../tags/tag-links';
import type { CustomerFilter } from './customers';

export interface LeadFilter extends CustomerFilter {
  stage?: LeadStage;
  campaignId?: string;
}

export type LeadSummary = Awaited<ReturnType<typeof listLeads>>[number];

const nextFollowUp = <Column extends string>(column: Column) =>
  sql<string | null>`(select ${sql.ref(column)} from followUps
    where leadId = leads.id and doneAt is null order by dueOn, dueTime limit 1)`.as(column);

/** Newest first. */
export async function listLeads(r: Reader, filter: LeadFilter, after?: object) {
  const { search, stage, tagId, campaignId, archived = false } = filter;
  let query = r.db
    .selectFrom(await searched(r, 'leads', search, { lead: 'id' }))
    .select(['id', 'name', 'company', 'phone', 'email', 'notes'])
    .select(['stage', 'estValueCents', 'customerId', 'createdAt'])
    .select([nextFollowUp('dueOn'), nextFollowUp('dueTime')])
    // "+" keeps SQLite from walking every lead by age to find the few that match.
    .where(tagId || campaignId ? sql<Flag>`+archived` : 'archived', '=', toFlag(archived));
  if (stage) query = query.where('stage', '=', stage);
  if (campaignId) query = query.where('campaignId', '=', campaignId);
  if (tagId) query = query.where('id', 'in', taggedIds(r, 'leadId', tagId));
  return page(query, ['id'], 'desc', after);
}

/** The count and value at the head of each of the board's columns. */
export function readStageTotals(r: Reader) {
  return r.db.selectFrom('stageTotals').selectAll().execute();
}
