import { refuse } from '../base/refusal';
import { moveAccount, moveLeadQuotes } from '../billing/readdressing';
import type { ContactRef } from '../contacts/contact-fields';
import { saveCustomer } from '../contacts/customers';
import { saveLead } from '../contacts/leads';
import { markMerged, moveConvertedLeads, setContactArchived } from '../contacts/upkeep';
import type { Writer } from '../db/store';
import { moveJobs } from '../jobs/upkeep';
import { copyTags, setTags } from '../tags/tag-links';
import { asOwner, reassignHistory } from '../timeline/owner';
import { logActivity } from '../timeline/timeline';
import { previewMerge, type MergeSide } from './merge-preview';

async function moveChildren(w: Writer, other: ContactRef, kept: ContactRef): Promise<void> {
  const [from, to] = [asOwner(other), asOwner(kept)];
  await copyTags(w, from, to);
  await setTags(w, from, []);
  if (other.kind === 'lead') {
    await reassignHistory(w, from, { leadId: null, ...to });
    await moveLeadQuotes(w, other.id, to);
  } else {
    await reassignHistory(w, from, to);
    await moveConvertedLeads(w, other.id, kept.id);
    await moveJobs(w, other.id, kept.id);
    await moveAccount(w, other.id, kept.id);
  }
}

/** Does what `previewMerge` shows, and gives the record that was kept. */
export async function mergeContacts(w: Writer, keep: ContactRef, duplicate: ContactRef) {
  const { kept, other, rows } = await previewMerge(w, keep, duplicate);
  if (kept.merged || other.merged) refuse('One of these has already been merged.');

  const fills = rows.filter(({ outcome }) => outcome === 'fills');
  const filled: MergeSide = {
    ...kept,
    ...Object.fromEntries(fills.map(({ field }) => [field, other[field]])),
  };
  if (kept.kind === 'lead') await saveLead(w, filled);
  else await saveCustomer(w, { ...filled, billingAddress: filled.address });

  await moveChildren(w, other, kept);
  await markMerged(w, other);
  // Otherwise the merge would hide a record that was in use.
  if (kept.archived && !other.archived) await setContactArchived(w, kept, false);

  const noted = rows.filter(({ outcome }) => outcome === 'noted');
  const lines = noted.map((row) => `${row.label}: ${row.other}`);
  const summary = [`Merged with the ${other.kind} ${other.name}`, ...lines].join('\n');
  await logActivity(w, { ...asOwner(kept), type: 'note', summary });
  return asOwner(kept);
}
