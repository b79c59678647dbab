import { sql } from 'kysely';
import { object, string, type InferType } from 'yup';
import { found, refuse } from '../base/refusal';
import { optionalText, positiveCents, requiredDate, validate } from '../base/validation';
import type { Reader, Writer } from '../db/store';
import { readFormat } from '../settings/profile';
import { logDocument, readDocumentHead } from './documents';
import { checkNotFuture, methodSchema } from './payments';
import { settleInvoice } from './settlement';

const adjustmentSchema = object({
  invoiceId: string().required(),
  kind: string()
    .required()
    .oneOf(['refund', 'writeOff'] as const),
  amountCents: positiveCents(),
  date: requiredDate(),
  method: methodSchema.nullable().default(null),
  note: optionalText(),
});

export type AdjustmentInput = InferType<typeof adjustmentSchema>;

/** The most that can be refunded or written off. */
export const adjustableCents = (kind: AdjustmentInput['kind'], balanceCents: number) =>
  Math.max(0, kind === 'refund' ? -balanceCents : balanceCents);

/** What had been paid on an invoice by the end of a day, less what had been given back. */
async function readCentsHeld(r: Reader, { invoiceId, date }: AdjustmentInput): Promise<number> {
  const { rows } = await sql<{ cents: number | null }>`
    select sum(cents) as cents from (
      select date, allocations.amountCents as cents
      from allocations cross join payments on id = paymentId where invoiceId = ${invoiceId}
      union all
      select date, -amountCents from adjustments where invoiceId = ${invoiceId} and kind = 'refund'
    ) where +date <= ${date}`.execute(r.db);
  return rows[0]?.cents ?? 0;
}

/** Records a refund or a write-off. */
export async function adjustInvoice(w: Writer, input: AdjustmentInput): Promise<string> {
  const adjustment = validate(adjustmentSchema, input);
  const { kind, amountCents } = adjustment;
  checkNotFuture(w, adjustment.date);
  const invoice = await readDocumentHead(w, adjustment.invoiceId);
  const most = adjustableCents(kind, invoice.balanceCents);
  if (amountCents > most) {
    const limit = `${(await readFormat(w)).money(most)} ${kind === 'refund' ? 'due back' : 'owed'}`;
    refuse(`This is more than the ${limit}.`, 'amountCents');
  }
  if (kind === 'writeOff' && adjustment.date < invoice.issueDate)
    refuse('This cannot be before the invoice’s date.', 'date');
  if (kind === 'refund' && amountCents > (await readCentsHeld(w, adjustment)))
    refuse('This cannot be before the money was paid.', 'date');

  const id = w.newId();
  await w.db
    .insertInto('adjustments')
    .values({ ...adjustment, id })
    .execute();
  await settleInvoice(w, invoice.id);
  await logDocument(w, invoice, kind === 'refund' ? 'refunded' : 'written off', {
    type: 'payment',
    amountCents,
  });
  return id;
}

/** Undoes a refund, or everything written off on the same invoice together with its recoveries. */
export async function undoAdjustment(w: Writer, id: string): Promise<void> {
  const row = await w.db
    .selectFrom('adjustments')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  const { invoiceId, kind, amountCents } = found(row, 'entry');
  const invoice = await readDocumentHead(w, invoiceId);
  const isRefund = kind === 'refund';
  await w.db
    .deleteFrom('adjustments')
    .where('invoiceId', '=', invoiceId)
    .where((eb) => (isRefund ? eb('id', '=', id) : eb('kind', '<>', 'refund')))
    .execute();
  await settleInvoice(w, invoiceId);
  await logDocument(w, invoice, isRefund ? 'refund undone' : 'write-off undone', {
    type: 'payment',
    amountCents: isRefund ? amountCents : invoice.writtenOffCents,
  });
}
