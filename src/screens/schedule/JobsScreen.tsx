import { useLocalSearchParams, useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { isCalendarDate } from '../../core/base/calendar';
import type { JobFilter } from '../../core/jobs/job-list';
import { JOB_STATUS_LABELS } from '../../core/jobs/status';
import { useBusiness } from '../../hooks/app';
import { Button, IconButton } from '../../ui/Button';
import { Filter, optionsFrom } from '../../ui/Choice';
import { Stack } from '../../ui/layout';
import { Screen, Toolbar } from '../../ui/Screen';
import { SearchField } from '../../ui/SearchField';
import { RecordToolsButton } from '../records/RecordToolsButton';
import { DayJobs } from './DayJobs';
import { JobGroups } from './JobGroups';
import { ScheduleCalendar } from './ScheduleCalendar';

const FILTERS = optionsFrom({ All: 'All', Late: 'Late', Undated: 'No date', ...JOB_STATUS_LABELS });

export function JobsScreen() {
  const router = useRouter();
  const { format, today } = useBusiness();
  /** One of the filters, or a day. */
  const { show = 'All' } = useLocalSearchParams<{ show?: string }>();
  const [search, setSearch] = useState<string>();
  const setShow = (next: string) => router.setParams({ show: next });
  const day = isCalendarDate(show) ? show : null;
  const chosen = FILTERS.find(({ value }) => value === show)?.value;
  const filter: JobFilter = { show: chosen === 'All' ? undefined : chosen };
  const isSearching = search !== undefined;

  const header = (
    <Stack gap="sm">
      <ScheduleCalendar
        key={`as of ${today}`}
        selected={day}
        onSelect={(date) => setShow(date === day ? 'All' : date)}
      />
      <Filter<string> label="Show" options={FILTERS} value={show} onChange={setShow} />
      {day && <DayJobs key={day} day={day} title={format.day(day)} empty="No jobs on this day" />}
    </Stack>
  );
  const add = () => router.push(day ? `/job/edit?scheduledOn=${day}` : '/job/edit');

  return (
    <Screen
      place="tab"
      title="Jobs"
      scroll={false}
      actions={
        isSearching ? (
          <IconButton label="Close search" icon={X} onPress={() => setSearch(undefined)} />
        ) : (
          <>
            <IconButton label="Find a job" icon={Search} onPress={() => setSearch('')} />
            <RecordToolsButton kind="job" />
          </>
        )
      }
      footer={<Button kind="main" icon={Plus} label="Add job" onPress={add} />}
    >
      {isSearching ? (
        <>
          <Toolbar>
            <SearchField autoFocus label="Search jobs" value={search} onChange={setSearch} />
          </Toolbar>
          <JobGroups filter={{ search }} />
        </>
      ) : (
        <JobGroups filter={day ? null : filter} header={header} />
      )}
    </Screen>
  );
}
