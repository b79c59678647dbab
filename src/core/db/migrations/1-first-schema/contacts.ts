import { sql } from 'kysely';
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
  withDefault,
} from '../builders';

const contactColumns = {
  id,
  name: text,
  company: optional(text),
  phone: optional(text),
  email: optional(text),
  sortName: text,
  nameKey: optional(text),
  phoneKey: optional(text),
  emailKey: optional(text),
  differsFrom: withDefault(text, ''),
  notes: optional(text),
  archived: flag,
  merged: flag,
  createdAt: text,
  updatedAt: text,
};

const duplicateIndexes = {
  ByNameKey: sparse('nameKey'),
  ByPhoneKey: sparse('phoneKey'),
  ByEmailKey: sparse('emailKey'),
};

const STAGES = ['New', 'Contacted', 'Qualified', 'Proposal', 'Won', 'Lost'] as const;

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
    taxId: optional(text),
    taxRateId: optional(reference('taxRates')),
    leadId: optional(reference('leads', 'set null')),
  });
  await createIndexes(db, 'customers', {
    ByName: { on: ['archived', 'sortName', 'id'] },
    Archived: { on: ['archived', 'id'], where: 'archived = 1' },
    ByLead: sparse('leadId'),
    ByTaxRate: sparse('taxRateId'),
    ...duplicateIndexes,
  });

  await createTable(
    db,
    'leads',
    {
      ...contactColumns,
      address: optional(text),
      source: optional(text),
      campaignId: optional(reference('campaigns', 'set null')),
      estValueCents: atLeast(0),
      stage: oneOf(...STAGES),
      customerId: optional(reference('customers')),
    },
    { checks: { convertedIsWon: "customerId is null or stage = 'Won'" } },
  );
  await createIndexes(db, 'leads', {
    ByAge: { on: ['archived', 'id'] },
    ByStage: { on: ['archived', 'stage', 'id'] },
    ByCampaign: sparse('campaignId', 'id', 'merged', 'stage', 'estValueCents'),
    ByCustomer: sparse('customerId'),
    ...duplicateIndexes,
  });
  await createStageTotals(db);
}

/** The board's column heads, which would otherwise add up every lead at each drop. */
async function createStageTotals(db: Db): Promise<void> {
  await createTable(db, 'stageTotals', { stage: id, count: atLeast(0), valueCents: atLeast(0) });
  await db
    .insertInto('stageTotals')
    .values(STAGES.map((stage) => ({ stage, count: 0, valueCents: 0 })))
    .execute();

  const tally = (sign: '+' | '-', row: 'old' | 'new') => `update stageTotals
    set count = count ${sign} 1, valueCents = valueCents ${sign} ${row}.estValueCents
    where stage = ${row}.stage and ${row}.archived = 0;`;
  const triggers = {
    leadAdded: `insert on leads begin ${tally('+', 'new')} end`,
    leadDeleted: `delete on leads begin ${tally('-', 'old')} end`,
    leadChanged: `update of stage, estValueCents, archived on leads
      begin ${tally('-', 'old')} ${tally('+', 'new')} end`,
  };
  for (const [name, body] of Object.entries(triggers)) {
    await sql`create trigger ${sql.id(name)} after ${sql.raw(body)}`.execute(db);
  }
}
