import { daysBetween } from '../../core/base/calendar';
import { dueMoment, type Due } from '../../core/follow-ups/times';
import { useBusiness, useNow } from '../../hooks/app';

const NEAR_DAYS: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };
/** Further off than this, a date needs its year more than its weekday. */
const FAR_DAYS = 180;

/** Puts a follow-up's time into words: `Tomorrow, 9:00 AM`. */
export function useDueWording() {
  const { format, today } = useBusiness();
  const now = useNow();
  return (due: Due) => {
    const days = daysBetween(today, due.dueOn);
    const day =
      NEAR_DAYS[days] ?? (Math.abs(days) > FAR_DAYS ? format.date : format.day)(due.dueOn);
    const when = days < 0 ? day : `${day}, ${format.time(due.dueTime)}`;
    const isOverdue = dueMoment(due) < now;
    return { text: isOverdue ? `Overdue · ${when}` : when, isOverdue };
  };
}
