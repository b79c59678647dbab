import { describe, expect, test } from 'vitest';
import { openBook } from '../../../../testing/book';
import { planFile } from '../../../../testing/imports';
import { parseDate, parseTime } from './dates';

test.each([
  '2027-02-04',
  '2027/2/4',
  '20270204',
  '04/02/2027',
  '4.2.27',
  '04-02-2027 14:30',
  '4 Feb 2027',
  '4-Feb-27',
  'Thursday, February 4th, 2027 at 2 pm',
  '4 février 2027',
  '2027-02-04T00:00:00Z',
  '2027-02-04T09:30:00',
  '46422',
])('%s is 4 February', (text) => {
  expect(parseDate(text, 'dayFirst')).toBe('2027-02-04');
});

test.each(['31/02/2027', '4/2', 'soon', 'Feb 2027', '2027-13-40T09:00Z'])(
  '%s is no date',
  (text) => {
    expect(parseDate(text, 'dayFirst')).toBeNull();
  },
);

test('reads times as people write them', () => {
  const times = ['9:05', '2pm', '2.30 p.m.', '12:15 AM', '14h30', '0830', '25:00', 'morning'];
  expect(times.map(parseTime)).toEqual([
    '09:05',
    '14:00',
    '14:30',
    '00:15',
    '14:30',
    '08:30',
    null,
    null,
  ]);
});

describe('a column settles its own convention', () => {
  const planJobs = async (dates: string[], choices?) =>
    planFile(
      await openBook(),
      'job',
      ['Customer,Job,Date', ...dates.map((date) => `Ann,Mow,${date}`)].join('\n'),
      choices,
    );
  const planLeads = async (values: string[], choices?) =>
    planFile(
      await openBook(),
      'lead',
      ['Name;Phone;Value', ...values.map((value) => `Ann;555-0100;${value}`)].join('\n'),
      choices,
    );
  const datesOf = (plan) => plan.entries.map(({ draft }) => draft.job.scheduledOn);
  const centsOf = (plan) => plan.entries.map(({ draft }) => draft.estValueCents);

  test('for day and month', async () => {
    const plan = await planJobs(['04/02/2027', '25/02/2027', '31/02/2027']);
    expect(datesOf(plan)).toEqual(['2027-02-04', '2027-02-25']);
    expect(plan).toMatchObject({
      needsAnswer: false,
      skipped: [{ row: 4, why: 'Date “31/02/2027”: This is not a real date.' }],
    });
    expect(datesOf(await planJobs(['04/02/2027', '02/25/2027']))).toEqual([
      '2027-04-02',
      '2027-02-25',
    ]);
  });

  test('for the decimal mark', async () => {
    expect(centsOf(await planLeads(['1840,50', '1.250', '€ 80,-']))).toEqual([
      184_050, 125_000, 8000,
    ]);
    expect(await planLeads(['$1,250', '800'])).toMatchObject({ needsAnswer: false });
  });

  test('or else nothing is saved until the user has said', async () => {
    const open = await planJobs(['03/03/2027', '04/02/2027']);
    expect(open.doubts.dateOrder).toBe('04/02/2027');
    await expect((await openBook()).write(open.save, false)).rejects.toThrow('First say how');
    expect((await planJobs(['25/02/2027', '02/25/2027'])).needsAnswer).toBe(true);
    expect(datesOf(await planJobs(['04/02/2027'], { dateOrder: 'monthFirst' }))).toEqual([
      '2027-04-02',
    ]);
    expect((await planLeads(['1.250', '80'])).doubts.decimalMark).toBe('1.250');
    expect(centsOf(await planLeads(['1.250'], { decimalMark: ',' }))).toEqual([125_000]);
  });
});

test.each([
  'Name,Client,Start time\nMow,Ann,2027-03-15 9:30 AM',
  'Day,Date,Time,Customer name,Service\nMonday,15 Mar 2027,9:30,Ann,Mow',
])('reads a job from %j', async (file) => {
  const job = { title: 'Mow', scheduledOn: '2027-03-15', scheduledTime: '09:30' };
  expect((await planFile(await openBook(), 'job', file)).entries).toMatchObject([
    { draft: { job, customer: { name: 'Ann' } } },
  ]);
});

test('jobs find their customer or add one, and finished ones are not left to invoice', async () => {
  const book = await openBook();
  await book.customer('Ann Lee', { email: 'ann@example.com' });
  const file = `Job #,Client,Client email,Job description,Scheduled start,Job status,Frequency,Total ($)
1,A. Lee,ann@example.com,Mow,2027-03-15 09:30,Booked,Fortnightly,45
2,Bo,,Hedge,2027-01-05 00:00,Paid,Weekly,
3,bo,,Fence,,On hold,,
4,,,Gate,,,,`;
  const plan = await planFile(book, 'job', file);
  await book.write(plan.save, false);
  const jobs = await book.read(({ db }) =>
    db
      .selectFrom('jobs')
      .innerJoin('customers as c', 'c.id', 'customerId')
      .selectAll('jobs')
      .select('c.name')
      .orderBy('jobs.id')
      .execute(),
  );
  expect(jobs).toMatchObject([
    {
      name: 'Ann Lee',
      title: 'Mow',
      status: 'Scheduled',
      scheduledTime: '09:30',
      plan: expect.stringContaining('"interval":2'),
    },
    { name: 'Bo', status: 'Completed', scheduledTime: null, billed: 1, plan: null },
    { customerId: jobs[1].customerId, status: 'Enquiry', notes: 'Status: On hold' },
  ]);
  expect(plan.entries[0].draft.job.lines).toMatchObject([{ unitCents: 4500, taxRateId: book.tax }]);
  expect(plan.skipped).toEqual([{ row: 5, why: 'A job needs a customer’s name.' }]);
  expect(
    (await planFile(book, 'job', file)).entries.filter(({ duplicate }) => duplicate),
  ).toHaveLength(3);
});

test('prices take the selling price and a known rate, and a duplicate replaces its price', async () => {
  const book = await openBook();
  const file = `ItemCode,ItemName,PurchasesUnitPrice,SalesUnitPrice,SalesTaxRate
A,Tap,5,12.50,GST 10%
B,Permit,,20,No
C,Pipe,,3,20%
D,Seal,,,
E,TAP,,13,Yes`;
  const plan = await planFile(book, 'price', file);
  await book.write(plan.save, true);
  expect(
    await book.read(({ db }) => db.selectFrom('priceItems').selectAll().orderBy('id').execute()),
  ).toMatchObject([
    { description: 'TAP', unitCents: 1300, taxRateId: book.tax },
    { description: 'Permit', unitCents: 2000, taxRateId: null },
  ]);
  expect(plan.skipped.map(({ row }) => row)).toEqual([4, 5]);
  const inclusive = await planFile(book, 'price', 'Product/Service,Price (inc. VAT)\nCall-out,60');
  expect(inclusive.entries).toMatchObject([{ draft: { pricesIncludeTax: true } }]);
});
