import {
  readBusinessSettings,
  saveBusinessSettings,
  type BusinessSettings,
} from '../../core/settings/business';
import { useForm } from '../../hooks/useForm';
import { useRead } from '../../hooks/useRead';
import { Inline, Stack } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { FormNumber } from '../shared/form/fields';
import { FormScreen, More } from '../shared/form/FormScreen';
import { CurrencyField } from './CurrencyField';
import { NameFields, NumberingFields, PaymentFields, RegistrationFields } from './profile-fields';

export function WelcomeScreen() {
  const defaults = useRead(readBusinessSettings);
  return defaults && <WelcomeForm initial={defaults} />;
}

function WelcomeForm({ initial }: { initial: BusinessSettings }) {
  const form = useForm({
    initial,
    save: (store, settings) => store.write(saveBusinessSettings, settings),
    // Once there is a profile, the root stack moves on to Home by itself.
    onSaved: () => undefined,
  });
  return (
    <FormScreen form={form} place="first" title="Your business" submitLabel="Save and start">
      <Text ink="muted">
        These details head your quotes and invoices. Only the name is needed now, and everything
        stays on this phone.
      </Text>
      <NameFields form={form} />
      <Inline gap="md" align="flex-start">
        <Stack fill>
          <FormNumber
            form={form}
            name="taxPpm"
            label="Tax rate"
            unit="percent"
            placeholder="None"
          />
        </Stack>
        <Stack fill>
          <CurrencyField form={form} />
        </Stack>
      </Inline>
      <More>
        <RegistrationFields form={form} />
        <PaymentFields form={form} />
        <NumberingFields form={form} />
      </More>
    </FormScreen>
  );
}
