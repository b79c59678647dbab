import { Redirect, useLocalSearchParams, useRouter } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Trash from 'lucide-react-native/icons/trash';
import { deleteDraft, saveDraft, type Draft } from '../../core/billing/drafts';
import { readDraftToEdit, type DraftToEdit } from '../../core/billing/editing';
import { saveAndIssue } from '../../core/billing/issuing';
import { saveAndAccept } from '../../core/billing/quotes';
import { useAction } from '../../hooks/useAction';
import { useAutosaveForm } from '../../hooks/useAutosaveForm';
import { useRead } from '../../hooks/useRead';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { useDialog } from '../../ui/Dialog';
import { FieldError } from '../../ui/Field';
import { Inline } from '../../ui/layout';
import { Screen, useGoBack } from '../../ui/Screen';
import { MenuButton } from '../shared/MenuButton';
import { DraftFields } from './DraftFields';
import { useAcceptingCustomer } from './useAcceptingCustomer';

export function EditorScreen() {
  const start = useLocalSearchParams<{ id: string; type?: Draft['type'] }>();
  const editing = useRead(readDraftToEdit, start);
  if (!editing) return <Screen title="" />;
  // Issuing, here or from the preview, ends the editing.
  if (editing.status && editing.status !== 'Draft')
    return <Redirect href={`/document/${start.id}`} />;
  return <Editor editing={editing} />;
}

function Editor({ editing }: { editing: DraftToEdit }) {
  const { id, type } = editing.draft;
  const router = useRouter();
  const goBack = useGoBack();
  const dialog = useDialog();
  const { run, pending } = useAction();
  const form = useAutosaveForm({
    initial: editing.draft,
    save: (store, draft) => store.write(saveDraft, draft),
  });

  const chooseCustomer = useAcceptingCustomer();
  const issue = () =>
    run(async () => {
      if (await form.flush((store, draft) => store.write(saveAndIssue, draft))) form.finish();
    });
  const accept = () =>
    run(async (store) => {
      const choice = await chooseCustomer(store, editing.draft);
      if (!choice) return;
      if (
        await form.flush((_, draft) => store.write(saveAndAccept, draft, choice.existingCustomerId))
      )
        form.finish();
    });
  const preview = () =>
    run(async () => {
      if (await form.flush()) router.push(`/document/preview?id=${id}`);
    });
  const discard = () =>
    run(async (store) => {
      if (
        !(await dialog.confirm({
          title: 'Delete this draft?',
          action: 'Delete draft',
          destructive: true,
        }))
      )
        return;
      form.finish();
      await store.write(deleteDraft, id);
      goBack();
    });

  const options = [
    type === 'quote' && {
      label: 'Accept',
      detail: 'They have already said yes',
      icon: Check,
      onPress: accept,
    },
    { label: 'Delete draft', icon: Trash, destructive: true, onPress: discard },
  ];
  const footer = (
    <>
      <FieldError message={form.problem ?? undefined} />
      <Inline>
        <Button fill label="Preview" onPress={preview} />
        <Button fill kind="main" label={`Issue ${type}`} busy={pending} onPress={issue} />
      </Inline>
    </>
  );
  const title = `Draft ${type}`;
  const isSaved = editing.status !== null && form.state !== 'unsaved';

  return (
    <Screen
      title={title}
      subtitle={isSaved ? 'Saved' : 'Saves as you type'}
      actions={<MenuButton title={title} options={options} />}
      footer={footer}
    >
      {editing.correctsNumber ? (
        <Banner message={`Issuing this voids ${editing.correctsNumber}.`} />
      ) : null}
      {editing.jobCount > 1 && (
        <Banner
          message={`Issuing this marks ${editing.jobCount} jobs as invoiced, whichever lines you keep.`}
        />
      )}
      <DraftFields form={form} editing={editing} />
    </Screen>
  );
}
