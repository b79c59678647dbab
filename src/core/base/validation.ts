import { number, string, ValidationError, type Schema } from 'yup';
import { isCalendarDate } from './calendar';
import { MAX_CENTS } from './money';
import { Refusal } from './refusal';

/** Gives the cleaned input, or refuses with a message for every field at fault. */
export function validate<Valid>(
  schema: Pick<Schema<Valid>, 'validateSync'>,
  input: unknown,
): Valid {
  try {
    return schema.validateSync(input, { abortEarly: false, stripUnknown: true });
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const fields: Record<string, string> = {};
    for (const { path, message } of error.inner) {
      if (path) fields[path.replace(/\[(\d+)\]/g, '.$1')] ??= message;
    }
    throw new Refusal(error.errors[0] ?? error.message, fields);
  }
}

export const LONG_TEXT = 10_000;
const SHORT_TEXT = 200;

const text = (max: number) => string().trim().max(max, `Use at most ${max} characters.`);
const blankToNull = (value: unknown) => (value === '' ? null : value);

export const requiredText = (message: string, max = SHORT_TEXT) => text(max).required(message);

export const optionalText = (max = SHORT_TEXT) =>
  text(max).transform(blankToNull).nullable().default(null);

export const optionalId = () => string().nullable().default(null);

export const optionalDate = () =>
  string()
    .nullable()
    .default(null)
    .test('date', 'Choose a real date.', (value) => value === null || isCalendarDate(value));

export const requiredDate = () => optionalDate().required('Choose a date.');

export const optionalTime = () =>
  optionalText().matches(/^([01]\d|2[0-3]):[0-5]\d$/, 'Choose a time.');

export function wholeNumber(min: number, max: number, message: string) {
  return number().typeError(message).integer(message).min(min, message).max(max, message);
}

export const cents = () =>
  wholeNumber(0, Infinity, 'Enter an amount of zero or more.').max(
    MAX_CENTS,
    'This amount is too large.',
  );

export const positiveCents = () =>
  cents().min(1, 'Enter an amount above zero.').required('Enter an amount.');
