import { refuse } from '../base/refusal';
import type { Writer } from '../db/store';
import { logActivity, shareLeadHistory } from '../timeline/timeline';
import { saveCustomer } from './customers';
import { moveLead, readLead } from './leads';

/**
 * Makes a customer of a lead, or links it to an existing one, and locks it to Won. Screens call
 * billing's `convertLead`, which also hands the lead's quotes over.
 */
export async function makeCustomerOfLead(w: Writer, leadId: string, existingCustomerId?: string) {
  const { name, company, phone, email, ...lead } = await readLead(w, leadId);
  if (lead.customerId) refuse('This lead is already a customer.');
  const customerId = existingCustomerId ?? (await saveCustomer(w, { name, company, phone, email }));
  await moveLead(w, leadId, 'Won');
  await w.db.updateTable('leads').set({ customerId }).where('id', '=', leadId).execute();
  await w.db
    .updateTable('customers')
    .set({ leadId })
    .where('id', '=', customerId)
    .where('leadId', 'is', null)
    .execute();
  await logActivity(w, { leadId, type: 'stage_change', summary: 'Converted to a customer' });
  await shareLeadHistory(w, leadId, customerId);
  return customerId;
}
