import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { openBook, type BookOptions } from './book';
import { onDisk } from './contents';

/** A folder that lasts as long as the current test. */
export function temporaryFolder(): string {
  const folder = mkdtempSync(join(tmpdir(), 'contractor-crm-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** A book whose database is a real file, as restoring and crashing need. */
export const openBookOnDisk = (options?: BookOptions) =>
  openBook({ ...onDisk(temporaryFolder()), ...options });
