import { expect, test } from 'vitest';
import { openBook } from '../../../testing/book';
import { addJob, runOfDays, weekly } from '../../../testing/jobs';
import { shiftDate } from '../base/calendar';
import { readEarlierSites } from './job-form';
import { listCustomerJobs, listJobs } from './job-list';
import { readJob } from './jobs';
import { moveDay, moveVisit } from './moving';
import { readClashes, readDay } from './schedule';

const TODAY = '2027-03-10';
const titles = (jobs: { title: string }[]) => jobs.map((job) => job.title);

test('a day runs in time order, and only overlapping work still to do clashes', async () => {
  const book = await openBook();
  const add = (title, scheduledTime, more = {}) =>
    addJob(book, { title, scheduledOn: TODAY, scheduledTime, ...more });
  await add('Any time', null);
  await add('Straight after', '10:00');
  await add('Projected', '09:30', { scheduledOn: '2027-03-03', recurrence: weekly() });
  const jobId = await add('An hour', '09:00', { lengthMinutes: 60 });
  await add('Done', '10:00', { status: 'Completed' });
  await add('Called off', '10:00', { status: 'Cancelled' });

  const day = await book.read(readDay, TODAY);
  expect(titles(day)).toEqual(['An hour', 'Projected', 'Straight after', 'Done', 'Any time']);
  expect(titles(day.filter((visit) => visit.clashes))).toEqual(['An hour', 'Projected']);
  const longer = { jobId, scheduledOn: TODAY, scheduledTime: '09:00', lengthMinutes: 61 };
  expect(titles(await book.read(readClashes, longer))).toEqual(['Projected', 'Straight after']);

  await book.write(moveDay, TODAY, '2027-03-11');
  expect(titles(await book.read(readDay, TODAY))).toEqual(['Done']);
  expect(await book.read(readDay, '2027-03-11')).toHaveLength(4);
  expect(await book.read(readDay, '2027-03-17')).toMatchObject([
    { title: 'Projected', scheduledTime: '09:30' },
  ]);
});

test('a customer’s jobs run from the latest, in whatever order they were added', async () => {
  const book = await openBook();
  const customerId = await book.customer();
  const add = (scheduledOn: string | null) =>
    addJob(book, { customerId, title: scheduledOn ?? 'Added today', scheduledOn });
  const past = Array.from({ length: 45 }, (_, n) => shiftDate(TODAY, { days: -1 - n }));
  for (const day of ['2027-03-24', null, ...past, '2027-03-17']) await add(day);

  const first = await book.read(listCustomerJobs, customerId);
  const rest = await book.read(listCustomerJobs, customerId, first.at(-1));
  expect(rest).not.toEqual([]);
  expect(titles([...first, ...rest])).toEqual(['2027-03-24', '2027-03-17', 'Added today', ...past]);
});

test('the list is grouped by status, and its pages cross from one group to the next', async () => {
  const book = await openBook();
  const customerId = await book.customer();
  const days = runOfDays('2027-03-01', 45);
  for (const status of ['Completed', 'Scheduled']) {
    for (const day of days)
      await addJob(book, { customerId, status, scheduledOn: day, title: `${status} ${day}` });
  }
  await addJob(book, { customerId, title: 'Undated' });

  const all = await book.read(listJobs, {});
  for (let page = 0; page < 3; page += 1) all.push(...(await book.read(listJobs, {}, all.at(-1))));
  expect(titles(all)).toEqual([
    ...days.map((day) => `Scheduled ${day}`),
    'Undated',
    ...days.map((day) => `Completed ${day}`).reverse(),
  ]);
  expect(await book.read(listJobs, { show: 'Late' })).toEqual(all.slice(0, 9));
  expect(titles(await book.read(listJobs, { show: 'Undated' }))).toEqual(['Undated']);
  expect(titles(await book.read(listJobs, { search: 'unda' }))).toEqual(['Undated']);
  expect(await book.read(listJobs, { search: 'dana' })).toEqual(all.slice(0, 40));
});

test('an enquiry that gets its first date is scheduled', async () => {
  const book = await openBook();
  const jobId = await addJob(book);
  await book.write(moveVisit, { jobId }, { scheduledOn: TODAY, scheduledTime: null });
  expect((await book.read(readJob, jobId)).status).toBe('Scheduled');
});

test('a customer’s own earlier sites are suggested once each, latest first', async () => {
  const book = await openBook();
  const customerId = await book.customer('Lee Sample', { billingAddress: 'Head office' });
  for (const siteAddress of ['Flat 1', 'Flat 2', null, 'Flat 1'])
    await addJob(book, { customerId, siteAddress });
  await addJob(book, { siteAddress: 'Someone else’s' });
  expect(await book.read(readEarlierSites, customerId)).toEqual([
    'Flat 1',
    'Flat 2',
    'Head office',
  ]);
});
