import { array, object, string } from 'yup';
import { ONE_UNIT, scale } from '../base/money';
import { cents, LONG_TEXT, optionalId, wholeNumber } from '../base/validation';
import type { Line } from '../db/tables/pricing';

export const MAX_LINES = 100;
export const LINE_COLUMNS = ['description', 'quantityMilli', 'unitCents', 'taxRateId'] as const;

const QUANTITY = 'Enter a quantity above 0, up to 99,999.';

export const lineSchema = object({
  description: string().trim().ensure().max(LONG_TEXT, `Use at most ${LONG_TEXT} characters.`),
  quantityMilli: wholeNumber(1, 99_999 * ONE_UNIT, QUANTITY).required(QUANTITY),
  unitCents: cents().required('Enter a price.'),
  taxRateId: optionalId(),
});

export const linesSchema = array(lineSchema)
  .default([])
  .max(MAX_LINES, `There can be at most ${MAX_LINES} lines.`);

export const lineCents = (line: Line) => scale(line.unitCents, line.quantityMilli, ONE_UNIT);

export const singleLine = (
  description: string,
  unitCents: number,
  taxRateId: string | null,
): Line => ({
  description,
  quantityMilli: ONE_UNIT,
  unitCents,
  taxRateId,
});

export const areSameLines = (a: Line[], b: Line[]) =>
  a.length === b.length &&
  a.every((line, index) => LINE_COLUMNS.every((key) => line[key] === b[index]?.[key]));

/** A line that was added and never filled in is not worth keeping. */
export const hasContent = (line: Line) => line.description.trim() !== '' || line.unitCents !== 0;
