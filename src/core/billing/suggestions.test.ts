import { expect, test } from 'vitest';
import { line, openBook } from '../../../testing/book';
import { addTaxRate } from '../settings/tax-rates';
import { suggestLines } from './suggestions';

test('a suggestion takes the customer’s tax area, and keeps a reduced rate or none', async () => {
  const book = await openBook();
  const rate = (name: string, ppm: number) => book.write(addTaxRate, { parts: [{ name, ppm }] });
  const [county, reduced] = [await rate('County', 67_500), await rate('Reduced', 50_000)];
  const inTown = await book.customer();
  const inCounty = await book.customer('Rae Rural', { taxRateId: county });
  await book.invoice(inCounty, [line(100, county, 1, 'Fit tap'), line(100, null, 1, 'Fit permit')]);
  await book.invoice(inTown, [
    line(100, book.tax, 1, 'Fit sink'),
    line(100, reduced, 1, 'Fit heater'),
  ]);

  async function ratesFor(customerId: string) {
    const lines = await book.read(suggestLines, 'fit', { customerId, pricesIncludeTax: false });
    return Object.fromEntries(lines.map((each) => [each.description, each.taxRateId]));
  }
  const fixed = { 'Fit permit': null, 'Fit heater': reduced };
  expect(await ratesFor(inTown)).toEqual({ ...fixed, 'Fit tap': book.tax, 'Fit sink': book.tax });
  expect(await ratesFor(inCounty)).toEqual({ ...fixed, 'Fit tap': county, 'Fit sink': county });
});
