import User from 'lucide-react-native/icons/user';
import { useWatch } from 'react-hook-form';
import { attempt } from '../../core/base/refusal';
import { datesOf, termsOf, type Draft } from '../../core/billing/drafts';
import { readLinkableJobs, type DraftToEdit } from '../../core/billing/editing';
import { computeFigures } from '../../core/billing/figures';
import { useBusiness } from '../../hooks/app';
import type { Form } from '../../hooks/useFormValues';
import { useRead } from '../../hooks/useRead';
import { Rows } from '../../ui/Card';
import { Choice } from '../../ui/Choice';
import { useDialog } from '../../ui/Dialog';
import { PickerField } from '../../ui/Field';
import { Inline, Stack } from '../../ui/layout';
import { Row } from '../../ui/Row';
import { CustomerField } from '../shared/CustomerField';
import { FormDate, FormNumber, FormText, useField } from '../shared/form/fields';
import { More } from '../shared/form/FormScreen';
import { LineEditor } from '../shared/lines/LineEditor';
import { Totals } from './Totals';

interface DraftProps {
  form: Form<Draft>;
  editing: DraftToEdit;
}

export function DraftFields({ form, editing }: DraftProps) {
  const { profile, format, today } = useBusiness();
  const { type, pricesIncludeTax, discount } = editing.draft;
  const [customerId, issueDate] = useWatch({
    control: form.control,
    name: ['customerId', 'issueDate'],
  });
  const usual = datesOf({ type, issueDate, dueDate: null }, profile, today);

  return (
    <>
      {editing.tiedTo === null ? (
        <Addressing form={form} />
      ) : (
        <Rows>
          <Row icon={User} title={editing.tiedTo} />
        </Rows>
      )}
      <LineEditor form={form} customerId={customerId} pricesIncludeTax={pricesIncludeTax} />
      <LiveTotals form={form} editing={editing} />
      <More label="Add a discount" open={discount.value > 0}>
        <DiscountField form={form} />
      </More>
      <FormDate
        form={form}
        name="dueDate"
        label={type === 'quote' ? 'Valid until' : 'Due date'}
        none={`Usual terms: ${format.date(usual.dueDate)}`}
      />
      <FormText
        form={form}
        name="notes"
        label="Notes"
        kind="paragraph"
        hint="Your customer sees these."
      />
      <More>
        <FormDate form={form} name="issueDate" label="Date" none="Day of issue" />
        {type === 'invoice' && (
          <FormDate form={form} name="supplyDate" label="Date of supply" none="Not shown" />
        )}
        <FormText form={form} name="siteAddress" label="Site address" kind="address" />
        <FormText
          form={form}
          name="orderReference"
          label="Customer’s order reference"
          kind="code"
        />
        <FormText
          form={form}
          name="terms"
          label="Terms"
          kind="paragraph"
          placeholder={termsOf({ type, terms: null }, profile) ?? undefined}
        />
      </More>
    </>
  );
}

/** The customer and, when they have jobs waiting, the job that this is for. */
function Addressing({ form }: Pick<DraftProps, 'form'>) {
  const dialog = useDialog();
  const { format } = useBusiness();
  const [customer] = useField(form, 'customerId');
  const [job] = useField(form, 'jobId');
  const jobs = useRead(readLinkableJobs, customer.value, job.value) ?? [];

  async function chooseJob() {
    const options = jobs.map(({ id, title, scheduledOn, siteAddress }) => ({
      id,
      siteAddress,
      label: title,
      detail: scheduledOn ? format.date(scheduledOn) : undefined,
    }));
    const chosen = await dialog.choose({
      title: 'Job',
      options: [...options, { id: null, siteAddress: null, label: 'No job' }],
    });
    if (!chosen) return;
    job.onChange(chosen.id);
    if (!form.getValues('siteAddress')) form.setValue('siteAddress', chosen.siteAddress);
  }

  return (
    <>
      <CustomerField
        {...customer}
        onChange={(id) => {
          if (id !== customer.value) job.onChange(null);
          customer.onChange(id);
        }}
      />
      {jobs.length > 0 && (
        <PickerField
          label="Job"
          placeholder="No job"
          value={jobs.find(({ id }) => id === job.value)?.title}
          error={job.error}
          onPress={() => void chooseJob()}
        />
      )}
    </>
  );
}

function DiscountField({ form }: Pick<DraftProps, 'form'>) {
  const { format } = useBusiness();
  const kind = useWatch({ control: form.control, name: 'discount.kind' });
  return (
    <Inline gap="md" align="flex-start">
      <Stack fill>
        <FormNumber
          key={kind}
          form={form}
          name="discount.value"
          label="Discount"
          unit={kind === 'amount' ? 'money' : 'percent'}
          empty={0}
        />
      </Stack>
      <Choice
        label="As"
        options={
          [
            { value: 'amount', label: format.currency },
            { value: 'percent', label: '%' },
          ] as const
        }
        value={kind}
        onChange={(chosen) => {
          if (chosen === kind) return;
          form.setValue('discount.value', 0);
          form.setValue('discount.kind', chosen);
        }}
      />
    </Inline>
  );
}

function LiveTotals({ form, editing }: DraftProps) {
  const { rates } = useBusiness();
  const [lines, discount] = useWatch({ control: form.control, name: ['lines', 'discount'] });
  const priced = { lines, discount, pricesIncludeTax: editing.draft.pricesIncludeTax };
  return (
    <Totals
      figures={attempt(() => ({ ...priced, ...computeFigures(priced, rates, editing.deductions) }))}
    />
  );
}
