import { useRouter } from 'expo-router';
import type { DocumentView } from '../../core/billing/document-view';
import { rowsBelowTotal } from '../../core/billing/figures';
import { documentName } from '../../core/billing/wording';
import type { Line } from '../../core/db/tables/pricing';
import { useFormat } from '../../hooks/app';
import { Rows, Section } from '../../ui/Card';
import { Fact, Row } from '../../ui/Row';
import { LineRow } from '../shared/lines/LineRow';
import { Totals } from './Totals';

/** What a document lists, and the figures from its subtotal down to its balance. */
export function DocumentLines({ document }: { document: DocumentView }) {
  const router = useRouter();
  const format = useFormat();
  const { balanceCents } = document;
  const settled = rowsBelowTotal(document);

  function opener({ description }: Line) {
    const paid = document.related.find(
      (invoice) => description.split('\n')[0] === documentName(invoice),
    );
    return paid && (() => router.push(`/document/${paid.id}`));
  }

  return (
    <Section title={document.receiptDetails ? 'Payment for' : 'Lines'}>
      <Rows>
        {document.lines.map((line, index) =>
          document.receiptDetails ? (
            <Row
              key={index}
              title={line.description}
              value={format.money(line.unitCents)}
              onPress={opener(line)}
            />
          ) : (
            <LineRow key={index} line={line} />
          ),
        )}
      </Rows>
      <Totals figures={document}>
        {settled.map(({ label, cents }) => (
          <Fact key={label} label={label} value={format.money(cents)} />
        ))}
        {settled.length > 0 && (
          <Fact
            strong
            label={balanceCents < 0 ? 'Refund due' : 'Balance'}
            value={format.money(Math.abs(balanceCents))}
          />
        )}
        {document.type === 'quote' && document.stagedCents > 0 && (
          <Fact label="Billed in stages" value={format.money(document.stagedCents)} />
        )}
      </Totals>
    </Section>
  );
}
