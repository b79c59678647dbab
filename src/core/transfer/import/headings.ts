import { fold } from '../../search/words';
import { BESIDE_THE_POINT, FILLER, MEANINGS, type Role } from './vocabulary';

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

/** `examples` has a value from each column, for a heading such as "Contact" that could be anything. */
export function guessMapping(
  headings: string[],
  examples: string[],
  roles: readonly Role[],
): Mapping {
  const mapping = headings.map((heading, column) => {
    const role = roleOf(heading, roles);
    const example = examples[column] ?? '';
    if (heading && role !== 'contact' && role !== 'name') return role;
    if (looksLikePhone(example) && roles.includes('phone') && role !== 'name') return 'phone';
    if (looksLikeEmail(example) && roles.includes('email') && role !== 'name') return 'email';
    return role;
  });
  // "Customer #" and "Job #" read as "customer" and "job" once punctuation is gone.
  headings.forEach((heading, column) => {
    if (heading.includes('#') && /^(name|title|item|amount)$/.test(mapping[column] ?? ''))
      mapping[column] = null;
  });

  const has = (role: Role) => mapping.includes(role);
  const [first, second] = columnsOf(mapping, 'name');
  if (
    first !== undefined &&
    has('firstName') !== has('lastName') &&
    /^n[a-z]{2,5}$/.test(squash(headings[first] ?? ''))
  ) {
    // Beside a surname alone, a bare "Name" is the other half, as "Nom" is beside "Prénom".
    mapping[first] = has('lastName') ? 'firstName' : 'lastName';
  } else if (second !== undefined && roles.includes('contact') && !has('contact')) {
    mapping[second] = 'contact';
  } else if (first === undefined && has('contact') && has('firstName')) {
    mapping[mapping.indexOf('contact')] = 'name';
  }

  for (const role of roles) {
    const { many, hint } = MEANINGS[role];
    const columns = columnsOf(mapping, role);
    const best = columns.find((column) => examples[column]) ?? columns[0];
    if (!many) for (const column of columns) if (column !== best) mapping[column] = null;
    if (!hint || [role, ...(STAND_INS[role] ?? [])].some(has)) continue;
    const hinted = headings
      .map(squash)
      .findIndex(
        (text, column) => !mapping[column] && hint.test(text) && !BESIDE_THE_POINT.test(text),
      );
    if (hinted >= 0) mapping[hinted] = role;
  }
  return mapping;
}

/** With one of these mapped, there is no need to go by a hint. */
const STAND_INS: Partial<Record<Role, Role[]>> = {
  name: ['firstName', 'lastName', 'contact'],
  phone: ['mobile'],
};

export const columnsOf = (mapping: Mapping, ...roles: Role[]) =>
  mapping.flatMap((role, column) => (role && roles.includes(role) ? column : []));
