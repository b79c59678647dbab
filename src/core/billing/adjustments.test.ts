import { beforeEach, expect, test } from 'vitest';
import { line, openBook } from '../../../testing/book';
import { setArchived } from '../records/archive';
import { adjustInvoice, undoAdjustment } from './adjustments';
import { issueCreditNote } from './credit-notes';
import { readOwed } from './document-list';
import { convertQuote } from './quotes';
import { billStage } from './stages';
import { readStatement } from './statements';
import { voidDocument } from './voiding';
import { standingOf } from './wording';

let book, customerId, invoiceId;
beforeEach(async () => {
  book = await openBook();
  customerId = await book.customer();
  invoiceId = await book.invoice(customerId, [line(10_000)], { issueDate: '2027-03-01' });
});

const adjust = (kind, amountCents, date) =>
  book.write(adjustInvoice, { invoiceId, kind, amountCents, date });

test('a refund cannot be dated before the money that it gives back', async () => {
  await book.pay(invoiceId, 2000, { date: '2027-03-03' });
  await book.pay(invoiceId, 8000, { date: '2027-03-08' });
  await book.write(issueCreditNote, { invoiceId, lineCents: [10_000] });

  await adjust('refund', 2000, '2027-03-04');
  await expect(adjust('refund', 1, '2027-03-07')).rejects.toHaveProperty('fields.date');
  await adjust('refund', 8000, '2027-03-08');
  expect((await book.document(invoiceId)).balanceCents).toBe(0);
});

test('an invoice settled with no money says how, and is owed again when that is undone', async () => {
  const standing = async () => standingOf(await book.document(invoiceId));
  const writeOffId = await adjust('writeOff', 10_000, '2027-03-09');
  expect(await standing()).toBe('Written off');
  await book.write(undoAdjustment, writeOffId);
  const creditId = await book.write(issueCreditNote, { invoiceId, lineCents: [10_000] });
  expect(await standing()).toBe('Credited');
  await expect(book.write(voidDocument, invoiceId)).rejects.toThrow('credit notes');
  await book.write(voidDocument, creditId);
  expect(await standing()).toBe('Unpaid');
});

test('an archived customer’s debt still counts, and an invoice of zero is paid', async () => {
  expect((await book.document(await book.invoice(customerId, [line(0)]))).status).toBe('Paid');
  await book.write(setArchived, { customerId }, true);
  expect(await book.read(readOwed)).toMatchObject({ count: 1, cents: 10_000 });
});

test('a write-off cannot be dated before its invoice', async () => {
  await expect(adjust('writeOff', 100, '2027-02-28')).rejects.toHaveProperty('fields.date');
});

test('a payment found late takes back a write-off on the day of the write-off', async () => {
  await adjust('writeOff', 10_000, '2027-03-09');
  await book.pay(invoiceId, 10_000, { date: '2027-03-03' });
  const closing = async (to) =>
    (await book.read(readStatement, customerId, { from: '2027-03-01', to })).closingCents;
  expect([await closing('2027-03-05'), await closing('2027-03-09')]).toEqual([0, 0]);
});

test.each([
  [1000, 1100],
  [400, 440],
])('credits deduct a final invoice’s stages once, even after a void (%i)', async (again, total) => {
  const quoteId = await book.acceptedQuote(customerId, [line(10_000, book.tax)]);
  await book.write(billStage, { quoteId, description: 'Deposit', kind: 'amount', value: 3300 });
  const finalId = await book.write(convertQuote, quoteId);
  const credit = (cents) => book.write(issueCreditNote, { invoiceId: finalId, lineCents: [cents] });
  const first = await credit(1000);
  await credit(9000);
  await book.write(voidDocument, first);

  const note = await book.document(await credit(again));
  expect(note).toMatchObject({ totalCents: total, discountCents: 0, deductions: [] });
});
