import { sumBy } from '../base/money';
import { readCustomer } from '../contacts/customers';
import type { Reader } from '../db/store';
import { readCustomerBalance } from './document-list';
import { readDocumentView } from './document-view';
import { readOpenInvoices, readUsualMethod } from './payments';
import { payableCents } from './settlement';

export type Payable = Awaited<ReturnType<typeof readPayable>>;
export type Account = Awaited<ReturnType<typeof readAccount>>;

/** How a payment on one invoice begins. With no balance, it offers what was written off. */
export async function readPayable(r: Reader, invoiceId: string) {
  const invoice = await readDocumentView(r, invoiceId);
  const customerId = invoice.customerId ?? '';
  const { owedCents } = await readCustomerBalance(r, customerId);
  return {
    invoice,
    otherOwedCents: owedCents - Math.max(invoice.balanceCents, 0),
    amountCents: invoice.balanceCents || payableCents(invoice),
    method: await readUsualMethod(r, customerId),
  };
}

/** How a payment over all of a customer's unpaid invoices begins. */
export async function readAccount(r: Reader, customerId: string) {
  const invoices = await readOpenInvoices(r, customerId);
  return {
    customer: await readCustomer(r, customerId),
    invoices,
    owedCents: sumBy(invoices, (invoice) => invoice.balanceCents),
    method: await readUsualMethod(r, customerId),
  };
}
