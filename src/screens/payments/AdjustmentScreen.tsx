import { useLocalSearchParams } from 'expo-router';
import {
  adjustableCents,
  adjustInvoice,
  type AdjustmentInput,
} from '../../core/billing/adjustments';
import { readDocumentHead, type DocumentHead } from '../../core/billing/documents';
import { documentName, methodLabels } from '../../core/billing/wording';
import { useBusiness } from '../../hooks/app';
import { useForm } from '../../hooks/useForm';
import { useRead } from '../../hooks/useRead';
import { optionsFrom } from '../../ui/Choice';
import { FormChoice, FormDate, FormNumber, FormText } from '../shared/form/fields';
import { FormScreen } from '../shared/form/FormScreen';

type Kind = AdjustmentInput['kind'];

const WORDING = {
  refund: { title: 'Record refund', hint: 'The money you have paid back.' },
  writeOff: {
    title: 'Write off',
    hint: 'It stops counting as owed. If they pay after all, you can still record it.',
  },
};

export function AdjustmentScreen() {
  const { id, kind } = useLocalSearchParams<{ id: string; kind: Kind }>();
  const invoice = useRead(readDocumentHead, id);
  return invoice && <AdjustmentForm invoice={invoice} kind={kind} />;
}

function AdjustmentForm({ invoice, kind }: { invoice: DocumentHead; kind: Kind }) {
  const { today, format } = useBusiness();
  const initial: AdjustmentInput = {
    invoiceId: invoice.id,
    kind,
    amountCents: adjustableCents(kind, invoice.balanceCents),
    date: today,
    method: kind === 'refund' ? 'bank' : null,
    note: '',
  };
  const form = useForm({ initial, save: (store, values) => store.write(adjustInvoice, values) });
  return (
    <FormScreen form={form} title={WORDING[kind].title} subtitle={documentName(invoice)}>
      <FormNumber
        form={form}
        name="amountCents"
        label="Amount"
        unit="money"
        hint={WORDING[kind].hint}
      />
      {kind === 'refund' && (
        <FormChoice
          form={form}
          name="method"
          label="Method"
          options={optionsFrom(methodLabels(format))}
        />
      )}
      <FormDate form={form} name="date" label="Date" max={today} />
      <FormText form={form} name="note" label="Note" />
    </FormScreen>
  );
}
