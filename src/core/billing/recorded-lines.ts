import { ONE_UNIT, scale } from '../base/money';
import type { Reader } from '../db/store';
import type { Material } from '../db/tables/jobs';
import type { Line } from '../db/tables/pricing';
import { restatePrice } from '../pricing/totals';
import { fold } from '../search/words';
import { currentRateId, readTaxRates } from '../settings/tax-rates';
import type { Draft } from './drafts';
import { readStartingRateId } from './editing';
import { readRateHere } from './suggestions';

/** Time is billed under this name, so the price list's item of that name is the hourly rate. */
const HOURS = 'Labour (hours)';

/** Which of a job's recorded work goes on its invoice. */
export interface RecordedChoice {
  time?: boolean;
  materials?: boolean;
}

/** Each line takes the price that its name was last listed or billed at, or none. */
export async function readRecordedLines(
  r: Reader,
  { minutes, materials }: { minutes: number; materials: Material[] },
  choice: RecordedChoice,
  invoice: Pick<Draft, 'customerId' | 'pricesIncludeTax'>,
): Promise<Line[]> {
  const used = choice.materials ? [...materials] : [];
  if (choice.time && minutes > 0) {
    used.unshift({ description: HOURS, quantityMilli: scale(minutes, ONE_UNIT, 60) });
  }
  const prices = await r.db
    .selectFrom('priceItems')
    .selectAll()
    .where(
      'sortName',
      'in',
      used.map(({ description }) => fold(description)),
    )
    .execute();
  const rates = await readTaxRates(r);
  const startingRateId = await readStartingRateId(r, invoice.customerId);

  const lines = used.map((work) => {
    const price = prices.find(({ sortName }) => sortName === fold(work.description));
    if (!price) return { ...work, unitCents: 0, taxRateId: startingRateId };
    const priced = { unitCents: price.unitCents, taxRateId: currentRateId(rates, price.taxRateId) };
    const includesTax = { from: Boolean(price.pricesIncludeTax), to: invoice.pricesIncludeTax };
    return { ...work, ...priced, unitCents: restatePrice(priced, includesTax, rates) };
  });
  for (const line of lines) line.taxRateId = await readRateHere(r, line.taxRateId, startingRateId);
  return lines;
}
