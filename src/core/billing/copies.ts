import { Refusal, refuse } from '../base/refusal';
import type { Reader, Writer } from '../db/store';
import { readJobHead } from '../jobs/job-rows';
import { currentRateId, readTaxRates } from '../settings/tax-rates';
import { readDocument, readDocumentHead } from './documents';
import { saveDraft, toDraft, type Draft } from './drafts';
import { readLiveStages } from './figures';
import { addSources, checkUnbilled, readQuoteDrafts, readSources, type Source } from './sources';
import { readDraftId } from './to-invoice';
import { checkVoidable } from './voiding';

async function isWaiting(r: Reader, { jobId, quoteId }: Source): Promise<boolean> {
  try {
    await checkUnbilled(r, { jobId, quoteId });
  } catch (error) {
    if (error instanceof Refusal) return false;
    throw error;
  }
  if (quoteId && (await readQuoteDrafts(r, quoteId)).length > 0) return false;
  return !jobId || !((await readJobHead(r, jobId)).noCharge || (await readDraftId(r, jobId)));
}

/** What an invoice billed until it was voided, provided that all of it still waits for another. */
async function readFreedSources(r: Reader, invoice: Draft): Promise<Source[]> {
  const sources = await readSources(r, invoice.id);
  for (const source of sources) {
    if (!(await isWaiting(r, source))) return [];
    // Only a quote's own invoice can deduct a stage that was billed meanwhile.
    const isStaged = (await readLiveStages(r, source.quoteId)).length > 0;
    if (isStaged && source.quoteId !== invoice.sourceQuoteId) return [];
  }
  return sources;
}

/**
 * A fresh draft with the same customer and lines, at today's tax rates and billing no job. The copy
 * of a void invoice bills what that one freed, which would otherwise be invoiced a second time.
 */
export async function duplicateDocument(w: Writer, id: string): Promise<string> {
  const original = toDraft(await readDocument(w, id));
  const { type, customerId, siteAddress, notes, pricesIncludeTax, discount } = original;
  const rates = await readTaxRates(w);
  const freed = await readFreedSources(w, original);
  const { jobId, sourceQuoteId, supplyDate, orderReference } = original;
  const keepsRates = freed.some((source) => source.quoteId);
  const copyId = await saveDraft(w, {
    ...(freed.length > 0 && { jobId, sourceQuoteId, supplyDate, orderReference }),
    type,
    customerId,
    leadId: customerId ? null : original.leadId,
    siteAddress,
    notes,
    pricesIncludeTax,
    discount,
    lines: original.lines.map((line) => ({
      ...line,
      taxRateId: keepsRates ? line.taxRateId : currentRateId(rates, line.taxRateId),
    })),
  });
  await addSources(w, copyId, freed);
  return copyId;
}

/** Opens a draft copy. Issuing it voids the original in the same transaction. */
export async function correctDocument(w: Writer, id: string): Promise<string> {
  const head = await readDocumentHead(w, id);
  if (head.status === 'Void') refuse('This document is void. Duplicate it instead.');
  if (head.kind !== 'standard') refuse('Void this one and enter it again.');
  await checkVoidable(w, head);
  const started = await w.db
    .selectFrom('documents')
    .select('id')
    .where('correctsId', '=', id)
    .executeTakeFirst();
  if (started) return started.id;

  const original = toDraft(await readDocument(w, id));
  const copyId = await saveDraft(w, {
    ...original,
    id: w.newId(),
    correctsId: id,
    issueDate: null,
    dueDate: null,
  });
  await addSources(w, copyId, await readSources(w, id));
  return copyId;
}
