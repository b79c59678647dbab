import { Contact, ContactField, requestPermissionsAsync, type NewAddress } from 'expo-contacts';
import type { Pickers } from '../core/base/services/pickers';

function addressLines({ street, city, state, region, postcode }: NewAddress): string {
  const town = [city, state ?? region, postcode].filter(Boolean).join(' ');
  return [street, town].filter(Boolean).join('\n');
}

export const pickContact: Pickers['contact'] = async () => {
  // The picker gives only an id, and reading the contact behind it needs the permission.
  if (!(await requestPermissionsAsync()).granted) return 'refused';
  const contact = await Contact.presentPicker();
  if (!contact) return null;
  const { fullName, company, phones, emails, addresses } = await contact.getDetails([
    ContactField.FULL_NAME,
    ContactField.COMPANY,
    ContactField.PHONES,
    ContactField.EMAILS,
    ContactField.ADDRESSES,
  ]);
  const mobile = phones.find(({ label }) => /mobile|iphone/i.test(label ?? ''));
  return {
    name: fullName || company,
    company,
    phone: (mobile ?? phones[0])?.number,
    email: emails[0]?.address,
    address: addresses.map(addressLines)[0],
  };
};
