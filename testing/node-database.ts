import { DatabaseSync, type SQLInputValue, type StatementSync } from 'node:sqlite';
import type { Connection, Database } from '../src/core/base/services/database';

export function nodeConnection(db: DatabaseSync): Connection {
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

export function nodeDatabase(path: string): Database {
  return { open: async () => nodeConnection(new DatabaseSync(path)) };
}
