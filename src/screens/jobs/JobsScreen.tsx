import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Wrench from 'lucide-react-native/icons/wrench';
import { useState } from 'react';
import type { JobStatus } from '../../core/db/tables/jobs';
import { listJobs } from '../../core/jobs/job-list';
import { JOB_STATUS_LABELS } from '../../core/jobs/status';
import { usePages } from '../../hooks/useRead';
import { Button } from '../../ui/Button';
import { Filter, optionsFrom } from '../../ui/Choice';
import { Empty } from '../../ui/Empty';
import { List } from '../../ui/List';
import { Screen, Toolbar } from '../../ui/Screen';
import { SearchField } from '../../ui/SearchField';
import { JobRow } from './JobRow';

const STATUSES = [{ value: undefined, label: 'All' }, ...optionsFrom(JOB_STATUS_LABELS)];

export function JobsScreen() {
  const router = useRouter();
  const [search, setSearch] = useState('');
  const [status, setStatus] = useState<JobStatus>();
  const jobs = usePages(listJobs, { search, status });

  return (
    <Screen
      place="tab"
      title="Jobs"
      scroll={false}
      footer={
        <Button kind="main" icon={Plus} label="Add job" onPress={() => router.push('/job/edit')} />
      }
    >
      <Toolbar>
        <SearchField label="Search jobs" value={search} onChange={setSearch} />
        <Filter label="Status" options={STATUSES} value={status} onChange={setStatus} />
      </Toolbar>
      <List
        pages={jobs}
        renderRow={(job) => <JobRow job={job} />}
        empty={
          <Empty
            icon={Wrench}
            title={search || status ? 'No jobs match' : 'No jobs yet'}
            hint="Add a job to follow it from enquiry to paid."
          />
        }
      />
    </Screen>
  );
}
