import { localDate } from '../base/calendar';
import type { Device } from '../base/device';
import { isDamagedDatabase } from '../base/faults';
import { withCopy } from '../db/copies';
import { listSetAside, listSnapshots, takeSnapshot } from '../db/snapshots';
import type { Store } from '../db/store';
import { requireSound } from './backup';
import { readStoredPaths } from './stored-paths';

const DAILY_KEPT = 7;
const LIFETIME_MS = 30 * 86_400_000;

export async function isSnapshotDue(device: Device): Promise<boolean> {
  const today = localDate(device.now());
  return !(await listSnapshots(device.files)).some(
    ({ reason, takenAt }) => reason === 'daily' && localDate(new Date(takenAt)) === today,
  );
}

/** The new one is checked first, or damaged copies would push the sound ones out within a week. */
export async function rotateSnapshots(device: Device): Promise<void> {
  await takeSnapshot(device, 'daily', (copy) => requireSound(device, copy));
  const snapshots = await listSnapshots(device.files);
  const surplus = snapshots.filter(({ reason }) => reason === 'daily').slice(DAILY_KEPT);
  const expired = snapshots
    .slice(1)
    .filter(({ takenAt }) => device.now().getTime() - Date.parse(takenAt) > LIFETIME_MS);
  // The last snapshot before a database was set aside may be the only sound copy of that book.
  const spared = (await listSetAside(device.files)).map(({ at }) =>
    snapshots.find(({ takenAt }) => takenAt <= at),
  );
  for (const snapshot of [...surplus, ...expired]) {
    if (!spared.includes(snapshot)) await device.files.remove(snapshot.path);
  }
}

/** Removes those of these stored files that neither the database nor any snapshot refers to. */
export async function removeUnused(device: Device, store: Store, paths: string[]): Promise<void> {
  const { files } = device;
  if (paths.length === 0 || (await listSetAside(files)).length > 0) return;
  const unused = new Set(paths);
  const keep = (used: string[]) => used.forEach((path) => unused.delete(path));
  // Snapshots come first: today's usually accounts for every file, and the app is not held up.
  for (const { path } of await listSnapshots(files)) {
    try {
      keep(await withCopy(device, path, readStoredPaths));
    } catch (error) {
      if (isDamagedDatabase(error)) return;
      throw error;
    }
    if (unused.size === 0) return;
  }
  keep(await store.read((r) => readStoredPaths(r.db)));
  for (const path of unused) await files.remove(path);
}
