import { beforeEach, expect, test } from 'vitest';
import { line, openBook } from '../../../testing/book';
import { readLead, saveLead } from '../contacts/leads';
import { readJob, saveJob } from '../jobs/jobs';
import { issueCreditNote } from './credit-notes';
import { saveDraft, toDraft } from './drafts';
import { issueDocument } from './issuing';
import { readJobBilling } from './job-invoices';
import { convertLead } from './lead-conversion';
import {
  acceptQuote,
  convertQuote,
  createJobForQuote,
  declineQuote,
  draftQuoteInvoice,
  signQuote,
} from './quotes';
import { saveTaxRate } from './rate-changes';
import { billStage } from './stages';
import { voidDocument } from './voiding';

let book, customerId;
beforeEach(async () => {
  book = await openBook();
  customerId = await book.customer();
});

const stage = async (quoteId, kind, value) =>
  book.document(await book.write(billStage, { quoteId, description: 'Stage', kind, value }));
const convert = async (quoteId) => book.document(await book.write(convertQuote, quoteId));

test('converting issues an invoice with the quote’s lines, discount and rates', async () => {
  const lines = [line(10_000, book.tax), line(2000)];
  const quote = await book.acceptedQuote(customerId, lines, {
    discount: { kind: 'percent', value: 100_000 },
  });
  await book.write(saveTaxRate, { id: book.tax, parts: [{ name: 'Tax', ppm: 200_000 }] });
  book.device.setClock('2027-05-01T09:00');
  expect(await convert(quote)).toMatchObject({
    number: 'INV-0001',
    status: 'Unpaid',
    issueDate: '2027-05-01',
    lines,
    totalCents: 11_700,
  });
});

test('a quote is billed once, and voiding its invoice frees it', async () => {
  const quote = await book.quote(customerId, [line(100)]);
  await expect(convert(quote)).rejects.toThrow('accepted');
  await book.write(acceptQuote, quote);
  const first = await convert(quote);
  await expect(convert(quote)).rejects.toThrow('already billed on INV-0001');
  await expect(book.write(voidDocument, quote)).rejects.toThrow('INV-0001');
  await expect(book.write(declineQuote, quote)).rejects.toThrow('INV-0001');
  await book.write(voidDocument, first.id);
  expect((await convert(quote)).number).toBe('INV-0002');
});

test('a job is checked again when its second draft is issued', async () => {
  const jobId = await book.write(saveJob, { customerId, title: 'Tap' });
  const second = await book.write(saveDraft, {
    type: 'invoice',
    customerId,
    jobId,
    lines: [line(100)],
  });
  await book.invoice(customerId, [line(100)], { jobId });
  await expect(book.write(issueDocument, second)).rejects.toThrow('already billed');
});

test('a quote moves its job forward, never back', async () => {
  const jobId = await book.write(saveJob, { customerId, title: 'Tap' });
  const quote = await book.quote(customerId, [line(100)], { jobId });
  expect((await book.read(readJob, jobId)).status).toBe('Quoted');
  await book.write(acceptQuote, quote);
  expect((await book.read(readJob, jobId)).status).toBe('Scheduled');

  const started = await book.write(saveJob, { customerId, title: 'Bath', status: 'InProgress' });
  await book.acceptedQuote(customerId, [line(100)], { jobId: started });
  expect((await book.read(readJob, started)).status).toBe('InProgress');
});

test('quoting a lead makes it a proposal, and its signature converts it', async () => {
  const leadId = await book.write(saveLead, { name: 'Lee Sample', phone: '555 0100' });
  const quote = await book.quote(null, [line(100)], { leadId });
  expect((await book.read(readLead, leadId)).stage).toBe('Proposal');
  await expect(book.write(signQuote, quote, { signer: 'Lee', strokes: '' })).rejects.toThrow(
    'Sign',
  );
  await book.write(signQuote, quote, { signer: 'Lee', strokes: 'M1 1L9 9' });
  const lead = await book.read(readLead, leadId);
  expect(lead.stage).toBe('Won');
  expect(await book.document(quote)).toMatchObject({
    status: 'Accepted',
    customerId: lead.customerId,
    signature: { signer: 'Lee' },
  });
  expect((await convert(quote)).letterhead.to.name).toBe('Lee Sample');
});

test('stages and the final invoice sum to the quote, and the job keeps count', async () => {
  const rate = await book.write(saveTaxRate, {
    parts: [
      { name: 'GST', ppm: 50_000 },
      { name: 'PST', ppm: 60_000 },
    ],
  });
  const quote = await book.acceptedQuote(customerId, [line(2_000_000, rate)]);
  const deposit = await stage(quote, 'percent', 300_000);
  const jobId = await book.write(createJobForQuote, quote);
  const second = await stage(quote, 'percent', 400_000);
  await book.pay(deposit.id, 666_000);
  expect(await book.read(readJobBilling, jobId)).toMatchObject({
    quotedCents: 2_220_000,
    billedCents: 1_554_000,
    paidCents: 666_000,
    unbilledCents: 666_000,
  });
  await expect(stage(quote, 'percent', 310_000)).rejects.toThrow('Only $6,660.00 is left');

  const final = await convert(quote);
  expect([deposit, second, final].map((invoice) => invoice.totalCents)).toEqual([
    666_000, 888_000, 666_000,
  ]);
  expect(final.byRate[0].taxCents).toEqual([30_000, 36_000]);
  await expect(book.write(voidDocument, second.id)).rejects.toThrow('final invoice');
  await expect(stage(quote, 'amount', 1)).rejects.toThrow('already billed');
});

test('the rounding of a stage is given back at the end', async () => {
  for (const finish of [convert, (quote) => stage(quote, 'percent', 500_000)]) {
    const quote = await book.acceptedQuote(customerId, [line(10_010, book.tax)]);
    const [first, rest] = [await stage(quote, 'percent', 500_000), await finish(quote)];
    expect([first.taxCents, rest.taxCents, first.totalCents + rest.totalCents]).toEqual([
      501, 500, 11_011,
    ]);
  }
});

test('a stage by amount comes to that amount, split across the rates', async () => {
  const quote = await book.acceptedQuote(customerId, [line(10_000, book.tax), line(2000)]);
  expect(await stage(quote, 'amount', 6500)).toMatchObject({
    totalCents: 6500,
    byRate: [{ netCents: 5000, taxCents: [500] }, { netCents: 1000 }],
  });
});

test('a draft final invoice follows a voided stage, and cannot undercut a live one', async () => {
  const quote = await book.acceptedQuote(customerId, [line(10_000)]);
  const deposit = await stage(quote, 'amount', 4000);
  const draft = await book.document(await book.write(draftQuoteInvoice, quote));
  expect(draft.totalCents).toBe(6000);
  await expect(book.write(saveDraft, { ...toDraft(draft), lines: [line(3000)] })).rejects.toThrow(
    'must cover',
  );
  await book.write(voidDocument, deposit.id);
  expect((await book.document(draft.id)).totalCents).toBe(10_000);
});

test('a quote begun for a lead who has since been converted goes to the customer', async () => {
  const leadId = await book.write(saveLead, { name: 'Lee Sample', phone: '555 0101' });
  const converted = await book.write(convertLead, leadId);
  const quoteId = await book.acceptedQuote(null, [line(5000)], { leadId });
  expect((await book.document(quoteId)).customerId).toBe(converted);
});

test('the job for a lead’s quote is named after what they asked for', async () => {
  const lead = { name: 'Lee Sample', phone: '555 0101', notes: 'New kitchen\nHas a dog' };
  const leadId = await book.write(saveLead, lead);
  const quoteId = await book.acceptedQuote(null, [line(5000)], { leadId });
  const job = await book.read(readJob, await book.write(createJobForQuote, quoteId));
  expect(job.title).toBe('New kitchen');
});

test('crediting a quote’s invoice in full does not free the quote', async () => {
  const quoteId = await book.acceptedQuote(customerId, [line(5000)]);
  const invoiceId = await book.write(convertQuote, quoteId);
  await book.write(issueCreditNote, { invoiceId, lineCents: [5000] });
  await expect(book.write(convertQuote, quoteId)).rejects.toThrow('already billed');
});

test('a job says when credits have lowered what it billed', async () => {
  const quoteId = await book.acceptedQuote(customerId, [line(5000)]);
  const jobId = await book.write(createJobForQuote, quoteId);
  const invoiceId = await book.write(convertQuote, quoteId);
  const billing = () => book.read(readJobBilling, jobId);
  expect(await billing()).toMatchObject({ billedCents: 5000, isCredited: false });
  await book.write(issueCreditNote, { invoiceId, lineCents: [2000] });
  expect(await billing()).toMatchObject({ billedCents: 3000, isCredited: true, unbilledCents: 0 });
});

test('a draft whose quote was withdrawn says which quote, and takes no number', async () => {
  const quoteId = await book.acceptedQuote(customerId, [line(5000)]);
  const draftId = await book.write(draftQuoteInvoice, quoteId);
  await book.write(voidDocument, quoteId);
  await expect(book.write(issueDocument, draftId)).rejects.toThrow('Q-0001 is void');
  expect((await book.document(await book.invoice(customerId, [line(1)]))).number).toBe('INV-0001');
});
