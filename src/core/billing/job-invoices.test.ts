import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { line, openBook } from '../../../testing/book';
import { addJob, fillReport } from '../../../testing/jobs';
import { Refusal } from '../base/refusal';
import type { JobInput } from '../jobs/jobs';
import { setJobStatus } from '../jobs/status';
import { addReport } from '../jobs/work-reports';
import { savePriceItem } from '../pricing/price-list';
import { draftChosenJobs } from './combined-invoices';
import { correctDocument, duplicateDocument } from './copies';
import { listDocuments } from './document-list';
import { draftAllInvoices, issueAllInvoices, readRunInvoices } from './invoice-runs';
import { issueDocument } from './issuing';
import { draftJobInvoice, draftJobInvoiceWith, readJobBilling } from './job-invoices';
import { saveTaxRate } from './rate-changes';
import { billStage } from './stages';
import { readJobsToInvoice, setNoCharge } from './to-invoice';
import { voidDocument } from './voiding';

async function openRound() {
  const book = await openBook();
  const customerId = await book.customer();
  const finished = (more: JobInput = {}) =>
    addJob(book, {
      customerId,
      status: 'Completed',
      scheduledOn: '2027-03-01',
      lines: [line(4000)],
      ...more,
    });
  async function billEveryone(filter = {}) {
    const problems = await draftAllInvoices(book, filter);
    const { invoices } = await book.read(readRunInvoices, filter);
    problems.push(...(await issueAllInvoices(book, invoices)));
    return { problems, invoices: await Promise.all(invoices.map(({ id }) => book.document(id))) };
  }
  const waiting = async () => (await book.read(readJobsToInvoice, {})).map((job) => job.id);
  return { book, customerId, finished, billEveryone, waiting };
}

test('a job’s invoice takes its accepted quote in place of its lines', async () => {
  const { book, customerId, finished } = await openRound();
  const jobId = await finished();
  await book.acceptedQuote(customerId, [line(9000)], { jobId });
  expect((await book.document(await book.write(draftJobInvoice, jobId))).lines).toEqual([
    line(9000),
  ]);
});

test('a cancelled job keeps its deposit, and has nothing left to bill until it is reopened', async () => {
  const { book, customerId } = await openRound();
  const jobId = await addJob(book, { customerId });
  const quoteId = await book.acceptedQuote(customerId, [line(9000)], { jobId });
  const deposit = { quoteId, description: 'Deposit', kind: 'amount', value: 2000 } as const;
  await book.pay(await book.write(billStage, deposit), 2000);

  await book.write(setJobStatus, jobId, 'Cancelled');
  expect(await book.read(readJobBilling, jobId)).toMatchObject({
    billedCents: 2000,
    paidCents: 2000,
    unbilledCents: 0,
  });
  await book.write(setJobStatus, jobId, 'Scheduled');
  expect(await book.read(readJobBilling, jobId)).toMatchObject({ unbilledCents: 7000 });
});

test('a job names the document that sets its price in place of its own lines', async () => {
  const { book, customerId, finished } = await openRound();
  const jobId = await finished();
  const pricedBy = async () => (await book.read(readJobBilling, jobId)).pricedBy;
  expect(await pricedBy()).toBeNull();

  const id = await book.write(draftJobInvoice, jobId);
  expect(await pricedBy()).toMatchObject({ id, number: null });
  await book.write(issueDocument, id);
  expect(await pricedBy()).toMatchObject({ number: 'INV-0001' });
  await book.write(voidDocument, id);
  expect(await pricedBy()).toBeNull();
  await book.acceptedQuote(customerId, [line(9000)], { jobId });
  expect(await pricedBy()).toMatchObject({ number: 'Q-0001' });
});

test('the duplicate of a void invoice bills its jobs, and no other duplicate does', async () => {
  const { book, finished, billEveryone, waiting } = await openRound();
  const jobIds = [await finished(), await finished()];
  const [{ id }] = (await billEveryone()).invoices;
  const early = await book.write(duplicateDocument, id);
  await book.write(voidDocument, id);
  const copy = await book.write(duplicateDocument, id);
  const spare = await book.write(duplicateDocument, id);

  for (const other of [early, spare]) await book.write(issueDocument, other);
  expect(await waiting()).toEqual(jobIds);
  await book.write(issueDocument, copy);
  expect(await waiting()).toEqual([]);
});

test('the duplicate of a void final invoice deducts the deposit, at the quoted rate', async () => {
  const { book, customerId, finished, billEveryone, waiting } = await openRound();
  const jobId = await finished();
  const quoteId = await book.acceptedQuote(customerId, [line(9000, book.tax)], { jobId });
  await book.write(billStage, { quoteId, description: 'Deposit', kind: 'amount', value: 2200 });
  const [{ id }] = (await billEveryone()).invoices;
  await book.write(voidDocument, id);
  await book.write(saveTaxRate, { id: book.tax, parts: [{ name: 'Tax', ppm: 200_000 }] });

  const copy = await book.write(duplicateDocument, id);
  await book.write(issueDocument, copy);
  expect(await book.document(copy)).toMatchObject({ jobId, totalCents: 7700 });
  expect(await waiting()).toEqual([]);
});

test('the duplicate of a void invoice claims no quote whose new stage it cannot deduct', async () => {
  const { book, customerId, finished, billEveryone, waiting } = await openRound();
  const jobIds = [await finished(), await finished()];
  const quoteId = await book.acceptedQuote(customerId, [line(9000)], { jobId: jobIds[0] });
  const [{ id }] = (await billEveryone()).invoices;
  await book.write(voidDocument, id);
  await book.write(billStage, { quoteId, description: 'Deposit', kind: 'amount', value: 2000 });

  await book.write(issueDocument, await book.write(duplicateDocument, id));
  expect(await waiting()).toEqual(jobIds);
});

test('recorded work is added once, at listed prices restated for the invoice', async () => {
  const { book, finished } = await openRound();
  const jobId = await finished({ pricesIncludeTax: true });
  await book.write(savePriceItem, {
    description: 'Labour (hours)',
    unitCents: 8000,
    taxRateId: book.tax,
    pricesIncludeTax: false,
  });
  const materials = [{ description: 'Seal', quantityMilli: 2000 }];
  await fillReport(book, await book.write(addReport, jobId, 'workOrder'), {
    minutesSpent: 50,
    materials,
  });

  const choice = { time: true, materials: true };
  const id = await book.write(draftJobInvoiceWith, jobId, choice);
  expect(await book.write(draftJobInvoiceWith, jobId, choice)).toBe(id);
  expect((await book.document(id)).lines).toEqual([
    line(4000),
    line(8800, book.tax, 0.833, 'Labour (hours)'),
    line(0, book.tax, 2, 'Seal'),
  ]);
});

test('recorded work is taxed at the customer’s own rate', async () => {
  const { book, finished } = await openRound();
  const taxRateId = await book.write(saveTaxRate, { parts: [{ name: 'County', ppm: 50_000 }] });
  const jobId = await finished({ customerId: await book.customer('Ben Sample', { taxRateId }) });
  await book.invoice(await book.customer('Cy Sample'), [line(8000, book.tax, 1, 'Labour (hours)')]);
  await fillReport(book, await book.write(addReport, jobId, 'workOrder'), { minutesSpent: 60 });

  const id = await book.write(draftJobInvoiceWith, jobId, { time: true });
  expect((await book.document(id)).lines[1]).toEqual(line(8000, taxRateId, 1, 'Labour (hours)'));
});

test('recorded time includes what a running timer has counted', async () => {
  const book = await openBook();
  const jobId = await addJob(book, { lines: [line(4000)] });
  await fillReport(book, await book.write(addReport, jobId, 'workOrder'), {
    minutesSpent: 30,
    timerStartedAt: new Date(book.device.now().getTime() - 2 * 3_600_000).toISOString(),
  });

  const id = await book.write(draftJobInvoiceWith, jobId, { time: true });
  expect((await book.document(id)).lines[1]).toEqual(line(0, book.tax, 2.5, 'Labour (hours)'));
});

test('many visits go on one invoice, dated and in order, and voiding it frees them', async () => {
  const { book, customerId, finished, waiting } = await openRound();
  const later = await finished({ scheduledOn: '2027-03-08', siteAddress: 'Flat 2\nFairbrook' });
  const quoted = await finished({ siteAddress: 'Flat 1\nFairbrook' });
  await book.acceptedQuote(customerId, [line(9000)], { jobId: quoted });

  const [id] = await book.write(draftChosenJobs, customerId, [later, quoted]);
  await expect(book.write(draftChosenJobs, customerId, [later])).rejects.toThrow(
    'no longer waiting',
  );
  await book.write(issueDocument, id);
  expect((await book.document(id)).lines).toEqual([
    line(9000, null, 1, 'Labour\nMar 1, 2027 · Mow the lawn · Flat 1'),
    line(4000, null, 1, 'Labour\nMar 8, 2027 · Mow the lawn · Flat 2'),
  ]);
  expect(await waiting()).toEqual([]);
  await book.write(voidDocument, id);
  expect(await waiting()).toEqual([quoted, later]);
});

test('discounted quotes, staged quotes and inclusive prices each get their own invoice', async () => {
  const { book, customerId, finished, billEveryone, waiting } = await openRound();
  const taxed = [line(10_000, book.tax)];
  for (const pricesIncludeTax of [false, true, false, true])
    await finished({ lines: taxed, pricesIncludeTax });
  await book.acceptedQuote(customerId, taxed, {
    jobId: await finished(),
    discount: { kind: 'amount', value: 1000 },
  });
  const quoteId = await book.acceptedQuote(customerId, taxed, { jobId: await finished() });
  await book.write(billStage, { quoteId, description: 'Deposit', kind: 'percent', value: 300_000 });

  const { invoices } = await billEveryone();
  expect(invoices.map((invoice) => invoice.totalCents)).toEqual([22_000, 20_000, 9900, 7700]);
  expect(await waiting()).toEqual([]);
});

test('unbilled visits follow an edit of their tax rate', async () => {
  const { book, finished, billEveryone } = await openRound();
  const lines = [line(10_000, book.tax)];
  await finished({ lines });
  await finished({ lines });
  await finished({ lines, customerId: await book.customer('Zed Sample') });
  await book.write(saveTaxRate, { id: book.tax, parts: [{ name: 'Tax', ppm: 150_000 }] });
  expect((await billEveryone()).invoices.map((invoice) => invoice.taxCents)).toEqual([3000, 1500]);
});

test('past 100 lines the visits go on a further invoice, and none is split', async () => {
  const { finished, billEveryone } = await openRound();
  for (let visit = 0; visit < 40; visit += 1)
    await finished({ lines: [line(1), line(2), line(3)] });
  expect((await billEveryone()).invoices.map((invoice) => invoice.lines.length)).toEqual([99, 21]);
});

test('a run leaves out later, unpriced and no-charge jobs, and reports its progress', async () => {
  const { book, finished, waiting } = await openRound();
  const billed = await finished({ scheduledOn: '2027-02-28', scheduledTime: '23:00' });
  const unpriced = await finished({
    customerId: await book.customer('Zed'),
    scheduledOn: null,
    lines: [],
  });
  const later = await finished();
  const free = await finished({ scheduledOn: '2027-02-01' });
  await book.write(setNoCharge, free, true);

  const steps = [];
  await draftAllInvoices(book, { through: '2027-02-28' }, (step) => steps.push(step));
  expect(steps).toEqual([
    { done: 0, total: 2 },
    { done: 1, total: 2 },
  ]);
  await expect(book.write(setNoCharge, billed, true)).rejects.toThrow('on a draft invoice');
  await issueAllInvoices(book, (await book.read(readRunInvoices, {})).invoices);

  expect(await waiting()).toEqual([later, unpriced]);
  await expect(book.write(setNoCharge, billed, true)).rejects.toThrow('already billed');
  await expect(book.write(draftJobInvoice, free)).rejects.toThrow('No charge');
});

test('one refused draft is named, takes no number and holds up nobody else', async () => {
  const { book, customerId, finished, billEveryone } = await openRound();
  const jobId = await finished();
  await finished();
  await finished({ customerId: await book.customer('Zed Sample') });
  await draftAllInvoices(book, {});
  await book.invoice(customerId, [line(4000)], { jobId });

  const { problems, invoices } = await billEveryone();
  expect(problems).toEqual([expect.stringMatching(/^Dana Sample: .*already billed on INV-0001/)]);
  expect(invoices.map((invoice) => invoice.number)).toEqual([null, 'INV-0002']);
});

test('no run of drafting, issuing, voiding and reopening bills a job twice or forgets one', async () => {
  const actions = [
    'draftOne',
    'draftTwo',
    'byHand',
    'issue',
    'void',
    'correct',
    'everyone',
    'reopen',
  ];
  const step = fc.tuple(fc.constantFrom(...actions), fc.nat(11));
  const property = fc.asyncProperty(
    fc.array(step, { minLength: 6, maxLength: 16 }),
    async (steps) => {
      const { book, customerId, finished, billEveryone, waiting } = await openRound();
      // Each job has a price of its own, by which its line is known on any invoice.
      const prices = [100, 200, 300, 400];
      const jobs = await Promise.all(prices.map((cents) => finished({ lines: [line(cents)] })));
      const listInvoices = () => book.read(listDocuments, { type: 'invoice' });

      for (const [action, pick] of steps) {
        const jobId = jobs[pick % 4];
        const invoices = await listInvoices();
        const invoiceId = invoices[pick % invoices.length]?.id ?? 'none';
        const work = {
          draftOne: () => book.write(draftJobInvoice, jobId),
          draftTwo: () => book.write(draftChosenJobs, customerId, [jobId, jobs[(pick + 1) % 4]]),
          byHand: () => book.invoice(customerId, [line(prices[pick % 4])], { jobId }),
          issue: () => book.write(issueDocument, invoiceId),
          void: () => book.write(voidDocument, invoiceId),
          correct: () => book.write(correctDocument, invoiceId),
          everyone: billEveryone,
          reopen: () =>
            book
              .write(setJobStatus, jobId, 'Scheduled')
              .then(() => book.write(setJobStatus, jobId, 'Completed')),
        };
        await work[action]().catch((error) => expect(error).toBeInstanceOf(Refusal));

        const live = (await listInvoices()).filter(({ status }) => status === 'Unpaid');
        const billed = (await Promise.all(live.map(({ id }) => book.document(id)))).flatMap(
          ({ lines }) => lines.map(({ unitCents }) => unitCents),
        );
        const unbilled = (await waiting()).map((id) => prices[jobs.indexOf(id)]);
        expect([...billed, ...unbilled].sort()).toEqual(prices);
      }
      await book.close();
    },
  );
  await fc.assert(property, { seed: 4, numRuns: 50 });
});
