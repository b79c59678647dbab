import { utf8toStringLoose } from '@exodus/bytes/utf8.js';
import type { Device } from '../base/device';
import { isDiskFull } from '../base/faults';
import { sumBy } from '../base/money';
import { refuse } from '../base/refusal';
import {
  DATABASE_NAME,
  MANIFEST_NAME,
  parseManifest,
  PROBLEMS,
  type Manifest,
  type ManifestEntry,
} from './manifest';

const MAX_MANIFEST_BYTES = 50e6;
const BATCH_BYTES = 100e6;

export const sizeOf = (entries: { size: number }[]) => sumBy(entries, (entry) => entry.size);

const leavesFolder = (name: string) => /^([\\/]|[a-z]:)|(^|[\\/])\.\.([\\/]|$)/i.test(name);

async function extract(device: Device, archive: string, names: string[], folder: string) {
  await device.zip.extract(archive, names, folder).catch((error: unknown) => {
    if (isDiskFull(error)) throw error;
    refuse(PROBLEMS.altered);
  });
}

/** Extracts only the manifest, and refuses unless the archive holds exactly what it lists. */
export async function readManifest(
  device: Device,
  archive: string,
  folder: string,
): Promise<Manifest> {
  const held = await device.zip.list(archive).catch(() => refuse(PROBLEMS.truncated));
  if (held.some(({ name }) => leavesFolder(name))) refuse(PROBLEMS.escaping);
  const sizes = new Map(held.map(({ name, size }) => [name, size]));
  if ((sizes.get(MANIFEST_NAME) ?? Infinity) > MAX_MANIFEST_BYTES) refuse(PROBLEMS.foreign);

  await extract(device, archive, [MANIFEST_NAME], folder);
  const bytes = await device.files.readBytes(`${folder}/${MANIFEST_NAME}`);
  const manifest = parseManifest(utf8toStringLoose(bytes));
  const names = manifest.entries.map(({ name }) => name);
  if ([...names, ...manifest.missing].some((name) => /^\.|[\\/]/.test(name))) {
    refuse(PROBLEMS.escaping);
  }
  const agrees =
    names.includes(DATABASE_NAME) &&
    held.length === new Set(names).size + 1 &&
    manifest.entries.every(({ name, size }) => sizes.get(name) === size);
  return agrees ? manifest : refuse(PROBLEMS.altered);
}

/** Runs of entries, small enough that trying out a backup needs little room. */
export function inBatches(entries: ManifestEntry[]): ManifestEntry[][] {
  const batches: ManifestEntry[][] = [];
  let bytes = Infinity;
  for (const entry of entries) {
    if (bytes + entry.size > BATCH_BYTES) {
      batches.push([]);
      bytes = 0;
    }
    batches.at(-1)?.push(entry);
    bytes += entry.size;
  }
  return batches;
}

/** Extracts every entry into `folder`, and refuses when one differs from its checksum. */
export async function extractChecked(
  device: Device,
  { archive, manifest, folder }: { archive: string; manifest: Manifest; folder: string },
  afterBatch: (fraction: number) => unknown,
): Promise<void> {
  let done = 0;
  for (const batch of inBatches(manifest.entries)) {
    const names = batch.map(({ name }) => name);
    await extract(device, archive, names, folder);
    for (const { name, sha256 } of batch) {
      if ((await device.files.sha256(`${folder}/${name}`)) !== sha256) refuse(PROBLEMS.altered);
    }
    done += sizeOf(batch);
    await afterBatch(done / sizeOf(manifest.entries));
  }
}
