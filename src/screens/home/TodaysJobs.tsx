import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { readTodaysJobs } from '../../core/jobs/job-list';
import { useRead } from '../../hooks/useRead';
import { Rows, Section } from '../../ui/Card';
import { Empty } from '../../ui/Empty';
import { JobRow } from '../jobs/JobRow';

export function TodaysJobs() {
  const jobs = useRead(readTodaysJobs);
  if (!jobs) return null;
  return (
    <Section title="Today’s jobs">
      <Rows>
        {jobs.map((job) => (
          <JobRow key={job.id} job={job} />
        ))}
        {jobs.length === 0 && (
          <Empty
            icon={CalendarCheck}
            title="No jobs today"
            hint="Tap New to add a job or write a quote."
          />
        )}
      </Rows>
    </Section>
  );
}
