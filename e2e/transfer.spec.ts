import { readFileSync } from 'node:fs';
import { expect, test } from './support/app';

const csv = (content: string | Buffer) => ({
  name: 'list.csv',
  mimeType: 'text/csv',
  buffer: Buffer.from(content),
});

test('imports a Windows contact list and a job sheet, then exports them', async ({ app }) => {
  await app.seed((book) => book.customer('Zoë Quennelby'));
  await app.open('/settings');
  await app.tap(/^Import/);
  await app.pick(/^Customers/, csv('PK\x03\x04'));
  await app.sees(/save it as CSV/);
  await app.tap('OK');

  await app.pick(
    /^Customers/,
    csv(readFileSync('src/core/transfer/import/fixtures/outlook-desktop.csv')),
  );
  await app.tap('Windows (Western)');
  await app.sees(
    'Siobhán O’Tarrelly',
    'Same name as customer Zoë Quennelby',
    'Row 5',
    'There is no name or company.',
  );
  await app.tap('Import these too', 'Import 5 customers');
  await app.sees('5 customers imported');

  await app.tap('Import another file');
  await app.pick(
    /^Leads/,
    csv(readFileSync('src/core/transfer/import/fixtures/android-vcard21.vcf')),
  );
  await app.control(/^Import \d leads$/).waitFor();
  await app.tap('Back');
  await app.pick(/^Prices/, csv('Item,Price\nGutter guard,12.50'));
  await app.tap('Import 1 price', 'Import another file');
  await app.pick(/^Campaigns/, csv('Name,Channel\nSpring flyers,Print'));
  await app.tap('Import 1 campaign', 'Import another file');
  await app.pick(/^Jobs/, csv('Client,Wanted,Date\nBjörn Hallowmere,=Clear gutters,04/05/2027'));
  await app.tap('Day first', 'Columns', /^Wanted/, 'Title', 'Rows');
  await app.sees('Björn Hallowmere · May 4, 2027');
  await app.tap('Import 1 job', 'See jobs', 'Home', 'Settings', /^Export/);

  const jobs = await app.shared('Jobs');
  expect(jobs.name).toBe('Jobs 2027-03-10.csv');
  expect(String(jobs.bytes)).toMatch(/,'=Clear gutters,Björn Hallowmere,.*,2027-05-04,/);
  const everything = await app.shared('Export everything');
  expect(everything.name).toBe('Sample Plumbing CSV 2027-03-10.zip');
  expect(String(everything.bytes)).toContain('Café Marrowfield');
});
