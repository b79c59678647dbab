import { sumBy } from '../base/money';
import { refuse } from '../base/refusal';
import type { Reader, Writer } from '../db/store';
import { readJobHead } from '../jobs/job-rows';
import { setJobBilled } from '../jobs/jobs';
import { readDocumentHead, type DocumentHead } from './documents';

/** Keeps a quote or a job from being billed twice. */

export interface Source {
  jobId: string | null;
  quoteId: string | null;
}

type Claimant = Pick<DocumentHead, 'id' | 'customerId' | 'jobId' | 'sourceQuoteId'>;

export function readSources(r: Reader, invoiceId: string): Promise<Source[]> {
  return r.db
    .selectFrom('invoiceSources')
    .select(['jobId', 'quoteId'])
    .where('invoiceId', '=', invoiceId)
    .execute();
}

/** Notes what a draft invoice will bill. Nothing is claimed until it is issued. */
export async function addSources(w: Writer, invoiceId: string, sources: Source[]): Promise<void> {
  if (sources.length === 0) return;
  const rows = sources.map(({ jobId, quoteId }) => ({
    invoiceId,
    jobId,
    quoteId,
    live: 0 as const,
  }));
  await w.db.insertInto('invoiceSources').values(rows).execute();
}

/** The issued, unvoided invoice that bills this source, if there is one. */
export function readBillingInvoice(r: Reader, { jobId, quoteId }: Source) {
  const query = r.db
    .selectFrom('invoiceSources as source')
    .innerJoin('documents', 'documents.id', 'source.invoiceId')
    .select(['id', 'number'])
    .where('live', '=', 1);
  return quoteId
    ? query.where('quoteId', '=', quoteId).executeTakeFirst()
    : query.where('source.jobId', '=', jobId).where('quoteId', 'is', null).executeTakeFirst();
}

/** Draft invoices that will bill this quote, alone or among other jobs. */
export function readQuoteDrafts(r: Reader, quoteId: string) {
  const amongOthers = r.db
    .selectFrom('invoiceSources')
    .select('invoiceId')
    .where('quoteId', '=', quoteId);
  return r.db
    .selectFrom('documents')
    .select('id')
    .where((eb) => eb('sourceQuoteId', '=', quoteId).or('id', 'in', amongOthers))
    .where('status', '=', 'Draft')
    .execute();
}

export async function checkUnbilled(r: Reader, source: Source): Promise<void> {
  const invoice = await readBillingInvoice(r, source);
  if (source.quoteId) {
    const quote = await readDocumentHead(r, source.quoteId);
    if (invoice) refuse(`Quote ${quote.number} is already billed on ${invoice.number}.`);
    if (quote.status !== 'Accepted') {
      const standing = quote.status === 'Sent' ? 'unanswered' : quote.status.toLowerCase();
      const which = quote.number ? ` ${quote.number} is ${standing}.` : '';
      const advice =
        quote.status === 'Void' ? ' Delete any draft made from it, and start again.' : '';
      refuse(`Only an accepted quote can be invoiced.${which}${advice}`);
    }
  } else if (source.jobId) {
    if (invoice)
      refuse(`This job is already billed on ${invoice.number}. Quote any extra work.`, 'jobId');
    const [quote] = await readAcceptedQuotes(r, source.jobId);
    if (quote) refuse(`This job is billed through its accepted quote, ${quote.number}.`, 'jobId');
  }
}

async function checkSameParties(r: Reader, invoice: Claimant, sources: Source[]): Promise<void> {
  if (invoice.jobId && !sources.some(({ jobId }) => jobId === invoice.jobId))
    refuse('This invoice was drafted for another job.', 'jobId');
  const stranger = await r.db
    .selectFrom('invoiceSources')
    .innerJoin('jobs', 'id', 'jobId')
    .select('title')
    .where('invoiceId', '=', invoice.id)
    .where('customerId', '<>', invoice.customerId)
    .executeTakeFirst();
  if (stranger) refuse(`“${stranger.title}” is another customer’s job.`, 'customerId');
}

/** An invoice that `takesOver` from the one it corrects has the right to all that one billed. */
export async function claimSources(
  w: Writer,
  invoice: Claimant,
  { takesOver }: { takesOver: boolean },
): Promise<Source[]> {
  const sources = await readSources(w, invoice.id);
  const isInherited = takesOver && sources.length > 0;
  if (sources.length === 0) {
    if (!invoice.jobId && !invoice.sourceQuoteId) return [];
    sources.push({ jobId: invoice.jobId, quoteId: invoice.sourceQuoteId });
    await addSources(w, invoice.id, sources);
  } else {
    await checkSameParties(w, invoice, sources);
  }
  if (!isInherited) for (const source of sources) await checkUnbilled(w, source);
  await w.db
    .updateTable('invoiceSources')
    .set({ live: 1 })
    .where('invoiceId', '=', invoice.id)
    .execute();
  for (const { jobId } of sources) await refreshJobBilled(w, jobId);
  return sources;
}

export async function releaseSources(w: Writer, invoiceId: string): Promise<void> {
  const sources = await w.db
    .updateTable('invoiceSources')
    .set({ live: 0 })
    .where('invoiceId', '=', invoiceId)
    .returning('jobId')
    .execute();
  for (const { jobId } of sources) await refreshJobBilled(w, jobId);
}

/** A job's accepted quotes, each with what is left to bill on it. */
export async function readAcceptedQuotes(r: Reader, jobId: string) {
  const documents = await r.db
    .selectFrom('documents')
    .leftJoin('invoiceSources', (join) => join.onRef('quoteId', '=', 'id').on('live', '=', 1))
    .select(['id', 'number', 'kind', 'status', 'sourceQuoteId', 'totalCents', 'invoiceId'])
    .where('documents.jobId', '=', jobId)
    .orderBy('id')
    .execute();
  const liveStages = documents.filter(({ kind, status }) => kind === 'stage' && status !== 'Void');
  return documents
    .filter((document) => document.status === 'Accepted')
    .map(({ id, number, totalCents, invoiceId }) => {
      const stages = liveStages.filter((stage) => stage.sourceQuoteId === id);
      const unbilledCents = invoiceId ? 0 : totalCents - sumBy(stages, (stage) => stage.totalCents);
      const isStaged = stages.length > 0;
      const isBilled = invoiceId !== null || (isStaged && unbilledCents === 0);
      return { id, number, totalCents, unbilledCents, isStaged, isBilled };
    });
}

/** Call after anything that changes what is left to bill on a job. */
export async function refreshJobBilled(w: Writer, jobId: string | null): Promise<void> {
  if (!jobId) return;
  const quotes = await readAcceptedQuotes(w, jobId);
  const billed = quotes.length
    ? quotes.every((quote) => quote.isBilled)
    : Boolean(
        (await readBillingInvoice(w, { jobId, quoteId: null })) ??
        (await readJobHead(w, jobId)).billedElsewhere,
      );
  await setJobBilled(w, jobId, billed);
}
