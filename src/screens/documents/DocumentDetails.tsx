import type { DocumentView } from '../../core/billing/document-view';
import { methodLabels } from '../../core/billing/wording';
import { useFormat } from '../../hooks/app';
import { Card, Section } from '../../ui/Card';
import { Fact } from '../../ui/Row';
import { Text } from '../../ui/Text';

export function DocumentDetails({ document }: { document: DocumentView }) {
  const format = useFormat();
  const {
    dueDate,
    supplyDate,
    chasedOn,
    voidedOn,
    receiptDetails: paid,
    signature,
    notes,
  } = document;
  return (
    <Section title="Details">
      <Card>
        <Fact label="Date" value={format.date(document.issueDate)} />
        <Fact
          label={document.type === 'quote' ? 'Valid until' : 'Due'}
          value={dueDate && format.date(dueDate)}
        />
        <Fact label="Date of supply" value={supplyDate && format.date(supplyDate)} />
        <Fact label="Site" value={document.siteAddress} />
        <Fact label="Reference" value={document.orderReference ?? paid?.reference} />
        <Fact label="Method" value={paid && methodLabels(format)[paid.method]} />
        <Fact
          label="Signed by"
          value={signature && `${signature.signer}, ${format.moment(signature.signedAt)}`}
        />
        <Fact label="Last chased" value={chasedOn && format.date(chasedOn)} />
        <Fact label="Voided" value={voidedOn && format.date(voidedOn)} />
        {notes ? <Text>{notes}</Text> : null}
      </Card>
    </Section>
  );
}
