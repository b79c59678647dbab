import { sql } from 'kysely';
import { PAGE_SIZE } from '../db/paging';
import type { Reader } from '../db/store';
import { MATCH_FIELDS, matchingFields, type MatchField } from './duplicate-keys';
import { selectCandidates, type Candidate } from './duplicates';

export interface DuplicatePair {
  id: string;
  older: Candidate;
  newer: Candidate;
  fields: MatchField[];
}

/**
 * Saved records that match, newest first. Each is paired only with the oldest that shares its
 * email, phone or name, so ten copies make nine pairs. A converted lead counts as its customer.
 */
export async function listDuplicatePairs(
  r: Reader,
  fields: readonly MatchField[] = MATCH_FIELDS,
  after?: { id: string },
): Promise<DuplicatePair[]> {
  const pairsByField = fields.map((field) => {
    const key = sql.ref(`${field}Key`);
    const current = sql`select id, ${key} as key from customers where ${key} is not null and +archived = 0
      union all
      select id, ${key} from leads where ${key} is not null and +archived = 0 and +customerId is null`;
    return sql`select id as newerId, olderId from (${current})
      join (select key, min(id) as olderId from (${current}) group by key having count(*) > 1) using (key)
      where id <> olderId`;
  });
  const { rows } = await sql<{ id: string; newerId: string; olderId: string }>`
    select newerId || olderId as id, newerId, olderId from (${sql.join(pairsByField, sql` union `)})
    where ${after ? sql`id < ${after.id}` : sql`true`}
    order by id desc limit ${sql.lit(PAGE_SIZE)}`.execute(r.db);
  if (rows.length === 0) return [];

  const ids = rows.flatMap(({ newerId, olderId }) => [newerId, olderId]);
  const candidates = await selectCandidates(r, sql`id in (${sql.join(ids)})`);
  const byId = new Map(candidates.map((candidate) => [candidate.id, candidate]));
  return rows.flatMap(({ id, newerId, olderId }) => {
    const [older, newer] = [byId.get(olderId), byId.get(newerId)];
    return older && newer ? { id, older, newer, fields: matchingFields(older, newer) } : [];
  });
}
