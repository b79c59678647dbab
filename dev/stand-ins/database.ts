import {
  backupDatabaseAsync,
  deserializeDatabaseAsync,
  openDatabaseAsync,
  type SQLiteDatabase,
} from 'expo-sqlite';
import { refuse } from '../../src/core/base/refusal';
import type { Database } from '../../src/core/base/services/database';
import { toConnection } from '../../src/phone/connection';
import { files, writeBlob } from './files';
import { fetchStartingBook, STORAGE_PREFIX } from './starting-book';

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
  const book = await fetchStartingBook(isNew);
  if (!book) return;
  const source = await deserializeDatabaseAsync(book);
  await backupDatabaseAsync({ sourceDatabase: source, destDatabase: db });
  await source.closeAsync();
}

let live: SQLiteDatabase;

/** The one connection may be in the middle of a write, which a copy must not include. */
async function serializeCommitted(): Promise<Uint8Array> {
  for (;;) {
    const [isWriting, image] = await Promise.all([
      live.isInTransactionAsync(),
      live.serializeAsync(),
    ]);
    if (!isWriting) return image;
  }
}

const FIRST_NAME = `${STORAGE_PREFIX}book.db`;
const NAME_KEY = `${STORAGE_PREFIX}database`;
const liveName = () => localStorage.getItem(NAME_KEY) ?? FIRST_NAME;

/** The browser's SQLite has room for few files, so copies are images that open in memory. */
export const database: Database = {
  async open() {
    await claimTab();
    live = await openDatabaseAsync(liveName());
    if (liveName() === FIRST_NAME) await fillIfNew(live);
    return toConnection(live);
  },
  async saveCopy(path) {
    await writeBlob(path, new Blob([(await serializeCommitted()) as Uint8Array<ArrayBuffer>]));
  },
  async openCopy(path) {
    const copy = await deserializeDatabaseAsync(await files.readBytes(path));
    return {
      ...toConnection(copy),
      makeLive: () => backupDatabaseAsync({ sourceDatabase: copy, destDatabase: live }),
    };
  },
  // Its files cannot be moved, so this one stays where it is and the next takes another name.
  async setAside(folder) {
    await files.writeText(`${folder}/where.txt`, `Kept in this browser's storage as ${liveName()}`);
    localStorage.setItem(NAME_KEY, `book-${Date.now()}.db`);
  },
};
