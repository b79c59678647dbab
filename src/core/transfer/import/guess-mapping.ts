import { parseDate } from './dates';
import { looksLikeEmail, looksLikePhone, roleOf, squash, type Mapping } from './headings';
import { examplesOf, type Table } from './table';
import { BESIDE_THE_POINT, MEANINGS, type Role } from './vocabulary';

interface Column {
  /** Its heading, squashed. */
  text: string;
  example: string;
  role: Role | null;
}

const BARE_NAME = /^(?:name|nom|naam|nombre|nome)$/;
const ACCOUNT_NAME = /customer|client|display|account/;
/** With one of these mapped, there is no need to go by a hint. */
const ALTERNATIVES: Partial<Record<Role, Role[]>> = {
  name: ['firstName', 'lastName', 'contact'],
  phone: ['mobile'],
};

const isDate = (text: string) =>
  Boolean(parseDate(text, 'dayFirst') ?? parseDate(text, 'monthFirst'));

function firstGuess(heading: string, example: string, roles: readonly Role[]): Role | null {
  const role = roleOf(heading, roles);
  // No heading, or one as vague as "Contact", leaves it to the values.
  if ((!heading || role === 'contact' || /^number$/i.test(heading)) && roles.includes('phone')) {
    if (looksLikePhone(example)) return 'phone';
    if (looksLikeEmail(example)) return 'email';
  }
  if (role === 'time' && isDate(example)) return 'date';
  if (squash(heading) === 'day' && !isDate(example)) return null;
  // "Customer #" and "Job #" are references, though they read as names once punctuation is gone.
  return role && heading.includes('#') && !MEANINGS[role].many ? null : role;
}

/** What a name column holds depends on which others stand beside it. */
function sortOutNames(columns: Column[], roles: readonly Role[]): void {
  const withRole = (role: Role) => columns.filter((column) => column.role === role);
  const [[name, other], [contact]] = [withRole('name'), withRole('contact')];
  const [hasFirst, hasLast] = [withRole('firstName').length > 0, withRole('lastName').length > 0];
  if (name && hasFirst !== hasLast && BARE_NAME.test(name.text)) {
    name.role = hasLast ? 'firstName' : 'lastName';
  } else if (name && other && !contact) {
    const isReversed = ACCOUNT_NAME.test(other.text) && !ACCOUNT_NAME.test(name.text);
    const needsTitle = roles.includes('title') && withRole('title').length === 0;
    (isReversed ? name : other).role = needsTitle ? 'title' : 'contact';
  } else if (!name && contact && hasFirst) {
    contact.role = 'name';
  }
}

export function guessMapping(table: Table, roles: readonly Role[]): Mapping {
  const examples = examplesOf(table);
  const columns = table.headings.map((heading, index): Column => {
    const example = examples[index] ?? '';
    return { text: squash(heading), example, role: firstGuess(heading, example, roles) };
  });
  if (roles.includes('contact')) sortOutNames(columns, roles);

  for (const role of roles) {
    const { many, hint } = MEANINGS[role];
    const rivals = columns.filter((column) => column.role === role);
    const best = rivals.find(({ example }) => example) ?? rivals[0];
    for (const rival of rivals) if (!many && rival !== best) rival.role = null;

    const enough: Mapping = [role, ...(ALTERNATIVES[role] ?? [])];
    if (columns.some((column) => enough.includes(column.role))) continue;
    const hinted = columns.find(
      (column) => !column.role && hint?.test(column.text) && !BESIDE_THE_POINT.test(column.text),
    );
    if (hinted) hinted.role = role;
  }
  return columns.map(({ role }) => role);
}
