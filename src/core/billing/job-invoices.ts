import { sumBy } from '../base/money';
import type { Reader, Writer } from '../db/store';
import { readJob } from '../jobs/jobs';
import { singleLine } from '../pricing/lines';
import { computeTotals } from '../pricing/totals';
import { readTaxRates } from '../settings/tax-rates';
import { documentSummaries } from './document-list';
import { saveDraft } from './drafts';
import { readStartingRateId } from './editing';
import { draftQuoteInvoice } from './quotes';
import { addSources, checkUnbilled, readAcceptedQuotes } from './sources';

export type JobBilling = Awaited<ReturnType<typeof readJobBilling>>;

/** A job's documents, and where its money stands. */
export async function readJobBilling(r: Reader, jobId: string) {
  const job = await readJob(r, jobId);
  const quotes = await readAcceptedQuotes(r, jobId);
  const sources = await r.db
    .selectFrom('invoiceSources')
    .selectAll()
    .where('jobId', '=', jobId)
    .execute();
  const invoiceIds = sources.map((source) => source.invoiceId);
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
  return {
    documents,
    quotedCents: sumBy(quotes, (quote) => quote.totalCents),
    billedCents: sumBy(own, (invoice) => invoice.totalCents - invoice.creditedCents),
    paidCents: sumBy(own, (invoice) => invoice.paidCents - invoice.refundedCents),
    unbilledCents: quotes.length ? sumBy(quotes, (quote) => quote.unbilledCents) : linesCents,
    /** An invoice that covers several jobs cannot say which of them has been paid for. */
    sharesAnInvoice: own.length < invoices.length,
  };
}

/** A draft invoice from the job's accepted quote or its lines, or the draft already begun. */
export async function draftJobInvoice(w: Writer, jobId: string): Promise<string> {
  const quote = (await readAcceptedQuotes(w, jobId)).find(({ isBilled }) => !isBilled);
  if (quote) return draftQuoteInvoice(w, quote.id);

  const source = { jobId, quoteId: null };
  await checkUnbilled(w, source);
  const { documents } = await readJobBilling(w, jobId);
  const started = documents.find(({ type, status }) => type === 'invoice' && status === 'Draft');
  if (started) return started.id;

  const { customerId, siteAddress, scheduledOn, pricesIncludeTax, title, lines } = await readJob(
    w,
    jobId,
  );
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
