import { insertMany } from '../db/insert-many';
import type { Reader, Writer } from '../db/store';
import { identify, NO_OWNER, type Owner } from '../timeline/owner';
import { allTags, ensureTag, type Tag } from './tags';

export function readTagsOf(r: Reader, owner: Owner): Promise<Tag[]> {
  const { column, id } = identify(owner);
  return allTags(r).innerJoin('tagLinks', 'tagId', 'tags.id').where(column, '=', id).execute();
}

/** Tags any number of records in one statement. None of the links may exist yet. */
export function linkTags(w: Writer, links: (Owner & { tagId: string })[]): Promise<void> {
  const rows = links.map((link) => ({ ...NO_OWNER, ...link }));
  return insertMany(w.db, 'tagLinks', rows);
}

/** Makes these labels the record's only tags, and adds the tags that are new. */
export async function setTags(w: Writer, owner: Owner, labels: readonly string[]): Promise<void> {
  const tagIds = new Set<string>();
  for (const label of labels) tagIds.add(await ensureTag(w, label));
  const { column, id } = identify(owner);
  await w.db.deleteFrom('tagLinks').where(column, '=', id).execute();
  await linkTags(
    w,
    [...tagIds].map((tagId) => ({ ...owner, tagId })),
  );
}

/** Gives a record the tags of another, on top of its own. */
export async function copyTags(w: Writer, from: Owner, to: Owner): Promise<void> {
  const source = identify(from);
  const target = identify(to);
  await w.db
    .insertInto('tagLinks')
    .columns(['tagId', target.column])
    .expression((eb) =>
      eb
        .selectFrom('tagLinks')
        .select(['tagId', eb.val(target.id).as('ownerId')])
        .where(source.column, '=', source.id),
    )
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

const MANY_LINKS = 500;

/** Few enough records have it that a list can gather and sort them all. */
export async function isRareTag(r: Reader, tagId: string): Promise<boolean> {
  const links = r.db.selectFrom('tagLinks').select('tagId').where('tagId', '=', tagId);
  return !(await links.limit(1).offset(MANY_LINKS).executeTakeFirst());
}

/** A subquery for the leads, customers or jobs that have a tag. */
export const taggedIds = (r: Reader, column: 'leadId' | 'customerId' | 'jobId', tagId: string) =>
  r.db.selectFrom('tagLinks').select(`${column} as id`).where('tagId', '=', tagId);
