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

/**
 * Saved and earlier lines that match what is typed. One that was sold in another tax area takes
 * this customer's rate. One with a reduced rate, or none, keeps it.
 */
export async function suggestLines(r: Reader, typed: string, context: LineContext) {
  const suggestions = await suggestPrices(r, typed, context.pricesIncludeTax);
  if (suggestions.length === 0) return suggestions;
  const localRateId = await readStartingRateId(r, context.customerId);
  if (!localRateId) return suggestions;
  for (const line of suggestions) {
    if (!line.taxRateId || line.taxRateId === localRateId) continue;
    if (await belongsToPlace(r, line.taxRateId)) line.taxRateId = localRateId;
  }
  return suggestions;
}
