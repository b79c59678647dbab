import { useRouter } from 'expo-router';
import { useState } from 'react';
import {
  readBusinessSettings,
  saveBusinessSettings,
  type BusinessSettings,
} from '../../core/settings/business';
import { useForm } from '../../hooks/useForm';
import { useRead } from '../../hooks/useRead';
import { useSpares } from '../../hooks/useSpares';
import { Button } from '../../ui/Button';
import { Inline, Stack } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { RecoveryScreen } from '../backup/RecoveryScreen';
import { UsageSwitch } from '../privacy/UsageSwitch';
import { FormNumber, FormToggle } from '../shared/form/fields';
import { FormScreen, More } from '../shared/form/FormScreen';
import { CurrencyField } from './CurrencyField';
import { NameFields, NumberingFields, PaymentFields, RegistrationFields } from './profile-fields';

export function WelcomeScreen() {
  const defaults = useRead(readBusinessSettings);
  const spares = useSpares();
  const [startsEmpty, setStartsEmpty] = useState(false);
  if (!defaults || !spares) return null;
  const [newest] = spares.snapshots;
  if ((newest || spares.setAside.length > 0) && !startsEmpty) {
    return <RecoveryScreen newest={newest} onStartEmpty={() => setStartsEmpty(true)} />;
  }
  return <WelcomeForm initial={defaults} />;
}

function WelcomeForm({ initial }: { initial: BusinessSettings }) {
  const router = useRouter();
  const form = useForm({
    initial,
    save: (store, settings) => store.write(saveBusinessSettings, settings),
    // Once there is a profile, the root stack moves on to Home by itself.
    onSaved: () => undefined,
  });
  return (
    <FormScreen
      form={form}
      place="first"
      title="Your business"
      submitLabel="Save and start"
      actions={
        <Button kind="quiet" label="Restore" onPress={() => router.push('/settings/restore')} />
      }
    >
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
        <FormToggle form={form} name="pricesIncludeTax" label="My prices include tax" />
        <RegistrationFields form={form} />
        <PaymentFields form={form} />
        <NumberingFields form={form} />
      </More>
      <UsageSwitch />
    </FormScreen>
  );
}
