import { sumBy } from '../base/money';
import { toJson } from '../db/columns';
import type { Writer } from '../db/store';
import { singleLine } from '../pricing/lines';
import { computeFigures } from './figures';
import { readPayment } from './payments';
import { issueAtOnce } from './sealing';
import { documentName } from './wording';

/** Issues a payment's receipt, or gives the one it already has. */
export async function issueReceipt(w: Writer, paymentId: string): Promise<string> {
  const { customerId, date, method, reference, invoices, receipt } = await readPayment(
    w,
    paymentId,
  );
  if (receipt) return receipt.id;
  const priced = {
    lines: invoices.map((invoice) =>
      singleLine(documentName(invoice), invoice.allocatedCents, null),
    ),
    pricesIncludeTax: false,
  };
  const stillOwedCents = sumBy(invoices, (invoice) => Math.max(invoice.balanceCents, 0));
  return issueAtOnce(w, {
    ...priced,
    type: 'receipt',
    customerId,
    paymentId,
    figures: computeFigures(priced, []),
    receiptDetails: toJson({ date, method, reference, stillOwedCents }),
  });
}
