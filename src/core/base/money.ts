/**
 * Exact arithmetic. "Cents" are the currency's minor unit, quantities are thousandths, and rates
 * are parts per million (9.975% is 99,750). Products go through BigInt, never a float.
 */
export const MAX_CENTS = 10 ** 12;
export const QUANTITY_DECIMALS = 3;
export const ONE_UNIT = 1000;
export const PERCENT_DECIMALS = 4;
export const HUNDRED_PERCENT = 1_000_000;

/** Halves round away from zero. The denominator must be positive. */
export function roundedQuotient(numerator: bigint, denominator: bigint): number {
  const half = numerator < 0n ? -denominator : denominator;
  return Number((2n * numerator + half) / (2n * denominator));
}

/** round(amount × numerator ÷ denominator) */
export function scale(amount: number, numerator: number, denominator: number): number {
  if (numerator === denominator) return amount;
  return roundedQuotient(BigInt(amount) * BigInt(numerator), BigInt(denominator));
}

export function sum(amounts: readonly number[]): number {
  return amounts.reduce((total, amount) => total + amount, 0);
}

export function sumBy<Item>(items: readonly Item[], amountOf: (item: Item) => number): number {
  return items.reduce((total, item) => total + amountOf(item), 0);
}

/** Splits an amount in proportion to weights. The largest remainders get the odd cents. */
export function apportion(amount: number, weights: readonly number[]): number[] {
  const whole = BigInt(sum(weights));
  if (whole === 0n) return weights.map(() => 0);
  const shares = weights.map((weight) => {
    const product = BigInt(amount) * BigInt(weight);
    return { cents: Number(product / whole), remainder: product % whole };
  });
  const oddCents = amount - sumBy(shares, (share) => share.cents);
  const byRemainder = [...shares].sort((a, b) => Number(b.remainder - a.remainder));
  for (const share of byRemainder.slice(0, oddCents)) share.cents += 1;
  return shares.map((share) => share.cents);
}
