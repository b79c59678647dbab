import { apportion, sum } from '../base/money';
import type { RateTotal } from '../db/tables/pricing';
import { singleLine } from './lines';
import { asPriced, rateIdOf } from './rate-totals';
import { computeTotals } from './totals';

/**
 * The net and taxes of a stage or credit that takes `cents` out of what is `left` at one rate.
 * Pieces rounded one by one can overshoot by a cent, so each figure is capped, and the piece that
 * uses the rate up takes exactly what remains.
 */
export function takePortion(left: RateTotal, cents: number, includesTax: boolean): RateTotal {
  const { rate } = left;
  if (cents >= asPriced([left], includesTax)) return left;

  const lines = [singleLine('', cents, rateIdOf(left))];
  const [piece] = computeTotals(
    { lines, pricesIncludeTax: includesTax },
    rate ? [rate] : [],
  ).byRate;
  const taxCents = left.taxCents.map((most, part) => Math.min(most, piece?.taxCents[part] ?? 0));
  if (!includesTax) return { rate, netCents: cents, taxCents };

  // The amount with tax is fixed, so a cent that one figure cannot take goes to another.
  const netCents = Math.min(cents - sum(taxCents), left.netCents);
  const room = left.taxCents.map((most, part) => most - (taxCents[part] ?? 0));
  const extra = apportion(cents - netCents - sum(taxCents), room);
  return { rate, netCents, taxCents: taxCents.map((tax, part) => tax + (extra[part] ?? 0)) };
}
