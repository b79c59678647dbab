import { sql } from 'kysely';
import type { Db } from '../db/schema';
import type { Reader } from '../db/store';
import { readProfile } from '../settings/profile';
import { readStoredPaths } from './stored-paths';

export type BookSummary = Awaited<ReturnType<typeof readSummary>>;

/** Enough about a database for its owner to tell it from another. */
export async function readSummary(db: Db) {
  const count = sql<number>`count(*)`.as('count');
  const documents = db.selectFrom('documents').select(count);
  const { business, ...counts } = await db
    .selectNoFrom([
      db.selectFrom('profile').select('name').as('business'),
      db.selectFrom('customers').select(count).as('customer'),
      db.selectFrom('leads').select(count).as('lead'),
      db.selectFrom('jobs').select(count).as('job'),
      documents.where('type', '=', 'quote').as('quote'),
      documents.where('type', '=', 'invoice').as('invoice'),
      db.selectFrom('payments').select(count).as('payment'),
    ])
    .executeTakeFirstOrThrow();
  return { business, counts };
}

export async function readContents(db: Db) {
  return { summary: await readSummary(db), stored: await readStoredPaths(db) };
}

export const isSetUp = async (r: Reader) => (await readProfile(r)).id !== null;
