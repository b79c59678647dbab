import { useLocalSearchParams } from 'expo-router';
import { readFollowUp } from '../../core/follow-ups/follow-up-list';
import { deleteFollowUp, saveFollowUp, type FollowUpInput } from '../../core/follow-ups/follow-ups';
import { offerReminders } from '../../core/follow-ups/reminder-sync';
import { inTheMorning, quickTimes, type Due } from '../../core/follow-ups/times';
import { ownerOf } from '../../core/timeline/owner';
import { useDevice, useNow } from '../../hooks/app';
import { useForm } from '../../hooks/useForm';
import { useRead } from '../../hooks/useRead';
import { ChipRow } from '../../ui/ChipRow';
import { Chip } from '../../ui/Choice';
import { RecordField } from '../search/RecordField';
import { DeleteButton } from '../shared/DeleteButton';
import { FormDate, FormText, FormTime, FormToggle, useField } from '../shared/form/fields';
import { FormScreen } from '../shared/form/FormScreen';

export function FollowUpFormScreen() {
  const { id, leadId, customerId, jobId } =
    useLocalSearchParams<Partial<Record<'id' | 'leadId' | 'customerId' | 'jobId', string>>>();
  const now = useNow();
  if (id) return <StoredFollowUpForm id={id} />;
  const owner = leadId || customerId || jobId ? ownerOf({ leadId, customerId, jobId }) : undefined;
  return <FollowUpForm initial={{ owner, note: '', ...inTheMorning(now, 1) }} />;
}

function StoredFollowUpForm({ id }: { id: string }) {
  const stored = useRead(readFollowUp, id);
  return (
    stored && (
      <FollowUpForm initial={{ ...stored, owner: ownerOf(stored), done: stored.doneAt !== null }} />
    )
  );
}

function FollowUpForm({ initial }: { initial: FollowUpInput }) {
  const { id } = initial;
  const device = useDevice();
  const now = useNow();
  const form = useForm({
    initial,
    async save(store, followUp) {
      await store.write(saveFollowUp, followUp);
      await offerReminders(device);
    },
  });
  const [owner] = useField(form, 'owner');

  function setDue({ dueOn, dueTime }: Due) {
    form.setValue('dueOn', dueOn, { shouldDirty: true });
    form.setValue('dueTime', dueTime, { shouldDirty: true });
  }

  return (
    <FormScreen
      form={form}
      title={id ? 'Edit follow-up' : 'New follow-up'}
      actions={
        id ? (
          <DeleteButton
            what="follow-up"
            onDelete={(store) => store.write(deleteFollowUp, id).then(form.liftGuard)}
          />
        ) : null
      }
    >
      <RecordField label="For" {...owner} />
      <FormText
        form={form}
        name="note"
        label="Note"
        kind="paragraph"
        placeholder="Call about the quote"
      />
      <ChipRow>
        {quickTimes(now).map(({ label, due }) => (
          <Chip key={label} label={label} onPress={() => setDue(due)} />
        ))}
      </ChipRow>
      <FormDate form={form} name="dueOn" label="Date" />
      <FormTime form={form} name="dueTime" label="Time" />
      {id ? <FormToggle form={form} name="done" label="Done" /> : null}
    </FormScreen>
  );
}
