import type { SQLiteBindValue, SQLiteDatabase, SQLiteStatement } from 'expo-sqlite';
import type { Connection } from '../core/base/services/database';

const KEPT_STATEMENTS = 150;

// Finalizing repeats the statement's own error, with less detail.
const discard = (statement: SQLiteStatement) => statement.finalizeAsync().catch(() => undefined);

/** Keeps recent statements prepared, which saves parsing and two trips to SQLite's thread. */
export function toConnection(db: SQLiteDatabase): Connection {
  const idle = new Map<string, SQLiteStatement>();

  async function keep(sql: string, statement: SQLiteStatement) {
    // Some pragmas act when they are prepared, not when they are run.
    if (idle.has(sql) || /^pragma/i.test(sql)) return discard(statement);
    idle.set(sql, statement);
    const [oldest] = idle;
    if (!oldest || idle.size <= KEPT_STATEMENTS) return;
    idle.delete(oldest[0]);
    await discard(oldest[1]);
  }

  return {
    async query(sql, parameters) {
      // A statement has one cursor, so it is taken out while it runs.
      const statement = idle.get(sql) ?? (await db.prepareAsync(sql));
      if (idle.get(sql) === statement) idle.delete(sql);
      try {
        const result = await statement.executeAsync(parameters as SQLiteBindValue[]);
        const rows = await result.getAllAsync();
        await keep(sql, statement);
        return { rows, changes: result.changes };
      } catch (error) {
        await discard(statement);
        throw error;
      }
    },
    // Closing finalizes whatever is still prepared.
    close: () => db.closeAsync(),
  };
}
