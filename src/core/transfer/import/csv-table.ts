import Papa from 'papaparse';
import { refuse } from '../../base/refusal';
import { unguardFormula } from '../csv';
import { looksLikeEmail, looksLikePhone, roleOf } from './headings';
import type { Row, Table } from './table';
import { MEANINGS, type Role } from './vocabulary';

const SEPARATORS = [',', ';', '\t', '|'];
const SEPARATOR_LINE = /^"?sep=(.)"?[,;\t]*(?:\r\n?|\n)/i;
const HEADINGS_WITHIN = 30;
const ALL_ROLES = Object.keys(MEANINGS) as Role[];
const OWN_ID = /^[\da-f]{8}-[\da-f]{4}-7[\da-f]{3}-[\da-f]{4}-[\da-f]{12}$/;
const TOTAL =
  /^(?:(?:grand |sub-?)?totals?|sum|summe|gesamt|count)(?:\W*$|\W+\d| for | (?:row|record|customer|client|lead|job|item)s\b)/i;
const REMARK =
  /^(?:#|\/\/|\W+$|\W*end\b(?: of|\W*$)|\W*\d+ (?:row|record|result|item)s?\b|(?:report |data )?(?:generated|exported|printed|created|downloaded|prepared)\b|page \d|(?:source|notes?):|confidential\b|copyright\b|©)|\d{4}.*\d:\d\d/i;

/** Every cell exactly as written, and the number of the first row whose quotes do not pair up. */
function parseCsv(text: string, delimiter: string, preview = 0) {
  // Splitting at LF alone copes with a file that mixes it with CRLF.
  const newline = /^[^\r\n]*\r(?![\r\n])/.test(text) || !text.includes('\n') ? '\r' : '\n';
  const { data, errors } = Papa.parse<string[]>(text, {
    delimiter,
    newline,
    preview,
    transform: (cell) => (cell.endsWith('\r') ? cell.slice(0, -1) : cell),
  });
  const fault = errors.find(({ type }) => type === 'Quotes');
  return { data, unclosedAt: fault && (fault.row ?? 0) + 1 };
}

/** People type `a, "b, c"`, but a quote opens a cell only straight after the separator. */
function closeUpQuotes(text: string, separator: string): string {
  if (!text.includes(' "') || !SEPARATORS.includes(separator)) return text;
  return text.replace(new RegExp(`(^|[${separator}]) *((?:"[^"]*")+)`, 'gm'), '$1$2');
}

function tidy(cell: string): string {
  return cell && unguardFormula(cell.trim().replace(/^="([^"]*)"$/, '$1')).replace(/\r\n?/g, '\n');
}

const filled = (cells: string[]) => cells.filter((cell) => cell.trim());
const holdsContact = (cells: string[]) =>
  cells.some((cell) => looksLikeEmail(cell) || looksLikePhone(cell));

/** The row that reads most like headings. One that means nothing scores only for its width. */
function findHeadings(data: string[][]) {
  const best = { index: -1, score: 0 };
  for (const [index, row] of data.entries()) {
    const cells = filled(row);
    const isRecord = cells.length > 1 && holdsContact(cells);
    const roles = isRecord ? [] : cells.flatMap((cell) => roleOf(cell, ALL_ROLES) ?? []);
    const score = Math.min(cells.length, 2) * 2 + new Set(roles).size + cells.length / 1000;
    if (isRecord) return best.score >= 4 ? best : { index: -1, score };
    if (score > best.score) Object.assign(best, { index, score });
    if (new Set(roles).size > 2) break;
  }
  return best;
}

/** Title rows would mislead a guess from counts alone, so the headings decide. */
function findLayout(text: string, separators: string[]) {
  const start = text.slice(0, 100_000);
  return separators
    .map((separator) => {
      const { data } = parseCsv(closeUpQuotes(start, separator), separator, HEADINGS_WITHIN);
      return { separator, ...findHeadings(data) };
    })
    .reduce((best, layout) => (layout.score > best.score ? layout : best));
}

export function readCsv(whole: string): Table {
  // A spreadsheet hides this line, so it does not count as a row.
  const [line = '', declared] = SEPARATOR_LINE.exec(whole) ?? [];
  const text = whole.slice(line.length);
  const { separator, index } = findLayout(text, declared ? [declared] : SEPARATORS);
  const { data, unclosedAt } = parseCsv(closeUpQuotes(text, separator), separator);
  if (unclosedAt) {
    refuse(
      `Row ${unclosedAt} has a quotation mark out of place, so the rows after it cannot be told apart. Correct it and try again.`,
    );
  }

  const all = data
    .map((cells, at) => ({ number: at + 1, cells: cells.map(tidy) }))
    .filter(({ cells }) => cells.some(Boolean));
  const headings = data[index]?.map(tidy) ?? blankHeadings(all);
  const isOwnExport = headings[0] === 'ID' && OWN_ID.test(data[index + 1]?.[0] ?? '');
  const ignored = all.filter(({ number }) => number <= index);
  const wording = (cells: string[]) => filled(cells).join('\n').toLowerCase();
  const repeats = new Set([headings, ...ignored.map(({ cells }) => cells)].map(wording));
  const rows: Row[] = [];
  for (const row of all) {
    if (row.number <= index + 1 || repeats.has(wording(row.cells))) continue;
    (isFooter(row.cells) ? ignored : rows).push(row);
  }
  return { unit: 'row', headings, rows, ignored, isOwnExport };
}

const blankHeadings = (rows: Row[]) =>
  rows
    .reduce((widest: string[], { cells }) => (cells.length > widest.length ? cells : widest), [])
    .map(() => '');

function isFooter(row: string[]): boolean {
  const first = row.find(Boolean) ?? '';
  if (TOTAL.test(first)) return !row.some(looksLikeEmail);
  return REMARK.test(first) && (filled(row).length === 1 || /^(#|\/\/) /.test(first));
}
