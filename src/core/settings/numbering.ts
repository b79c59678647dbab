import { object, string } from 'yup';
import { refuse } from '../base/refusal';
import { validate, wholeNumber } from '../base/validation';
import type { Reader, Writer } from '../db/store';
import { DOCUMENT_TYPES, type DocumentType } from '../db/tables/billing';

export type Numbering = Record<DocumentType, { prefix: string; next: number }>;

const NEXT = 'Enter a whole number from 1 to 999999999.';

const series = object({
  prefix: string().trim().ensure().max(12, 'Use at most 12 characters.'),
  next: wholeNumber(1, 999_999_999, NEXT).required(NEXT),
});
const numberingSchema = object({
  numbering: object({ quote: series, invoice: series, receipt: series, creditNote: series }),
});

export const documentNumber = (prefix: string, count: number) =>
  prefix + String(count).padStart(4, '0');

export async function readNumbering(r: Reader) {
  const counters = await r.db.selectFrom('counters').selectAll().execute();
  const byType = counters.map(({ type, ...counter }) => [type, counter] as const);
  return Object.fromEntries(byType) as Record<DocumentType, (typeof byType)[number][1]>;
}

export async function hasNumberedDocuments(r: Reader): Promise<boolean> {
  return Object.values(await readNumbering(r)).some((counter) => counter.lastUsed > 0);
}

export async function saveNumbering(w: Writer, input: { numbering: Numbering }): Promise<void> {
  const { numbering } = validate(numberingSchema, input);
  const current = await readNumbering(w);
  for (const type of DOCUMENT_TYPES) {
    const { lastUsed } = current[type];
    if (numbering[type].next <= lastUsed) {
      refuse(
        `${lastUsed} is already used. Enter ${lastUsed + 1} or more.`,
        `numbering.${type}.next`,
      );
    }
    await w.db.updateTable('counters').set(numbering[type]).where('type', '=', type).execute();
  }
}

/** Moves the counter on. It skips a number that another prefix or series has already printed. */
export async function takeNumber(w: Writer, type: DocumentType): Promise<string> {
  for (;;) {
    const { prefix, lastUsed } = await w.db
      .updateTable('counters')
      .set((eb) => ({ lastUsed: eb.ref('next'), next: eb('next', '+', 1) }))
      .where('type', '=', type)
      .returning(['prefix', 'lastUsed'])
      .executeTakeFirstOrThrow();
    const number = documentNumber(prefix, lastUsed);
    const printed = await w.db
      .selectFrom('documents')
      .select('number')
      .where('number', '=', number)
      .executeTakeFirst();
    if (!printed) return number;
  }
}
