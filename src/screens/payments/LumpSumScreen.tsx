import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { counted } from '../../core/base/format';
import { sumBy } from '../../core/base/money';
import { readAccount, type Account } from '../../core/billing/payment-forms';
import { recordLumpSum, spreadOldestFirst } from '../../core/billing/payments';
import { documentName } from '../../core/billing/wording';
import type { PaymentMethod } from '../../core/db/tables/billing';
import { useBusiness, useStore } from '../../hooks/app';
import { useForm } from '../../hooks/useForm';
import { useRead } from '../../hooks/useRead';
import { Button } from '../../ui/Button';
import { Card, Section } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { DecimalField } from '../shared/form/DecimalField';
import { FormNumber, useField } from '../shared/form/fields';
import { FormScreen } from '../shared/form/FormScreen';
import { PaidFields } from './PaidFields';
import { useAfterPayment } from './useAfterPayment';

const INVOICES_AT_FIRST = 10;

/** One payment over any of a customer's unpaid invoices. */
export function LumpSumScreen() {
  const account = useRead(readAccount, useLocalSearchParams<{ customerId: string }>().customerId);
  return account && <LumpSumForm account={account} />;
}

function LumpSumForm({ account }: { account: Account }) {
  // The fields match the invoices by position, so the list must not shift under them.
  const [{ customer, invoices, owedCents, method }] = useState(account);
  const [id] = useState(useStore().newId);
  const [limit, setLimit] = useState(INVOICES_AT_FIRST);
  const { format, today } = useBusiness();
  // What was entered on one invoice's form comes along.
  const entered = useLocalSearchParams<{
    cents?: string;
    method?: PaymentMethod;
    date?: string;
    reference?: string;
  }>();
  const amountCents = Number(entered.cents) || owedCents;
  const form = useForm({
    initial: {
      id,
      customerId: customer.id,
      amountCents,
      date: entered.date ?? today,
      method: entered.method ?? method,
      reference: entered.reference ?? '',
      allocations: spreadOldestFirst(amountCents, invoices),
    },
    save: (store, payment) => store.write(recordLumpSum, payment),
    onSaved: useAfterPayment(),
  });
  const [amount, amountRef] = useField(form, 'amountCents');
  const allocations = useWatch({ control: form.control, name: 'allocations' });
  const allocatedCents = sumBy(allocations, (allocation) => allocation.amountCents || 0);
  const oldestFirst = (cents: number | null) =>
    spreadOldestFirst(cents && cents > 0 ? cents : 0, invoices);
  const spread = (cents: number | null) => form.setValue('allocations', oldestFirst(cents));
  const isByHand = oldestFirst(amount.value).some(
    (usual, index) => usual.amountCents !== allocations[index]?.amountCents,
  );

  function changeAmount(cents: number | null) {
    amount.onChange(cents);
    if (!isByHand) spread(cents);
  }

  // The amount's error quotes this sum, and must not outlive it.
  const { clearErrors } = form;
  useEffect(() => clearErrors('amountCents'), [clearErrors, allocatedCents]);

  return (
    <FormScreen form={form} title="Record payment" subtitle={customer.name}>
      <DecimalField
        {...amount}
        ref={amountRef}
        onChange={changeAmount}
        label="Amount"
        unit="money"
        hint={`${format.money(owedCents)} is owed on ${counted(invoices.length, 'invoice')}.`}
      />
      <PaidFields form={form} />
      {invoices.length > 1 && (
        <Section
          title="Paid towards"
          action={
            isByHand && (
              <Button kind="quiet" label="Oldest first" onPress={() => spread(amount.value)} />
            )
          }
        >
          <Text variant="caption">
            {isByHand
              ? `These add up to ${format.money(allocatedCents)}.`
              : 'Oldest first. Change any amount to spread it differently.'}
          </Text>
          <Card>
            {invoices.slice(0, limit).map((invoice, index) => (
              <FormNumber
                key={invoice.id}
                form={form}
                name={`allocations.${index}.amountCents`}
                label={documentName(invoice)}
                hint={invoice.siteAddress ?? undefined}
                unit="money"
                empty={0}
                suffix={`of ${format.money(invoice.balanceCents)}`}
              />
            ))}
            {limit < invoices.length && (
              <Button kind="quiet" label="Show more" onPress={() => setLimit(limit * 3)} />
            )}
          </Card>
        </Section>
      )}
    </FormScreen>
  );
}
