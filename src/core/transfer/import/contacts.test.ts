import { describe, expect, test } from 'vitest';
import { openBook } from '../../../../testing/book';
import { planFile } from '../../../../testing/imports';
import { openBookOnDisk } from '../../../../testing/phones';
import { listSnapshots } from '../../db/snapshots';
import { runImport } from './kinds';

const draftsOf = async (kind, file, options?) =>
  (await planFile(await openBook(), kind, file, options)).entries.map(({ draft }) => draft);

const ANN = { name: 'Ann Lee', phone: '555-010-0100', email: 'ann@example.com' };

test.each([
  'Customer ID,Display Name,First Name,Last Name,Home Number,Mobile Number,Email,Additional Emails\n7,"Lee, Ann",Ann,Lee,555-010-0199,555-010-0100,ann@example.com,b@example.com',
  'Contact Owner,Salutation,First Name,Last Name,Asst. Phone,Phone,Email Opt Out,Email\nBo,Ms,Ann,Lee,555-010-0199,555-010-0100,false,ann@example.com',
  'Email Address,FNAME,LNAME,Phone Number,OPTIN_IP\nann@example.com,Ann,Lee,555-010-0100,10.0.0.1',
  'Name,Given Name,Family Name,Phone 1 - Type,Phone 1 - Value,Phone 2 - Type,Phone 2 - Value,E-mail 1 - Value\nAnn Lee,Ann,Lee,Home,555-010-0199,Mobile,555-010-0100,ann@example.com',
  'Timestamp,What is your name?,Best number to reach you on,Where should we email the quote?\n1/2/2027 9:00,Ann Lee,555-010-0100,ann@example.com',
  'billing_first_name,billing_last_name,shipping_first_name,billing_phone,billing_email\nAnn,Lee,Bo,555-010-0100,ann@example.com',
  'CUSTOMER #|NAME|SURNAME|TEL. NO.|E-MAIL\n12|Ann|Lee|555-010-0100|ann@example.com',
  'Nom;Prénom;Téléphone;Adresse e-mail\nLee;Ann;555-010-0100;ann@example.com',
  'Client,Contact,Email (work)\nAnn Lee,555-010-0100,Ann <ann@example.com>',
  'Name, Phone, Email\r\n"Ann Lee", ="555-010-0100", "mailto:ann@example.com"\n',
  'Customers, March\n\nName;Phone;Email\n;;\nAnn Lee;555-010-0100 (mobile);ann@example.com\nNAME;PHONE;EMAIL\nTotal;1;\nExported by Bo',
  'BEGIN:VCARD\r\nVERSION:3.0\r\nN:Lee;Ann;;;\r\nitem1.TEL;type=CELL;type=VOICE:555-010-0100\r\nEMAIL;type=INTERNET:ann@exa\r\n mple.com\r\nEND:VCARD',
  'BEGIN:VCARD\nVERSION:4.0\nFN:Ann Lee\nTEL;TYPE=fax:555-010-0199\nTEL;VALUE=uri;TYPE="voice,cell":tel:555-010-0100\nEMAIL:ann@example.com\nEND:VCARD',
  'BEGIN:VCARD\rFN;ENCODING=QUOTED-PRINTABLE:Ann= \r=20Lee=\r\rTEL;CELL:555-010-0100\rEMAIL:ann@example.com\rEND:VCARD',
])('finds the one customer in layout %#', async (file) => {
  expect(await draftsOf('customer', file)).toMatchObject([{ ...ANN, company: null }]);
});

test.each([
  [
    'Zip,State,City,Address 2,Address 1',
    '97205,OR,Portland,Apt 2,1 Elm St',
    '1 Elm St\nApt 2\nPortland OR 97205',
  ],
  ['Straße,Hausnummer,Ort,PLZ', 'Ulmenweg,1,Berlin,10115', 'Ulmenweg 1\n10115 Berlin'],
  [
    'Billing Country,Service Address,Town,IP Address',
    'UK,1 York Road,York,10.0.0.1',
    '1 York Road\nYork',
  ],
  ['Address,City,Zip', '"1 Elm St, Salem 97301",Salem,97301', '1 Elm St, Salem 97301'],
  ['Bill to 1,Bill to 2', 'Ann,1 Elm St', '1 Elm St'],
])('puts an address together from %s', async (headings, cells, billingAddress) => {
  expect(await draftsOf('customer', `Name,${headings}\nAnn,${cells}`)).toMatchObject([
    { billingAddress },
  ]);
});

test('keeps in the notes what has no field', async () => {
  const file =
    'Name,Phone,Email,Status,Tags\nAnn,555-0100; 555-0101,a@example.com b@example.com,Warm,"Roof, * starred"';
  expect(await draftsOf('lead', file)).toMatchObject([
    {
      stage: 'New',
      tags: ['Roof'],
      notes: 'Other phones: 555-0101\nOther emails: b@example.com\nStage: Warm',
    },
  ]);
});

test('a file with no headings loses no row, once the user names its columns', async () => {
  const file = 'Ann Lee,555-010-0100,ann@example.com\nBo,555-010-0101,';
  expect((await planFile(await openBook(), 'customer', file)).mapping).toEqual([
    null,
    'phone',
    'email',
  ]);
  expect(await draftsOf('customer', file, { mapping: ['name', 'phone', 'email'] })).toMatchObject([
    ANN,
    { name: 'Bo' },
  ]);
});

test('gives each skipped row its number and reason', async () => {
  const file = [
    'Name,Phone,Email',
    '"Ann\nLee",n/a,none',
    'Bo,,bo@',
    '',
    'Cy,4.47701E+11,',
    'Lee, Di,555-0100,di@example.com',
    '#REF!,555-0101,',
  ];
  const { entries, skipped } = await planFile(await openBook(), 'customer', file.join('\n'));
  expect(entries).toMatchObject([{ row: 2, draft: { phone: null, email: null } }]);
  expect(skipped).toEqual([
    { row: 3, why: '“bo@”: Enter an email like name@example.com.' },
    { row: 5, why: expect.stringContaining('rounded this number') },
    { row: 6, why: expect.stringContaining('more cells') },
    { row: 7, why: expect.stringContaining('does not read as a name') },
  ]);
});

describe('an import', () => {
  const FILE = 'Name,Email\nAnn,ANN@example.com\nBo,bo@example.com\nBob,bo@example.com';
  const namesIn = async (book) =>
    (
      await book.read(({ db }) => db.selectFrom('customers').select('name').orderBy('id').execute())
    ).map(({ name }) => name);

  test.each([
    [false, ['Ann Lee', 'Bo']],
    [true, ['Ann Lee', 'Ann', 'Bo', 'Bob']],
  ])('lists duplicates, and includes them only when asked: %s', async (withDuplicates, names) => {
    const book = await openBookOnDisk();
    await book.customer(ANN.name, ANN);
    const plan = await planFile(book, 'customer', FILE);
    expect(plan.entries.map(({ duplicate }) => duplicate)).toEqual([
      'Same email as customer Ann Lee',
      undefined,
      'Same email as row 3',
    ]);
    await runImport(book.device, book, plan, { withDuplicates });
    expect(await namesIn(book)).toEqual(names);
    expect(await listSnapshots(book.device.files)).toMatchObject([{ reason: 'import' }]);
  });
});
