import type { CalendarDate } from '../base/calendar';
import type { DocumentStatus, DocumentType, PaymentMethod } from '../db/tables/billing';

export const TYPE_LABELS: Record<DocumentType, string> = {
  quote: 'Quote',
  invoice: 'Invoice',
  receipt: 'Receipt',
  creditNote: 'Credit note',
};

export const METHOD_LABELS: Record<PaymentMethod, string> = {
  cash: 'Cash',
  card: 'Card',
  bank: 'Bank transfer',
  cheque: 'Cheque',
  other: 'Other',
};

/** The methods as a business's own customers spell them. */
export const methodLabels = ({ currency }: { currency: string }) =>
  currency === 'USD' ? { ...METHOD_LABELS, cheque: 'Check' } : METHOD_LABELS;

export const ADJUSTMENT_LABELS = {
  refund: 'Refund',
  writeOff: 'Written off',
  recovery: 'Write-off taken back',
} as const;

export function documentName(document: {
  type: DocumentType;
  kind: string;
  number: string | null;
}) {
  const label = TYPE_LABELS[document.type];
  if (document.kind === 'opening') return 'Opening balance';
  return document.number ? `${label} ${document.number}` : `Draft ${label.toLowerCase()}`;
}

interface Settled {
  status: DocumentStatus;
  dueDate: CalendarDate | null;
  balanceCents: number;
  paidCents: number;
  refundedCents: number;
  creditedCents: number;
  writtenOffCents: number;
}

/** Due today is not overdue. Only Unpaid and PartPaid invoices have a positive balance. */
export function isOverdue(
  document: Pick<Settled, 'dueDate' | 'balanceCents'>,
  today: CalendarDate,
) {
  return document.balanceCents > 0 && document.dueDate !== null && document.dueDate < today;
}

export type Standing = ReturnType<typeof standingOf>;

/** A document's status as people say it. */
export function standingOf(document: Settled) {
  const { status, balanceCents, paidCents, refundedCents } = document;
  if (status === 'PartPaid') return 'Part paid';
  if (balanceCents < 0) return 'Refund due';
  if (status === 'Paid' && paidCents === refundedCents) {
    if (document.writtenOffCents > 0) return 'Written off';
    if (document.creditedCents > 0) return 'Credited';
  }
  return status;
}
