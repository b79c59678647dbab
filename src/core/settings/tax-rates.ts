import { array, object } from 'yup';
import type { Format } from '../base/format';
import { HUNDRED_PERCENT } from '../base/money';
import { requiredText, validate, wholeNumber } from '../base/validation';
import { fromJson, toJson } from '../db/columns';
import type { Reader, Writer } from '../db/store';
import type { TaxPart, TaxRate } from '../db/tables/settings';

export interface StoredRate extends TaxRate {
  retired: boolean;
  replacedById: string | null;
}

const PERCENT = 'Enter a percentage from 0 to 100.';

export const percentSchema = wholeNumber(0, HUNDRED_PERCENT, PERCENT);

const rateSchema = object({
  parts: array(
    object({
      name: requiredText('Name the tax, as it should be printed.', 30),
      ppm: percentSchema.required(PERCENT),
    }),
  )
    .required()
    .min(1)
    .max(2, 'A rate has one or two parts.'),
});

export const partLabel = (part: TaxPart, format: Format) =>
  `${part.name} ${format.percent(part.ppm)}`;

/** `VAT 20%`, `GST 5% + PST 7%` or `No tax`. */
export const rateLabel = (rate: TaxRate | null | undefined, format: Format) =>
  rate?.parts.map((part) => partLabel(part, format)).join(' + ') ?? 'No tax';

/** Every rate there has been, since older lines still refer to the retired ones. */
export async function readTaxRates(r: Reader): Promise<StoredRate[]> {
  const rows = await r.db.selectFrom('taxRates').selectAll().orderBy('id').execute();
  return rows.map((row) => ({ ...row, parts: fromJson(row.parts), retired: Boolean(row.retired) }));
}

/** Follows a rate through its edits to the one in force, or to no tax. */
export function currentRateId(rates: StoredRate[], id: string | null): string | null {
  const rate = rates.find((candidate) => candidate.id === id);
  return rate?.retired ? currentRateId(rates, rate.replacedById) : id;
}

export function validRate(input: { parts: TaxPart[] }): TaxPart[] {
  return validate(rateSchema, input).parts.map(({ name, ppm }) => ({ name, ppm }));
}

/** The first rate of a business becomes its default. */
export async function addTaxRate(w: Writer, input: { parts: TaxPart[] }): Promise<string> {
  const parts = validRate(input);
  const isFirst = (await readTaxRates(w)).every((rate) => rate.retired);
  const id = w.newId();
  await w.db
    .insertInto('taxRates')
    .values({ id, parts: toJson(parts), retired: 0 })
    .execute();
  if (isFirst) await w.db.updateTable('profile').set({ defaultTaxRateId: id }).execute();
  return id;
}

export async function retireTaxRate(w: Writer, id: string, replacedById: string | null) {
  await w.db
    .updateTable('taxRates')
    .set({ retired: 1, replacedById })
    .where('id', '=', id)
    .execute();
  await w.db
    .updateTable('profile')
    .set({ defaultTaxRateId: replacedById })
    .where('defaultTaxRateId', '=', id)
    .execute();
}
