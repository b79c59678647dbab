import { useRouter } from 'expo-router';
import { listJobs, type JobFilter } from '../../core/jobs/job-list';
import { useBusiness } from '../../hooks/app';
import { useRead } from '../../hooks/useRead';
import { Button } from '../../ui/Button';
import { Rows, Section } from '../../ui/Card';
import { ToInvoiceSection } from '../invoicing/ToInvoiceSection';
import { JobRow } from '../jobs/JobRow';
import { DayJobs } from '../schedule/DayJobs';

const MOST_SHOWN = 3;

/** Home's work: what is on today, what goes on or was missed, and what is done but not billed. */
export function TodaysJobs() {
  return (
    <>
      <DayJobs day={useBusiness().today} title="Today’s jobs" empty="No jobs today" />
      <OtherDaysJobs show="InProgress" title="In progress" all="All in progress" />
      <OtherDaysJobs show="Late" title="Late jobs" all="All late jobs" />
      <ToInvoiceSection />
    </>
  );
}

function OtherDaysJobs({
  show,
  title,
  all,
}: {
  show: JobFilter['show'];
  title: string;
  all: string;
}) {
  const router = useRouter();
  const { today } = useBusiness();
  const jobs = useRead(listJobs, { show })?.filter((job) => job.scheduledOn !== today);
  if (!jobs?.length) return null;
  const seeAll = (
    <Button kind="quiet" label={all} onPress={() => router.navigate(`/jobs?show=${show}`)} />
  );
  return (
    <Section title={title} action={jobs.length > MOST_SHOWN && seeAll}>
      <Rows>
        {jobs.slice(0, MOST_SHOWN).map((job) => (
          <JobRow key={job.id} job={job} grouped />
        ))}
      </Rows>
    </Section>
  );
}
