/** Logos, photos and attachments. They never change once written. */
export const STORED_FOLDER = 'files';
/** PDFs and other files on their way out. Emptied at each start. */
export const SCRATCH_FOLDER = 'scratch';

/**
 * The app's own folder. Paths are relative to it, because iOS moves the folder on every update.
 * Writing creates missing parents and expects a name that is not in use.
 */
export interface Files {
  /** Copies in a file that a picker or the image service handed over. */
  copyIn: (uri: string, path: string) => Promise<void>;
  readBase64: (path: string) => Promise<string>;
  /** Bytes, or null when the file is missing. */
  size: (path: string) => Promise<number | null>;
  /** An address that an image component can load. */
  displayUri: (path: string) => Promise<string>;
  /** Removes a file or a whole folder, if it is there. */
  remove: (path: string) => Promise<void>;
}
