import { moveCustomersToRate } from '../contacts/customers';
import type { Writer } from '../db/store';
import type { TaxPart } from '../db/tables/settings';
import { movePriceItemsToRate } from '../pricing/price-list';
import { readProfile, saveProfile } from '../settings/profile';
import { addTaxRate, readTaxRates, retireTaxRate, validRate } from '../settings/tax-rates';
import { readDocument } from './documents';
import { saveDraft, toDraft } from './drafts';
import { readSources } from './sources';

export interface RateInput {
  id?: string;
  parts: TaxPart[];
  isDefault?: boolean;
}

/** Adds a rate or edits one. Issued documents keep the rate as it was. */
export async function saveTaxRate(w: Writer, input: RateInput): Promise<string> {
  const before = (await readTaxRates(w)).find((rate) => rate.id === input.id && !rate.retired);
  const isSame = JSON.stringify(before?.parts) === JSON.stringify(validRate(input));
  const id = before && isSame ? before.id : await addTaxRate(w, input);
  if (before && !isSame) await replaceRate(w, before.id, id);

  const wasDefault = (await readProfile(w)).defaultTaxRateId === id;
  if ((input.isDefault ?? wasDefault) !== wasDefault) {
    await saveProfile(w, { defaultTaxRateId: wasDefault ? null : id });
  }
  return id;
}

/** Takes the rate off everything that is not yet issued. */
export function removeTaxRate(w: Writer, id: string): Promise<void> {
  return replaceRate(w, id, null);
}

async function replaceRate(w: Writer, from: string, to: string | null): Promise<void> {
  await retireTaxRate(w, from, to);
  await moveCustomersToRate(w, from, to);
  await movePriceItemsToRate(w, from, to);

  // A draft that bills a quote or corrects a document keeps the rates that were agreed.

  const drafts = await w.db
    .selectFrom('documents')
    .select('id')
    .where('type', 'in', ['quote', 'invoice'])
    .where('status', '=', 'Draft')
    .where('sourceQuoteId', 'is', null)
    .where('correctsId', 'is', null)

    .execute();
  for (const { id } of drafts) {
    if ((await readSources(w, id)).some((source) => source.quoteId)) continue;
    const draft = toDraft(await readDocument(w, id));
    if (!draft.lines.some((line) => line.taxRateId === from)) continue;
    const lines = draft.lines.map((line) =>
      line.taxRateId === from ? { ...line, taxRateId: to } : line,
    );
    await saveDraft(w, { ...draft, lines });
  }
}
