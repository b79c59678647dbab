import * as fc from 'fast-check';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { line, openBook } from '../../../testing/book';
import { monthly, weekly } from '../../../testing/jobs';
import { shiftDate } from '../base/calendar';
import { Refusal, refuse } from '../base/refusal';
import { draftChosenJobs } from '../billing/combined-invoices';
import { correctDocument, duplicateDocument } from '../billing/copies';
import { readDocumentView } from '../billing/document-view';
import { deleteDraft, saveDraft } from '../billing/drafts';
import { readDraftToEdit } from '../billing/editing';
import { issueDocument, saveAndIssue } from '../billing/issuing';
import { draftJobInvoice } from '../billing/job-invoices';
import { convertLead } from '../billing/lead-conversion';
import { acceptQuote, convertQuote, createJobForQuote, declineQuote } from '../billing/quotes';
import { readJobsToInvoice } from '../billing/to-invoice';
import { voidDocument } from '../billing/voiding';
import { saveCustomer } from '../contacts/customers';
import { saveLead } from '../contacts/leads';
import { saveFollowUp } from '../follow-ups/follow-ups';
import { endSeries, skipVisit } from '../jobs/cancelling';
import { readJobToEdit } from '../jobs/job-form';
import { readJobView } from '../jobs/job-view';
import { saveJob } from '../jobs/jobs';
import { setJobStatus } from '../jobs/status';
import { asOwner } from '../timeline/owner';
import { setArchived } from './archive';
import { deleteRecord } from './deletion';
import { mergeContacts } from './merge';

/** Mixes the commands of every feature. Each must work or refuse, and leave the records whole. */

const SEQUENCES = Number(process.env.SEQUENCES ?? 25);
const SEED = Number(process.env.SEED ?? 1);
const LINES = [line(5000)];

const idsOf = async (r, rows) =>
  (await sql.raw(`select id from ${rows} order by 1`).execute(r.db)).rows.map(({ id }) => id);

function chooser(w, numbers) {
  let used = 0;
  const one = (items) =>
    items.length
      ? items[numbers[used++ % numbers.length] % items.length]
      : refuse('There are none');
  const id = async (rows) => one(await idsOf(w, rows));
  async function record(...kinds) {
    const kind = one(kinds);
    return { kind, id: await id(`${kind}s`) };
  }
  return {
    one,
    id,
    contact: () => record('lead', 'customer'),
    owner: async () => asOwner(await record('lead', 'customer', 'job', 'job')),
    document: (status) => id(`documents where status = '${status}'`),
    visit: async () => ({ jobId: await id('jobs'), visitNumber: one([undefined, 2, 3, 4]) }),
    date: () => shiftDate(w.today, { days: one([-9, 0, 1, 21]) }),
    rule: () => one([weekly(), weekly(2, '2027-04-30'), monthly(), { freq: null }]),
  };
}

const ACTIONS = {
  lead: (w) => saveLead(w, { name: 'Lee', phone: '555 0101' }),
  customer: (w) => saveCustomer(w, { name: 'Dana' }),
  convertLead: async (w, c) =>
    convertLead(w, await c.id('leads'), c.one([undefined, await c.id('customers')])),
  merge: async (w, c) => mergeContacts(w, await c.contact(), await c.contact()),
  archive: async (w, c) => setArchived(w, await c.owner(), c.one([true, false, false])),
  delete: async (w, c) => deleteRecord(w, await c.owner()),
  followUp: async (w, c) =>
    saveFollowUp(w, { owner: await c.owner(), dueOn: c.date(), dueTime: '09:00', done: true }),
  job: async (w, c) =>
    saveJob(w, {
      customerId: await c.id('customers'),
      title: 'Job',
      lines: LINES,
      scheduledOn: c.date(),
      recurrence: c.rule(),
      status: c.one(['Scheduled', 'Completed']),
    }),
  editJob: async (w, c) =>
    saveJob(w, {
      ...(await readJobToEdit(w, { id: await c.id('jobs') })),
      ...c.one([
        { customerId: await c.id('customers') },
        { recurrence: c.rule() },
        { scheduledOn: c.one([c.date(), null]), moves: c.one(['thisVisit', 'thisAndLater']) },
      ]),
    }),
  status: async (w, c) => setJobStatus(w, await c.id('jobs'), c.one(['Completed', 'Scheduled'])),
  cancel: async (w, c) => c.one([skipVisit, endSeries])(w, await c.visit()),
  async write(w, c) {
    const owner = await c.owner();
    const type = owner.leadId ? 'quote' : c.one(['quote', 'quote', 'invoice']);
    const { draft } = await readDraftToEdit(w, { id: w.newId(), type, ...owner });
    return c.one([saveDraft, saveAndIssue])(w, { ...draft, lines: LINES });
  },
  draftJob: async (w, c) => draftJobInvoice(w, await c.id('jobs')),
  async draftJobs(w, c) {
    const waiting = (await readJobsToInvoice(w, {})).filter((job) => !job.draftId);
    const { customerId } = c.one(waiting);
    const ids = waiting.filter((job) => job.customerId === customerId).map(({ id }) => id);
    // What the list offers must never be refused.
    await expect(draftChosenJobs(w, customerId, ids)).resolves.not.toEqual([]);
  },
  issue: async (w, c) => issueDocument(w, await c.document('Draft')),
  deleteDraft: async (w, c) => deleteDraft(w, await c.document('Draft')),
  accept: async (w, c) => acceptQuote(w, await c.id("documents where type = 'quote'")),
  afterAccepting: async (w, c) =>
    c.one([convertQuote, createJobForQuote, declineQuote])(w, await c.document('Accepted')),
  redo: async (w, c) =>
    c.one([voidDocument, correctDocument, duplicateDocument])(w, await c.id('documents')),
};

const ACCEPTED = "select id from documents where jobId = jobs.id and status = 'Accepted'";
const CLAIMS = 'select quoteId from invoiceSources where live and jobId = jobs.id';

/** Each finds the rows that break a rule. */
const FAULTS = {
  'a document on another customer’s job':
    'documents where customerId <> (select customerId from jobs where id = jobId)',
  'an invoice that bills another customer’s job': `documents where exists (select 1
    from invoiceSources source join jobs on jobs.id = source.jobId
    where invoiceId = documents.id and jobs.customerId <> documents.customerId)`,
  'a quote that did not follow its lead': `documents where leadId is not null
    and customerId is not (select customerId from leads where id = documents.leadId)`,
  'an accepted quote with no customer':
    "documents where status = 'Accepted' and customerId is null",
  'a job wrongly marked billed or unbilled': `jobs where billed <> iif(exists (${ACCEPTED}),
    not exists (${ACCEPTED} except ${CLAIMS}), exists (${CLAIMS}))`,
  'a deleted record that search still knows': `(select recordId as id from searchWords
    where kind <> 'priceItem' except select id from leads except select id from customers
    except select id from jobs except select id from documents)`,
};

const step = fc.noBias(
  fc.record({
    action: fc.constantFrom(...Object.keys(ACTIONS), 'job', 'editJob', 'write', 'issue', 'issue'),
    numbers: fc.noShrink(fc.array(fc.nat(), { minLength: 8, maxLength: 8 })),
  }),
);

test('no mix of features ends in a database error or a stray record', { timeout: 0 }, async () => {
  const succeeded = new Set();
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 80, maxLength: 80 }), async (steps) => {
      const book = await openBook();
      await book.customer();
      for (const { action, numbers } of steps) {
        try {
          await book.write((w) => ACTIONS[action](w, chooser(w, numbers)));
          succeeded.add(action);
        } catch (error) {
          if (error instanceof Refusal) continue;
          throw error;
        }
        for (const [fault, rows] of Object.entries(FAULTS))
          expect(await book.read(idsOf, rows), `${fault}, after ${action}`).toEqual([]);
      }
      for (const id of await book.read(idsOf, 'jobs')) await book.read(readJobView, id);
      for (const id of await book.read(idsOf, 'documents')) await book.read(readDocumentView, id);
      await book.close();
    }),
    { seed: SEED, numRuns: SEQUENCES, endOnFailure: true },
  );
  expect([...succeeded].sort()).toEqual(Object.keys(ACTIONS).sort());
});
