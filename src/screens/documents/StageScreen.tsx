import { useLocalSearchParams, useRouter } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { attempt } from '../../core/base/refusal';
import {
  billStage,
  readStaging,
  stageFigures,
  type StageInput,
  type Staging,
} from '../../core/billing/stages';
import { documentName } from '../../core/billing/wording';
import { useFormat } from '../../hooks/app';
import { useForm } from '../../hooks/useForm';
import { useRead } from '../../hooks/useRead';
import { Card } from '../../ui/Card';
import { optionsFrom } from '../../ui/Choice';
import { Fact } from '../../ui/Row';
import { FormChoice, FormNumber, FormText } from '../shared/form/fields';
import { FormScreen } from '../shared/form/FormScreen';
import { Totals } from './Totals';

const KINDS = optionsFrom({ percent: 'A percentage', amount: 'An amount' });

export function StageScreen() {
  const staging = useRead(readStaging, useLocalSearchParams<{ id: string }>().id);
  return staging && <StageForm staging={staging} />;
}

function StageForm({ staging }: { staging: Staging }) {
  const { quote, stages, unbilledCents } = staging;
  const router = useRouter();
  const format = useFormat();
  const initial: StageInput = {
    quoteId: quote.id,
    description: stages.length ? `Stage ${stages.length + 1}` : 'Deposit',
    kind: 'percent',
    value: 0,
  };
  const form = useForm({
    initial,
    save: (store, stage) => store.write(billStage, stage),
    onSaved: (id) => router.replace(`/document/${id}`),
  });
  const [kind, value] = useWatch({ control: form.control, name: ['kind', 'value'] });
  const figures =
    value > 0 &&
    attempt(() => ({
      ...stageFigures(staging, { kind, value }, format),
      pricesIncludeTax: quote.pricesIncludeTax,
    }));

  return (
    <FormScreen
      form={form}
      title="Bill part of a quote"
      subtitle={documentName(quote)}
      submitLabel="Issue invoice"
    >
      <Card>
        <Fact label="Quoted" value={format.money(quote.totalCents)} />
        <Fact label="Left to bill" value={format.money(unbilledCents)} />
      </Card>
      <FormText form={form} name="description" label="Description" />
      <FormChoice form={form} name="kind" label="Bill" options={KINDS} />
      <FormNumber
        form={form}
        name="value"
        empty={0}
        {...(kind === 'percent'
          ? { label: 'Percentage', unit: 'percent' }
          : { label: 'Amount, including tax', unit: 'money' })}
      />
      {figures && <Totals figures={figures} />}
    </FormScreen>
  );
}
