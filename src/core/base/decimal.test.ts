import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { fixedDecimal, parseDecimal, shortDecimal } from './decimal';

test.each([
  ['47,50', 4750],
  ['47.5', 4750],
  ['1,250.00', 125_000],
  ['1.250,00', 125_000],
  ['1\u202f250,00 €', 125_000],
  ["1'250.5", 125_050],
  ['1,25,000', 12_500_000],
  ['1.000.000', 100_000_000],
  ['$ 80', 8000],
  ['A$80', 8000],
  ['80 eur', 8000],
  ['EUR 80', 8000],
  ['.5', 50],
  ['80.', 8000],
  ['１２', 1200],
  ['-$3', -300],
  ['2.5000', 250],
])('%s reads the same in any locale', (text, value) => {
  expect(parseDecimal(text, 2, '.')).toEqual({ value });
  expect(parseDecimal(text, 2, ',')).toEqual({ value });
});

test('the locale settles a lone mark before three digits', () => {
  expect(parseDecimal('1,250', 3, '.')).toEqual({ value: 1_250_000 });
  expect(parseDecimal('1,250', 3, ',')).toEqual({ value: 1250 });
  expect(parseDecimal('0,250', 3, '.')).toEqual({ value: 250 });
  expect(parseDecimal('1,250', 2, ',').problem).toBe('Use at most 2 decimals.');
});

test.each([
  '',
  '.',
  'abc',
  '2k',
  '1e3',
  '1.2.3',
  '12,34,5',
  '1 2',
  '1,250,00',
  '50¢',
  '1/2',
  '5-10',
  '12.345',
  '2 hrs',
  '9'.repeat(20),
])('“%s” is never guessed at', (text) => {
  expect(parseDecimal(text, 2, '.')).toHaveProperty('problem');
});

test('what is written reads back', async () => {
  await fc.assert(
    fc.property(
      fc.integer({ min: -(10 ** 12), max: 10 ** 12 }),
      fc.constantFrom(0, 2, 3, 4),
      fc.constantFrom('.', ','),
      (value, decimals, mark) => {
        expect(parseDecimal(fixedDecimal(value, decimals, mark), decimals, mark)).toEqual({
          value,
        });
        expect(parseDecimal(shortDecimal(value, decimals, mark), decimals, mark)).toEqual({
          value,
        });
      },
    ),
    { seed: 1, numRuns: 1000 },
  );
});

test('an Arabic keypad’s digits and marks are read, and a superscript is not a digit', () => {
  expect(parseDecimal('١٬٢٥٠٫٥', 2, '.')).toEqual({ value: 125_050 });
  expect(parseDecimal('١٫٢٥٠', 3, ',')).toEqual({ value: 1250 });
  expect(parseDecimal('2²', 3, '.')).toHaveProperty('problem');
});
