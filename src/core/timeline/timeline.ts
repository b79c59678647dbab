import type { Insertable } from 'kysely';
import { page } from '../db/paging';
import type { Schema } from '../db/schema';
import type { Reader, Writer } from '../db/store';

export type TimelineOwner = { customerId: string } | { leadId: string };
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

/** Shows a converted lead's history on its customer too, without copying it. */
export async function shareLeadHistory(w: Writer, leadId: string, customerId: string) {
  await w.db.updateTable('activities').set({ customerId }).where('leadId', '=', leadId).execute();
}

export function listTimeline(r: Reader, owner: TimelineOwner, after?: object) {
  const query = r.db
    .selectFrom('activities')
    .selectAll()
    .where((eb) => eb.and(owner));
  return page(query, ['at', 'id'], 'desc', after);
}
