import { sql } from 'kysely';
import { array, object, string, type InferType } from 'yup';
import { sumBy } from '../base/money';
import { found, refuse } from '../base/refusal';
import { cents, optionalText, positiveCents, requiredDate, validate } from '../base/validation';
import { page } from '../db/paging';
import type { Reader, Writer } from '../db/store';
import { PAYMENT_METHODS } from '../db/tables/billing';
import { readFormat } from '../settings/profile';
import { logActivity } from '../timeline/timeline';
import { documentSummaries } from './document-list';
import { readDocumentHead } from './documents';
import { isLiveInvoice, payableCents, settleInvoice } from './settlement';
import { voidDocument } from './voiding';

export const methodSchema = string().required('Choose a method.').oneOf(PAYMENT_METHODS);

const receivedSchema = object({
  /** The form makes the id, so a second tap on Save finds the payment already there. */
  id: string(),
  amountCents: positiveCents(),
  date: requiredDate(),
  method: methodSchema,
  reference: optionalText(),
});
const paymentSchema = receivedSchema.shape({ invoiceId: string().required() });
const lumpSumSchema = receivedSchema.shape({
  customerId: string().required(),
  allocations: array(object({ invoiceId: string().required(), amountCents: cents().required() })),
});

export type PaymentInput = InferType<typeof paymentSchema>;
export type LumpSumInput = InferType<typeof lumpSumSchema>;
export type PaymentSummary = Awaited<ReturnType<typeof listPayments>>[number];

interface Allocation {
  invoiceId: string;
  amountCents: number;
  /** Where a refusal about this allocation is shown. */
  field: string;
}

export function checkNotFuture(r: Reader, date: string): void {
  if (date > r.today) refuse('This date is in the future.', 'date');
}

export function recordPayment(w: Writer, input: PaymentInput): Promise<string> {
  const { invoiceId, ...payment } = validate(paymentSchema, input);
  return receive(w, payment, () => [
    { invoiceId, amountCents: payment.amountCents, field: 'amountCents' },
  ]);
}

/** One payment over several invoices. Without allocations, it is spread oldest first. */
export function recordLumpSum(w: Writer, input: LumpSumInput): Promise<string> {
  const { customerId, allocations: chosen, ...payment } = validate(lumpSumSchema, input);
  return receive(w, payment, async () => {
    const { money } = await readFormat(w);
    const invoices = await readOpenInvoices(w, customerId);
    const owed = sumBy(invoices, (invoice) => invoice.balanceCents);
    if (payment.amountCents > owed)
      refuse(`This is more than the ${money(owed)} owed.`, 'amountCents');

    const allocations = (chosen ?? spreadOldestFirst(payment.amountCents, invoices))
      .map((allocation, index) => ({ ...allocation, field: `allocations.${index}.amountCents` }))
      .filter((allocation) => allocation.amountCents > 0);
    const open = new Set(invoices.map((invoice) => invoice.id));
    for (const { invoiceId, field } of allocations) {
      if (!open.delete(invoiceId)) refuse('This customer owes nothing on this invoice.', field);
    }
    const allocated = sumBy(allocations, (allocation) => allocation.amountCents);
    if (allocated !== payment.amountCents) {
      refuse(`The amounts on the invoices add up to ${money(allocated)}.`, 'amountCents');
    }
    return allocations;
  });
}

async function receive(
  w: Writer,
  { id = w.newId(), ...payment }: InferType<typeof receivedSchema>,
  allocate: () => Allocation[] | Promise<Allocation[]>,
): Promise<string> {
  if (await w.db.selectFrom('payments').select('id').where('id', '=', id).executeTakeFirst())
    return id;
  checkNotFuture(w, payment.date);
  const allocations = await allocate();
  const invoices = [];
  for (const allocation of allocations) invoices.push(await readPayableInvoice(w, allocation));
  const customerId = invoices[0]?.customerId ?? refuse('Choose an invoice to pay.');

  await w.db
    .insertInto('payments')
    .values({ ...payment, id, customerId, createdAt: w.now })
    .execute();
  for (const { invoiceId, amountCents } of allocations) {
    await w.db
      .insertInto('allocations')
      .values({ paymentId: id, invoiceId, amountCents })
      .execute();
    await settleInvoice(w, invoiceId, { paymentId: id, date: payment.date });
  }
  const numbers = invoices.map((invoice) => invoice.number ?? 'opening balance').join(', ');
  await logActivity(w, {
    customerId,
    paymentId: id,
    type: 'payment',
    summary: `Payment received for ${numbers}`,
    amountCents: payment.amountCents,
  });
  return id;
}

async function readPayableInvoice(r: Reader, { invoiceId, amountCents, field }: Allocation) {
  const invoice = await readDocumentHead(r, invoiceId);
  if (!isLiveInvoice(invoice)) refuse('Only an issued invoice can be paid.', field);
  if (amountCents > payableCents(invoice)) {
    const { money } = await readFormat(r);
    refuse(`This is more than the ${money(payableCents(invoice))} left to pay.`, field);
  }
  return invoice;
}

/** Deletes a payment whole, voids its receipt and reopens what it paid. */
export async function deletePayment(w: Writer, id: string): Promise<void> {
  const { customerId, amountCents, invoices, receipt } = await readPayment(w, id);
  await w.db.deleteFrom('payments').where('id', '=', id).execute();
  for (const invoice of invoices) await settleInvoice(w, invoice.id);
  await logActivity(w, { customerId, type: 'payment', summary: 'Payment deleted', amountCents });
  if (receipt) await voidDocument(w, receipt.id);
}

export function spreadOldestFirst(
  amountCents: number,
  invoices: { id: string; balanceCents: number }[],
) {
  let left = amountCents;
  return invoices.map((invoice) => {
    const share = Math.min(left, invoice.balanceCents);
    left -= share;
    return { invoiceId: invoice.id, amountCents: share };
  });
}

/** What a customer still owes, oldest first. */
export function readOpenInvoices(r: Reader, customerId: string) {
  return documentSummaries(r)
    .where('documents.customerId', '=', customerId)
    .where('balanceCents', '>', sql.lit(0))
    .orderBy('issueDate')
    .orderBy('documents.id')
    .execute();
}

export async function readPayment(r: Reader, id: string) {
  const payment = await r.db
    .selectFrom('payments')
    .innerJoin('customers', 'customers.id', 'customerId')
    .selectAll('payments')
    .select('name as customerName')
    .where('payments.id', '=', id)
    .executeTakeFirst();
  const invoices = await documentSummaries(r)
    .innerJoin('allocations', 'invoiceId', 'documents.id')
    .select('amountCents as allocatedCents')
    .where('allocations.paymentId', '=', id)
    .orderBy('issueDate')
    .orderBy('documents.id')
    .execute();
  const receipt = await documentSummaries(r).where('paymentId', '=', id).executeTakeFirst();
  return { ...found(payment, 'payment'), invoices, receipt: receipt ?? null };
}

export function listPayments(r: Reader, { customerId }: { customerId: string }, after?: object) {
  const query = r.db.selectFrom('payments').selectAll().where('customerId', '=', customerId);
  return page(query, ['date', 'id'], 'desc', after);
}

/** How this customer paid last time, which is how they will probably pay now. */
export async function readUsualMethod(r: Reader, customerId: string) {
  const [latest] = await listPayments(r, { customerId });
  return latest?.method ?? 'bank';
}
