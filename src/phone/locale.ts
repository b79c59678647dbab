import { getCalendars, getLocales, Weekday } from 'expo-localization';
import type { Locale } from '../core/base/device';

export function readLocale(): Locale {
  const [{ languageTag, regionCode, currencyCode, decimalSeparator }] = getLocales();
  const [{ firstWeekday }] = getCalendars();
  return {
    tag: languageTag,
    region: regionCode,
    currency: currencyCode,
    decimalMark: decimalSeparator === ',' ? ',' : '.',
    weekStartsOn: firstWeekday === Weekday.SUNDAY ? 'sunday' : 'monday',
  };
}
