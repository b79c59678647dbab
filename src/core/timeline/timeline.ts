import type { Insertable } from 'kysely';
import { page } from '../db/paging';
import type { Schema } from '../db/schema';
import type { Reader, Writer } from '../db/store';
import type { ContactOwner } from './owner';

export type Activity = Awaited<ReturnType<typeof listTimeline>>[number];

export async function logActivity(
  w: Writer,
  entry: Omit<Insertable<Schema['activities']>, 'id' | 'at'>,
): Promise<void> {
  await w.db
    .insertInto('activities')
    .values({ ...entry, id: w.newId(), at: w.now })
    .execute();
}

/** Takes back the entry that a follow-up made when it was marked done. */
export async function unlogFollowUp(w: Writer, followUpId: string): Promise<void> {
  await w.db.deleteFrom('activities').where('followUpId', '=', followUpId).execute();
}

export function listTimeline(r: Reader, owner: ContactOwner, after?: object) {
  const query = r.db
    .selectFrom('activities')
    .selectAll()
    .where((eb) => eb.and(owner));
  return page(query, ['at', 'id'], 'desc', after);
}
