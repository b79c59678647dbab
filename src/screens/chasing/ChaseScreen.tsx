import { useLocalSearchParams, useRouter } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import Mail from 'lucide-react-native/icons/mail';
import MessageSquare from 'lucide-react-native/icons/message-square';
import { markChased, readChase, type Chase } from '../../core/billing/chasing';
import { emailLink, textLink } from '../../core/contacts/links';
import { useFormat } from '../../hooks/app';
import { STAY, useForm } from '../../hooks/useForm';
import { useRead } from '../../hooks/useRead';
import { Button, IconButton } from '../../ui/Button';
import { Inline } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { FormText } from '../shared/form/fields';
import { useOpenLink } from '../shared/useOpenLink';

export function ChaseScreen() {
  const chase = useRead(readChase, useLocalSearchParams<{ id: string }>().id);
  return chase && <ChaseForm {...chase} />;
}

function ChaseForm({ id, name, phone, email, subject, body, chasedOn }: Chase) {
  const router = useRouter();
  const format = useFormat();
  const openLink = useOpenLink();
  const form = useForm({
    initial: { body, byEmail: false },
    async save(store, message) {
      // With no number or address on record, the other app asks for one.
      const link = message.byEmail
        ? emailLink(email ?? '', { subject, body: message.body })
        : textLink(phone ?? '', message.body);
      return (await openLink(link)) ? store.write(markChased, id) : STAY;
    },
  });
  const send = (byEmail: boolean) => () => {
    form.setValue('byEmail', byEmail);
    form.submit();
  };
  const prefersEmail = email !== null && phone === null;

  return (
    <Screen
      title={`Chase ${name}`}
      subtitle={chasedOn ? `Last chased ${format.date(chasedOn)}` : 'Not chased before'}
      actions={
        <IconButton
          label="Open document"
          icon={FileText}
          onPress={() => router.push(`/document/${id}`)}
        />
      }
      footer={
        <Inline>
          <Button
            fill
            kind={prefersEmail ? 'main' : 'plain'}
            icon={Mail}
            label="Email"
            onPress={send(true)}
          />
          <Button
            fill
            kind={prefersEmail ? 'plain' : 'main'}
            icon={MessageSquare}
            label="Text"
            onPress={send(false)}
          />
        </Inline>
      }
    >
      <FormText
        form={form}
        name="body"
        label="Message"
        kind="paragraph"
        hint="It opens in your own messages or mail app, for you to send."
      />
    </Screen>
  );
}
