import { sql, type ColumnDefinitionBuilder, type CreateTableBuilder, type SqlBool } from 'kysely';
import type { Db } from '../schema';

type Modify = (column: ColumnDefinitionBuilder, name: string) => ColumnDefinitionBuilder;

/** A column is NOT NULL unless wrapped in `optional`. */
interface Column {
  type: 'text' | 'integer';
  nullable?: boolean;
  modify?: Modify;
}

const checked =
  (condition: string): Modify =>
  (column, name) =>
    column.check(sql`${sql.ref(name)} ${sql.raw(condition)}`);

export const text: Column = { type: 'text' };
export const integer: Column = { type: 'integer' };
export const id: Column = { type: 'text', modify: (column) => column.primaryKey() };
export const date: Column = { type: 'text', modify: checked("glob '????-??-??'") };
export const optional = (column: Column): Column => ({ ...column, nullable: true });
export const atLeast = (min: number): Column => ({ ...integer, modify: checked(`>= ${min}`) });

export const oneOf = (...values: string[]): Column => ({
  type: 'text',
  modify: checked(`in ('${values.join("', '")}')`),
});

export const withDefault = (base: Column, value: string | number): Column => ({
  ...base,
  modify: (column, name) => (base.modify?.(column, name) ?? column).defaultTo(value),
});

export const flag = withDefault({ type: 'integer', modify: checked('in (0, 1)') }, 0);

export const reference = (table: string, onDelete?: 'cascade' | 'set null'): Column => ({
  type: 'text',
  modify: (column) => column.references(`${table}.id`).onDelete(onDelete ?? 'no action'),
});

interface TableOptions {
  /** A composite primary key. The table is then stored in that order, without a rowid. */
  key?: string[];
  /** Conditions by name. */
  checks?: Record<string, string>;
}

export async function createTable(
  db: Db,
  name: string,
  columns: Record<string, Column>,
  { key, checks = {} }: TableOptions = {},
): Promise<void> {
  let table: CreateTableBuilder<string, string> = db.schema.createTable(name);
  for (const [columnName, { type, nullable, modify }] of Object.entries(columns)) {
    table = table.addColumn(columnName, type, (bare) => {
      const column = nullable ? bare : bare.notNull();
      return modify?.(column, columnName) ?? column;
    });
  }
  if (key) table = table.addPrimaryKeyConstraint(`${name}Key`, key);
  for (const [checkName, condition] of Object.entries(checks)) {
    table = table.addCheckConstraint(checkName, sql.raw(condition));
  }
  await table.modifyEnd(sql.raw(key ? 'strict, without rowid' : 'strict')).execute();
}

interface Index {
  on: string[];
  where?: string;
  unique?: boolean;
}

/** Each index is named by its table and its key here: `jobs` and `ByDay` give `jobsByDay`. */
export async function createIndexes(db: Db, table: string, indexes: Record<string, Index>) {
  for (const [suffix, { on, where, unique }] of Object.entries(indexes)) {
    let index = db.schema.createIndex(`${table}${suffix}`).on(table).columns(on);
    if (unique) index = index.unique();
    if (where) index = index.where(sql.raw<SqlBool>(where));
    await index.execute();
  }
}

/** An index on a reference that most rows leave empty. */
export const sparse = (column: string, ...more: string[]): Index => ({
  on: [column, ...more],
  where: `${column} is not null`,
});
