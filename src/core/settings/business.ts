import { object } from 'yup';
import { validate } from '../base/validation';
import type { Reader, Writer } from '../db/store';
import { readNumbering, saveNumbering, type Numbering } from './numbering';
import { readProfile, saveProfile, type Profile } from './profile';
import { regionalDefaults } from './regions';
import { addTaxRate, percentSchema } from './tax-rates';

/** What onboarding and the Settings forms edit, as one value. */
export interface BusinessSettings extends Profile {
  numbering: Numbering;
  /** Onboarding's way to add the first tax rate. Null adds none. */
  taxPpm: number | null;
}

const taxSchema = object({ taxPpm: percentSchema.nullable().default(null) });

export async function readBusinessSettings(r: Reader): Promise<BusinessSettings> {
  return { ...(await readProfile(r)), numbering: await readNumbering(r), taxPpm: null };
}

export async function saveBusinessSettings(
  w: Writer,
  input: Partial<BusinessSettings>,
): Promise<void> {
  await saveProfile(w, input);
  const { taxPpm } = validate(taxSchema, input);
  if (taxPpm !== null) {
    const { taxName, taxInvoiceTitle } = regionalDefaults(w.locale);
    await addTaxRate(w, { parts: [{ name: taxName, ppm: taxPpm }] });
    if ((await readProfile(w)).invoiceTitle === 'Invoice')
      await saveProfile(w, { invoiceTitle: taxInvoiceTitle });
  }
  if (input.numbering) await saveNumbering(w, { numbering: input.numbering });
}
