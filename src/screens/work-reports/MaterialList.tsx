import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { ONE_UNIT } from '../../core/base/money';
import type { ReportInput } from '../../core/jobs/work-reports';
import { suggestPrices } from '../../core/pricing/price-list';
import type { Form } from '../../hooks/useFormValues';
import { useRead } from '../../hooks/useRead';
import { IconButton } from '../../ui/Button';
import { Rows, Section } from '../../ui/Card';
import { Chip } from '../../ui/Choice';
import { Field, FieldError } from '../../ui/Field';
import { Inline, Stack } from '../../ui/layout';
import { Row } from '../../ui/Row';
import { space } from '../../ui/theme';
import { DecimalField } from '../shared/form/DecimalField';
import { useListField } from './useListField';

export function MaterialList({ form }: { form: Form<ReportInput> }) {
  const { items, errorAt, newest, add, change, remove } = useListField(form, 'materials');
  return (
    <Section title="Materials">
      <Rows>
        {items.map((material, index) => {
          const describe = (description: string) => change(index, { ...material, description });
          return (
            <View key={index} style={styles.row}>
              <Inline gap="none" align="flex-end">
                <Stack fill>
                  <Field
                    label={`Material ${index + 1}`}
                    autoFocus={index === newest}
                    value={material.description}
                    onChange={describe}
                  />
                </Stack>
                <View style={styles.quantity}>
                  <DecimalField
                    label="Quantity"
                    unit="quantity"
                    empty={0}
                    value={material.quantityMilli}
                    onChange={(quantity) =>
                      change(index, { ...material, quantityMilli: quantity ?? 0 })
                    }
                  />
                </View>
                <IconButton
                  label={`Remove material ${index + 1}`}
                  icon={X}
                  ink="muted"
                  onPress={() => remove(index)}
                />
              </Inline>
              <FieldError
                message={errorAt(index, 'description') ?? errorAt(index, 'quantityMilli')}
              />
              {index === newest && <KnownNames typed={material.description} onPick={describe} />}
            </View>
          );
        })}
        <Row
          icon={Plus}
          ink="accent"
          title="Add material"
          onPress={() => add({ description: '', quantityMilli: ONE_UNIT })}
        />
      </Rows>
    </Section>
  );
}

/** A material named as on the price list brings its price to the invoice. */
function KnownNames({ typed, onPick }: { typed: string; onPick: (name: string) => void }) {
  const names = useRead(suggestPrices, typed, false)?.map(({ description }) => description) ?? [];
  if (names.length === 0 || names.includes(typed)) return null;
  return (
    <Inline wrap gap="xs">
      {names.map((known) => (
        <Chip key={known} label={known} onPress={() => onPick(known)} />
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.xs, paddingLeft: space.lg, paddingVertical: space.md },
  quantity: { width: '26%', marginLeft: space.sm },
});
