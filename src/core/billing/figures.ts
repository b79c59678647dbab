import type { Format } from '../base/format';
import { refuse } from '../base/refusal';
import { fromJson } from '../db/columns';
import type { Reader } from '../db/store';
import type { Deduction } from '../db/tables/billing';
import type { TaxRate } from '../db/tables/settings';
import { asPriced, hasNegative, netOf, remainderOf } from '../pricing/rate-totals';
import { taxSummary } from '../pricing/tax-summary';
import { computeTotals, withRateTotals, type Priced, type Totals } from '../pricing/totals';
import { partLabel } from '../settings/tax-rates';
import type { DocumentHead, Figures } from './documents';

/** The stage invoices of a quote that are not void, oldest first. */
export async function readLiveStages(r: Reader, quoteId: string | null): Promise<Deduction[]> {
  if (!quoteId) return [];
  const stages = await r.db
    .selectFrom('documents')
    .select(['number', 'byRate'])
    .where('sourceQuoteId', '=', quoteId)
    .where('kind', '=', 'stage')
    .where('voidedOn', 'is', null)
    .orderBy('id')
    .execute();
  return stages.map((stage) => ({ number: stage.number ?? '', byRate: fromJson(stage.byRate) }));
}

export const lessStages = ({ byRate }: Totals, stages: Deduction[]) =>
  remainderOf(
    byRate,
    stages.flatMap((stage) => stage.byRate),
  );

/** A document's totals, less the stages that were billed before it. */
export function computeFigures(
  priced: Priced,
  rates: readonly TaxRate[],
  deductions: Deduction[] = [],
): Figures {
  const totals = computeTotals(priced, rates);
  if (deductions.length === 0) return { ...totals, deductions };
  const byRate = lessStages(totals, deductions);
  if (hasNegative(byRate)) {
    refuse('The lines must cover what the stage invoices have billed, at each tax rate.', 'lines');
  }
  return { ...withRateTotals(totals, byRate), deductions };
}

export interface FigureRow {
  label: string;
  cents: number;
}

/** The steps from the lines to the total, in the words that the editor, screen and PDF share. */
export function rowsAboveTotal(
  figures: Figures & Omit<Priced, 'lines'>,
  format: Format,
): FigureRow[] {
  const { discount, discountCents, pricesIncludeTax, byRate } = figures;
  const reductions = figures.deductions.map((stage) => ({
    label: `Less ${stage.number}`,
    cents: -asPriced(stage.byRate, pricesIncludeTax),
  }));
  if (discountCents > 0) {
    const label =
      discount?.kind === 'percent' ? `Discount ${format.percent(discount.value)}` : 'Discount';
    reductions.unshift({ label, cents: -discountCents });
  }
  const taxes = taxSummary(byRate).map(({ part, netCents, taxCents }) => {
    const name = `${pricesIncludeTax ? 'Includes ' : ''}${partLabel(part, format)}`;
    const isOnSubtotal = netCents === netOf(byRate) && reductions.length === 0;
    return { label: isOnSubtotal ? name : `${name} on ${format.money(netCents)}`, cents: taxCents };
  });
  const steps = [...reductions, ...taxes];
  return steps.length ? [{ label: 'Subtotal', cents: figures.subtotalCents }, ...steps] : [];
}

/** The steps from an invoice's total to its balance. */
export function rowsBelowTotal(
  invoice: Pick<DocumentHead, 'paidCents' | 'creditedCents' | 'writtenOffCents' | 'refundedCents'>,
): FigureRow[] {
  return [
    { label: 'Paid', cents: -invoice.paidCents },
    { label: 'Credited', cents: -invoice.creditedCents },
    { label: 'Written off', cents: -invoice.writtenOffCents },
    { label: 'Refunded', cents: invoice.refundedCents },
  ].filter((row) => row.cents !== 0);
}
