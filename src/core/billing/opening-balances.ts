import { object, string, type InferType } from 'yup';
import { optionalText, positiveCents, requiredDate, validate } from '../base/validation';
import type { Writer } from '../db/store';
import { singleLine } from '../pricing/lines';
import { computeFigures } from './figures';
import { checkNotFuture } from './payments';
import { issueAtOnce } from './sealing';

const openingBalanceSchema = object({
  customerId: string().required(),
  amountCents: positiveCents(),
  date: requiredDate(),
  notes: optionalText(),
});

export type OpeningBalanceInput = InferType<typeof openingBalanceSchema>;

/** Brings in an older debt. It is owed and payable, but takes no number and is not a sale. */
export async function addOpeningBalance(w: Writer, input: OpeningBalanceInput): Promise<string> {
  const { customerId, amountCents, date, notes } = validate(openingBalanceSchema, input);
  checkNotFuture(w, date);
  const priced = {
    lines: [singleLine('Balance brought forward', amountCents, null)],
    pricesIncludeTax: false,
  };
  return issueAtOnce(w, {
    ...priced,
    type: 'invoice',
    kind: 'opening',
    customerId,
    issueDate: date,
    dueDate: date,
    notes,
    figures: computeFigures(priced, []),
  });
}
