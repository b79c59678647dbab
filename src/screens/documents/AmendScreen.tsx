import { useLocalSearchParams } from 'expo-router';
import { readDocumentHead, type DocumentHead } from '../../core/billing/documents';
import { amendDocument } from '../../core/billing/issuing';
import { documentName } from '../../core/billing/wording';
import { useForm } from '../../hooks/useForm';
import { useRead } from '../../hooks/useRead';
import { FormDate, FormText } from '../shared/form/fields';
import { FormScreen } from '../shared/form/FormScreen';

export function AmendScreen() {
  const document = useRead(readDocumentHead, useLocalSearchParams<{ id: string }>().id);
  return document && <AmendForm document={document} />;
}

function AmendForm({ document }: { document: DocumentHead }) {
  const { id, type, notes, dueDate } = document;
  const form = useForm({
    initial: { id, notes, dueDate },
    save: (store, values) => store.write(amendDocument, values),
  });
  return (
    <FormScreen form={form} title={documentName(document)}>
      {dueDate ? (
        <FormDate
          form={form}
          name="dueDate"
          label={type === 'quote' ? 'Valid until' : 'Due date'}
        />
      ) : null}
      <FormText
        form={form}
        name="notes"
        label="Notes"
        kind="paragraph"
        hint="Your customer sees these."
      />
    </FormScreen>
  );
}
