import { useRouter } from 'expo-router';
import type { PaymentSummary } from '../../core/billing/payments';
import { methodLabels } from '../../core/billing/wording';
import { useFormat } from '../../hooks/app';
import { Row } from '../../ui/Row';

export function PaymentRow({
  payment,
}: {
  payment: Omit<PaymentSummary, 'customerId' | 'createdAt'>;
}) {
  const router = useRouter();
  const format = useFormat();
  return (
    <Row
      title={methodLabels(format)[payment.method]}
      detail={[format.date(payment.date), payment.reference]}
      value={format.money(payment.amountCents)}
      onPress={() => router.push(`/payment/${payment.id}`)}
    />
  );
}
