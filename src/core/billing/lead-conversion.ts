import { makeCustomerOfLead } from '../contacts/conversion';
import type { Writer } from '../db/store';

/** Converts a lead, or links it to an existing customer, and hands its quotes over. */
export async function convertLead(w: Writer, leadId: string, existingCustomerId?: string) {
  const customerId = await makeCustomerOfLead(w, leadId, existingCustomerId);
  await w.db.updateTable('documents').set({ customerId }).where('leadId', '=', leadId).execute();
  return customerId;
}
