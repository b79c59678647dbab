import { parseDecimal } from '../../base/decimal';
import { refuse } from '../../base/refusal';
import type { Provenance } from '../../contacts/contact-fields';
import type { Conventions } from './conventions';
import { parseDate } from './dates';
import { columnsOf, squash, type Mapping } from './headings';
import type { Row, Table } from './table';
import { MEANINGS, type Role } from './vocabulary';

const NOTHING =
  /^(?:#?n\/?a|none|null|nil|nan|unknown|tb[acd]|no (?:e-?mail|phone)|\\N|[-–—?.]+|0\/0\/00)$/i;
const YES = /^(?:yes|y|true|1|x|ja|oui|s[ií])$/i;

export type Fields = ReturnType<typeof fieldsOf>;

/** Blank for the words that people put in a cell that has no value. */
export const unlessNothing = (text: string) => (NOTHING.test(text) ? '' : text);

export const unreadable = (role: Role, text: string, why: string) =>
  refuse(`${MEANINGS[role].label} “${text.slice(0, 60)}”: ${why}`);

/** Reads a row's values by role. A value that cannot be read refuses the row. */
export function fieldsOf(
  table: Table,
  mapping: Mapping,
  conventions: Conventions,
  decimals: number,
) {
  const columns = new Map(mapping.map((role) => [role, role ? columnsOf(mapping, role) : []]));

  function text({ cells }: Row, role: Role, separator = ' '): string {
    let joined = '';
    for (const column of columns.get(role) ?? []) {
      if (cells[column]) joined += (joined && separator) + cells[column];
    }
    return joined;
  }
  const value = (row: Row, role: Role, separator?: string) =>
    table.isOwnExport ? text(row, role, separator) : unlessNothing(text(row, role, separator));

  return {
    table,
    mapping,
    /** As written. */
    text,
    /** As written, or blank for "n/a" and the like. */
    value,
    isYes: (row: Row, role: Role) => YES.test(text(row, role)),

    amount(row: Row): number | null {
      const written = value(row, 'amount');
      if (!written) return null;
      const parsed = parseDecimal(
        written.replace(/[.,][-–]$/, ''),
        decimals,
        conventions.decimalMark,
      );
      return 'problem' in parsed ? unreadable('amount', written, parsed.problem) : parsed.value;
    },

    date(row: Row, role: Role) {
      const written = value(row, role);
      if (!written) return null;
      return (
        parseDate(written, conventions.dateOrder) ??
        unreadable(role, written, 'This is not a real date.')
      );
    },

    /** The first of these whose pattern fits. */
    oneOf<Key extends string>(row: Row, role: Role, patterns: Record<Key, RegExp>) {
      const written = squash(text(row, role));
      return (Object.keys(patterns) as Key[]).find((key) => patterns[key].test(written));
    },

    /** A column that only this app's own exports are trusted to have. */
    own: ({ cells }: Row, heading: string) =>
      (table.isOwnExport && cells[table.headings.indexOf(heading)]) || null,
  };
}

export function provenanceOf(fields: Fields, row: Row): Provenance {
  const created = fields.own(row, 'Created');
  return {
    archived: fields.isYes(row, 'archived'),
    createdAt: created && new Date(created).toJSON() === created ? created : null,
  };
}

export const lines = (...texts: (string | false | null | undefined)[]) =>
  texts.filter(Boolean).join('\n');
