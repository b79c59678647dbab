import { DateTime, type DurationLike } from 'luxon';

/** `YYYY-MM-DD`, with no zone. Two of them compare correctly as text. */
export type CalendarDate = string;
/** `HH:mm` on the wall clock, wherever the phone is. */
export type WallTime = string;
/** An audit stamp in UTC, as `Date.toISOString` writes it. */
export type Timestamp = string;

export const twoDigits = (part: number | string) => String(part).padStart(2, '0');

/** The date on the device's wall calendar at that moment. */
export function localDate(moment: Date): CalendarDate {
  return `${moment.getFullYear()}-${twoDigits(moment.getMonth() + 1)}-${twoDigits(moment.getDate())}`;
}

/** The time on the device's wall clock at that moment. */
export function localTime(moment: Date): WallTime {
  return `${twoDigits(moment.getHours())}:${twoDigits(moment.getMinutes())}`;
}

// Arithmetic runs in UTC, where no day is short or long. Naming a locale saves a slow Intl look-up.
function toDateTime(date: CalendarDate): DateTime {
  return DateTime.fromMillis(Date.parse(date), { zone: 'utc', locale: 'en-US' });
}

function toCalendarDate(dateTime: DateTime): CalendarDate {
  const date = dateTime.toISODate();
  if (!date) throw new RangeError('Not a calendar date');
  return date;
}

export function isCalendarDate(text: string): boolean {
  return /^\d{4}-\d\d-\d\d$/.test(text) && toDateTime(text).toISODate() === text;
}

export function shiftDate(date: CalendarDate, by: DurationLike): CalendarDate {
  return toCalendarDate(toDateTime(date).plus(by));
}

export function startOf(unit: 'month' | 'quarter' | 'year', date: CalendarDate): CalendarDate {
  return toCalendarDate(toDateTime(date).startOf(unit));
}

export function daysBetween(from: CalendarDate, to: CalendarDate): number {
  return (Date.parse(to) - Date.parse(from)) / 86_400_000;
}
