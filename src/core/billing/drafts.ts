import { boolean, object, string, type InferType } from 'yup';
import { shiftDate, type CalendarDate } from '../base/calendar';
import { refuse } from '../base/refusal';
import {
  cents,
  LONG_TEXT,
  optionalDate,
  optionalId,
  optionalText,
  validate,
} from '../base/validation';
import { readLead } from '../contacts/leads';
import { toFlag } from '../db/columns';
import type { Writer } from '../db/store';
import { hasContent, linesSchema } from '../pricing/lines';
import { NO_DISCOUNT } from '../pricing/totals';
import { readProfile, type Profile } from '../settings/profile';
import { percentSchema, readTaxRates } from '../settings/tax-rates';
import { putDraft, type Document } from './documents';
import { computeFigures, readLiveStages } from './figures';

const draftSchema = object({
  type: string()
    .required()
    .oneOf(['quote', 'invoice'] as const),
  customerId: optionalId(),
  leadId: optionalId(),
  jobId: optionalId(),
  sourceQuoteId: optionalId(),
  correctsId: optionalId(),
  /** Null dates follow the day of issue and the profile's terms. */
  issueDate: optionalDate(),
  dueDate: optionalDate(),
  supplyDate: optionalDate(),
  siteAddress: optionalText(1000),
  orderReference: optionalText(),
  notes: optionalText(LONG_TEXT),
  /** Null takes the profile's terms at issue. */
  terms: optionalText(LONG_TEXT),
  pricesIncludeTax: boolean().required(),
  discount: object({
    kind: string()
      .required()
      .oneOf(['amount', 'percent'] as const),
    value: cents()
      .required()
      .when('kind', ([kind], amount) => (kind === 'percent' ? percentSchema.required() : amount)),
  }).default(NO_DISCOUNT),
  lines: linesSchema,
});

export type Draft = InferType<typeof draftSchema> & { id: string };
export type DraftInput = Partial<Draft> & Pick<Draft, 'type'>;

/** A quote or invoice as the editor holds it. */
export function toDraft(document: Document): Draft {
  const { type } = document;
  if (type !== 'quote' && type !== 'invoice') refuse('Only quotes and invoices have drafts.');
  return {
    id: document.id,
    type,
    customerId: document.customerId,
    leadId: document.leadId,
    jobId: document.jobId,
    sourceQuoteId: document.sourceQuoteId,
    correctsId: document.correctsId,
    issueDate: document.issueDateChosen ? document.issueDate : null,
    dueDate: document.dueDateChosen ? document.dueDate : null,
    supplyDate: document.supplyDate,
    siteAddress: document.siteAddress,
    orderReference: document.orderReference,
    notes: document.notes,
    terms: document.terms,
    pricesIncludeTax: document.pricesIncludeTax,
    discount: document.discount,
    lines: document.lines,
  };
}

/** The dates that a draft would carry if it were issued today. */
export function datesOf(
  draft: Pick<Draft, 'type' | 'issueDate' | 'dueDate'>,
  profile: Profile,
  today: CalendarDate,
) {
  const issueDate = draft.issueDate ?? today;
  const days = draft.type === 'quote' ? profile.quoteValidDays : profile.paymentTermsDays;
  return { issueDate, dueDate: draft.dueDate ?? shiftDate(issueDate, { days }) };
}

export function termsToPrint(
  draft: Pick<Draft, 'type' | 'terms'>,
  profile: Profile,
): string | null {
  return draft.terms ?? (draft.type === 'quote' ? profile.quoteTerms : profile.invoiceTerms);
}

export function checkDueDate(dates: { issueDate: CalendarDate; dueDate: CalendarDate }): void {
  if (dates.dueDate < dates.issueDate)
    refuse('This cannot be before the date of issue.', 'dueDate');
}

async function isIssued(w: Writer, id: string): Promise<boolean> {
  const stored = await w.db
    .selectFrom('documents')
    .select('status')
    .where('id', '=', id)
    .executeTakeFirst();
  return stored !== undefined && stored.status !== 'Draft';
}

/** Adds or replaces a draft. It may still lack a customer or lines, so that autosave keeps it. */
export async function saveDraft(w: Writer, input: DraftInput): Promise<string> {
  const profile = await readProfile(w);
  const { discount, ...draft } = validate(draftSchema, {
    pricesIncludeTax: profile.pricesIncludeTax,
    ...input,
  });
  const id = input.id ?? w.newId();
  if (await isIssued(w, id))
    refuse('This document has been issued, so its contents cannot change.');

  // The lead may have been converted while the editor was open.
  if (draft.leadId) draft.customerId = (await readLead(w, draft.leadId)).customerId;
  const lines = draft.lines.filter(hasContent);
  const stages = await readLiveStages(w, draft.sourceQuoteId);
  await putDraft(w, {
    ...draft,
    ...datesOf(draft, profile, w.today),
    id,
    lines,
    figures: computeFigures({ ...draft, lines, discount }, await readTaxRates(w), stages),
    discountPpm: discount.kind === 'percent' ? discount.value : null,
    issueDateChosen: toFlag(draft.issueDate !== null),
    dueDateChosen: toFlag(draft.dueDate !== null),
  });
  return id;
}

export async function deleteDraft(w: Writer, id: string): Promise<void> {
  if (await isIssued(w, id)) refuse('Only a draft can be deleted. Void this document instead.');
  await w.db.deleteFrom('documents').where('id', '=', id).execute();
}
