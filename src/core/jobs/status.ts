import { found } from '../base/refusal';
import type { Writer } from '../db/store';
import { JOB_STATUSES, type JobStatus } from '../db/tables/jobs';
import { logActivity } from '../timeline/timeline';

export const JOB_STATUS_LABELS: Record<JobStatus, string> = {
  Enquiry: 'Enquiry',
  Quoted: 'Quoted',
  Scheduled: 'Scheduled',
  InProgress: 'In progress',
  Completed: 'Completed',
  Cancelled: 'Cancelled',
};

async function readStatus(w: Writer, id: string) {
  const row = await w.db
    .selectFrom('jobs')
    .select(['customerId', 'title', 'status'])
    .where('id', '=', id)
    .executeTakeFirst();
  return found(row, 'job');
}

export async function setJobStatus(w: Writer, id: string, status: JobStatus): Promise<void> {
  const job = await readStatus(w, id);
  if (job.status === status) return;
  await w.db.updateTable('jobs').set({ status, updatedAt: w.now }).where('id', '=', id).execute();
  await logActivity(w, {
    customerId: job.customerId,
    jobId: id,
    type: 'job_status',
    summary: `${JOB_STATUS_LABELS[status]}: ${job.title}`,
  });
}

/** Moves a job forward as its quote is sent or accepted, and leaves one that is further on. */
export async function advanceJob(w: Writer, id: string, status: 'Quoted' | 'Scheduled') {
  const job = await readStatus(w, id);
  if (JOB_STATUSES.indexOf(job.status) < JOB_STATUSES.indexOf(status)) {
    await setJobStatus(w, id, status);
  }
}
