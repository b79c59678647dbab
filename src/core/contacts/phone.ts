/** Arabic and Persian keypads type these. Both runs start at a multiple of 16. */
const EASTERN_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;

/** A phone number as it is dialled: digits and perhaps a plus, with no extension. */
export function dialable(phone: string): string {
  return phone
    .normalize('NFKC')
    .replace(EASTERN_DIGITS, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/^(\s*\+\d+\s*)\(0\)/, '$1')
    .replace(/(\d)[\s(.-]*(ext|x|[#,;]).*$/i, '$1')
    .replace(/[^\d+]/g, '');
}
