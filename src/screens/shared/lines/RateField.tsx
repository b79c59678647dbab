import { useState, type ReactNode } from 'react';
import { rateLabel } from '../../../core/settings/tax-rates';
import { useBusiness } from '../../../hooks/app';
import { Choice } from '../../../ui/Choice';
import { Inline, Stack } from '../../../ui/layout';
import { Checkbox } from '../../../ui/Toggle';

interface RateFieldProps {
  value: string | null;
  onChange: (taxRateId: string | null) => void;
  /** Shares the last row, at its right. */
  children?: ReactNode;
}

/** Nothing for a business with no tax, a tick box for one rate, and a choice among several. */
export function RateField({ value, onChange, children }: RateFieldProps) {
  const { rates, format } = useBusiness();
  // A line copied from a quote may hold a rate that has since been edited.
  const [original] = useState(value);
  const offered = rates.filter((rate) => !rate.retired || rate.id === original);
  const only = offered.length === 1 ? offered[0] : undefined;
  const options = [...offered, null].map((rate) => ({
    value: rate?.id ?? null,
    label: rateLabel(rate, format),
  }));
  return (
    <Stack gap="none">
      {offered.length > 1 && (
        <Choice label="Tax" options={options} value={value} onChange={onChange} />
      )}
      <Inline gap="none">
        <Stack fill>
          {only && (
            <Checkbox
              label="Taxable"
              hint={rateLabel(only, format)}
              value={value !== null}
              onChange={(on) => onChange(on ? only.id : null)}
            />
          )}
        </Stack>
        {children}
      </Inline>
    </Stack>
  );
}
