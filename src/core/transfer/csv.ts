import Papa from 'papaparse';
import { fixedDecimal } from '../base/decimal';
import type { Device } from '../base/device';
import { safeFileName } from '../base/file-names';
import { newScratchFolder } from '../base/scratch';

/** Text, a blank, or a number made with `decimal`. */
export type Cell = string | null | { number: string };

/** A scaled whole number as a cell: `decimal(-4750, 2)` is written `-47.50`. */
export const decimal = (value: number, decimals: number): Cell => ({
  number: fixedDecimal(value, decimals),
});

// Text that already has the apostrophe gets another, so that taking one off always undoes this.
const FORMULA = /^'*(?:\s*[=+\-@]|[\t\r])/;

/** A leading apostrophe keeps a spreadsheet from running text as a formula. */
const guardFormula = (text: string) => (FORMULA.test(text) ? `'${text}` : text);

export const unguardFormula = (text: string) =>
  text.startsWith("'") && FORMULA.test(text) ? text.slice(1) : text;

const written = (cell: Cell) => (typeof cell === 'string' ? guardFormula(cell) : cell?.number);

// Excel splits on semicolons in much of Europe, where an unquoted `a;=b` would start a formula.
const needsQuotes = (text: unknown) => typeof text === 'string' && /[;\t]/.test(text);

const NESTED = { delimiter: ' | ', newline: '\n' } as const;

/** A small table inside one cell, a row to a line: `Labour | 2 | 50.00`. */
export const nest = (rows: string[][]) =>
  Papa.unparse(rows, { ...NESTED, quotes: (text: string) => text.includes('|') });

export const unnest = (cell: string) => Papa.parse<string[]>(cell, NESTED).data;

/** Without it, Excel reads UTF-8 as the Windows code page. */
export const BYTE_ORDER_MARK = '\uFEFF';

export function csvLines(rows: readonly (readonly Cell[])[]): string {
  const cells = rows.map((row) => row.map(written));
  return `${Papa.unparse(cells, { quotes: needsQuotes })}\r\n`;
}

/** Opens the share sheet for `name.csv`. The first row is the headings. */
export async function shareCsv(device: Device, name: string, rows: readonly (readonly Cell[])[]) {
  const path = `${newScratchFolder(device)}/${safeFileName(name)}.csv`;
  await device.files.writeText(path, BYTE_ORDER_MARK + csvLines(rows));
  await device.share(path, 'text/csv');
}
