import { useLocalSearchParams } from 'expo-router';
import type { Store } from '../../core/db/store';
import { addNote, deleteNote, editNote, readNote, type NoteInput } from '../../core/timeline/notes';
import { useForm } from '../../hooks/useForm';
import { useRead } from '../../hooks/useRead';
import { ChipRow } from '../../ui/ChipRow';
import { Chip } from '../../ui/Choice';
import { DeleteButton } from '../shared/DeleteButton';
import { FormText } from '../shared/form/fields';
import { FormScreen } from '../shared/form/FormScreen';

const WORDING = {
  note: { title: 'Add note', label: 'Note' },
  call: { title: 'Log call', label: 'What happened' },
};
const CALL_OUTCOMES = ['Spoke to them', 'No answer', 'Left a message'];

export function NoteFormScreen() {
  const {
    id,
    type,
    leadId,
    customerId = '',
  } = useLocalSearchParams<{
    id?: string;
    type?: string;
    leadId?: string;
    customerId?: string;
  }>();
  if (id) return <StoredNoteForm id={id} />;
  return (
    <NoteForm
      initial={{ type: type === 'call' ? 'call' : 'note', summary: '' }}
      save={(store, note) => store.write(addNote, leadId ? { leadId } : { customerId }, note)}
    />
  );
}

function StoredNoteForm({ id }: { id: string }) {
  const stored = useRead(readNote, id);
  return (
    stored && (
      <NoteForm id={id} initial={stored} save={(store, note) => store.write(editNote, id, note)} />
    )
  );
}

interface NoteFormProps {
  id?: string;
  initial: NoteInput;
  save: (store: Store, note: NoteInput) => Promise<void>;
}

function NoteForm({ id, initial, save }: NoteFormProps) {
  const form = useForm({ initial, save });
  const { type } = initial;
  const { title, label } = WORDING[type];

  function startWith(outcome: string) {
    const summary = [outcome, form.getValues('summary')].filter(Boolean).join('. ');
    form.setValue('summary', summary, { shouldDirty: true });
  }

  return (
    <FormScreen
      form={form}
      title={id ? `Edit ${type}` : title}
      actions={
        id ? (
          <DeleteButton
            what={type}
            onDelete={(store) => store.write(deleteNote, id).then(form.liftGuard)}
          />
        ) : null
      }
    >
      <FormText form={form} name="summary" label={label} kind="paragraph" autoFocus={!id} />
      {type === 'call' && !id && (
        <ChipRow>
          {CALL_OUTCOMES.map((outcome) => (
            <Chip key={outcome} label={outcome} onPress={() => startWith(outcome)} />
          ))}
        </ChipRow>
      )}
    </FormScreen>
  );
}
