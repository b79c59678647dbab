import { sql } from 'kysely';
import { PAGE_SIZE } from '../db/paging';
import type { Reader, Writer } from '../db/store';
import type { ContactRef } from './contact-fields';
import { MATCH_FIELDS, matchingFields, type MatchField } from './duplicate-keys';
import { selectCandidates, type Candidate } from './duplicates';

export interface DuplicatePair {
  id: string;
  older: Candidate;
  newer: Candidate;
  fields: MatchField[];
}

const CURRENT = [
  sql`select * from customers where +archived = 0`,
  sql`select * from leads where +archived = 0 and +customerId is null`,
];

function oldestSharing(field: MatchField) {
  const key = sql.ref(`${field}Key`);
  const sharers = CURRENT.map(
    (records) => sql`select id from (${records}) where ${key} = newer.${key}
      and not instr(newer.differsFrom, id)`,
  );
  return sql`(select min(id) from (${sql.join(sharers, sql` union all `)}))`;
}

/**
 * Saved records that match, newest first. Each is paired only with the oldest that shares its
 * email, phone or name, so ten copies make nine pairs. A converted lead counts as its customer.
 */
export async function listDuplicatePairs(
  r: Reader,
  fields: readonly MatchField[] = MATCH_FIELDS,
  after?: DuplicatePair,
): Promise<DuplicatePair[]> {
  const newestPage = sql`order by newerId desc, olderId desc limit ${sql.lit(PAGE_SIZE)}`;
  const beyond = after
    ? sql`newerId <= ${after.newer.id} and newerId || olderId < ${after.id}`
    : sql`true`;
  // Each part stops at a page, so a book full of duplicates is not read to its end.
  const parts = fields.flatMap((field) =>
    CURRENT.map(
      (records) => sql`select * from (
        select id as newerId, ${oldestSharing(field)} as olderId from (${records}) as newer
        where olderId < newerId and ${beyond} ${newestPage})`,
    ),
  );
  const { rows } = await sql<{ newerId: string; olderId: string }>`
    ${sql.join(parts, sql` union `)} ${newestPage}`.execute(r.db);
  if (rows.length === 0) return [];

  const ids = rows.flatMap(({ newerId, olderId }) => [newerId, olderId]);
  const candidates = await selectCandidates(r, sql`id in (${sql.join(ids)})`);
  const byId = new Map(candidates.map((candidate) => [candidate.id, candidate]));
  return rows.flatMap(({ newerId, olderId }) => {
    const [older, newer] = [byId.get(olderId), byId.get(newerId)];
    return older && newer
      ? { id: newerId + olderId, older, newer, fields: matchingFields(older, newer) }
      : [];
  });
}

/** Takes a pair off the list: two people who share a name or a phone. */
export async function markDifferent(w: Writer, one: ContactRef, other: ContactRef) {
  const [older, newer] = one.id < other.id ? [one, other] : [other, one];
  await w.db
    .updateTable(`${newer.kind}s`)
    .set({ differsFrom: sql`differsFrom || ${older.id}` })
    .where('id', '=', newer.id)
    .execute();
}
