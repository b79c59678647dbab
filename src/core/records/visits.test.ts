import { expect, test } from 'vitest';
import { openBook } from '../../../testing/book';
import { addJob, runOfDays, weekly } from '../../../testing/jobs';
import { readBusyDays } from '../jobs/schedule';
import { storeVisit } from '../jobs/series';
import { setJobStatus } from '../jobs/status';
import { readLooseEnds, setArchived } from './archive';
import { deleteRecord } from './deletion';

/** A weekly round from 3 June, with one later visit opened in advance. */
async function roundOpenedAt(visitNumber: number) {
  const book = await openBook();
  const first = { jobId: await addJob(book, { scheduledOn: '2027-06-03', recurrence: weekly() }) };
  const later = { jobId: await book.write(storeVisit, { ...first, visitNumber }) };
  async function days() {
    const june = runOfDays('2027-06-01', 30);
    const busy = await book.read(readBusyDays, june);
    return june.flatMap((day, index) => Array(busy[day] ?? 0).fill(index + 1));
  }
  return { book, first, later, days };
}

test('deleting the coming visit keeps those up to one that was opened in advance', async () => {
  const { book, first, days } = await roundOpenedAt(4);
  expect(await book.read(readLooseEnds, first)).toEqual({ holdsSeries: false, comesBack: false });
  await book.write(deleteRecord, first);
  expect(await days()).toEqual([10, 17, 24]);
});

test('archiving the coming visit keeps them too, and restoring it doubles none', async () => {
  const { book, first, days } = await roundOpenedAt(4);
  await book.write(setArchived, first, true);
  expect(await days()).toEqual([10, 17, 24]);
  await book.write(setArchived, first, false);
  expect(await days()).toEqual([3, 10, 17, 24]);
});

test('a series carries on past a visit that was archived in advance', async () => {
  const { book, first, later, days } = await roundOpenedAt(2);
  await book.write(setArchived, later, true);
  await book.write(setJobStatus, first.jobId, 'Completed');
  expect(await days()).toEqual([3, 17, 24]);
});

test('deleting a later visit warns that it comes back, and the only one that it ends the series', async () => {
  const { book, first, later, days } = await roundOpenedAt(3);
  expect(await book.read(readLooseEnds, later)).toEqual({ holdsSeries: false, comesBack: true });
  await book.write(deleteRecord, later);
  expect(await days()).toEqual([3, 10, 17, 24]);

  expect(await book.read(readLooseEnds, first)).toEqual({ holdsSeries: true, comesBack: false });
  await book.write(deleteRecord, first);
  expect(await days()).toEqual([]);
});
