export interface ZipEntry {
  name: string;
  /** Bytes once extracted. */
  size: number;
}

/** Streams between files, so an archive may be far larger than memory. Paths are those of `Files`. */
export interface Zip {
  /** Stores files side by side, each under its own name, in a new archive. */
  pack: (paths: string[], archive: string, onWritten?: (bytes: number) => void) => Promise<void>;
  /** Rejects when the file is not a whole zip. */
  list: (archive: string) => Promise<ZipEntry[]>;
  extract: (archive: string, names: string[], folder: string) => Promise<void>;
}
