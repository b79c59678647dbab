import type { Writer } from '../db/store';
import type { ContactOwner } from '../timeline/owner';

/** A merge changes whose account a document is on. What was printed stays in its letterhead. */

export async function moveAccount(w: Writer, fromId: string, customerId: string): Promise<void> {
  for (const table of ['documents', 'payments'] as const) {
    await w.db.updateTable(table).set({ customerId }).where('customerId', '=', fromId).execute();
  }
}

export async function moveLeadQuotes(w: Writer, leadId: string, to: ContactOwner): Promise<void> {
  await w.db
    .updateTable('documents')
    .set({ leadId: null, ...to })
    .where('leadId', '=', leadId)
    .execute();
}
