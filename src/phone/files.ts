import { Directory, File, Paths } from 'expo-file-system';
import { SCRATCH_FOLDER, type Files } from '../core/base/services/files';

// Scratch files go in the cache, which the systems leave out of their own backups.
const rootOf = (path: string) =>
  path.split('/')[0] === SCRATCH_FOLDER ? Paths.cache : Paths.document;

export const fileAt = (path: string) => new File(rootOf(path), path);

/** The file for a path, with its folder made ready for writing. */
export function newFileAt(path: string): File {
  const file = fileAt(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export const files: Files = {
  copyIn: async (uri, path) => new File(uri).copy(newFileAt(path)),
  readBase64: async (path) => fileAt(path).base64(),
  async size(path) {
    const file = fileAt(path);
    return file.exists ? file.size : null;
  },
  displayUri: async (path) => fileAt(path).uri,
  async remove(path) {
    const uri = Paths.join(rootOf(path), path);
    const { exists, isDirectory } = Paths.info(uri);
    if (exists) (isDirectory ? new Directory(uri) : new File(uri)).delete();
  },
};
