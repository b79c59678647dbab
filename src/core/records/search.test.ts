import { beforeAll, expect, test } from 'vitest';
import { line, openBook, type Book } from '../../../testing/book';
import { saveLead } from '../contacts/leads';
import { saveJob } from '../jobs/jobs';
import { setArchived } from './archive';
import { searchEverything } from './search';

let book: Book;

beforeAll(async () => {
  book = await openBook();
  const customerId = await book.customer('Zoë O’Müller', {
    company: 'Alder Lettings',
    phone: '+44 7700 900123',
    email: 'zoe.office@example.com',
    billingAddress: '84 Wharf Street',
  });
  await book.write(saveLead, { name: 'Дмитрий', phone: '555 0777', address: '9 Wharf Lane' });
  await book.write(saveJob, { customerId, title: 'Replace boiler', siteAddress: 'Wharf Mill' });
  for (let count = 0; count < 12; count += 1) await book.invoice(customerId, [line(100)]);
  await book.write(setArchived, { customerId: await book.customer('Zoe Archived') }, true);
});

test.each([
  ['ZOE', ['Zoë O’Müller']],
  ["o'mull zo", ['Zoë O’Müller']],
  ['lett', ['Zoë O’Müller']],
  ['07700 900', ['Zoë O’Müller']],
  ['office@example', ['Zoë O’Müller']],
  ['дми', ['Дмитрий']],
  ['0777', ['Дмитрий']],
  ['wharf', ['Zoë O’Müller', 'Дмитрий', 'Replace boiler']],
  ['INV-0012', ['INV-0012']],
  ['inv 1', ['INV-0001', 'INV-0010']],
  ['zoe boiler', []],
  ['%', []],
  ["'; drop table leads", []],
])('“%s” finds %j', async (text, expected) => {
  const { records, documents } = await book.read(searchEverything, text, 2);
  expect([...records.map(({ name }) => name), ...documents.map(({ number }) => number)]).toEqual(
    expected,
  );
});
