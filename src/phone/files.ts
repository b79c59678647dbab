import { Directory, File, Paths } from 'expo-file-system';
import { SCRATCH_FOLDER, type Files } from '../core/base/services/files';

// Scratch files go in the cache, which the systems leave out of their own backups.
const rootOf = (path: string) =>
  path.split('/')[0] === SCRATCH_FOLDER ? Paths.cache : Paths.document;

export const fileAt = (path: string) => new File(rootOf(path), path);
export const folderAt = (path: string) => new Directory(rootOf(path), path);

/** SQLite and the zip library take a plain path, and do not decode a URI. */
export const systemPath = ({ uri }: File | Directory) =>
  decodeURIComponent(uri.replace(/^file:\/\//, ''));

/** The file for a path, with its folder made ready for writing. */
export function newFileAt(path: string): File {
  const file = fileAt(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

const PICKER_CANCELLED = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

function nullIfCancelled(error: unknown): null {
  if (error instanceof Error && 'code' in error && PICKER_CANCELLED.includes(String(error.code)))
    return null;
  throw error;
}

export const files: Files = {
  copyIn: async (uri, path) => new File(uri).copy(newFileAt(path)),
  async copyOut(path) {
    const folder = await Directory.pickDirectoryAsync().catch(nullIfCancelled);
    if (!folder) return false;
    // An Android folder gives its files opaque addresses, so the copy is known only by being new.
    const before = new Set(folder.list().map(({ uri }) => uri));
    await fileAt(path).copy(folder);
    const wanted = await files.sha256(path);
    for (const added of folder.list().filter(({ uri }) => !before.has(uri))) {
      if (added instanceof File && (await added.digest('SHA-256')) === wanted) return true;
    }
    throw new Error('The copy does not match the original');
  },
  copy: async (from, to) => fileAt(from).copy(newFileAt(to)),
  move: async (from, to) => fileAt(from).move(newFileAt(to)),
  writeText: async (path, text) => newFileAt(path).write(text),
  appendText: async (path, text) => fileAt(path).write(text, { append: true }),
  readBytes: async (path) => fileAt(path).bytes(),
  readBase64: async (path) => fileAt(path).base64(),
  sha256: async (path) => fileAt(path).digest('SHA-256'),
  async size(path) {
    const file = fileAt(path);
    return file.exists ? file.size : null;
  },
  async list(path) {
    const folder = folderAt(path);
    // `list()` would build a native object for each of thousands of photos.
    return folder.exists ? (folder.info().files ?? []) : [];
  },
  freeBytes: async () => Paths.availableDiskSpace,
  displayUri: async (path) => fileAt(path).uri,
  async open(path, { name: title, mime: mimeType } = {}) {
    const file = fileAt(path);
    if (!file.exists || !(await file.canPreview({ mimeType }))) return false;
    await file.preview({ title, mimeType });
    return true;
  },
  async remove(path) {
    const uri = Paths.join(rootOf(path), path);
    const { exists, isDirectory } = Paths.info(uri);
    if (exists) (isDirectory ? new Directory(uri) : new File(uri)).delete();
  },
};
