import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { shiftDate, type CalendarDate } from '../../../core/base/calendar';
import { useBusiness } from '../../../hooks/app';
import { Chip } from '../../../ui/Choice';
import { PickerField, type Labelled } from '../../../ui/Field';
import { Inline } from '../../../ui/layout';
import { Sheet } from '../../../ui/Sheet';
import { Calendar } from './Calendar';

export interface DateFieldProps extends Labelled {
  value: CalendarDate | null;
  onChange: (date: CalendarDate | null) => void;
  /** What having no date means. With it, the date can be cleared. */
  none?: string;
  max?: CalendarDate;
  /** Marks the days that have jobs. */
  showJobs?: boolean;
}

export function DateField({ value, onChange, none, max, showJobs, ...frame }: DateFieldProps) {
  const { format, today } = useBusiness();
  const [open, setOpen] = useState(false);
  const [month, setMonth] = useState(today);

  function pick(date: CalendarDate | null) {
    setOpen(false);
    onChange(date);
  }

  return (
    <>
      <PickerField
        {...frame}
        icon={CalendarDays}
        value={value && format.date(value)}
        placeholder={none}
        onPress={() => {
          setMonth(value ?? today);
          setOpen(true);
        }}
      />
      <Sheet title={frame.label} open={open} onClose={() => setOpen(false)}>
        <Calendar
          month={month}
          onMonthChange={setMonth}
          selected={value}
          onSelect={pick}
          max={max}
          showJobs={showJobs}
        />
        <Inline wrap>
          <Chip label="Today" onPress={() => pick(today)} />
          {!max && <Chip label="Tomorrow" onPress={() => pick(shiftDate(today, { days: 1 }))} />}
          {none ? <Chip label={none} onPress={() => pick(null)} /> : null}
        </Inline>
      </Sheet>
    </>
  );
}
