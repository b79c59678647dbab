import { object } from 'yup';
import { refuse } from '../base/refusal';
import { LONG_TEXT, optionalDate, optionalText, validate } from '../base/validation';
import { advanceLead } from '../contacts/leads';
import type { Writer } from '../db/store';
import { advanceJob } from '../jobs/status';
import { hasContent } from '../pricing/lines';
import { rememberPrices } from '../pricing/price-list';
import { readProfile } from '../settings/profile';
import { readDocument, readDocumentHead, updateDocument, type Document } from './documents';
import { checkDueDate, datesOf, saveDraft, termsToPrint, toDraft, type DraftInput } from './drafts';
import { seal } from './sealing';
import { claimSources } from './sources';
import { voidDocument } from './voiding';

/** Numbers and freezes a draft quote or invoice. Issuing it again changes nothing. */
export async function issueDocument(w: Writer, id: string): Promise<void> {
  const document = await readDocument(w, id);
  if (document.status !== 'Draft') return;
  await checkComplete(w, document);
  const draft = toDraft(document);
  const profile = await readProfile(w);
  const dates = datesOf(draft, profile, w.today);
  checkDueDate(dates);

  const original = document.correctsId ? await readDocumentHead(w, document.correctsId) : null;
  const takesOver = original !== null && original.status !== 'Void';
  if (takesOver) await voidDocument(w, original.id);
  await seal(w, document, profile, { ...dates, terms: termsToPrint(draft, profile) });
  const sources = document.type === 'invoice' ? await claimSources(w, document, { takesOver }) : [];
  // The lines of an invoice for several visits carry their dates, and would be no use again.
  if (sources.length <= 1) await rememberPrices(w, document);

  if (document.type !== 'quote') return;
  if (document.jobId) await advanceJob(w, document.jobId, 'Quoted');
  if (document.leadId) await advanceLead(w, document.leadId, 'Proposal');
}

export async function saveAndIssue(w: Writer, input: DraftInput): Promise<string> {
  const id = await saveDraft(w, input);
  // Blank lines are not saved, but the editor still shows them and counts them.
  checkDescribed(input.lines ?? []);
  await issueDocument(w, id);
  return id;
}

function checkDescribed(lines: Document['lines']): void {
  const undescribed = lines.findIndex((line) => hasContent(line) && !line.description.trim());
  if (undescribed >= 0) refuse(`Line ${undescribed + 1} needs a description.`, 'lines');
}

async function checkComplete(w: Writer, { type, customerId, leadId, jobId, lines }: Document) {
  if (!customerId && !(type === 'quote' && leadId)) refuse('Choose a customer.', 'customerId');
  if (lines.length === 0) refuse('Add at least one line with a description.', 'lines');
  checkDescribed(lines);
  if (!jobId) return;
  const job = await w.db
    .selectFrom('jobs')
    .select('customerId')
    .where('id', '=', jobId)
    .executeTakeFirst();
  if (job?.customerId !== customerId) refuse('This job is another customer’s.', 'jobId');
}

const amendmentSchema = object({ notes: optionalText(LONG_TEXT), dueDate: optionalDate() });

/** Notes and the due date are all that can change after issue. */
export async function amendDocument(
  w: Writer,
  input: { id: string; notes: string | null; dueDate: string | null },
): Promise<void> {
  const document = await readDocumentHead(w, input.id);
  const { notes, ...amendment } = validate(amendmentSchema, input);
  const dueDate = document.dueDate && (amendment.dueDate ?? document.dueDate);
  if (dueDate) checkDueDate({ issueDate: document.issueDate, dueDate });
  await updateDocument(w, input.id, { notes, dueDate });
}
