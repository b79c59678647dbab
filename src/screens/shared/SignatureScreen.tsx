import { Stack } from 'expo-router';
import Eraser from 'lucide-react-native/icons/eraser';
import { ScrollView } from 'react-native';
import { SIGNATURE_BOX, type SignatureInput } from '../../core/base/signature';
import type { Store } from '../../core/db/store';
import { useForm } from '../../hooks/useForm';
import { Button } from '../../ui/Button';
import { Section } from '../../ui/Card';
import { DrawingPad } from '../../ui/DrawingPad';
import { FieldError } from '../../ui/Field';
import { Toolbar } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { FormText, useField } from './form/fields';
import { FormScreen } from './form/FormScreen';

interface SignatureScreenProps {
  title: string;
  /** What the signer agrees to. */
  summary: string;
  signer: string;
  submitLabel: string;
  save: (store: Store, input: SignatureInput) => Promise<unknown>;
}

/** Handed to the customer to sign with a finger. It goes back once saved. */
export function SignatureScreen({ summary, signer, save, ...screen }: SignatureScreenProps) {
  const form = useForm({ initial: { signer, strokes: '' }, save });
  const [{ value, onChange, error }] = useField(form, 'strokes');
  const clear = (
    <Button
      kind="quiet"
      icon={Eraser}
      label="Clear"
      disabled={!value}
      onPress={() => onChange('')}
    />
  );

  return (
    <FormScreen {...screen} form={form} scroll={false}>
      {/* On iOS a stroke from left to right would otherwise swipe the screen away. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      <ScrollView keyboardShouldPersistTaps="handled" style={{ flexGrow: 0 }}>
        <Toolbar>
          <Text>{summary}</Text>
          <FormText form={form} name="signer" label="Name" kind="name" />
        </Toolbar>
      </ScrollView>
      <Toolbar>
        <Section title="Sign here" action={clear}>
          <DrawingPad
            label="Signature pad"
            box={SIGNATURE_BOX}
            strokes={value}
            invalid={Boolean(error)}
            onChange={onChange}
          />
          <FieldError message={error} />
        </Section>
      </Toolbar>
    </FormScreen>
  );
}
