import Banknote from 'lucide-react-native/icons/banknote';
import { listPayments } from '../../core/billing/payments';
import { usePages } from '../../hooks/useRead';
import { Empty } from '../../ui/Empty';
import { InlineList } from '../../ui/List';
import { PaymentRow } from './PaymentRow';

export function CustomerPayments({ customerId }: { customerId: string }) {
  return (
    <InlineList
      pages={usePages(listPayments, { customerId })}
      renderRow={(payment) => <PaymentRow payment={payment} />}
      empty={
        <Empty icon={Banknote} title="No payments yet" hint="Record one from an unpaid invoice." />
      }
    />
  );
}
