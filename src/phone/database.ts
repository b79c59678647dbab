import { backupDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import type { Database } from '../core/base/services/database';
import { toConnection } from './connection';
import { fileAt, folderAt, newFileAt, systemPath } from './files';

// A folder of its own lets the database and its log be set aside in one rename.
const LIVE_FOLDER = 'database';
const LIVE = `${LIVE_FOLDER}/book.db`;

function openAt(path: string): Promise<SQLiteDatabase> {
  const file = fileAt(path);
  return openDatabaseAsync(file.name, { useNewConnection: true }, systemPath(file.parentDirectory));
}

let live: SQLiteDatabase;

export const database: Database = {
  async open() {
    live = await openAt(LIVE);
    return toConnection(live);
  },
  async saveCopy(path) {
    // A reader of its own sees only what is committed, and leaves the app's connection free.
    const reader = await openAt(LIVE);
    try {
      await toConnection(reader).query('VACUUM INTO ?', [systemPath(newFileAt(path))]);
    } finally {
      await reader.closeAsync();
    }
  },
  async openCopy(path) {
    const copy = await openAt(path);
    return {
      ...toConnection(copy),
      makeLive: () => backupDatabaseAsync({ sourceDatabase: copy, destDatabase: live }),
    };
  },
  async setAside(path) {
    const folder = folderAt(path);
    folder.parentDirectory.create({ intermediates: true, idempotent: true });
    await folderAt(LIVE_FOLDER).move(folder);
  },
};
