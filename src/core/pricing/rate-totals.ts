import { sum, sumBy } from '../base/money';
import type { RateTotal } from '../db/tables/pricing';

/** Arithmetic on a document's amounts, kept apart by rate and by part. */

export const rateIdOf = (total: RateTotal) => total.rate?.id ?? null;
export const netOf = (byRate: readonly RateTotal[]) => sumBy(byRate, (total) => total.netCents);
export const taxOf = (byRate: readonly RateTotal[]) =>
  sumBy(byRate, (total) => sum(total.taxCents));
export const grossOf = (byRate: readonly RateTotal[]) => netOf(byRate) + taxOf(byRate);

/** The amount in the document's own terms: with tax if its prices include tax. */
export const asPriced = (byRate: readonly RateTotal[], pricesIncludeTax: boolean) =>
  pricesIncludeTax ? grossOf(byRate) : netOf(byRate);

export const hasNegative = (byRate: readonly RateTotal[]) =>
  byRate.some((total) => total.netCents < 0 || total.taxCents.some((cents) => cents < 0));

export const negated = (total: RateTotal): RateTotal => ({
  rate: total.rate,
  netCents: 0 - total.netCents,
  taxCents: total.taxCents.map((cents) => 0 - cents),
});

/** Adds up the entries that share a rate. */
export function combined(totals: Iterable<RateTotal>): RateTotal[] {
  const byRate = new Map<string | null, RateTotal>();
  for (const total of totals) {
    const earlier = byRate.get(rateIdOf(total));
    byRate.set(rateIdOf(total), {
      rate: total.rate,
      netCents: total.netCents + (earlier?.netCents ?? 0),
      taxCents: total.taxCents.map((cents, part) => cents + (earlier?.taxCents[part] ?? 0)),
    });
  }
  return [...byRate.values()];
}

export const remainderOf = (whole: readonly RateTotal[], taken: readonly RateTotal[]) =>
  combined([...whole, ...taken.map(negated)]);
