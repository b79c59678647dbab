import type { Timestamp } from '../base/calendar';
import type { Device } from '../base/device';
import { unwatched } from '../base/progress';
import { refuse } from '../base/refusal';
import { newScratchFolder } from '../base/scratch';
import type { Copy } from '../base/services/database';
import { isSound, withCopy } from '../db/copies';
import { migrate, MIGRATIONS, readVersion } from '../db/migrate';
import type { Db } from '../db/schema';
import type { Snapshot } from '../db/snapshots';
import { extractChecked, readManifest, sizeOf } from './archive';
import { DATABASE_NAME, PROBLEMS, type ManifestEntry } from './manifest';
import { requireSpace } from './space';
import { storedPath } from './stored-paths';
import { readContents, type BookSummary } from './summary';

/** A backup or snapshot that has passed every check. Nothing live has been touched yet. */
export interface Staged {
  kind: 'backup' | 'snapshot';
  folder: string;
  madeAt: Timestamp;
  summary: BookSummary;
  /** The stored files that wait in the folder. */
  files: ManifestEntry[];
  missingFiles: number;
}

/** Works on a staged database, brought up to this version of the app. */
export function withStaged<Result>(
  device: Device,
  folder: string,
  work: (db: Db, copy: Copy) => Promise<Result>,
): Promise<Result> {
  return withCopy(device, `${folder}/${DATABASE_NAME}`, async (db, copy) => {
    const version = await readVersion(db);
    if (version < 1) refuse(PROBLEMS.foreign);
    if (version > MIGRATIONS.length) refuse(PROBLEMS.newer);
    await migrate(db, MIGRATIONS);
    return work(db, copy);
  });
}

async function inspect(device: Device, folder: string) {
  if (!(await isSound(device, `${folder}/${DATABASE_NAME}`))) refuse(PROBLEMS.damaged);
  return withStaged(device, folder, readContents);
}

async function stage(device: Device, fill: (folder: string) => Promise<Omit<Staged, 'folder'>>) {
  const folder = newScratchFolder(device);
  try {
    return { folder, ...(await fill(folder)) };
  } catch (error) {
    await device.files.remove(folder);
    throw error;
  }
}

/** `uri` is that of a picked file. */
export function stageBackup(device: Device, uri: string, onProgress = unwatched): Promise<Staged> {
  return stage(device, async (folder) => {
    const archive = `${folder}/picked/backup.zip`;
    onProgress('Fetching the file', 0);
    await device.files.copyIn(uri, archive);
    const manifest = await readManifest(device, archive, folder);
    const files = manifest.entries.filter(({ name }) => name !== DATABASE_NAME);
    // The database is written three times: here, to SQLite's log, and into its place.
    const databaseSize = sizeOf(manifest.entries) - sizeOf(files);
    await requireSpace(device.files, sizeOf(files) + 3 * databaseSize);

    await extractChecked(device, { archive, manifest, folder }, (fraction) =>
      onProgress('Unpacking and checking', fraction),
    );
    await device.files.remove(archive);
    const { summary, stored } = await inspect(device, folder);
    const listed = new Set([...files.map(({ name }) => name), ...manifest.missing].map(storedPath));
    if (!stored.every((path) => listed.has(path))) refuse(PROBLEMS.altered);
    const missingFiles = manifest.missing.length;
    return { kind: 'backup', madeAt: manifest.createdAt, summary, files, missingFiles };
  });
}

/** Stored files are kept for as long as a snapshot refers to them, so only its database is staged. */
export function stageSnapshot(
  device: Device,
  snapshot: Snapshot,
  onProgress = unwatched,
): Promise<Staged> {
  return stage(device, async (folder) => {
    onProgress('Checking the snapshot', 0);
    await device.files.copy(snapshot.path, `${folder}/${DATABASE_NAME}`);
    const { summary } = await inspect(device, folder);
    return { kind: 'snapshot', madeAt: snapshot.takenAt, summary, files: [], missingFiles: 0 };
  });
}

/** A folder that cannot be removed now goes with the other scratch files at the next start. */
export const discardStaged = (device: Device, { folder }: Staged) =>
  device.files.remove(folder).catch(() => undefined);
