import { sql } from 'kysely';
import { join } from 'node:path';
import { createBackup } from '../src/core/backup/backup';
import { restore } from '../src/core/backup/restore';
import { stageBackup } from '../src/core/backup/staging';
import { readStoredPaths } from '../src/core/backup/stored-paths';
import type { Device } from '../src/core/base/device';
import type { Reader, Store } from '../src/core/db/store';
import type { NodeDevice } from './node-device';

/** Device options that keep everything in one folder. */
export const onDisk = (folder: string) => ({ folder, databasePath: join(folder, 'book.db') });

/** Every row by table, apart from the note of when the last backup was made. */
export async function readEveryRow({ db }: Reader) {
  const tables = await sql<{ name: string }>`select name from sqlite_schema
    where type = 'table' and name not glob 'sqlite_*' and name <> 'backupStatus'`.execute(db);
  const contents: Record<string, string[]> = {};
  for (const { name } of tables.rows) {
    const { rows } = await sql`select * from ${sql.id(name)}`.execute(db);
    contents[name] = rows.map((row) => JSON.stringify(row)).sort();
  }
  return contents;
}

/** Every row, and the bytes of every file that a row refers to. */
export async function contentsOf({ files }: Device, store: Store) {
  const stored: Record<string, string> = {};
  for (const path of await store.read((r) => readStoredPaths(r.db)))
    stored[path] = await files.readBase64(path);
  return { rows: await store.read(readEveryRow), stored };
}

/** Gives the backup's full path, which is what a picker would hand over. */
export const backUp = async (device: NodeDevice) =>
  join(device.folder, (await createBackup(device)).path);

export const restoreFrom = async (device: Device, store: Store, file: string) =>
  restore(device, store, await stageBackup(device, file));
