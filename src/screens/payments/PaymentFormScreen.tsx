import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { readDocumentView } from '../../core/billing/document-view';
import { readUsualMethod, recordPayment } from '../../core/billing/payments';
import { payableCents } from '../../core/billing/settlement';
import { documentName, METHOD_LABELS } from '../../core/billing/wording';
import type { Reader } from '../../core/db/store';
import { useBusiness, useStore } from '../../hooks/app';
import { useForm } from '../../hooks/useForm';
import { useRead } from '../../hooks/useRead';
import { optionsFrom } from '../../ui/Choice';
import { FormChoice, FormDate, FormNumber, FormText } from '../shared/form/fields';
import { FormScreen } from '../shared/form/FormScreen';
import { useAfterPayment } from './useOpenReceipt';

async function readPayable(r: Reader, invoiceId: string) {
  const invoice = await readDocumentView(r, invoiceId);
  return { invoice, method: await readUsualMethod(r, invoice.customerId ?? '') };
}

export function PaymentFormScreen() {
  const payable = useRead(readPayable, useLocalSearchParams<{ invoiceId: string }>().invoiceId);
  return payable && <PaymentForm {...payable} />;
}

function PaymentForm({ invoice, method }: Awaited<ReturnType<typeof readPayable>>) {
  const { format, today } = useBusiness();
  const [id] = useState(useStore().newId);
  const amountCents = invoice.balanceCents || payableCents(invoice);
  const form = useForm({
    initial: { id, invoiceId: invoice.id, amountCents, date: today, method, reference: '' },
    save: (store, payment) => store.write(recordPayment, payment),
    onSaved: useAfterPayment(),
  });
  return (
    <FormScreen
      form={form}
      title="Record payment"
      subtitle={`${documentName(invoice)} · ${invoice.addressee.name}`}
    >
      <FormNumber
        form={form}
        name="amountCents"
        label="Amount"
        unit="money"
        hint={`${format.money(amountCents)} is left to pay.`}
      />
      <FormChoice form={form} name="method" label="Method" options={optionsFrom(METHOD_LABELS)} />
      <FormDate form={form} name="date" label="Date" max={today} />
      <FormText form={form} name="reference" label="Reference" />
    </FormScreen>
  );
}
