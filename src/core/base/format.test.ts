import { expect, test } from 'vitest';
import { safeFileName } from './file-names';
import { formatFor } from './format';

const US = { tag: 'en-US', decimalMark: '.' };

test('money has the decimals of its currency', () => {
  expect(formatFor(US, 'JPY').money(5500)).toBe('¥5,500');
  expect(formatFor(US, 'BHD').money(1234)).toMatch(/1\.234$/);
  expect(formatFor(US, 'USD').money(999_999_999_999)).toBe('$9,999,999,999.99');
  expect(formatFor(US, 'USD').money(-0)).toBe('$0.00');
  expect(formatFor(US, 'USD').balance(-3000)).toBe('$30.00 credit');
});

test('a file name stays one harmless name', () => {
  expect(safeFileName('2027/INV#0001')).toBe('2027-INV-0001');
  expect(safeFileName('../../x')).toBe('x');
  expect(safeFileName('請求書-0001')).toBe('請求書-0001');
});
