import type { Db } from '../../schema';
import {
  atLeast,
  createIndexes,
  createTable,
  date,
  flag,
  id,
  oneOf,
  optional,
  reference,
  sparse,
  text,
} from '../builders';

const contactColumns = {
  id,
  name: text,
  company: optional(text),
  phone: optional(text),
  email: optional(text),
  sortName: text,
  archived: flag,
  createdAt: text,
  updatedAt: text,
};

export async function createContacts(db: Db): Promise<void> {
  await createTable(db, 'campaigns', {
    id,
    name: text,
    channel: optional(text),
    startDate: optional(date),
    endDate: optional(date),
  });

  await createTable(db, 'customers', {
    ...contactColumns,
    billingAddress: optional(text),
    notes: optional(text),
    taxId: optional(text),
    taxRateId: optional(reference('taxRates')),
    leadId: optional(reference('leads', 'set null')),
  });
  await createIndexes(db, 'customers', {
    ByName: { on: ['archived', 'sortName', 'id'] },
    ByLead: sparse('leadId'),
  });

  await createTable(
    db,
    'leads',
    {
      ...contactColumns,
      source: optional(text),
      campaignId: optional(reference('campaigns', 'set null')),
      estValueCents: atLeast(0),
      stage: oneOf('New', 'Contacted', 'Qualified', 'Proposal', 'Won', 'Lost'),
      customerId: optional(reference('customers')),
    },
    { checks: { convertedIsWon: "customerId is null or stage = 'Won'" } },
  );
  await createIndexes(db, 'leads', { ByCustomer: sparse('customerId') });
}
