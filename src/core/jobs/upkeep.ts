import type { Writer } from '../db/store';
import { removeFromIndex } from '../search/word-index';

/** What merging and deleting do to jobs. `records` decides when. */

export async function moveJobs(w: Writer, fromId: string, customerId: string): Promise<void> {
  await w.db.updateTable('jobs').set({ customerId }).where('customerId', '=', fromId).execute();
}

/** Everything under a job goes with it, by cascade. */
export async function removeJobs(w: Writer, by: 'id' | 'customerId', id: string): Promise<void> {
  const jobs = await w.db.deleteFrom('jobs').where(by, '=', id).returning('id').execute();
  for (const job of jobs) await removeFromIndex(w, job.id);
}
