import { useLocalSearchParams } from 'expo-router';
import { readDocumentHead, type DocumentHead } from '../../core/billing/documents';
import { amendDocument } from '../../core/billing/issuing';
import { documentName } from '../../core/billing/wording';
import { useForm } from '../../hooks/useForm';
import { useRead } from '../../hooks/useRead';
import { FormScreen } from '../shared/form/FormScreen';
import { AmendableFields } from './AmendableFields';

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
      <AmendableFields form={form} type={type} />
    </FormScreen>
  );
}
