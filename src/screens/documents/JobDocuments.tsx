import { readJobBilling } from '../../core/billing/job-invoices';
import { useFormat } from '../../hooks/app';
import { useRead } from '../../hooks/useRead';
import { Card, Rows, Section } from '../../ui/Card';
import { Fact } from '../../ui/Row';
import { DocumentRow } from './DocumentRow';

/** Where a job's money stands, and its documents. */
export function JobDocuments({ jobId }: { jobId: string }) {
  const billing = useRead(readJobBilling, jobId);
  const { money } = useFormat();
  if (!billing?.documents.length) return null;
  const { quotedCents, billedCents, paidCents, unbilledCents, sharesAnInvoice } = billing;
  return (
    <Section title="Documents">
      {!sharesAnInvoice && quotedCents + billedCents > 0 && (
        <Card>
          {quotedCents > 0 && <Fact label="Quoted" value={money(quotedCents)} />}
          <Fact
            label={billing.isCredited ? 'Billed, after credits' : 'Billed'}
            value={money(billedCents)}
          />
          <Fact label="Paid" value={money(paidCents)} />
          <Fact label="Left to bill" value={money(unbilledCents)} />
        </Card>
      )}
      <Rows>
        {billing.documents.map((document) => (
          <DocumentRow key={document.id} document={document} />
        ))}
      </Rows>
    </Section>
  );
}
