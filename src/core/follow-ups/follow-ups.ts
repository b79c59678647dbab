import { boolean, mixed, object, type InferType } from 'yup';
import { optionalText, optionalTime, requiredDate, validate } from '../base/validation';
import type { Writer } from '../db/store';
import { columnsFor, NO_OWNER, type Owner } from '../timeline/owner';
import { logActivity, unlogFollowUp } from '../timeline/timeline';
import { readFollowUp } from './follow-up-list';
import type { Due } from './times';

const dueSchema = object({
  dueOn: requiredDate(),
  dueTime: optionalTime().required('Choose a time.'),
});

const followUpSchema = dueSchema.shape({
  owner: mixed<Owner>().required('Choose a lead, customer or job.'),
  note: optionalText(1000),
  done: boolean().default(false),
});

export type FollowUpInput = Partial<InferType<typeof followUpSchema>> & { id?: string };

/** Adds a follow-up, or changes the one that `input.id` names. */
export async function saveFollowUp(w: Writer, input: FollowUpInput): Promise<string> {
  const { owner, done, ...followUp } = validate(followUpSchema, input);
  const id = input.id ?? w.newId();
  const row = { ...followUp, ...NO_OWNER, ...(await columnsFor(w, owner)) };
  await w.db
    .insertInto('followUps')
    .values({ ...row, id })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
    .execute();
  await setFollowUpDone(w, id, done);
  return id;
}

export async function snoozeFollowUp(w: Writer, id: string, due: Due): Promise<void> {
  await w.db.updateTable('followUps').set(validate(dueSchema, due)).where('id', '=', id).execute();
}

/** Marking one done goes on the timeline, and reopening it takes that entry back. */
export async function setFollowUpDone(w: Writer, id: string, done: boolean): Promise<void> {
  const { doneAt, note, leadId, customerId, jobId, jobCustomerId } = await readFollowUp(w, id);
  if (done === (doneAt !== null)) return;
  await w.db
    .updateTable('followUps')
    .set({ doneAt: done ? w.now : null })
    .where('id', '=', id)
    .execute();
  if (!done) return unlogFollowUp(w, id);
  await logActivity(w, {
    leadId,
    customerId: customerId ?? jobCustomerId,
    jobId,
    followUpId: id,
    type: 'follow_up',
    summary: note ? `Followed up: ${note}` : 'Followed up',
  });
}

export async function deleteFollowUp(w: Writer, id: string): Promise<void> {
  await w.db.deleteFrom('followUps').where('id', '=', id).execute();
}
