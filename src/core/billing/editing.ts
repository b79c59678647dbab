import { readCustomer } from '../contacts/customers';
import { readLead } from '../contacts/leads';
import type { Reader } from '../db/store';
import { readJob } from '../jobs/jobs';
import { areSameLines, hasContent, singleLine } from '../pricing/lines';
import { NO_DISCOUNT } from '../pricing/totals';
import { readProfile } from '../settings/profile';
import { readDocument, readDocumentHead } from './documents';
import { toDraft, type Draft } from './drafts';
import { readLiveStages } from './figures';
import { readAddressee } from './sealing';
import { readSources } from './sources';

/** Names a stored draft or, if there is none by that id yet, says how the new one begins. */
export interface DraftStart {
  id: string;
  type?: Draft['type'];
  customerId?: string;
  leadId?: string;
  jobId?: string;
}

export type DraftToEdit = Awaited<ReturnType<typeof readDraftToEdit>>;

export async function readDraftToEdit(r: Reader, start: DraftStart) {
  const stored = await r.db
    .selectFrom('documents')
    .select('status')
    .where('id', '=', start.id)
    .executeTakeFirst();
  const draft = stored ? toDraft(await readDocument(r, start.id)) : await newDraft(r, start);
  const sources = await readSources(r, start.id);
  // Billing a quote or jobs, or quoting a lead, settles who the document is for.
  const isTied = sources[0] ?? draft.sourceQuoteId ?? draft.leadId;
  if (draft.lines.length === 0)
    draft.lines = [singleLine('', 0, await readStartingRateId(r, draft.customerId))];
  return {
    draft,
    status: stored?.status ?? null,
    deductions: await readLiveStages(r, draft.sourceQuoteId),
    jobCount: new Set(sources.map((source) => source.jobId)).size,
    tiedTo: isTied ? (await readAddressee(r, draft)).name : null,
    correctsNumber: draft.correctsId && (await readDocumentHead(r, draft.correctsId)).number,
  };
}

const MAX_LINKABLE_JOBS = 20;

/** A customer's latest jobs that are not yet billed, and the one that is already linked. */
export function readLinkableJobs(r: Reader, customerId: string | null, linkedId: string | null) {
  return r.db
    .selectFrom('jobs')
    .select(['id', 'title', 'scheduledOn', 'siteAddress'])
    .where('customerId', '=', customerId)
    .where((eb) =>
      eb
        .and([eb('billed', '=', 0), eb('archived', '=', 0), eb('status', '<>', 'Cancelled')])
        .or('id', '=', linkedId),
    )
    .orderBy('id', 'desc')
    .limit(MAX_LINKABLE_JOBS)
    .execute();
}

async function newDraft(r: Reader, start: DraftStart): Promise<Draft> {
  const lead = start.leadId ? await readLead(r, start.leadId) : null;
  const job = start.jobId ? await readJob(r, start.jobId) : null;
  // Once a job's work is agreed or billed, a further quote is for extra work and starts empty.
  const agreed =
    job &&
    (job.billed ||
      (await r.db
        .selectFrom('documents')
        .select('id')
        .where('jobId', '=', job.id)
        .where('status', '=', 'Accepted')
        .executeTakeFirst()));
  const priced = job?.lines.length && !agreed ? job : { ...(await readProfile(r)), lines: [] };
  return {
    id: start.id,
    type: start.type ?? 'invoice',
    customerId: job?.customerId ?? lead?.customerId ?? start.customerId ?? null,
    leadId: lead?.id ?? null,
    jobId: job?.id ?? null,
    sourceQuoteId: null,
    correctsId: null,
    issueDate: null,
    dueDate: null,
    supplyDate: null,
    siteAddress: job?.siteAddress ?? null,
    orderReference: null,
    notes: null,
    terms: null,
    pricesIncludeTax: priced.pricesIncludeTax,
    discount: NO_DISCOUNT,
    lines: priced.lines,
  };
}

/**
 * What follows a draft from one job to another, given how a draft for each would begin. Whatever
 * is blank or came with the old job is replaced, and whatever was typed stays.
 */
export function followJob(draft: Draft, from: Draft, to: Draft) {
  const takesSite = !draft.siteAddress || draft.siteAddress === from.siteAddress;
  const takesLines =
    to.jobId !== null && (!draft.lines.some(hasContent) || areSameLines(draft.lines, from.lines));
  return {
    siteAddress: (takesSite ? to : draft).siteAddress,
    priced: takesLines ? { lines: to.lines, pricesIncludeTax: to.pricesIncludeTax } : null,
  };
}

/** The rate that a new line starts with: the customer's own, or else the profile's. */
export async function readStartingRateId(r: Reader, customerId: string | null) {
  const customer = customerId ? await readCustomer(r, customerId) : null;
  return customer?.taxRateId ?? (await readProfile(r)).defaultTaxRateId;
}
