import { readDocument } from '../src/core/billing/documents';
import type { DraftInput } from '../src/core/billing/drafts';
import { saveAndIssue } from '../src/core/billing/issuing';
import { recordPayment, type PaymentInput } from '../src/core/billing/payments';
import { saveAndAccept } from '../src/core/billing/quotes';
import { saveCustomer, type CustomerInput } from '../src/core/contacts/customers';
import { openStore } from '../src/core/db/store';
import type { Line } from '../src/core/db/tables/pricing';
import { saveBusinessSettings, type BusinessSettings } from '../src/core/settings/business';
import { readProfile } from '../src/core/settings/profile';
import { nodeDevice, type NodeDeviceOptions } from './node-device';

export type Book = Awaited<ReturnType<typeof openBook>>;
export type BookOptions = NodeDeviceOptions & { business?: Partial<BusinessSettings> };

/** A line of `quantity` at `unitCents`, untaxed unless given a rate. */
export function line(
  unitCents: number,
  taxRateId: string | null = null,
  quantity = 1,
  description = 'Labour',
): Line {
  return { description, quantityMilli: Math.round(quantity * 1000), unitCents, taxRateId };
}

/** A business that has finished onboarding with a 10% rate, and shorthand for common steps. */
export async function openBook({ business, ...options }: BookOptions = {}) {
  const device = nodeDevice(options);
  const store = await openStore(device);
  await store.write(saveBusinessSettings, {
    name: 'Sample Plumbing',
    taxPpm: 100_000,
    ...business,
  });
  const { defaultTaxRateId } = await store.read(readProfile);

  return {
    ...store,
    device,
    /** The default tax rate. */
    tax: defaultTaxRateId,
    customer: (name = 'Dana Sample', more: CustomerInput = {}) =>
      store.write(saveCustomer, { name, ...more }),
    invoice: (customerId: string, lines: Line[], more: Partial<DraftInput> = {}) =>
      store.write(saveAndIssue, { type: 'invoice', customerId, lines, ...more }),
    quote: (customerId: string, lines: Line[], more: Partial<DraftInput> = {}) =>
      store.write(saveAndIssue, { type: 'quote', customerId, lines, ...more }),
    acceptedQuote: (customerId: string, lines: Line[], more: Partial<DraftInput> = {}) =>
      store.write(saveAndAccept, { type: 'quote', customerId, lines, ...more }),
    pay: (invoiceId: string, amountCents: number, more: Partial<PaymentInput> = {}) =>
      store.write((w) =>
        recordPayment(w, {
          invoiceId,
          amountCents,
          date: w.today,
          method: 'bank',
          reference: null,
          ...more,
        }),
      ),
    document: (id: string) => store.read(readDocument, id),
  };
}
