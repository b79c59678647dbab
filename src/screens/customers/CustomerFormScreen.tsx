import { useLocalSearchParams, useRouter } from 'expo-router';
import { validate } from '../../core/base/validation';
import {
  customerSchema,
  readCustomer,
  saveCustomer,
  type CustomerInput,
} from '../../core/contacts/customers';
import { rateLabel } from '../../core/settings/tax-rates';
import { useBusiness } from '../../hooks/app';
import { STAY, useForm } from '../../hooks/useForm';
import { useRead } from '../../hooks/useRead';
import { ContactFields } from '../records/ContactFields';
import { FromContactsButton } from '../records/FromContactsButton';
import { useDuplicateWarning } from '../records/useDuplicateWarning';
import { FormChoice, FormText } from '../shared/form/fields';
import { FormScreen, More } from '../shared/form/FormScreen';

const BLANK = {
  name: '',
  company: '',
  phone: '',
  email: '',
  billingAddress: '',
  notes: '',
  taxId: '',
  taxRateId: null,
};

export function CustomerFormScreen() {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return id ? <StoredCustomerForm id={id} /> : <CustomerForm initial={BLANK} />;
}

function StoredCustomerForm({ id }: { id: string }) {
  const customer = useRead(readCustomer, id);
  return customer && <CustomerForm initial={customer} />;
}

function CustomerForm({ initial }: { initial: CustomerInput }) {
  const router = useRouter();
  const { profile, rates, format } = useBusiness();
  const maySave = useDuplicateWarning();
  const form = useForm({
    initial,
    async save(store, customer) {
      validate(customerSchema, customer);
      return (await maySave(store, customer, initial)) ? store.write(saveCustomer, customer) : STAY;
    },
    onSaved: initial.id ? undefined : (id: string) => router.replace(`/customer/${id}`),
  });
  const rateOptions = rates
    .filter((rate) => !rate.retired)
    .map((rate) => ({ value: rate.id, label: rateLabel(rate, format) }));

  return (
    <FormScreen
      form={form}
      title={initial.id ? 'Edit customer' : 'New customer'}
      actions={<FromContactsButton form={form} addressField="billingAddress" />}
    >
      <ContactFields form={form} isNew={!initial.id} />
      <FormText form={form} name="billingAddress" label="Billing address" kind="address" />
      <More open={[initial.company, initial.taxId, initial.taxRateId, initial.notes].some(Boolean)}>
        <FormText form={form} name="company" label="Company" kind="name" />
        <FormText form={form} name="taxId" label={profile.taxIdLabel ?? 'Tax ID'} kind="code" />
        {rateOptions.length > 1 && (
          <FormChoice
            form={form}
            name="taxRateId"
            label="Tax on new lines"
            options={[{ value: null, label: 'My default' }, ...rateOptions]}
          />
        )}
        <FormText
          form={form}
          name="notes"
          label="Private notes"
          kind="paragraph"
          hint="These are never printed."
        />
      </More>
    </FormScreen>
  );
}
