import type { Timestamp } from '../base/calendar';
import { sumBy } from '../base/money';
import { refuse } from '../base/refusal';
import type { Reader, Writer } from '../db/store';
import { readJob } from '../jobs/jobs';
import { readRecordedWork } from '../jobs/work-reports';
import { singleLine } from '../pricing/lines';
import { computeTotals } from '../pricing/totals';
import { readTaxRates } from '../settings/tax-rates';
import { documentSummaries } from './document-list';
import { readDocument } from './documents';
import { saveDraft, toDraft } from './drafts';
import { readStartingRateId } from './editing';
import { draftQuoteInvoice } from './quotes';
import { readRecordedLines, type RecordedChoice } from './recorded-lines';
import { addSources, checkUnbilled, readAcceptedQuotes } from './sources';
import { readDraftId } from './to-invoice';

/** A job's documents, and where its money stands. */
export async function readJobBilling(r: Reader, jobId: string) {
  const job = await readJob(r, jobId);
  const quotes = await readAcceptedQuotes(r, jobId);
  const invoiceIds = r.db
    .selectFrom('invoiceSources')
    .select('invoiceId')
    .where('jobId', '=', jobId);
  const documents = await documentSummaries(r)
    .select('jobId')
    .where((eb) => eb('jobId', '=', jobId).or('documents.id', 'in', invoiceIds))
    .orderBy('documents.id', 'desc')
    .execute();
  const invoices = documents.filter(
    ({ type, status }) => type === 'invoice' && status !== 'Draft' && status !== 'Void',
  );
  const own = invoices.filter((invoice) => invoice.jobId === jobId);
  const linesCents = job.billed ? 0 : computeTotals(job, await readTaxRates(r)).totalCents;
  const leftCents = quotes.length ? sumBy(quotes, (quote) => quote.unbilledCents) : linesCents;
  const draft = documents.find(({ type, status }) => type === 'invoice' && status === 'Draft');
  return {
    documents,
    /** The document that now sets the price, so that editing the job's own lines will not. */
    pricedBy: draft ?? quotes[0] ?? invoices[0] ?? null,
    quotedCents: sumBy(quotes, (quote) => quote.totalCents),
    billedCents: sumBy(own, (invoice) => invoice.totalCents - invoice.creditedCents),
    isCredited: own.some((invoice) => invoice.creditedCents > 0),
    paidCents: sumBy(own, (invoice) => invoice.paidCents - invoice.refundedCents),
    unbilledCents: job.noCharge || job.status === 'Cancelled' ? 0 : leftCents,
    /** An invoice that covers several jobs cannot say which of them has been paid for. */
    sharesAnInvoice: own.length < invoices.length,
  };
}

/** A draft invoice from the job's accepted quote or its lines, or the draft already begun. */
export async function draftJobInvoice(w: Writer, jobId: string): Promise<string> {
  const job = await readJob(w, jobId);
  if (job.noCharge) refuse('This job is marked “No charge”.');
  const quote = (await readAcceptedQuotes(w, jobId)).find(({ isBilled }) => !isBilled);
  if (quote) return draftQuoteInvoice(w, quote.id);

  const source = { jobId, quoteId: null };
  await checkUnbilled(w, source);
  const started = await readDraftId(w, jobId);
  if (started) return started;

  const { customerId, siteAddress, scheduledOn, pricesIncludeTax, title, lines } = job;
  const id = await saveDraft(w, {
    type: 'invoice',
    customerId,
    jobId,
    siteAddress,
    supplyDate: scheduledOn,
    pricesIncludeTax,
    lines: lines.length ? lines : [singleLine(title, 0, await readStartingRateId(w, customerId))],
  });
  await addSources(w, id, [source]);
  return id;
}

/** The time and materials to offer for a job's first invoice. Null with none, or once it is begun. */
export async function readWorkToOffer(r: Reader, jobId: string, now?: Timestamp) {
  const work = await readRecordedWork(r, jobId, now);
  const hasWork = work.minutes > 0 || work.materials.length > 0;
  if (!hasWork || (await readDraftId(r, jobId))) return null;
  const invoiced = await r.db
    .selectFrom('invoiceSources')
    .select('invoiceId')
    .where('jobId', '=', jobId)
    .where('live', '=', 1)
    .executeTakeFirst();
  return invoiced ? null : work;
}

/** Like `draftJobInvoice`, with the chosen recorded work as further lines of a new draft. */
export async function draftJobInvoiceWith(w: Writer, jobId: string, choice: RecordedChoice) {
  const work = await readWorkToOffer(w, jobId, w.now);
  const id = await draftJobInvoice(w, jobId);
  if (!work) return id;
  const draft = toDraft(await readDocument(w, id));
  const recorded = await readRecordedLines(w, work, choice, draft);
  return saveDraft(w, { ...draft, lines: [...draft.lines, ...recorded] });
}
