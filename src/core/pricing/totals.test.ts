import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { line } from '../../../testing/book';
import { parseDecimal } from '../base/decimal';
import { sum } from '../base/money';
import { takePortion } from './portions';
import { asPriced, hasNegative, remainderOf } from './rate-totals';
import { computeTotals, discountAs, restatePrice } from './totals';
import cases from './totals.cases.json';

const rate = (...percents) => ({
  id: 'tax',
  parts: percents.map((percent) => ({
    name: 'Tax',
    ppm: parseDecimal(String(percent), 4, '.').value,
  })),
});
const totals = (lines, rates, more = {}) =>
  computeTotals({ lines, pricesIncludeTax: false, ...more }, rates);
const off = (value) => ({ discount: { kind: 'amount', value } });

test.each(cases)(
  'case %#: $taxRatePct% with $discountCents off',
  ({ taxRatePct, discountCents, lines, expected }) => {
    const typed = lines.map(({ qty, unitCents, taxable }) => ({
      ...line(unitCents, taxable ? 'tax' : null),
      quantityMilli: parseDecimal(qty, 3, '.').value,
    }));
    expect(totals(typed, [rate(taxRatePct)], off(discountCents))).toMatchObject(expected);
  },
);

test('each line rounds by itself, halves away from zero', () => {
  expect(totals([line(1995, null, 4.1)], []).totalCents).toBe(8180);
  expect(totals(Array(3).fill(line(1025, null, 0.5)), []).totalCents).toBe(1539);
  expect(totals([line(3333, 'tax', 1.5)], [rate(10)])).toMatchObject({
    subtotalCents: 5000,
    taxCents: 500,
    totalCents: 5500,
  });
});

test('the discount is shared exactly between taxed and untaxed lines', () => {
  expect(totals([line(10_000, 'tax'), line(2000)], [rate(10)], off(1200))).toMatchObject({
    taxCents: 900,
    totalCents: 11_700,
  });
  expect(totals([line(2000, 'tax'), line(15_000)], [rate(10)], off(2000))).toMatchObject({
    taxCents: 176,
    totalCents: 15_176,
  });
});

test('a percentage discount rounds once', () => {
  expect(totals([line(1005)], [], { discount: { kind: 'percent', value: 100_000 } })).toMatchObject(
    { discountCents: 101, totalCents: 904 },
  );
});

test('each part of a rate rounds apart', () => {
  expect(totals([line(1010, 'tax')], [rate(5, 6)])).toMatchObject({
    byRate: [{ taxCents: [51, 61] }],
    totalCents: 1122,
  });
});

test('an inclusive price keeps its total', () => {
  const inclusive = { pricesIncludeTax: true };
  expect(totals([line(6000, 'tax')], [rate(10)], inclusive)).toMatchObject({
    taxCents: 545,
    totalCents: 6000,
  });
  expect(totals([line(11_100, 'tax')], [rate(5, 6)], inclusive).byRate).toMatchObject([
    { netCents: 10_000, taxCents: [500, 600] },
  ]);
});

test('a zero subtotal has no tax, and a 0% rate stays apart from no tax', () => {
  expect(totals([line(0, 'tax')], [rate(10)]).totalCents).toBe(0);
  expect(
    totals([line(100, 'tax'), line(200)], [rate(0)]).byRate.map((total) => total.netCents),
  ).toEqual([100, 200]);
});

test('a discount above the subtotal, or a total above the limit, is refused', () => {
  expect(() => totals([line(100)], [], off(101))).toThrow('more than the subtotal');
  expect(totals([line(10 ** 12)], []).totalCents).toBe(10 ** 12);
  expect(() => totals([line(10 ** 12, 'tax')], [rate(1)])).toThrow('too large');
  expect(() => totals([line(10 ** 12, null, 99_999)], [])).toThrow('too large');
});

test('a price keeps its meaning on a document of the other kind', () => {
  expect(restatePrice(line(6000, 'tax'), { from: true, to: false }, [rate(10)])).toBe(5455);
  expect(restatePrice(line(5000, 'tax'), { from: false, to: true }, [rate(10)])).toBe(5500);
});

test('portions never overshoot, and the last one leaves nothing', async () => {
  const pieces = fc.array(
    fc.record({ cents: fc.integer({ min: 1, max: 40 }), includesTax: fc.boolean() }),
    { minLength: 1, maxLength: 30 },
  );
  await fc.assert(
    fc.property(pieces, (taken) => {
      let left = totals(
        [line(sum(taken.map(({ cents }) => cents)), 'tax')],
        [rate(5, 9.975)],
      ).byRate;
      for (const { cents, includesTax } of taken) {
        const portion = takePortion(left[0], cents, includesTax);
        expect(asPriced([portion], includesTax)).toBe(cents);
        left = remainderOf(left, [portion]);
        expect(hasNegative([portion, ...left])).toBe(false);
      }
      expect(takePortion(left[0], left[0].netCents, false)).toEqual(left[0]);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test.each([
  ['amount', 1250, 'percent', 125_000, 2],
  ['amount', 10, 'percent', 100_000, 0],
  ['percent', 99_750, 'amount', 998, 2],
  ['percent', 99_750, 'amount', 9975, 3],
  ['amount', NaN, 'percent', 0, 2],
] as const)('a discount of %s %d switched to %s is %d', (was, typed, kind, value, decimals) => {
  expect(discountAs(kind, { kind: was, value: typed }, decimals)).toEqual({ kind, value });
});
