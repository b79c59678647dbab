import {
  backupDatabaseAsync,
  deserializeDatabaseAsync,
  openDatabaseAsync,
  type SQLiteDatabase,
} from 'expo-sqlite';
import { refuse } from '../../src/core/base/refusal';
import type { Database } from '../../src/core/base/services/database';
import { toConnection } from '../../src/phone/connection';
import { fetchStartingBook } from './starting-book';

let holdsLock = false;

/** The browser's SQLite can be open in one tab only. The lock lasts until this tab closes. */
async function claimTab(): Promise<void> {
  holdsLock ||= await new Promise<boolean>((resolve) => {
    void navigator.locks.request('database', { ifAvailable: true }, (lock) => {
      resolve(lock !== null);
      return lock && new Promise<never>(() => undefined);
    });
  });
  if (!holdsLock) refuse('The app is open in another tab. Close that one first.');
}

async function fillIfNew(db: SQLiteDatabase): Promise<void> {
  const isNew = (await db.getFirstAsync('select 1 from sqlite_schema')) === null;
  const book = isNew && (await fetchStartingBook());
  if (!book) return;
  const source = await deserializeDatabaseAsync(book);
  await backupDatabaseAsync({ sourceDatabase: source, destDatabase: db });
  await source.closeAsync();
}

export const database: Database = {
  async open() {
    await claimTab();
    const db = await openDatabaseAsync('book.db');
    await fillIfNew(db);
    return toConnection(db);
  },
};
