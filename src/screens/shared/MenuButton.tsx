import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { IconButton } from '../../ui/Button';
import { useDialog, type Dialog } from '../../ui/Dialog';

/** The menu at the top right that holds a record's less likely actions. */
export function MenuButton({
  title,
  options,
}: {
  title: string;
  options: Parameters<Dialog['menu']>[1];
}) {
  const dialog = useDialog();
  return (
    <IconButton label="More actions" icon={Ellipsis} onPress={() => dialog.menu(title, options)} />
  );
}
