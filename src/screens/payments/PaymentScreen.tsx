import { useLocalSearchParams, useRouter } from 'expo-router';
import User from 'lucide-react-native/icons/user';
import { deletePayment, readPayment } from '../../core/billing/payments';
import { methodLabels } from '../../core/billing/wording';
import { useFormat } from '../../hooks/app';
import { useRead } from '../../hooks/useRead';
import { Button } from '../../ui/Button';
import { Rows, Section } from '../../ui/Card';
import { Stack } from '../../ui/layout';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { DocumentRow } from '../documents/DocumentRow';
import { DeleteButton } from '../shared/DeleteButton';
import { useOpenReceipt } from './useOpenReceipt';

export function PaymentScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const router = useRouter();
  const format = useFormat();
  const openReceipt = useOpenReceipt();
  const payment = useRead(readPayment, id);
  if (!payment) return <Screen title="Payment" />;

  const { receipt } = payment;
  const consequence = `${format.money(payment.amountCents)} will be owed again${receipt ? `, and receipt ${receipt.number} will be void` : ''}.`;

  return (
    <Screen
      title="Payment"
      actions={
        <DeleteButton
          what="payment"
          message={consequence}
          onDelete={(store) => store.write(deletePayment, id)}
        />
      }
      footer={
        <Button
          kind="main"
          label={receipt ? 'Open receipt' : 'Create receipt'}
          onPress={() => openReceipt(id)}
        />
      }
    >
      <Stack gap="xs">
        <Text variant="figure">{format.money(payment.amountCents)}</Text>
        <Text variant="caption">
          {[methodLabels(format)[payment.method], format.date(payment.date), payment.reference]
            .filter(Boolean)
            .join(' · ')}
        </Text>
      </Stack>
      <Rows>
        <Row
          icon={User}
          title={payment.customerName}
          onPress={() => router.push(`/customer/${payment.customerId}`)}
        />
        {receipt && <DocumentRow document={receipt} />}
      </Rows>
      <Section title="Paid towards">
        <Rows>
          {payment.invoices.map((invoice) => (
            <DocumentRow
              key={invoice.id}
              document={invoice}
              bySite
              cents={invoice.allocatedCents}
            />
          ))}
        </Rows>
      </Section>
    </Screen>
  );
}
