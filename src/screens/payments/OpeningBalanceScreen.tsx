import { useLocalSearchParams } from 'expo-router';
import { addOpeningBalance } from '../../core/billing/opening-balances';
import { readCustomer } from '../../core/contacts/customers';
import { useBusiness } from '../../hooks/app';
import { useForm } from '../../hooks/useForm';
import { useRead } from '../../hooks/useRead';
import { FormDate, FormNumber, FormText } from '../shared/form/fields';
import { FormScreen } from '../shared/form/FormScreen';

export function OpeningBalanceScreen() {
  const { customerId } = useLocalSearchParams<{ customerId: string }>();
  const { today } = useBusiness();
  const form = useForm({
    initial: { customerId, amountCents: 0, date: today, notes: '' },
    save: (store, balance) => store.write(addOpeningBalance, balance),
  });
  return (
    <FormScreen
      form={form}
      title="Opening balance"
      subtitle={useRead(readCustomer, customerId)?.name}
    >
      <FormNumber
        form={form}
        name="amountCents"
        label="Amount owed"
        unit="money"
        empty={0}
        autoFocus
        hint="It counts as owed and shows on statements, but not in sales or tax."
      />
      <FormDate form={form} name="date" label="Owed since" max={today} />
      <FormText form={form} name="notes" label="Note" />
    </FormScreen>
  );
}
