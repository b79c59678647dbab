import countryToCurrency from 'country-to-currency';
import { Info } from 'luxon';
import type { Locale } from '../../src/core/base/device';
import { readLocale } from '../../src/phone/locale';

const CURRENCIES: Partial<Record<string, string>> = countryToCurrency;
const SUNDAY = 7;

/** A browser names neither a currency nor the first day of the week, so its region decides. */
export function readBrowserLocale(): Locale {
  const locale = readLocale();
  const region = new Intl.Locale(locale.tag).maximize().region ?? null;
  return {
    ...locale,
    region,
    currency: CURRENCIES[region ?? ''] ?? null,
    weekStartsOn: Info.getStartOfWeek({ locale: locale.tag }) === SUNDAY ? 'sunday' : 'monday',
  };
}
