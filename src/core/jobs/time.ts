import type { Timestamp, WallTime } from '../base/calendar';

export const MAX_MINUTES_SPENT = 9999 * 60;

export interface Slot {
  scheduledTime: WallTime | null;
  lengthMinutes: number | null;
}

const minuteOfDay = (time: WallTime) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

/** Whether two jobs of one day clash. One with no length takes only the minute that it starts. */
export function overlap(a: Slot, b: Slot): boolean {
  if (!a.scheduledTime || !b.scheduledTime) return false;
  const gap = minuteOfDay(b.scheduledTime) - minuteOfDay(a.scheduledTime);
  return gap < (a.lengthMinutes ?? 1) && -gap < (b.lengthMinutes ?? 1);
}

/** `45 min`, `2 h`, `1 h 30 min` */
export function describeMinutes(total: number): string {
  const hours = Math.floor(total / 60);
  const minutes = total % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

export interface TimeSpent {
  minutesSpent: number;
  /** A running timer is only the moment that it began, so it needs no running app. */
  timerStartedAt: Timestamp | null;
}

/** Never negative, even when the phone's clock has been put back. */
export const secondsSince = (start: Timestamp, now: Timestamp) =>
  Math.max(0, Math.floor((Date.parse(now) - Date.parse(start)) / 1000));

/** Adds what the timer has run, to the nearest minute. */
export function stopTimer({ minutesSpent, timerStartedAt }: TimeSpent, now: Timestamp): TimeSpent {
  const timed = timerStartedAt ? Math.round(secondsSince(timerStartedAt, now) / 60) : 0;
  return { minutesSpent: Math.min(minutesSpent + timed, MAX_MINUTES_SPENT), timerStartedAt: null };
}
