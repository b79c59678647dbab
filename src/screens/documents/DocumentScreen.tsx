import { Redirect, useLocalSearchParams, useRouter } from 'expo-router';
import User from 'lucide-react-native/icons/user';
import Wrench from 'lucide-react-native/icons/wrench';
import { readDocumentView, type DocumentView } from '../../core/billing/document-view';
import { documentName } from '../../core/billing/wording';
import { useBusiness } from '../../hooks/app';
import { useRead } from '../../hooks/useRead';
import { Banner } from '../../ui/Banner';
import { Rows, Section } from '../../ui/Card';
import { Inline, Stack } from '../../ui/layout';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Shortcuts } from '../../ui/Shortcuts';
import { Text } from '../../ui/Text';
import { MenuButton } from '../shared/MenuButton';
import { NextSteps } from '../shared/NextSteps';
import { DocumentDetails } from './DocumentDetails';
import { DocumentLines } from './DocumentLines';
import { DocumentBadge, DocumentRow, keyDate } from './DocumentRow';
import { InvoiceEntries } from './InvoiceEntries';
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
  const { footer, jobPrompt, shortcuts, menu, pending } = useDocumentActions(document);
  const { customerId, leadId, addressee, balanceCents, totalCents } = document;
  const name = documentName(document);

  return (
    <Screen
      title={name}
      actions={<MenuButton title={name} options={menu} />}
      footer={footer.length > 0 && <NextSteps steps={footer} pending={pending} />}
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
      {jobPrompt && (
        <Banner
          tone="success"
          message="They said yes. Create a job to put the work in your schedule."
          action={jobPrompt}
        />
      )}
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
      <DocumentLines document={document} />
      {!document.receiptDetails && document.related.length > 0 && (
        <Section title="Related">
          <Rows>
            {document.related.map((other) => (
              <DocumentRow key={other.id} document={other} />
            ))}
          </Rows>
        </Section>
      )}
      <DocumentDetails document={document} />
    </Screen>
  );
}
