import { Redirect, useLocalSearchParams, useRouter } from 'expo-router';
import User from 'lucide-react-native/icons/user';
import Wrench from 'lucide-react-native/icons/wrench';
import { readDocumentView, type DocumentView } from '../../core/billing/document-view';
import { rowsBelowTotal } from '../../core/billing/figures';
import { documentName, METHOD_LABELS } from '../../core/billing/wording';
import { useBusiness, useFormat } from '../../hooks/app';
import { useRead } from '../../hooks/useRead';
import { Button } from '../../ui/Button';
import { Card, Rows, Section } from '../../ui/Card';
import { Inline, Stack } from '../../ui/layout';
import { Fact, Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Shortcuts } from '../../ui/Shortcuts';
import { Text } from '../../ui/Text';
import { LineRow } from '../shared/lines/LineEditor';
import { MenuButton } from '../shared/MenuButton';
import { DocumentBadge, DocumentRow, keyDate } from './DocumentRow';
import { InvoiceEntries } from './InvoiceEntries';
import { Totals } from './Totals';
import { useDocumentActions } from './useDocumentActions';

export function DocumentScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const document = useRead(readDocumentView, id);
  if (!document) return <Screen title="" />;
  if (document.status === 'Draft') return <Redirect href={`/document/edit?id=${id}`} />;
  return <IssuedDocument document={document} />;
}

function IssuedDocument({ document }: { document: DocumentView }) {
  const router = useRouter();
  const { format, today } = useBusiness();
  const { footer, shortcuts, menu, pending } = useDocumentActions(document);
  const { customerId, leadId, addressee, balanceCents, totalCents } = document;
  const settled = rowsBelowTotal(document);
  const name = documentName(document);

  const buttons = footer.map(({ label, onPress }, index) => {
    const isMain = index === footer.length - 1;
    return (
      <Button
        key={label}
        fill
        kind={isMain ? 'main' : 'plain'}
        label={label}
        onPress={onPress}
        disabled={pending}
      />
    );
  });

  return (
    <Screen
      title={name}
      actions={<MenuButton title={name} options={menu} />}
      footer={footer.length > 0 && <Inline>{buttons}</Inline>}
    >
      <Stack gap="xs">
        <Text variant="figure">{format.money(Math.abs(balanceCents) || totalCents)}</Text>
        <Inline wrap>
          <DocumentBadge document={document} />
          <Text variant="caption">
            {balanceCents > 0 &&
              balanceCents < totalCents &&
              `Left of ${format.money(totalCents)} · `}
            {keyDate(document, format, today)}
          </Text>
        </Inline>
      </Stack>
      <Shortcuts items={shortcuts} />
      <Rows>
        <Row
          icon={User}
          title={addressee.name}
          detail={addressee.company}
          onPress={() => router.push(customerId ? `/customer/${customerId}` : `/lead/${leadId}`)}
        />
        {document.jobs.map((job) => (
          <Row
            key={job.id}
            icon={Wrench}
            title={job.title}
            detail={job.scheduledOn && format.day(job.scheduledOn)}
            onPress={() => router.push(`/job/${job.id}`)}
          />
        ))}
      </Rows>
      <InvoiceEntries invoice={document} />
      <Section title={document.receiptDetails ? 'Payment for' : 'Lines'}>
        <Rows>
          {document.lines.map((line, index) =>
            document.receiptDetails ? (
              <Row key={index} title={line.description} value={format.money(line.unitCents)} />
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
      {document.related.length > 0 && (
        <Section title="Related">
          <Rows>
            {document.related.map((other) => (
              <DocumentRow key={other.id} document={other} />
            ))}
          </Rows>
        </Section>
      )}
      <Details document={document} />
    </Screen>
  );
}

function Details({ document }: { document: DocumentView }) {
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
        <Fact label="Method" value={paid && METHOD_LABELS[paid.method]} />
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
