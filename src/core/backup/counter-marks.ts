import { safeFileName } from '../base/file-names';
import type { Files } from '../base/services/files';
import type { Db } from '../db/schema';
import type { Store } from '../db/store';

/**
 * Each business's counters are also kept outside the database, so that going back to older records
 * never prints a number twice. A mark is an empty file, such as `invoice-13-12`: a name is either
 * there or not, and cannot be half written.
 */

async function readCounters(db: Db) {
  const counters = await db
    .selectFrom(['profile', 'counters'])
    .select(['profile.id', 'type', 'next', 'lastUsed'])
    .execute();
  return { counters, folder: `counters/${safeFileName(counters[0]?.id ?? 'none')}` };
}

async function readMarks(files: Files, folder: string) {
  return (await files.list(folder)).map((name) => {
    const [type, next, lastUsed] = name.split('-');
    return { name, type, next: Number(next), lastUsed: Number(lastUsed) };
  });
}

export async function markCounters(files: Files, store: Store): Promise<void> {
  const { counters, folder } = await store.read((r) => readCounters(r.db));
  const marks = await readMarks(files, folder);
  for (const { type, next, lastUsed } of counters) {
    const name = `${type}-${next}-${lastUsed}`;
    if (!marks.some((mark) => mark.name === name)) await files.writeText(`${folder}/${name}`, '');
    for (const mark of marks) {
      const isPassed = mark.type === type && mark.name !== name && mark.lastUsed <= lastUsed;
      if (isPassed) await files.remove(`${folder}/${mark.name}`);
    }
  }
}

/** Raises a copy's counters to their marks. False when this phone has none for that business. */
export async function raiseToMarks(files: Files, db: Db): Promise<boolean> {
  const { counters, folder } = await readCounters(db);
  const marks = await readMarks(files, folder);
  for (const counter of counters) {
    const known = [counter, ...marks.filter((mark) => mark.type === counter.type)];
    const highest = (key: 'next' | 'lastUsed') => Math.max(...known.map((each) => each[key]));
    await db
      .updateTable('counters')
      .set({ next: highest('next'), lastUsed: highest('lastUsed') })
      .where('type', '=', counter.type)
      .execute();
  }
  return marks.length > 0;
}
