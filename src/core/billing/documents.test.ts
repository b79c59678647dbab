import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { line, openBook } from '../../../testing/book';
import { saveCustomer } from '../contacts/customers';
import { readJob, saveJob } from '../jobs/jobs';
import { saveProfile } from '../settings/profile';
import { correctDocument, duplicateDocument } from './copies';
import { listDocuments, readOwed } from './document-list';
import { updateDocument } from './documents';
import { deleteDraft, saveDraft, toDraft } from './drafts';
import { amendDocument, issueDocument } from './issuing';
import { removeTaxRate, saveTaxRate } from './rate-changes';
import { voidDocument } from './voiding';

let book, customerId;
beforeEach(async () => {
  book = await openBook();
  customerId = await book.customer();
});
afterEach(() => vi.unstubAllEnvs());

const draft = (more = {}) =>
  book.write(saveDraft, { type: 'invoice', customerId, lines: [line(5000, book.tax)], ...more });
const setRate = (ppm) => book.write(saveTaxRate, { id: book.tax, parts: [{ name: 'Tax', ppm }] });

test('a draft needs a customer and described lines to be issued, and a refusal takes no number', async () => {
  await expect(book.write(issueDocument, await draft({ customerId: null }))).rejects.toThrow(
    'Choose a customer',
  );
  await expect(book.invoice(customerId, [line(0, null, 1, ' ')])).rejects.toThrow(
    'at least one line',
  );
  await expect(book.invoice(customerId, [line(1), line(1, null, 1, '')])).rejects.toThrow('Line 2');
  await expect(
    book.invoice(customerId, [line(1)], { dueDate: '2027-03-09' }),
  ).rejects.toHaveProperty('fields.dueDate');
  expect((await book.document(await book.invoice(customerId, [line(1)]))).number).toBe('INV-0001');
});

test('lines keep to their limits', async () => {
  for (const bad of [line(1, null, 0), line(1, null, 100_000), line(-1), line(NaN)]) {
    await expect(draft({ lines: [bad] })).rejects.toHaveProperty('name', 'Refusal');
  }
  expect((await book.document(await draft({ lines: Array(100).fill(line(100)) }))).totalCents).toBe(
    10_000,
  );
  await expect(draft({ lines: Array(101).fill(line(100)) })).rejects.toThrow('at most 100 lines');
});

test('a later rate change reaches drafts and jobs, and never an issued invoice', async () => {
  const issued = await book.invoice(customerId, [line(20_000, book.tax)]);
  await book.pay(issued, 22_000);
  const unissued = await draft();
  const job = await book.write(saveJob, { customerId, title: 'Tap', lines: [line(100, book.tax)] });
  const raised = await setRate(150_000);

  expect(await book.document(issued)).toMatchObject({ totalCents: 22_000, status: 'Paid' });
  expect((await book.document(unissued)).totalCents).toBe(5750);
  expect((await book.read(readJob, job)).lines[0].taxRateId).toBe(raised);
  expect((await book.document(await book.write(duplicateDocument, issued))).totalCents).toBe(
    23_000,
  );

  await book.write(removeTaxRate, raised);
  expect((await book.document(unissued)).totalCents).toBe(5000);
});

test('issuing freezes both parties and the logo, and the database holds to it', async () => {
  await book.write(saveProfile, { logoPath: 'files/old.png' });
  const id = await book.invoice(customerId, [line(100)]);
  const before = await book.document(id);
  await book.write(saveProfile, { name: 'Renamed', logoPath: 'files/new.png' });
  await book.write(saveCustomer, { id: customerId, name: 'Renamed' });

  await expect(book.write(saveDraft, toDraft(before))).rejects.toThrow('has been issued');
  await expect(book.write(deleteDraft, id)).rejects.toThrow('Only a draft');
  await expect(book.write(updateDocument, id, { taxCents: 1 })).rejects.toThrow('cannot change');
  await expect(book.write((w) => w.db.deleteFrom('documentLines').execute())).rejects.toThrow(
    'cannot change',
  );
  expect(await book.document(id)).toEqual(before);

  await book.write(amendDocument, { id, notes: 'Thanks', dueDate: '2027-04-30' });
  expect(await book.document(id)).toEqual({ ...before, notes: 'Thanks', dueDate: '2027-04-30' });
});

test('a correction voids its original only when it is issued', async () => {
  const jobId = await book.write(saveJob, { customerId, title: 'Tap' });
  const original = await book.invoice(customerId, [line(100)], { jobId });
  const copy = await book.write(correctDocument, original);
  expect(await book.write(correctDocument, original)).toBe(copy);
  expect((await book.document(original)).status).toBe('Unpaid');
  await book.write(issueDocument, copy);
  expect((await book.document(original)).status).toBe('Void');
  expect(await book.document(copy)).toMatchObject({ number: 'INV-0002', status: 'Unpaid', jobId });
  expect((await book.read(readJob, jobId)).billed).toBeTruthy();
});

test('a correction is refused whole if the original has been paid meanwhile', async () => {
  const original = await book.invoice(customerId, [line(100)]);
  const copy = await book.write(correctDocument, original);
  await book.pay(original, 50);
  await expect(book.write(issueDocument, copy)).rejects.toThrow('has payments');
  expect((await book.document(copy)).status).toBe('Draft');
});

test('default dates move to the day of issue', async () => {
  const id = await draft();
  book.device.setClock('2027-04-02T10:00');
  await book.write(issueDocument, id);
  expect(await book.document(id)).toMatchObject({ issueDate: '2027-04-02', dueDate: '2027-04-16' });
});

test.each(['Pacific/Auckland', 'America/Los_Angeles'])(
  'a chosen date does not drift in %s',
  async (zone) => {
    vi.stubEnv('TZ', zone);
    const id = await draft({ issueDate: '2027-03-01' });
    for (let saves = 0; saves < 3; saves += 1)
      await book.write(saveDraft, toDraft(await book.document(id)));
    await book.write(issueDocument, id);
    expect(await book.document(id)).toMatchObject({
      issueDate: '2027-03-01',
      dueDate: '2027-03-15',
    });
  },
);

test('due today is not overdue, though it is tomorrow in UTC', async () => {
  vi.stubEnv('TZ', 'America/Los_Angeles');
  await book.invoice(customerId, [line(100)], { dueDate: '2027-03-10' });
  book.device.setClock('2027-03-11T03:00Z');
  expect((await book.read(readOwed)).overdueCount).toBe(0);
  book.device.setClock('2027-03-11T08:00Z');
  expect((await book.read(readOwed)).overdueCount).toBe(1);
});

test('only unpaid and part-paid invoices are overdue or owed', async () => {
  const past = { issueDate: '2027-01-01' };
  await book.write(voidDocument, await book.invoice(customerId, [line(8000)], past));
  await draft(past);
  await book.quote(customerId, [line(900)], past);
  const partPaid = await book.invoice(customerId, [line(10_000)], past);
  await book.pay(partPaid, 3000);
  expect(await book.read(readOwed)).toEqual({
    count: 1,
    cents: 7000,
    overdueCount: 1,
    overdueCents: 7000,
  });
  expect(await book.read(listDocuments, { type: 'invoice', show: 'Overdue' })).toMatchObject([
    { id: partPaid },
  ]);
});

test('the list pages without gaps, and finds numbers and names', async () => {
  const other = await book.customer('Zoë O’Brien');
  for (let count = 0; count < 45; count += 1)
    await book.invoice(count === 3 ? other : customerId, [line(100)]);
  const first = await book.read(listDocuments, { type: 'invoice' });
  const second = await book.read(listDocuments, { type: 'invoice' }, first.at(-1));
  expect([...first, ...second].map(({ number }) => Number(number.slice(4)))).toEqual(
    Array.from({ length: 45 }, (_, index) => 45 - index),
  );

  const find = async (search) =>
    (await book.read(listDocuments, { type: 'invoice', search })).map(({ number }) => number);
  expect(await find('inv-0012')).toEqual(['INV-0012']);
  expect(await find('12')).toEqual(['INV-0012']);
  expect(await find("zoe o'b")).toEqual(['INV-0004']);
  expect(await find('x%')).toEqual([]);
});

test('an undescribed line is named by its place in the editor, blank lines included', async () => {
  const book = await openBook();
  const lines = [line(100), line(0, null, 1, ''), line(400, null, 1, '')];
  await expect(book.invoice(await book.customer(), lines)).rejects.toThrow('Line 3 needs');
});
