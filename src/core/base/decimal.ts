import { isCurrency } from './currencies';
import type { Locale } from './device';
import { withPlainDigits } from './text';

type DecimalMark = Locale['decimalMark'];

/** `value` is scaled to a whole number: 47.5 read with two decimals is 4750. */
export type ParsedDecimal = { value: number } | { problem: string };

const UNCLEAR = { problem: 'This is not a clear number. Use digits and one decimal mark.' };
const MAX_DIGITS = 15;
const ARABIC_DECIMAL_MARK = '\u066b';

// "¢" is left out on purpose: 50¢ is not 50.
const SYMBOL = '[A-Z]{0,2}[$£€¥₹₩₪₱₦₺₽฿₫₴]|kr\\.?|zł|Kč|R';
const EDGE_SYMBOL = new RegExp(`^(?:${SYMBOL})(?![A-Za-z])|(?:${SYMBOL})$`);
const EDGE_CODE = /^[A-Za-z]{3}(?![A-Za-z])|[A-Za-z]{3}$/;
const GROUPED = /^[1-9]\d{0,2}([.,' ])(?:\d{3}\1)*\d{3}$|^[1-9]\d?(,\d{2})+,\d{3}$/;

/** Reads a number as people type it: `47,50`, `1,250.00`, `$ 80`, `.5`. It never guesses. */
export function parseDecimal(typed: string, decimals: number, mark: DecimalMark): ParsedDecimal {
  // Normalising would read 2² as 22.
  if (/\p{No}/u.test(typed)) return UNCLEAR;
  const signed = withPlainDigits(typed)
    .replace(/[−–]/g, '-')
    .replace(/[’\u066c]/g, "'")
    .replace(ARABIC_DECIMAL_MARK, mark)
    .trim();
  const negative = /^[^\d]*-/.test(signed);
  const text = withoutCurrency((negative ? signed.replace('-', '') : signed).trim());
  if (!/^[\d.,' ]+$/.test(text) || !/\d/.test(text)) return UNCLEAR;

  const couldBeThousands = /^[1-9]\d{0,2}[.,]\d{3}$/.test(text);
  const isWhole = couldBeThousands ? !text.includes(mark) : GROUPED.test(text);
  const markAt = isWhole ? -1 : Math.max(text.lastIndexOf('.'), text.lastIndexOf(','));
  const whole = markAt < 0 ? text : text.slice(0, markAt);
  const fraction = markAt < 0 ? '' : text.slice(markAt + 1);
  if (markAt >= 0 && whole.includes(text.charAt(markAt))) return UNCLEAR;
  if (/\D/.test(fraction) || (/\D/.test(whole) && !GROUPED.test(whole))) return UNCLEAR;

  // Spare zeros are harmless, except in 1.250, which may have meant a thousand and more.
  const significant = couldBeThousands ? fraction : fraction.replace(/0+$/, '');
  if (significant.length > decimals) {
    return { problem: decimals ? `Use at most ${decimals} decimals.` : 'Use a whole number.' };
  }
  const value = Number(whole.replace(/\D/g, '') + significant.padEnd(decimals, '0'));
  if (value >= 10 ** MAX_DIGITS) return { problem: 'This number is too large.' };
  return { value: negative && value ? -value : value };
}

function withoutCurrency(text: string): string {
  return text
    .replace(EDGE_CODE, (letters) => (isCurrency(letters.toUpperCase()) ? '' : letters))
    .trim()
    .replace(EDGE_SYMBOL, '')
    .trim();
}

/** Writes a scaled number without grouping: 4750 with two decimals is `47.50`. */
export function fixedDecimal(value: number, decimals: number, mark: DecimalMark = '.'): string {
  const digits = String(Math.abs(value)).padStart(decimals + 1, '0');
  const whole = (value < 0 ? '-' : '') + digits.slice(0, digits.length - decimals);
  return decimals ? whole + mark + digits.slice(-decimals) : whole;
}

/** Like `fixedDecimal`, without trailing zeros. */
export function shortDecimal(value: number, decimals: number, mark: DecimalMark = '.'): string {
  const text = fixedDecimal(value, decimals, mark);
  return decimals ? text.replace(/[.,]?0+$/, '') : text;
}
