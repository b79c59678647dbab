import { sql, type RawBuilder } from 'kysely';
import type { Flag } from '../db/columns';
import { PAGE_SIZE } from '../db/paging';
import type { Reader } from '../db/store';
import type { ContactRef } from './contact-fields';
import {
  duplicateKeys,
  MATCH_FIELDS,
  matchingFields,
  type Comparable,
  type DuplicateKeys,
  type MatchField,
} from './duplicate-keys';

export interface Candidate extends ContactRef, DuplicateKeys {
  name: string;
  company: string | null;
  phone: string | null;
  email: string | null;
  archived: Flag;
  /** The customer that it is, or was converted to. */
  customerId: string | null;
}

export type Duplicate = Candidate & { fields: MatchField[] };

const COLUMNS = sql`id, name, company, phone, email, archived, nameKey, phoneKey, emailKey`;

/** Customers and then leads that meet a condition, leaving out those that were merged away. */
export async function selectCandidates(r: Reader, condition: RawBuilder<unknown>, limit = -1) {
  const { rows } = await sql<Candidate>`
    select 'customer' as kind, id as customerId, ${COLUMNS} from customers
      where merged = 0 and (${condition})
    union all
    select 'lead', customerId, ${COLUMNS} from leads where merged = 0 and (${condition})
    limit ${sql.lit(limit)}`.execute(r.db);
  return rows;
}

/** The closest match first. A converted lead gives way to its customer when both match. */
function rank(keys: DuplicateKeys, candidates: Candidate[]): Duplicate[] {
  const ids = new Set(candidates.map(({ id }) => id));
  return candidates
    .filter(({ kind, customerId }) => kind === 'customer' || !customerId || !ids.has(customerId))
    .map((candidate) => ({ ...candidate, fields: matchingFields(keys, candidate) }))
    .sort((a, b) => b.fields.length - a.fields.length);
}

/** The leads and customers that match a contact, apart from itself and its converted pair. */
export async function findDuplicates(r: Reader, contact: Comparable & { id?: string }) {
  const keys = duplicateKeys(contact);
  const id = contact.id ?? null;
  const [self] = id ? await selectCandidates(r, sql`id = ${id}`) : [];
  const candidates = await selectCandidates(
    r,
    sql`emailKey = ${keys.emailKey} or phoneKey = ${keys.phoneKey} or nameKey = ${keys.nameKey}`,
    PAGE_SIZE,
  );
  const person = self?.customerId ?? id;
  return rank(
    keys,
    candidates.filter((other) => (other.customerId ?? other.id) !== person),
  );
}

/** A match that was accepted once is not raised again at every later edit. */
export async function findNewDuplicates(
  r: Reader,
  contact: Comparable & { id?: string },
  before: Comparable = {},
) {
  const changed = MATCH_FIELDS.filter((field) => !contact.id || contact[field] !== before[field]);
  const matches = await findDuplicates(r, contact);
  return matches.filter(({ fields }) => fields.some((field) => changed.includes(field)));
}

export async function findDuplicatesOfSaved(r: Reader, id: string): Promise<Duplicate[]> {
  const [contact] = await selectCandidates(r, sql`id = ${id}`);
  return contact ? findDuplicates(r, contact) : [];
}

/** The duplicates of each of many contacts that are not saved yet, from one query. */
export async function findDuplicatesOfEach(r: Reader, contacts: readonly DuplicateKeys[]) {
  const columns = MATCH_FIELDS.map((field) => `${field}Key` as const);
  const conditions = columns.map((column) => {
    const keys = JSON.stringify(contacts.map((contact) => contact[column]));
    return sql`${sql.ref(column)} in (select value from json_each(${keys}))`;
  });
  const byKey = new Map<string, Candidate[]>();
  const keysOf = (contact: DuplicateKeys) =>
    columns.flatMap((column) => (contact[column] ? `${column} ${contact[column]}` : []));
  for (const candidate of await selectCandidates(r, sql.join(conditions, sql` or `))) {
    for (const key of keysOf(candidate))
      byKey.set(key, [...(byKey.get(key) ?? []), candidate].slice(0, PAGE_SIZE));
  }
  return contacts.map((contact) =>
    rank(contact, [...new Set(keysOf(contact).flatMap((key) => byKey.get(key) ?? []))]),
  );
}
