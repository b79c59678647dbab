import type { Line } from '../../../core/db/tables/pricing';
import { lineCents } from '../../../core/pricing/lines';
import { rateLabel } from '../../../core/settings/tax-rates';
import { useBusiness } from '../../../hooks/app';
import { Row } from '../../../ui/Row';

export function LineRow({ line, onPress }: { line: Line; onPress?: () => void }) {
  const { format, rates } = useBusiness();
  const rate = rates.find(({ id }) => id === line.taxRateId);
  const chargesTax = rate !== undefined || rates.some(({ retired }) => !retired);
  return (
    <Row
      title={line.description || 'No description'}
      detail={[
        `${format.quantity(line.quantityMilli)} × ${format.money(line.unitCents)}`,
        chargesTax && rateLabel(rate, format),
      ]}
      value={format.money(lineCents(line))}
      onPress={onPress}
    />
  );
}
