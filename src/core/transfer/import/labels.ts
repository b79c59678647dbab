import type { Writer } from '../../db/store';
import { linkTags } from '../../tags/tag-links';
import { ensureTag, MAX_TAG_LENGTH } from '../../tags/tags';
import { asOwner, type RecordKind } from '../../timeline/owner';
import type { Fields } from './fields';
import type { Row } from './table';

// Google marks its own groups, which every contact is in.
const BUILT_IN = /^\* |^myContacts$|^starred$/;

export function tagsOf(fields: Fields, row: Row): string[] {
  const written = fields.value(row, 'tags', '\n');
  if (!written) return [];
  return written
    .split(fields.table.isOwnExport ? '\n' : / ::: |[,;|\n]/)
    .map((label) => label.trim().slice(0, MAX_TAG_LENGTH).trim())
    .filter((label) => label && !BUILT_IN.test(label));
}

export async function saveTags(
  w: Writer,
  kind: RecordKind,
  ids: string[],
  drafts: { tags: string[] }[],
) {
  const tagIds = new Map<string, string>();
  for (const label of new Set(drafts.flatMap(({ tags }) => tags)))
    tagIds.set(label, await ensureTag(w, label));
  const links = ids.flatMap((id, index) => {
    const distinct = new Set(drafts[index]?.tags.flatMap((label) => tagIds.get(label) ?? []));
    return [...distinct].map((tagId) => ({ tagId, ...asOwner({ kind, id }) }));
  });
  await linkTags(w, links);
}
