import { Uint8ArrayReader, Uint8ArrayWriter, ZipReader, ZipWriter } from '@zip.js/zip.js';
import { sql } from 'kysely';
import { createHash, randomBytes } from 'node:crypto';
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, test, vi } from 'vitest';
import { line } from '../../../testing/book';
import { backUp, contentsOf, onDisk, restoreFrom } from '../../../testing/contents';
import { addStoredFile, fillBook } from '../../../testing/full-book';
import { nodeDevice } from '../../../testing/node-device';
import { openBookOnDisk, temporaryFolder } from '../../../testing/phones';
import { attachFiles } from '../attachments/attachments';
import { listSnapshots } from '../db/snapshots';
import { openStore } from '../db/store';
import { createMonitoring } from '../settings/monitoring';
import { readNumbering, saveNumbering } from '../settings/numbering';
import { confirmKept, createBackup, saveToFolder } from './backup';
import { PROBLEMS } from './manifest';
import { restore } from './restore';
import { stageBackup, stageSnapshot } from './staging';
import { readBackupStatus } from './status';

async function emptyInstall() {
  const device = nodeDevice(onDisk(temporaryFolder()));
  return { device, ...(await openStore(device)) };
}

async function fullBook() {
  const book = await openBookOnDisk();
  return { ...book, ids: await fillBook(book) };
}

describe('a backup', () => {
  test('gives an empty install every row and every file, byte for byte', async () => {
    const [old, fresh] = [await fullBook(), await emptyInstall()];
    const outcome = await restoreFrom(fresh.device, fresh, await backUp(old.device));
    expect(await contentsOf(fresh.device, fresh)).toEqual(await contentsOf(old.device, old));
    expect(outcome).toEqual({ knowsNumbers: false });
  });

  const FIXTURES = join(import.meta.dirname, 'fixtures');
  test.each(readdirSync(FIXTURES))('%s restores, with every kind of record', async (name) => {
    const fresh = await emptyInstall();
    const readSchema = () =>
      fresh.read(
        async ({ db }) => (await sql`select sql from sqlite_schema order by name`.execute(db)).rows,
      );
    const schema = await readSchema();
    await restoreFrom(fresh.device, fresh, join(FIXTURES, name));
    expect(
      await readSchema(),
      'After changing an unreleased migration, run `npm run backup:fixture`',
    ).toEqual(schema);
    const { rows, stored } = await contentsOf(fresh.device, fresh);
    expect(Object.keys(rows).filter((table) => rows[table].length === 0)).toEqual(['cameraTarget']);
    expect(Object.keys(stored)).toHaveLength(4);
  });

  /** For a long run: `PHOTO_MB=2048 npx vitest run restore -t photos` */
  test(
    'moves photos by path, and never reads one into memory',
    { timeout: 1_800_000 },
    async () => {
      const [old, fresh] = [await openBookOnDisk(), await emptyInstall()];
      const photos = Array.from({ length: Number(process.env.PHOTO_MB ?? 4) }, (_, index) => ({
        name: 'Photo.jpeg',
        filePath: `files/${index}.jpeg`,
        mime: 'image/jpeg',
        sizeBytes: 2 ** 20,
      }));
      mkdirSync(join(old.device.folder, 'files'));
      for (const { filePath, sizeBytes } of photos)
        writeFileSync(join(old.device.folder, filePath), randomBytes(sizeBytes));
      await old.write(attachFiles, { customerId: await old.customer() }, photos);
      const reads = [old, fresh].flatMap(({ device }) => [
        vi.spyOn(device.files, 'readBytes'),
        vi.spyOn(device.files, 'readBase64'),
      ]);

      await restoreFrom(fresh.device, fresh, await backUp(old.device));
      expect(reads.flatMap((read) => read.mock.calls.flat())).toEqual(
        Array(2).fill(expect.stringMatching(/manifest\.json$/)),
      );
      for (const { filePath } of photos) {
        expect(await fresh.device.files.sha256(filePath)).toBe(
          await old.device.files.sha256(filePath),
        );
      }
    },
  );

  test('reports a missing file, and leaves out one that nothing refers to', async () => {
    const [book, fresh] = [await fullBook(), await emptyInstall()];
    const [lost] = await book.device.files.list('files');
    await book.device.files.remove(`files/${lost}`);
    await addStoredFile(book, 'A deleted customer’s photo');
    const { manifest, path } = await createBackup(book.device);
    expect(manifest.missing).toEqual([lost]);
    const staged = await stageBackup(fresh.device, join(book.device.folder, path));
    expect(staged).toMatchObject({
      missingFiles: 1,
      files: { length: 3 },
      summary: { counts: { customer: 2 } },
    });
  });

  test('that was written wrongly is not kept', async () => {
    const { device } = await fullBook();
    const { pack } = device.zip;
    device.zip.pack = async (paths, archive) => {
      await pack(paths, archive);
      writeFileSync(
        join(device.folder, archive),
        readFileSync(join(device.folder, archive)).fill(7, 9000, 9100),
      );
    };
    await expect(createBackup(device)).rejects.toThrow('did not pass its check');
    expect(await device.files.list('scratch')).toEqual([]);
  });

  test('is asked for once a change is a week old, and counts only when it leaves the phone', async () => {
    const book = await openBookOnDisk();
    const isDueOn = async (date: string) => {
      book.device.setClock(`${date}T08:00`);
      return (await book.read(readBackupStatus)).isDue;
    };
    expect([await isDueOn('2027-03-16'), await isDueOn('2027-03-17')]).toEqual([false, true]);
    const backup = await createBackup(book.device);
    expect(await saveToFolder(book.device, book, backup)).toBe(false);
    expect(await isDueOn('2027-03-17')).toBe(true);
    await book.write(confirmKept, backup);
    expect(await isDueOn('2027-06-01')).toBe(false);
    await book.customer();
    expect([await isDueOn('2027-06-07'), await isDueOn('2027-06-08')]).toEqual([false, true]);
  });
});

describe('a restore', () => {
  test('never rewinds a counter, even by way of another business', async () => {
    const book = await openBookOnDisk();
    const customerId = await book.customer();
    const issue = async () =>
      (await book.document(await book.invoice(customerId, [line(100)]))).number;
    for (let count = 0; count < 10; count += 1) await issue();
    const atTen = await backUp(book.device);
    await issue();
    await issue();
    const numbering = await book.read(readNumbering);
    await book.write(saveNumbering, {
      numbering: { ...numbering, quote: { prefix: 'Q-', next: 500 } },
    });

    expect(await restoreFrom(book.device, book, atTen)).toEqual({ knowsNumbers: true });
    expect(await issue()).toBe('INV-0013');
    expect((await book.read(readNumbering)).quote.next).toBe(500);

    await restoreFrom(book.device, book, await backUp((await openBookOnDisk()).device));
    expect((await book.read(readNumbering)).invoice.next).toBe(1);
    await restoreFrom(book.device, book, atTen);
    expect(await issue()).toBe('INV-0014');
  });

  test('is undone by its snapshot, and keeps this phone’s usage choice', async () => {
    const [book, other] = [await fullBook(), await fullBook()];
    await createMonitoring(other.device).choose(true);
    const before = await contentsOf(book.device, book);
    const onCommit = vi.fn();
    book.onCommit(onCommit);
    await restoreFrom(book.device, book, await backUp(other.device));
    expect(onCommit).toHaveBeenCalledOnce();
    await createMonitoring(book.device).load();
    expect(book.device.monitorCalls).toEqual([]);

    const [snapshot] = await listSnapshots(book.device.files);
    await restore(book.device, book, await stageSnapshot(book.device, snapshot));
    expect(await contentsOf(book.device, book)).toEqual(before);
  });

  test('mends a stored file that was damaged on the phone', async () => {
    const book = await fullBook();
    const [before, backup] = [await contentsOf(book.device, book), await backUp(book.device)];
    writeFileSync(join(book.device.folder, Object.keys(before.stored)[0]), '????');
    await restoreFrom(book.device, book, backup);
    expect(await contentsOf(book.device, book)).toEqual(before);
  });
});

describe('a file that cannot be restored', () => {
  const options = { useWebWorkers: false, level: 0 };

  /** Repacks a backup after `change` has been at its entries and its manifest. */
  const repacked = (change) => async (bytes: Buffer) => {
    const entries = {};
    for (const entry of await new ZipReader(
      new Uint8ArrayReader(new Uint8Array(bytes)),
      options,
    ).getEntries()) {
      entries[entry.filename] = Buffer.from(await entry.getData(new Uint8ArrayWriter()));
    }
    const manifest = JSON.parse(entries['manifest.json']);
    change(entries, manifest);
    if (entries['manifest.json']) entries['manifest.json'] = JSON.stringify(manifest);
    const writer = new ZipWriter(new Uint8ArrayWriter(), options);
    for (const [name, data] of Object.entries(entries))
      await writer.add(name, new Blob([data]).stream());
    return writer.close();
  };
  const withDatabase = (change) =>
    repacked((entries, manifest) => {
      change(entries['book.db']);
      manifest.entries[0].sha256 = createHash('sha256').update(entries['book.db']).digest('hex');
    });

  test.each([
    ['cut short', (bytes) => bytes.subarray(0, bytes.length / 2), PROBLEMS.truncated],
    ['empty', () => '', PROBLEMS.truncated],
    [
      'with a flipped byte',
      (bytes) => bytes.fill(bytes[50_000] ^ 1, 50_000, 50_001),
      PROBLEMS.altered,
    ],
    [
      'with an edited file',
      repacked((entries, manifest) => entries[manifest.entries[1].name].fill(0)),
      PROBLEMS.altered,
    ],
    [
      'with a file removed',
      repacked((entries, manifest) => delete entries[manifest.entries[1].name]),
      PROBLEMS.altered,
    ],
    [
      'with a file and its listing removed',
      repacked((entries, manifest) => delete entries[manifest.entries.pop().name]),
      PROBLEMS.altered,
    ],
    ['with a file added', repacked((entries) => (entries['extra.txt'] = 'x')), PROBLEMS.altered],
    ['with no manifest', repacked((entries) => delete entries['manifest.json']), PROBLEMS.foreign],
    ['from another app', repacked((_, manifest) => (manifest.format = 'other')), PROBLEMS.foreign],
    ['of a newer format', repacked((_, manifest) => (manifest.version += 1)), PROBLEMS.newer],
    ['of a newer schema', withDatabase((bytes) => bytes.writeUInt32BE(999, 60)), PROBLEMS.newer],
    [
      'with a damaged database',
      withDatabase((bytes) => bytes.fill(255, 8192, 40_000)),
      PROBLEMS.damaged,
    ],
    [
      'with a path that climbs out',
      repacked((entries) => (entries['../out.txt'] = 'x')),
      PROBLEMS.escaping,
    ],
    [
      'that lists a path that climbs out',
      repacked((_, manifest) => manifest.missing.push('../book.db')),
      PROBLEMS.escaping,
    ],
  ])('%s gets its cause named, and changes nothing', async (_, spoil, message) => {
    const book = await fullBook();
    const file = join(temporaryFolder(), 'backup.zip');
    writeFileSync(file, await spoil(readFileSync(await backUp((await fullBook()).device))));
    const everyFile = () =>
      readdirSync(book.device.folder, { recursive: true }).filter((path) => path !== 'scratch');
    const before = [await contentsOf(book.device, book), everyFile()];
    await expect(restoreFrom(book.device, book, file)).rejects.toMatchObject({
      name: 'Refusal',
      message,
    });
    expect([await contentsOf(book.device, book), everyFile()]).toEqual(before);
  });

  test('for lack of space is refused before it is unpacked', async () => {
    const [file, { device }] = [await backUp((await fullBook()).device), await emptyInstall()];
    device.files.freeBytes = async () => 1000;
    const extract = vi.spyOn(device.zip, 'extract');
    await expect(stageBackup(device, file)).rejects.toThrow(/not enough free space.*Free \d MB/);
    expect(extract.mock.calls.flatMap(([, names]) => names)).toEqual(['manifest.json']);
  });
});
