import type { Db } from '../../schema';
import { createIndexes, createTable, text } from '../builders';

export async function createSearch(db: Db): Promise<void> {
  await createTable(
    db,
    'searchWords',
    { kind: text, word: text, recordId: text },
    { key: ['kind', 'word', 'recordId'] },
  );
  await createIndexes(db, 'searchWords', { ByRecord: { on: ['recordId'] } });
}
