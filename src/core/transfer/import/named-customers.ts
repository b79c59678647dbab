import { Refusal } from '../../base/refusal';
import { insertCustomers, type ValidCustomer } from '../../contacts/customers';
import {
  duplicateKeys,
  matchingFields,
  type Comparable,
  type DuplicateKeys,
} from '../../contacts/duplicate-keys';
import { findDuplicatesOfEach } from '../../contacts/duplicates';
import type { Reader, Writer } from '../../db/store';

/** A name alone settles it only where no phone or email says otherwise. */
function isSamePerson(a: DuplicateKeys, b: DuplicateKeys): boolean {
  const [strongest] = matchingFields(a, b);
  if (strongest !== 'name') return strongest !== undefined;
  return !(a.emailKey && b.emailKey) && !(a.phoneKey && b.phoneKey);
}

/** The saved customer that each row names, and a refusal where several fit equally well. */
export async function findCustomers(r: Reader, drafts: { customer: Comparable }[]) {
  const wanted = drafts.map(({ customer }) => duplicateKeys(customer));
  const matches = await findDuplicatesOfEach(r, wanted);
  return wanted.map((keys, index) => {
    const fitting = (matches[index] ?? []).filter(
      (match) => match.customerId && isSamePerson(keys, match),
    );
    const sure = fitting.find(({ fields }) => fields[0] !== 'name');
    const best = sure ?? fitting[0];
    const isUnclear =
      best && !sure && fitting.some((other) => other.customerId !== best.customerId);
    return {
      id: best?.customerId ?? undefined,
      doubt: isUnclear
        ? new Refusal(`More than one customer could be “${best.name}”. Add their phone or email.`)
        : undefined,
    };
  });
}

/** The id of each row's customer, adding those who are not saved yet. */
export async function ensureCustomers(w: Writer, drafts: { customer: ValidCustomer }[]) {
  const saved = await findCustomers(w, drafts);
  const added: { customer: ValidCustomer; keys: DuplicateKeys }[] = [];
  const places = drafts.map(({ customer }, index) => {
    if (saved[index]?.id) return -1;
    const keys = duplicateKeys(customer);
    const place = added.findIndex((other) => isSamePerson(keys, other.keys));
    return place < 0 ? added.push({ customer, keys }) - 1 : place;
  });
  const newIds = await insertCustomers(
    w,
    added.map(({ customer }) => customer),
  );
  return places.map((place, index) => saved[index]?.id ?? newIds[place]);
}
