import { existsSync } from 'node:fs';
import { rename } from 'node:fs/promises';
import { join } from 'node:path';
import { backup, DatabaseSync, type SQLInputValue, type StatementSync } from 'node:sqlite';
import { setImmediate } from 'node:timers/promises';
import type { Connection, Database } from '../src/core/base/services/database';
import { newPathIn } from './node-files';

function nodeConnection(db: DatabaseSync): Connection {
  const prepared = new Map<string, { statement: StatementSync; hasRows: boolean }>();
  function prepare(sql: string) {
    const statement = db.prepare(sql);
    const entry = { statement, hasRows: statement.columns().length > 0 };
    prepared.set(sql, entry);
    return entry;
  }
  return {
    async query(sql, parameters) {
      const { statement, hasRows } = prepared.get(sql) ?? prepare(sql);
      const values = parameters as SQLInputValue[];
      if (hasRows) return { rows: statement.all(...values), changes: 0 };
      return { rows: [], changes: Number(statement.run(...values).changes) };
    },
    close: async () => db.close(),
  };
}

/** Copies go under `root`. Restoring and setting aside need a live database that is a file. */
export function nodeDatabase(livePath: string, root: string): Database {
  let live: DatabaseSync;
  return {
    async open() {
      live = new DatabaseSync(livePath);
      return nodeConnection(live);
    },
    async saveCopy(path) {
      const target = await newPathIn(root, path);
      while (live.isTransaction) await setImmediate();
      live.prepare('VACUUM INTO ?').run(target);
    },
    async openCopy(path) {
      const copy = new DatabaseSync(join(root, path));
      return {
        ...nodeConnection(copy),
        async makeLive() {
          if (!live.location()) throw new Error('Give the device a databasePath to restore into');
          await backup(copy, livePath);
        },
      };
    },
    async setAside(folder) {
      for (const suffix of ['', '-wal', '-shm'].filter((each) => existsSync(livePath + each))) {
        await rename(livePath + suffix, await newPathIn(root, `${folder}/book.db${suffix}`));
      }
    },
  };
}
