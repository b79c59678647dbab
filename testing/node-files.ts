import { copyFile, mkdir, readFile, rm, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Files } from '../src/core/base/services/files';

/** Real files under `root`. A picked file's URI is its path. */
export function nodeFiles(root: string): Files {
  const at = (path: string) => join(root, path);
  async function ready(path: string) {
    await mkdir(dirname(at(path)), { recursive: true });
    return at(path);
  }
  return {
    copyIn: async (uri, path) => copyFile(uri, await ready(path)),
    readBase64: (path) => readFile(at(path), 'base64'),
    size: (path) =>
      stat(at(path)).then(
        ({ size }) => size,
        () => null,
      ),
    displayUri: async (path) => at(path),
    remove: (path) => rm(at(path), { recursive: true, force: true }),
  };
}
