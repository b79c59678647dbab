import { useLocalSearchParams } from 'expo-router';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useFieldArray } from 'react-hook-form';
import { removeTaxRate, saveTaxRate, type RateInput } from '../../core/billing/rate-changes';
import { regionalDefaults } from '../../core/settings/regions';
import { useBusiness, useDevice } from '../../hooks/app';
import { useForm } from '../../hooks/useForm';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Inline, Stack } from '../../ui/layout';
import { DeleteButton } from '../shared/DeleteButton';
import { FormNumber, FormText, FormToggle } from '../shared/form/fields';
import { FormScreen } from '../shared/form/FormScreen';

const NOT_TYPED = NaN;

export function RateScreen() {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const { profile, rates } = useBusiness();
  const { taxName } = regionalDefaults(useDevice().locale);
  const initial: RateInput = {
    id,
    parts: rates.find((rate) => rate.id === id)?.parts ?? [{ name: taxName, ppm: NOT_TYPED }],
    isDefault: profile.defaultTaxRateId === (id ?? null),
  };
  const form = useForm({ initial, save: (store, rate) => store.write(saveTaxRate, rate) });
  const parts = useFieldArray({ control: form.control, name: 'parts' });

  const remove = id && (
    <DeleteButton
      what="rate"
      message="Drafts, jobs and price list items that use it will have no tax. Issued documents keep it."
      onDelete={(store) => store.write(removeTaxRate, id).then(form.liftGuard)}
    />
  );
  return (
    <FormScreen form={form} title={id ? 'Edit tax rate' : 'New tax rate'} actions={remove}>
      {id ? (
        <Banner message="A change applies from now on. Issued documents keep the old rate." />
      ) : null}
      {parts.fields.map((part, index) => (
        <Inline key={part.id} gap="md" align="flex-start">
          <Stack fill>
            <FormText
              form={form}
              name={`parts.${index}.name`}
              label={index ? 'Second name' : 'Name'}
            />
          </Stack>
          <Stack fill>
            <FormNumber
              form={form}
              name={`parts.${index}.ppm`}
              label={index ? 'Second rate' : 'Rate'}
              unit="percent"
            />
          </Stack>
        </Inline>
      ))}
      {parts.fields.length === 1 ? (
        <Button
          kind="quiet"
          icon={Plus}
          label="Add a second tax, such as PST"
          onPress={() => parts.append({ name: '', ppm: NOT_TYPED })}
        />
      ) : (
        <Button
          kind="quiet"
          icon={Minus}
          label="Remove the second tax"
          onPress={() => parts.remove(1)}
        />
      )}
      <FormToggle
        form={form}
        name="isDefault"
        label="Default rate"
        hint="New lines start with it, unless the customer has a rate of their own."
      />
    </FormScreen>
  );
}
