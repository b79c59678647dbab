import {
  isCalendarDate,
  localDate,
  localTime,
  shiftDate,
  twoDigits,
  type CalendarDate,
  type WallTime,
} from '../../base/calendar';
import { fold } from '../../search/words';

export type DateOrder = 'dayFirst' | 'monthFirst';

const MONTHS = [
  'jan|ene',
  'feb|fev',
  'mar|mrz',
  'apr|avr|abr',
  'ma[yi]',
  'jun|juin',
  'jul|juil',
  'aug|aou|ago',
  'sep',
  'o[ck]t',
  'nov',
  'de[cz]|dic',
].map((starts) => new RegExp(`(?:^|[^a-z])(?:${starts})`));
const CLOCK =
  /(\d\d?):(\d\d)(?::\d\d(?:\.\d+)?)?\s*(?:([ap])\.?m\b\.?)?|(\d\d?)(?:\.(\d\d))?\s*([ap])\.?m\b\.?/i;
const ZONED = /^\d{4}-\d\d-\d\dT(?!00:00)[\d:.]+(?:Z|[+-]\d\d:\d\d)$/;
const DAY_AND_MONTH = /^(?:[a-z]+\.?,? )?(\d\d?) ?[./-] ?(\d\d?) ?[./-] ?(?:\d{4}|\d\d)\b/i;
const SPREADSHEET_EPOCH = '1899-12-30';

/** `9:30`, `2pm`, `14.30` or `14h30`, alone or after a date. */
export function parseTime(text: string): WallTime | null {
  if (ZONED.test(text)) return localTime(new Date(text));
  const match = CLOCK.exec(text.replace(/^(\d\d?)[.h]?(\d\d)$/, '$1:$2'));
  if (!match) return null;
  const [hours = '', minutes = '00', half] = match[1] ? match.slice(1, 4) : match.slice(4);
  const hour = half ? (Number(hours) % 12) + (/p/i.test(half) ? 12 : 0) : Number(hours);
  return Number(hours) < 24 && Number(minutes) < 60 ? `${twoDigits(hour)}:${minutes}` : null;
}

function partsOf(text: string, order: DateOrder) {
  const date = fold(text.slice(0, CLOCK.exec(text)?.index));
  const numbers = date.replace(/^(\d{4})(\d\d)(\d\d)$/, '$1 $2 $3').match(/\d+/g) ?? [];
  const [a = '', b = '', c = ''] = numbers;
  const month = MONTHS.findIndex((name) => name.test(date)) + 1;
  if (month && numbers.length === 2) return a.length === 4 ? [a, month, b] : [b, month, a];
  if (numbers.length !== 3) return [];
  if (a.length === 4) return [a, b, c];
  return order === 'dayFirst' ? [c, b, a] : [c, a, b];
}

/** Null when the text is not a real date. `order` matters only for one such as 04/02/2027. */
export function parseDate(text: string, order: DateOrder): CalendarDate | null {
  if (/^[3-6]\d{4}(\.\d+)?$/.test(text))
    return shiftDate(SPREADSHEET_EPOCH, { days: parseInt(text, 10) });
  const [year = '', month = '', day = ''] = partsOf(text, order).map(String);
  const date = ZONED.test(text)
    ? localDate(new Date(text))
    : `${year.length === 2 ? `${year < '70' ? 20 : 19}${year}` : year}-${twoDigits(month)}-${twoDigits(day)}`;
  return isCalendarDate(date) ? date : null;
}

/** The one order in which this text is a real date, if there is only one. */
export function orderShownBy(text: string): DateOrder | null {
  const [, first, second] = DAY_AND_MONTH.exec(text) ?? [];
  if (Number(first) > 12 === Number(second) > 12) return null;
  return Number(first) > 12 ? 'dayFirst' : 'monthFirst';
}

export function needsOrder(text: string): boolean {
  const [match, first, second] = DAY_AND_MONTH.exec(text) ?? [];
  return (
    match !== undefined &&
    Number(first) !== Number(second) &&
    Math.min(Number(first), Number(second)) <= 12
  );
}
