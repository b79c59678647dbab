import { useLocalSearchParams, useRouter } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import User from 'lucide-react-native/icons/user';
import { deletePayment, readPayment } from '../../core/billing/payments';
import { METHOD_LABELS } from '../../core/billing/wording';
import { useFormat } from '../../hooks/app';
import { useAction } from '../../hooks/useAction';
import { useRead } from '../../hooks/useRead';
import { Button } from '../../ui/Button';
import { Rows, Section } from '../../ui/Card';
import { useDialog } from '../../ui/Dialog';
import { Stack } from '../../ui/layout';
import { Row } from '../../ui/Row';
import { Screen, useGoBack } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { DocumentRow } from '../documents/DocumentRow';
import { MenuButton } from '../shared/MenuButton';
import { useOpenReceipt } from './useOpenReceipt';

export function PaymentScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const router = useRouter();
  const goBack = useGoBack();
  const format = useFormat();
  const dialog = useDialog();
  const openReceipt = useOpenReceipt();
  const { run } = useAction();
  const payment = useRead(readPayment, id);
  if (!payment) return <Screen title="Payment" />;

  const { receipt } = payment;
  const confirmDelete = () =>
    run(async (store) => {
      const message = `${format.money(payment.amountCents)} will be owed again${receipt ? `, and receipt ${receipt.number} will be void` : ''}.`;
      if (
        !(await dialog.confirm({
          title: 'Delete this payment?',
          message,
          action: 'Delete payment',
          destructive: true,
        }))
      )
        return;
      await store.write(deletePayment, id);
      goBack();
    });

  return (
    <Screen
      title="Payment"
      actions={
        <MenuButton
          title="Payment"
          options={[
            { label: 'Delete payment', icon: Trash, destructive: true, onPress: confirmDelete },
          ]}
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
          {[METHOD_LABELS[payment.method], format.date(payment.date), payment.reference]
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
            <DocumentRow key={invoice.id} document={invoice} cents={invoice.allocatedCents} />
          ))}
        </Rows>
      </Section>
    </Screen>
  );
}
