import Wrench from 'lucide-react-native/icons/wrench';
import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Reader } from '../../core/db/store';
import { listJobs, type JobFilter, type JobSummary } from '../../core/jobs/job-list';
import { usePages } from '../../hooks/useRead';
import { Empty } from '../../ui/Empty';
import { List } from '../../ui/List';
import { space } from '../../ui/theme';
import { JobBadge } from '../jobs/JobBadge';
import { JobRow } from '../jobs/JobRow';

interface JobGroupsProps {
  /** Null shows the header alone. */
  filter: JobFilter | null;
  header?: ReactElement;
}

const listIfAsked = async (r: Reader, filter: JobFilter | null, after?: JobSummary) =>
  filter ? listJobs(r, filter, after) : [];

/** Jobs under a heading for each status. */
export function JobGroups({ filter, header }: JobGroupsProps) {
  const { items: jobs, loadMore } = usePages(listIfAsked, filter);
  const items = jobs?.map((job, index) => ({
    ...job,
    isFirst: job.status !== jobs[index - 1]?.status,
  }));
  return (
    <List
      header={header}
      pages={{ items: filter ? items : undefined, loadMore }}
      renderRow={(job) => (
        <>
          {job.isFirst && (
            <View accessible role="heading" style={styles.heading}>
              <JobBadge status={job.status} />
            </View>
          )}
          <JobRow job={job} grouped />
        </>
      )}
      empty={
        <Empty
          icon={Wrench}
          title={filter?.search || filter?.show ? 'No jobs match' : 'No jobs yet'}
          hint="Add a job to follow it from enquiry to paid."
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'flex-start', paddingHorizontal: space.lg, paddingTop: space.lg },
});
