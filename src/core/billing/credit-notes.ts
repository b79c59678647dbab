import { array, object, string, type InferType } from 'yup';
import type { Format } from '../base/format';
import { ONE_UNIT, scale, sumBy } from '../base/money';
import { refuse } from '../base/refusal';
import { cents, LONG_TEXT, optionalText, validate } from '../base/validation';
import { fromJson } from '../db/columns';
import type { Reader, Writer } from '../db/store';
import type { Line } from '../db/tables/pricing';
import { lineCents, singleLine } from '../pricing/lines';
import { takePortion } from '../pricing/portions';
import { asPriced, combined, grossOf, rateIdOf, remainderOf } from '../pricing/rate-totals';
import { withRateTotals } from '../pricing/totals';
import { readFormat } from '../settings/profile';
import { readDocument, type Figures } from './documents';
import { issueAtOnce } from './sealing';
import { isLiveInvoice, settleInvoice } from './settlement';

const creditSchema = object({
  invoiceId: string().required(),
  /** How much of each invoice line to credit, in the line's own terms, before any discount. */
  lineCents: array(cents().required()).required(),
  notes: optionalText(LONG_TEXT),
});

export type CreditInput = InferType<typeof creditSchema>;
export type Creditable = Awaited<ReturnType<typeof readCreditable>>;

/** An invoice, with what its credit notes have left of each line and each rate. */
export async function readCreditable(r: Reader, invoiceId: string) {
  const invoice = await readDocument(r, invoiceId);
  if (!isLiveInvoice(invoice) || invoice.kind === 'opening')
    refuse('Only an issued invoice can be credited.');
  const credits = r.db
    .selectFrom('documents')
    .where('creditedInvoiceId', '=', invoiceId)
    .where('voidedOn', 'is', null);
  const totals = await credits.select(['byRate', 'deductions']).execute();
  const credited = await credits
    .innerJoin('documentLines', 'documentId', 'id')
    .selectAll('documentLines')
    .execute();
  return {
    invoice,
    /** The invoice's stages, until a credit note that stands has deducted them. */
    stages: totals.some((credit) => fromJson(credit.deductions).length > 0)
      ? []
      : invoice.deductions,
    uncredited: remainderOf(
      invoice.byRate,
      totals.flatMap((credit) => fromJson(credit.byRate)),
    ),
    lines: invoice.lines.map((line, position) => {
      const earlier = credited.filter((credit) => credit.creditedPosition === position);
      return { line, leftCents: lineCents(line) - sumBy(earlier, lineCents) };
    }),
  };
}

export function creditFigures(
  { invoice, stages, uncredited, lines }: Creditable,
  amounts: number[],
  format: Format,
): Figures {
  const chosen = lines.map((entry, position) => ({ ...entry, cents: amounts[position] ?? 0 }));
  chosen.forEach(({ cents, leftCents }, position) => {
    if (cents > leftCents)
      refuse(`At most ${format.money(leftCents)} is left on this line.`, `lineCents.${position}`);
  });
  const { pricesIncludeTax } = invoice;
  const staged = stages.flatMap((stage) => stage.byRate);
  const isLast = chosen.every(({ cents, leftCents }) => cents === leftCents);

  const byRate = isLast
    ? uncredited
    : uncredited.flatMap((left) => {
        const atRate = chosen.filter(({ line }) => line.taxRateId === rateIdOf(left));
        const chosenCents = sumBy(atRate, (entry) => entry.cents);
        if (chosenCents === 0) return [];
        // What the uncredited lines are worth after the discount, whichever invoice billed them.
        const worth = [left, ...staged.filter((total) => rateIdOf(total) === rateIdOf(left))];
        const share = scale(
          asPriced(worth, pricesIncludeTax),
          chosenCents,
          sumBy(atRate, (entry) => entry.leftCents),
        );
        if (share > asPriced([left], pricesIncludeTax)) {
          refuse(
            `This invoice has only ${format.money(grossOf([left]))} left at this tax rate. Credit the rest on a stage invoice.`,
          );
        }
        return [takePortion(left, share, pricesIncludeTax)];
      });
  if (grossOf(byRate) <= 0) refuse('Choose what to credit.');

  const subtotalCents = sumBy(chosen, (entry) => entry.cents);
  const discounted = asPriced(combined([...byRate, ...(isLast ? staged : [])]), pricesIncludeTax);
  return {
    ...withRateTotals({ subtotalCents, discountCents: subtotalCents - discounted }, byRate),
    deductions: isLast ? stages : [],
  };
}

/** Keeps the invoice's quantity and price where the amount is all of it or a whole number of it. */
function creditedLine(line: Line, amount: number): Line {
  if (amount === lineCents(line)) return line;
  if (amount % line.unitCents === 0)
    return { ...line, quantityMilli: (amount / line.unitCents) * ONE_UNIT };
  return singleLine(line.description, amount, line.taxRateId);
}

export async function issueCreditNote(w: Writer, input: CreditInput): Promise<string> {
  const { invoiceId, lineCents: amounts, notes } = validate(creditSchema, input);
  const creditable = await readCreditable(w, invoiceId);
  const { customerId, jobId, siteAddress, orderReference, pricesIncludeTax, ...invoice } =
    creditable.invoice;
  const date = invoice.issueDate > w.today ? invoice.issueDate : w.today;
  const creditNoteId = await issueAtOnce(w, {
    type: 'creditNote',
    creditedInvoiceId: invoiceId,
    issueDate: date,
    customerId,
    jobId,
    siteAddress,
    orderReference,
    notes,
    pricesIncludeTax,
    figures: creditFigures(creditable, amounts, await readFormat(w)),
    lines: invoice.lines.flatMap((line, creditedPosition) => {
      const amount = amounts[creditedPosition];
      return amount ? [{ ...creditedLine(line, amount), creditedPosition }] : [];
    }),
  });
  await settleInvoice(w, invoiceId, { creditNoteId, date });
  return creditNoteId;
}
