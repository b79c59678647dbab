import { useLocalSearchParams } from 'expo-router';
import { deleteTag, readTag, saveTag, type TagInput } from '../../core/tags/tags';
import { useForm } from '../../hooks/useForm';
import { useRead } from '../../hooks/useRead';
import { optionsFrom } from '../../ui/Choice';
import { useColors } from '../../ui/theme';
import { DeleteButton } from '../shared/DeleteButton';
import { FormChoice, FormText } from '../shared/form/fields';
import { FormScreen } from '../shared/form/FormScreen';
import { COLOR_NAMES, TAG_TONES } from './TagBadges';

export function TagFormScreen() {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return id ? <StoredTagForm id={id} /> : <TagForm initial={{ label: '', color: 'blue' }} />;
}

function StoredTagForm({ id }: { id: string }) {
  const tag = useRead(readTag, id);
  return tag && <TagForm initial={tag} />;
}

function TagForm({ initial }: { initial: TagInput }) {
  const { id } = initial;
  const colors = useColors();
  const form = useForm({ initial, save: (store, tag) => store.write(saveTag, tag) });
  const options = optionsFrom(COLOR_NAMES).map((option) => ({
    ...option,
    color: colors[TAG_TONES[option.value]],
  }));
  return (
    <FormScreen
      form={form}
      title={id ? 'Edit tag' : 'New tag'}
      actions={
        id ? (
          <DeleteButton
            what="tag"
            message="It comes off every record that has it."
            onDelete={(store) => store.write(deleteTag, id).then(form.liftGuard)}
          />
        ) : null
      }
    >
      <FormText form={form} name="label" label="Name" autoFocus={!id} />
      <FormChoice form={form} name="color" label="Colour" options={options} />
    </FormScreen>
  );
}
