import { Card } from '../../ui/Card';
import { Choice, optionsFrom } from '../../ui/Choice';
import type { ChoosingProps } from './ColumnMapping';

const ORDERS = optionsFrom({ dayFirst: 'Day first', monthFirst: 'Month first' });

/** Asks what the file's own values cannot settle. */
export function Doubts({ incoming: { plan, choices }, onChoose }: ChoosingProps) {
  const { dateOrder: date, decimalMark: amount } = plan.doubts;
  if (!date && !amount) return null;
  const [written, other] = amount?.includes(',') ? ([',', '.'] as const) : (['.', ','] as const);
  return (
    <Card>
      {date ? (
        <Choice
          label={`How is a date such as ${date} written?`}
          options={ORDERS}
          value={choices.dateOrder}
          onChange={(dateOrder) => onChoose({ dateOrder })}
        />
      ) : null}
      {amount ? (
        <Choice
          label={`What does the mark in ${amount} separate?`}
          options={[
            { value: other, label: 'Thousands' },
            { value: written, label: 'Decimals' },
          ]}
          value={choices.decimalMark}
          onChange={(decimalMark) => onChoose({ decimalMark })}
        />
      ) : null}
    </Card>
  );
}
