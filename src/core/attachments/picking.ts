import type { Device } from '../base/device';
import { Refusal } from '../base/refusal';
import type { PickedFile } from '../base/services/pickers';
import type { Reader, Store, Writer } from '../db/store';
import { ownerOf, type Owner } from '../timeline/owner';
import { attachFiles } from './attachments';
import { storeFile, type StoredFile } from './stored-files';

export type FileSource = 'camera' | 'photos' | 'file';

export interface Picked {
  files: StoredFile[];
  /** Why anything was left out, in words for the user. */
  problems: string[];
}

const CAMERA_REFUSED =
  'The app is not allowed to use the camera. Allow it in the phone’s settings, or choose a photo or file instead.';

async function setCameraTarget(w: Writer, owner: Owner | null): Promise<void> {
  await w.db.deleteFrom('cameraTarget').execute();
  if (owner) await w.db.insertInto('cameraTarget').values(owner).execute();
}

const readCameraTarget = (r: Reader) =>
  r.db.selectFrom('cameraTarget').selectAll().executeTakeFirst();

/** One at a time, since each photo is decoded in memory. A bad one does not stop the rest. */
async function storeEach(device: Device, chosen: PickedFile[]): Promise<Picked> {
  const picked: Picked = { files: [], problems: [] };
  for (const file of chosen) {
    try {
      picked.files.push(await storeFile(device, file));
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      picked.problems.push(error.message);
    }
  }
  return picked;
}

/** Opens a picker and stores what is chosen. The caller then writes the rows. */
export async function pickFiles(
  store: Store,
  device: Device,
  owner: Owner,
  source: FileSource,
): Promise<Picked> {
  await store.write(setCameraTarget, owner);
  try {
    const chosen = await device.pickers[source]({ multiple: true });
    if (chosen === 'refused') return { files: [], problems: [CAMERA_REFUSED] };
    return await storeEach(device, [chosen ?? []].flat());
  } finally {
    await store.write(setCameraTarget, null);
  }
}

/** Attaches photos that were being taken when Android closed the app. Null when there were none. */
export async function recoverPhotos(store: Store, device: Device) {
  const target = await store.read(readCameraTarget);
  if (!target) return null;
  const owner = ownerOf(target);
  const interrupted = await device.pickers.interruptedPhotos();
  const picked = await storeEach(device, interrupted);
  await store.write(async (w) => {
    await attachFiles(w, owner, picked.files);
    await setCameraTarget(w, null);
  });
  return interrupted.length > 0 ? { owner, ...picked } : null;
}
