import { BlobReader, ZipReader, ZipWriter } from '@zip.js/zip.js/index-native.js';
import type { Zip } from '../../src/core/base/services/zip';

interface Streams {
  readBlob: (path: string) => Promise<Blob>;
  openForWriting: (path: string) => Promise<WritableStream>;
}

/** Real zip files, streamed by zip.js in the browser and under Node. */
export function streamingZip({ readBlob, openForWriting }: Streams): Zip {
  // Unsafe names are listed as the phone's library lists them, for core to refuse.
  const entriesOf = async (archive: string) =>
    new ZipReader(new BlobReader(await readBlob(archive)), {
      useWebWorkers: false,
      checkCrc32: true,
      filenameValidation: 'tolerant',
    }).getEntries();

  return {
    async pack(paths, archive, onWritten) {
      const writer = new ZipWriter(await openForWriting(archive), {
        useWebWorkers: false,
        level: 0,
      });
      let written = 0;
      for (const path of paths) {
        const blob = await readBlob(path);
        await writer.add(path.replace(/.*\//, ''), new BlobReader(blob));
        onWritten?.((written += blob.size));
      }
      await writer.close();
    },
    list: async (archive) =>
      (await entriesOf(archive)).map((entry) => ({
        name: entry.filename,
        size: entry.uncompressedSize,
      })),
    async extract(archive, names, folder) {
      const wanted = new Set(names);
      for (const entry of await entriesOf(archive)) {
        if (entry.directory || !wanted.has(entry.filename)) continue;
        await entry.getData(await openForWriting(`${folder}/${entry.filename}`));
      }
    },
  };
}
