import { localDate, type CalendarDate, type Timestamp } from '../base/calendar';
import type { Device, Locale } from '../base/device';
import { createIdSource } from '../base/ids';
import type { Connection, Copy } from '../base/services/database';
import { connect } from './connect';
import { migrate, MIGRATIONS, readVersion } from './migrate';
import type { Db } from './schema';
import { setDatabaseAside, takeSnapshot } from './snapshots';
import { inTransaction } from './transaction';

export interface Reader {
  db: Db;
  today: CalendarDate;
  locale: Locale;
}

/** What a command gets. It holds no store, so a command cannot open a second transaction. */
export interface Writer extends Reader {
  now: Timestamp;
  newId: () => string;
}

export type Read<Args extends unknown[], Result> = (r: Reader, ...args: Args) => Promise<Result>;
export type Command<Args extends unknown[], Result> = (w: Writer, ...args: Args) => Promise<Result>;

export interface Store {
  /** No write lands between the selects of one read. */
  read: <Args extends unknown[], Result>(
    read: Read<Args, Result>,
    ...args: Args
  ) => Promise<Result>;
  /** Runs a command in one transaction. Anything it throws rolls everything back. */
  write: <Args extends unknown[], Result>(
    command: Command<Args, Result>,
    ...args: Args
  ) => Promise<Result>;
  /** Swaps in another book's records, as one commit. `setAside` keeps a damaged database first. */
  replaceWith: (copy: Copy, options: { setAside: boolean }) => Promise<void>;
  onCommit: (listener: () => void) => () => void;
  newId: () => string;
  close: () => Promise<void>;
}

const PRAGMAS = [
  'foreign_keys = ON',
  'journal_mode = WAL',
  'synchronous = FULL',
  // 16 MB. In an old book one customer's rows lie on more pages than the default 2 MB holds.
  'cache_size = -16000',
];

const MARK_CHANGED = 'update backupStatus set changedSince = ? where changedSince is null';

async function configure(connection: Connection): Promise<void> {
  for (const pragma of PRAGMAS) await connection.query(`PRAGMA ${pragma}`, []);
}

export async function openStore(device: Device, migrations = MIGRATIONS): Promise<Store> {
  let connection = await device.database.open();
  const root = connect({
    query: (sql, parameters) => connection.query(sql, parameters),
    close: () => connection.close(),
  });
  try {
    await configure(connection);
    const version = await readVersion(root);
    if (version > 0 && version < migrations.length) await takeSnapshot(device, 'migration');
    await migrate(root, migrations);
  } catch (error) {
    await connection.close();
    throw error;
  }

  async function startAfresh() {
    await connection.close();
    try {
      await setDatabaseAside(device);
    } finally {
      connection = await device.database.open();
      await configure(connection);
      await migrate(connect(connection), migrations);
    }
  }

  const listeners = new Set<() => void>();
  const announceCommit = () => listeners.forEach((listener) => listener());
  const newId = createIdSource(device.now, device.randomUuid);
  const reader = (db: Db): Reader => ({
    db,
    today: localDate(device.now()),
    locale: device.locale,
  });

  return {
    read: (read, ...args) => root.connection().execute((db) => read(reader(db), ...args)),
    async write(command, ...args) {
      const result = await inTransaction(root, async (db) => {
        const now = device.now().toISOString();
        await connection.query(MARK_CHANGED, [now]);
        return command({ ...reader(db), now, newId }, ...args);
      });
      announceCommit();
      return result;
    },
    async replaceWith(copy, { setAside }) {
      await root.connection().execute(async () => {
        if (setAside) await startAfresh();
        await copy.makeLive();
      });
      announceCommit();
    },
    onCommit(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    newId,
    close: () => root.destroy(),
  };
}
