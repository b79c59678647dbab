import { useWatch } from 'react-hook-form';
import { attempt } from '../../core/base/refusal';
import { datesOf, termsToPrint, type Draft } from '../../core/billing/drafts';
import type { DraftToEdit } from '../../core/billing/editing';
import { computeFigures } from '../../core/billing/figures';
import { discountAs } from '../../core/pricing/totals';
import { useBusiness } from '../../hooks/app';
import type { Form } from '../../hooks/useFormValues';
import { Choice } from '../../ui/Choice';
import { Inline, Stack } from '../../ui/layout';
import { FormDate, FormNumber, FormText } from '../shared/form/fields';
import { More } from '../shared/form/FormScreen';
import { LineEditor } from '../shared/lines/LineEditor';
import { SiteField } from '../shared/SiteField';
import { Addressing } from './Addressing';
import { AmendableFields } from './AmendableFields';
import { Totals } from './Totals';

interface DraftProps {
  form: Form<Draft>;
  editing: DraftToEdit;
}

export function DraftFields({ form, editing }: DraftProps) {
  const { profile, format, today } = useBusiness();
  const { type, discount, siteAddress, orderReference } = editing.draft;
  // While the customer can still change, what was meant for this one must stay in sight.
  const showsMore = editing.tiedTo === null && Boolean(siteAddress ?? orderReference);
  const [customerId, issueDate, pricesIncludeTax] = useWatch({
    control: form.control,
    name: ['customerId', 'issueDate', 'pricesIncludeTax'],
  });
  const usual = datesOf({ type, issueDate, dueDate: null }, profile, today);

  return (
    <>
      <Addressing form={form} editing={editing} />
      <LineEditor form={form} customerId={customerId} pricesIncludeTax={pricesIncludeTax} />
      <LiveTotals form={form} editing={editing} />
      <More label="Add a discount" open={discount.value > 0}>
        <DiscountField form={form} />
      </More>
      <AmendableFields
        form={form}
        type={type}
        none={`Usual terms: ${format.date(usual.dueDate)}`}
      />
      <More open={showsMore}>
        <FormDate form={form} name="issueDate" label="Date" none="Day of issue" />
        {type === 'invoice' && (
          <FormDate form={form} name="supplyDate" label="Date of supply" none="Not shown" />
        )}
        <SiteField form={form} customerId={customerId} />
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
          placeholder={termsToPrint({ type, terms: null }, profile) ?? undefined}
        />
      </More>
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
          const { value } = discountAs(chosen, form.getValues('discount'), format.decimals);
          form.setValue('discount.value', value);
          form.setValue('discount.kind', chosen);
        }}
      />
    </Inline>
  );
}

function LiveTotals({ form, editing }: DraftProps) {
  const { rates } = useBusiness();
  const [lines, discount, pricesIncludeTax] = useWatch({
    control: form.control,
    name: ['lines', 'discount', 'pricesIncludeTax'],
  });
  const priced = { lines, discount, pricesIncludeTax };
  return (
    <Totals
      figures={attempt(() => ({ ...priced, ...computeFigures(priced, rates, editing.deductions) }))}
    />
  );
}
