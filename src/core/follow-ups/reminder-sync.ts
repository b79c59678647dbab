import { sql, type SqlBool } from 'kysely';
import { localTime } from '../base/calendar';
import type { Device } from '../base/device';
import type { Reminder } from '../base/services/reminders';
import { takingTurns } from '../base/turns';
import type { Reader, Store } from '../db/store';
import { followUpSubject, openFollowUps } from './follow-up-list';
import { dueMoment } from './times';

/** iOS holds 64 pending notifications. Later ones are added as these pass. */
const MAX_REMINDERS = 60;

export async function readReminders(r: Reader, now: Date): Promise<Reminder[]> {
  const followUps = await openFollowUps(r)
    .where(sql<SqlBool>`(dueOn, dueTime) > (${r.today}, ${localTime(now)})`)
    .orderBy('dueOn')
    .orderBy('dueTime')
    .orderBy('followUps.id')
    .limit(MAX_REMINDERS)
    .execute();
  return followUps.map((followUp) => ({
    id: followUp.id,
    at: dueMoment(followUp),
    title: followUpSubject(followUp),
    body: followUp.note ?? 'Time to follow up.',
  }));
}

/**
 * Gives a function that makes the phone's notifications match the database. It runs after every
 * commit, so no command has to remember them. Calls take turns, and the phone is left alone when
 * nothing has changed since the last one that worked.
 */
export function createReminderSync(store: Store, { reminders, now }: Device) {
  let scheduled: string | null = null;
  const inTurn = takingTurns();

  async function reconcile() {
    const wanted = await store.read(readReminders, now());
    // A new permission changes how they are delivered, so it also calls for scheduling again.
    const state = JSON.stringify([await reminders.permission(), wanted]);
    if (state === scheduled) return;
    scheduled = null;
    await reminders.replaceAll(wanted);
    scheduled = state;
  }

  return () => inTurn(reconcile);
}

/** Asks for notifications once a follow-up has made the reason plain, and not after a refusal. */
export async function offerReminders({ reminders }: Device): Promise<void> {
  if ((await reminders.permission()) === 'unasked') await reminders.requestPermission();
}
