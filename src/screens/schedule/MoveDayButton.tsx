import CalendarArrowDown from 'lucide-react-native/icons/calendar-arrow-down';
import { useState } from 'react';
import { shiftDate, type CalendarDate } from '../../core/base/calendar';
import { counted } from '../../core/base/format';
import { moveDay, moveJobsTo } from '../../core/jobs/moving';
import { useFormat } from '../../hooks/app';
import { useAction } from '../../hooks/useAction';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { Calendar } from '../shared/form/Calendar';
import { useOfferUndo } from '../shared/useOfferUndo';

/** For a wet day: moves everything still to do, with Undo. */
export function MoveDayButton({ day, count }: { day: CalendarDate; count: number }) {
  const format = useFormat();
  const offerUndo = useOfferUndo();
  const { run } = useAction();
  const [open, setOpen] = useState(false);
  const [month, setMonth] = useState(day);
  const [target, setTarget] = useState(day);

  function begin() {
    setMonth(shiftDate(day, { days: 1 }));
    setTarget(day);
    setOpen(true);
  }

  // The write waits for the sheet to go, since a failure would need a sheet of its own.
  function moveIfChosen() {
    if (target === day) return;
    run(async (store) => {
      const ids = await store.write(moveDay, day, target);
      offerUndo(`${counted(ids.length, 'job')} moved to ${format.day(target)}`, () =>
        store.write(moveJobsTo, ids, day),
      );
    });
  }

  return (
    <>
      <Button kind="quiet" icon={CalendarArrowDown} label="Move day" onPress={begin} />
      <Sheet
        title={`Move ${counted(count, 'job')} to`}
        open={open}
        onClose={() => setOpen(false)}
        onClosed={moveIfChosen}
      >
        <Text variant="caption">
          Each keeps its time. Later visits of a series stay where they are.
        </Text>
        <Calendar
          showJobs
          month={month}
          onMonthChange={setMonth}
          selected={day}
          onSelect={(date) => {
            setTarget(date);
            setOpen(false);
          }}
        />
      </Sheet>
    </>
  );
}
