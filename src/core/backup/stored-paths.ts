import { sql } from 'kysely';
import { STORED_FOLDER } from '../base/services/files';
import type { Db } from '../db/schema';

/** Every stored file that a database refers to: the values of its columns named `…Path`. */
export async function readStoredPaths(db: Db): Promise<string[]> {
  const columns = await sql<{ table: string; column: string }>`
    select t.name as "table", c.name as "column"
    from sqlite_schema t, pragma_table_info(t.name) c
    where t.type = 'table' and c.name glob '*Path'`.execute(db);
  const selects = columns.rows.map(
    ({ table, column }) =>
      sql`select ${sql.id(column)} as path from ${sql.id(table)} where ${sql.id(column)} is not null`,
  );
  const paths = await sql<{ path: string }>`${sql.join(selects, sql` union `)}`.execute(db);
  return paths.rows.map(({ path }) => path);
}

export const storedPath = (name: string) => `${STORED_FOLDER}/${name}`;
export const fileName = (path: string) => path.slice(path.lastIndexOf('/') + 1);
