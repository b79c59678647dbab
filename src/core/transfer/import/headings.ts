import { fold } from '../../search/words';
import { FILLER, MEANINGS, type Role } from './vocabulary';

/** The role of each column, or null for one that is left out. */
export type Mapping = (Role | null)[];

const LONGEST_HEADING = 48;

/** A heading as the vocabulary spells it: `E-mail 1 - Value` is `email1value`. */
export const squash = (heading: string) => fold(heading).replace(/[^\p{L}\p{N}]/gu, '');

const patterns = new Map<Role, RegExp>();

function patternOf(role: Role): RegExp {
  const { words, extras } = MEANINGS[role];
  const around = `(?:${extras ? `${FILLER}|${extras}` : FILLER})*`;
  const pattern = patterns.get(role) ?? new RegExp(`^${around}(?:${words})${around}$`);
  patterns.set(role, pattern);
  return pattern;
}

/** The first of these roles that a heading fits, with or without a remark such as `(optional)`. */
export function roleOf(heading: string, roles: readonly Role[]): Role | null {
  if (/fax/i.test(heading)) return null;
  for (const text of new Set([heading, heading.replace(/\(.*?\)|\[.*?\]/g, '')].map(squash))) {
    const role = text.length <= LONGEST_HEADING && roles.find((each) => patternOf(each).test(text));
    if (role) return role;
  }
  return null;
}

export const looksLikeEmail = (cell: string) => /\S@\S+\.\S/.test(cell);
export const looksLikePhone = (cell: string) =>
  /^'?\+?(?:[ ()/-]*\d){7,15}$|^\d{3}\.\d{3}\.\d{4}$/.test(cell) &&
  !/^\d{4}-\d\d-\d\d$|^\d\d?[/-]\d\d?[/-]\d{4}$/.test(cell);

export const columnsOf = (mapping: Mapping, ...roles: Role[]) =>
  mapping.flatMap((role, column) => (role && roles.includes(role) ? column : []));
