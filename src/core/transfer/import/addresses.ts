import { unlessNothing, type Fields } from './fields';
import { columnsOf, squash } from './headings';
import type { Row } from './table';
import { ADDRESS_PARTS, BILLING, SITE } from './vocabulary';

type Part = keyof typeof ADDRESS_PARTS;
type Piece = { part: Part; text: string };

const PARTS = Object.entries(ADDRESS_PARTS).map(([part, words]) => ({
  part: part as Part,
  pattern: new RegExp(words),
}));
// "Postal code" and "PO box" do not say whose address it is, as "Postal address" does.
const OWNER = new RegExp(
  `^(?:customer|client|job)?(?!postalcode|postcode|postleit|pobox|postalzip)(?:(${BILLING})|(${SITE})|(business|work|home|other))`,
);
const TOWN_LINE: Part[] = ['leadingCode', 'town', 'region', 'code'];
const NUMBERED = /^address(\d)[a-z]/;

/** A file may hold several addresses side by side: billing and site, or work and home. */
function groupColumns({ table, mapping }: Fields) {
  const groups = new Map<string, { column: number; part: Part; line: number }[]>();
  let name = 'plain';
  for (const column of columnsOf(mapping, 'address')) {
    const heading = squash(table.headings[column] ?? '');
    const part = PARTS.find(({ pattern }) => pattern.test(heading))?.part ?? 'street';
    const [, billing, site, place] = OWNER.exec(heading) ?? [];
    const named =
      (billing && 'billing') ?? (site && 'site') ?? place ?? NUMBERED.exec(heading)?.[1];
    // A bare "City" or "Address 2" goes with the street before it.
    name = named ?? (part === 'street' && !/[2-9]/.test(heading) ? 'plain' : name);
    const line = Number(/\d$/.exec(heading)?.[0] ?? 1);
    const group = [...(groups.get(name) ?? []), { column, part, line }];
    groups.set(
      name,
      group.sort((a, b) => a.line - b.line),
    );
  }
  return groups;
}

function compose(pieces: Piece[]): string {
  const whole = pieces.find(({ part }) => part === 'whole');
  if (whole) return whole.text;
  const textsOf = (...parts: Part[]) =>
    pieces.filter(({ part }) => parts.includes(part)).map(({ text }) => text);
  const street = [...textsOf('street', 'number'), ...textsOf('unit')];
  if (textsOf('number').length > 0) street.splice(0, 2, street.slice(0, 2).join(' '));
  const town = TOWN_LINE.flatMap((part) => textsOf(part));
  const isRepeated = town.length > 1 && town.every((text) => street.join().includes(text));
  return [...street, !isRepeated && town.join(' '), ...textsOf('country')]
    .filter(Boolean)
    .join('\n');
}

/** Gives a row's address of the wanted kind, or else its first. `names` are not address lines. */
export function addressReader(fields: Fields, wanted: 'billing' | 'site') {
  const rank = (name: string) =>
    name === wanted ? 0 : name === 'billing' || name === 'site' ? 2 : 1;
  const groups = [...groupColumns(fields)].sort(([a], [b]) => rank(a) - rank(b));

  return (row: Row, names: string[] = []): string => {
    if (fields.table.isOwnExport) return fields.text(row, 'address', '\n');
    let streetless = '';
    for (const [, columns] of groups) {
      const pieces = columns
        .map(({ column, part }) => ({
          part,
          text: unlessNothing(row.cells[column]?.split(' ::: ')[0] ?? ''),
        }))
        .filter(
          ({ part, text }) =>
            text && !(part === 'street' && names.includes(text) && !/^\d/.test(text)),
        );
      if (pieces.some(({ part }) => part !== 'country' && !TOWN_LINE.includes(part)))
        return compose(pieces);
      streetless ||= compose(pieces);
    }
    return streetless;
  };
}
