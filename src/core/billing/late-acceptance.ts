import { firstLine } from '../base/text';
import type { Reader, Writer } from '../db/store';
import { readDocument, readDocumentHead, type Document } from './documents';
import { readBillingInvoice } from './sources';

/** Ids sort by time, and a correction is as old as what it corrects. */
async function readOriginalId(r: Reader, id: string): Promise<string> {
  const { correctsId } = await readDocumentHead(r, id);
  return correctsId ? readOriginalId(r, correctsId) : id;
}

function isSameWork(quote: Document, invoice: Document): boolean {
  const quoted = new Set(quote.lines.map((line) => firstLine(line.description)));
  return (
    invoice.totalCents === quote.totalCents ||
    invoice.lines.some((line) => quoted.has(firstLine(line.description)))
  );
}

/**
 * A job is often done and invoiced before anyone marks its quote accepted. If that invoice came
 * after the quote and repeats its total or one of its lines, it becomes the quote's invoice.
 */
export async function adoptJobInvoice(w: Writer, jobId: string, quoteId: string): Promise<void> {
  const { id } = (await readBillingInvoice(w, { jobId, quoteId: null })) ?? {};
  if (!id || (await readOriginalId(w, id)) < (await readOriginalId(w, quoteId))) return;
  if (!isSameWork(await readDocument(w, quoteId), await readDocument(w, id))) return;

  const correction = w.db.selectFrom('documents').select('id').where('correctsId', '=', id);
  await w.db
    .updateTable('invoiceSources')
    .set({ quoteId })
    .where('jobId', '=', jobId)
    .where((eb) => eb('invoiceId', '=', id).or('invoiceId', 'in', correction))
    .execute();
}
