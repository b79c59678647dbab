import { useLocalSearchParams, useRouter } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { isOpen } from '../../core/jobs/job-rows';
import { readJobView, type JobView } from '../../core/jobs/job-view';
import { useFormat } from '../../hooks/app';
import { useRead } from '../../hooks/useRead';
import { Button, IconButton } from '../../ui/Button';
import { Rows, Section } from '../../ui/Card';
import { Inline } from '../../ui/layout';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Shortcuts } from '../../ui/Shortcuts';
import { Attachments } from '../attachments/Attachments';
import { JobDocuments } from '../documents/JobDocuments';
import { FollowUps } from '../follow-ups/FollowUps';
import { useRecordActions } from '../records/useRecordActions';
import { ClashWarning } from '../schedule/ClashWarning';
import { LineRow } from '../shared/lines/LineEditor';
import { MenuButton } from '../shared/MenuButton';
import { Tags } from '../tags/Tags';
import { JobReports } from '../work-reports/JobReports';
import { JobDetails, OnTheWay } from './JobDetails';
import { JobStanding } from './JobStanding';
import { useJobActions } from './useJobActions';

export function JobScreen() {
  const job = useRead(readJobView, useLocalSearchParams<{ id: string }>().id);
  return job ? <LoadedJob job={job} /> : <Screen title="" />;
}

function LoadedJob({ job }: { job: JobView }) {
  const { id, title, scheduledOn, scheduledTime, lengthMinutes, totals } = job;
  const router = useRouter();
  const format = useFormat();
  const { footer, shortcuts, menu, setStatus, pending } = useJobActions(job);
  const owner = { jobId: id };
  const { options, banner } = useRecordActions(owner);

  const actions = (
    <>
      <IconButton label="Edit" icon={Pencil} onPress={() => router.push(`/job/edit?id=${id}`)} />
      <MenuButton title={title} options={[...menu, ...options]} />
    </>
  );
  const buttons = footer.map(({ label, onPress }, index) => (
    <Button
      key={label}
      fill
      kind={index === footer.length - 1 ? 'main' : 'plain'}
      label={label}
      onPress={onPress}
      disabled={pending}
    />
  ));

  return (
    <Screen
      title={title}
      actions={actions}
      footer={footer.length > 0 && <Inline>{buttons}</Inline>}
    >
      {banner}
      <JobStanding job={job} onChange={setStatus} />
      {isOpen(job) && (
        <>
          <ClashWarning
            jobId={id}
            scheduledOn={scheduledOn}
            scheduledTime={scheduledTime}
            lengthMinutes={lengthMinutes}
          />
          <OnTheWay job={job} />
        </>
      )}
      <JobDetails job={job} />
      <Shortcuts items={shortcuts} />
      {job.lines.length > 0 && (
        <Section title="Lines">
          <Rows>
            {job.lines.map((line, index) => (
              <LineRow key={index} line={line} />
            ))}
            <Row
              title="Total"
              detail={[totals.taxCents > 0 && `Includes ${format.money(totals.taxCents)} tax`]}
              value={format.money(totals.totalCents)}
            />
          </Rows>
        </Section>
      )}
      <JobReports reports={job.reports} />
      <JobDocuments jobId={id} />
      <Section title="Attachments">
        <Attachments owner={owner} />
      </Section>
      <FollowUps owner={owner} />
      <Section title="Tags">
        <Tags owner={owner} />
      </Section>
    </Screen>
  );
}
