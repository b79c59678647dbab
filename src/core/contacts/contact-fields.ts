import type { Timestamp } from '../base/calendar';
import { LONG_TEXT, optionalText, requiredText } from '../base/validation';
import { toFlag } from '../db/columns';
import type { Writer } from '../db/store';
import { fold, phoneWords, wordsOf } from '../search/words';
import { duplicateKeys } from './duplicate-keys';

export interface ContactRef {
  kind: 'lead' | 'customer';
  id: string;
}

/** What leads and customers have in common. */
export const contactFields = {
  name: requiredText('Enter a name.'),
  company: optionalText(),
  phone: optionalText(60).matches(/\p{Nd}/u, 'Enter a phone number with digits in it.'),
  email: optionalText().matches(
    /^[^\s@]+@[^\s@]+\.[^\s@.]+$/,
    'Enter an email like name@example.com.',
  ),
  /** Private: never printed. */
  notes: optionalText(LONG_TEXT),
};

export const addressField = optionalText(1000);

interface Contact {
  name: string;
  company: string | null;
  phone: string | null;
  email: string | null;
  notes: string | null;
}

/** What an imported contact may bring beyond its form's fields. */
export interface Provenance {
  archived?: boolean;
  createdAt?: Timestamp | null;
}

/** The shared fields, and the columns that are worked out from them. */
export function contactColumns(w: Writer, contact: Contact) {
  const { name, company, phone, email, notes } = contact;
  const keys = duplicateKeys(contact);
  return { name, company, phone, email, notes, sortName: fold(name), ...keys, updatedAt: w.now };
}

export function newContactColumns(w: Writer, { archived = false, createdAt }: Provenance) {
  return { id: w.newId(), archived: toFlag(archived), createdAt: createdAt ?? w.now };
}

export function searchEntry(
  contact: Contact & { id: string; billingAddress?: string | null; address?: string | null },
) {
  const { id, name, company, phone, email, billingAddress, address } = contact;
  return {
    id,
    words: [...phoneWords(phone), ...wordsOf(name, company, email, billingAddress ?? address)],
  };
}
