import type { Db } from '../../schema';
import {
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
import { lineColumns } from './pricing';

export async function createJobs(db: Db): Promise<void> {
  await createTable(db, 'jobs', {
    id,
    customerId: reference('customers'),
    title: text,
    siteAddress: optional(text),
    notes: optional(text),
    scheduledOn: optional(date),
    scheduledTime: optional(text),
    status: oneOf('Enquiry', 'Quoted', 'Scheduled', 'InProgress', 'Completed', 'Cancelled'),
    pricesIncludeTax: flag,
    billed: flag,
    archived: flag,
    createdAt: text,
    updatedAt: text,
  });
  await createIndexes(db, 'jobs', {
    ByCustomer: { on: ['customerId', 'id'] },
    ByStatus: { on: ['status', 'id'] },
    ByDay: sparse('scheduledOn'),
  });

  await createTable(
    db,
    'jobLines',
    { jobId: reference('jobs', 'cascade'), ...lineColumns },
    { key: ['jobId', 'position'] },
  );
}
