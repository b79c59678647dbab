import Trash from 'lucide-react-native/icons/trash';
import type { Command } from '../../core/db/store';
import { useAction } from '../../hooks/useAction';
import { IconButton } from '../../ui/Button';
import { useDialog } from '../../ui/Dialog';
import { useGoBack } from '../../ui/Screen';

interface DeleteButtonProps {
  /** Undefined on the form for something new, where the button draws nothing. */
  id: string | undefined;
  noun: string;
  consequence?: string;
  command: Command<[string], void>;
  form: { reset: () => void };
  /** Where to go afterwards. Without it, the form goes back. */
  onDeleted?: () => void;
}

/** Deletes what a form is editing, after asking. */
export function DeleteButton({
  id,
  noun,
  consequence,
  command,
  form,
  onDeleted,
}: DeleteButtonProps) {
  const dialog = useDialog();
  const goBack = useGoBack();
  const { run } = useAction();
  if (!id) return null;

  const remove = () =>
    run(async (store) => {
      const question = { title: `Delete this ${noun}?`, message: consequence, action: 'Delete' };
      if (!(await dialog.confirm({ ...question, destructive: true }))) return;
      // With nothing left to lose, leaving should not ask about unsaved changes.
      form.reset();
      await store.write(command, id);
      (onDeleted ?? goBack)();
    });

  return <IconButton label={`Delete ${noun}`} icon={Trash} onPress={remove} />;
}
