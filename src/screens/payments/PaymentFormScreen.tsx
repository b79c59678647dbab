import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { readPayable, type Payable } from '../../core/billing/payment-forms';
import { recordPayment } from '../../core/billing/payments';
import { documentName } from '../../core/billing/wording';
import { useBusiness, useStore } from '../../hooks/app';
import { useForm } from '../../hooks/useForm';
import { useRead } from '../../hooks/useRead';
import { FormNumber } from '../shared/form/fields';
import { FormScreen } from '../shared/form/FormScreen';
import { PaidFields } from './PaidFields';
import { useAfterPayment } from './useAfterPayment';

export function PaymentFormScreen() {
  const payable = useRead(readPayable, useLocalSearchParams<{ invoiceId: string }>().invoiceId);
  return payable && <PaymentForm {...payable} />;
}

function PaymentForm({ invoice, amountCents, method }: Payable) {
  const { format, today } = useBusiness();
  const [id] = useState(useStore().newId);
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
      <PaidFields form={form} />
    </FormScreen>
  );
}
