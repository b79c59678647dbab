import { unwatched, type OnProgress } from '../../base/progress';
import { attempt, Refusal, refuse } from '../../base/refusal';
import type { Reader, Writer } from '../../db/store';
import { readFormat, readProfile } from '../../settings/profile';
import { readTaxRates } from '../../settings/tax-rates';
import { settleConventions, type Conventions } from './conventions';
import { fieldsOf } from './fields';
import { guessMapping } from './guess-mapping';
import type { Mapping } from './headings';
import type { Importer } from './importer';
import { type Row, type Table } from './table';

const BATCH = 200;

/** What the user has decided in the preview. */
export interface Choices extends Partial<Conventions> {
  mapping?: Mapping;
}

export interface PlannedRow<Draft> {
  row: number;
  draft: Draft;
  /** Which record or earlier row it repeats. */
  duplicate?: string;
}

/** Works through a long list, letting the screen draw between batches. */
async function inBatches<Item>(
  items: Item[],
  onProgress: (fraction: number) => void,
  work: (batch: Item[]) => Promise<void>,
) {
  for (let start = 0; start < items.length; start += BATCH) {
    onProgress(start / items.length);
    if (start > 0) await new Promise((resolve) => setTimeout(resolve));
    await work(items.slice(start, start + BATCH));
  }
}

/** Gives the function that says which earlier row of the file these keys repeat. */
function repeatFinder(unit: Table['unit']) {
  const firstRows = new Map<string, number>();
  return (keys: Record<string, string | null>, row: number) => {
    const named = Object.entries(keys).filter(([, key]) => key !== null);
    for (const [what, key] of named) {
      const first = firstRows.get(`${what} ${key}`);
      if (first) return `Same ${what} as ${unit} ${first}`;
    }
    for (const [what, key] of named) firstRows.set(`${what} ${key}`, row);
    return undefined;
  };
}

/** Works out what importing a file would do. Nothing is saved until `save` runs. */
export async function planWith<Draft>(
  r: Reader,
  importer: Importer<Draft>,
  table: Table,
  choices: Choices = {},
  onProgress = unwatched,
) {
  const format = await readFormat(r);
  const business = { profile: await readProfile(r), rates: await readTaxRates(r), format };
  const mapping = choices.mapping ?? guessMapping(table, importer.roles);
  const { conventions, doubts, needsAnswer } = settleConventions(table, mapping, choices);
  const draftOf = importer.reader(fieldsOf(table, mapping, conventions, format.decimals), business);
  const read = (row: Row) =>
    row.cells.slice(table.headings.length).some(Boolean)
      ? refuse(
          'It has more cells than there are headings. A value with a comma in it needs quotation marks.',
        )
      : draftOf(row);

  const entries: PlannedRow<Draft>[] = [];
  const skipped: { row: number; why: string }[] = [];
  const findRepeat = repeatFinder(table.unit);
  await inBatches(
    table.rows,
    (fraction) => onProgress('Checking the rows', fraction),
    async (rows) => {
      const fresh: PlannedRow<Draft>[] = [];
      for (const row of rows) {
        const draft = attempt(() => read(row));
        if (draft instanceof Refusal) skipped.push({ row: row.number, why: draft.message });
        else fresh.push({ row: row.number, draft });
      }
      const saved = await importer.findSaved(
        r,
        fresh.map(({ draft }) => draft),
      );
      fresh.forEach(({ row, draft }, index) => {
        const duplicate = saved[index] ?? findRepeat(importer.keysOf(draft), row);
        if (duplicate instanceof Refusal) skipped.push({ row, why: duplicate.message });
        else entries.push({ row, draft, duplicate });
      });
    },
  );

  return {
    roles: importer.roles,
    mapping,
    doubts,
    needsAnswer,
    skipped: skipped.sort((a, b) => a.row - b.row),
    entries: entries.map((entry) =>
      Object.assign(entry, { describe: () => importer.describe(entry.draft, format) }),
    ),
    /** Gives how many records it saved. */
    save: async (w: Writer, withDuplicates: boolean, onSaving: OnProgress = unwatched) => {
      if (needsAnswer) refuse('First say how this file writes its dates and amounts.');
      const drafts = entries
        .filter(({ duplicate }) => withDuplicates || !duplicate)
        .map(({ draft }) => draft);
      await inBatches(
        drafts,
        (fraction) => onSaving('Importing', fraction),
        (batch) => importer.save(w, batch),
      );
      return drafts.length;
    },
  };
}

export type Plan = Awaited<ReturnType<typeof planWith<unknown>>>;
