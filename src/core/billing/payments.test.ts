import { beforeEach, expect, test } from 'vitest';
import { line, openBook } from '../../../testing/book';
import { listTimeline } from '../timeline/timeline';
import { adjustInvoice, undoAdjustment } from './adjustments';
import { issueCreditNote } from './credit-notes';
import { addOpeningBalance } from './opening-balances';
import { deletePayment, listPayments, recordLumpSum } from './payments';
import { convertQuote } from './quotes';
import { issueReceipt } from './receipts';
import { billStage } from './stages';
import { readStatement } from './statements';
import { voidDocument } from './voiding';
import { standingOf } from './wording';

const TODAY = '2027-03-10';
const MARCH = { from: '2027-03-01', to: '2027-03-31' };

let book, customerId;
beforeEach(async () => {
  book = await openBook();
  customerId = await book.customer();
});

const invoice = (cents, more) => book.invoice(customerId, [line(cents)], more);
const state = async (id) => {
  const document = await book.document(id);
  return [standingOf(document), document.balanceCents];
};
const lumpSum = (amountCents, allocations) =>
  book.write(recordLumpSum, {
    customerId,
    amountCents,
    date: TODAY,
    method: 'cheque',
    allocations,
  });
const credit = (invoiceId, ...lineCents) => book.write(issueCreditNote, { invoiceId, lineCents });
const adjust = (invoiceId, kind, amountCents) =>
  book.write(adjustInvoice, { invoiceId, kind, amountCents, date: TODAY });

test('a payment is above zero, within the balance, not in the future, and on a live invoice', async () => {
  const id = await invoice(13_000);
  await book.pay(id, 6000);
  await expect(book.pay(id, 8000)).rejects.toThrow('$70.00');
  await expect(book.pay(id, 0)).rejects.toThrow('above zero');
  await expect(book.pay(id, 1, { date: '2027-03-11' })).rejects.toThrow('future');
  await expect(book.pay(await book.quote(customerId, [line(100)]), 1)).rejects.toThrow(
    'issued invoice',
  );
  expect(await state(id)).toEqual(['Part paid', 7000]);
  expect(await state(await invoice(0))).toEqual(['Paid', 0]);
});

test('a double tap saves once', async () => {
  const id = await invoice(9000);
  const form = { id: book.newId() };
  await Promise.all([book.pay(id, 3000, form), book.pay(id, 3000, form)]);
  expect(await book.read(listPayments, { customerId })).toHaveLength(1);
  expect(await state(id)).toEqual(['Part paid', 6000]);
});

test('deleting a payment reopens the invoice, voids the receipt and is logged', async () => {
  const id = await invoice(9000);
  const payment = await book.pay(id, 9000, { method: 'cash' });
  const receipt = await book.write(issueReceipt, payment);
  expect(await book.write(issueReceipt, payment)).toBe(receipt);
  await expect(book.write(voidDocument, receipt)).rejects.toThrow('deleting its payment');
  await expect(book.write(voidDocument, id)).rejects.toThrow('has payments');

  await book.write(deletePayment, payment);
  expect(await state(id)).toEqual(['Unpaid', 9000]);
  expect(await book.document(receipt)).toMatchObject({
    status: 'Void',
    totalCents: 9000,
    receiptDetails: { method: 'cash' },
  });
  expect((await book.read(listTimeline, { customerId })).map((entry) => entry.summary)).toContain(
    'Payment deleted',
  );
});

test('a lump sum is spread oldest first under one receipt', async () => {
  const newest = await invoice(8000);
  const older = [
    await invoice(6000, { issueDate: '2027-01-01' }),
    await invoice(6000, { issueDate: '2027-02-01' }),
  ];
  await expect(lumpSum(20_001)).rejects.toThrow('$200.00 owed');
  const receipt = await book.document(await book.write(issueReceipt, await lumpSum(15_000)));
  expect(await Promise.all([...older, newest].map(state))).toEqual([
    ['Paid', 0],
    ['Paid', 0],
    ['Part paid', 5000],
  ]);
  expect(receipt.lines.map(({ unitCents }) => unitCents)).toEqual([6000, 6000, 3000]);
});

test('a lump sum can be spread by hand, if it adds up and stays with its customer', async () => {
  const [first, second] = [await invoice(6000), await invoice(6000)];
  const strangers = await book.invoice(await book.customer('Other'), [line(6000)]);
  await expect(lumpSum(5000, [{ invoiceId: second, amountCents: 4000 }])).rejects.toThrow(
    'add up to $40.00',
  );
  await expect(lumpSum(5000, [{ invoiceId: strangers, amountCents: 5000 }])).rejects.toThrow(
    'owes nothing',
  );
  await lumpSum(5000, [
    { invoiceId: first, amountCents: 0 },
    { invoiceId: second, amountCents: 5000 },
  ]);
  expect([await state(first), await state(second)]).toEqual([
    ['Unpaid', 6000],
    ['Part paid', 1000],
  ]);
});

test('a credited line carries its share of the discount, and the last credit takes the rest', async () => {
  const id = await book.invoice(customerId, [line(10_000, book.tax), line(2000)], {
    discount: { kind: 'amount', value: 1200 },
  });
  expect(await book.document(await credit(id, 10_000))).toMatchObject({
    number: 'CN-0001',
    totalCents: 9900,
    taxCents: 900,
    discountCents: 1000,
  });
  await expect(credit(id, 1)).rejects.toThrow('At most $0.00');
  const last = await credit(id, 0, 2000);
  expect(await state(id)).toEqual(['Credited', 0]);
  await book.write(voidDocument, last);
  expect(await state(id)).toEqual(['Part paid', 1800]);
});

test('a final invoice is credited at its lines’ full worth, up to what it billed', async () => {
  const quoteId = await book.acceptedQuote(customerId, [
    line(1000, book.tax),
    line(9000, book.tax),
  ]);
  await book.write(billStage, { quoteId, description: 'Deposit', kind: 'percent', value: 500_000 });
  const final = await book.write(convertQuote, quoteId);
  expect((await book.document(await credit(final, 1000))).totalCents).toBe(1100);
  await expect(credit(final, 0, 5000)).rejects.toThrow('only $44.00');
  expect((await book.document(await credit(final, 0, 9000))).totalCents).toBe(4400);
  await expect(book.write(convertQuote, quoteId)).rejects.toThrow('already billed');
});

test('a credit after payment makes a refund due, which then holds both in place', async () => {
  book = await openBook({ business: { taxPpm: 200_000 } });
  customerId = await book.customer();
  const id = await book.invoice(customerId, [line(7500, book.tax), line(2500, book.tax)]);
  const payment = await book.pay(id, 12_000);
  const note = await credit(id, 0, 2500);
  expect(await state(id)).toEqual(['Refund due', -3000]);
  await expect(adjust(id, 'refund', 3001)).rejects.toThrow('$30.00');

  const refund = await adjust(id, 'refund', 3000);
  expect(await book.read(readStatement, customerId, MARCH)).toMatchObject({
    openingCents: 0,
    closingCents: 0,
  });
  await expect(book.write(deletePayment, payment)).rejects.toThrow('A refund depends');
  await expect(book.write(voidDocument, note)).rejects.toThrow('A refund depends');
  await book.write(undoAdjustment, refund);
  await book.write(voidDocument, note);
  expect(await state(id)).toEqual(['Paid', 0]);
});

test('a later payment or credit takes a write-off back, and never makes a refund due', async () => {
  const id = await invoice(10_000);
  await expect(adjust(id, 'writeOff', 10_001)).rejects.toThrow('$100.00');
  const writeOff = await adjust(id, 'writeOff', 10_000);
  expect(await state(id)).toEqual(['Written off', 0]);

  const payment = await book.pay(id, 3000);
  await credit(id, 2000);
  expect(await book.document(id)).toMatchObject({ balanceCents: 0, writtenOffCents: 5000 });
  await book.write(deletePayment, payment);
  expect(await book.document(id)).toMatchObject({ balanceCents: 0, writtenOffCents: 8000 });
  await book.write(undoAdjustment, writeOff);
  expect((await book.document(id)).balanceCents).toBe(8000);
});

test('a statement includes both its ends, and leaves out drafts and voids', async () => {
  book.device.setClock('2027-04-05T09:00');
  const february = await invoice(20_000, { issueDate: '2027-02-20' });
  await book.pay(february, 5000, { date: '2027-02-25' });
  await invoice(8000, { issueDate: '2027-03-01' });
  await book.write(issueReceipt, await book.pay(february, 10_000, { date: '2027-03-31' }));
  await book.write(voidDocument, await invoice(999, { issueDate: '2027-03-05' }));
  await invoice(777);

  const statement = await book.read(readStatement, customerId, MARCH);
  expect([
    statement.openingCents,
    ...statement.entries.map((entry) => entry.balanceCents),
    statement.closingCents,
  ]).toEqual([15_000, 23_000, 13_000, 13_000]);
});

test('an opening balance is owed and payable, takes no number, and comes before the day’s payments', async () => {
  const id = await book.write(addOpeningBalance, { customerId, amountCents: 4000, date: TODAY });
  await book.pay(id, 1000);
  expect(await book.document(id)).toMatchObject({ number: null, balanceCents: 3000 });
  expect((await book.document(await invoice(100))).number).toBe('INV-0001');
  const { entries } = await book.read(readStatement, customerId, MARCH);
  expect(entries.map((entry) => entry.cents)).toEqual([4000, 100, -1000]);
});
