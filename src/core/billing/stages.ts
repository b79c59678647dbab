import { object, string, type InferType } from 'yup';
import type { Format } from '../base/format';
import { apportion, HUNDRED_PERCENT, scale } from '../base/money';
import { refuse } from '../base/refusal';
import { positiveCents, requiredText, validate } from '../base/validation';
import type { Reader, Writer } from '../db/store';
import { singleLine } from '../pricing/lines';
import { takePortion } from '../pricing/portions';
import { asPriced, grossOf, rateIdOf } from '../pricing/rate-totals';
import { withRateTotals } from '../pricing/totals';
import { readFormat, readProfile } from '../settings/profile';
import { readDocument } from './documents';
import { datesOf } from './drafts';
import { lessStages, readLiveStages } from './figures';
import { issueAtOnce } from './sealing';
import { checkUnbilled, readQuoteDrafts, refreshJobBilled } from './sources';

const stageSchema = object({
  quoteId: string().required(),
  description: requiredText('Name this stage, such as Deposit.'),
  /** A percentage of the quote in parts per million, or an amount including tax. */
  kind: string()
    .required()
    .oneOf(['percent', 'amount'] as const),
  value: positiveCents(),
});

export type StageInput = InferType<typeof stageSchema>;
export type Staging = Awaited<ReturnType<typeof readStaging>>;

/** A quote, its stages so far and what they leave to bill. */
export async function readStaging(r: Reader, quoteId: string) {
  const quote = await readDocument(r, quoteId);
  const stages = await readLiveStages(r, quoteId);
  const unbilled = lessStages(quote, stages);
  return { quote, stages, unbilled, unbilledCents: grossOf(unbilled) };
}

export function stageFigures(
  { quote, stages, unbilled, unbilledCents }: Staging,
  { kind, value }: Pick<StageInput, 'kind' | 'value'>,
  format: Format,
) {
  const includesTax = kind === 'amount' || quote.pricesIncludeTax;
  const left = asPriced(unbilled, includesTax);
  const wanted =
    kind === 'amount' ? value : scale(asPriced(quote.byRate, includesTax), value, HUNDRED_PERCENT);
  // Two halves of an odd amount both round up. The second must still go through.
  const roundingRoom = kind === 'percent' ? stages.length * unbilled.length : 0;
  if (wanted > left + roundingRoom)
    refuse(`Only ${format.money(unbilledCents)} is left to bill.`, 'value');

  const shares = apportion(
    Math.min(wanted, left),
    unbilled.map((total) => asPriced([total], includesTax)),
  );
  const byRate = unbilled
    .map((total, index) => takePortion(total, shares[index] ?? 0, includesTax))
    .filter((total) => grossOf([total]) > 0);
  if (byRate.length === 0) refuse('This comes to nothing. Enter more.', 'value');
  const subtotalCents = asPriced(byRate, quote.pricesIncludeTax);
  return { ...withRateTotals({ subtotalCents, discountCents: 0 }, byRate), deductions: [] };
}

/** Issues a deposit or stage invoice against an accepted quote, with a line for each tax rate. */
export async function billStage(w: Writer, input: StageInput): Promise<string> {
  const stage = validate(stageSchema, input);
  await checkUnbilled(w, { jobId: null, quoteId: stage.quoteId });
  if ((await readQuoteDrafts(w, stage.quoteId)).length > 0) {
    refuse('This quote has a draft invoice. Delete that before billing a stage.');
  }
  const staging = await readStaging(w, stage.quoteId);
  const { quote } = staging;
  const profile = await readProfile(w);
  const format = await readFormat(w);
  const figures = stageFigures(staging, stage, format);
  const share = stage.kind === 'percent' ? `${format.percent(stage.value)} of` : 'towards';
  const description = `${stage.description}: ${share} ${quote.number}`;

  const id = await issueAtOnce(w, {
    type: 'invoice',
    kind: 'stage',
    customerId: quote.customerId,
    jobId: quote.jobId,
    sourceQuoteId: quote.id,
    siteAddress: quote.siteAddress,
    orderReference: quote.orderReference,
    terms: profile.invoiceTerms,
    ...datesOf({ type: 'invoice', issueDate: null, dueDate: null }, profile, w.today),
    pricesIncludeTax: quote.pricesIncludeTax,
    lines: figures.byRate.map((total) =>
      singleLine(description, asPriced([total], quote.pricesIncludeTax), rateIdOf(total)),
    ),
    figures,
  });
  await refreshJobBilled(w, quote.jobId);
  return id;
}
