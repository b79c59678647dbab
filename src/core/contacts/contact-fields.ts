import { optionalText, requiredText } from '../base/validation';
import { phoneWords, wordsOf } from '../search/words';

/** What leads and customers have in common. */
export const contactFields = {
  name: requiredText('Enter a name.'),
  company: optionalText(),
  phone: optionalText(60).matches(/\p{Nd}/u, 'Enter a phone number with digits in it.'),
  email: optionalText().matches(
    /^[^\s@]+@[^\s@]+\.[^\s@.]+$/,
    'Enter an email like name@example.com.',
  ),
};

export function contactWords(contact: {
  name: string;
  company: string | null;
  phone: string | null;
  email: string | null;
  billingAddress?: string | null;
}): string[] {
  const { name, company, phone, email, billingAddress } = contact;
  return [...phoneWords(phone), ...wordsOf(name, company, email, billingAddress)];
}
