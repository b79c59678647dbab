import { expect, test } from 'vitest';
import { line, openBook } from '../../../testing/book';
import { listPriceItems, savePriceItem, suggestPrices } from './price-list';

test('typing suggests listed items, then earlier lines at their latest price', async () => {
  const book = await openBook();
  const customer = await book.customer();
  await book.write(savePriceItem, {
    description: 'Tap washer',
    unitCents: 500,
    taxRateId: book.tax,
    pricesIncludeTax: false,
  });
  await book.invoice(customer, [
    line(8000, null, 1, 'Outside tap'),
    line(1, null, 1, 'tap WASHER'),
  ]);
  await book.invoice(customer, [line(8500, null, 1, 'Outside tap')]);

  expect(await book.read(suggestPrices, 'TA', false)).toMatchObject([
    { description: 'Tap washer', unitCents: 500, taxRateId: book.tax },
    { description: 'Outside tap', unitCents: 8500 },
  ]);
  expect(await book.read(suggestPrices, 'washer', true)).toMatchObject([{ unitCents: 550 }]);
  expect(await book.read(listPriceItems, {})).toHaveLength(1);
});

test('an item can take the place of an earlier line, but not of another item', async () => {
  const book = await openBook();
  await book.invoice(await book.customer(), [line(8000)]);
  const item = { description: 'labour', unitCents: 9000, taxRateId: null, pricesIncludeTax: false };
  await book.write(savePriceItem, item);
  expect(await book.read(suggestPrices, 'lab', false)).toMatchObject([{ unitCents: 9000 }]);
  await expect(book.write(savePriceItem, item)).rejects.toThrow('already has');
});
