import { writeFileSync } from 'node:fs';
import { openStore } from '../src/core/db/store';
import { line, openBook } from '../testing/book';
import { backUp, contentsOf, onDisk, restoreFrom } from '../testing/contents';
import { fillBook } from '../testing/full-book';
import { nodeDevice } from '../testing/node-device';
import { expect, test } from './support/app';
import { restoreAtWelcome, zipFile } from './support/data';

test('check 11: a deleted customer returns from a downloaded backup, and a snapshot undoes that', async ({
  app,
}) => {
  await app.seed((book) => book.customer('Dana Sample'), { now: '2027-03-01T09:00' });
  await app.open();
  await app.sees('Your last 9 days of work are only on this phone.');
  const backup = await app.shared('Back up', 'Back up now', 'Share');
  expect(backup.name).toMatch(/^Sample Plumbing backup 2027-03-10 \d{6}\.zip$/);
  // The share may have been cancelled, so Home asks until the owner says that the file arrived.
  await app.shared('Back', 'Back up', 'Back up now', 'Share');
  await app.tap('Yes, it arrived');
  await app.sees('Owed to you');
  await expect(app.control('Back up')).toHaveCount(0);

  await app.tap('Customers', /Dana Sample/, 'More actions', /^Delete/, /^Delete/);
  await app.sees('No customers yet');
  await app.open('/settings');
  await app.tap(/^Restore/);
  await app.pick('Choose a backup file', zipFile(backup.bytes.subarray(0, 5000)));
  await app.sees(/is cut short/);
  await app.tap('OK');
  await app.pick('Choose a backup file', zipFile(backup.bytes));
  await app.sees('1 customer', 'No records');
  await app.tap('Replace and restore', 'Done', 'Customers');
  await app.sees('Dana Sample');

  await app.open('/settings/restore');
  await app.tap(/Before a restore/);
  await app.sees('Restore this snapshot?');
  await app.tap('Back', /Before a restore/, 'Replace and restore', 'Done', 'Customers');
  await app.sees('No customers yet');
});

test('a new phone restores from onboarding, and its own backup is the same book', async ({
  app,
}, info) => {
  const old = await openBook({ folder: info.outputPath('old') });
  await fillBook(old);
  await app.open();
  await app.fill({ 'Business name': 'Half typed' });
  await restoreAtWelcome(app, await backUp(old.device));
  await app.seesFact('Invoice', 'INV-0004');
  await app.tap('Raise the next numbers', 'Back', 'Done', 'Settings', /^Backup/);
  const { bytes } = await app.shared('Back up now', 'Save to a folder');
  await app.sees('Backup saved');

  writeFileSync(info.outputPath('backup.zip'), bytes);
  const device = nodeDevice(onDisk(info.outputDir));
  const store = await openStore(device);
  await restoreFrom(device, store, info.outputPath('backup.zip'));
  expect(await contentsOf(device, store)).toEqual(await contentsOf(old.device, old));
});

test('a failed start sets the records aside and offers Restore', async ({ app, page }, info) => {
  const backup = await app.seed(
    async (book) => {
      await book.invoice(await book.customer(), [line(5000)]);
      const file = await backUp(book.device);
      await book.write(({ db }) => db.schema.dropTable('profile').execute());
      return file;
    },
    { folder: info.outputPath('phone') },
  );
  await page.goto('/');
  await app.tap('Retry', 'Restore', 'Set aside and restore');
  await app.sees('Your records would not open');
  await restoreAtWelcome(app, backup);
  await app.tap('Done');
  await app.sees('$50.00');
  app.errors.splice(0).forEach((error) => expect(error).toContain('no such table'));
});
