import * as fc from 'fast-check';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { line, openBook, type Book } from '../../../testing/book';
import { addJob, monthly, runOfDays, weekly } from '../../../testing/jobs';
import { shiftDate } from '../base/calendar';
import { readTagsOf, setTags } from '../tags/tag-links';
import { endSeries, skipVisit } from './cancelling';
import { readJobToEdit } from './job-form';
import { updateJob } from './job-rows';
import { readJobView } from './job-view';
import { readJob, saveJob, type JobInput } from './jobs';
import { moveDay, moveVisit } from './moving';
import { readBusyDays, readDay } from './schedule';
import { storeVisit } from './series';
import { setJobStatus } from './status';
import { removeJobs } from './upkeep';

afterEach(() => vi.unstubAllEnvs());

const stored = (book: Book) =>
  book.read((r) => r.db.selectFrom('jobs').selectAll().orderBy('visitNumber').execute());
const scheduled = async (book: Book) =>
  (await stored(book)).filter((job) => job.status === 'Scheduled');
const at = (scheduledOn: string, scheduledTime: string | null = null) => ({
  scheduledOn,
  scheduledTime,
});

/** Completes the open visit, and gives the one that follows. */
async function completeNext(book: Book) {
  await book.write(setJobStatus, (await scheduled(book))[0].id, 'Completed');
  return (await scheduled(book))[0];
}

async function edit(book: Book, id: string, changes: JobInput) {
  await book.write(saveJob, { ...(await book.read(readJobToEdit, { id })), ...changes });
}

/** A weekly round from Thursday 3 June, and its days on June's calendar, once for each visit. */
async function juneRound(more: JobInput = {}) {
  const book = await openBook();
  const jobId = await addJob(book, { scheduledOn: '2027-06-03', recurrence: weekly(), ...more });
  async function days() {
    const june = runOfDays('2027-06-01', 30);
    const busy = await book.read(readBusyDays, june);
    return june.flatMap((day, index) => Array(busy[day] ?? 0).fill(index + 1));
  }
  return { book, jobId, days };
}

describe.each([
  'UTC',
  'America/Los_Angeles',
  'Australia/Sydney',
  'Pacific/Auckland',
  'Europe/London',
])('in %s', (zone) => {
  test('a monthly job on 31 January keeps its day', async () => {
    vi.stubEnv('TZ', zone);
    const book = await openBook();
    await addJob(book, { scheduledOn: '2027-01-31', recurrence: monthly() });
    const dates = ['2027-02-28', '2027-03-31', '2027-04-30'];
    expect(Object.keys(await book.read(readBusyDays, runOfDays('2027-02-01', 100)))).toEqual(dates);
    expect(await book.read(readDay, '2032-02-29')).toHaveLength(1);
    for (const date of dates) expect(await completeNext(book)).toMatchObject(at(date));
  });

  test('a fortnightly job keeps its hour over a clock change', async () => {
    vi.stubEnv('TZ', zone);
    expect(Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(zone);
    const book = await openBook({ now: '2027-03-30T23:30' });
    await addJob(book, { ...at('2027-03-30', '08:00'), recurrence: weekly(2) });
    expect(await completeNext(book)).toMatchObject(at('2027-04-13', '08:00'));
  });
});

test('the next visit copies the work, its tags and the rule, and the end date is included', async () => {
  const work = { siteAddress: '14 Alder Road', lengthMinutes: 45, lines: [line(4500)] };
  const { book, jobId } = await juneRound({ ...work, recurrence: weekly(1, '2027-06-10') });
  await book.write(setTags, { jobId }, ['North round']);
  book.device.setClock('2027-08-01T09:00');
  const next = await completeNext(book);
  expect(await book.read(readJob, next.id)).toMatchObject({
    ...work,
    ...at('2027-06-10'),
    plan: weekly(1, '2027-06-10'),
  });
  expect(await book.read(readTagsOf, { jobId: next.id })).toMatchObject([{ label: 'North round' }]);
  expect(await completeNext(book)).toBeUndefined();

  await edit(book, next.id, { recurrence: weekly() });
  expect(await scheduled(book)).toMatchObject([at('2027-06-17')]);
});

test('complete, reopen, complete leaves one successor', async () => {
  const { book, jobId } = await juneRound();
  for (const status of ['Completed', 'Scheduled', 'Completed'])
    await book.write(setJobStatus, jobId, status);
  expect(await stored(book)).toMatchObject([at('2027-06-03'), at('2027-06-10')]);
});

test('a visit moved alone keeps its date and time in the series', async () => {
  const { book, jobId } = await juneRound({ scheduledTime: '08:00' });
  await book.write(moveVisit, { jobId }, at('2027-06-05', '15:00'));
  expect(await completeNext(book)).toMatchObject(at('2027-06-10', '08:00'));
});

test('a new time for all later visits keeps a series on the 31st', async () => {
  const book = await openBook();
  await addJob(book, { scheduledOn: '2027-01-31', recurrence: monthly() });
  await edit(book, (await completeNext(book)).id, {
    scheduledTime: '10:00',
    moves: 'thisAndLater',
  });
  expect(await completeNext(book)).toMatchObject(at('2027-03-31', '10:00'));
});

test('a price rise reaches visits that were moved or skipped in advance', async () => {
  const { book, jobId } = await juneRound({ lines: [line(4500)] });
  await book.write(skipVisit, { jobId, visitNumber: 2 });
  await book.write(moveVisit, { jobId, visitNumber: 3 }, at('2027-06-18'));
  await edit(book, jobId, { lines: [line(5000)] });
  const next = await completeNext(book);
  expect(await book.read(readJob, next.id)).toMatchObject({
    ...at('2027-06-18'),
    lines: [line(5000)],
  });
});

test('a price rise reaches a visit with its own note, but not one with its own price', async () => {
  const { book, jobId } = await juneRound({ lines: [line(4500)] });
  const noted = await book.write(storeVisit, { jobId, visitNumber: 2 });
  const priced = await book.write(storeVisit, { jobId, visitNumber: 3 });
  await edit(book, priced, { lines: [line(9000)] });
  await edit(book, noted, { notes: 'Bring the ladder' });
  await edit(book, jobId, { title: 'Mow and edge', lines: [line(5000)] });
  expect([await book.read(readJob, noted), await book.read(readJob, priced)]).toMatchObject([
    { title: 'Mow and edge', lines: [line(5000)], notes: 'Bring the ladder' },
    { title: 'Mow and edge', lines: [line(9000)] },
  ]);
});

test('a series that is ended in advance runs up to that visit', async () => {
  const { book, jobId, days } = await juneRound();
  await book.write(moveVisit, { jobId, visitNumber: 4 }, at('2027-06-25'));
  await book.write(endSeries, { jobId, visitNumber: 3 });
  expect(await days()).toEqual([3, 10]);
  expect((await book.read(readJobView, (await completeNext(book)).id)).nextVisit).toBeNull();
  expect(await completeNext(book)).toBeUndefined();
  await expect(book.write(storeVisit, { jobId, visitNumber: 6 })).rejects.toThrow('no longer');
});

test('the pace can be changed, and the repeating stopped', async () => {
  const { book, jobId, days } = await juneRound();
  await book.write(skipVisit, { jobId, visitNumber: 2 });
  await edit(book, jobId, { recurrence: weekly(2) });
  expect(await days()).toEqual([3, 17]);

  const next = await completeNext(book);
  await expect(edit(book, jobId, { recurrence: weekly() })).rejects.toThrow('on the next visit');
  await edit(book, next.id, {
    scheduledOn: null,
    recurrence: { freq: null, interval: NaN, until: null },
  });
  expect(await completeNext(book)).toBeUndefined();
});

test('a visit that was only opened in advance does not outlast its series', async () => {
  const { book, jobId, days } = await juneRound();
  await book.write(storeVisit, { jobId, visitNumber: 2 });
  await book.write(storeVisit, { jobId, visitNumber: 4 });
  await edit(book, jobId, { recurrence: weekly(1, '2027-06-10') });
  expect(await days()).toEqual([3, 10]);
  await edit(book, jobId, { recurrence: weekly() });
  expect(await days()).toEqual([3, 10, 17, 24]);

  await book.write(moveVisit, { jobId, visitNumber: 3 }, at('2027-06-18'));
  await edit(book, jobId, { recurrence: { freq: null, interval: 1, until: null } });
  expect(await days()).toEqual([3, 18]);
});

test('archiving the open visit pauses a series, deleting a skip undoes it, and deleting the visit ends it', async () => {
  const { book, jobId, days } = await juneRound();
  const skipped = await book.write(skipVisit, { jobId, visitNumber: 2 });
  await book.write(skipVisit, { jobId, visitNumber: 3 });
  await book.write(updateJob, jobId, { archived: 1 });
  expect(await days()).toEqual([]);
  await book.write(updateJob, jobId, { archived: 0 });
  await book.write(removeJobs, 'id', skipped);
  expect(await days()).toEqual([3, 10, 24]);
  await book.write(removeJobs, 'id', jobId);
  expect(await days()).toEqual([]);
});

test.each([
  [{ recurrence: weekly(0) }, 'recurrence.interval'],
  [{ recurrence: weekly(13) }, 'recurrence.interval'],
  [{ recurrence: weekly(1, '2027-06-02') }, 'recurrence.until'],
  [{ scheduledOn: null }, 'scheduledOn'],
])('%j is refused beside its field', async (input, field) => {
  await expect(juneRound(input)).rejects.toMatchObject({ fields: { [field]: expect.any(String) } });
});

test('no run of completing, reopening, skipping and moving loses or doubles a visit', async () => {
  const step = fc.record({
    action: fc.constantFrom('complete', 'reopen', 'skip', 'move', 'moveDay', 'moveLater'),
    visitNumber: fc.integer({ min: 1, max: 6 }),
    by: fc.constantFrom(-7, -2, 1, 3, 7, 10),
  });
  const window = runOfDays('2027-01-01', 330);

  const property = fc.asyncProperty(
    fc.array(step, { minLength: 4, maxLength: 14 }),
    async (steps) => {
      const { book, jobId } = await juneRound();
      // The same round kept in a paper diary, with a line for every visit.
      const diary = Array.from({ length: 50 }, (_, weeks) => {
        const date = shiftDate('2027-06-03', { weeks });
        return { due: date, date, status: 'Scheduled' };
      });

      for (const { action, visitNumber, by } of steps) {
        const entry = diary[visitNumber - 1];
        const visit = { jobId, visitNumber };
        const to = shiftDate(entry.date, { days: by });
        if ((action === 'reopen') === (entry.status === 'Scheduled')) continue;

        if (action === 'moveDay') {
          await book.write(moveDay, entry.date, to);
          for (const other of diary.filter(
            ({ date, status }) => date === entry.date && status === 'Scheduled',
          ))
            other.date = to;
        } else if (action === 'move') {
          await book.write(moveVisit, visit, at(to));
          entry.date = to;
        } else if (action === 'moveLater') {
          await book.write(moveVisit, visit, at(to), 'thisAndLater');
          diary.slice(visitNumber - 1).forEach((later, weeks) => {
            const follows =
              weeks === 0 || (later.date === later.due && later.status !== 'Completed');
            later.due = shiftDate(to, { weeks });
            if (follows) later.date = later.due;
          });
        } else {
          entry.status = { complete: 'Completed', reopen: 'Scheduled', skip: 'Cancelled' }[action];
          await book.write(setJobStatus, await book.write(storeVisit, visit), entry.status);
        }

        const expected = {};
        for (const { date, status } of diary) {
          if (status !== 'Cancelled' && window.includes(date))
            expected[date] = (expected[date] ?? 0) + 1;
        }
        expect(await book.read(readBusyDays, window)).toEqual(expected);
        const firstToDo = diary.findIndex(({ status }) => status === 'Scheduled') + 1;
        expect((await scheduled(book))[0].visitNumber).toBe(firstToDo);
      }
      await book.close();
    },
  );
  await fc.assert(property, { seed: 4, numRuns: 80 });
});
