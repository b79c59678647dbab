import { found } from '../base/refusal';
import { insertMany } from '../db/insert-many';
import { page } from '../db/paging';
import type { Reader, Writer } from '../db/store';
import { columnsFor, identify, type Owner } from '../timeline/owner';
import type { StoredFile } from './stored-files';

export type Attachment = Awaited<ReturnType<typeof listAttachments>>[number];

export async function attachFiles(
  w: Writer,
  owner: Owner,
  files: readonly StoredFile[],
): Promise<void> {
  const columns = await columnsFor(w, owner);
  const rows = files.map((file) => ({ ...file, ...columns, id: w.newId(), createdAt: w.now }));
  await insertMany(w.db, 'attachments', rows);
}

/** Gives the row, for Undo. The file stays until a later start finds nothing referring to it. */
export async function deleteAttachment(w: Writer, id: string): Promise<Attachment> {
  const deleted = w.db.deleteFrom('attachments').where('id', '=', id).returningAll();
  return found(await deleted.executeTakeFirst(), 'attachment');
}

export async function restoreAttachment(w: Writer, attachment: Attachment): Promise<void> {
  await w.db.insertInto('attachments').values(attachment).execute();
}

export function listAttachments(r: Reader, owner: Owner, after?: object) {
  const { column, id } = identify(owner);
  const query = r.db.selectFrom('attachments').selectAll().where(column, '=', id);
  return page(query, ['id'], 'desc', after);
}
