import { CompiledQuery, sql } from 'kysely';
import { localDate } from '../../base/calendar';
import type { Device } from '../../base/device';
import { safeFileName } from '../../base/file-names';
import { unwatched } from '../../base/progress';
import { newScratchFolder } from '../../base/scratch';
import type { Files } from '../../base/services/files';
import type { Reader, Store } from '../../db/store';
import { readFormat, readProfile } from '../../settings/profile';
import { readTaxRates } from '../../settings/tax-rates';
import { BYTE_ORDER_MARK, csvLines } from '../csv';
import type { Sheet } from './columns';
import { SHEETS } from './sheets';

const PAGE = 500;

type Values = Record<string, never>;

/** A page of a sheet. Its columns come back as c0, c1… and its keys as k0, k1… */
async function readPage(
  r: Reader,
  { table, key = ['id'], where = 'true', columns }: Sheet,
  last?: Values,
) {
  const selected = [
    ...Object.values(columns).map(
      (column, index) => `${typeof column === 'string' ? column : column.sql} as c${index}`,
    ),
    ...key.map((column, index) => `${column} as k${index}`),
  ];
  const after = last ? key.map((_, index) => last[`k${index}`]) : [];
  const beyond = last ? `and (${key.join()}) > (${key.map(() => '?').join()})` : '';
  const query = `select ${selected.join()} from ${table} t where ${where} ${beyond} order by ${key.join()} limit ${PAGE}`;
  return (await r.db.executeQuery<Values>(CompiledQuery.raw(query, after))).rows;
}

/** Writes a page at a time, so that twenty years of lines are never in memory together. */
async function writeSheet(
  r: Reader,
  files: Files,
  sheet: Sheet,
  path: string,
  onProgress: (fraction: number) => void,
) {
  const context = { format: await readFormat(r), rates: await readTaxRates(r) };
  const columns = Object.values(sheet.columns);
  const cellsOf = (row: Values) =>
    columns.map((column, index) => {
      const value = row[`c${index}`] ?? null;
      return typeof column === 'string' || value === null ? value : column.cell(value, context);
    });
  const { total } = await r.db
    .selectFrom(sheet.table)
    .select(sql<number>`count(*)`.as('total'))
    .where(sql.raw<boolean>(sheet.where ?? 'true'))
    .executeTakeFirstOrThrow();

  await files.writeText(path, BYTE_ORDER_MARK + csvLines([Object.keys(sheet.columns)]));
  let rows = await readPage(r, sheet);
  for (let done = 0; rows.length > 0; done += PAGE) {
    onProgress(done / total);
    await files.appendText(path, csvLines(rows.map(cellsOf)));
    rows = await readPage(r, sheet, rows.at(-1));
  }
}

export async function shareSheet(
  device: Device,
  store: Store,
  sheet: Sheet,
  onProgress = unwatched,
) {
  const path = `${newScratchFolder(device)}/${sheet.name} ${localDate(device.now())}.csv`;
  await store.read(writeSheet, device.files, sheet, path, (fraction: number) =>
    onProgress(sheet.name, fraction),
  );
  await device.share(path, 'text/csv');
}

/** Shares every sheet in one zip. They come from one read, so they agree with each other. */
export async function shareAllSheets(device: Device, store: Store, onProgress = unwatched) {
  const folder = newScratchFolder(device);
  const pathOf = ({ name }: Sheet) => `${folder}/${name}.csv`;
  const archive = await store.read(async (r) => {
    for (const [index, sheet] of SHEETS.entries()) {
      await writeSheet(r, device.files, sheet, pathOf(sheet), (fraction) =>
        onProgress(sheet.name, (index + fraction) / SHEETS.length),
      );
    }
    return `${folder}/${safeFileName((await readProfile(r)).name)} CSV ${r.today}.zip`;
  });
  await device.zip.pack(SHEETS.map(pathOf), archive);
  await device.share(archive, 'application/zip');
}
