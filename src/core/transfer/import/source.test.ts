import * as fc from 'fast-check';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test, vi } from 'vitest';
import { openBook } from '../../../../testing/book';
import { nodeDevice } from '../../../../testing/node-device';
import { temporaryFolder } from '../../../../testing/phones';
import { attempt, Refusal } from '../../base/refusal';
import { planImport } from './kinds';
import { ENCODINGS, readPicked, readTable } from './source';

const names = (count: number) => Buffer.from(`Name\n${'Ann\n'.repeat(count)}`);

test.each([
  [names(5001), 'the limit is 5,000'],
  [names(0), 'no rows'],
  [Buffer.from('PK\x03\x04…'), 'save it as CSV'],
  [Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'save it as CSV'],
  [Buffer.from('%PDF-1.7'), 'PDF or a picture'],
  [Buffer.from('Name,Notes\nAnn,ok\nBo,"6 inch\nCy,ok'), 'Row 3 has a quotation mark'],
  [Buffer.from('BEGIN:VCARD\nFN:Ann\nEND:VCARD\nBEGIN:VCARD\nFN:B'), 'Card 2 is cut short'],
])('refuses file %# whole', (bytes, message) => {
  expect(() => readTable(bytes)).toThrow(message);
});

test('takes exactly 5,000 rows', () => {
  expect(readTable(names(5000)).rows).toHaveLength(5000);
});

test('refuses a file over 20 MB without reading it', async () => {
  const device = nodeDevice({ folder: temporaryFolder() });
  const file = join(device.folder, 'large.csv');
  writeFileSync(file, Buffer.alloc(20 * 2 ** 20 + 1));
  const read = vi.spyOn(device.files, 'readBytes');
  await expect(readPicked(device, file)).rejects.toThrow('larger than 20 MB');
  expect(read).not.toHaveBeenCalled();
});

test('never guesses an encoding, and can use each one that it offers', () => {
  const windows = Buffer.from('Name\nZoë', 'latin1');
  expect(readTable(windows)).toBe('garbled');
  expect(readTable(windows, 'windows-1252').rows[0].cells).toEqual(['Zoë']);
  const card = Buffer.from('BEGIN:VCARD\nFN;ENCODING=QUOTED-PRINTABLE:Zo=EB\nEND:VCARD');
  expect(readTable(card)).toBe('garbled');
  expect(readTable(card, 'windows-1252').rows[0].cells[0]).toBe('Zoë');
  for (const encoding of Object.keys(ENCODINGS)) {
    const bytes = Buffer.from('Name\nAnn', encoding === 'utf-16le' ? encoding : 'ascii');
    expect(readTable(bytes, encoding).rows[0].cells).toEqual(['Ann']);
  }
});

test('whatever the cells hold, each row is either saved or given a reason', async () => {
  const headings = 'Name,Title,Phone,Email,Address,Value,Date,Time,Repeats,Tags,Campaign,Tax';
  const likely = [
    '',
    '',
    '',
    '',
    'Ann',
    '555-0100',
    '-5',
    '1.250',
    '2027-02-04',
    '9:30',
    'every 99 weeks',
  ];
  const cell = fc.oneof(
    { arbitrary: fc.constantFrom(...likely), weight: 6 },
    fc.string({ unit: 'grapheme' }),
  );
  const row = fc
    .array(cell, { maxLength: 13 })
    .map((cells) => cells.map((text) => `"${text.replaceAll('"', '""')}"`).join());
  const book = await openBook();
  const kinds = fc.constantFrom('customer', 'lead', 'job', 'campaign', 'price');
  await fc.assert(
    fc.asyncProperty(kinds, fc.array(row), async (kind, rows) => {
      const table = attempt(() => readTable(Buffer.from([headings, ...rows].join('\n'))));
      fc.pre(!(table instanceof Refusal) && table !== 'garbled');
      const plan = await book.read(planImport, kind, table, {
        dateOrder: 'dayFirst',
        decimalMark: '.',
      });
      expect((await book.write(plan.save, true)) + plan.skipped.length).toBe(table.rows.length);
    }),
    { seed: 6, numRuns: 300 },
  );
});
