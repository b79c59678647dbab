import type { RateTotal } from '../db/tables/pricing';
import type { TaxPart } from '../db/tables/settings';

export interface TaxTotal {
  part: TaxPart;
  netCents: number;
  taxCents: number;
}

export const partKey = (part: TaxPart) => `${part.ppm} ${part.name}`;

/** One entry for each tax. GST charged alone and GST charged beside PST are the same tax. */
export function taxSummary(byRate: readonly RateTotal[]): TaxTotal[] {
  const taxes = new Map<string, TaxTotal>();
  for (const { rate, netCents, taxCents } of byRate) {
    rate?.parts.forEach((part, index) => {
      const tax = taxes.get(partKey(part)) ?? { part, netCents: 0, taxCents: 0 };
      tax.netCents += netCents;
      tax.taxCents += taxCents[index] ?? 0;
      taxes.set(partKey(part), tax);
    });
  }
  return [...taxes.values()];
}
