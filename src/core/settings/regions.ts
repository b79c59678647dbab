import { isCurrency } from '../base/currencies';
import type { Locale } from '../base/device';
import type { Paper } from '../base/services/printer';

const SAYS_TAX_INVOICE = ['AU', 'NZ'];
const LETTER_REGIONS = 'US CA MX PR PH CL CO CR GT NI PA SV VE BZ'.split(' ');

const TAX_WORDS: Record<string, { taxName: string; taxIdLabel: string }> = {
  US: { taxName: 'Sales tax', taxIdLabel: 'Tax ID' },
  GB: { taxName: 'VAT', taxIdLabel: 'VAT number' },
  IE: { taxName: 'VAT', taxIdLabel: 'VAT number' },
  CA: { taxName: 'GST/HST', taxIdLabel: 'GST/HST number' },
  AU: { taxName: 'GST', taxIdLabel: 'ABN' },
  NZ: { taxName: 'GST', taxIdLabel: 'GST number' },
};

/** First guesses from the device's region. The owner can change every one. */
export function regionalDefaults({ region, currency }: Locale) {
  const paper: Paper = LETTER_REGIONS.includes(region ?? '') ? 'Letter' : 'A4';
  return {
    /** Some tax offices require these words of a business that charges tax. */
    taxInvoiceTitle: SAYS_TAX_INVOICE.includes(region ?? '') ? 'Tax Invoice' : 'Invoice',
    paper,
    currency: currency && isCurrency(currency) ? currency : 'USD',
    ...(TAX_WORDS[region ?? ''] ?? { taxName: 'Tax', taxIdLabel: 'Tax ID' }),
  };
}
