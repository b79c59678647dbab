import * as fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test, vi } from 'vitest';
import { readEveryRow } from '../../../../testing/contents';
import { fillBook } from '../../../../testing/full-book';
import { planFile } from '../../../../testing/imports';
import { addJob } from '../../../../testing/jobs';
import { nodeDevice } from '../../../../testing/node-device';
import { openBookOnDisk, temporaryFolder } from '../../../../testing/phones';
import { convertLead } from '../../billing/lead-conversion';
import { saveLead } from '../../contacts/leads';
import { openStore } from '../../db/store';
import { setArchived } from '../../records/archive';
import { csvLines, decimal } from '../csv';
import { shareAllSheets, shareSheet } from './export';
import { SHEETS } from './sheets';

/** Worked out from other tables, or about the app rather than the business. */
const NOT_RECORDS = ['searchWords', 'stageTotals', 'cameraTarget'];
/** Shown as a Tags column on each record. */
const AS_COLUMNS = ['tagLinks'];

async function exported(book, name: string): Promise<Buffer> {
  const share = vi.spyOn(book.device, 'share');
  await shareSheet(
    book.device,
    book,
    SHEETS.find((sheet) => sheet.name === name),
  );
  return book.device.files.readBytes(share.mock.lastCall[0]);
}

const rowsOf = async (book, name: string) =>
  Papa.parse(String(await exported(book, name)), { header: true, skipEmptyLines: true }).data;

test('every table of the live schema is exported', async () => {
  const tables = Object.keys(await (await openBookOnDisk()).read(readEveryRow));
  const covered = [...SHEETS.map(({ table }) => table), ...NOT_RECORDS, ...AS_COLUMNS];
  expect(tables.filter((table) => !covered.includes(table))).toEqual([]);
});

test('a full book fills every sheet, and they share as one zip', async () => {
  const book = await openBookOnDisk();
  await fillBook(book);
  for (const { name } of SHEETS) expect(await rowsOf(book, name), name).not.toEqual([]);
  await shareAllSheets(book.device, book);
  const [archive] = book.device.share.mock.lastCall;
  expect(archive).toMatch(/Sample Plumbing CSV 2027-03-10\.zip$/);
  expect(await book.device.zip.list(archive)).toHaveLength(SHEETS.length);
});

test('an accountant gets names beside ids, ISO dates and the amounts that were printed', async () => {
  const book = await openBookOnDisk();
  const customerId = await book.customer();
  const half = { description: 'Pipe', quantityMilli: 500, unitCents: 1025, taxRateId: book.tax };
  await book.pay(await book.invoice(customerId, [half, half, half]), 1000);
  const about = { Customer: 'Dana Sample', 'Customer ID': customerId, Date: '2027-03-10' };
  expect(await rowsOf(book, 'Invoices')).toMatchObject([
    {
      ...about,
      Number: 'INV-0001',
      Status: 'Part paid',
      Net: '15.39',
      Tax: '1.54',
      Balance: '6.93',
    },
  ]);
  expect(await rowsOf(book, 'Document lines')).toMatchObject(
    Array(3).fill({ ...about, Document: 'INV-0001', Quantity: '0.5', Amount: '5.13' }),
  );
  expect((await exported(book, 'Payments')).toString('hex', 0, 3)).toBe('efbbbf');
});

test('no column of any sheet scans a table for each row', async () => {
  const device = nodeDevice({ folder: temporaryFolder() });
  const connection = await device.database.open();
  device.database.open = async () => connection;
  const query = vi.spyOn(connection, 'query');
  const book = { device, ...(await openStore(device)) };
  await shareAllSheets(device, book);

  const pages = query.mock.calls.filter(([sql]) => sql.includes(' as c0'));
  expect(pages.length).toBeGreaterThanOrEqual(SHEETS.length);
  for (const [sql, parameters] of pages) {
    const { rows } = await connection.query(`explain query plan ${sql}`, parameters);
    const scans = rows.filter(({ detail }) =>
      /^SCAN (?!(t|profile|json_each)\b)|B-TREE FOR ORDER BY/.test(detail),
    );
    expect(scans, sql).toEqual([]);
  }
});

test('formulas stay text, and negative amounts stay numbers', () => {
  expect(csvLines([['=1+1', '+44 20', '-x', '@a', 'a;=b', decimal(-4750, 2), null]])).toBe(
    `'=1+1,'+44 20,'-x,'@a,"a;=b",-47.50,\r\n`,
  );
});

/** Ids are new, and these columns come from records that are not imported. */
const NOT_CARRIED = /^ID$|(Customer|Campaign|Job|Series|Converted to) ID|Balance|Invoiced/;

/** Imports the first sheet named for each kind, and compares all that are named. */
async function expectRoundTrip(book, sheets: Record<string, string[]>) {
  const fresh = await openBookOnDisk({ now: '2028-01-01T09:00' });
  const carried = async (from, name) =>
    (await rowsOf(from, name)).map((row) =>
      Object.entries(row).filter(
        ([heading]) => heading !== 'Updated' && !NOT_CARRIED.test(heading),
      ),
    );
  for (const [kind, names] of Object.entries(sheets)) {
    const plan = await planFile(fresh, kind, await exported(book, names[0]));
    expect(plan.skipped).toEqual([]);
    await fresh.write(plan.save, true);
    for (const name of names) expect(await carried(fresh, name)).toEqual(await carried(book, name));
  }
}

test('export then import returns the same records', async () => {
  const book = await openBookOnDisk();
  const { leadId, jobId } = await fillBook(book);
  await book.customer('Total', {
    phone: '+44 20 7946 0000, ask for Sam / 020 7946 0001',
    taxRateId: book.tax,
    notes: 'n/a',
  });
  await book.write(
    convertLead,
    await book.write(saveLead, { name: 'Won Sample', phone: '555 0177' }),
  );
  await book.write(setArchived, { leadId }, true);
  await book.write(setArchived, { jobId }, true);
  await expectRoundTrip(book, {
    campaign: ['Campaigns'],
    customer: ['Customers'],
    lead: ['Leads'],
    job: ['Jobs', 'Job lines'],
    price: ['Price list'],
  });
});

test('any text survives the round trip, over several pages', async () => {
  const book = await openBookOnDisk();
  const awkward = fc.constantFrom(...`'"=+-@,;|\t\n aé😀`, '="1"', 'Total ', '# ', ' | ');
  const texts = await fc.sample(
    fc.string({ unit: awkward, minLength: 1 }).filter((text) => text.trim() !== ''),
    { seed: 6, numRuns: 600 },
  );
  for (const text of texts)
    await book.customer(text, { company: text, billingAddress: text, notes: text });
  const lines = texts.slice(0, 100).map((description, index) => ({
    description,
    quantityMilli: 1 + index * 125,
    unitCents: index * 12345,
    taxRateId: index % 2 ? book.tax : null,
  }));
  await addJob(book, { customerId: await book.customer(), lines, pricesIncludeTax: true });
  await expectRoundTrip(book, { customer: ['Customers'], job: ['Jobs', 'Job lines'] });
});
