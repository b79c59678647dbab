import type { Db } from '../../schema';
import { atLeast, createTable, flag, id, oneOf, optional, reference, text } from '../builders';

export async function createSettings(db: Db): Promise<void> {
  await createTable(db, 'taxRates', {
    id,
    parts: text,
    retired: flag,
    replacedById: optional(reference('taxRates')),
  });
  await createTable(db, 'profile', {
    id,
    name: text,
    contactLines: optional(text),
    taxIdLabel: optional(text),
    taxId: optional(text),
    licence: optional(text),
    currency: text,
    paper: oneOf('A4', 'Letter'),
    logoPath: optional(text),
    accentColor: text,
    defaultTaxRateId: optional(reference('taxRates')),
    pricesIncludeTax: flag,
    paymentTermsDays: atLeast(0),
    quoteValidDays: atLeast(0),
    paymentInstructions: optional(text),
    paymentLink: optional(text),
    quoteTitle: text,
    invoiceTitle: text,
    quoteTerms: optional(text),
    invoiceTerms: optional(text),
  });
  await createTable(
    db,
    'counters',
    { type: id, prefix: text, next: atLeast(1), lastUsed: atLeast(0) },
    { checks: { nextIsUnused: 'next > lastUsed' } },
  );
  await db
    .insertInto('counters')
    .values([
      { type: 'quote', prefix: 'Q-', next: 1, lastUsed: 0 },
      { type: 'invoice', prefix: 'INV-', next: 1, lastUsed: 0 },
      { type: 'receipt', prefix: 'REC-', next: 1, lastUsed: 0 },
      { type: 'creditNote', prefix: 'CN-', next: 1, lastUsed: 0 },
    ])
    .execute();

  await createTable(db, 'backupStatus', {
    lastBackupAt: optional(text),
    changedSince: optional(text),
  });
  await db.insertInto('backupStatus').defaultValues().execute();
}
