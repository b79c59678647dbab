import type { Writer } from '../db/store';
import { JOB_STATUSES, type JobStatus } from '../db/tables/jobs';
import { logActivity } from '../timeline/timeline';
import { isOpen, readJobHead, updateJob, type JobHead } from './job-rows';
import { continueSeries } from './series';
import { stopTimer } from './time';

export const JOB_STATUS_LABELS: Record<JobStatus, string> = {
  Enquiry: 'Enquiry',
  Quoted: 'Quoted',
  Scheduled: 'Scheduled',
  InProgress: 'In progress',
  Completed: 'Completed',
  Cancelled: 'Cancelled',
};

/** Logs "Completed: Mow the lawn" and the like. */
export function logJob(
  w: Writer,
  job: Pick<JobHead, 'id' | 'customerId' | 'title'>,
  happening: string,
) {
  const { id: jobId, customerId, title } = job;
  return logActivity(w, {
    customerId,
    jobId,
    type: 'job_status',
    summary: `${happening}: ${title}`,
  });
}

/**
 * Gives the status that the job had, for Undo. Completing a recurring visit books the next, and so
 * does cancelling one, which skips it.
 */
export async function setJobStatus(w: Writer, id: string, status: JobStatus): Promise<JobStatus> {
  const job = await readJobHead(w, id);
  if (job.status === status) return status;
  await updateJob(w, id, { status });
  await logJob(w, job, job.plan && status === 'Cancelled' ? 'Skipped' : JOB_STATUS_LABELS[status]);
  if (!isOpen({ status })) {
    await stopTimers(w, id);
    await continueSeries(w, { ...job, status });
  }
  return job.status;
}

async function stopTimers(w: Writer, jobId: string): Promise<void> {
  const running = await w.db
    .selectFrom('workReports')
    .select(['id', 'minutesSpent', 'timerStartedAt'])
    .where('jobId', '=', jobId)
    .where('timerStartedAt', 'is not', null)
    .execute();
  for (const report of running) {
    await w.db
      .updateTable('workReports')
      .set(stopTimer(report, w.now))
      .where('id', '=', report.id)
      .execute();
  }
}

/** Moves a job forward as it is quoted, booked or begun, and leaves one that is further on. */
export async function advanceJob(
  w: Writer,
  id: string,
  status: 'Quoted' | 'Scheduled' | 'InProgress',
) {
  const job = await readJobHead(w, id);
  if (JOB_STATUSES.indexOf(job.status) < JOB_STATUSES.indexOf(status)) {
    await setJobStatus(w, id, status);
  }
}
