import { toBase64 } from '@exodus/bytes/base64.js';
import type { Files } from '../../src/core/base/services/files';

/** Files live in the browser's origin-private file system, so they survive a reload. */

async function locate(path: string, create = false) {
  const folders = ['app', ...path.split('/')];
  const name = folders.pop() ?? '';
  let folder = await navigator.storage.getDirectory();
  for (const child of folders) folder = await folder.getDirectoryHandle(child, { create });
  return { folder, name };
}

function nullIfMissing(error: unknown): null {
  if (error instanceof DOMException && error.name === 'NotFoundError') return null;
  throw error;
}

export async function readBlob(path: string): Promise<File> {
  const { folder, name } = await locate(path);
  return (await folder.getFileHandle(name)).getFile();
}

export async function writeBlob(path: string, blob: Blob): Promise<void> {
  const { folder, name } = await locate(path, true);
  const file = await folder.getFileHandle(name, { create: true });
  await blob.stream().pipeTo(await file.createWritable());
}

const displayed = new Map<string, string>();

export const files: Files = {
  copyIn: async (uri, path) => writeBlob(path, await (await fetch(uri)).blob()),
  readBase64: async (path) => toBase64(new Uint8Array(await (await readBlob(path)).arrayBuffer())),
  size: (path) => readBlob(path).then((file) => file.size, nullIfMissing),
  async displayUri(path) {
    const uri = displayed.get(path) ?? URL.createObjectURL(await readBlob(path));
    displayed.set(path, uri);
    return uri;
  },
  async remove(path) {
    await locate(path)
      .then(({ folder, name }) => folder.removeEntry(name, { recursive: true }))
      .catch(nullIfMissing);
  },
};
