import { createHash } from 'node:crypto';
import { constants, createReadStream, existsSync } from 'node:fs';
import * as fs from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { Files } from '../src/core/base/services/files';

/** The full path for a new file, with its folder made. Like a phone, it will not overwrite. */
export async function newPathIn(root: string, path: string): Promise<string> {
  const target = join(root, path);
  if (existsSync(target)) throw new Error(`${path} already exists`);
  await fs.mkdir(dirname(target), { recursive: true });
  return target;
}

/** Real files under `root`. A picked file's URI is its path. */
export function nodeFiles(root: string): Files {
  const at = (path: string) => join(root, path);
  const copyIn: Files['copyIn'] = async (uri, path) =>
    fs.copyFile(uri, await newPathIn(root, path), constants.COPYFILE_FICLONE);
  return {
    copyIn,
    copyOut: async () => false,
    copy: (from, to) => copyIn(at(from), to),
    move: async (from, to) => fs.rename(at(from), await newPathIn(root, to)),
    writeText: async (path, text) => fs.writeFile(await newPathIn(root, path), text),
    appendText: (path, text) => fs.appendFile(at(path), text),
    readBytes: (path) => fs.readFile(at(path)),
    readBase64: (path) => fs.readFile(at(path), 'base64'),
    async sha256(path) {
      const hash = createHash('sha256');
      await pipeline(createReadStream(at(path)), hash);
      return hash.digest('hex');
    },
    size: (path) =>
      fs.stat(at(path)).then(
        ({ size }) => size,
        () => null,
      ),
    list: async (folder) => (existsSync(at(folder)) ? fs.readdir(at(folder)) : []),
    async freeBytes() {
      await fs.mkdir(root, { recursive: true });
      const { bavail, bsize } = await fs.statfs(root);
      return bavail * bsize;
    },
    displayUri: async (path) => at(path),
    open: async (path) => existsSync(at(path)),
    remove: (path) => fs.rm(at(path), { recursive: true, force: true }),
  };
}
