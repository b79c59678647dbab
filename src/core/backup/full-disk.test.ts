import { copyFileSync, cpSync, truncateSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { backUp, contentsOf, onDisk } from '../../../testing/contents';
import { SCENARIOS } from '../../../testing/crash/scenarios';
import { fillBook } from '../../../testing/full-book';
import { nodeDevice } from '../../../testing/node-device';
import { openBookOnDisk, temporaryFolder } from '../../../testing/phones';
import { isDiskFull } from '../base/faults';
import { isSound } from '../db/copies';
import { listSnapshots } from '../db/snapshots';
import { openStore } from '../db/store';
import { createBackup } from './backup';
import { rotateSnapshots } from './housekeeping';

const WORK = {
  ...SCENARIOS,
  backup: (device) => createBackup(device),
  snapshot: (device) => rotateSnapshots(device),
};

/** Tries the work on fresh copies of one phone, with ever more `room`, until it fits. */
async function untilItFits(scenario: string, limit: (device, room: number) => void) {
  const [book, other] = [await openBookOnDisk(), await openBookOnDisk()];
  for (const each of [book, other]) await fillBook(each);
  copyFileSync(await backUp(other.device), join(book.device.folder, '1.zip'));
  const before = await contentsOf(book.device, book);
  await book.close();

  for (let room = 0; ; room += 1) {
    const device = nodeDevice(onDisk(temporaryFolder()));
    cpSync(book.device.folder, device.folder, { recursive: true });
    limit(device, room);
    const store = await openStore(device);
    const error = await WORK[scenario](device, store, 1).then(
      () => null,
      (thrown) => thrown,
    );
    const after = await contentsOf(device, store);
    await store.close();
    for (const { path } of await listSnapshots(device.files))
      expect(await isSound(device, path)).toBe(true);
    if (!error) {
      if (scenario === 'restore') expect(after).toEqual(await contentsOf(other.device, other));
      return room;
    }
    expect(error).toSatisfy(isDiskFull);
    expect(after).toEqual(before);
  }
}

function limitPages({ database }, room: number) {
  const { open } = database;
  database.open = async () => {
    const connection = await open();
    await connection.query('VACUUM', []);
    const { rows } = await connection.query('PRAGMA page_count', []);
    await connection.query(`PRAGMA max_page_count = ${rows[0].page_count + room * room}`, []);
    return connection;
  };
}

/** Lets `room` file writes through. The next leaves a stump of its file behind, and all later fail. */
function limitWrites({ folder, files, zip, database }, room: number) {
  let left = room;
  function limit(service, name: string, targetAt?: number) {
    const write = service[name];
    service[name] = async (...args) => {
      if ((left -= 1) >= 0) return write(...args);
      if (targetAt !== undefined)
        await write(...args).then(() => truncateSync(join(folder, args[targetAt]), 9));
      throw new Error('ENOSPC: no space left on device');
    };
    return service;
  }
  limit(files, 'writeText', 0);
  limit(files, 'copyIn', 1);
  limit(files, 'move');
  limit(zip, 'pack', 1);
  limit(zip, 'extract');
  limit(database, 'saveCopy', 0);
  const { openCopy } = database;
  database.openCopy = async (path) => limit(await openCopy(path), 'makeLive');
}

test.each(['write', 'import', 'migration'])(
  '%s changes nothing when the database cannot grow',
  async (scenario) => {
    expect(await untilItFits(scenario, limitPages)).toBeGreaterThan(0);
  },
);

test.each(['import', 'migration', 'restore', 'backup', 'snapshot'])(
  '%s changes nothing, whichever file write fails',
  async (scenario) => {
    expect(await untilItFits(scenario, limitWrites)).toBeGreaterThan(1);
  },
);
