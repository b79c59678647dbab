import { readFileSync } from 'node:fs';
import type { App } from './app';

export const zipFile = (buffer: Buffer) => ({
  name: 'backup.zip',
  mimeType: 'application/zip',
  buffer,
});

/** From the first screen of an empty install to "Your records are back". */
export async function restoreAtWelcome(app: App, path: string) {
  await app.tap(/^Restore/);
  await app.pick('Choose a backup file', zipFile(readFileSync(path)));
  await app.tap('Restore');
  await app.sees('Your records are back');
}
