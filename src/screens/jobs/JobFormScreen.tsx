import { useLocalSearchParams, useRouter } from 'expo-router';
import { readJobToEdit, type JobStart, type JobToEdit } from '../../core/jobs/job-form';
import { saveJob } from '../../core/jobs/jobs';
import { movesInSeries } from '../../core/jobs/moving';
import { JOB_STATUS_LABELS } from '../../core/jobs/status';
import { STAY, useForm } from '../../hooks/useForm';
import { useRead } from '../../hooks/useRead';
import { optionsFrom } from '../../ui/Choice';
import { Screen } from '../../ui/Screen';
import { useVisitActions } from '../schedule/useVisitActions';
import { CustomerField } from '../shared/CustomerField';
import { FormChoice, FormText, useField } from '../shared/form/fields';
import { FormScreen, More } from '../shared/form/FormScreen';
import { LineEditor } from '../shared/lines/LineEditor';
import { SiteField } from '../shared/SiteField';
import { PricedElsewhere } from './PricedElsewhere';
import { RepeatFields, WhenFields } from './WhenFields';

const STARTING_STATUS = 'Unless you choose, it is Scheduled with a date and an Enquiry without.';

export function JobFormScreen() {
  const initial = useRead(readJobToEdit, useLocalSearchParams<JobStart>());
  return initial ? <JobForm initial={initial} /> : <Screen title="" />;
}

function JobForm({ initial }: { initial: JobToEdit }) {
  const router = useRouter();
  const { askMoveScope } = useVisitActions();
  const form = useForm({
    initial,
    async save(store, job) {
      const moves = movesInSeries(initial, job) ? await askMoveScope() : 'thisVisit';
      return moves ? store.write(saveJob, { ...job, moves }) : STAY;
    },
    onSaved: initial.id ? undefined : (id: string) => router.replace(`/job/${id}`),
  });
  const [customer] = useField(form, 'customerId');
  // Cancelling a visit of a series is a question, which the job's menu asks.
  const statuses = optionsFrom(JOB_STATUS_LABELS).filter(
    ({ value }) => value !== 'Cancelled' || value === initial.status || !initial.recurrence.freq,
  );

  return (
    <FormScreen form={form} title={initial.id ? 'Edit job' : 'New job'}>
      <CustomerField {...customer} />
      <FormText form={form} name="title" label="Title" placeholder="What needs doing" />
      <SiteField form={form} customerId={customer.value} />
      <WhenFields form={form} />
      <RepeatFields form={form} />
      {initial.id ? <PricedElsewhere jobId={initial.id} /> : null}
      <LineEditor
        form={form}
        customerId={customer.value}
        pricesIncludeTax={initial.pricesIncludeTax}
      />
      <More open={Boolean(initial.notes)}>
        <FormChoice
          form={form}
          name="status"
          label="Status"
          options={statuses}
          hint={initial.id ? undefined : STARTING_STATUS}
        />
        <FormText
          form={form}
          name="notes"
          label="Private notes"
          kind="paragraph"
          placeholder="Gate code, parking, the dog’s name"
        />
      </More>
    </FormScreen>
  );
}
