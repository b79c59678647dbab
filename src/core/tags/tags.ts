import { object, string, type InferType } from 'yup';
import { foldCase } from '../base/fold-case';
import { found, refuse } from '../base/refusal';
import { requiredText, validate } from '../base/validation';
import type { Reader, Writer } from '../db/store';
import { TAG_COLORS, type TagColor } from '../db/tables/history';

export const MAX_TAG_LENGTH = 30;

const tagSchema = object({
  label: requiredText('Enter a name for the tag.', MAX_TAG_LENGTH),
  color: string().oneOf(TAG_COLORS, 'Choose a colour.'),
});

export type TagInput = InferType<typeof tagSchema> & { id?: string };

export interface Tag {
  id: string;
  label: string;
  color: TagColor;
}

export const validTag = (input: TagInput) => validate(tagSchema, input);

export const allTags = (r: Reader) =>
  r.db.selectFrom('tags').select(['tags.id', 'label', 'color']).orderBy('labelKey');

export const listTags = (r: Reader): Promise<Tag[]> => allTags(r).execute();

export async function readTag(r: Reader, id: string): Promise<Tag> {
  return found(await allTags(r).where('id', '=', id).executeTakeFirst(), 'tag');
}

const tagCalled = (r: Reader, label: string) =>
  allTags(r).where('labelKey', '=', foldCase(label)).executeTakeFirst();

async function nextColor(r: Reader): Promise<TagColor> {
  const { count } = await r.db
    .selectFrom('tags')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
  return TAG_COLORS[count % TAG_COLORS.length] ?? 'grey';
}

/** Adds a tag, or changes the one that `input.id` names. Without a colour it takes the next. */
export async function saveTag(w: Writer, input: TagInput): Promise<string> {
  const { label, color = await nextColor(w) } = validTag(input);
  const namesake = await tagCalled(w, label);
  if (namesake && namesake.id !== input.id) refuse('There is already a tag by this name.', 'label');
  const id = input.id ?? w.newId();
  const row = { label, labelKey: foldCase(label), color };
  await w.db
    .insertInto('tags')
    .values({ ...row, id })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
    .execute();
  return id;
}

/** The id of the tag with this label in any case, which is added if there is none. */
export async function ensureTag(w: Writer, label: string): Promise<string> {
  return (await tagCalled(w, label))?.id ?? saveTag(w, { label });
}

/** The records that had the tag only lose it. */
export async function deleteTag(w: Writer, id: string): Promise<void> {
  await w.db.deleteFrom('tags').where('id', '=', id).execute();
}
