import { sql, type RawBuilder } from 'kysely';
import { insertMany } from '../db/insert-many';
import type { Writer } from '../db/store';
import type { SearchKind } from '../db/tables/search';
import { termsOf } from './words';

const MAX_TERMS = 6;
const MAX_WORDS = 60;

interface Indexed {
  id: string;
  words: string[];
}

/** Indexes records that have no words yet. */
export function addToIndex(w: Writer, kind: SearchKind, records: Indexed[]): Promise<void> {
  const rows = records.flatMap(({ id, words }) =>
    [...new Set(words)].slice(0, MAX_WORDS).map((word) => ({ kind, word, recordId: id })),
  );
  return insertMany(w.db, 'searchWords', rows);
}

export async function removeFromIndex(w: Writer, id: string): Promise<void> {
  await w.db.deleteFrom('searchWords').where('recordId', '=', id).execute();
}

export async function reindex(w: Writer, kind: SearchKind, record: Indexed): Promise<void> {
  await removeFromIndex(w, record.id);
  await addToIndex(w, kind, [record]);
}

/**
 * A subquery for the ids of records that have a word starting with each term of the query, or null
 * when the query asks for nothing.
 */
export function matchingIds(kind: SearchKind, query = ''): RawBuilder<string> | null {
  const selects = termsOf(query)
    .slice(0, MAX_TERMS)
    .map(
      (term) => sql`select recordId from searchWords
        where kind = ${kind} and word >= ${term} and word < ${`${term}\u{10ffff}`}`,
    );
  return selects.length ? sql<string>`(${sql.join(selects, sql` intersect `)})` : null;
}
