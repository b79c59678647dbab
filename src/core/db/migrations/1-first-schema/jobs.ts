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
import { lineColumns } from './pricing';

const DAY_ORDER = sql`coalesce(scheduledOn || ' ' || coalesce(scheduledTime, 'any'), '')`;

export async function createJobs(db: Db): Promise<void> {
  await createTable(
    db,
    'jobs',
    {
      id,
      customerId: reference('customers'),
      title: text,
      siteAddress: optional(text),
      notes: optional(text),
      scheduledOn: optional(date),
      scheduledTime: optional(text),
      dayOrder: optional({ ...text, modify: (column) => column.generatedAlwaysAs(DAY_ORDER) }),
      lengthMinutes: optional(atLeast(1)),
      status: oneOf('Enquiry', 'Quoted', 'Scheduled', 'InProgress', 'Completed', 'Cancelled'),
      seriesKey: optional(text),
      visitNumber: withDefault(atLeast(1), 1),
      plan: optional(text),
      pricesIncludeTax: flag,
      billed: flag,
      billedElsewhere: flag,
      noCharge: flag,
      archived: flag,
      createdAt: text,
      updatedAt: text,
    },
    {
      checks: {
        seriesIsDated: '"plan" is null or (seriesKey is not null and scheduledOn is not null)',
      },
    },
  );
  await createIndexes(db, 'jobs', {
    ByCustomer: { on: ['customerId', 'id', 'status', 'billed', 'archived'] },
    ByStatus: { on: ['status', 'dayOrder', 'id'] },
    ByDay: sparse('scheduledOn'),
    BySeries: { ...sparse('seriesKey', 'visitNumber'), unique: true },
    OpenVisits: {
      on: ['seriesKey', 'visitNumber'],
      where: "seriesKey is not null and status not in ('Completed', 'Cancelled') and archived = 0",
    },
    ToInvoice: {
      on: ['status', 'billed', 'customerId', 'dayOrder'],
      where: "status = 'Completed' and billed = 0 and noCharge = 0 and archived = 0",
    },
    Archived: { on: ['archived', 'id'], where: 'archived = 1' },
  });

  await createTable(
    db,
    'jobLines',
    { jobId: reference('jobs', 'cascade'), ...lineColumns },
    { key: ['jobId', 'position'] },
  );

  await createTable(db, 'workReports', {
    id,
    jobId: reference('jobs', 'cascade'),
    kind: oneOf('workOrder', 'serviceReport'),
    workOrderId: optional(reference('workReports', 'set null')),
    date,
    tasks: text,
    materials: text,
    notes: optional(text),
    minutesSpent: atLeast(0),
    timerStartedAt: optional(text),
    signature: optional(text),
    createdAt: text,
  });
  await createIndexes(db, 'workReports', {
    ByJob: { on: ['jobId', 'id'] },
    ByWorkOrder: { ...sparse('workOrderId'), unique: true },
  });

  await createTable(db, 'reportPhotos', {
    id,
    reportId: reference('workReports', 'cascade'),
    filePath: text,
    smallPath: text,
    caption: optional(text),
  });
  await createIndexes(db, 'reportPhotos', { ByReport: { on: ['reportId', 'id'] } });
}
