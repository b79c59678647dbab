import { sql } from 'kysely';
import type { Device } from '../base/device';
import { isDamagedDatabase } from '../base/faults';
import type { Copy } from '../base/services/database';
import { connect } from './connect';
import type { Db } from './schema';

/** Works on a snapshot, or on the database of a backup. */
export async function withCopy<Result>(
  device: Device,
  path: string,
  work: (db: Db, copy: Copy) => Promise<Result>,
): Promise<Result> {
  const copy = await device.database.openCopy(path);
  try {
    await copy.query('PRAGMA foreign_keys = ON', []);
    return await work(connect(copy), copy);
  } finally {
    await copy.close();
  }
}

/** Whether every page, index, constraint and reference of a copy is in order. */
export function isSound(device: Device, path: string): Promise<boolean> {
  return withCopy(device, path, async (db) => {
    const faults = await sql`select 1 from pragma_integrity_check where integrity_check <> 'ok'
      union all select 1 from pragma_foreign_key_check limit 1`.execute(db);
    return faults.rows.length === 0;
  }).catch((error: unknown) => {
    if (isDamagedDatabase(error)) return false;
    throw error;
  });
}
