import type { Selectable } from 'kysely';
import { boolean, object, string } from 'yup';
import { currencyDecimals, isCurrency } from '../base/currencies';
import { formatFor, type Format } from '../base/format';
import { refuse } from '../base/refusal';
import type { ImageLimits } from '../base/services/pickers';
import {
  LONG_TEXT,
  optionalId,
  optionalText,
  requiredText,
  validate,
  wholeNumber,
} from '../base/validation';
import { toFlag } from '../db/columns';
import type { Schema } from '../db/schema';
import type { Reader, Writer } from '../db/store';
import { hasNumberedDocuments } from './numbering';
import { paymentLinkSchema } from './payment-link';
import { regionalDefaults } from './regions';

export type Profile = Omit<Selectable<Schema['profile']>, 'id' | 'pricesIncludeTax'> & {
  /** Null until onboarding has saved one. */
  id: string | null;
  pricesIncludeTax: boolean;
};

/** PNG keeps transparency. 800 pixels prints sharply at the size of a letterhead. */
export const LOGO_LIMITS: ImageLimits = { maxEdge: 800, format: 'png' };

/** Each is dark enough for text on white paper. */
export const ACCENT_COLORS = {
  Plum: '#6b2360',
  Navy: '#1c3f77',
  Teal: '#0b5c63',
  Forest: '#22592f',
  Brick: '#9a3412',
  Charcoal: '#2b2f36',
} as const;

const DAYS = 'Enter a number of days from 0 to 365.';

const profileSchema = object({
  name: requiredText('Enter your business name.'),
  contactLines: optionalText(1000),
  taxIdLabel: optionalText(30),
  taxId: optionalText(),
  licence: optionalText(),
  currency: string().required().test('currency', 'Choose a currency.', isCurrency),
  paper: string()
    .required()
    .oneOf(['A4', 'Letter'] as const),
  logoPath: optionalId(),
  accentColor: string()
    .required()
    .matches(/^#[0-9a-f]{6}$/i, 'Choose a colour.'),
  defaultTaxRateId: optionalId(),
  pricesIncludeTax: boolean().required(),
  paymentTermsDays: wholeNumber(0, 365, DAYS).required(DAYS),
  quoteValidDays: wholeNumber(0, 365, DAYS).required(DAYS),
  paymentInstructions: optionalText(2000),
  paymentLink: paymentLinkSchema,
  quoteTitle: requiredText('Enter a title, such as Quote or Estimate.', 30),
  invoiceTitle: requiredText('Enter a title, such as Invoice or Tax Invoice.', 30),
  quoteTerms: optionalText(LONG_TEXT),
  invoiceTerms: optionalText(LONG_TEXT),
});

/** The saved profile or, before onboarding, the defaults for the device's region. */
export async function readProfile(r: Reader): Promise<Profile> {
  const row = await r.db.selectFrom('profile').selectAll().executeTakeFirst();
  if (row) return { ...row, pricesIncludeTax: Boolean(row.pricesIncludeTax) };
  const { currency, paper, taxIdLabel } = regionalDefaults(r.locale);
  return {
    id: null,
    name: '',
    contactLines: null,
    taxIdLabel,
    taxId: null,
    licence: null,
    currency,
    paper,
    logoPath: null,
    accentColor: ACCENT_COLORS.Plum,
    defaultTaxRateId: null,
    pricesIncludeTax: false,
    paymentTermsDays: 14,
    quoteValidDays: 30,
    paymentInstructions: null,
    paymentLink: null,
    quoteTitle: 'Quote',
    invoiceTitle: 'Invoice',
    quoteTerms: null,
    invoiceTerms: null,
  };
}

export async function readFormat(r: Reader): Promise<Format> {
  return formatFor(r.locale, (await readProfile(r)).currency);
}

async function hasAmounts({ db }: Reader): Promise<boolean> {
  const amounts = db
    .selectFrom('priceItems')
    .select('unitCents as cents')
    .unionAll(db.selectFrom('jobLines').select('unitCents as cents'))
    .unionAll(db.selectFrom('leads').select('estValueCents as cents'))
    .unionAll(
      db.selectFrom('documents').select('subtotalCents as cents').where('status', '<>', 'Void'),
    );
  const priced = db.selectFrom(amounts.as('amounts')).select('cents').where('cents', '>', 0);
  return (await priced.limit(1).executeTakeFirst()) !== undefined;
}

async function checkCurrencyChange(r: Reader, from: string, to: string): Promise<void> {
  if (await hasNumberedDocuments(r))
    refuse('The currency is fixed once a document has been issued.', 'currency');
  // Amounts are stored in minor units, so 80.00 dollars would read as 8,000 yen.
  if (currencyDecimals(from) !== currencyDecimals(to) && (await hasAmounts(r))) {
    refuse(
      `Changing to ${to} would move the decimal point in every saved amount. First remove the prices, drafts, job lines, lead values and opening balances that are in ${from}.`,
      'currency',
    );
  }
}

export async function saveProfile(w: Writer, changes: Partial<Profile>): Promise<void> {
  const current = await readProfile(w);
  const profile = validate(profileSchema, { ...current, ...changes });
  if (profile.currency !== current.currency)
    await checkCurrencyChange(w, current.currency, profile.currency);
  const row = { ...profile, pricesIncludeTax: toFlag(profile.pricesIncludeTax) };
  if (current.id) await w.db.updateTable('profile').set(row).execute();
  else
    await w.db
      .insertInto('profile')
      .values({ ...row, id: w.newId() })
      .execute();
}
