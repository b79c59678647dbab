import { createWriteStream, openAsBlob } from 'node:fs';
import { join } from 'node:path';
import { Writable } from 'node:stream';
import { streamingZip } from '../dev/stand-ins/zip';
import { newPathIn } from './node-files';

export const nodeZip = (root: string) =>
  streamingZip({
    readBlob: (path) => openAsBlob(join(root, path)),
    openForWriting: async (path) => Writable.toWeb(createWriteStream(await newPathIn(root, path))),
  });
