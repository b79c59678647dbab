import {
  listContents,
  NO_COMPRESSION,
  zip as pack,
  subscribe,
  unzip,
} from 'react-native-zip-archive';
import type { Zip } from '../core/base/services/zip';
import { fileAt, folderAt, newFileAt, systemPath } from './files';

export const zip: Zip = {
  async pack(paths, archive, onWritten) {
    const target = newFileAt(archive);
    const sources = paths.map((path) => systemPath(fileAt(path)));
    // For a list of files Android always reports 100%, so the archive's size is the measure.
    const progress = subscribe(() => onWritten?.(target.size));
    try {
      await pack(sources, systemPath(target), NO_COMPRESSION);
    } finally {
      progress.remove();
    }
  },
  async list(archive) {
    const entries = await listContents(systemPath(fileAt(archive)));
    return entries.map(({ path, size }) => ({ name: path, size }));
  },
  async extract(archive, entries, path) {
    const folder = folderAt(path);
    folder.create({ intermediates: true, idempotent: true });
    await unzip(systemPath(fileAt(archive)), systemPath(folder), { entries });
  },
};
