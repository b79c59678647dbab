import { withPlainDigits } from '../base/text';

/** A phone number as it is dialled: digits and perhaps a plus, with no extension. */
export function dialable(phone: string): string {
  return withPlainDigits(phone)
    .replace(/^(\s*\+\d+\s*)\(0\)/, '$1')
    .replace(/(\d)[\s(.-]*(ext|x|[#,;]).*$/i, '$1')
    .replace(/[^\d+]/g, '');
}
