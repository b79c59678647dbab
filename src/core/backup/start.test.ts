import { sql } from 'kysely';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test, vi } from 'vitest';
import { line } from '../../../testing/book';
import { contentsOf } from '../../../testing/contents';
import { withLaterVersions } from '../../../testing/crash/scenarios';
import { addStoredFile, fillBook } from '../../../testing/full-book';
import { openBookOnDisk } from '../../../testing/phones';
import { shiftDate } from '../base/calendar';
import { saveAndIssue } from '../billing/issuing';
import { withCopy } from '../db/copies';
import { MIGRATIONS, readVersion } from '../db/migrate';
import { listSetAside, listSnapshots, takeSnapshot } from '../db/snapshots';
import { openStore } from '../db/store';
import { readNumbering } from '../settings/numbering';
import { saveProfile } from '../settings/profile';
import { restore } from './restore';
import { stageSnapshot } from './staging';
import { startBook } from './start';

/** A phone with a full book, which can be started on any day counted from the first. */
async function usedPhone() {
  const book = await openBookOnDisk();
  const ids = await fillBook(book);
  const { device } = book;
  const report = vi.fn();
  let running = book;
  const quit = () => running.close();
  async function start(day: number) {
    await quit();
    device.setClock(`${shiftDate('2027-03-10', { days: day })}T09:00`);
    const { store, tidyUp } = await startBook(device, report);
    running = store;
    await tidyUp().catch(report);
    return store;
  }
  async function damage(from: number, to: number) {
    await quit();
    const path = join(device.folder, 'book.db');
    const bytes = readFileSync(path).fill(255, from, to);
    writeFileSync(path, bytes);
    return bytes;
  }
  const has = async (path: string) => (await device.files.size(path)) !== null;
  const reasons = async () => (await listSnapshots(device.files)).map(({ reason }) => reason);
  return { book, ids, device, report, start, quit, damage, has, reasons };
}

test('keeps seven daily snapshots, and others for 30 days', async () => {
  const { device, start, reasons } = await usedPhone();
  await takeSnapshot(device, 'import');
  for (const day of [0, 0, 1, 1]) await start(day);
  expect(await reasons()).toEqual(['daily', 'daily', 'import']);
  for (const day of [2, 3, 4, 5, 6, 7, 29]) await start(day);
  expect(await reasons()).toEqual([...Array(7).fill('daily'), 'import']);
  await start(400);
  expect(await reasons()).toEqual(['daily']);
});

test('removes a file only once neither the book nor a snapshot refers to it', async () => {
  const { book, device, start, has } = await usedPhone();
  const orphan = await addStoredFile(book, 'Its row was never written');
  const store = await start(0);
  expect(await has(orphan)).toBe(false);

  const [{ filePath }] = await store.write((w) =>
    w.db.deleteFrom('attachments').returningAll().execute(),
  );
  for (const day of [1, 2, 3, 4, 5, 6]) await start(day);
  expect(await has(filePath)).toBe(true);
  const { stored } = await contentsOf(device, await start(7));
  expect(await has(filePath)).toBe(false);
  expect(Object.keys(stored)).toHaveLength(3);
});

test('spares a file written since the start, whose row may be still to come', async () => {
  const { book, device, report, quit, has } = await usedPhone();
  await quit();
  const { tidyUp } = await startBook(device, report);
  const logo = await addStoredFile(book, 'Picked in a form that is still open');
  await tidyUp();
  device.setClock('2027-03-11T09:00');
  await tidyUp();
  expect(await has(logo)).toBe(true);
});

test('sets aside a database that will not open, and comes back from a snapshot', async () => {
  const { book, ids, device, report, start, damage, has } = await usedPhone();
  const store = await start(0);
  const { rows, stored } = await contentsOf(device, store);
  await store.write(saveAndIssue, {
    type: 'invoice',
    customerId: ids.customerId,
    lines: [line(100)],
  });
  const numbering = await store.read(readNumbering);
  const lateFile = await addStoredFile(book, 'Only the damaged database knows of it');
  const damaged = await damage(0, 200);

  const empty = await start(90);
  expect(report).toHaveBeenCalledOnce();
  const [{ folder }] = await listSetAside(device.files);
  expect(damaged.equals(await device.files.readBytes(`${folder}/book.db`))).toBe(true);
  const [snapshot, ...others] = await listSnapshots(device.files);
  expect(others).toEqual([]);

  await restore(device, empty, await stageSnapshot(device, snapshot));
  expect(await empty.read(readNumbering)).toEqual(numbering);
  expect(await contentsOf(device, await start(91))).toEqual({
    stored,
    rows: { ...rows, counters: expect.anything() },
  });
  expect(await has(lateFile)).toBe(true);
});

test('damage deep in the file stops the snapshots rotating, and a restore sets it aside', async () => {
  const { device, report, start, damage, reasons } = await usedPhone();
  const sound = await start(0);
  const before = await contentsOf(device, sound);
  const { rows } = await sound.read(({ db }) =>
    sql`select rootpage from sqlite_schema where name = 'jobLines'`.execute(db),
  );
  await damage((rows[0].rootpage - 1) * 4096, rows[0].rootpage * 4096);

  const store = await start(90);
  expect(report).toHaveBeenCalledOnce();
  expect(await reasons()).toEqual(['daily']);
  await restore(device, store, await stageSnapshot(device, (await listSnapshots(device.files))[0]));
  expect(await listSetAside(device.files)).toHaveLength(1);
  expect(await contentsOf(device, store)).toEqual(before);
});

test('takes a snapshot before migrating, and leaves a newer database where it is', async () => {
  const { device, start, quit } = await usedPhone();
  await quit();
  await (await openStore(device, withLaterVersions(1))).close();
  const [snapshot] = await listSnapshots(device.files);
  expect(snapshot.reason).toBe('migration');
  expect(await withCopy(device, snapshot.path, readVersion)).toBe(MIGRATIONS.length);

  await expect(start(1)).rejects.toThrow('newer version');
  expect(await listSetAside(device.files)).toEqual([]);
});

test('starting afresh after damage never rotates away the old book’s last snapshot', async () => {
  const { device, start, damage } = await usedPhone();
  const before = await contentsOf(device, await start(0));
  await damage(0, 200);
  await (await start(1)).write(saveProfile, { name: 'Second Start' });
  for (const day of [2, 3, 4, 5, 6, 7, 8, 9]) await start(day);

  const store = await start(400);
  const [, oldest, ...others] = await listSnapshots(device.files);
  expect(others).toEqual([]);
  await restore(device, store, await stageSnapshot(device, oldest));
  expect(await contentsOf(device, store)).toEqual(before);
});
