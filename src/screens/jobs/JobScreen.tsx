import { useLocalSearchParams } from 'expo-router';
import { isOpen } from '../../core/jobs/job-rows';
import { readJobView, type JobView } from '../../core/jobs/job-view';
import { useRead } from '../../hooks/useRead';
import { Section } from '../../ui/Card';
import { Screen } from '../../ui/Screen';
import { Shortcuts } from '../../ui/Shortcuts';
import { Attachments } from '../attachments/Attachments';
import { JobDocuments } from '../documents/JobDocuments';
import { FollowUps } from '../follow-ups/FollowUps';
import { useRecordActions } from '../records/useRecordActions';
import { ClashWarning } from '../schedule/ClashWarning';
import { ContactShortcuts } from '../shared/ContactShortcuts';
import { EditButton } from '../shared/EditButton';
import { MenuButton } from '../shared/MenuButton';
import { NextSteps } from '../shared/NextSteps';
import { Tags } from '../tags/Tags';
import { JobReports } from '../work-reports/JobReports';
import { JobDetails } from './JobDetails';
import { JobLines } from './JobLines';
import { JobStanding } from './JobStanding';
import { useJobActions } from './useJobActions';

export function JobScreen() {
  const job = useRead(readJobView, useLocalSearchParams<{ id: string }>().id);
  return job ? <LoadedJob job={job} /> : <Screen title="" />;
}

function LoadedJob({ job }: { job: JobView }) {
  const { id, title, scheduledOn, scheduledTime, lengthMinutes } = job;
  const { footer, shortcuts, menu, setStatus, pending } = useJobActions(job);
  const owner = { jobId: id };
  const { options, banner } = useRecordActions(owner);

  const actions = (
    <>
      <EditButton path={`/job/edit?id=${id}`} />
      <MenuButton title={title} options={[...menu, ...options]} />
    </>
  );
  return (
    <Screen
      title={title}
      actions={actions}
      footer={footer.length > 0 && <NextSteps steps={footer} pending={pending} />}
    >
      {banner}
      <JobStanding job={job} onChange={setStatus} />
      {isOpen(job) && (
        <ClashWarning
          jobId={id}
          scheduledOn={scheduledOn}
          scheduledTime={scheduledTime}
          lengthMinutes={lengthMinutes}
        />
      )}
      <ContactShortcuts
        {...job.customer}
        address={job.address}
        onMyWay={isOpen(job) ? job.onMyWay : undefined}
      />
      <JobDetails job={job} />
      <Shortcuts items={shortcuts} />
      <JobDocuments jobId={id} />
      <JobLines job={job} />
      <JobReports reports={job.reports} />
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
