import { expect, test } from 'vitest';
import { openBook } from '../../../testing/book';
import { convertLead } from '../billing/lead-conversion';
import { setArchived } from '../records/archive';
import { mergeContacts } from '../records/merge';
import { describeMatch, duplicateKeys, matchingFields } from './duplicate-keys';
import { listDuplicatePairs, markDifferent } from './duplicate-pairs';
import { findDuplicates, findDuplicatesOfEach, findNewDuplicates } from './duplicates';
import { saveLead } from './leads';

test.each([
  ['email', 'User@Example.com', ' user@example.COM', true],
  ['phone', '+44 7700 900123', '07700-900123', true],
  ['phone', '+44 (0)20 7946 0018', '020 7946 0018 ext. 12', true],
  ['phone', '202 555 0143 (x7)', '202.555.0143', true],
  ['phone', '555 0100', '٥٥٥٠١٠٠', true],
  ['phone', '555 0100', '202 555 0100', false],
  ['phone', '12345', '12345', false],
  ['name', '  DANA  sample ', 'Dana Sample', true],
  ['name', 'Jose\u0301', 'JOSÉ', true],
  ['name', 'Straße', 'STRASSE', true],
  ['name', 'ΝΊΚΟΣ', 'Νίκος', true],
  ['name', 'İLKER IŞIK', 'ilker ışık', true],
  ['name', 'José', 'Jose', false],
  ['email', ' ', '', false],
])('%s “%s” against “%s” matches: %s', (field, a, b, matches) => {
  const fields = matchingFields(duplicateKeys({ [field]: a }), duplicateKeys({ [field]: b }));
  expect(fields).toEqual(matches ? [field] : []);
});

test('the check spans leads and customers, names the fields and includes the archived', async () => {
  const book = await openBook();
  const customerId = await book.customer('Dana Sample');
  await book.write(setArchived, { customerId }, true);
  const dana = { name: 'dana sample', phone: '555 0100', email: 'dana@example.com' };
  await book.write(saveLead, dana);

  const matches = await book.read(findDuplicates, dana);
  expect(matches.map((match) => [match.kind, match.archived, describeMatch(match.fields)])).toEqual(
    [
      ['lead', 0, 'Same email, phone and name'],
      ['customer', 1, 'Same name'],
    ],
  );
  const batch = [dana, { name: 'Nobody' }].map(duplicateKeys);
  expect(await book.read(findDuplicatesOfEach, batch)).toEqual([matches, []]);
});

test('a record does not match itself, its converted pair or one that was merged away', async () => {
  const book = await openBook();
  const dana = { name: 'Dana Sample', phone: '555 0100' };
  const leadId = await book.write(saveLead, dana);
  const customerId = await book.write(convertLead, leadId);
  const copy = await book.customer('Dana Sample');
  await book.write(
    mergeContacts,
    { kind: 'customer', id: customerId },
    { kind: 'customer', id: copy },
  );

  expect(await book.read(findDuplicates, { ...dana, id: leadId })).toEqual([]);
  expect(await book.read(findDuplicates, { ...dana, id: customerId })).toEqual([]);
  expect(await book.read(findDuplicates, dana)).toMatchObject([{ id: customerId }]);
  expect(await book.read(listDuplicatePairs)).toEqual([]);
});

test('saved duplicates pair with the oldest, once each, across pages', async () => {
  const book = await openBook();
  const oldest = await book.customer('Dana Sample', { phone: '555 0100' });
  for (let copy = 0; copy < 45; copy += 1)
    await book.write(saveLead, { name: 'Dana Sample', phone: '555 0100' });

  const first = await book.read(listDuplicatePairs);
  const pairs = [...first, ...(await book.read(listDuplicatePairs, undefined, first.at(-1)))];
  expect([first.length, pairs.length, new Set(pairs.map(({ newer }) => newer.id)).size]).toEqual([
    40, 45, 45,
  ]);
  expect(pairs.every(({ older }) => older.id === oldest)).toBe(true);
  expect(await book.read(listDuplicatePairs, ['email'])).toEqual([]);
});

test('two people marked as different leave the list, and uncover the next match', async () => {
  const book = await openBook();
  const father = { kind: 'customer', id: await book.customer('Sam Sample') };
  const son = { kind: 'customer', id: await book.customer('Sam Sample') };
  const enquiry = {
    kind: 'lead',
    id: await book.write(saveLead, { name: 'Sam Sample', phone: '555 0100' }),
  };
  await book.write(markDifferent, father, son);
  await book.write(markDifferent, enquiry, father);
  expect(await book.read(listDuplicatePairs)).toMatchObject([{ older: son, newer: enquiry }]);
  await book.write(markDifferent, son, enquiry);
  expect(await book.read(listDuplicatePairs)).toEqual([]);
});

test('an edit is warned only of matches on what it changed', async () => {
  const book = await openBook();
  await book.customer('Lee Sample', { email: 'lee@example.com' });
  const before = { id: await book.customer('Lee Sample'), name: 'Lee Sample' };
  const matches = (change) => book.read(findNewDuplicates, { ...before, ...change }, before);
  expect(await matches({ phone: '555 0101' })).toEqual([]);
  expect(await matches({ email: 'lee@example.com' })).toHaveLength(1);
});
