import { useLocalSearchParams } from 'expo-router';
import {
  readBusinessSettings,
  saveBusinessSettings,
  type BusinessSettings,
} from '../../core/settings/business';
import { useForm } from '../../hooks/useForm';
import { useRead } from '../../hooks/useRead';
import { FormScreen } from '../shared/form/FormScreen';
import { CurrencyField } from './CurrencyField';
import {
  DocumentFields,
  NameFields,
  NumberingFields,
  PaymentFields,
  RegistrationFields,
} from './profile-fields';

const PARTS = {
  business: { title: 'Business profile', groups: [NameFields, RegistrationFields, CurrencyField] },
  payment: { title: 'Getting paid', groups: [PaymentFields] },
  documents: { title: 'Documents', groups: [DocumentFields] },
  numbering: { title: 'Numbering', groups: [NumberingFields] },
};
type Part = keyof typeof PARTS;

/** Edits one part of the business's settings. */
export function ProfileScreen() {
  const { part = 'business' } = useLocalSearchParams<{ part?: Part }>();
  const settings = useRead(readBusinessSettings);
  return settings && <ProfileForm initial={settings} part={part} />;
}

function ProfileForm({ initial, part }: { initial: BusinessSettings; part: Part }) {
  const form = useForm({
    initial,
    save: (store, settings) => store.write(saveBusinessSettings, settings),
  });
  const { title, groups } = PARTS[part];
  return (
    <FormScreen form={form} title={title}>
      {groups.map((Fields, index) => (
        <Fields key={index} form={form} />
      ))}
    </FormScreen>
  );
}
