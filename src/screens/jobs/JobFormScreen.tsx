import { useLocalSearchParams, useRouter } from 'expo-router';
import type { Reader } from '../../core/db/store';
import type { Line } from '../../core/db/tables/pricing';
import { readJob, saveJob, type JobInput } from '../../core/jobs/jobs';
import { JOB_STATUS_LABELS } from '../../core/jobs/status';
import { readProfile } from '../../core/settings/profile';
import { useForm } from '../../hooks/useForm';
import { useRead } from '../../hooks/useRead';
import { optionsFrom } from '../../ui/Choice';
import { Inline, Stack } from '../../ui/layout';
import { CustomerField } from '../shared/CustomerField';
import { FormChoice, FormDate, FormText, FormTime, useField } from '../shared/form/fields';
import { FormScreen, More } from '../shared/form/FormScreen';
import { LineEditor } from '../shared/lines/LineEditor';

type JobValues = JobInput & { customerId: string; lines: Line[]; pricesIncludeTax: boolean };

async function readInitial(
  r: Reader,
  { id, customerId = '' }: { id?: string; customerId?: string },
): Promise<JobValues> {
  if (id) return readJob(r, id);
  const { pricesIncludeTax } = await readProfile(r);
  return {
    customerId,
    title: '',
    siteAddress: '',
    notes: '',
    scheduledOn: null,
    scheduledTime: null,
    status: undefined,
    lines: [],
    pricesIncludeTax,
  };
}

export function JobFormScreen() {
  const initial = useRead(
    readInitial,
    useLocalSearchParams<{ id?: string; customerId?: string }>(),
  );
  return initial && <JobForm initial={initial} />;
}

function JobForm({ initial }: { initial: JobValues }) {
  const router = useRouter();
  const form = useForm({
    initial,
    save: (store, job) => store.write(saveJob, job),
    onSaved: initial.id ? undefined : (id) => router.replace(`/job/${id}`),
  });
  const [customer] = useField(form, 'customerId');

  return (
    <FormScreen form={form} title={initial.id ? 'Edit job' : 'New job'}>
      <CustomerField {...customer} />
      <FormText form={form} name="title" label="Title" placeholder="What needs doing" />
      <FormText form={form} name="siteAddress" label="Site address" kind="address" />
      <Inline gap="md" align="flex-start">
        <Stack fill>
          <FormDate form={form} name="scheduledOn" label="Date" none="No date" />
        </Stack>
        <Stack fill>
          <FormTime form={form} name="scheduledTime" label="Time" none="Any time" />
        </Stack>
      </Inline>
      <LineEditor
        form={form}
        customerId={customer.value}
        pricesIncludeTax={initial.pricesIncludeTax}
      />
      <More open={Boolean(initial.id)}>
        <FormChoice
          form={form}
          name="status"
          label="Status"
          options={optionsFrom(JOB_STATUS_LABELS)}
        />
        <FormText form={form} name="notes" label="Private notes" kind="paragraph" />
      </More>
    </FormScreen>
  );
}
