import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { counted } from '../../core/base/format';
import { sumBy } from '../../core/base/money';
import {
  readOpenInvoices,
  readUsualMethod,
  recordLumpSum,
  spreadOldestFirst,
} from '../../core/billing/payments';
import { documentName, METHOD_LABELS } from '../../core/billing/wording';
import { readCustomer } from '../../core/contacts/customers';
import type { Reader } from '../../core/db/store';
import { useBusiness, useStore } from '../../hooks/app';
import { useForm } from '../../hooks/useForm';
import { useRead } from '../../hooks/useRead';
import { Button } from '../../ui/Button';
import { Card, Section } from '../../ui/Card';
import { optionsFrom } from '../../ui/Choice';
import { Text } from '../../ui/Text';
import { DecimalField } from '../shared/form/DecimalField';
import { FormChoice, FormDate, FormNumber, FormText, useField } from '../shared/form/fields';
import { FormScreen } from '../shared/form/FormScreen';
import { useAfterPayment } from './useOpenReceipt';

const INVOICES_AT_FIRST = 10;

async function readAccount(r: Reader, customerId: string) {
  return {
    customer: await readCustomer(r, customerId),
    invoices: await readOpenInvoices(r, customerId),
    method: await readUsualMethod(r, customerId),
  };
}

/** One payment over any of a customer's unpaid invoices. */
export function LumpSumScreen() {
  const account = useRead(readAccount, useLocalSearchParams<{ customerId: string }>().customerId);
  return account && <LumpSumForm account={account} />;
}

function LumpSumForm({ account }: { account: Awaited<ReturnType<typeof readAccount>> }) {
  // The fields match the invoices by position, so the list must not shift under them.
  const [{ customer, invoices, method }] = useState(account);
  const [id] = useState(useStore().newId);
  const [limit, setLimit] = useState(INVOICES_AT_FIRST);
  const { format, today } = useBusiness();
  const owedCents = sumBy(invoices, (invoice) => invoice.balanceCents);
  const form = useForm({
    initial: {
      id,
      customerId: customer.id,
      amountCents: owedCents,
      date: today,
      method,
      reference: '',
      allocations: spreadOldestFirst(owedCents, invoices),
    },
    save: (store, payment) => store.write(recordLumpSum, payment),
    onSaved: useAfterPayment(),
  });
  const [amount, amountRef] = useField(form, 'amountCents');

  function spread(cents: number | null) {
    amount.onChange(cents);
    form.setValue('allocations', spreadOldestFirst(cents && cents > 0 ? cents : 0, invoices));
  }

  return (
    <FormScreen form={form} title="Record payment" subtitle={customer.name}>
      <DecimalField
        {...amount}
        ref={amountRef}
        onChange={spread}
        label="Amount"
        unit="money"
        hint={`${format.money(owedCents)} is owed on ${counted(invoices.length, 'invoice')}.`}
      />
      <FormChoice form={form} name="method" label="Method" options={optionsFrom(METHOD_LABELS)} />
      <FormDate form={form} name="date" label="Date" max={today} />
      <FormText form={form} name="reference" label="Reference" />
      {invoices.length > 1 && (
        <Section title="Paid towards">
          <Text variant="caption">Oldest first. Change any amount to spread it differently.</Text>
          <Card>
            {invoices.slice(0, limit).map((invoice, index) => (
              <FormNumber
                key={invoice.id}
                form={form}
                name={`allocations.${index}.amountCents`}
                label={documentName(invoice)}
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
