import { expect, test } from 'vitest';
import { line, openBook } from '../../../testing/book';
import { deleteDraft, saveDraft } from '../billing/drafts';
import { saveBusinessSettings } from './business';
import { paymentLinkFor } from './payment-link';
import { readProfile, saveProfile } from './profile';
import { readTaxRates } from './tax-rates';

test('currency, paper and the tax’s name come from the region', async () => {
  const book = await openBook({ locale: { region: 'GB', currency: 'GBP' } });
  expect(await book.read(readProfile)).toMatchObject({ currency: 'GBP', paper: 'A4' });
  expect(await book.read(readTaxRates)).toMatchObject([{ parts: [{ name: 'VAT' }] }]);
  expect(await (await openBook()).read(readProfile)).toMatchObject({
    currency: 'USD',
    paper: 'Letter',
  });
});

test('the currency locks once a document is numbered', async () => {
  const book = await openBook();
  await book.write(saveProfile, { currency: 'EUR' });
  await book.quote(await book.customer(), [line(100)]);
  await expect(book.write(saveProfile, { currency: 'USD' })).rejects.toThrow('fixed');
});

test('a change of currency never moves the decimal point of a saved amount', async () => {
  const book = await openBook();
  const id = await book.write(saveDraft, { type: 'quote', lines: [line(8000)] });
  for (const currency of ['JPY', 'BHD'])
    await expect(book.write(saveProfile, { currency })).rejects.toHaveProperty('fields.currency');
  await book.write(saveProfile, { currency: 'EUR' });
  await book.write(deleteDraft, id);
  await book.write(saveProfile, { currency: 'JPY' });
  expect((await book.read(readProfile)).currency).toBe('JPY');
});

test('a refused setting names its field and saves nothing', async () => {
  const book = await openBook();
  await expect(
    book.write(saveBusinessSettings, { name: 'Other', taxPpm: 1_010_000 }),
  ).rejects.toHaveProperty('fields.taxPpm');
  await expect(book.write(saveProfile, { name: '  ' })).rejects.toHaveProperty('fields.name');
  expect((await book.read(readProfile)).name).toBe('Sample Plumbing');
});

test('a payment link gains its scheme, and is filled in as text', async () => {
  const book = await openBook({
    business: { paymentLink: ' pay.example.com/me/{amount}?ref={Number}' },
  });
  const profile = await book.read(readProfile);
  expect(paymentLinkFor(profile, { number: 'A&B#1', balanceCents: 7000 })).toBe(
    'https://pay.example.com/me/70.00?ref=A%26B%231',
  );
  expect(paymentLinkFor(profile, { number: 'A', balanceCents: 0 })).toBeNull();
  for (const paymentLink of ['javascript:alert(1)', 'pay me', 'example.com/{total}']) {
    await expect(book.write(saveProfile, { paymentLink })).rejects.toHaveProperty(
      'fields.paymentLink',
    );
  }
});

test.each([
  ['AU', 100_000, 'Tax Invoice'],
  ['AU', null, 'Invoice'],
  ['GB', 200_000, 'Invoice'],
])('in %s with a rate of %s, invoices are titled %s', async (region, taxPpm, title) => {
  const book = await openBook({ locale: { region }, business: { taxPpm } });
  expect((await book.read(readProfile)).invoiceTitle).toBe(title);
});
