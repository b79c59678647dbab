import { refuse } from '../base/refusal';
import type { Writer } from '../db/store';
import { currentRateId, readTaxRates } from '../settings/tax-rates';
import { readDocument, readDocumentHead } from './documents';
import { saveDraft, toDraft } from './drafts';
import { addSources, readSources } from './sources';
import { checkVoidable } from './voiding';

/** A fresh draft with the same customer and lines, at today's tax rates and billing no job. */
export async function duplicateDocument(w: Writer, id: string): Promise<string> {
  const original = toDraft(await readDocument(w, id));
  const { type, customerId, siteAddress, notes, pricesIncludeTax, discount } = original;
  const rates = await readTaxRates(w);
  return saveDraft(w, {
    type,
    customerId,
    leadId: customerId ? null : original.leadId,
    siteAddress,
    notes,
    pricesIncludeTax,
    discount,
    lines: original.lines.map((line) => ({
      ...line,
      taxRateId: currentRateId(rates, line.taxRateId),
    })),
  });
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
