import { sumBy } from '../base/money';
import type { Reader } from '../db/store';
import { documentSummaries } from './document-list';
import { readDocument } from './documents';
import { readAddressee } from './sealing';
import { readSources } from './sources';

export type DocumentView = Awaited<ReturnType<typeof readDocumentView>>;

const present = (ids: (string | null)[]) => ids.filter((id) => id !== null);

/** A document with everything that its screen links to. */
export async function readDocumentView(r: Reader, id: string) {
  const document = await readDocument(r, id);
  const sources = await readSources(r, id);
  const cited = present([
    document.sourceQuoteId,
    document.creditedInvoiceId,
    document.correctsId,
    ...sources.map((source) => source.quoteId),
  ]);
  const billing = r.db.selectFrom('invoiceSources').select('invoiceId').where('quoteId', '=', id);
  const receipted = r.db
    .selectFrom('allocations')
    .select('invoiceId')
    .where('paymentId', '=', document.paymentId);
  const related = await documentSummaries(r)
    .where((eb) =>
      eb.or([
        // An empty list would make SQLite scan the table for the whole OR.
        eb('id', 'in', ['', ...cited]),
        eb('id', 'in', billing.unionAll(receipted)),
        eb('sourceQuoteId', '=', id),
        eb('creditedInvoiceId', '=', id),
        eb('correctsId', '=', id),
      ]),
    )
    .orderBy('createdAt')
    .orderBy('id')
    .execute();

  const jobIds = present([document.jobId, ...sources.map((source) => source.jobId)]);
  const invoices = related.filter(({ type, status }) => type === 'invoice' && status !== 'Void');
  const stages = invoices.filter((invoice) => invoice.kind === 'stage');
  return {
    ...document,
    related,
    addressee: await readAddressee(r, document),
    jobs: await r.db
      .selectFrom('jobs')
      .select(['id', 'title', 'scheduledOn'])
      .where('id', 'in', jobIds)
      .execute(),
    payments: await r.db
      .selectFrom('allocations')
      .innerJoin('payments', 'payments.id', 'allocations.paymentId')
      .leftJoin('documents as receipt', 'receipt.paymentId', 'payments.id')
      .select([
        'payments.id',
        'date',
        'method',
        'reference',
        'allocations.amountCents',
        'receipt.id as receiptId',
      ])
      .where('invoiceId', '=', id)
      .orderBy('payments.id')
      .execute(),
    adjustments: await r.db
      .selectFrom('adjustments')
      .selectAll()
      .where('invoiceId', '=', id)
      .orderBy('id')
      .execute(),
    /** For a quote: its final invoice, draft or issued, and what its stages have billed. */
    finalInvoice: invoices.find((invoice) => invoice.kind === 'standard') ?? null,
    stagedCents: sumBy(stages, (stage) => stage.totalCents),
  };
}
