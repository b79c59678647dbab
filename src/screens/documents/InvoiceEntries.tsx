import { undoAdjustment } from '../../core/billing/adjustments';
import type { DocumentView } from '../../core/billing/document-view';
import { ADJUSTMENT_LABELS } from '../../core/billing/wording';
import { useFormat } from '../../hooks/app';
import { useAction } from '../../hooks/useAction';
import { Rows, Section } from '../../ui/Card';
import { useDialog } from '../../ui/Dialog';
import { Row } from '../../ui/Row';
import { PaymentRow } from '../payments/PaymentRow';

/** An invoice's payments, refunds and write-offs. */
export function InvoiceEntries({ invoice: { payments, adjustments } }: { invoice: DocumentView }) {
  const format = useFormat();
  const dialog = useDialog();
  const { run } = useAction();
  if (payments.length + adjustments.length === 0) return null;

  const offerUndo = ({ id, kind }: DocumentView['adjustments'][number]) =>
    run(async (store) => {
      const what = kind === 'refund' ? 'refund' : 'write-off';
      const question = {
        title: `Undo the ${what}?`,
        message: 'The invoice’s balance goes back to what it was.',
        action: `Undo ${what}`,
      };
      if (await dialog.confirm(question)) await store.write(undoAdjustment, id);
    });

  return (
    <Section title="Payments">
      <Rows>
        {payments.map((payment) => (
          <PaymentRow key={payment.id} payment={payment} />
        ))}
        {adjustments.map((entry) => (
          <Row
            key={entry.id}
            title={ADJUSTMENT_LABELS[entry.kind]}
            detail={[format.date(entry.date), entry.note]}
            value={format.money(entry.amountCents)}
            onPress={() => offerUndo(entry)}
          />
        ))}
      </Rows>
    </Section>
  );
}
