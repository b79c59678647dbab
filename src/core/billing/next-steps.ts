import type { CalendarDate } from '../base/calendar';
import type { Profile } from '../settings/profile';
import type { DocumentView } from './document-view';
import { payableCents } from './settlement';
import { isOverdue } from './wording';

export type DocumentStep = keyof ReturnType<typeof stepsFor>;

/** The invoice that owes money back: this one, or the one that this credit note overpaid. */
export function refundDueOn(document: DocumentView): string | undefined {
  const credited = document.related.find(({ id }) => id === document.creditedInvoiceId);
  const { id, balanceCents } = credited ?? document;
  return balanceCents < 0 && document.status !== 'Void' ? id : undefined;
}

/** What is worth offering on an issued document. Each command still checks for itself. */
export function stepsFor(document: DocumentView, profile: Profile, today: CalendarDate) {
  const { type, kind, status, balanceCents, totalCents, stagedCents, finalInvoice } = document;
  const isLive = status !== 'Void';
  const isWritten = (type === 'quote' || type === 'invoice') && kind === 'standard';
  const isFullyStaged = stagedCents > 0 && stagedCents === totalCents;
  const canBill = status === 'Accepted' && !isFullyStaged;
  const isUninvoiced = !finalInvoice && stagedCents === 0;
  return {
    share: kind !== 'opening',
    preview: kind !== 'opening',
    accept: status === 'Sent' || status === 'Declined',
    sign: status === 'Sent' || (status === 'Accepted' && !document.signature),
    decline: status === 'Sent' || (status === 'Accepted' && isUninvoiced),
    reopen: status === 'Declined' || (status === 'Accepted' && isUninvoiced),
    createJob: status === 'Accepted' && !document.jobId,
    convert: canBill && !finalInvoice,
    stage: canBill && !finalInvoice,
    draftInvoice: canBill && (!finalInvoice || finalInvoice.status === 'Draft'),
    pay: payableCents(document) > 0,
    showCode: balanceCents > 0 && profile.paymentLink !== null,
    chase: status === 'Sent' || isOverdue(document, today),
    receipt: document.payments.length > 0,
    openPayment: document.paymentId !== null,
    credit:
      type === 'invoice' && isLive && kind !== 'opening' && document.creditedCents < totalCents,
    refund: refundDueOn(document) !== undefined,
    writeOff: balanceCents > 0,
    amend: true,
    duplicate: isWritten,
    correct: isWritten && isLive,
    void: isLive && type !== 'receipt',
  };
}
