import { sql } from 'kysely';
import { refuse } from '../base/refusal';
import { createFirstSchema } from './migrations/1-first-schema';
import type { Db } from './schema';
import { inTransaction } from './transaction';

export type Migration = (db: Db) => Promise<void>;

/** A database's version is how many of these it has had. A released one never changes. */
export const MIGRATIONS: Migration[] = [createFirstSchema];

export async function readVersion(db: Db): Promise<number> {
  const { rows } = await sql<{ user_version: number }>`PRAGMA user_version`.execute(db);
  return rows[0]?.user_version ?? 0;
}

// Kysely's own migrator holds a dynamic import that Hermes cannot compile.
export async function migrate(root: Db, migrations: Migration[]): Promise<void> {
  let version = await readVersion(root);
  if (version > migrations.length) {
    refuse('These records were saved by a newer version of the app. Update the app to open them.');
  }
  for (const migration of migrations.slice(version)) {
    version += 1;
    await inTransaction(root, async (db) => {
      await migration(db);
      await sql`PRAGMA user_version = ${sql.lit(version)}`.execute(db);
    });
  }
}
