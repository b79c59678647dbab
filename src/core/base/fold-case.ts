/**
 * Text as it compares when case and spacing do not matter, in any script. Accents still do. Going
 * through upper case is what makes ß meet SS, and ς meet σ.
 */
export function foldCase(text: string): string {
  return text
    .normalize('NFKC')
    .toUpperCase()
    .toLowerCase()
    .replace(/i\u0307/g, 'i')
    .replace(/\s+/g, ' ')
    .trim();
}
