import type { ReactNode } from 'react';
import { Refusal } from '../../core/base/refusal';
import { rowsAboveTotal } from '../../core/billing/figures';
import { useFormat } from '../../hooks/app';
import { Card } from '../../ui/Card';
import { Fact } from '../../ui/Row';
import { Text } from '../../ui/Text';

interface TotalsProps {
  /** The figures, or why they cannot be worked out yet. */
  figures: Parameters<typeof rowsAboveTotal>[0] | Refusal;
  children?: ReactNode;
}

export function Totals({ figures, children }: TotalsProps) {
  const format = useFormat();
  if (figures instanceof Refusal)
    return (
      <Card>
        <Text ink="muted">{figures.message}</Text>
      </Card>
    );
  return (
    <Card>
      {rowsAboveTotal(figures, format).map(({ label, cents }) => (
        <Fact key={label} label={label} value={format.money(cents)} />
      ))}
      <Fact strong label="Total" value={format.money(figures.totalCents)} />
      {children}
    </Card>
  );
}
