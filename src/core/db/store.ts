import { CompiledQuery, Kysely } from 'kysely';
import { GenericSqliteDialect } from 'kysely-generic-sqlite';
import { localDate, type CalendarDate, type Timestamp } from '../base/calendar';
import type { Device, Locale } from '../base/device';
import { createIdSource } from '../base/ids';
import type { Connection } from '../base/services/database';
import { migrate } from './migrate';
import type { Db } from './schema';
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
  onCommit: (listener: () => void) => () => void;
  newId: () => string;
  close: () => Promise<void>;
}

const PRAGMAS = ['foreign_keys = ON', 'journal_mode = WAL', 'synchronous = FULL'];

function connect(connection: Connection): Db {
  const dialect = new GenericSqliteDialect(() => ({
    db: connection,
    close: connection.close,
    query: async (_isSelect, sql, parameters = []) => {
      const { rows, changes } = await connection.query(sql, parameters);
      return { rows, numAffectedRows: BigInt(changes) };
    },
  }));
  return new Kysely({ dialect });
}

export async function openStore(device: Device): Promise<Store> {
  const root = connect(await device.database.open());
  try {
    for (const pragma of PRAGMAS) await root.executeQuery(CompiledQuery.raw(`PRAGMA ${pragma}`));
    await migrate(root);
  } catch (error) {
    await root.destroy();
    throw error;
  }

  const listeners = new Set<() => void>();
  const newId = createIdSource(device.now, device.randomUuid);
  const reader = (db: Db): Reader => ({
    db,
    today: localDate(device.now()),
    locale: device.locale,
  });

  return {
    read: (read, ...args) => root.connection().execute((db) => read(reader(db), ...args)),
    async write(command, ...args) {
      const result = await inTransaction(root, (db) =>
        command({ ...reader(db), now: device.now().toISOString(), newId }, ...args),
      );
      for (const listener of listeners) listener();
      return result;
    },
    onCommit(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    newId,
    close: () => root.destroy(),
  };
}
