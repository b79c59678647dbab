/** Arabic and Persian keypads type these. Both runs start at a multiple of 16. */
const EASTERN_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;

/** The same text with 0 to 9 in place of full-width, Arabic and Persian digits. */
export const withPlainDigits = (text: string) =>
  text.normalize('NFKC').replace(EASTERN_DIGITS, (digit) => String(digit.charCodeAt(0) % 16));

export const firstLine = (text: string | null | undefined) => text?.split('\n', 1)[0] ?? '';
