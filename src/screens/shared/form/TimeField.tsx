import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import type { WallTime } from '../../../core/base/calendar';
import { useFormat } from '../../../hooks/app';
import { Button } from '../../../ui/Button';
import { Choice } from '../../../ui/Choice';
import { PickerField, type Labelled } from '../../../ui/Field';
import { Inline } from '../../../ui/layout';
import { Sheet } from '../../../ui/Sheet';

export interface TimeFieldProps extends Labelled {
  value: WallTime | null;
  onChange: (time: WallTime | null) => void;
  /** What having no time means. With it, the time can be cleared. */
  none?: string;
}

const twoDigits = (part: number) => String(part).padStart(2, '0');
/** The working day comes first. */
const HOURS = Array.from({ length: 24 }, (_, index) => twoDigits((index + 6) % 24));
const MINUTES = Array.from({ length: 12 }, (_, index) => twoDigits(index * 5));

export function TimeField({ value, onChange, none, ...frame }: TimeFieldProps) {
  const format = useFormat();
  const [open, setOpen] = useState(false);
  const [hour, minute] = value?.split(':') ?? [];

  function finish(time: WallTime | null) {
    setOpen(false);
    if (time !== value) onChange(time);
  }

  return (
    <>
      <PickerField
        {...frame}
        icon={Clock}
        value={value && format.time(value)}
        placeholder={none}
        onPress={() => setOpen(true)}
      />
      <Sheet title={frame.label} open={open} onClose={() => setOpen(false)}>
        <Choice
          label="Hour"
          options={HOURS.map((option) => ({ value: option, label: format.hour(`${option}:00`) }))}
          value={hour}
          onChange={(chosen) => onChange(`${chosen}:${minute ?? '00'}`)}
        />
        <Choice
          label="Minute"
          options={MINUTES.map((option) => ({ value: option, label: `:${option}` }))}
          value={minute}
          onChange={(chosen) => onChange(`${hour ?? '09'}:${chosen}`)}
        />
        <Inline>
          {none ? <Button fill label={none} onPress={() => finish(null)} /> : null}
          <Button fill kind="main" label="Done" onPress={() => finish(value)} />
        </Inline>
      </Sheet>
    </>
  );
}
