import type { Format } from '../base/format';
import { sumBy } from '../base/money';
import { refuse } from '../base/refusal';
import { firstLine } from '../base/text';
import type { Writer } from '../db/store';
import type { Line } from '../db/tables/pricing';
import { MAX_LINES, singleLine } from '../pricing/lines';
import { readFormat } from '../settings/profile';
import { readDocument } from './documents';
import { saveDraft } from './drafts';
import { readStartingRateId } from './editing';
import { draftJobInvoice } from './job-invoices';
import { draftQuoteInvoice } from './quotes';
import { addSources } from './sources';
import { readJobsToInvoice, type UnbilledJob } from './to-invoice';

/** One thing to bill: an accepted quote, or a job's own lines. It is never split. */
interface Charge {
  job: UnbilledJob;
  quoteId: string | null;
  lines: Line[];
  pricesIncludeTax: boolean;
  orderReference?: string | null;
  /** A discount or a deduction applies to a whole invoice, so such a quote cannot share one. */
  standsAlone?: boolean;
}

async function readCharges(w: Writer, job: UnbilledJob): Promise<Charge[]> {
  const charges: Charge[] = [];
  for (const { id, isStaged } of job.quotes) {
    const { lines, pricesIncludeTax, orderReference, discountCents } = await readDocument(w, id);
    const standsAlone = isStaged || discountCents > 0;
    charges.push({ job, quoteId: id, lines, pricesIncludeTax, orderReference, standsAlone });
  }
  if (charges.length > 0) return charges;
  const lines = job.lines.length
    ? job.lines
    : [singleLine(job.title, 0, await readStartingRateId(w, job.customerId))];
  return [{ job, quoteId: null, lines, pricesIncludeTax: job.pricesIncludeTax }];
}

type Bundle = [Charge, ...Charge[]];

/** Prices that include tax stay apart from those that do not: restating one could move a cent. */
function bundle(charges: Charge[]): Bundle[] {
  const bundles: Bundle[] = [];
  for (const charge of charges) {
    const open = bundles.findLast(
      ([first]) => !first.standsAlone && first.pricesIncludeTax === charge.pricesIncludeTax,
    );
    const fits = open && sumBy([...open, charge], ({ lines }) => lines.length) <= MAX_LINES;
    if (fits && !charge.standsAlone) open.push(charge);
    else bundles.push([charge]);
  }
  return bundles;
}

/** Under each description goes what tells its visit from the others. */
function labelledLines(
  { job, lines, orderReference }: Charge,
  sharedSite: string | null,
  format: Format,
) {
  return lines.map((line) => {
    const label = [
      job.scheduledOn && format.date(job.scheduledOn),
      job.title !== line.description && job.title,
      !sharedSite && firstLine(job.siteAddress),
      orderReference,
    ];
    return { ...line, description: `${line.description}\n${label.filter(Boolean).join(' · ')}` };
  });
}

async function draftBundle(w: Writer, charges: Bundle, format: Format): Promise<string> {
  const [{ job, quoteId, pricesIncludeTax }] = charges;
  if (charges.length === 1)
    return quoteId ? draftQuoteInvoice(w, quoteId) : draftJobInvoice(w, job.id);

  const shared = (key: 'id' | 'siteAddress') =>
    charges.every((charge) => charge.job[key] === job[key]) ? job[key] : null;
  const siteAddress = shared('siteAddress');
  const id = await saveDraft(w, {
    type: 'invoice',
    customerId: job.customerId,
    jobId: shared('id'),
    siteAddress,
    pricesIncludeTax,
    lines: charges.flatMap((charge) => labelledLines(charge, siteAddress, format)),
  });
  await addSources(
    w,
    id,
    charges.map((charge) => ({ jobId: charge.job.id, quoteId: charge.quoteId })),
  );
  return id;
}

/** Puts jobs of one customer on as few draft invoices as the rules allow. */
export async function draftTogether(w: Writer, jobs: UnbilledJob[]): Promise<string[]> {
  const format = await readFormat(w);
  const charges: Charge[] = [];
  for (const job of jobs) charges.push(...(await readCharges(w, job)));
  const ids: string[] = [];
  for (const together of bundle(charges)) ids.push(await draftBundle(w, together, format));
  return ids;
}

export async function draftChosenJobs(w: Writer, customerId: string, jobIds: string[]) {
  const waiting = await readJobsToInvoice(w, { customerIds: [customerId] });
  const jobs = waiting.filter((job) => jobIds.includes(job.id) && !job.draftId);
  if (jobs.length < jobIds.length) refuse('One of these jobs is no longer waiting to be invoiced.');
  if (jobs.length === 0) refuse('Choose at least one job.');
  return draftTogether(w, jobs);
}
