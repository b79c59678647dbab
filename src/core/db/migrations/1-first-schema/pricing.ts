import type { Db } from '../../schema';
import {
  atLeast,
  createIndexes,
  createTable,
  flag,
  id,
  optional,
  reference,
  text,
} from '../builders';

export const lineColumns = {
  position: atLeast(0),
  description: text,
  quantityMilli: atLeast(1),
  unitCents: atLeast(0),
  taxRateId: optional(reference('taxRates')),
};

export async function createPriceItems(db: Db): Promise<void> {
  await createTable(db, 'priceItems', {
    id,
    description: text,
    sortName: text,
    unitCents: atLeast(0),
    taxRateId: optional(reference('taxRates')),
    pricesIncludeTax: flag,
    listed: flag,
    updatedAt: text,
  });
  await createIndexes(db, 'priceItems', {
    ByName: { on: ['sortName'], unique: true },
    ByUse: { on: ['listed', 'updatedAt'] },
    ByRate: { on: ['taxRateId'] },
    Listed: { on: ['listed', 'sortName'] },
  });
}
