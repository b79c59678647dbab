import type { Timestamp } from '../../base/calendar';
import type { Flag } from '../columns';
import type { TaxRate } from './settings';

export interface Line {
  description: string;
  quantityMilli: number;
  unitCents: number;
  /** Null is no tax, which differs from a 0% rate. */
  taxRateId: string | null;
}

/** The share of a document that falls under one rate, after its discount. */
export interface RateTotal {
  rate: TaxRate | null;
  netCents: number;
  /** One amount for each part of the rate. */
  taxCents: number[];
}

export interface PricingTables {
  priceItems: {
    id: string;
    description: string;
    /** The description without case or accents. One item for each. */
    sortName: string;
    unitCents: number;
    taxRateId: string | null;
    pricesIncludeTax: Flag;
    /** On the price list, as opposed to remembered from an issued line. */
    listed: Flag;
    updatedAt: Timestamp;
  };
}
