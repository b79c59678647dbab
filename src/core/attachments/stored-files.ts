import type { Device } from '../base/device';
import { safeFileName } from '../base/file-names';
import { refuse } from '../base/refusal';
import { newScratchFolder } from '../base/scratch';
import { STORED_FOLDER } from '../base/services/files';
import type { PickedFile } from '../base/services/pickers';
import { storeImage } from '../base/stored-images';

const MAX_MEGABYTES = 20;
const MAX_BYTES = MAX_MEGABYTES * 1024 * 1024;
const MAX_EDGE = 2000;
/** Pictures that both systems can decode. Any other kind is kept as a plain file. */
const PHOTO_TYPE = /^(image\/)?(jpe?g|png|hei[cf]|webp|avif|bmp|gif)$/;

export interface StoredFile {
  name: string;
  filePath: string;
  mime: string;
  sizeBytes: number;
}

export const isPhoto = ({ mime }: Pick<StoredFile, 'mime'>) => PHOTO_TYPE.test(mime);

function splitName(name: string) {
  const [, stem = name, extension] = /^(.+)\.([a-z\d]{1,8})$/i.exec(name) ?? [];
  return { stem, extension: extension?.toLowerCase() };
}

function refuseSize({ name }: PickedFile): never {
  refuse(`“${name}” is larger than ${MAX_MEGABYTES} MB, the most that can be attached.`);
}

async function copyPhoto(device: Device, picked: PickedFile) {
  const format = picked.mime === 'image/png' ? 'png' : 'jpeg';
  return {
    name: `${splitName(picked.name).stem}.${format === 'png' ? 'png' : 'jpg'}`,
    filePath: await storeImage(device, picked, { maxEdge: MAX_EDGE, format }),
    mime: `image/${format}`,
  };
}

async function copyAsItIs({ files, randomUuid }: Device, picked: PickedFile) {
  const { uri, name, mime, size = 0 } = picked;
  // Spares copying a long video only to throw it away.
  if (size > MAX_BYTES) refuseSize(picked);
  const filePath = `${STORED_FOLDER}/${randomUuid()}.${splitName(name).extension ?? 'bin'}`;
  await files.copyIn(uri, filePath);
  return { name, filePath, mime };
}

/** Brings a picked file into the app, shrinking a photo. Call it before the write. */
export async function storeFile(device: Device, picked: PickedFile): Promise<StoredFile> {
  const looksLikePhoto = isPhoto(picked) || PHOTO_TYPE.test(splitName(picked.name).extension ?? '');
  const file = await (looksLikePhoto ? copyPhoto : copyAsItIs)(device, picked);
  const sizeBytes = (await device.files.size(file.filePath)) ?? 0;
  if (sizeBytes <= MAX_BYTES) return { ...file, sizeBytes };
  await device.files.remove(file.filePath);
  refuseSize(picked);
}

type NamedFile = Omit<StoredFile, 'sizeBytes'>;

async function checkPresent({ files }: Device, { name, filePath }: NamedFile) {
  if ((await files.size(filePath)) === null) {
    refuse(`“${name}” is missing from this phone. A backup may still have it.`);
  }
}

/** Shares a copy under the file's own name, since the stored one is named by id. */
export async function shareFile(device: Device, file: NamedFile): Promise<void> {
  await checkPresent(device, file);
  const { stem, extension } = splitName(file.name);
  const name = [safeFileName(stem), extension].filter(Boolean).join('.');
  const copy = `${newScratchFolder(device)}/${name}`;
  await device.files.copy(file.filePath, copy);
  await device.share(copy, file.mime);
}

export async function openFile(device: Device, file: NamedFile): Promise<void> {
  await checkPresent(device, file);
  if (!(await device.files.open(file.filePath, { name: file.name, mime: file.mime }))) {
    refuse(`No app on this phone can open “${file.name}”. Try sharing it instead.`);
  }
}
