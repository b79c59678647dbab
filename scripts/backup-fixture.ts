import { copyFileSync, rmSync } from 'node:fs';
import { FORMAT } from '../src/core/backup/manifest';
import { MIGRATIONS } from '../src/core/db/migrate';
import { openBook } from '../testing/book';
import { backUp } from '../testing/contents';
import { fillBook } from '../testing/full-book';

/** Writes the test backup for the current format and schema. Those of released versions stay. */
async function main() {
  const book = await openBook();
  await fillBook(book);
  const fixture = `src/core/backup/fixtures/format-${FORMAT.version}-schema-${MIGRATIONS.length}.zip`;
  copyFileSync(await backUp(book.device), fixture);
  rmSync(book.device.folder, { recursive: true });
  console.log(`Wrote ${fixture}`);
}

void main();
