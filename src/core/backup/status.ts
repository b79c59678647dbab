import { daysBetween, localDate, type Timestamp } from '../base/calendar';
import type { Db } from '../db/schema';
import type { Reader } from '../db/store';

const PROMPT_AFTER_DAYS = 7;

export async function readBackupStatus(r: Reader) {
  const status = await r.db.selectFrom('backupStatus').selectAll().executeTakeFirstOrThrow();
  const { changedSince } = status;
  const daysAtRisk = changedSince ? daysBetween(localDate(new Date(changedSince)), r.today) : 0;
  return { ...status, daysAtRisk, isDue: daysAtRisk >= PROMPT_AFTER_DAYS };
}

export async function markBackedUp(db: Db, at: Timestamp): Promise<void> {
  await db.updateTable('backupStatus').set({ lastBackupAt: at, changedSince: null }).execute();
}
