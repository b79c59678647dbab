import { object, string, type InferType } from 'yup';
import { found, refuse } from '../base/refusal';
import { cents, optionalId, optionalText, validate } from '../base/validation';
import type { Reader, Writer } from '../db/store';
import { LEAD_STAGES, type LeadStage } from '../db/tables/contacts';
import { reindex } from '../search/word-index';
import { fold } from '../search/words';
import { logActivity } from '../timeline/timeline';
import { contactFields, contactWords } from './contact-fields';

const leadSchema = object({
  ...contactFields,
  source: optionalText(),
  campaignId: optionalId(),
  estValueCents: cents().default(0),
  stage: string().oneOf(LEAD_STAGES).default('New'),
});

export type LeadInput = Partial<InferType<typeof leadSchema>> & { id?: string };

/** Adds a lead, or changes the one that `input.id` names. */
export async function saveLead(w: Writer, input: LeadInput): Promise<string> {
  const { stage, ...lead } = validate(leadSchema, input);
  if (!lead.phone && !lead.email) refuse('Enter a phone or an email.', 'phone');
  const id = input.id ?? w.newId();
  const row = { ...lead, sortName: fold(lead.name), updatedAt: w.now };
  await w.db
    .insertInto('leads')
    .values({ ...row, id, stage, createdAt: w.now })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
    .execute();
  await reindex(w, 'lead', { id, words: contactWords(lead) });
  await moveLead(w, id, stage);
  return id;
}

export async function readLead(r: Reader, id: string) {
  const row = await r.db.selectFrom('leads').selectAll().where('id', '=', id).executeTakeFirst();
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
