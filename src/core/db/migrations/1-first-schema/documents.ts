import { sql } from 'kysely';
import type { Db } from '../../schema';
import {
  atLeast,
  createIndexes,
  createTable,
  date,
  flag,
  id,
  integer,
  oneOf,
  optional,
  reference,
  sparse,
  text,
  withDefault,
} from '../builders';
import { lineColumns } from './pricing';

const runningTotal = withDefault(atLeast(0), 0);

const frozenAtIssue = {
  type: oneOf('quote', 'invoice', 'receipt', 'creditNote'),
  kind: withDefault(oneOf('standard', 'stage', 'opening'), 'standard'),
  number: optional(text),
  issueDate: date,
  supplyDate: optional(date),
  siteAddress: optional(text),
  orderReference: optional(text),
  pricesIncludeTax: flag,
  discountPpm: optional(atLeast(0)),
  subtotalCents: atLeast(0),
  discountCents: atLeast(0),
  taxCents: atLeast(0),
  totalCents: atLeast(0),
  byRate: text,
  deductions: text,
  logoPath: optional(text),
  receiptDetails: optional(text),
  letterhead: optional(text),
  terms: optional(text),
};

export async function createDocuments(db: Db): Promise<void> {
  await createTable(
    db,
    'documents',
    {
      id,
      status: oneOf(
        'Draft',
        'Sent',
        'Accepted',
        'Declined',
        'Unpaid',
        'PartPaid',
        'Paid',
        'Issued',
        'Void',
      ),
      customerId: optional(reference('customers')),
      leadId: optional(reference('leads')),
      jobId: optional(reference('jobs')),
      sourceQuoteId: optional(reference('documents')),
      creditedInvoiceId: optional(reference('documents')),
      correctsId: optional(reference('documents')),
      paymentId: optional(reference('payments', 'set null')),
      dueDate: optional(date),
      issueDateChosen: flag,
      dueDateChosen: flag,
      paidCents: runningTotal,
      creditedCents: runningTotal,
      writtenOffCents: runningTotal,
      refundedCents: runningTotal,
      balanceCents: withDefault(integer, 0),
      voidedOn: optional(date),
      chasedOn: optional(date),
      toShare: flag,
      createdAt: text,
      ...frozenAtIssue,
      notes: optional(text),
      signature: optional(text),
    },
    {
      checks: {
        numberedOnceIssued: "(number is null) = (status = 'Draft' or kind = 'opening')",
        addressedOnceIssued:
          "status = 'Draft' or customerId is not null or (type = 'quote' and leadId is not null)",
        discountWithinSubtotal: 'discountCents <= subtotalCents',
        voidHasDate: "(status = 'Void') = (voidedOn is not null)",
        balanceAddsUp: `balanceCents = iif(status in ('Unpaid', 'PartPaid', 'Paid'),
          totalCents - paidCents - creditedCents - writtenOffCents + refundedCents, 0)`,
      },
    },
  );
  await createIndexes(db, 'documents', {
    ByNumber: { ...sparse('number'), unique: true },
    // The columns after `id` let a report add up years of documents without reading their rows.
    ByDate: { on: ['type', 'issueDate', 'id', 'number', 'customerId', 'totalCents'] },
    ByStatus: { on: ['type', 'status', 'issueDate', 'id', 'totalCents'] },
    ByCustomer: sparse('customerId', 'issueDate', 'id'),
    Owed: {
      on: ['dueDate', 'id', 'balanceCents', 'issueDate', 'customerId'],
      where: 'balanceCents > 0',
    },
    Unsettled: { on: ['customerId', 'balanceCents'], where: 'balanceCents <> 0' },
    RefundDue: { on: ['issueDate', 'id'], where: 'balanceCents < 0' },
    ToShare: { on: ['toShare'], where: 'toShare = 1' },
    ByVoidDate: sparse('voidedOn'),
    ByLead: sparse('leadId'),
    ByJob: sparse('jobId'),
    ByQuote: sparse('sourceQuoteId'),
    ByCreditedInvoice: sparse('creditedInvoiceId'),
    ByCorrected: sparse('correctsId'),
    ByPayment: { ...sparse('paymentId'), unique: true },
  });

  await createTable(
    db,
    'documentLines',
    {
      documentId: reference('documents', 'cascade'),
      ...lineColumns,
      creditedPosition: optional(integer),
    },
    { key: ['documentId', 'position'] },
  );

  await createTable(
    db,
    'invoiceSources',
    {
      invoiceId: reference('documents', 'cascade'),
      jobId: optional(reference('jobs')),
      quoteId: optional(reference('documents')),
      live: flag,
    },
    { checks: { billsSomething: 'jobId is not null or quoteId is not null' } },
  );
  await createIndexes(db, 'invoiceSources', {
    ByInvoice: { on: ['invoiceId'] },
    ByJob: sparse('jobId'),
    ByQuote: sparse('quoteId'),
    QuoteOnce: { on: ['quoteId'], unique: true, where: 'live = 1 and quoteId is not null' },
    JobOnce: { on: ['jobId'], unique: true, where: 'live = 1 and quoteId is null' },
  });

  await freezeIssuedDocuments(db);
}

async function freezeIssuedDocuments(db: Db): Promise<void> {
  const issued = "old.status <> 'Draft'";
  const parentIssued = (row: string) =>
    `(select status from documents where id = ${row}.documentId) <> 'Draft'`;
  const forbidden = {
    frozenFigures: `update of ${Object.keys(frozenAtIssue).join(', ')} on documents when ${issued}`,
    keptDocuments: `delete on documents when ${issued}`,
    frozenLines: `update on documentLines when ${parentIssued('old')}`,
    keptLines: `delete on documentLines when ${parentIssued('old')}`,
    noLateLines: `insert on documentLines when ${parentIssued('new')}`,
  };
  for (const [name, change] of Object.entries(forbidden)) {
    await sql`create trigger ${sql.id(name)} before ${sql.raw(change)}
      begin select raise(abort, 'An issued document cannot change'); end`.execute(db);
  }
}
