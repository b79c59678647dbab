import { refuse } from '../base/refusal';
import { signedAt, type SignatureInput } from '../base/signature';
import { firstLine } from '../base/text';
import { readLead } from '../contacts/leads';
import { toJson } from '../db/columns';
import type { Writer } from '../db/store';
import { saveJob } from '../jobs/jobs';
import { advanceJob } from '../jobs/status';
import { logDocument, readDocument, readDocumentHead, updateDocument } from './documents';
import { saveDraft, toDraft, type DraftInput } from './drafts';
import { issueDocument, saveAndIssue } from './issuing';
import { adoptJobInvoice } from './late-acceptance';
import { convertLead } from './lead-conversion';
import { checkUnbilled, readQuoteDrafts, refreshJobBilled } from './sources';
import { checkQuoteUninvoiced } from './voiding';

const MAX_JOB_TITLE = 80;

async function answerQuote(w: Writer, id: string, status: 'Sent' | 'Accepted' | 'Declined') {
  await issueDocument(w, id);
  const quote = await readDocumentHead(w, id);
  if (quote.type !== 'quote' || quote.status === 'Void')
    refuse('Only a live quote can be answered.');
  if (quote.status === status) return quote;
  await checkQuoteUninvoiced(w, id);
  await updateDocument(w, id, { status });
  await logDocument(w, quote, status === 'Sent' ? 'reopened' : status.toLowerCase());
  if (status === 'Accepted' && quote.jobId) await adoptJobInvoice(w, quote.jobId, id);
  await refreshJobBilled(w, quote.jobId);
  return quote;
}

/** Accepting numbers a draft, schedules its job, and makes a customer of its lead. */
export async function acceptQuote(
  w: Writer,
  id: string,
  existingCustomerId?: string,
): Promise<void> {
  const { jobId, leadId, customerId } = await answerQuote(w, id, 'Accepted');
  if (jobId) await advanceJob(w, jobId, 'Scheduled');
  if (leadId && !customerId) await convertLead(w, leadId, existingCustomerId);
}

export async function saveAndAccept(
  w: Writer,
  draft: DraftInput,
  existingCustomerId?: string,
): Promise<string> {
  const id = await saveAndIssue(w, draft);
  await acceptQuote(w, id, existingCustomerId);
  return id;
}

export async function signQuote(
  w: Writer,
  id: string,
  input: SignatureInput,
  existingCustomerId?: string,
): Promise<void> {
  const signature = toJson(signedAt(w.now, input));
  await acceptQuote(w, id, existingCustomerId);
  await updateDocument(w, id, { signature });
}

export async function declineQuote(w: Writer, id: string): Promise<void> {
  await answerQuote(w, id, 'Declined');
}

/** Takes back an answer, so that the quote waits for one again. */
export async function reopenQuote(w: Writer, id: string): Promise<void> {
  await answerQuote(w, id, 'Sent');
}

/** A draft invoice with the quote's lines, discount and rates, or the one already begun. */
export async function draftQuoteInvoice(w: Writer, quoteId: string): Promise<string> {
  await checkUnbilled(w, { jobId: null, quoteId });
  const [started] = await readQuoteDrafts(w, quoteId);
  if (started) return started.id;
  return saveDraft(w, {
    ...toDraft(await readDocument(w, quoteId)),
    id: w.newId(),
    type: 'invoice',
    sourceQuoteId: quoteId,
    leadId: null,
    correctsId: null,
    issueDate: null,
    dueDate: null,
    terms: null,
  });
}

/** Issues the invoice for an accepted quote at once, less any stages. */
export async function convertQuote(w: Writer, quoteId: string): Promise<string> {
  const [started] = await readQuoteDrafts(w, quoteId);
  if (started) refuse('This quote has a draft invoice. Issue or delete that one.');
  const invoiceId = await draftQuoteInvoice(w, quoteId);
  await issueDocument(w, invoiceId);
  return invoiceId;
}

/** Makes the job for an accepted quote that has none, and ties the quote's documents to it. */
export async function createJobForQuote(w: Writer, quoteId: string) {
  const quote = await readDocument(w, quoteId);
  if (quote.jobId) return quote.jobId;
  if (quote.status !== 'Accepted' || !quote.customerId) refuse('Accept the quote first.');
  const need = quote.leadId && (await readLead(w, quote.leadId)).notes;
  const jobId = await saveJob(w, {
    title: firstLine(need ?? quote.lines[0]?.description).slice(0, MAX_JOB_TITLE),
    siteAddress: quote.siteAddress ?? quote.letterhead?.to.address,
    status: 'Scheduled',
    customerId: quote.customerId,
    pricesIncludeTax: quote.pricesIncludeTax,
    lines: quote.lines,
  });
  const invoices = w.db.selectFrom('documents').select('id').where('sourceQuoteId', '=', quoteId);
  await w.db
    .updateTable('documents')
    .set({ jobId })
    .where((eb) =>
      eb('id', '=', quoteId)
        .or('correctsId', '=', quoteId)
        .or('id', 'in', invoices)
        .or('creditedInvoiceId', 'in', invoices),
    )
    .execute();
  await w.db.updateTable('invoiceSources').set({ jobId }).where('quoteId', '=', quoteId).execute();
  await refreshJobBilled(w, jobId);
  return jobId;
}
