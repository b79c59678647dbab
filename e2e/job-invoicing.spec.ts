import { line, type Book } from '../testing/book';
import { addJob } from '../testing/jobs';
import { expect, test } from './support/app';
import { readPdf } from './support/pdf';

test('taps: today’s job is completed, invoiced and at the share sheet in 5', async ({ app }) => {
  await app.seed((book) =>
    addJob(book, { scheduledOn: '2027-03-10', lines: [line(5000, book.tax, 2)] }),
  );
  await app.open();
  await app.tap(/^Mow the lawn/, 'Complete');
  await app.control('Status: Completed').waitFor();
  const { name, bytes } = await app.shared('Invoice', 'Issue invoice', 'Share');
  expect(app.taps).toBe(5);
  expect(name).toBe('INV-0001.pdf');
  expect((await readPdf(bytes)).text).toMatch(/Dana Sample[^]*\$110\.00/);
});

test('choosing a job on a blank invoice brings its lines, with the tax they include', async ({
  app,
}) => {
  await app.seed((book) => addJob(book, { pricesIncludeTax: true, lines: [line(5500, book.tax)] }));
  await app.open();
  await app.tap('New', 'Invoice', /^Customer:/, /^Dana Sample/, 'Job: No job', 'Mow the lawn');
  await app.seesFact('Total', '$55.00');
  await app.tap('Issue invoice');
  await app.sees('Unpaid', 'Labour', 'Mow the lawn');
  await app.seesFact('Includes Sales tax 10%', '$5.00');
});

test('a job’s lines and site leave with it, and typed lines stay', async ({ app }) => {
  await app.seed(async (book) => {
    const customerId = await book.customer();
    await book.customer('Ben Sample');
    await addJob(book, { customerId, title: 'Tap', siteAddress: 'Flat 1', lines: [line(1000)] });
    await addJob(book, { customerId, title: 'Sink', siteAddress: 'Flat 2', lines: [line(9000)] });
  });
  await app.open();
  await app.tap('New', 'Invoice', /^Customer:/, /^Dana Sample/, 'Job: No job', 'Tap');
  await app.tap('Job: Tap', 'Sink');
  await app.seesFact('Total', '$90.00');
  await app.fill({ 'Unit price': '75' });
  await app.tap('Job: Sink', 'Tap');
  await app.control('Job: Tap').waitFor();
  await app.seesFact('Total', '$75.00');

  await app.tap('Back', 'Money', /^Dana Sample/);
  await expect(app.field('Site address')).toHaveValue('Flat 1');
  await app.tap(/^Customer:/, /^Ben Sample/);
  await expect(app.field('Site address')).toHaveValue('');
  await app.tap('Issue invoice');
  await app.sees('Invoice INV-0001', '$75.00');
});

async function visits(
  book: Book,
  name: string,
  dates: string[],
  lines = [line(4000, null, 1, 'Mowing')],
) {
  const customerId = await book.customer(name);
  for (const scheduledOn of dates)
    await addJob(book, { customerId, scheduledOn, lines, status: 'Completed' });
}

test('finished work is billed by customer, for everyone at once, or not at all', async ({
  app,
}) => {
  await app.seed(async (book) => {
    await visits(book, 'Ada Sample', ['2027-02-23', '2027-03-02', '2027-03-09']);
    await visits(book, 'Ben Sample', ['2027-02-05', '2027-02-19', '2027-03-05']);
    await visits(book, 'Cy Sample', ['2027-02-12']);
    await visits(book, 'Di Sample', ['2027-02-11'], []);
  });
  await app.open();

  await app.tap(/^Ada Sample 3 jobs/, 'Tue, Mar 9 · $40.00', 'Invoice 2 jobs', 'Issue invoice');
  await app.sees('Invoice INV-0001', /^Mowing\sFeb 23, 2027/, /^Mowing\sMar 2, 2027/);
  await app.seesFact('Total', '$80.00');
  await app.tap('Back', /^Ada Sample Mow the lawn/, 'No charge');
  await expect(app.control('Invoice')).toBeHidden();

  await app.tap('Back', 'Invoice everyone 5 jobs for 3 customers', 'Up to Feb 28, 2027');
  await app.sees('4 jobs for 3 customers', 'Needs a price');
  await app.tap('Draft all invoices');
  await app.sees('2 drafts · $120.00', /^1 job is on no invoice yet/);
  await app.tap('Issue 2 invoices', 'Issue');
  await app.sees('2 invoices left', 'Share INV-0002');
  await expect(app.control(/Sample INV-/)).toHaveText([
    /^Ben SampleINV-0002.*\$80\.00/,
    /^Cy SampleINV-0003.*\$40\.00/,
  ]);
  await app.tap('Back', 'Everything');
  await app.sees('2 jobs for 2 customers');
});
