import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import type { Device } from '../../base/device';
import { refuse } from '../../base/refusal';
import { newScratchFolder } from '../../base/scratch';
import { readCsv } from './csv-table';
import type { Table } from './table';
import { isVcard, readVcards } from './vcard-table';

const MAX_ROWS = 5000;
const MAX_BYTES = 20 * 1024 * 1024;

/** Offered, in this order, for a file that is not UTF-8. */
export const ENCODINGS = {
  'windows-1252': 'Windows (Western)',
  'windows-1250': 'Windows (Central European)',
  'windows-1251': 'Windows (Cyrillic)',
  'windows-1253': 'Windows (Greek)',
  'windows-1254': 'Windows (Turkish)',
  macintosh: 'Older Mac',
  'utf-16le': 'Unicode (UTF-16)',
};

/** The bytes of a picked file, which is measured before it is read. */
export async function readPicked(device: Device, uri: string): Promise<Uint8Array> {
  const { files } = device;
  const folder = newScratchFolder(device);
  const path = `${folder}/picked`;
  try {
    await files.copyIn(uri, path);
    if (((await files.size(path)) ?? 0) > MAX_BYTES) {
      refuse('This file is larger than 20 MB. Split it, and import each part.');
    }
    return await files.readBytes(path);
  } finally {
    await files.remove(folder);
  }
}

function refuseOtherFormats(bytes: Uint8Array): void {
  const start = String.fromCharCode(...bytes.subarray(0, 4));
  if (start === 'PK\x03\x04' || start === '\xD0\xCF\x11\xE0') {
    refuse(
      'This looks like a spreadsheet workbook. Open it, save it as CSV, and import that file.',
    );
  }
  if (['%PDF', '\x89PNG', '\xFF\xD8\xFF'].some((mark) => start.startsWith(mark))) {
    refuse('This is a PDF or a picture. Choose a CSV or vCard file.');
  }
}

/** `garbled` means that the file is not valid in this encoding, and the user must name another. */
export function readTable(bytes: Uint8Array, encoding = 'utf-8'): Table | 'garbled' {
  refuseOtherFormats(bytes);
  const text = legacyHookDecode(bytes, encoding);
  if (text.includes('\uFFFD') || text.includes('\0')) return 'garbled';
  const table = isVcard(text) ? readVcards(text, encoding) : readCsv(text);
  const { rows, unit } = table;
  if (unit === 'card' && rows.some(({ cells }) => cells.join().includes('\uFFFD')))
    return 'garbled';
  if (rows.length === 0) refuse('This file has no rows to import.');
  if (rows.length > MAX_ROWS) {
    refuse(
      `This file has ${rows.length.toLocaleString('en')} ${unit}s, and the limit is 5,000. Split it, and import each part.`,
    );
  }
  return table;
}
