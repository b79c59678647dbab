import { Refusal } from '../base/refusal';
import type { Reader, Store, Writer } from '../db/store';
import { draftTogether } from './combined-invoices';
import { documentSummaries, type DocumentSummary } from './document-list';
import { issueDocument } from './issuing';
import { setToShare } from './share-queue';
import {
  countToInvoice,
  customersToInvoice,
  DRAFT_ID,
  jobsToInvoice,
  readJobsToInvoice,
  type ToInvoiceFilter,
} from './to-invoice';

/**
 * Billing everyone at once. Each step is a transaction of its own, so the screen can show progress,
 * one refusal holds up nobody else, and a run that was cut short is finished by running it again.
 */

export type OnRunProgress = (progress: { done: number; total: number }) => void;

/** Gives a sentence for each step that was refused. */
async function runSteps(
  steps: { name: string | null; work: () => Promise<unknown> }[],
  onProgress?: OnRunProgress,
) {
  const problems: string[] = [];
  for (const [done, { name, work }] of steps.entries()) {
    onProgress?.({ done, total: steps.length });
    await work().catch((error: unknown) => {
      if (!(error instanceof Refusal)) throw error;
      problems.push(`${name}: ${error.message}`);
    });
  }
  return problems;
}

async function draftWaiting(w: Writer, filter: ToInvoiceFilter) {
  const jobs = await readJobsToInvoice(w, filter);
  return draftTogether(
    w,
    jobs.filter((job) => job.cents > 0 && !job.draftId),
  );
}

/** Leaves out jobs with no price, which would otherwise be billed at nothing unnoticed. */
export async function draftAllInvoices(
  store: Store,
  filter: ToInvoiceFilter,
  onProgress?: OnRunProgress,
) {
  const customers = await store.read((r) =>
    customersToInvoice(r, filter).orderBy('sortName').execute(),
  );
  const steps = customers.map(({ id, name }) => ({
    name,
    work: () => store.write(draftWaiting, { ...filter, customerIds: [id] }),
  }));
  return runSteps(steps, onProgress);
}

async function issueToShare(w: Writer, id: string): Promise<void> {
  await issueDocument(w, id);
  await setToShare(w, [id], true);
}

export function issueAllInvoices(
  store: Store,
  drafts: DocumentSummary[],
  onProgress?: OnRunProgress,
) {
  const steps = drafts.map(({ id, addressee }) => ({
    name: addressee,
    work: () => store.write(issueToShare, id),
  }));
  return runSteps(steps, onProgress);
}

/** A draft of nothing is one whose prices are still to be entered. */
export const isReadyToIssue = ({ status, totalCents }: DocumentSummary) =>
  status === 'Draft' && totalCents > 0;

/** The drafts that bill these jobs, and how many of the jobs are on none. */
export async function readRunInvoices(r: Reader, filter: ToInvoiceFilter) {
  const draftIds = jobsToInvoice(r, filter).select(DRAFT_ID.as('id'));
  const invoices = await documentSummaries(r).where('id', 'in', draftIds).orderBy('id').execute();
  const { jobs, drafted } = await countToInvoice(r, filter);
  return { invoices, undrafted: jobs - drafted };
}
