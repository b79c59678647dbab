import { useLocalSearchParams, useRouter } from 'expo-router';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { attempt } from '../../core/base/refusal';
import {
  creditFigures,
  issueCreditNote,
  readCreditable,
  type Creditable,
  type CreditInput,
} from '../../core/billing/credit-notes';
import { documentName } from '../../core/billing/wording';
import { useFormat } from '../../hooks/app';
import { useForm } from '../../hooks/useForm';
import type { Form } from '../../hooks/useFormValues';
import { useRead } from '../../hooks/useRead';
import { Button } from '../../ui/Button';
import { Card, Section } from '../../ui/Card';
import { FormText } from '../shared/form/fields';
import { FormScreen } from '../shared/form/FormScreen';
import { CreditLine } from './CreditLine';
import { Totals } from './Totals';

export function CreditScreen() {
  const creditable = useRead(readCreditable, useLocalSearchParams<{ id: string }>().id);
  return creditable && <CreditForm creditable={creditable} />;
}

function CreditForm({ creditable }: { creditable: Creditable }) {
  const { invoice, lines } = creditable;
  const router = useRouter();
  const initial: CreditInput = { invoiceId: invoice.id, lineCents: lines.map(() => 0), notes: '' };
  const form = useForm({
    initial,
    save: (store, credit) => store.write(issueCreditNote, credit),
    onSaved: (id) => router.replace(`/document/${id}`),
  });
  const [ticked, setTicked] = useState<Record<number, boolean>>({});

  function tick(position: number, on: boolean) {
    setTicked((before) => ({ ...before, [position]: on }));
    form.setValue(`lineCents.${position}`, on ? (lines[position]?.leftCents ?? 0) : 0, {
      shouldDirty: true,
    });
  }

  return (
    <FormScreen
      form={form}
      title="Credit note"
      subtitle={documentName(invoice)}
      submitLabel="Issue credit note"
    >
      <Section
        title="What to credit"
        action={
          <Button
            kind="quiet"
            label="Everything"
            onPress={() => lines.forEach((_, position) => tick(position, true))}
          />
        }
      >
        <Card>
          {lines.map(
            ({ line, leftCents }, position) =>
              leftCents > 0 && (
                <CreditLine
                  key={position}
                  form={form}
                  position={position}
                  line={line}
                  leftCents={leftCents}
                  value={ticked[position] ?? false}
                  onChange={(on) => tick(position, on)}
                />
              ),
          )}
        </Card>
      </Section>
      <CreditTotals form={form} creditable={creditable} />
      <FormText
        form={form}
        name="notes"
        label="Reason"
        kind="paragraph"
        hint="Your customer sees this."
      />
    </FormScreen>
  );
}

function CreditTotals({ form, creditable }: { form: Form<CreditInput>; creditable: Creditable }) {
  const format = useFormat();
  const amounts = useWatch({ control: form.control, name: 'lineCents' });
  const { pricesIncludeTax } = creditable.invoice;
  const figures =
    amounts.every((cents) => cents >= 0) &&
    amounts.some((cents) => cents > 0) &&
    attempt(() => ({ ...creditFigures(creditable, amounts, format), pricesIncludeTax }));
  return figures && <Totals figures={figures} />;
}
