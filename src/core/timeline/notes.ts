import { object, string, type InferType } from 'yup';
import { found } from '../base/refusal';
import { LONG_TEXT, requiredText, validate } from '../base/validation';
import type { Reader, Writer } from '../db/store';
import { columnsFor, type ContactOwner } from './owner';
import { logActivity } from './timeline';

/** The entries that the user writes, and so may change. The app writes all the others. */
const NOTE_TYPES = ['note', 'call'] as const;

const noteSchema = object({
  type: string().oneOf(NOTE_TYPES).required(),
  summary: requiredText('Write a few words.', LONG_TEXT),
});

export type NoteInput = InferType<typeof noteSchema>;

export async function addNote(w: Writer, owner: ContactOwner, input: NoteInput): Promise<void> {
  await logActivity(w, { ...validate(noteSchema, input), ...(await columnsFor(w, owner)) });
}

export async function readNote(r: Reader, id: string) {
  const row = await r.db
    .selectFrom('activities')
    .select(['type', 'summary'])
    .where('id', '=', id)
    .where('type', 'in', NOTE_TYPES)
    .$castTo<NoteInput>()
    .executeTakeFirst();
  return found(row, 'note');
}

export async function editNote(w: Writer, id: string, input: NoteInput): Promise<void> {
  await readNote(w, id);
  await w.db
    .updateTable('activities')
    .set(validate(noteSchema, input))
    .where('id', '=', id)
    .execute();
}

export async function deleteNote(w: Writer, id: string): Promise<void> {
  await readNote(w, id);
  await w.db.deleteFrom('activities').where('id', '=', id).execute();
}
