import { useState } from 'react';
import { usualPeriods, type Period } from '../../core/base/periods';
import { useBusiness } from '../../hooks/app';
import { useDialog } from '../../ui/Dialog';
import { PickerField } from '../../ui/Field';
import { Inline, Stack } from '../../ui/layout';
import { DateField } from './form/DateField';

const OTHER = 'Other dates';

interface PeriodFieldProps {
  value: Period;
  onChange: (period: Period) => void;
  /** Named periods to offer in place of the usual ones. */
  periods?: Record<string, Period>;
}

export function PeriodField({ value, onChange, periods }: PeriodFieldProps) {
  const { today, format } = useBusiness();
  const dialog = useDialog();
  const { from, to } = value;
  const named = periods ?? usualPeriods(today);
  const options = Object.entries(named).map(([label, period]) => ({ label, period }));
  const [name, setName] = useState(
    options.find(({ period }) => period.from === from && period.to === to)?.label ?? OTHER,
  );

  async function choose() {
    const chosen = await dialog.choose({
      title: 'Period',
      options: [...options, { label: OTHER, period: value }],
    });
    if (!chosen) return;
    setName(chosen.label);
    onChange(chosen.period);
  }

  // Moving one end past the other takes the other along.
  return (
    <Stack gap="sm">
      <PickerField
        label="Period"
        value={name}
        hint={name === OTHER ? undefined : `${format.date(from)} to ${format.date(to)}`}
        onPress={() => void choose()}
      />
      {name === OTHER && (
        <Inline gap="md" align="flex-start">
          <Stack fill>
            <DateField
              label="From"
              value={from}
              onChange={(date) => date && onChange({ from: date, to: date > to ? date : to })}
            />
          </Stack>
          <Stack fill>
            <DateField
              label="To"
              value={to}
              onChange={(date) => date && onChange({ from: date < from ? date : from, to: date })}
            />
          </Stack>
        </Inline>
      )}
    </Stack>
  );
}
