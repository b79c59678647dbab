import { CompiledQuery, type Insertable } from 'kysely';
import type { Db, Schema } from './schema';

/**
 * Inserts any number of rows, which must all have the same keys, in one statement. They travel as
 * one JSON value, so there is no limit on variables and no query tree to build for each cell.
 */
export async function insertMany<Table extends keyof Schema>(
  db: Db,
  table: Table,
  rows: readonly Insertable<Schema[Table]>[],
): Promise<void> {
  const [first] = rows;
  if (!first) return;
  const columns = Object.keys(first) as (keyof typeof first & string)[];
  const names = columns.map((column) => `"${column}"`).join(', ');
  const cells = columns.map((_, index) => `value ->> ${index}`).join(', ');
  const json = JSON.stringify(rows.map((row) => columns.map((column) => row[column])));
  await db.executeQuery(
    CompiledQuery.raw(`insert into "${table}" (${names}) select ${cells} from json_each(?)`, [
      json,
    ]),
  );
}
