import type { Generated } from 'kysely';
import type { CalendarDate, Timestamp } from '../../base/calendar';
import type { Signature } from '../../base/signature';
import type { Flag, Json } from '../columns';
import type { Line, RateTotal } from './pricing';

export const DOCUMENT_TYPES = ['quote', 'invoice', 'receipt', 'creditNote'] as const;
export type DocumentType = (typeof DOCUMENT_TYPES)[number];

export type DocumentStatus =
  'Draft' | 'Sent' | 'Accepted' | 'Declined' | 'Unpaid' | 'PartPaid' | 'Paid' | 'Issued' | 'Void';

export const PAYMENT_METHODS = ['cash', 'card', 'bank', 'cheque', 'other'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

/** The title and both parties, as they stood on the day of issue. */
export interface Letterhead {
  title: string;
  accentColor: string;
  taxIdLabel: string;
  from: { name: string; contactLines: string | null; taxId: string | null; licence: string | null };
  to: {
    name: string;
    company: string | null;
    address: string | null;
    phone: string | null;
    email: string | null;
    taxId: string | null;
  };
}

/** A stage invoice that a final invoice subtracts. */
export interface Deduction {
  number: string;
  byRate: RateTotal[];
}

/** A receipt's copy of its payment, which outlives the payment's deletion. */
export interface ReceiptDetails {
  date: CalendarDate;
  method: PaymentMethod;
  reference: string | null;
  /** What was still owed on the paid invoices when the receipt was issued. */
  stillOwedCents: number;
}

export interface BillingTables {
  documents: {
    id: string;
    type: DocumentType;
    /** An invoice may be a stage of a quote, or an opening balance, which has no number. */
    kind: Generated<'standard' | 'stage' | 'opening'>;
    status: DocumentStatus;
    number: string | null;
    customerId: string | null;
    leadId: string | null;
    jobId: string | null;
    sourceQuoteId: string | null;
    creditedInvoiceId: string | null;
    correctsId: string | null;
    paymentId: string | null;

    issueDate: CalendarDate;
    dueDate: CalendarDate | null;
    /** Dates that the user did not choose move with the day of issue. */
    issueDateChosen: Generated<Flag>;
    dueDateChosen: Generated<Flag>;
    supplyDate: CalendarDate | null;
    siteAddress: string | null;
    orderReference: string | null;
    notes: string | null;
    terms: string | null;

    pricesIncludeTax: Flag;
    /** Set when the discount was typed as a percentage. */
    discountPpm: number | null;
    subtotalCents: number;
    discountCents: number;
    /** Tax, total and `byRate` are what is left after `deductions`. */
    taxCents: number;
    totalCents: number;
    byRate: Json<RateTotal[]>;
    deductions: Json<Deduction[]>;

    /** `settleInvoice` recomputes these five from the rows behind them. */
    paidCents: Generated<number>;
    creditedCents: Generated<number>;
    writtenOffCents: Generated<number>;
    refundedCents: Generated<number>;
    balanceCents: Generated<number>;

    letterhead: Json<Letterhead> | null;
    logoPath: string | null;
    receiptDetails: Json<ReceiptDetails> | null;
    signature: Json<Signature> | null;
    voidedOn: CalendarDate | null;
    chasedOn: CalendarDate | null;
    /** Issued in a run, and not yet shared with its customer. */
    toShare: Generated<Flag>;
    createdAt: Timestamp;
  };
  documentLines: Line & {
    documentId: string;
    position: number;
    /** On a credit note, the position of the invoice line that it credits. */
    creditedPosition: number | null;
  };
  /** What an invoice bills: an accepted quote, or (with no quote) a job's own work. */
  invoiceSources: {
    invoiceId: string;
    jobId: string | null;
    quoteId: string | null;
    /** The invoice is issued and not void. Only one live invoice may bill a source. */
    live: Flag;
  };
  payments: {
    id: string;
    customerId: string;
    amountCents: number;
    date: CalendarDate;
    method: PaymentMethod;
    reference: string | null;
    createdAt: Timestamp;
  };
  allocations: { paymentId: string; invoiceId: string; amountCents: number };
  adjustments: {
    id: string;
    invoiceId: string;
    /** A recovery takes back part of a write-off, because of a later payment or credit note. */
    kind: 'refund' | 'writeOff' | 'recovery';
    amountCents: number;
    date: CalendarDate;
    method: PaymentMethod | null;
    note: string | null;
    paymentId: string | null;
    creditNoteId: string | null;
  };
}
