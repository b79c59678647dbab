import { expect, test, vi } from 'vitest';
import { openBook } from '../../../testing/book';
import { shiftDate } from '../base/calendar';
import { convertLead } from '../billing/lead-conversion';
import { saveLead } from '../contacts/leads';
import { saveJob } from '../jobs/jobs';
import { setArchived } from '../records/archive';
import { deleteRecord } from '../records/deletion';
import { mergeContacts } from '../records/merge';
import { listTimeline } from '../timeline/timeline';
import { listFollowUps } from './follow-up-list';
import { deleteFollowUp, saveFollowUp, setFollowUpDone, snoozeFollowUp } from './follow-ups';
import { createReminderSync } from './reminder-sync';
import { quickTimes } from './times';

const inDays = (days: number) => ({ dueOn: shiftDate('2027-03-10', { days }), dueTime: '10:00' });

async function openSyncedBook() {
  const book = await openBook();
  const replaceAll = vi.spyOn(book.device.reminders, 'replaceAll');
  return { book, replaceAll, sync: createReminderSync(book, book.device) };
}

test('with 90 open, the nearest 60 are scheduled after every kind of change', async () => {
  const { book, replaceAll, sync } = await openSyncedBook();
  const leadId = await book.write(saveLead, { name: 'Lee', phone: '555 0111' });
  const [dana, omar] = [await book.customer('Dana'), await book.customer('Omar')];
  const jobId = await book.write(saveJob, { customerId: omar, title: 'Tap' });
  const owners = [
    ['Lee', { leadId }],
    ['Dana', { customerId: dana }],
    ['Omar: Tap', { jobId }],
  ];

  /** What ought to be reminded, kept by hand beside the database. */
  const model = [];
  for (let days = 1; days <= 90; days += 1) {
    const [title, owner] = owners[days % 3];
    model.push({
      id: await book.write(saveFollowUp, { owner, ...inDays(days) }),
      title,
      days,
      live: true,
    });
  }
  const titled = (title) => model.filter((entry) => entry.title === title);
  async function expectAfter(write, entries = [], change = {}) {
    await write;
    for (const entry of entries) Object.assign(entry, change);
    await sync();
    const expected = model
      .filter(({ live }) => live)
      .toSorted((a, b) => a.days - b.days)
      .map(({ id, title, days }) => ({ id, title, at: new Date(`${inDays(days).dueOn}T10:00`) }));
    expect(replaceAll.mock.lastCall[0]).toMatchObject(expected.slice(0, 60));
  }

  const [first, second, third, fourth] = model;
  await expectAfter(null);
  await expectAfter(book.write(setFollowUpDone, first.id, true), [first], { live: false });
  await expectAfter(book.write(setFollowUpDone, first.id, false), [first], { live: true });
  await expectAfter(book.write(snoozeFollowUp, second.id, inDays(200)), [second], { days: 200 });
  await expectAfter(book.write(deleteFollowUp, third.id), [third], { live: false, title: '' });
  const edit = { id: fourth.id, owner: { leadId }, ...inDays(0) };
  await expectAfter(book.write(saveFollowUp, edit), [fourth], { days: 0, title: 'Lee' });
  for (const [title, owner] of owners) {
    await expectAfter(book.write(setArchived, owner, true), titled(title), { live: false });
    await expectAfter(book.write(setArchived, owner, false), titled(title), { live: true });
  }
  await expectAfter(book.customer('Dina', { id: dana }), titled('Dana'), { title: 'Dina' });
  await expectAfter(book.write(convertLead, leadId, dana), titled('Lee'), { title: 'Dina' });
  const merge = book.write(
    mergeContacts,
    { kind: 'customer', id: omar },
    { kind: 'customer', id: dana },
  );
  await expectAfter(merge, titled('Dina'), { title: 'Omar' });
  const passed = model.filter(({ days }) => days <= 10);
  await expectAfter(book.device.setClock('2027-03-20T10:00'), passed, { live: false });
  await expectAfter(book.write(deleteRecord, { jobId }), titled('Omar: Tap'), { live: false });
  await expectAfter(book.write(deleteRecord, { customerId: omar }), model, { live: false });
});

test('the phone is asked again only after a change, a failure or a new permission', async () => {
  const { book, replaceAll, sync } = await openSyncedBook();
  await Promise.all([sync(), sync()]);
  expect(replaceAll).toHaveBeenCalledTimes(1);

  book.device.reminders.permission = async () => 'inexact';
  replaceAll.mockRejectedValueOnce(new Error('busy'));
  await expect(sync()).rejects.toThrow('busy');
  await Promise.all([sync(), sync()]);
  expect(replaceAll).toHaveBeenCalledTimes(3);
});

test('Home lists the overdue and today’s, and done goes on the timeline until undone', async () => {
  const book = await openBook();
  const owner = { customerId: await book.customer() };
  const add = (days) => book.write(saveFollowUp, { owner, ...inDays(days), note: `Day ${days}` });
  const [, id] = [await add(0), await add(-3), await add(1)];
  expect(await book.read(listFollowUps, 'due')).toMatchObject([
    { note: 'Day -3' },
    { note: 'Day 0' },
  ]);

  await book.write(setFollowUpDone, id, true);
  await book.write(setFollowUpDone, id, true);
  expect(await book.read(listTimeline, owner)).toMatchObject([{ summary: 'Followed up: Day -3' }]);
  await book.write(setFollowUpDone, id, false);
  expect(await book.read(listTimeline, owner)).toEqual([]);
});

test('one-tap times lie ahead, and late at night there is no later today', () => {
  const times = (now) => quickTimes(new Date(now)).map(({ due }) => `${due.dueOn} ${due.dueTime}`);
  expect(times('2027-12-31T05:40')).toEqual([
    '2027-12-31 08:00',
    '2028-01-01 09:00',
    '2028-01-07 09:00',
  ]);
  expect(times('2027-03-10T20:00')).toEqual(['2027-03-11 09:00', '2027-03-17 09:00']);
});
