import type { Reader } from '../db/store';
import { suggestPrices } from '../pricing/price-list';
import { readProfile } from '../settings/profile';
import { readStartingRateId } from './editing';

export interface LineContext {
  customerId: string | null;
  pricesIncludeTax: boolean;
}

/** The default rate and any customer's own say where work was done, and not what it was. */
async function belongsToPlace(r: Reader, taxRateId: string): Promise<boolean> {
  if (taxRateId === (await readProfile(r)).defaultTaxRateId) return true;
  const customers = r.db.selectFrom('customers').select('id').where('taxRateId', '=', taxRateId);
  return (await customers.limit(1).executeTakeFirst()) !== undefined;
}

/** An item sold in another tax area takes the local rate. One with a reduced rate, or none, keeps it. */
export async function readRateHere(r: Reader, soldAtId: string | null, localRateId: string | null) {
  if (!soldAtId || !localRateId || soldAtId === localRateId) return soldAtId;
  return (await belongsToPlace(r, soldAtId)) ? localRateId : soldAtId;
}

/** Saved and earlier lines that match what is typed, taxed for this customer. */
export async function suggestLines(r: Reader, typed: string, context: LineContext) {
  const suggestions = await suggestPrices(r, typed, context.pricesIncludeTax);
  if (suggestions.length === 0) return suggestions;
  const localRateId = await readStartingRateId(r, context.customerId);
  for (const line of suggestions)
    line.taxRateId = await readRateHere(r, line.taxRateId, localRateId);
  return suggestions;
}
