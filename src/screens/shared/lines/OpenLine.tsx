import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { View } from 'react-native';
import { suggestLines, type LineContext } from '../../../core/billing/suggestions';
import type { Line } from '../../../core/db/tables/pricing';
import { useFormat } from '../../../hooks/app';
import { useRead } from '../../../hooks/useRead';
import { IconButton } from '../../../ui/Button';
import { Rows } from '../../../ui/Card';
import { Field } from '../../../ui/Field';
import { Inline, Stack } from '../../../ui/layout';
import { Row } from '../../../ui/Row';
import { space } from '../../../ui/theme';
import { DecimalField } from '../form/DecimalField';
import { RateField } from './RateField';

interface OpenLineProps extends LineContext {
  line: Line;
  errorOf: (field: keyof Line) => string | undefined;
  autoFocus: boolean;
  canMove: { up: boolean; down: boolean };
  onChange: (line: Line) => void;
  onMove: (by: 1 | -1) => void;
  onRemove: () => void;
}

export function OpenLine({
  line,
  errorOf,
  customerId,
  pricesIncludeTax,
  autoFocus,
  canMove,
  onChange,
  onMove,
  onRemove,
}: OpenLineProps) {
  const format = useFormat();
  const [typed, setTyped] = useState('');
  const suggestions = useRead(suggestLines, typed, { customerId, pricesIncludeTax });

  function change(changes: Partial<Line>, search = '') {
    setTyped(search);
    onChange({ ...line, ...changes });
  }

  return (
    <View style={{ gap: space.md, padding: space.lg, paddingBottom: space.xs }}>
      <Field
        label="Description"
        kind="paragraph"
        autoFocus={autoFocus}
        value={line.description}
        error={errorOf('description')}
        onChange={(description) => change({ description }, description)}
      />
      <Rows>
        {typed !== '' &&
          suggestions?.map(({ id, listed, ...price }) => (
            <Row
              key={id}
              title={price.description}
              detail={listed ? 'Price list' : 'Used before'}
              value={format.money(price.unitCents)}
              onPress={() => change(price)}
            />
          ))}
      </Rows>
      <Inline gap="md" align="flex-start">
        <Stack fill>
          <DecimalField
            label="Quantity"
            unit="quantity"
            value={line.quantityMilli}
            error={errorOf('quantityMilli')}
            empty={0}
            onChange={(value) => change({ quantityMilli: value ?? 0 })}
          />
        </Stack>
        <Stack fill>
          <DecimalField
            label={pricesIncludeTax ? 'Price with tax' : 'Unit price'}
            unit="money"
            empty={0}
            value={line.unitCents}
            error={errorOf('unitCents')}
            onChange={(value) => change({ unitCents: value ?? 0 })}
          />
        </Stack>
      </Inline>
      <RateField value={line.taxRateId} onChange={(taxRateId) => change({ taxRateId })}>
        {canMove.up && (
          <IconButton label="Move up" icon={ArrowUp} ink="muted" onPress={() => onMove(-1)} />
        )}
        {canMove.down && (
          <IconButton label="Move down" icon={ArrowDown} ink="muted" onPress={() => onMove(1)} />
        )}
        <IconButton label="Remove line" icon={Trash} ink="danger" onPress={onRemove} />
      </RateField>
    </View>
  );
}
