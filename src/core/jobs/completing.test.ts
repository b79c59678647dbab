import { expect, test } from 'vitest';
import { openBook } from '../../../testing/book';
import { addJob, weekly } from '../../../testing/jobs';
import { completeVisits, isDue, restoreStatuses } from './completing';
import { readDay } from './schedule';

const TODAY = '2027-03-10';

test('a day is completed at once and undone, and each series keeps one next visit', async () => {
  const book = await openBook();
  await addJob(book, { scheduledOn: TODAY, status: 'InProgress' });
  await addJob(book, { scheduledOn: TODAY, status: 'Quoted' });
  await addJob(book, { scheduledOn: '2027-03-03', recurrence: weekly() });
  const statusesOn = async (day: string) =>
    (await book.read(readDay, day)).map((visit) => visit.status);

  const due = (await book.read(readDay, TODAY)).filter((visit) => isDue(visit, TODAY));
  const before = await book.write(completeVisits, due);
  expect(await statusesOn(TODAY)).toEqual(['Completed', 'Quoted', 'Completed']);
  expect(await statusesOn('2027-03-03')).toEqual(['Scheduled']);

  await book.write(restoreStatuses, before);
  expect(await statusesOn(TODAY)).toEqual(['InProgress', 'Quoted', 'Scheduled']);
  expect(await statusesOn('2027-03-17')).toEqual(['Scheduled']);
});

test('a job with no date, or a later one, is not due', () => {
  for (const scheduledOn of [null, '2027-03-11'])
    expect(isDue({ status: 'Scheduled', scheduledOn }, TODAY)).toBe(false);
});
