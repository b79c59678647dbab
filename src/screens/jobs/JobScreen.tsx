import { useLocalSearchParams, useRouter } from 'expo-router';
import FilePen from 'lucide-react-native/icons/file-pen';
import FileText from 'lucide-react-native/icons/file-text';
import Pencil from 'lucide-react-native/icons/pencil';
import User from 'lucide-react-native/icons/user';
import { draftJobInvoice } from '../../core/billing/job-invoices';
import { readJob } from '../../core/jobs/jobs';
import { JOB_STATUS_LABELS, setJobStatus } from '../../core/jobs/status';
import { useFormat } from '../../hooks/app';
import { useAction } from '../../hooks/useAction';
import { useRead } from '../../hooks/useRead';
import { Button, IconButton } from '../../ui/Button';
import { Rows, Section } from '../../ui/Card';
import { Choice, optionsFrom } from '../../ui/Choice';
import { Inline } from '../../ui/layout';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { JobDocuments } from '../documents/JobDocuments';
import { useStartDocument } from '../documents/useStartDocument';
import { LineRow } from '../shared/lines/LineEditor';

export function JobScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const router = useRouter();
  const format = useFormat();
  const startDocument = useStartDocument();
  const { run } = useAction();
  const job = useRead(readJob, id);
  if (!job) return <Screen title="" />;

  const invoice = () =>
    run(async (store) =>
      router.push(`/document/edit?id=${await store.write(draftJobInvoice, id)}`),
    );
  const footer = (
    <Inline>
      <Button
        fill
        icon={FilePen}
        label="Quote"
        onPress={() => startDocument({ type: 'quote', jobId: id })}
      />
      {!job.billed && <Button fill kind="main" icon={FileText} label="Invoice" onPress={invoice} />}
    </Inline>
  );
  return (
    <Screen
      title={job.title}
      footer={footer}
      actions={
        <IconButton label="Edit" icon={Pencil} onPress={() => router.push(`/job/edit?id=${id}`)} />
      }
    >
      <Rows>
        <Row
          icon={User}
          title={job.customerName}
          detail={[job.siteAddress, job.scheduledOn && format.day(job.scheduledOn), job.notes]}
          onPress={() => router.push(`/customer/${job.customerId}`)}
        />
      </Rows>
      <Choice
        label="Status"
        options={optionsFrom(JOB_STATUS_LABELS)}
        value={job.status}
        onChange={(status) => run((store) => store.write(setJobStatus, id, status))}
      />
      {job.lines.length > 0 && (
        <Section title="Lines">
          <Rows>
            {job.lines.map((line, index) => (
              <LineRow key={index} line={line} />
            ))}
          </Rows>
        </Section>
      )}
      <JobDocuments jobId={id} />
    </Screen>
  );
}
