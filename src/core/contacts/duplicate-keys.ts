import { foldCase } from '../base/fold-case';
import { dialable } from './phone';

const COMPARED_DIGITS = 9;
const FEWEST_DIGITS = 6;

/** Strongest first. */
export const MATCH_FIELDS = ['email', 'phone', 'name'] as const;
export type MatchField = (typeof MATCH_FIELDS)[number];

export type Comparable = Partial<Record<MatchField, string | null>>;
/** Two records match when any key of theirs is equal and not null. */
export type DuplicateKeys = Record<`${MatchField}Key`, string | null>;

export function duplicateKeys({ name, phone, email }: Comparable): DuplicateKeys {
  const digits = dialable(phone ?? '').replaceAll('+', '');
  return {
    nameKey: foldCase(name ?? '') || null,
    phoneKey: digits.length < FEWEST_DIGITS ? null : digits.slice(-COMPARED_DIGITS),
    emailKey: foldCase(email ?? '') || null,
  };
}

export function matchingFields(a: DuplicateKeys, b: DuplicateKeys): MatchField[] {
  return MATCH_FIELDS.filter((field) => a[`${field}Key`] && a[`${field}Key`] === b[`${field}Key`]);
}

/** `Same email and name` */
export function describeMatch(fields: MatchField[]): string {
  return `Same ${fields.join(', ').replace(/, (\w+)$/, ' and $1')}`;
}
