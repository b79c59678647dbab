import type { Device } from '../base/device';
import { isDamagedDatabase } from '../base/faults';
import { newScratchFolder } from '../base/scratch';
import { SCRATCH_FOLDER, STORED_FOLDER, type Files } from '../base/services/files';
import { listSetAside, listSnapshots, setDatabaseAside } from '../db/snapshots';
import { openStore, type Store } from '../db/store';
import { markCounters } from './counter-marks';
import { isSnapshotDue, removeUnused, rotateSnapshots } from './housekeeping';
import { storedPath } from './stored-paths';
import { isSetUp } from './summary';
import { inTurn } from './turns';

export interface StartedBook {
  store: Store;
  /** The day's snapshot and clean-up, if still to do. Call it once the app is up, and on resume. */
  tidyUp: () => Promise<void>;
}

/** Opens the store for the app. `report` hears of faults that do not stop it. */
export async function startBook(
  device: Device,
  report: (error: unknown) => void,
): Promise<StartedBook> {
  const { files } = device;
  await files.remove(SCRATCH_FOLDER).catch(report);
  // A file is written before its row, so only those from before this start can be judged unused.
  const earlierFiles = (await listFilesIfDue(device).catch(report)) ?? [];

  const store = await openStore(device).catch(async (error: unknown) => {
    if (!isDamagedDatabase(error)) throw error;
    report(error);
    await setDatabaseAside(device);
    return openStore(device);
  });
  store.onCommit(() => void inTurn(() => markCounters(files, store)).catch(report));

  const tidyUp = () =>
    inTurn(async () => {
      // An empty book may stand in for a lost one, whose snapshots and files must all stay.
      if (!(await isSnapshotDue(device)) || !(await store.read(isSetUp))) return;
      await markCounters(files, store);
      await rotateSnapshots(device);
      await removeUnused(device, store, earlierFiles.splice(0));
    });
  return { store, tidyUp };
}

async function listFilesIfDue(device: Device): Promise<string[]> {
  if (!(await isSnapshotDue(device))) return [];
  return (await device.files.list(STORED_FOLDER)).map(storedPath);
}

/** What this phone holds besides the live database. */
export async function readSpares(files: Files) {
  return { snapshots: await listSnapshots(files), setAside: await listSetAside(files) };
}

/** Hands over a database that was set aside, for someone to try to repair. */
export async function shareSetAside(device: Device, folder: string): Promise<void> {
  const archive = `${newScratchFolder(device)}/Damaged database.zip`;
  const paths = (await device.files.list(folder)).map((name) => `${folder}/${name}`);
  await device.zip.pack(paths, archive);
  await device.share(archive, 'application/zip');
}
