import { beforeEach, describe, expect, test } from 'vitest';
import { line, openBook } from '../../../testing/book';
import { addJob, fillReport } from '../../../testing/jobs';
import { validate } from '../base/validation';
import { insertJobs, jobSchema } from '../jobs/jobs';
import { addReport } from '../jobs/work-reports';
import { correctDocument } from './copies';
import { readDocumentView } from './document-view';
import { toDraft } from './drafts';
import { issueDocument, saveAndIssue } from './issuing';
import { draftJobInvoice, draftJobInvoiceWith } from './job-invoices';
import { acceptQuote, convertQuote, createJobForQuote, declineQuote } from './quotes';
import { readJobsToInvoice } from './to-invoice';
import { voidDocument } from './voiding';

const BOILER = [line(90_000, null, 1, 'Boiler')];
const RADIATOR = [line(12_000, null, 1, 'Radiator')];

let book, customerId, jobId;
beforeEach(async () => {
  book = await openBook();
  customerId = await book.customer();
  jobId = await addJob(book, { customerId, status: 'Completed', lines: BOILER });
});

const waiting = async () => (await book.read(readJobsToInvoice, {})).map((job) => job.cents);

async function issued(draft, ...args) {
  const id = await book.write(draft, ...args);
  await book.write(issueDocument, id);
  return id;
}

describe('a job invoiced from its own lines', () => {
  test('is not billed again when its quote is marked accepted afterwards', async () => {
    const quoteId = await book.quote(customerId, BOILER, { jobId });
    const invoiceId = await issued(draftJobInvoice, jobId);
    await book.write(acceptQuote, quoteId);

    expect(await waiting()).toEqual([]);
    await expect(book.write(convertQuote, quoteId)).rejects.toThrow('already billed on INV-0001');
    expect((await book.read(readDocumentView, quoteId)).finalInvoice.id).toBe(invoiceId);

    await book.write(voidDocument, invoiceId);
    expect(await waiting()).toEqual([90_000]);
  });

  test('still bills extra work, whether it was quoted before the invoice or after', async () => {
    const before = await book.quote(customerId, RADIATOR, { jobId });
    await issued(draftJobInvoice, jobId);
    await book.write(acceptQuote, before);
    await book.acceptedQuote(customerId, BOILER, { jobId });
    expect(await waiting()).toEqual([102_000]);
  });

  test('does not take a later quote for billed because the invoice was corrected since', async () => {
    const invoiceId = await issued(draftJobInvoice, jobId);
    const quoteId = await book.quote(customerId, BOILER, { jobId });
    await issued(correctDocument, invoiceId);
    await book.write(acceptQuote, quoteId);
    expect(await waiting()).toEqual([90_000]);
  });

  test('can have that invoice corrected after extra work is agreed', async () => {
    const invoiceId = await issued(draftJobInvoice, jobId);
    await book.acceptedQuote(customerId, RADIATOR, { jobId });
    const correction = await book.document(await issued(correctDocument, invoiceId));
    expect(correction).toMatchObject({ number: 'INV-0002', totalCents: 90_000 });
    expect(await waiting()).toEqual([12_000]);
  });
});

test('a job that was invoiced elsewhere stays so, whatever becomes of its later quotes', async () => {
  const id = book.newId();
  const job = validate(jobSchema, { customerId, title: 'Old', status: 'Completed', lines: BOILER });
  await book.write(insertJobs, [{ ...job, id, billed: true }]);
  await issued(draftJobInvoice, jobId);

  const quoteId = await book.acceptedQuote(customerId, RADIATOR, { jobId: id });
  expect(await waiting()).toEqual([12_000]);
  await book.write(declineQuote, quoteId);
  expect(await waiting()).toEqual([]);
});

test('a draft cannot be issued for another job or customer than the one it bills', async () => {
  const draft = toDraft(await book.document(await book.write(draftJobInvoice, jobId)));
  const otherJobId = await addJob(book, { customerId });
  await expect(book.write(saveAndIssue, { ...draft, jobId: otherJobId })).rejects.toThrow(
    'drafted for another job',
  );
  const readdressed = { ...draft, jobId: null, customerId: await book.customer('Lee Sample') };
  await expect(book.write(saveAndIssue, readdressed)).rejects.toThrow('another customer’s');
});

test('recorded time goes on a job’s first invoice, and not again with its extra work', async () => {
  await fillReport(book, await book.write(addReport, jobId, 'workOrder'), { minutesSpent: 90 });
  const linesOf = async (id) => (await book.document(id)).lines.map((each) => each.description);
  const first = await issued(draftJobInvoiceWith, jobId, { time: true });
  expect(await linesOf(first)).toEqual(['Boiler', 'Labour (hours)']);

  await book.acceptedQuote(customerId, RADIATOR, { jobId });
  const second = await issued(draftJobInvoiceWith, jobId, { time: true });
  expect(await linesOf(second)).toEqual(['Radiator']);
});

test('a job made for a quote also gets the correction that was already begun', async () => {
  const quoteId = await book.acceptedQuote(customerId, RADIATOR);
  const correctionId = await book.write(correctDocument, quoteId);
  const madeId = await book.write(createJobForQuote, quoteId);
  expect((await book.document(correctionId)).jobId).toBe(madeId);
});
