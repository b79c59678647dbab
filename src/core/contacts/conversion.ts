import { refuse } from '../base/refusal';
import type { Reader, Writer } from '../db/store';
import { copyTags } from '../tags/tag-links';
import { reassignHistory } from '../timeline/owner';
import { logActivity } from '../timeline/timeline';
import { readCustomer, saveCustomer } from './customers';
import { findDuplicates } from './duplicates';
import { moveLead, readLead } from './leads';

/** The customers that a lead could be linked to in place of a new one. */
export async function findCustomersLike(r: Reader, leadId: string) {
  const lead = await readLead(r, leadId);
  const matches = lead.customerId ? [] : await findDuplicates(r, lead);
  return matches.filter(({ kind }) => kind === 'customer');
}

/** A customer points back to the first lead that they came from. */
export async function linkWonLead(w: Writer, leadId: string, customerId: string) {
  await w.db.updateTable('leads').set({ customerId }).where('id', '=', leadId).execute();
  await w.db
    .updateTable('customers')
    .set({ leadId })
    .where('id', '=', customerId)
    .where('leadId', 'is', null)
    .execute();
}

/**
 * Makes a customer of a lead, or links it to an existing one and fills that one's blanks, and locks
 * it to Won. Screens call billing's `convertLead`, which also hands the lead's quotes over.
 */
export async function makeCustomerOfLead(w: Writer, leadId: string, existingCustomerId?: string) {
  const lead = await readLead(w, leadId);
  if (lead.customerId) refuse('This lead is already a customer.');
  const existing = existingCustomerId ? await readCustomer(w, existingCustomerId) : undefined;
  const customerId = await saveCustomer(w, {
    ...existing,
    name: existing?.name ?? lead.name,
    company: existing?.company ?? lead.company,
    phone: existing?.phone ?? lead.phone,
    email: existing?.email ?? lead.email,
    billingAddress: existing?.billingAddress ?? lead.address,
    notes: existing?.notes ?? lead.notes,
  });
  await moveLead(w, leadId, 'Won');
  await linkWonLead(w, leadId, customerId);
  // New work brings an archived customer back.
  await w.db
    .updateTable('customers')
    .set({ archived: 0, merged: 0 })
    .where('id', '=', customerId)
    .execute();
  await logActivity(w, { leadId, type: 'stage_change', summary: 'Converted to a customer' });
  await reassignHistory(w, { leadId }, { customerId });
  await copyTags(w, { leadId }, { customerId });
  return customerId;
}
