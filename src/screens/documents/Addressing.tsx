import { useRouter } from 'expo-router';
import User from 'lucide-react-native/icons/user';
import type { Draft } from '../../core/billing/drafts';
import {
  followJob,
  readDraftToEdit,
  readLinkableJobs,
  type DraftToEdit,
} from '../../core/billing/editing';
import type { Store } from '../../core/db/store';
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
  const { run } = useAction();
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
          if (id !== customer.value) run((store) => linkJob(store, form, null));
          customer.onChange(id);
        }}
      />
      <JobField form={form} customerId={customer.value} />
    </>
  );
}

async function linkJob(store: Store, form: Form<Draft>, jobId: string | null) {
  const oldId = form.getValues('jobId');
  if (jobId === oldId) return;
  const startedFrom = async (id: string | null) =>
    (await store.read(readDraftToEdit, { id: store.newId(), jobId: id ?? undefined })).draft;
  const from = await startedFrom(oldId);
  const to = await startedFrom(jobId);
  const { siteAddress, priced } = followJob(form.getValues(), from, to);
  form.setValue('jobId', jobId);
  form.setValue('siteAddress', siteAddress);
  if (!priced) return;
  form.setValue('pricesIncludeTax', priced.pricesIncludeTax);
  form.setValue('lines', priced.lines);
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
      if (chosen) await linkJob(store, form, chosen.id);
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
