import { randomUUID } from 'node:crypto';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { recordingMonitor, type MonitorCall } from '../dev/stand-ins/monitor';
import type { Device, Locale } from '../src/core/base/device';
import { idleImages, idlePickers, idleReminders } from './idle-services';
import { nodeDatabase } from './node-database';
import { nodeFiles } from './node-files';
import { nodeZip } from './node-zip';

/** Tests run at this local time unless they move the clock. */
export const TEST_NOW = '2027-03-10T09:00:00';

const US: Locale = {
  tag: 'en-US',
  region: 'US',
  currency: 'USD',
  decimalMark: '.',
  weekStartsOn: 'sunday',
};

export interface NodeDeviceOptions {
  /** Where the app's files go. */
  folder?: string;
  /** A file path. Without one the database is in memory. */
  databasePath?: string;
  locale?: Partial<Locale>;
  now?: string;
}

export type NodeDevice = Device & {
  folder: string;
  monitorCalls: MonitorCall[];
  /** Takes a local time, such as `2027-03-10T19:00`. */
  setClock: (localTime: string) => void;
};

/** A device for tests, benchmarks and scripts: real SQLite, real files and a clock that is set. */
export function nodeDevice(options: NodeDeviceOptions = {}): NodeDevice {
  const {
    folder = join(tmpdir(), 'contractor-crm-tests', randomUUID()),
    databasePath = ':memory:',
  } = options;
  let now = options.now ?? TEST_NOW;
  const monitorCalls: MonitorCall[] = [];
  return {
    database: nodeDatabase(databasePath, folder),
    files: nodeFiles(folder),
    zip: nodeZip(folder),
    monitor: recordingMonitor(monitorCalls),
    pickers: idlePickers(),
    images: idleImages(),
    printer: { toPdf: async () => undefined, print: async () => undefined },
    reminders: idleReminders(),
    share: async () => undefined,
    openLink: async () => true,
    locale: { ...US, ...options.locale },
    now: () => new Date(now),
    randomUuid: randomUUID,
    folder,
    monitorCalls,
    setClock: (localTime) => void (now = localTime),
  };
}
