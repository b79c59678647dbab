import { insertCustomers, type ValidCustomer } from '../../contacts/customers';
import { duplicateKeys } from '../../contacts/duplicate-keys';
import { findDuplicatesOfEach } from '../../contacts/duplicates';
import type { Reader, Writer } from '../../db/store';

interface ForCustomer {
  customer: ValidCustomer;
}

/** The saved customer that each job belongs to, by the rules of the duplicate check. */
export async function findCustomers(r: Reader, drafts: ForCustomer[]) {
  const matches = await findDuplicatesOfEach(
    r,
    drafts.map(({ customer }) => duplicateKeys(customer)),
  );
  return matches.map((each) => each.find((match) => match.customerId)?.customerId ?? undefined);
}

export async function ensureCustomers(w: Writer, drafts: ForCustomer[]) {
  const known = await findCustomers(w, drafts);
  const unknown = new Map<string | null, ValidCustomer>();
  for (const { customer } of drafts.filter((_, index) => !known[index])) {
    const { nameKey } = duplicateKeys(customer);
    if (!unknown.has(nameKey)) unknown.set(nameKey, customer);
  }
  if (unknown.size === 0) return known;
  await insertCustomers(w, [...unknown.values()]);
  return findCustomers(w, drafts);
}
