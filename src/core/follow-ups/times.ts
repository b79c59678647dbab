import {
  localDate,
  shiftDate,
  twoDigits,
  type CalendarDate,
  type WallTime,
} from '../base/calendar';

export interface Due {
  dueOn: CalendarDate;
  dueTime: WallTime;
}

const MORNING = '09:00';
const HOURS_LATER = 3;
const LATEST_HOUR = 22;

/** A date and time with no zone is read on the phone's own clock. */
export const dueMoment = ({ dueOn, dueTime }: Due) => new Date(`${dueOn}T${dueTime}:00`);

export const inTheMorning = (now: Date, days: number): Due => ({
  dueOn: shiftDate(localDate(now), { days }),
  dueTime: MORNING,
});

/** The one-tap times for setting or snoozing. Late in the evening there is no "later today". */
export function quickTimes(now: Date): { label: string; due: Due }[] {
  const hour = now.getHours() + HOURS_LATER;
  const later = { dueOn: localDate(now), dueTime: `${twoDigits(hour)}:00` };
  return [
    ...(hour <= LATEST_HOUR ? [{ label: 'Later today', due: later }] : []),
    { label: 'Tomorrow', due: inTheMorning(now, 1) },
    { label: 'Next week', due: inTheMorning(now, 7) },
  ];
}
