import { parseDecimal } from '../../base/decimal';
import { QUANTITY_DECIMALS } from '../../base/money';
import type { Line } from '../../db/tables/pricing';
import { singleLine } from '../../pricing/lines';
import { unnest } from '../csv';
import { unreadable, type Fields } from './fields';
import type { Business } from './importer';
import { includesTaxByHeading, rateNamed } from './prices';
import type { Row } from './table';

function exactly(written: string, decimals: number): number {
  const parsed = parseDecimal(written, decimals, '.');
  return 'problem' in parsed ? unreadable('amount', written, parsed.problem) : parsed.value;
}

/** The app's own export carries every line. Another file's total becomes one line. */
export function pricingReader(fields: Fields, business: Business) {
  const { profile, format } = business;
  const byDefault = includesTaxByHeading(fields) ?? profile.pricesIncludeTax;
  return (row: Row, title: string): { lines: Line[]; pricesIncludeTax: boolean } => {
    const own = fields.own(row, 'Lines');
    if (own) {
      return {
        lines: unnest(own).map(([description = '', quantity = '', price = '', tax = '']) => ({
          description,
          quantityMilli: exactly(quantity, QUANTITY_DECIMALS),
          unitCents: exactly(price, format.decimals),
          taxRateId: rateNamed(tax, business),
        })),
        pricesIncludeTax: fields.own(row, 'Lines include tax') === 'Yes',
      };
    }
    const price = fields.amount(row);
    return {
      lines: price ? [singleLine(title, price, profile.defaultTaxRateId)] : [],
      pricesIncludeTax: byDefault,
    };
  };
}
