import { parseDecimal } from '../../base/decimal';
import { PERCENT_DECIMALS } from '../../base/money';
import { refuse } from '../../base/refusal';
import type { Reader } from '../../db/store';
import { priceItemSchema, savePriceItem, type PriceItemInput } from '../../pricing/price-list';
import { ratePpm } from '../../pricing/totals';
import { fold } from '../../search/words';
import { rateLabel } from '../../settings/tax-rates';
import { unreadable, type Fields } from './fields';
import { squash } from './headings';
import { checked, type Business, type Importer } from './importer';

const TAXED = /^(?:|yes|y|true|1|x|tax|taxable|standard|vat|gst)$/;
const UNTAXED =
  /^(?:no|n|false|none|non|no(?:n|t)?(?:tax|vat|gst)(?:able)?|(?:tax)?exempt|(?:tax|gst)free)$/;

/** A tax cell may say yes or no, name one of the business's rates, or give its percentage. */
export function rateNamed(written: string, { profile, rates, format }: Business): string | null {
  const current = rates.filter(({ retired }) => !retired);
  const percent = parseDecimal(
    /\d+([.,]\d+)?/.exec(written)?.[0].replace(',', '.') ?? '',
    PERCENT_DECIMALS,
    '.',
  );
  const ppm = 'value' in percent ? percent.value : null;
  const rate =
    current.find((each) => rateLabel(each, format) === written) ??
    current.find((each) => ratePpm(each) === ppm);
  if (rate) return rate.id;
  if (ppm === 0 || UNTAXED.test(squash(written))) return null;
  if (TAXED.test(squash(written)) && !written.includes('%')) return profile.defaultTaxRateId;
  return unreadable('tax', written, 'You have no such rate. Add it in Settings first.');
}

/** What a heading such as "Price inc. VAT" says about its amounts, if anything. */
export function includesTaxByHeading({ table, mapping }: Fields): boolean | undefined {
  const heading = squash(table.headings[mapping.indexOf('amount')] ?? '');
  const [, which] = /(in|ex)(?:cl?|cluding)?(?:vat|gst|tax)/.exec(heading) ?? [];
  return which ? which === 'in' : undefined;
}

async function listedIds(r: Reader, drafts: PriceItemInput[]) {
  const items = await r.db
    .selectFrom('priceItems')
    .select(['sortName', 'id'])
    .where(
      'sortName',
      'in',
      drafts.map(({ description }) => fold(description)),
    )
    .where('listed', '=', 1)
    .execute();
  return new Map(items.map(({ sortName, id }) => [sortName, id]));
}

export const prices: Importer<PriceItemInput> = {
  roles: ['item', 'description', 'includesTax', 'tax', 'amount'],
  reader(fields, business) {
    const byDefault = includesTaxByHeading(fields) ?? business.profile.pricesIncludeTax;
    return (row) =>
      checked(priceItemSchema, {
        description:
          fields.text(row, 'item') ||
          fields.text(row, 'description') ||
          refuse('There is no item or description.'),
        unitCents: fields.amount(row) ?? refuse('There is no price.'),
        taxRateId: rateNamed(fields.text(row, 'tax'), business),
        pricesIncludeTax: fields.value(row, 'includesTax')
          ? fields.isYes(row, 'includesTax')
          : byDefault,
      });
  },
  keysOf: ({ description }) => ({ item: fold(description) }),
  async findSaved(r, drafts) {
    const ids = await listedIds(r, drafts);
    return drafts.map(({ description }) =>
      ids.has(fold(description)) ? 'Already on your price list' : undefined,
    );
  },
  describe: ({ description, unitCents, taxRateId }, format) => ({
    title: description,
    detail: [format.money(unitCents), taxRateId ? null : 'No tax'],
  }),
  // The list holds each item once, so a duplicate that is included replaces its price.
  async save(w, drafts) {
    const ids = await listedIds(w, drafts);
    for (const item of drafts) {
      const key = fold(item.description);
      ids.set(key, await savePriceItem(w, { ...item, id: ids.get(key) }));
    }
  },
};
