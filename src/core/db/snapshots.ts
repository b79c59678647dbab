import type { Timestamp } from '../base/calendar';
import type { Device } from '../base/device';
import { newScratchFolder } from '../base/scratch';
import type { Files } from '../base/services/files';

const SNAPSHOTS = 'snapshots';
const SET_ASIDE = 'set-aside';
const NAME = /^(\d+)-(\d+)-(daily|migration|import|restore)\.db$/;

export interface Snapshot {
  path: string;
  /** Counts up, so the order holds even when the clock has been put back. */
  serial: number;
  takenAt: Timestamp;
  /** `daily`, or what was about to happen. */
  reason: 'daily' | 'migration' | 'import' | 'restore';
}

/** Newest first. */
export async function listSnapshots(files: Files): Promise<Snapshot[]> {
  return (await files.list(SNAPSHOTS))
    .flatMap((name) => {
      const [, serial, time, reason] = NAME.exec(name) ?? [];
      if (!reason) return [];
      return {
        path: `${SNAPSHOTS}/${name}`,
        serial: Number(serial),
        takenAt: new Date(Number(time)).toISOString(),
        reason: reason as Snapshot['reason'],
      };
    })
    .sort((a, b) => b.serial - a.serial);
}

/** A copy joins the snapshots only once it is whole and `check` has not thrown. */
export async function takeSnapshot(
  device: Device,
  reason: Snapshot['reason'],
  check?: (path: string) => Promise<void>,
): Promise<void> {
  const { files, database } = device;
  const folder = newScratchFolder(device);
  const draft = `${folder}/snapshot.db`;
  try {
    await database.saveCopy(draft);
    await check?.(draft);
    const [newest] = await listSnapshots(files);
    const name = `${(newest?.serial ?? 0) + 1}-${device.now().getTime()}-${reason}.db`;
    await files.move(draft, `${SNAPSHOTS}/${name}`);
  } finally {
    await files.remove(folder);
  }
}

/** Keeps the closed live database for good, in case someone can repair it. */
export const setDatabaseAside = (device: Device) =>
  device.database.setAside(`${SET_ASIDE}/${device.now().getTime()}-${device.randomUuid()}`);

export async function listSetAside(files: Files): Promise<{ folder: string; at: Timestamp }[]> {
  return (await files.list(SET_ASIDE))
    .filter((name) => /^\d+-/.test(name))
    .map((name) => ({
      folder: `${SET_ASIDE}/${name}`,
      at: new Date(parseInt(name, 10)).toISOString(),
    }));
}
