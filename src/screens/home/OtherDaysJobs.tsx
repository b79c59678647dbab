import { useRouter } from 'expo-router';
import { listJobs } from '../../core/jobs/job-list';
import { useBusiness } from '../../hooks/app';
import { useRead } from '../../hooks/useRead';
import { Button } from '../../ui/Button';
import { Rows, Section } from '../../ui/Card';
import { JobRow } from '../jobs/JobRow';

const MOST_SHOWN = 3;

const WORDING = {
  InProgress: { title: 'In progress', all: 'All in progress' },
  Late: { title: 'Late jobs', all: 'All late jobs' },
};

/** Work that goes on, or was missed, and so is not among today's jobs. */
export function OtherDaysJobs({ show }: { show: keyof typeof WORDING }) {
  const { title, all } = WORDING[show];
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
