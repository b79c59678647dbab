import { useRouter } from 'expo-router';
import Banknote from 'lucide-react-native/icons/banknote';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { readCustomerBalance } from '../../core/billing/document-list';
import { useFormat } from '../../hooks/app';
import { useRead } from '../../hooks/useRead';
import { Rows } from '../../ui/Card';
import { Row } from '../../ui/Row';

/** What a customer owes or is owed. With nothing either way, it draws nothing. */
export function CustomerAccount({ customerId }: { customerId: string }) {
  const router = useRouter();
  const { money } = useFormat();
  const { owedCents = 0, refundDueCents = 0 } = useRead(readCustomerBalance, customerId) ?? {};
  const openStatement = () => router.push(`/statement?customerId=${customerId}`);
  return (
    <Rows>
      {owedCents > 0 && (
        <Row
          icon={ScrollText}
          title="Owes"
          detail="See statement"
          value={money(owedCents)}
          onPress={openStatement}
        />
      )}
      {refundDueCents > 0 && (
        <Row
          icon={ScrollText}
          title="Refund due"
          value={money(refundDueCents)}
          onPress={openStatement}
        />
      )}
      {owedCents > 0 && (
        <Row
          icon={Banknote}
          ink="accent"
          title="Record payment"
          onPress={() => router.push(`/payment/lump-sum?customerId=${customerId}`)}
        />
      )}
    </Rows>
  );
}
