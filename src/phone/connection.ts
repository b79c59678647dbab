import type { SQLiteBindValue, SQLiteDatabase } from 'expo-sqlite';
import type { Connection } from '../core/base/services/database';

export function toConnection(db: SQLiteDatabase): Connection {
  return {
    async query(sql, parameters) {
      const statement = await db.prepareAsync(sql);
      try {
        const result = await statement.executeAsync(parameters as SQLiteBindValue[]);
        return { rows: await result.getAllAsync(), changes: result.changes };
      } finally {
        // Finalizing repeats the statement's own error, with less detail.
        await statement.finalizeAsync().catch(() => undefined);
      }
    },
    close: () => db.closeAsync(),
  };
}
