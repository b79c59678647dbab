import type { Insertable, Updateable } from 'kysely';
import { found } from '../base/refusal';
import { fromJson, toFlag, toJson } from '../db/columns';
import { insertMany } from '../db/insert-many';
import type { Schema } from '../db/schema';
import type { Reader, Writer } from '../db/store';
import type { Deduction, DocumentType } from '../db/tables/billing';
import type { ActivityType } from '../db/tables/history';
import type { Line } from '../db/tables/pricing';
import { LINE_COLUMNS } from '../pricing/lines';
import type { Discount, Totals } from '../pricing/totals';
import { logActivity } from '../timeline/timeline';
import { documentName } from './wording';

export type Document = Awaited<ReturnType<typeof readDocument>>;
export type DocumentHead = Awaited<ReturnType<typeof readDocumentHead>>;
export type Figures = Totals & { deductions: Deduction[] };
export type DocumentChanges = Updateable<Schema['documents']>;

/** The stored row, for rules that need neither the lines nor the JSON columns. */
export async function readDocumentHead(r: Reader, id: string) {
  const row = await r.db
    .selectFrom('documents')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  return found(row, 'document');
}

export async function readDocument(r: Reader, id: string) {
  const { discountPpm, ...head } = await readDocumentHead(r, id);
  const lines: Line[] = await r.db
    .selectFrom('documentLines')
    .select(LINE_COLUMNS)
    .where('documentId', '=', id)
    .orderBy('position')
    .execute();
  const discount: Discount =
    discountPpm === null
      ? { kind: 'amount', value: head.discountCents }
      : { kind: 'percent', value: discountPpm };
  return {
    ...head,
    lines,
    discount,
    pricesIncludeTax: Boolean(head.pricesIncludeTax),
    byRate: fromJson(head.byRate),
    deductions: fromJson(head.deductions),
    letterhead: head.letterhead && fromJson(head.letterhead),
    receiptDetails: head.receiptDetails && fromJson(head.receiptDetails),
    signature: head.signature && fromJson(head.signature),
  };
}

function figureColumns(figures: Figures) {
  const { subtotalCents, discountCents, taxCents, totalCents } = figures;
  const json = { byRate: toJson(figures.byRate), deductions: toJson(figures.deductions) };
  return { subtotalCents, discountCents, taxCents, totalCents, ...json };
}

export type UnissuedDocument = Partial<
  Omit<Insertable<Schema['documents']>, 'pricesIncludeTax'>
> & {
  id: string;
  type: DocumentType;
  pricesIncludeTax: boolean;
  lines: (Line & { creditedPosition?: number })[];
  figures: Figures;
};

/** Stores a draft and its lines, over its earlier state if it has one. */
export async function putDraft(w: Writer, { id, lines, figures, ...fields }: UnissuedDocument) {
  const row = {
    issueDate: w.today,
    ...fields,
    ...figureColumns(figures),
    pricesIncludeTax: toFlag(fields.pricesIncludeTax),
  };
  await w.db
    .insertInto('documents')
    .values({ ...row, id, status: 'Draft', createdAt: w.now })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
    .execute();
  await w.db.deleteFrom('documentLines').where('documentId', '=', id).execute();
  await insertMany(
    w.db,
    'documentLines',
    lines.map((line, position) => ({ ...line, documentId: id, position })),
  );
}

export async function updateDocument(w: Writer, id: string, changes: DocumentChanges) {
  await w.db.updateTable('documents').set(changes).where('id', '=', id).execute();
}

/** Logs "Invoice INV-0001 issued" and the like. */
export function logDocument(
  w: Writer,
  document: Pick<
    DocumentHead,
    'id' | 'type' | 'kind' | 'number' | 'customerId' | 'leadId' | 'jobId'
  >,
  happening: string,
  { amountCents, type = 'doc_issued' }: { amountCents?: number; type?: ActivityType } = {},
): Promise<void> {
  const { id, customerId, leadId, jobId } = document;
  const summary = `${documentName(document)} ${happening}`;
  return logActivity(w, { customerId, leadId, jobId, documentId: id, type, summary, amountCents });
}
