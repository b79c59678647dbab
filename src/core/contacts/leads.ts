import { object, string, type InferType } from 'yup';
import { found, refuse } from '../base/refusal';
import { cents, optionalId, optionalText, validate } from '../base/validation';
import { insertMany } from '../db/insert-many';
import type { Reader, Writer } from '../db/store';
import { LEAD_STAGES, type LeadStage } from '../db/tables/contacts';
import { addToIndex, reindex } from '../search/word-index';
import { setTags } from '../tags/tag-links';
import { logActivity } from '../timeline/timeline';
import {
  addressField,
  contactColumns,
  contactFields,
  newContactColumns,
  searchEntry,
  type Provenance,
} from './contact-fields';

export const leadSchema = object({
  ...contactFields,
  phone: contactFields.phone.test('reachable', 'Enter a phone or an email.', (phone, { parent }) =>
    Boolean(phone ?? (parent as { email: string | null }).email),
  ),
  address: addressField,
  source: optionalText(),
  campaignId: optionalId(),
  estValueCents: cents().default(0),
  stage: string().oneOf(LEAD_STAGES, 'Choose a stage.').default('New'),
});

export type ValidLead = InferType<typeof leadSchema>;
/** `tags` are labels. Left out, the lead keeps those it has. */
export type LeadInput = Partial<ValidLead> & { id?: string; tags?: string[] };
export type Lead = Awaited<ReturnType<typeof readLead>>;

function leadColumns(w: Writer, lead: ValidLead) {
  const { address, source, campaignId, estValueCents } = lead;
  return { ...contactColumns(w, lead), address, source, campaignId, estValueCents };
}

/** Adds a lead, or changes the one that `input.id` names. */
export async function saveLead(w: Writer, input: LeadInput): Promise<string> {
  const lead = validate(leadSchema, input);
  const id = input.id ?? w.newId();
  const row = leadColumns(w, lead);
  await w.db
    .insertInto('leads')
    .values({ ...row, id, stage: lead.stage, createdAt: w.now })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
    .execute();
  await reindex(w, 'lead', searchEntry({ ...row, id }));
  if (input.id && input.stage) await moveLead(w, id, lead.stage);
  if (input.tags) await setTags(w, { leadId: id }, input.tags);
  return id;
}

/** Adds many leads that have already passed `leadSchema`, and gives their ids in order. */
export async function insertLeads(
  w: Writer,
  leads: readonly (ValidLead & Provenance)[],
): Promise<string[]> {
  const rows = leads.map((lead) =>
    Object.assign(leadColumns(w, lead), newContactColumns(w, lead), { stage: lead.stage }),
  );
  await insertMany(w.db, 'leads', rows);
  await addToIndex(w, 'lead', rows.map(searchEntry));
  return rows.map(({ id }) => id);
}

export async function readLead(r: Reader, id: string) {
  const row = await r.db
    .selectFrom('leads')
    .leftJoin('campaigns', 'campaigns.id', 'campaignId')
    .selectAll('leads')
    .select('campaigns.name as campaignName')
    .where('leads.id', '=', id)
    .executeTakeFirst();
  return found(row, 'lead');
}

export async function moveLead(w: Writer, id: string, stage: LeadStage): Promise<void> {
  const lead = await readLead(w, id);
  if (lead.stage === stage) return;
  if (lead.customerId) refuse('This lead is now a customer, so it stays at Won.', 'stage');
  await w.db.updateTable('leads').set({ stage, updatedAt: w.now }).where('id', '=', id).execute();
  await logActivity(w, {
    leadId: id,
    type: 'stage_change',
    summary: `Moved from ${lead.stage} to ${stage}`,
  });
}

/** Moves a lead forward to a stage, and leaves one that is already past it. */
export async function advanceLead(w: Writer, id: string, stage: LeadStage): Promise<void> {
  const lead = await readLead(w, id);
  if (LEAD_STAGES.indexOf(lead.stage) < LEAD_STAGES.indexOf(stage)) await moveLead(w, id, stage);
}
