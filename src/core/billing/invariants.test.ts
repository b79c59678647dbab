import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import { expect, test } from 'vitest';
import { line, openBook } from '../../../testing/book';
import { shiftDate } from '../base/calendar';
import { sumBy } from '../base/money';
import { Refusal } from '../base/refusal';
import { saveCustomer } from '../contacts/customers';
import { saveJob } from '../jobs/jobs';
import { setJobStatus } from '../jobs/status';
import { lineCents } from '../pricing/lines';
import { asPriced, grossOf, hasNegative, remainderOf, taxOf } from '../pricing/rate-totals';
import { mergeContacts } from '../records/merge';
import { readReport } from '../reports/reports';
import { readTaxEntries } from '../reports/tax-entries';
import { readNumbering, saveNumbering } from '../settings/numbering';
import { saveProfile } from '../settings/profile';
import { adjustInvoice, undoAdjustment } from './adjustments';
import { draftChosenJobs } from './combined-invoices';
import { correctDocument, duplicateDocument } from './copies';
import { issueCreditNote, readCreditable } from './credit-notes';
import { readOwed } from './document-list';
import { readDocument } from './documents';
import { deleteDraft, saveDraft, toDraft } from './drafts';
import { readDraftToEdit } from './editing';
import { amendDocument, issueDocument, saveAndIssue } from './issuing';
import { draftJobInvoice } from './job-invoices';
import { addOpeningBalance } from './opening-balances';
import { deletePayment, recordLumpSum, recordPayment } from './payments';
import {
  acceptQuote,
  convertQuote,
  createJobForQuote,
  declineQuote,
  draftQuoteInvoice,
  reopenQuote,
  saveAndAccept,
} from './quotes';
import { removeTaxRate, saveTaxRate } from './rate-changes';
import { issueReceipt } from './receipts';
import { billStage } from './stages';
import { readStatement } from './statements';
import { readJobsToInvoice } from './to-invoice';
import { voidDocument } from './voiding';

const SEQUENCES = Number(process.env.SEQUENCES ?? 60);
const SEED = Number(process.env.SEED ?? 1);
const ALL_TIME = { from: '2026-01-01', to: '2035-12-31' };

/** Turns one step's random numbers into choices among the rows that exist. */
function chooser(numbers, rows, today) {
  let used = 0;
  const below = (limit) => numbers[used++ % numbers.length] % Math.max(1, limit);
  const one = (items) => {
    if (items.length === 0) throw new Refusal('Nothing to act on');
    return items[below(items.length)];
  };
  const document = (matches) => one(rows.documents.filter(matches));
  const lines = () =>
    Array.from({ length: 1 + below(3) }, () =>
      line(
        below(one([30, 50_000])),
        one([...rows.taxRates.map(({ id }) => id), null]),
        one([1, 2, 0.5, 4.1, 0.333]),
      ),
    );
  const customer = () => one(rows.customers.filter(({ archived }) => !archived)).id;
  return {
    below,
    one,
    document,
    lines,
    customer,
    row: (table) => one(rows[table]),
    withStatus: (...statuses) => document(({ status }) => statuses.includes(status)).id,
    /** All of it, some of it, or a cent too much. */
    upTo: (cents) => one([cents, cents, 1 + below(cents), 1 + below(cents), cents + 1]),
    date: () => shiftDate(today, { days: -one([0, 0, 3, 45]) }),
    parts: () =>
      ['GST', 'PST']
        .slice(0, 1 + below(2))
        .map((name) => ({ name, ppm: one([0, 50_000, 99_750, 200_000]) })),
    contents: (type) => ({
      type,
      customerId: customer(),
      lines: lines(),
      discount: one([
        { kind: 'amount', value: below(20) },
        { kind: 'percent', value: below(400_000) },
      ]),
    }),
  };
}

const ACTIONS = {
  draft: (w, c) => saveDraft(w, c.contents(c.one(['quote', 'invoice']))),
  edit: async (w, c) =>
    saveDraft(w, { ...toDraft(await readDocument(w, c.withStatus('Draft'))), lines: c.lines() }),
  deleteDraft: (w, c) => deleteDraft(w, c.withStatus('Draft')),
  issue: (w, c) => issueDocument(w, c.withStatus('Draft')),
  invoice: (w, c) =>
    saveAndIssue(w, { ...c.contents('invoice'), issueDate: shiftDate(c.date(), { days: 2 }) }),
  acceptedQuote: (w, c) => saveAndAccept(w, c.contents('quote')),
  async quoteJob(w, c) {
    const { draft } = await readDraftToEdit(w, {
      id: w.newId(),
      type: 'quote',
      jobId: c.row('jobs').id,
    });
    return c.one([saveAndIssue, saveAndAccept])(w, { ...draft, lines: c.lines() });
  },
  async invoiceTogether(w, c) {
    const { id, customerId } = c.row('jobs');
    await setJobStatus(w, id, 'Completed');
    const jobs = await readJobsToInvoice(w, { customerIds: [customerId] });
    const drafts = await draftChosenJobs(
      w,
      customerId,
      jobs.map((job) => job.id),
    );
    for (const draftId of drafts.slice(c.below(2))) await issueDocument(w, draftId);
  },
  answer: (w, c) =>
    c.one([acceptQuote, declineQuote, reopenQuote])(
      w,
      c.document(({ type }) => type === 'quote').id,
    ),
  stage: (w, c) =>
    billStage(w, {
      quoteId: c.withStatus('Accepted'),
      description: 'Stage',
      kind: 'percent',
      value: c.one([250_000, 333_333, 500_000]),
    }),
  deposit(w, c) {
    const quote = c.document(({ status }) => status === 'Accepted');
    return billStage(w, {
      quoteId: quote.id,
      description: 'Deposit',
      kind: 'amount',
      value: c.below(quote.totalCents),
    });
  },
  convert: (w, c) =>
    c.one([convertQuote, convertQuote, draftQuoteInvoice])(w, c.withStatus('Accepted')),
  jobForQuote: (w, c) => createJobForQuote(w, c.withStatus('Accepted')),
  job: (w, c) =>
    saveJob(w, { customerId: c.customer(), title: 'Job', status: 'Completed', lines: c.lines() }),
  invoiceJob: async (w, c) => issueDocument(w, await draftJobInvoice(w, c.row('jobs').id)),
  pay(w, c) {
    const invoice = c.document((row) => row.balanceCents + row.writtenOffCents > 0);
    return recordPayment(w, {
      invoiceId: invoice.id,
      amountCents: c.upTo(invoice.balanceCents + invoice.writtenOffCents),
      date: c.date(),
      method: 'cash',
    });
  },
  lumpSum(w, c) {
    const { customerId, balanceCents } = c.document((row) => row.balanceCents > 0);
    return recordLumpSum(w, {
      customerId,
      amountCents: c.upTo(balanceCents),
      date: c.date(),
      method: 'bank',
    });
  },
  receipt: (w, c) => issueReceipt(w, c.row('payments').id),
  deletePayment: (w, c) => deletePayment(w, c.row('payments').id),
  async credit(w, c) {
    const invoiceId = c.withStatus(...c.one([['Paid'], ['Unpaid', 'PartPaid', 'Paid']]));
    const { lines } = await readCreditable(w, invoiceId);
    return issueCreditNote(w, {
      invoiceId,
      lineCents: lines.map(({ leftCents }) => c.one([leftCents, c.below(leftCents)])),
    });
  },
  refund(w, c) {
    const { id, balanceCents } = c.document((row) => row.balanceCents < 0);
    return adjustInvoice(w, {
      invoiceId: id,
      kind: 'refund',
      amountCents: c.upTo(-balanceCents),
      date: c.date(),
    });
  },
  writeOff(w, c) {
    const { id, balanceCents } = c.document((row) => row.balanceCents > 0);
    return adjustInvoice(w, {
      invoiceId: id,
      kind: 'writeOff',
      amountCents: c.upTo(balanceCents),
      date: c.date(),
    });
  },
  undo: (w, c) => undoAdjustment(w, c.row('adjustments').id),
  void: (w, c) => voidDocument(w, c.row('documents').id),
  correct: async (w, c) => issueDocument(w, await correctDocument(w, c.row('documents').id)),
  copy: (w, c) => c.one([duplicateDocument, correctDocument])(w, c.row('documents').id),
  amend: (w, c) =>
    amendDocument(w, { id: c.row('documents').id, notes: 'Note', dueDate: c.date() }),
  opening: (w, c) =>
    addOpeningBalance(w, { customerId: c.customer(), amountCents: c.below(9000), date: c.date() }),
  merge: (w, c) =>
    mergeContacts(
      w,
      { kind: 'customer', id: c.customer() },
      { kind: 'customer', id: c.customer() },
    ),
  rename: (w, c) => saveCustomer(w, { id: c.customer(), name: `Name ${c.below(99)}` }),
  profile: (w, c) =>
    saveProfile(w, {
      name: `Firm ${c.below(99)}`,
      pricesIncludeTax: c.one([true, false]),
      logoPath: `files/${c.below(9)}.png`,
    }),
  rate: (w, c) =>
    c.below(5)
      ? saveTaxRate(w, { id: c.row('taxRates').id, parts: c.parts() })
      : removeTaxRate(w, c.row('taxRates').id),
  async renumber(w, c) {
    const series = { prefix: c.one(['INV-', 'Q-', '']), next: 1 + c.below(9) };
    return saveNumbering(w, {
      numbering: {
        ...(await readNumbering(w)),
        [c.one(['quote', 'invoice', 'creditNote'])]: series,
      },
    });
  },
};

async function readRows(r) {
  const rows = {};
  for (const table of ['documents', 'customers', 'payments', 'adjustments', 'jobs', 'taxRates']) {
    rows[table] = await r.db.selectFrom(table).selectAll().orderBy('id').execute();
  }
  const lines = await r.db.selectFrom('documentLines').selectAll().execute();
  for (const document of rows.documents) {
    document.byRate = JSON.parse(document.byRate);
    document.lines = lines.filter(({ documentId }) => documentId === document.id);
  }
  return { ...rows, taxRates: rows.taxRates.filter(({ retired }) => !retired) };
}

const reportTotal = async (r, kind, period = ALL_TIME) =>
  sumBy((await readReport(r, kind, period)).rows, (row) => row.figures[0].cents);
const isLive = ({ status }) => status !== 'Draft' && status !== 'Void';

async function checkBalances(r, { documents, customers }) {
  const owed = (await readOwed(r)).cents;
  assert.equal(await reportTotal(r, 'debt'), owed);
  let closing = 0;
  for (const { id } of customers) {
    const statement = await readStatement(r, id, ALL_TIME);
    assert.equal(statement.openingCents, 0);
    closing += statement.closingCents;
  }
  assert.equal(closing, owed + sumBy(documents, ({ balanceCents }) => Math.min(balanceCents, 0)));
}

function checkPieces({ documents }) {
  for (const whole of documents) {
    const { byRate, subtotalCents, discountCents, pricesIncludeTax } = whole;
    const deducted = JSON.parse(whole.deductions).flatMap((stage) => stage.byRate);
    assert.equal(sumBy(whole.lines, lineCents), subtotalCents);
    assert.equal(
      asPriced([...byRate, ...deducted], pricesIncludeTax),
      subtotalCents - discountCents,
    );
    assert.equal(grossOf(byRate), whole.totalCents);

    const pieces = documents.filter(
      (row) => isLive(row) && (row.sourceQuoteId ?? row.creditedInvoiceId) === whole.id,
    );
    const final = pieces.find(({ type, kind }) => type === 'invoice' && kind === 'standard');
    const priced = ({ lines }) =>
      JSON.stringify(lines.map((each) => ({ ...each, documentId: null })));
    if (final && priced(final) !== priced(whole)) continue;
    const left = remainderOf(
      byRate,
      pieces.flatMap((piece) => piece.byRate),
    );
    assert(!hasNegative(left), 'stages or credits exceed their document');
    if (final) assert.equal(grossOf(left), 0);
  }
}

async function checkTax(r, { documents }) {
  const sign = { invoice: 1, creditNote: -1, quote: 0, receipt: 0 };
  const live = documents.filter((row) => isLive(row) && row.number);
  assert.equal(
    await reportTotal(r, 'taxInvoiced'),
    sumBy(live, (row) => sign[row.type] * row.taxCents),
  );

  const paid = await readTaxEntries(r, ALL_TIME, 'payment');
  for (const invoice of live.filter(({ type }) => type === 'invoice')) {
    const share = paid
      .filter(({ documentId }) => documentId === invoice.id)
      .flatMap((entry) => entry.byRate);
    assert.equal(grossOf(share), invoice.paidCents - invoice.refundedCents);
    if (invoice.balanceCents !== 0 || invoice.writtenOffCents !== 0) continue;
    const credits = live.filter((row) => row.creditedInvoiceId === invoice.id);
    assert.equal(taxOf(share), invoice.taxCents - sumBy(credits, (credit) => credit.taxCents));
    const accounted = [...share, ...credits.flatMap((credit) => credit.byRate)];
    assert(!hasNegative(remainderOf(invoice.byRate, accounted)), 'paid under the wrong tax');
  }
}

function checkFrozen({ documents }, seen) {
  const numbers = documents.flatMap(({ number }) => number ?? []);
  assert.equal(new Set(numbers).size, numbers.length);
  const issued = documents.filter(({ status }) => status !== 'Draft');
  for (const { id, number, issueDate, totalCents, byRate, lines, letterhead, logoPath } of issued) {
    const figures = JSON.stringify([
      number,
      issueDate,
      totalCents,
      byRate,
      lines,
      letterhead,
      logoPath,
    ]);
    assert.equal(figures, seen.get(id) ?? figures);
    seen.set(id, figures);
  }
  assert.equal(seen.size, issued.length);
}

const step = fc.noBias(
  fc.record({
    action: fc.constantFrom(
      ...Object.keys(ACTIONS),
      'invoice',
      'acceptedQuote',
      'stage',
      'pay',
      'credit',
      'refund',
    ),
    daysLater: fc.constantFrom(0, 0, 1, 20),
    numbers: fc.noShrink(fc.array(fc.nat(), { minLength: 23, maxLength: 23 })),
  }),
);

test('the books balance after every step of any sequence', { timeout: 0 }, async () => {
  const succeeded = new Set();
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 40, maxLength: 40 }), async (steps) => {
      const book = await openBook();
      for (const name of ['A', 'B', 'C']) await book.customer(name);
      await book.write(saveTaxRate, {
        parts: [
          { name: 'GST', ppm: 50_000 },
          { name: 'QST', ppm: 99_750 },
        ],
      });
      const seen = new Map();
      let rows = await book.read(readRows);
      let today = '2027-03-10';

      for (const { action, daysLater, numbers } of steps) {
        today = shiftDate(today, { days: daysLater });
        book.device.setClock(`${today}T09:00`);
        try {
          await book.write(ACTIONS[action], chooser(numbers, rows, today));
          succeeded.add(action);
        } catch (error) {
          if (!(error instanceof Refusal)) throw error;
        }
        rows = await book.read(readRows);
        await book.read(checkBalances, rows);
        await book.read(checkTax, rows);
        checkPieces(rows);
        checkFrozen(rows, seen);
      }
      await book.close();
    }),
    { seed: SEED, numRuns: SEQUENCES, endOnFailure: true },
  );
  expect([...succeeded].sort()).toEqual(Object.keys(ACTIONS).sort());
});
