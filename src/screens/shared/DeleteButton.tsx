import Trash from 'lucide-react-native/icons/trash';
import { useAction, type Action } from '../../hooks/useAction';
import { IconButton } from '../../ui/Button';
import { useDialog } from '../../ui/Dialog';
import { useLeaveRecord } from './useLeaveRecord';

/** A header button that asks, deletes the screen's record and goes back. */
export function DeleteButton({
  what,
  message,
  onDelete,
}: {
  what: string;
  message?: string;
  onDelete: Action;
}) {
  const dialog = useDialog();
  const leave = useLeaveRecord();
  const { run } = useAction();
  const label = `Delete ${what}`;
  const confirmDelete = () =>
    run(async (store) => {
      if (
        !(await dialog.confirm({
          title: `Delete this ${what}?`,
          message,
          action: label,
          destructive: true,
        }))
      )
        return;
      await onDelete(store);
      leave();
    });
  return <IconButton label={label} icon={Trash} onPress={confirmDelete} />;
}
