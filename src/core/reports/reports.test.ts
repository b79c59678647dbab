import { beforeEach, expect, test } from 'vitest';
import { line, openBook } from '../../../testing/book';
import { sumBy } from '../base/money';
import { adjustInvoice } from '../billing/adjustments';
import { issueCreditNote } from '../billing/credit-notes';
import { addOpeningBalance } from '../billing/opening-balances';
import { declineQuote } from '../billing/quotes';
import { voidDocument } from '../billing/voiding';
import { listRecordsBehind } from './records-behind';
import { readReport, REPORT_TITLES } from './reports';

const MARCH = { from: '2027-03-01', to: '2027-03-31' };
const APRIL = { from: '2027-04-01', to: '2027-04-30' };
const MAY = { from: '2027-05-01', to: '2027-05-31' };

let book, customerId;
beforeEach(async () => {
  book = await openBook();
  customerId = await book.customer();
});

const figures = async (kind, period) =>
  Object.fromEntries(
    (await book.read(readReport, kind, period)).rows.map((row) => [
      row.label,
      row.figures.map(({ cents }) => cents),
    ]),
  );

test('a void or credit counts on its own date, and an opening balance is no sale', async () => {
  const voided = await book.invoice(customerId, [line(10_000, book.tax)]);
  const credited = await book.invoice(customerId, [line(5000, book.tax), line(700)]);
  await book.write(addOpeningBalance, { customerId, amountCents: 99_900, date: '2027-03-02' });
  const filed = await Promise.all(
    ['taxInvoiced', 'debt'].map((kind) => figures(kind, { ...MARCH, to: '2027-03-10' })),
  );
  expect(filed[0]).toEqual({ 'Sales tax 10%': [1500, 15_000], 'No tax': [0, 700] });

  book.device.setClock('2027-04-02T09:00');
  await book.write(voidDocument, voided);
  await book.write(issueCreditNote, { invoiceId: credited, lineCents: [1000] });
  await book.pay(credited, 2000);
  expect(
    await Promise.all(
      ['taxInvoiced', 'debt'].map((kind) => figures(kind, { ...MARCH, to: '2027-03-10' })),
    ),
  ).toEqual(filed);
  expect(await figures('taxInvoiced', APRIL)).toEqual({ 'Sales tax 10%': [-1100, -11_000] });
  expect(await figures('sales', { ...MARCH, to: APRIL.to })).toEqual({
    'March 2027': [17_200, 0],
    'April 2027': [-12_100, 2000],
  });
});

test('tax by payment date follows the money, to the cent', async () => {
  const invoiceId = await book.invoice(customerId, [line(7505, book.tax), line(2500, book.tax)]);
  await book.pay(invoiceId, 5503);
  book.device.setClock('2027-04-02T09:00');
  await book.pay(invoiceId, 5503);
  await book.write(issueCreditNote, { invoiceId, lineCents: [0, 2500] });
  book.device.setClock('2027-05-02T09:00');
  await book.write(adjustInvoice, {
    invoiceId,
    kind: 'refund',
    amountCents: 2750,
    date: '2027-05-02',
  });
  const unpaid = await book.invoice(customerId, [line(1000, book.tax)]);
  await book.write(adjustInvoice, {
    invoiceId: unpaid,
    kind: 'writeOff',
    amountCents: 1100,
    date: '2027-05-02',
  });

  const tax = async (period) => (await figures('taxReceived', period))['Sales tax 10%'][0];
  expect([await tax(MARCH), await tax(APRIL), await tax(MAY)]).toEqual([501, 500, -250]);
});

test('debt falls into bands by days late', async () => {
  for (const [dueDate, cents] of [
    ['2027-03-10', 1],
    ['2027-03-09', 2],
    ['2027-02-08', 4],
    ['2027-02-07', 8],
    ['2026-12-10', 16],
    ['2026-12-09', 32],
  ]) {
    await book.invoice(customerId, [line(cents)], { issueDate: '2026-01-01', dueDate });
  }
  expect(Object.values(await figures('debt', MARCH)).flat()).toEqual([1, 6, 8, 16, 32]);
});

test('customers are ranked, quotes counted, and every figure is the sum of its records', async () => {
  const best = await book.customer('Best Sample');
  await book.pay(await book.invoice(customerId, [line(1000, book.tax), line(50)]), 400);
  await book.invoice(best, [line(9000)]);
  await book.acceptedQuote(best, [line(100)]);
  await book.write(declineQuote, await book.quote(best, [line(200)]));
  await book.quote(best, [line(300)]);

  expect(Object.entries(await figures('customers', MARCH))).toEqual([
    ['Best Sample', [9000]],
    ['Dana Sample', [1150]],
  ]);
  expect((await book.read(readReport, 'quotes', MARCH)).headlines).toEqual([
    { label: 'Won 1 of 3 quotes', value: '33%' },
  ]);
  for (const kind of Object.keys(REPORT_TITLES)) {
    for (const { cents, behind } of (await book.read(readReport, kind, MARCH)).rows.flatMap(
      (row) => row.figures,
    )) {
      expect(sumBy(await book.read(listRecordsBehind, behind), (record) => record.cents)).toBe(
        cents,
      );
    }
  }
});

test('a credit moves tax already counted as paid, on the credit’s own date', async () => {
  const invoiceId = await book.invoice(customerId, [line(10_000, book.tax), line(10_000)]);
  await book.pay(invoiceId, 10_000);
  const filed = { 'Sales tax 10%': [476, 4762], 'No tax': [0, 4762] };

  book.device.setClock('2027-04-02T09:00');
  const creditId = await book.write(issueCreditNote, { invoiceId, lineCents: [10_000] });
  expect(await figures('taxReceived', MARCH)).toEqual(filed);
  expect(await figures('taxReceived', { ...MARCH, to: APRIL.to })).toEqual({
    'Sales tax 10%': [0, 0],
    'No tax': [0, 10_000],
  });

  book.device.setClock('2027-05-02T09:00');
  await book.write(voidDocument, creditId);
  expect(await figures('taxReceived', { ...MARCH, to: MAY.to })).toEqual(filed);
});
