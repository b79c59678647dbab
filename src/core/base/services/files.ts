/** Logos, photos and attachments, with no subfolders. They never change once written. */
export const STORED_FOLDER = 'files';
/** PDFs and other files on their way in or out. Emptied at each start. */
export const SCRATCH_FOLDER = 'scratch';

/**
 * The app's own folder. Paths are relative to it, because iOS moves the folder on every update.
 * Writing creates missing parents and expects a name that is not in use.
 */
export interface Files {
  /** Copies in a file that a picker or the image service handed over. */
  copyIn: (uri: string, path: string) => Promise<void>;
  /** Asks for a folder and leaves a checked copy there. False when the user cancels. */
  copyOut: (path: string) => Promise<boolean>;
  copy: (from: string, to: string) => Promise<void>;
  /** Renames a file in one step, so it is never seen half written. */
  move: (from: string, to: string) => Promise<void>;
  /** As UTF-8. */
  writeText: (path: string, text: string) => Promise<void>;
  /** Adds to the end of a file that `writeText` began. */
  appendText: (path: string, text: string) => Promise<void>;
  readBytes: (path: string) => Promise<Uint8Array>;
  readBase64: (path: string) => Promise<string>;
  /** In lowercase hexadecimal. */
  sha256: (path: string) => Promise<string>;
  /** Bytes, or null when the file is missing. */
  size: (path: string) => Promise<number | null>;
  /** The names of what a folder holds. A missing folder holds nothing. */
  list: (folder: string) => Promise<string[]>;
  freeBytes: () => Promise<number>;
  /** An address that an image component can load. */
  displayUri: (path: string) => Promise<string>;
  /** Shows a file in the system's viewer. False when it is missing or no app can show it. */
  open: (path: string, as?: { name?: string; mime?: string }) => Promise<boolean>;
  /** Removes a file or a whole folder, if it is there. */
  remove: (path: string) => Promise<void>;
}
