import { Kysely } from 'kysely';
import { GenericSqliteDialect } from 'kysely-generic-sqlite';
import type { Connection } from '../base/services/database';
import type { Db } from './schema';

export function connect(connection: Connection): Db {
  const dialect = new GenericSqliteDialect(() => ({
    db: connection,
    close: connection.close,
    query: async (_isSelect, sql, parameters = []) => {
      const { rows, changes } = await connection.query(sql, parameters);
      return { rows, numAffectedRows: BigInt(changes) };
    },
  }));
  return new Kysely({ dialect });
}
