import { sql } from 'kysely';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { copyFileSync, cpSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { seededRandom } from '../../../bench/sample/random';
import { backUp, contentsOf, onDisk } from '../../../testing/contents';
import { BACKUPS, ROWS_PER_IMPORT, withLaterVersions } from '../../../testing/crash/scenarios';
import { fillBook } from '../../../testing/full-book';
import { nodeDevice } from '../../../testing/node-device';
import { openBookOnDisk, temporaryFolder } from '../../../testing/phones';
import { connect } from '../db/connect';
import { isSound } from '../db/copies';
import { MIGRATIONS, readVersion } from '../db/migrate';
import { listSnapshots } from '../db/snapshots';
import { openStore } from '../db/store';

/** For a long run: `KILLS=1000 npx vitest run crash` */
const KILLS = Number(process.env.KILLS ?? 12);

/** Gives the number of rounds that the process had confirmed when it died. */
async function killDuring(scenario: string, folder: string, afterMs: number): Promise<number> {
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', 'testing/crash/worker.ts', scenario, folder],
    {
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  let printed = '';
  child.stdout.on('data', (chunk) => (printed += chunk));
  child.stdout.once('data', () => setTimeout(() => child.kill('SIGKILL'), afterMs));
  const [, signal] = await once(child, 'close');
  expect(signal).toBe('SIGKILL');
  return Number(printed.trim().split('\n').at(-1));
}

/** A phone that holds the first of three businesses, with a backup of each beside it. */
async function preparePhone() {
  const books = [];
  const states = [];
  for (let index = 0; index < BACKUPS; index += 1) {
    const book = await openBookOnDisk();
    books.push(book);
    await fillBook(book);
    states.push(await contentsOf(book.device, book));
    copyFileSync(await backUp(book.device), join(books[0].device.folder, `${index}.zip`));
    await book.close();
  }
  return { template: books[0].device.folder, states };
}

async function inspect(folder: string) {
  const device = nodeDevice(onDisk(folder));
  const db = connect(await device.database.open());
  const laterVersions = (await readVersion(db)) - MIGRATIONS.length;
  expect((await sql`PRAGMA integrity_check`.execute(db)).rows).toEqual([{ integrity_check: 'ok' }]);
  expect((await sql`PRAGMA foreign_key_check`.execute(db)).rows).toEqual([]);
  await db.destroy();
  for (const { path } of await listSnapshots(device.files))
    expect(await isSound(device, path)).toBe(true);
  const store = await openStore(device, withLaterVersions(laterVersions));
  const contents = await contentsOf(device, store);
  await store.close();
  return { contents, laterVersions };
}

const added = ({ contents, states }, table) =>
  contents.rows[table]
    .filter((row) => !states[0].rows[table].includes(row))
    .map((row) => JSON.parse(row));

/** Each checks that only whole rounds are there, and gives how many. */
const WHOLE_ROUNDS = {
  write(found) {
    const rounds = added(found, 'customers').length;
    expect(added(found, 'documents').map(({ status }) => status)).toEqual(
      Array(rounds).fill('Paid'),
    );
    expect(added(found, 'documentLines')).toHaveLength(2 * rounds);
    expect(added(found, 'payments')).toHaveLength(rounds);
    const lastInvoice = ({ rows }) =>
      JSON.parse(rows.counters.find((row) => row.includes('invoice'))).lastUsed;
    expect(lastInvoice(found.contents)).toBe(lastInvoice(found.states[0]) + rounds);
    return rounds;
  },
  import(found) {
    const ids = added(found, 'customers').map(({ id }) => id);
    expect(
      [...new Set(added(found, 'searchWords').map(({ recordId }) => recordId))].sort(),
    ).toEqual(ids.sort());
    return ids.length / ROWS_PER_IMPORT;
  },
  migration(found) {
    const { contents, laterVersions } = found;
    expect(Object.keys(contents.rows).filter((table) => table.startsWith('added'))).toHaveLength(
      laterVersions,
    );
    const notes = laterVersions
      ? contents.rows.customers.map(() => `Version ${laterVersions}`)
      : [];
    expect(added(found, 'customers').map((customer) => customer.notes)).toEqual(notes);
    return laterVersions;
  },
  restore({ contents, states, confirmed }) {
    const isBefore = contents.rows.profile[0] === states[confirmed % BACKUPS].rows.profile[0];
    const rounds = isBefore ? confirmed : confirmed + 1;
    expect(contents).toEqual(states[rounds % BACKUPS]);
    return rounds;
  },
};

test.for(Object.keys(WHOLE_ROUNDS))(
  'killed during %s, the book is wholly before or after, and keeps all it confirmed',
  { timeout: KILLS * 20_000 },
  async (scenario) => {
    const { template, states } = await preparePhone();
    const random = seededRandom(6);
    for (let kill = 0; kill < KILLS / Object.keys(WHOLE_ROUNDS).length; kill += 1) {
      const folder = temporaryFolder();
      cpSync(template, folder, { recursive: true });
      const confirmed = await killDuring(scenario, folder, random.between(0, 600));
      const rounds = WHOLE_ROUNDS[scenario]({ ...(await inspect(folder)), states, confirmed });
      expect([confirmed, confirmed + 1]).toContain(rounds);
      rmSync(folder, { recursive: true });
    }
  },
);
