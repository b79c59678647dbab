import type { Device } from './device';
import { refuse } from './refusal';
import { STORED_FOLDER, type Files } from './services/files';
import type { ImageLimits, PickedFile } from './services/pickers';

/** Shrinks a picked image into the stored files and gives its path. Call it before the write. */
export async function storeImage(device: Device, picked: PickedFile, limits: ImageLimits) {
  const shrunk = await device.images
    .shrink(picked.uri, limits)
    .catch(() => refuse(`“${picked.name}” could not be read as a picture. Try a JPEG or PNG.`));
  const path = `${STORED_FOLDER}/${device.randomUuid()}.${limits.format}`;
  await device.files.copyIn(shrunk, path);
  return path;
}

/** A stored image as a data URI, since iOS prints no local files. Null when it is missing. */
export async function inlineImage(files: Files, path: string | null): Promise<string | null> {
  if (!path || (await files.size(path)) === null) return null;
  const format = path.endsWith('.png') ? 'png' : 'jpeg';
  return `data:image/${format};base64,${await files.readBase64(path)}`;
}
