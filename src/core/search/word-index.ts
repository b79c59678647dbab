import { insertMany } from '../db/insert-many';
import type { Writer } from '../db/store';
import type { SearchKind } from '../db/tables/search';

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
