import { refuse } from '../base/refusal';
import type { Reader, Writer } from '../db/store';
import {
  logDocument,
  readDocument,
  readDocumentHead,
  updateDocument,
  type Document,
  type DocumentHead,
} from './documents';
import { saveDraft, toDraft } from './drafts';
import { readLiveStages } from './figures';
import { settleInvoice } from './settlement';
import { readBillingInvoice, readQuoteDrafts, refreshJobBilled, releaseSources } from './sources';

/** Refuses while a stage or final invoice of the quote stands. */
export async function checkQuoteUninvoiced(r: Reader, quoteId: string): Promise<void> {
  const invoice =
    (await readBillingInvoice(r, { jobId: null, quoteId })) ??
    (await readLiveStages(r, quoteId))[0];
  if (invoice) refuse(`This quote is billed on ${invoice.number}. Void that invoice first.`);
}

export async function checkVoidable(r: Reader, document: Document | DocumentHead): Promise<void> {
  if (document.status === 'Draft') refuse('A draft has no number to keep. Delete it instead.');
  if (document.paymentId) refuse('A receipt is voided by deleting its payment.');
  if (document.type === 'quote') await checkQuoteUninvoiced(r, document.id);
  if (document.paidCents)
    refuse('This invoice has payments. Delete them first, or issue a credit note.');
  if (document.creditedCents) refuse('This invoice has credit notes. Void them first.');
  if (document.writtenOffCents) refuse('This invoice has a write-off. Undo that first.');
  if (document.kind === 'stage') {
    const final = await readBillingInvoice(r, { jobId: null, quoteId: document.sourceQuoteId });
    if (final) refuse(`The final invoice, ${final.number}, deducts this stage. Void that first.`);
  }
}

/** Cancels an issued document. It keeps its number and its figures. */
export async function voidDocument(w: Writer, id: string): Promise<void> {
  const document = await readDocumentHead(w, id);
  if (document.status === 'Void') return;
  await checkVoidable(w, document);
  const voidedOn = document.issueDate > w.today ? document.issueDate : w.today;
  await updateDocument(w, id, { status: 'Void', voidedOn, balanceCents: 0, toShare: 0 });
  await logDocument(w, document, 'voided');

  await releaseSources(w, id);
  await refreshJobBilled(w, document.jobId);
  if (document.kind === 'stage' && document.sourceQuoteId) {
    for (const draft of await readQuoteDrafts(w, document.sourceQuoteId)) {
      await saveDraft(w, toDraft(await readDocument(w, draft.id)));
    }
  }
  if (document.creditedInvoiceId) {
    await w.db.deleteFrom('adjustments').where('creditNoteId', '=', id).execute();
    await settleInvoice(w, document.creditedInvoiceId);
  }
}
