import { localDate } from '../base/calendar';
import type { Device } from '../base/device';
import { DAMAGED_RECORDS } from '../base/faults';
import { safeFileName } from '../base/file-names';
import { unwatched, type OnProgress } from '../base/progress';
import { Refusal, refuse } from '../base/refusal';
import { newScratchFolder } from '../base/scratch';
import type { Files } from '../base/services/files';
import { isSound, withCopy } from '../db/copies';
import type { Store, Writer } from '../db/store';
import { extractChecked, inBatches, readManifest, sizeOf } from './archive';
import { DATABASE_NAME, FORMAT, MANIFEST_NAME, type Manifest } from './manifest';
import { requireSpace } from './space';
import { markBackedUp } from './status';
import { fileName } from './stored-paths';
import { readContents, type BookSummary } from './summary';

export interface Backup {
  path: string;
  size: number;
  manifest: Manifest;
  summary: BookSummary;
}

/** For a fresh copy of the live database, whose faults are then the live one's. */
export async function requireSound(device: Device, copy: string): Promise<void> {
  if (!(await isSound(device, copy))) refuse(DAMAGED_RECORDS);
}

/** Makes the zip in the scratch folder, and proves that it unpacks to what went in. */
export async function createBackup(device: Device, onProgress = unwatched): Promise<Backup> {
  const { files, zip } = device;
  const folder = newScratchFolder(device);
  const work = `${folder}/work`;
  const database = `${work}/${DATABASE_NAME}`;
  const manifestPath = `${work}/${MANIFEST_NAME}`;
  try {
    onProgress('Copying your records', 0);
    const now = device.now();
    await device.database.saveCopy(database);
    await requireSound(device, database);
    const { summary, stored } = await withCopy(device, database, readContents);

    const { paths, ...contents } = await takeStock(files, [database, ...stored], onProgress);
    const manifest = { ...FORMAT, createdAt: now.toISOString(), ...contents };
    const size = sizeOf(manifest.entries);
    await requireSpace(files, size + Math.max(...inBatches(manifest.entries).map(sizeOf)));

    const path = `${folder}/${backupName(summary, now)}`;
    await files.writeText(manifestPath, JSON.stringify(manifest));
    await zip.pack([manifestPath, ...paths], path, (bytes) =>
      onProgress('Packing the backup', Math.min(bytes / size, 1)),
    );
    await verify(device, path, `${work}/trial`, onProgress);
    await files.remove(work);
    return { path, size, manifest, summary };
  } catch (error) {
    await files.remove(folder);
    throw error;
  }
}

// The time keeps two backups of one day apart in the same folder.
function backupName({ business }: BookSummary, now: Date): string {
  const time = now.toTimeString().slice(0, 8).replaceAll(':', '');
  return `${safeFileName(business ?? 'Business')} backup ${localDate(now)} ${time}.zip`;
}

async function takeStock(files: Files, wanted: string[], onProgress: OnProgress) {
  const paths: string[] = [];
  const entries: Manifest['entries'] = [];
  const missing: string[] = [];
  for (const [index, path] of wanted.entries()) {
    onProgress('Reading photos and files', index / wanted.length);
    const name = fileName(path);
    const size = await files.size(path);
    if (size === null) {
      missing.push(name);
    } else {
      paths.push(path);
      entries.push({ name, size, sha256: await files.sha256(path) });
    }
  }
  return { paths, entries, missing };
}

// The iOS zip writer ignores failed writes, so only unpacking shows that the archive is whole.
async function verify(device: Device, archive: string, folder: string, onProgress: OnProgress) {
  const step = 'Checking the backup';
  try {
    onProgress(step, 0);
    const manifest = await readManifest(device, archive, folder);
    await extractChecked(device, { archive, manifest, folder }, (fraction) => {
      onProgress(step, fraction);
      return device.files.remove(folder);
    });
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    refuse('The backup did not pass its check, so it was not kept. Free some space and try again.');
  }
}

/** A phone cannot tell a cancelled share from a finished one, so only the owner can confirm it. */
export const confirmKept = (w: Writer, { manifest }: Backup) =>
  markBackedUp(w.db, manifest.createdAt);

/** False when the owner picks no folder. */
export async function saveToFolder(device: Device, store: Store, backup: Backup) {
  const isSaved = await device.files.copyOut(backup.path);
  if (isSaved) await store.write(confirmKept, backup);
  return isSaved;
}
