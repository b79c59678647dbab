import { useRouter } from 'expo-router';
import { listJobs } from '../../core/jobs/job-list';
import { useBusiness } from '../../hooks/app';
import { useRead } from '../../hooks/useRead';
import { Button } from '../../ui/Button';
import { Rows, Section } from '../../ui/Card';
import { ToInvoiceSection } from '../invoicing/ToInvoiceSection';
import { JobRow } from '../jobs/JobRow';
import { DayJobs } from '../schedule/DayJobs';

const LATE_SHOWN = 3;

/** Home's work: what is on today, what was missed, and what is done but not billed. */
export function TodaysJobs() {
  return (
    <>
      <DayJobs day={useBusiness().today} title="Today’s jobs" empty="No jobs today" />
      <LateJobs />
      <ToInvoiceSection />
    </>
  );
}

function LateJobs() {
  const router = useRouter();
  const late = useRead(listJobs, { show: 'Late' });
  if (!late?.length) return null;
  const seeAll = (
    <Button kind="quiet" label="All late jobs" onPress={() => router.navigate('/jobs?show=Late')} />
  );
  return (
    <Section title="Late jobs" action={late.length > LATE_SHOWN && seeAll}>
      <Rows>
        {late.slice(0, LATE_SHOWN).map((job) => (
          <JobRow key={job.id} job={job} />
        ))}
      </Rows>
    </Section>
  );
}
