import type { WallTime } from './calendar';
import { currencyDecimals } from './currencies';
import { shortDecimal } from './decimal';
import type { Locale } from './device';
import { PERCENT_DECIMALS, QUANTITY_DECIMALS } from './money';

export type Format = ReturnType<typeof createFormat>;

const formats = new Map<string, Format>();

/** Writes money, numbers and dates for people. Cached, since `Intl` formatters are slow to build. */
export function formatFor(locale: Locale, currency: string): Format {
  const key = `${locale.tag} ${locale.decimalMark} ${currency}`;
  const format = formats.get(key) ?? createFormat(locale, currency);
  formats.set(key, format);
  return format;
}

function createFormat({ tag, decimalMark }: Locale, currency: string) {
  const decimals = currencyDecimals(currency);
  const amounts = new Intl.NumberFormat(tag, {
    style: 'currency',
    currency,
    minimumFractionDigits: decimals,
    maximumFractionDigits: decimals,
  });
  // Fifteen digits survive the division exactly. "|| 0" turns a negative zero into a plain one.
  const money = (cents: number) => amounts.format(cents / 10 ** decimals || 0);
  const dates = (options: Intl.DateTimeFormatOptions) => {
    let formatter: Intl.DateTimeFormat | undefined;
    return (iso: string) =>
      (formatter ??= new Intl.DateTimeFormat(tag, options)).format(new Date(iso));
  };
  // A date with no zone parses as UTC, so it must be written in UTC too.
  const zoneless = (options: Intl.DateTimeFormatOptions) => dates({ ...options, timeZone: 'UTC' });
  const DATE = { day: 'numeric', month: 'short', year: 'numeric' } as const;
  const TIME = { hour: 'numeric', minute: '2-digit' } as const;
  const clock = zoneless(TIME);
  const hourHand = zoneless({ hour: 'numeric' });

  return {
    currency,
    decimals,
    decimalMark,
    money,
    /** An account's balance, which reads as credit when it is negative. */
    balance: (cents: number) => (cents < 0 ? `${money(-cents)} credit` : money(cents)),
    quantity: (milli: number) => shortDecimal(milli, QUANTITY_DECIMALS, decimalMark),
    percent: (ppm: number) => `${shortDecimal(ppm, PERCENT_DECIMALS, decimalMark)}%`,
    /** 3 Jun 2027 */
    date: zoneless(DATE),
    /** Thu 3 Jun */
    day: zoneless({ weekday: 'short', day: 'numeric', month: 'short' }),
    /** Thursday 3 June */
    longDay: zoneless({ weekday: 'long', day: 'numeric', month: 'long' }),
    /** June 2027 */
    month: zoneless({ month: 'long', year: 'numeric' }),
    /** Jun */
    shortMonth: zoneless({ month: 'short' }),
    /** Thu */
    weekday: zoneless({ weekday: 'short' }),
    time: (time: WallTime) => clock(`2000-01-01T${time}:00Z`),
    hour: (time: WallTime) => hourHand(`2000-01-01T${time}:00Z`),
    /** A timestamp as the local date and time. */
    moment: dates({ ...DATE, ...TIME }),
  };
}

/** `1 job`, `3 jobs` */
export function counted(count: number, one: string, many = `${one}s`): string {
  return `${count} ${count === 1 ? one : many}`;
}
