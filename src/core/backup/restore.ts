import type { Device } from '../base/device';
import { isDamagedDatabase } from '../base/faults';
import { unwatched, type OnProgress } from '../base/progress';
import type { Files } from '../base/services/files';
import { takeSnapshot } from '../db/snapshots';
import type { Store } from '../db/store';
import { markCounters, raiseToMarks } from './counter-marks';
import { discardStaged, withStaged, type Staged } from './staging';
import { markBackedUp } from './status';
import { storedPath } from './stored-paths';
import { isSetUp, readSummary } from './summary';
import { inTurn } from './turns';

function unlessDamaged(error: unknown): 'damaged' {
  if (isDamagedDatabase(error)) return 'damaged';
  throw error;
}

/** What a restore would replace. */
export const summarizeLive = (store: Store) =>
  store.read((r) => readSummary(r.db)).catch(unlessDamaged);

/**
 * Everything before the last step only adds files, so a phone that dies at any point has all of its
 * old records or all of the new.
 */
export function restore(device: Device, store: Store, staged: Staged, onProgress = unwatched) {
  return inTurn(async () => {
    onProgress('Keeping your current records', 0);
    const isDamaged = (await keepLive(device, store).catch(unlessDamaged)) === 'damaged';
    await addFiles(device.files, staged, onProgress);
    onProgress('Restoring your records', 1);
    const outcome = await withStaged(device, staged.folder, async (db, copy) => {
      const knowsNumbers = await raiseToMarks(device.files, db);
      if (staged.kind === 'backup') await markBackedUp(db, staged.madeAt);
      await store.replaceWith(copy, { setAside: isDamaged });
      return { knowsNumbers };
    });
    await discardStaged(device, staged);
    return outcome;
  });
}

async function keepLive(device: Device, store: Store): Promise<void> {
  if (!(await store.read(isSetUp))) return;
  await markCounters(device.files, store);
  await takeSnapshot(device, 'restore');
}

async function addFiles(files: Files, staged: Staged, onProgress: OnProgress): Promise<void> {
  for (const [index, { name, size, sha256 }] of staged.files.entries()) {
    onProgress('Adding photos and files', index / staged.files.length);
    const path = storedPath(name);
    const sizeHere = await files.size(path);
    if (sizeHere === size && (await files.sha256(path)) === sha256) continue;
    // Stored files never change, so one of this name that differs has been damaged.
    if (sizeHere !== null) await files.remove(path);
    await files.move(`${staged.folder}/${name}`, path);
  }
}
