import type { Store } from '../src/core/db/store';
import { planImport, type ImportKind } from '../src/core/transfer/import/kinds';
import type { Choices } from '../src/core/transfer/import/plan';
import { readTable } from '../src/core/transfer/import/source';

/** Plans the import of a file, given as its bytes or its text. */
export async function planFile(
  store: Store,
  kind: ImportKind,
  file: Uint8Array | string,
  options: Choices & { encoding?: string } = {},
) {
  const table = readTable(typeof file === 'string' ? Buffer.from(file) : file, options.encoding);
  if (table === 'garbled') throw new Error('The file is not valid in its encoding');
  return store.read(planImport, kind, table, options);
}
