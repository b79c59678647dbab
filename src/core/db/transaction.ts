import { CompiledQuery } from 'kysely';
import type { Db } from './schema';

const BEGIN = CompiledQuery.raw('BEGIN IMMEDIATE');
const COMMIT = CompiledQuery.raw('COMMIT');
const ROLLBACK = CompiledQuery.raw('ROLLBACK');

/**
 * Used in place of Kysely's `transaction`. On a full disk SQLite rolls back by itself, and Kysely
 * would then throw its own failed ROLLBACK and hide the cause.
 */
export function inTransaction<Result>(root: Db, work: (db: Db) => Promise<Result>) {
  return root.connection().execute(async (db) => {
    await db.executeQuery(BEGIN);
    try {
      const result = await work(db);
      await db.executeQuery(COMMIT);
      return result;
    } catch (error) {
      await db.executeQuery(ROLLBACK).catch(() => undefined);
      throw error;
    }
  });
}
