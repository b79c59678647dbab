import { currencyDecimals } from '../base/currencies';
import { fixedDecimal } from '../base/decimal';
import { optionalText } from '../base/validation';

const PLACES = /\{(amount|number)\}/gi;

/** People leave the scheme off, and a camera only opens a code that has one. */
const withScheme = (link: string | null) =>
  link && !/^[a-z][a-z0-9+-]*:/i.test(link) ? `https://${link}` : link;

export const paymentLinkSchema = optionalText(500)
  .transform(withScheme)
  .matches(
    /^(https?:\/\/[^\s/.]+\.|upi:\/\/)\S+$/i,
    'Enter a web address with no spaces, such as pay.example.com/you.',
  )
  .test(
    'places',
    'Only {amount} and {number} can be filled in.',
    (link) => !link || !/[{}]/.test(link.replace(PLACES, '')),
  );

/** The owner's payment link for one invoice, or null when there is no link or nothing to pay. */
export function paymentLinkFor(
  { paymentLink, currency }: { paymentLink: string | null; currency: string },
  invoice: { number: string | null; balanceCents: number },
): string | null {
  if (!paymentLink || invoice.balanceCents <= 0) return null;
  return paymentLink.replace(PLACES, (_, place: string) =>
    place.toLowerCase() === 'amount'
      ? fixedDecimal(invoice.balanceCents, currencyDecimals(currency))
      : encodeURIComponent(invoice.number ?? ''),
  );
}
