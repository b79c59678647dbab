import { refuse } from '../base/refusal';
import type { Files } from '../base/services/files';

/** Rounded up, in the decimal units that a phone's own storage screen uses. */
export function sizeLabel(bytes: number): string {
  return bytes > 1e9 ? `${Math.ceil(bytes / 1e8) / 10} GB` : `${Math.ceil(bytes / 1e6)} MB`;
}

export async function requireSpace(files: Files, bytes: number): Promise<void> {
  const short = bytes - (await files.freeBytes());
  if (short > 0) {
    refuse(`There is not enough free space on this phone. Free ${sizeLabel(short)} and try again.`);
  }
}
