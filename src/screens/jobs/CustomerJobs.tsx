import Wrench from 'lucide-react-native/icons/wrench';
import { listCustomerJobs } from '../../core/jobs/job-list';
import { usePages } from '../../hooks/useRead';
import { Empty } from '../../ui/Empty';
import { InlineList } from '../../ui/List';
import { JobRow } from './JobRow';

export function CustomerJobs({ customerId }: { customerId: string }) {
  return (
    <InlineList
      pages={usePages(listCustomerJobs, customerId)}
      renderRow={(job) => <JobRow job={job} />}
      empty={<Empty icon={Wrench} title="No jobs yet" hint="Tap New to add one." />}
    />
  );
}
