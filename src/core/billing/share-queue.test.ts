import { expect, test } from 'vitest';
import { line, openBook } from '../../../testing/book';
import { addJob } from '../../../testing/jobs';
import { draftAllInvoices, issueAllInvoices, readRunInvoices } from './invoice-runs';
import { countToShare, listToShare, setToShare } from './share-queue';
import { voidDocument } from './voiding';

test('a run’s invoices wait to be shared until each is ticked off or voided', async () => {
  const book = await openBook();
  for (const name of ['ann', 'bo', 'cy']) {
    const customerId = await book.customer(name, { email: `${name}@example.com` });
    await addJob(book, { customerId, status: 'Completed', lines: [line(5000)] });
  }
  await draftAllInvoices(book, {});
  await issueAllInvoices(book, (await book.read(readRunInvoices, {})).invoices);
  expect(await book.read(countToShare)).toBe(3);

  const [shared, voided] = await book.read(listToShare);
  await book.write(setToShare, [shared.id], false);
  await book.write(voidDocument, voided.id);
  expect(await book.read(listToShare)).toMatchObject([
    { number: 'INV-0003', email: 'cy@example.com', phone: null },
  ]);
});
