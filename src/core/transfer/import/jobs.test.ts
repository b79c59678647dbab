import { expect, test, vi } from 'vitest';
import { line, openBook } from '../../../../testing/book';
import { planFile } from '../../../../testing/imports';
import { addJob } from '../../../../testing/jobs';
import { readJobsToInvoice, setNoCharge } from '../../billing/to-invoice';
import { shareSheet } from '../export/export';
import { SHEETS } from '../export/sheets';

async function importedInto(book, file) {
  await book.write((await planFile(book, 'job', file)).save, false);
  return (await book.read(readJobsToInvoice, {})).map(({ title }) => title);
}

test('finished work that the file says is still to invoice stays so', async () => {
  const file = `Client,Title,Status
Ann,Mow,Requires invoicing
Bo,Hedge,Completed - not invoiced
Cy,Gate,Ready to invoice
Di,Fence,Invoiced
Ed,Path,Completed`;
  expect(await importedInto(await openBook(), file)).toEqual(['Mow', 'Hedge', 'Gate']);
});

test('the app’s own export keeps what is invoiced, free and still to invoice apart', async () => {
  const [old, fresh] = [await openBook(), await openBook()];
  const customerId = await old.customer();
  const finished = (title) => addJob(old, { customerId, title, status: 'Completed' });
  await old.invoice(customerId, [line(100)], { jobId: await finished('Invoiced') });
  await old.write(setNoCharge, await finished('Free'), true);
  await finished('Waiting');

  const share = vi.spyOn(old.device, 'share');
  await shareSheet(
    old.device,
    old,
    SHEETS.find(({ name }) => name === 'Jobs'),
  );
  const file = await old.device.files.readBytes(share.mock.lastCall[0]);
  expect(await importedInto(fresh, file)).toEqual(['Waiting']);
  const standing = (book) =>
    book.read(({ db }) =>
      db.selectFrom('jobs').select(['title', 'billed', 'noCharge']).orderBy('id').execute(),
    );
  expect(await standing(fresh)).toEqual(await standing(old));
});

test('a price that its tax takes past the limit is skipped, as the form would refuse it', async () => {
  const plan = await planFile(await openBook(), 'job', 'Client,Title,Total\nAnn,Mow,9999999999.99');
  expect(plan.skipped).toEqual([{ row: 2, why: expect.stringContaining('too large') }]);
});

const owners = (book) =>
  book.read(({ db }) =>
    db
      .selectFrom('jobs')
      .innerJoin('customers', 'customers.id', 'customerId')
      .select(['title', 'email'])
      .orderBy('jobs.id')
      .execute(),
  );

test('two people of one name each keep their own jobs', async () => {
  const book = await openBook();
  await book.customer('Sam Sample', { email: 'saved@example.com' });
  const file = `Client,Email,Title
Sam Sample,north@example.com,Mow
Sam Sample,south@example.com,Hedge
sam sample,North@example.com,Gate
S. Sample,saved@example.com,Path`;
  await importedInto(book, file);
  expect(await owners(book)).toEqual([
    { title: 'Mow', email: 'north@example.com' },
    { title: 'Hedge', email: 'south@example.com' },
    { title: 'Gate', email: 'north@example.com' },
    { title: 'Path', email: 'saved@example.com' },
  ]);
});

test('a name that two customers share is skipped, not guessed', async () => {
  const book = await openBook();
  await book.customer('Sam Sample', { email: 'north@example.com' });
  await book.customer('Sam Sample', { email: 'south@example.com' });
  await book.customer('Ann Sample', { email: 'ann@example.com' });
  const file = `Client,Email,Title
Sam Sample,,Mow
Sam Sample,south@example.com,Hedge
Ann Sample,,Gate`;
  const plan = await planFile(book, 'job', file);
  expect(plan.skipped).toEqual([{ row: 2, why: expect.stringContaining('More than one') }]);
  await book.write(plan.save, true);
  expect(await owners(book)).toEqual([
    { title: 'Hedge', email: 'south@example.com' },
    { title: 'Gate', email: 'ann@example.com' },
  ]);
});
