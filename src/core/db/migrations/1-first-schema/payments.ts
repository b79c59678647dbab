import type { Db } from '../../schema';
import {
  atLeast,
  createIndexes,
  createTable,
  date,
  id,
  oneOf,
  optional,
  reference,
  sparse,
  text,
} from '../builders';

const method = oneOf('cash', 'card', 'bank', 'cheque', 'other');

export async function createPayments(db: Db): Promise<void> {
  await createTable(db, 'payments', {
    id,
    customerId: reference('customers'),
    amountCents: atLeast(1),
    date,
    method,
    reference: optional(text),
    createdAt: text,
  });
  await createIndexes(db, 'payments', {
    ByCustomer: { on: ['customerId', 'date', 'id'] },
    ByDate: { on: ['date', 'id'] },
  });

  await createTable(
    db,
    'allocations',
    {
      paymentId: reference('payments', 'cascade'),
      invoiceId: reference('documents'),
      amountCents: atLeast(1),
    },
    { key: ['paymentId', 'invoiceId'] },
  );
  await createIndexes(db, 'allocations', { ByInvoice: { on: ['invoiceId', 'amountCents'] } });

  await createTable(db, 'adjustments', {
    id,
    invoiceId: reference('documents'),
    kind: oneOf('refund', 'writeOff', 'recovery'),
    amountCents: atLeast(1),
    date,
    method: optional(method),
    note: optional(text),
    paymentId: optional(reference('payments', 'cascade')),
    creditNoteId: optional(reference('documents')),
  });
  await createIndexes(db, 'adjustments', {
    ByInvoice: { on: ['invoiceId'] },
    ByDate: { on: ['date'] },
    ByPayment: sparse('paymentId'),
    ByCreditNote: sparse('creditNoteId'),
  });
}
