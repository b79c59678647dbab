import { useLocalSearchParams, useRouter } from 'expo-router';
import Files from 'lucide-react-native/icons/files';
import { useState } from 'react';
import { readPayable, type Payable } from '../../core/billing/payment-forms';
import { recordPayment } from '../../core/billing/payments';
import { documentName } from '../../core/billing/wording';
import { useBusiness, useStore } from '../../hooks/app';
import { useForm } from '../../hooks/useForm';
import { useRead } from '../../hooks/useRead';
import { Rows } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { FormNumber } from '../shared/form/fields';
import { FormScreen } from '../shared/form/FormScreen';
import { PaidFields } from './PaidFields';
import { useAfterPayment } from './useAfterPayment';

export function PaymentFormScreen() {
  const payable = useRead(readPayable, useLocalSearchParams<{ invoiceId: string }>().invoiceId);
  return payable && <PaymentForm {...payable} />;
}

function PaymentForm({ invoice, amountCents, otherOwedCents, method }: Payable) {
  const router = useRouter();
  const { format, today } = useBusiness();
  const [id] = useState(useStore().newId);
  const form = useForm({
    initial: { id, invoiceId: invoice.id, amountCents, date: today, method, reference: '' },
    save: (store, payment) => store.write(recordPayment, payment),
    onSaved: useAfterPayment(),
  });
  function paySeveral() {
    const { method, date, reference, amountCents: typed } = form.getValues();
    // An unreadable amount would become all that is owed. Saving marks it instead.
    if (Number.isNaN(typed)) return form.submit();
    const cents = typed > 0 && typed !== amountCents ? typed : undefined;
    form.liftGuard();
    router.replace({
      pathname: '/payment/lump-sum',
      params: { customerId: invoice.customerId, cents, method, date, reference },
    });
  }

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
      <Rows>
        {otherOwedCents > 0 && (
          <Row
            icon={Files}
            ink="accent"
            title="Pay several invoices"
            detail={`They owe another ${format.money(otherOwedCents)}`}
            onPress={paySeveral}
          />
        )}
      </Rows>
    </FormScreen>
  );
}
