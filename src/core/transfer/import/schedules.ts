import type { JobStatus, Recurrence } from '../../db/tables/jobs';
import { parseTime } from './dates';
import { unreadable, type Fields } from './fields';
import { squash } from './headings';
import type { Row } from './table';

const ONE_OFF = /^(?:|no|never|once|oneoff|onetime|doesnotrepeat|asneeded)$/;
const EVERY = /^(?:every)?(\d*)(week|month)(?:s|ly)?(?:on[a-z]+days?)?$/;
const OTHER_WORDS: Record<string, string> = {
  fortnightly: '2weeks',
  biweekly: '2weeks',
  everyotherweek: '2weeks',
  quarterly: '3months',
  yearly: '12months',
  annually: '12months',
};

function ruleOf(written: string): Omit<Recurrence, 'until'> | undefined {
  const words = squash(written);
  if (ONE_OFF.test(words)) return undefined;
  const [, count, unit] =
    EVERY.exec(OTHER_WORDS[words] ?? words) ??
    unreadable('repeats', written, 'Write it like “weekly” or “every 3 months”.');
  return { freq: unit === 'week' ? 'weekly' : 'monthly', interval: Number(count || 1) };
}

function timeOf(fields: Fields, row: Row) {
  const written = fields.value(row, 'time');
  if (written && !/^(any ?time|all day)$/i.test(written)) {
    return parseTime(written) ?? unreadable('time', written, 'Write it like 9:30 or 2 pm.');
  }
  // Midnight beside a date is how most systems write a date alone.
  const time = parseTime(fields.value(row, 'date'));
  return time === '00:00' ? null : time;
}

/** When a row's job happens. A job that is over starts no series. */
export function scheduleOf(fields: Fields, row: Row, status: JobStatus | undefined) {
  const scheduledOn = fields.date(row, 'date');
  const repeats =
    status === 'Completed' || status === 'Cancelled' ? '' : fields.value(row, 'repeats');
  const rule = ruleOf(repeats);
  if (rule && !scheduledOn) unreadable('repeats', repeats, 'A job that repeats needs a date.');
  const minutes = fields.value(row, 'minutes');
  return {
    scheduledOn,
    scheduledTime: scheduledOn && timeOf(fields, row),
    lengthMinutes: minutes && minutes !== '0' ? minutes : null,
    recurrence: rule && { ...rule, until: fields.date(row, 'until') },
  };
}
