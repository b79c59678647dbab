import {
  apportion,
  HUNDRED_PERCENT,
  MAX_CENTS,
  PERCENT_DECIMALS,
  roundedQuotient,
  scale,
  sum,
  sumBy,
} from '../base/money';
import { refuse } from '../base/refusal';
import type { Line, RateTotal } from '../db/tables/pricing';
import type { TaxRate } from '../db/tables/settings';
import { lineCents } from './lines';
import { grossOf, taxOf } from './rate-totals';

/** `value` is cents for an amount, and parts per million for a percentage. */
export interface Discount {
  kind: 'amount' | 'percent';
  value: number;
}

export const NO_DISCOUNT: Discount = { kind: 'amount', value: 0 };

/** The same typed number as another kind: 10.00 off becomes 10% off. */
export function discountAs(
  kind: Discount['kind'],
  from: Discount,
  moneyDecimals: number,
): Discount {
  const one = { amount: 10 ** moneyDecimals, percent: 10 ** PERCENT_DECIMALS };
  return { kind, value: scale(from.value || 0, one[kind], one[from.kind]) };
}

export interface Priced {
  lines: readonly Line[];
  discount?: Discount;
  pricesIncludeTax: boolean;
}

export interface Totals {
  subtotalCents: number;
  discountCents: number;
  taxCents: number;
  totalCents: number;
  byRate: RateTotal[];
}

const TOO_LARGE = 'The total is too large. Check the quantities and prices.';

export const ratePpm = (rate: TaxRate | null | undefined) =>
  sumBy(rate?.parts ?? [], (part) => part.ppm);

/**
 * The one place where lines become totals. Each rate's share of the discount stays an exact
 * fraction until its tax is rounded, once for each part.
 */
export function computeTotals(priced: Priced, rates: readonly TaxRate[]): Totals {
  const { lines, discount = NO_DISCOUNT, pricesIncludeTax } = priced;
  if (
    !Number.isInteger(discount.value + sumBy(lines, (line) => line.quantityMilli + line.unitCents))
  ) {
    refuse('The total will show once every number can be read.');
  }
  const centsByRate = new Map<string | null, number>();
  for (const line of lines) {
    centsByRate.set(line.taxRateId, (centsByRate.get(line.taxRateId) ?? 0) + lineCents(line));
  }
  const subtotalCents = sum([...centsByRate.values()]);
  if (subtotalCents > MAX_CENTS) refuse(TOO_LARGE, 'lines');

  const discountCents =
    discount.kind === 'amount'
      ? discount.value
      : scale(subtotalCents, discount.value, HUNDRED_PERCENT);
  if (discountCents > subtotalCents) {
    refuse('The discount cannot be more than the subtotal.', 'discount.value');
  }

  const discounted = subtotalCents - discountCents;
  const shares = apportion(discounted, [...centsByRate.values()]);
  const byRate = [...centsByRate].map(([rateId, cents], index): RateTotal => {
    const rate = rateId === null ? null : findRate(rates, rateId);
    const base = BigInt(HUNDRED_PERCENT + (pricesIncludeTax ? ratePpm(rate) : 0));
    const taxCents = (rate?.parts ?? []).map(({ ppm }) =>
      roundedQuotient(
        BigInt(cents) * BigInt(discounted) * BigInt(ppm),
        BigInt(subtotalCents || 1) * base,
      ),
    );
    return {
      rate,
      netCents: (shares[index] ?? 0) - (pricesIncludeTax ? sum(taxCents) : 0),
      taxCents,
    };
  });

  const totals = withRateTotals({ subtotalCents, discountCents }, byRate);
  if (totals.totalCents > MAX_CENTS) refuse(TOO_LARGE, 'lines');
  return totals;
}

/** Totals whose tax and total follow from the given amounts for each rate. */
export function withRateTotals(
  { subtotalCents, discountCents }: Pick<Totals, 'subtotalCents' | 'discountCents'>,
  byRate: RateTotal[],
): Totals {
  return {
    subtotalCents,
    discountCents,
    taxCents: taxOf(byRate),
    totalCents: grossOf(byRate),
    byRate,
  };
}

function findRate(rates: readonly TaxRate[], id: string): TaxRate {
  const rate = rates.find((candidate) => candidate.id === id);
  return rate
    ? { id, parts: rate.parts }
    : refuse('A line has a tax rate that does not exist.', 'lines');
}

/** The same price, restated for a document whose prices include tax or do not. */
export function restatePrice(
  price: Pick<Line, 'unitCents' | 'taxRateId'>,
  includesTax: { from: boolean; to: boolean },
  rates: readonly TaxRate[],
): number {
  if (includesTax.from === includesTax.to || price.taxRateId === null) return price.unitCents;
  const gross = HUNDRED_PERCENT + ratePpm(findRate(rates, price.taxRateId));
  return includesTax.to
    ? scale(price.unitCents, gross, HUNDRED_PERCENT)
    : scale(price.unitCents, HUNDRED_PERCENT, gross);
}
