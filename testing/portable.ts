import { DatabaseSync } from 'node:sqlite';

/** Takes a closed database out of WAL mode, which the browser's SQLite cannot read. */
export function makePortable(path: string): void {
  const file = new DatabaseSync(path);
  file.exec('PRAGMA journal_mode = DELETE');
  file.close();
}
