import { useRouter } from 'expo-router';
import User from 'lucide-react-native/icons/user';
import type { Draft } from '../../core/billing/drafts';
import { readDraftToEdit, readLinkableJobs, type DraftToEdit } from '../../core/billing/editing';
import { hasContent } from '../../core/pricing/lines';
import { useFormat } from '../../hooks/app';
import { useAction } from '../../hooks/useAction';
import type { Form } from '../../hooks/useFormValues';
import { useRead } from '../../hooks/useRead';
import { Rows } from '../../ui/Card';
import { useDialog } from '../../ui/Dialog';
import { PickerField } from '../../ui/Field';
import { Row } from '../../ui/Row';
import { CustomerField } from '../shared/CustomerField';
import { useField } from '../shared/form/fields';

/** Who a draft is for and, when they have jobs waiting, which job. */
export function Addressing({ form, editing }: { form: Form<Draft>; editing: DraftToEdit }) {
  const [customer] = useField(form, 'customerId');
  const { tiedTo, draft } = editing;
  if (tiedTo !== null) {
    const path = draft.customerId
      ? `/customer/edit?id=${draft.customerId}`
      : `/lead/edit?id=${draft.leadId}`;
    return <SettledAddressee name={tiedTo} path={path} />;
  }
  return (
    <>
      <CustomerField
        {...customer}
        onChange={(id) => {
          if (id !== customer.value) form.setValue('jobId', null);
          customer.onChange(id);
        }}
      />
      <JobField form={form} customerId={customer.value} />
    </>
  );
}

/** Issuing freezes their details, so this is the last chance to mend them. */
function SettledAddressee({ name, path }: { name: string; path: string }) {
  const router = useRouter();
  return (
    <Rows>
      <Row icon={User} title={name} onPress={() => router.push(path)} />
    </Rows>
  );
}

function JobField({ form, customerId }: { form: Form<Draft>; customerId: string | null }) {
  const dialog = useDialog();
  const format = useFormat();
  const { run } = useAction();
  const [field] = useField(form, 'jobId');
  const jobs = useRead(readLinkableJobs, customerId, field.value) ?? [];
  if (jobs.length === 0) return null;

  const choose = () =>
    run(async (store) => {
      const options = jobs.map(({ id, title, scheduledOn }) => ({
        id,
        label: title,
        detail: scheduledOn ? format.date(scheduledOn) : undefined,
      }));
      const chosen = await dialog.choose({
        title: 'Job',
        options: [...options, { id: null, label: 'No job' }],
      });
      if (!chosen) return;
      field.onChange(chosen.id);
      if (!chosen.id) return;
      // Whatever is still blank is filled as if the draft had been started from the job.
      const { draft } = await store.read(readDraftToEdit, { id: store.newId(), jobId: chosen.id });
      if (!form.getValues('siteAddress')) form.setValue('siteAddress', draft.siteAddress);
      if (form.getValues('lines').some(hasContent)) return;
      form.setValue('pricesIncludeTax', draft.pricesIncludeTax);
      form.setValue('lines', draft.lines);
    });

  return (
    <PickerField
      label="Job"
      placeholder="No job"
      value={jobs.find(({ id }) => id === field.value)?.title}
      error={field.error}
      onPress={choose}
    />
  );
}
