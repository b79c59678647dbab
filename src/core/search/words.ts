const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
};
const MAX_WORD_LENGTH = 24;
const MIN_PHONE_TAIL = 4;

/** Text without case or accents, in any script. */
export function fold(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[ßæœøłđıς]/g, (letter) => PLAIN_LETTERS[letter] ?? letter);
}

/** Runs of letters or of digits. Numbers lose leading zeros, so 12 finds INV-0012. */
export function wordsOf(...texts: (string | null | undefined)[]): string[] {
  const runs = fold(texts.join(' '))
    .replace(/['’]/g, '')
    .match(/[\p{L}\p{M}]+|\p{N}+/gu);
  return (runs ?? [])
    .map((run) => run.replace(/^0+/, '').slice(0, MAX_WORD_LENGTH))
    .filter(Boolean);
}

/** Every tail of a phone number, so that any run of its digits is the start of a word. */
export function phoneWords(phone: string | null): string[] {
  const digits = phone?.replace(/\D/g, '').slice(0, MAX_WORD_LENGTH) ?? '';
  const tails = Array.from(digits, (_, start) => digits.slice(start));
  return wordsOf(...tails.filter((tail) => tail.length >= MIN_PHONE_TAIL));
}

/** The word starts that a typed query asks for. Spaced-out digits count as one phone number. */
export function termsOf(query: string): string[] {
  const isPhone = /^[\d\s()+.-]+$/.test(query);
  return [...new Set(wordsOf(isPhone ? query.replace(/\D/g, '') : query))];
}

/** A document number, and its digits run together, as `termsOf` reads 2027-0012. */
export function numberWords(number: string): string[] {
  return wordsOf(number, number.replace(/\D/g, ''));
}
