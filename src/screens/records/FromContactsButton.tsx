import BookUser from 'lucide-react-native/icons/book-user';
import type { FieldPath, FieldValues, PathValue } from 'react-hook-form';
import { useDevice } from '../../hooks/app';
import { useAction } from '../../hooks/useAction';
import type { Form } from '../../hooks/useFormValues';
import { IconButton } from '../../ui/Button';
import { useDialog } from '../../ui/Dialog';

interface FromContactsProps<Values extends FieldValues> {
  form: Form<Values>;
  /** Every other detail goes to the field of its own name. */
  addressField: FieldPath<Values>;
}

/** Fills a lead or customer form from the phone's address book. */
export function FromContactsButton<Values extends FieldValues>({
  form,
  addressField,
}: FromContactsProps<Values>) {
  const { pickers } = useDevice();
  const dialog = useDialog();
  const { run } = useAction();

  const fill = () =>
    run(async () => {
      const contact = await pickers.contact();
      if (contact === 'refused') {
        return dialog.tell({
          title: 'No access to contacts',
          message: 'Allow it in the phone’s settings, or type the details here.',
        });
      }
      for (const [detail, value] of Object.entries(contact ?? {})) {
        const field = detail === 'address' ? addressField : (detail as FieldPath<Values>);
        if (value)
          form.setValue(field, value as PathValue<Values, typeof field>, { shouldDirty: true });
      }
    });

  return <IconButton label="Fill from contacts" icon={BookUser} onPress={fill} />;
}
