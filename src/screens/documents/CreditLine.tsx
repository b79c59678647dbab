import { useState } from 'react';
import { ONE_UNIT } from '../../core/base/money';
import type { CreditInput } from '../../core/billing/credit-notes';
import type { Line } from '../../core/db/tables/pricing';
import { lineCents } from '../../core/pricing/lines';
import { useFormat } from '../../hooks/app';
import type { Form } from '../../hooks/useFormValues';
import { Inline, Stack } from '../../ui/layout';
import { Checkbox, type ToggleProps } from '../../ui/Toggle';
import { DecimalField } from '../shared/form/DecimalField';
import { useField } from '../shared/form/fields';

interface CreditLineProps extends Pick<ToggleProps, 'value' | 'onChange'> {
  form: Form<CreditInput>;
  position: number;
  line: Line;
  leftCents: number;
}

/** One invoice line to tick, and then how many of it or how much. */
export function CreditLine({ form, position, line, leftCents, ...tick }: CreditLineProps) {
  const format = useFormat();
  const [amount, amountRef] = useField(form, `lineCents.${position}`);
  const [quantityMilli, setQuantity] = useState<number | null>(null);
  const sold = `${format.quantity(line.quantityMilli)} × ${format.money(line.unitCents)}`;

  function worth(typed: number | null) {
    if (typed === null) return leftCents;
    return Number.isNaN(typed) ? NaN : lineCents({ ...line, quantityMilli: typed });
  }
  // Once the amount is changed by itself, the quantity no longer describes it.
  const isCounted = Object.is(worth(quantityMilli), amount.value);

  function count(typed: number | null) {
    setQuantity(typed);
    amount.onChange(worth(typed));
  }

  return (
    <Stack gap="sm">
      <Checkbox
        {...tick}
        label={line.description}
        hint={leftCents < lineCents(line) ? `${sold} · ${format.money(leftCents)} left` : sold}
      />
      {tick.value && (
        <Inline gap="md" align="flex-start">
          {line.quantityMilli !== ONE_UNIT && (
            <Stack fill>
              <DecimalField
                label="Quantity"
                unit="quantity"
                value={isCounted ? quantityMilli : null}
                placeholder={amount.value === leftCents ? 'All' : undefined}
                onChange={count}
              />
            </Stack>
          )}
          <Stack fill>
            <DecimalField
              {...amount}
              ref={amountRef}
              label="Amount to credit"
              unit="money"
              empty={0}
            />
          </Stack>
        </Inline>
      )}
    </Stack>
  );
}
