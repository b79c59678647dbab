import { legacyHookDecode, normalizeEncoding } from '@exodus/bytes/encoding-lite.js';
import ICAL from 'ical.js';
import { decode } from 'quoted-printable';
import { refuse } from '../../base/refusal';
import type { Table } from './table';

const HEADINGS = ['Name', 'Company', 'Phone', 'Email', 'Address', 'Notes', 'Tags'];
const WANTED = /^(?:[\w-]+\.)?(FN|N|ORG|TEL|EMAIL|ADR|NOTE|CATEGORIES)[;:]/i;
const QUOTED_PRINTABLE = /^([^:\n]*QUOTED-PRINTABLE[^:\n]*):((?:.*=[ \t]*\n)*.*)/gim;

type Value = string | Value[];
type Property = [name: string, parameters: { type?: Value }, kind: string, ...values: Value[]];

/** Android still writes vCard 2.1, which ical.js cannot read until its text is decoded. */
function decodeOldText(text: string, encoding: string): string {
  return text.replace(QUOTED_PRINTABLE, (_, head: string, encoded: string) => {
    const charset = normalizeEncoding(/CHARSET=([\w-]+)/i.exec(head)?.[1] ?? '') ?? encoding;
    const bytes = Uint8Array.from(decode(encoded), (byte) => byte.charCodeAt(0));
    return `${head}:${legacyHookDecode(bytes, charset).replace(/\r?\n/g, '\\n')}`;
  });
}

/** Version 2.1 also leaves out `TYPE=`, as in `TEL;CELL`. */
const nameParameters = (line: string) =>
  line.replace(/^[^:"]*:/, (head) => head.replace(/;(?=[^=;]*[;:])/g, ';TYPE='));

// The library splits values at bare commas, which phones leave in ordinary text.
const textOf = (value: Value | undefined): string =>
  (Array.isArray(value) ? value.flat().join(',') : (value ?? '')).replaceAll('\\;', ';').trim();
const partsOf = (property: Property | undefined) => [property?.[3] ?? []].flat().map(textOf);
const joined = (parts: (string | undefined)[], by: string) => parts.filter(Boolean).join(by);

function cellsOf(properties: Property[]): string[] {
  const all = (wanted: string) => properties.filter(([name]) => name === wanted);
  const texts = (name: string) => all(name).map(([, , , ...values]) => textOf(values));
  const [family, given] = partsOf(all('n')[0]);
  const phones = all('tel').map(([, { type }, , number]) => {
    const label = /fax|pager|cell/i.exec(textOf(type))?.[0] ?? 'Phone';
    return `${label}: ${textOf(number).replace(/^tel:/i, '')}`;
  });
  const addresses = all('adr').map((address) => {
    const [box, unit, street, city, region, code, country] = partsOf(address);
    return joined([box, unit, street, joined([city, region, code], ' '), country], '\n');
  });
  return [
    joined([given, family], ' ') || (texts('fn')[0] ?? ''),
    partsOf(all('org')[0])[0] ?? '',
    phones.join('\n'),
    texts('email').join('\n'),
    addresses.find(Boolean) ?? '',
    texts('note').join('\n'),
    texts('categories').join(','),
  ];
}

export const isVcard = (text: string) => /^\s*BEGIN:VCARD/i.test(text);

export function readVcards(text: string, encoding: string): Table {
  const unfolded = decodeOldText(text.replace(/\r*\n|\r/g, '\n'), encoding).replace(/\n[ \t]/g, '');
  const cards = unfolded.split(/^\s*BEGIN:VCARD\s*$/im).slice(1);
  const rows = cards.map((card, index) => {
    const number = index + 1;
    const unreadable = () =>
      refuse(`Card ${number} is cut short or damaged. Export the contacts again.`);
    if (!/^END:VCARD/im.test(card)) unreadable();
    const parse = (line: string) => {
      try {
        return ICAL.parse.property(nameParameters(line), ICAL.design.vcard3) as Property;
      } catch {
        return unreadable();
      }
    };
    const lines = card.split('\n').filter((line) => WANTED.test(line));
    return { number, cells: cellsOf(lines.map(parse)) };
  });
  return { unit: 'card', headings: HEADINGS, rows, ignored: [], isOwnExport: false };
}
