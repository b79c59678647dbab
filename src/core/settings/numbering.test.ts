import { expect, test } from 'vitest';
import { line, openBook } from '../../../testing/book';
import { voidDocument } from '../billing/voiding';
import { readNumbering, saveNumbering } from './numbering';

async function setUp() {
  const book = await openBook();
  const customer = await book.customer();
  return {
    book,
    issue: async (type = 'invoice') => book.document(await book[type](customer, [line(100)])),
    async set(type, series) {
      const numbering = await book.read(readNumbering);
      await book.write(saveNumbering, {
        numbering: { ...numbering, [type]: { ...numbering[type], ...series } },
      });
    },
  };
}

test('a void document keeps its number, which is never used again', async () => {
  const { book, issue, set } = await setUp();
  await set('invoice', { next: 7 });
  const { id } = await issue();
  await book.write(voidDocument, id);
  expect(await book.document(id)).toMatchObject({ number: 'INV-0007', status: 'Void' });
  await expect(set('invoice', { next: 7 })).rejects.toMatchObject({
    fields: { 'numbering.invoice.next': '7 is already used. Enter 8 or more.' },
  });
  expect((await issue()).number).toBe('INV-0008');
});

test('numbers grow past four digits, and a new prefix keeps the counter', async () => {
  const { issue, set } = await setUp();
  await set('invoice', { next: 9999 });
  expect([(await issue()).number, (await issue()).number]).toEqual(['INV-9999', 'INV-10000']);
  await set('invoice', { prefix: 'A' });
  expect((await issue()).number).toBe('A10001');
});

test('two series with one prefix never print the same number', async () => {
  const { issue, set } = await setUp();
  await issue();
  await set('quote', { prefix: 'INV-' });
  expect([(await issue('quote')).number, (await issue()).number]).toEqual(['INV-0002', 'INV-0003']);
});
