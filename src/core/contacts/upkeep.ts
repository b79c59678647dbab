import { toFlag } from '../db/columns';
import type { Writer } from '../db/store';
import { removeFromIndex } from '../search/word-index';
import { reassignHistory } from '../timeline/owner';
import type { ContactRef } from './contact-fields';
import { readLead } from './leads';

/** What archiving, merging and deleting do to the contact tables. `records` decides when. */

export async function setContactArchived(w: Writer, { kind, id }: ContactRef, archived: boolean) {
  await w.db
    .updateTable(`${kind}s`)
    .set({ archived: toFlag(archived), merged: 0, updatedAt: w.now })
    .where('id', '=', id)
    .execute();
}

export async function markMerged(w: Writer, { kind, id }: ContactRef): Promise<void> {
  await w.db
    .updateTable(`${kind}s`)
    .set({ archived: 1, merged: 1, updatedAt: w.now })
    .where('id', '=', id)
    .execute();
}

export async function moveConvertedLeads(w: Writer, fromId: string, toId: string): Promise<void> {
  await w.db
    .updateTable('leads')
    .set({ customerId: toId })
    .where('customerId', '=', fromId)
    .execute();
  await pointAtFirstLead(w, [fromId, toId]);
}

async function pointAtFirstLead(w: Writer, customerIds: string[]): Promise<void> {
  await w.db
    .updateTable('customers')
    .set('leadId', (eb) =>
      eb
        .selectFrom('leads')
        .select('leads.id')
        .whereRef('customerId', '=', 'customers.id')
        .orderBy('leads.createdAt')
        .limit(1),
    )
    .where('id', 'in', customerIds)
    .execute();
}

/** What a converted lead shares with its customer stays with the customer. */
export async function removeLead(w: Writer, leadId: string): Promise<void> {
  const { customerId } = await readLead(w, leadId);
  if (customerId) await reassignHistory(w, { leadId }, { leadId: null, customerId });
  await w.db.deleteFrom('leads').where('id', '=', leadId).execute();
  if (customerId) await pointAtFirstLead(w, [customerId]);
  await removeFromIndex(w, leadId);
}

/** The leads that became this customer are the same person, so they go too. */
export async function removeCustomer(w: Writer, id: string): Promise<void> {
  const leads = await w.db
    .deleteFrom('leads')
    .where('customerId', '=', id)
    .returning('id')
    .execute();
  await w.db.deleteFrom('customers').where('id', '=', id).execute();
  for (const record of [...leads, { id }]) await removeFromIndex(w, record.id);
}
