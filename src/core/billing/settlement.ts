import { sql } from 'kysely';
import type { CalendarDate } from '../base/calendar';
import { found, refuse } from '../base/refusal';
import type { Writer } from '../db/store';
import type { DocumentStatus } from '../db/tables/billing';
import { updateDocument, type DocumentHead } from './documents';

type Sums = Pick<
  DocumentHead,
  'totalCents' | 'paidCents' | 'creditedCents' | 'writtenOffCents' | 'refundedCents'
>;

/** The payment or credit note that a recovery belongs to, and is undone with. */
interface Cause {
  date?: CalendarDate;
  paymentId?: string;
  creditNoteId?: string;
}

export const isLiveInvoice = ({ type, status }: Pick<DocumentHead, 'type' | 'status'>) =>
  type === 'invoice' && status !== 'Draft' && status !== 'Void';

/** The most that can still be paid: the balance, and then whatever was written off. */
export const payableCents = (invoice: Pick<DocumentHead, 'balanceCents' | 'writtenOffCents'>) =>
  Math.max(invoice.balanceCents, 0) + invoice.writtenOffCents;

function statusFor(balanceCents: number, totalCents: number): DocumentStatus {
  if (balanceCents <= 0) return 'Paid';
  return balanceCents < totalCents ? 'PartPaid' : 'Unpaid';
}

/** Works out an invoice's balance and status afresh from its rows. Nothing is ever incremented. */
export async function settleInvoice(w: Writer, id: string, cause: Cause = {}): Promise<void> {
  const { rows } = await sql<Sums>`
    select totalCents,
      (select coalesce(sum(amountCents), 0) from allocations
        where invoiceId = invoice.id) as paidCents,
      (select coalesce(sum(totalCents), 0) from documents
        where creditedInvoiceId = invoice.id and voidedOn is null) as creditedCents,
      (select coalesce(sum(iif(kind = 'recovery', -amountCents, amountCents)), 0) from adjustments
        where invoiceId = invoice.id and kind <> 'refund') as writtenOffCents,
      (select coalesce(sum(amountCents), 0) from adjustments
        where invoiceId = invoice.id and kind = 'refund') as refundedCents
    from documents as invoice where id = ${id}`.execute(w.db);
  const { totalCents, ...sums } = found(rows[0], 'invoice');
  const balanceCents =
    totalCents - sums.paidCents - sums.creditedCents - sums.writtenOffCents + sums.refundedCents;

  if (balanceCents > 0 && sums.refundedCents > 0)
    refuse('A refund depends on this. Undo the refund first.');

  // Nobody is refunded money that was only written off.
  const recovered = Math.min(-balanceCents, sums.writtenOffCents);
  if (recovered > 0) {
    await w.db
      .insertInto('adjustments')
      .values({
        id: w.newId(),
        invoiceId: id,
        kind: 'recovery',
        amountCents: recovered,
        ...cause,
        // A payment found late cannot take a write-off back before it was made.
        date: sql`max(${cause.date ?? w.today},
          (select max(date) from adjustments where invoiceId = ${id} and kind = 'writeOff'))`,
      })
      .execute();
    return settleInvoice(w, id);
  }
  await updateDocument(w, id, {
    ...sums,
    balanceCents,
    status: statusFor(balanceCents, totalCents),
  });
}
