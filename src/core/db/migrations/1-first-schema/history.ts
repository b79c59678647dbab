import type { Db } from '../../schema';
import {
  atLeast,
  createIndexes,
  createTable,
  date,
  id,
  integer,
  oneOf,
  optional,
  reference,
  sparse,
  text,
} from '../builders';

const ownerColumns = {
  leadId: optional(reference('leads', 'cascade')),
  customerId: optional(reference('customers', 'cascade')),
  jobId: optional(reference('jobs', 'cascade')),
};
const owned = { checks: { owned: '(jobId is null) <> (coalesce(leadId, customerId) is null)' } };

const byOwner = (columns: string[], options?: { unique: boolean }) => ({
  ByLead: { ...sparse('leadId', ...columns), ...options },
  ByCustomer: { ...sparse('customerId', ...columns), ...options },
  ByJob: { ...sparse('jobId', ...columns), ...options },
});

export async function createHistory(db: Db): Promise<void> {
  await createTags(db);
  await createAttachments(db);
  await createFollowUps(db);
  await createActivities(db);
}

async function createTags(db: Db): Promise<void> {
  const color = oneOf('blue', 'green', 'amber', 'red', 'plum', 'grey');
  await createTable(db, 'tags', { id, label: text, labelKey: text, color });
  await createIndexes(db, 'tags', { ByLabel: { on: ['labelKey'], unique: true } });

  await createTable(
    db,
    'tagLinks',
    { tagId: reference('tags', 'cascade'), ...ownerColumns },
    owned,
  );
  await createIndexes(db, 'tagLinks', {
    ...byOwner(['tagId'], { unique: true }),
    ByTag: { on: ['tagId', 'leadId', 'customerId'] },
  });
}

async function createAttachments(db: Db): Promise<void> {
  await createTable(
    db,
    'attachments',
    {
      id,
      ...ownerColumns,
      name: text,
      filePath: text,
      mime: text,
      sizeBytes: atLeast(0),
      createdAt: text,
    },
    owned,
  );
  await createIndexes(db, 'attachments', byOwner(['id']));
  await createTable(db, 'cameraTarget', ownerColumns, owned);
  await createIndexes(db, 'cameraTarget', byOwner([]));
}

async function createFollowUps(db: Db): Promise<void> {
  await createTable(
    db,
    'followUps',
    {
      id,
      ...ownerColumns,
      dueOn: date,
      dueTime: text,
      note: optional(text),
      doneAt: optional(text),
    },
    owned,
  );
  await createIndexes(db, 'followUps', {
    ...byOwner(['doneAt', 'dueOn', 'dueTime', 'id']),
    Open: { on: ['dueOn', 'dueTime', 'id'], where: 'doneAt is null' },
  });
}

async function createActivities(db: Db): Promise<void> {
  await createTable(
    db,
    'activities',
    {
      id,
      customerId: ownerColumns.customerId,
      leadId: ownerColumns.leadId,
      type: oneOf(
        'note',
        'stage_change',
        'call',
        'doc_issued',
        'payment',
        'job_status',
        'follow_up',
      ),
      summary: text,
      amountCents: optional(integer),
      jobId: optional(reference('jobs', 'set null')),
      documentId: optional(reference('documents', 'set null')),
      paymentId: optional(reference('payments', 'set null')),
      followUpId: optional(reference('followUps', 'set null')),
      at: text,
    },
    { checks: { aboutSomeone: 'customerId is not null or leadId is not null' } },
  );
  await createIndexes(db, 'activities', {
    ByCustomer: sparse('customerId', 'at', 'id'),
    ByLead: sparse('leadId', 'at', 'id'),
    ByJob: sparse('jobId'),
    ByDocument: sparse('documentId'),
    ByPayment: sparse('paymentId'),
    ByFollowUp: sparse('followUpId'),
  });
}
