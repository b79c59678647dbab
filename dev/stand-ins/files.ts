import { toBase64 } from '@exodus/bytes/base64.js';
import { toHex } from '@exodus/bytes/hex.js';
import type { Files } from '../../src/core/base/services/files';
import { STORAGE_PREFIX } from './starting-book';

/** Files live in the browser's origin-private file system, so they survive a reload. */

async function locate(path: string, create = false) {
  const folders = [`${STORAGE_PREFIX}app`, ...path.split('/')];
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

export async function openForWriting(
  path: string,
): Promise<WritableStream<Uint8Array<ArrayBuffer>>> {
  const { folder, name } = await locate(path, true);
  return (await folder.getFileHandle(name, { create: true })).createWritable();
}

export async function writeBlob(path: string, blob: Blob): Promise<void> {
  await blob.stream().pipeTo(await openForWriting(path));
}

export async function download(path: string, as: { name?: string; mime?: string } = {}) {
  const file = await readBlob(path);
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file.slice(0, file.size, as.mime));
  link.download = as.name ?? file.name;
  link.click();
}

const displayed = new Map<string, string>();

export const files: Files = {
  copyIn: async (uri, path) => writeBlob(path, await (await fetch(uri)).blob()),
  copyOut: (path) => download(path).then(() => true),
  copy: async (from, to) => writeBlob(to, await readBlob(from)),
  move: (from, to) => files.copy(from, to).then(() => files.remove(from)),
  writeText: (path, text) => writeBlob(path, new Blob([text])),
  appendText: async (path, text) => writeBlob(path, new Blob([await readBlob(path), text])),
  readBytes: async (path) => new Uint8Array(await (await readBlob(path)).arrayBuffer()),
  readBase64: async (path) => toBase64(await files.readBytes(path)),
  async sha256(path) {
    const bytes = await (await readBlob(path)).arrayBuffer();
    return toHex(new Uint8Array(await crypto.subtle.digest('SHA-256', bytes)));
  },
  size: (path) => readBlob(path).then((file) => file.size, nullIfMissing),
  async list(path) {
    const found = await locate(`${path}/`).catch(nullIfMissing);
    return found ? Array.fromAsync(found.folder.keys()) : [];
  },
  async freeBytes() {
    const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
  async displayUri(path) {
    const uri = displayed.get(path) ?? URL.createObjectURL(await readBlob(path));
    displayed.set(path, uri);
    return uri;
  },
  // Downloaded, since an attached web page opened in a tab would run with the app's own origin.
  open: async (path, as) => (await download(path, as).catch(nullIfMissing)) !== null,
  async remove(path) {
    await locate(path)
      .then(({ folder, name }) => folder.removeEntry(name, { recursive: true }))
      .catch(nullIfMissing);
  },
};
