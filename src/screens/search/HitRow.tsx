import type { Hit } from '../../core/records/search';
import { useFormat } from '../../hooks/app';
import { Badge } from '../../ui/Badge';
import { Row } from '../../ui/Row';
import { RECORD_KINDS } from '../records/record-routes';

interface HitRowProps {
  hit: Hit;
  /** Says what kind of record it is, for lists that mix them. */
  labelled?: boolean;
  onPress: () => void;
}

export function HitRow({ hit, labelled, onPress }: HitRowProps) {
  const format = useFormat();
  const { kind, name, context, address, phoneOrEmail, date } = hit;
  return (
    <Row
      title={name}
      detail={[context, phoneOrEmail, date && format.date(date), address]}
      badge={labelled && <Badge label={RECORD_KINDS[kind].label} />}
      onPress={onPress}
    />
  );
}
