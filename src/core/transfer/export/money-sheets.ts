import { fixedDecimal } from '../../base/decimal';
import { ADJUSTMENT_LABELS, METHOD_LABELS, standingOf, TYPE_LABELS } from '../../billing/wording';
import type { RateTotal } from '../../db/tables/pricing';
import { partLabel } from '../../settings/tax-rates';
import {
  customer,
  fromJsonOf,
  JOB,
  labelled,
  LEAD,
  LINE,
  lookUp,
  money,
  numbered,
  SIGNATURE,
  yesNo,
  type Sheet,
} from './columns';

const CURRENCY = '(select currency from profile)';
const SETTLED = [
  'status',
  'balanceCents',
  'paidCents',
  'refundedCents',
  'creditedCents',
  'writtenOffCents',
];
const INVOICE = {
  ...numbered('Invoice', 't.invoiceId'),
  ...customer(lookUp('documents', 'customerId', 't.invoiceId')),
};
const ofDocument = (column: string) => lookUp('documents', column, 't.documentId');

const HEAD = {
  ID: 'id',
  Number: 'number',
  Status: fromJsonOf(
    `json_object(${SETTLED.map((column) => `'${column}', ${column}`).join()})`,
    standingOf,
  ),
  Date: 'issueDate',
  ...customer(),
  'Addressed to': "letterhead ->> '$.to.name'",
  Currency: CURRENCY,
};
const FIGURES = {
  'Prices include tax': yesNo('pricesIncludeTax'),
  Subtotal: money('subtotalCents'),
  Discount: money('discountCents'),
  Net: money('totalCents - taxCents'),
  Tax: money('taxCents'),
  Total: money('totalCents'),
  'Tax by rate': fromJsonOf('byRate', (byRate: RateTotal[], { format }) =>
    byRate
      .flatMap(({ rate, taxCents }) =>
        (rate?.parts ?? []).map(
          (part, index) =>
            `${partLabel(part, format)}: ${fixedDecimal(taxCents[index] ?? 0, format.decimals)}`,
        ),
      )
      .join('\n'),
  ),
};
const WORK = {
  ...JOB,
  'Site address': 'siteAddress',
  'Order reference': 'orderReference',
  Terms: 'terms',
  ...numbered('Corrects', 't.correctsId'),
};
const FOOT = { Notes: 'notes', Voided: 'voidedOn' };

const documents = (name: string, type: string, columns: Sheet['columns']): Sheet => ({
  name,
  table: 'documents',
  key: ['issueDate', 'id'],
  where: `type = '${type}'`,
  columns: { ...HEAD, ...columns, ...FOOT },
});

export const MONEY_SHEETS: Sheet[] = [
  documents('Invoices', 'invoice', {
    Kind: labelled('kind', {
      standard: 'Invoice',
      stage: 'Deposit or stage',
      opening: 'Opening balance',
    }),
    'Due date': 'dueDate',
    'Supply date': 'supplyDate',
    ...FIGURES,
    Paid: money('paidCents'),
    Credited: money('creditedCents'),
    'Written off': money('writtenOffCents'),
    Refunded: money('refundedCents'),
    Balance: money('balanceCents'),
    'Stages deducted':
      "(select group_concat(value ->> 'number', ', ') from json_each(t.deductions))",
    ...numbered('Quote', 't.sourceQuoteId'),
    ...WORK,
  }),
  documents('Quotes', 'quote', {
    'Valid until': 'dueDate',
    ...FIGURES,
    ...LEAD,
    ...WORK,
    ...SIGNATURE,
  }),
  documents('Credit notes', 'creditNote', {
    ...numbered('Invoice', 't.creditedInvoiceId'),
    ...FIGURES,
  }),
  documents('Receipts', 'receipt', { Amount: money('totalCents'), 'Payment ID': 'paymentId' }),
  {
    name: 'Document lines',
    table: 'documentLines',
    key: ['documentId', 'position'],
    columns: {
      ...numbered('Document', 't.documentId'),
      Type: labelled(ofDocument('type'), TYPE_LABELS),
      Status: ofDocument('status'),
      Date: ofDocument('issueDate'),
      ...customer(ofDocument('customerId')),
      ...LINE,
      'Price includes tax': yesNo(ofDocument('pricesIncludeTax')),
    },
  },
  {
    name: 'Payments',
    table: 'payments',
    key: ['date', 'id'],
    columns: {
      ID: 'id',
      Date: 'date',
      ...customer(),
      Currency: CURRENCY,
      Amount: money('amountCents'),
      Method: labelled('method', METHOD_LABELS),
      Reference: 'reference',
      Invoices: `(select group_concat(ifnull(number, 'Opening balance'), ', ')
        from allocations a join documents d on d.id = a.invoiceId where a.paymentId = t.id)`,
    },
  },
  {
    name: 'Payments by invoice',
    table: 'allocations',
    key: ['paymentId', 'invoiceId'],
    columns: {
      'Payment ID': 'paymentId',
      Date: lookUp('payments', 'date', 't.paymentId'),
      ...INVOICE,
      Amount: money('amountCents'),
    },
  },
  {
    name: 'Refunds and write-offs',
    table: 'adjustments',
    columns: {
      ID: 'id',
      Type: labelled('kind', ADJUSTMENT_LABELS),
      Date: 'date',
      ...INVOICE,
      Amount: money('amountCents'),
      Method: labelled('method', METHOD_LABELS),
      Note: 'note',
    },
  },
  {
    name: 'Invoiced jobs and quotes',
    table: 'invoiceSources',
    key: ['rowid'],
    where: 'live',
    columns: { ...INVOICE, ...JOB, ...numbered('Quote', 't.quoteId') },
  },
];
