import { StyleSheet, View } from 'react-native';
import { ChipRow } from './ChipRow';
import { FieldFrame, type Labelled } from './Field';
import { Text } from './Text';
import { radius, size, space, useColors } from './theme';
import { Touchable } from './Touchable';

export interface ChoiceProps<Value> {
  label: string;
  options: readonly { value: Value; label: string; color?: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Options from a record of labels by value. */
export function optionsFrom<Value extends string>(labels: Record<Value, string>) {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Leave it out for a chip that acts rather than selects. */
  selected?: boolean;
  /** Draws a dot of this colour before the label. */
  color?: string;
}

export function Chip({ label, selected, color, onPress }: ChipProps) {
  const { ink, card, border } = useColors();
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      onPress={onPress}
      style={styles.target}
    >
      <View
        style={[
          styles.chip,
          { backgroundColor: selected ? ink : card, borderColor: selected ? ink : border },
        ]}
      >
        {color ? (
          <View style={[styles.dot, { backgroundColor: color, borderColor: border }]} />
        ) : null}
        <Text variant="label" ink={selected ? 'ground' : 'ink'} align="center">
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

function Chips<Value>({
  label,
  options,
  value,
  onChange,
  wrap,
}: ChoiceProps<Value> & { wrap?: boolean }) {
  return (
    <View role="radiogroup" aria-label={label} style={[styles.chips, wrap && styles.wrapped]}>
      {options.map((option, index) => (
        <Chip
          key={index}
          label={option.label}
          color={option.color}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

/** One of a few options, all in view. */
export function Choice<Value>({ hint, error, ...chips }: ChoiceProps<Value> & Labelled) {
  return (
    <FieldFrame label={chips.label} hint={hint} error={error}>
      <Chips {...chips} wrap />
    </FieldFrame>
  );
}

/** A single line of chips that narrows a list, scrolling to the screen's edges. */
export function Filter<Value>(props: ChoiceProps<Value>) {
  return (
    <ChipRow>
      <Chips {...props} />
    </ChipRow>
  );
}

/** Switches between the views of one screen. */
export function Segments<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
  const { accent, border } = useColors();
  const index = options.findIndex((option) => option.value === value);
  return (
    <ChipRow chosenAt={index > 0 ? index / (options.length - 1) : 0}>
      <View role="tablist" aria-label={label} style={styles.segments}>
        {options.map((option) => {
          const selected = option.value === value;
          return (
            <Touchable
              key={option.label}
              role="tab"
              aria-selected={selected}
              onPress={() => onChange(option.value)}
              style={[styles.segment, { borderColor: selected ? accent : border }]}
            >
              <Text variant="label" ink={selected ? 'accent' : 'muted'} align="center">
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: size.target,
    minWidth: size.target,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: space.xs,
  },
  dot: { width: 14, height: 14, borderWidth: 1, borderRadius: radius.pill },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderWidth: 1,
    borderRadius: radius.sheet,
  },
  chips: { flexDirection: 'row', columnGap: space.sm },
  wrapped: { flexWrap: 'wrap' },
  segments: { flexGrow: 1, flexDirection: 'row' },
  segment: {
    flexGrow: 1,
    minHeight: size.target,
    justifyContent: 'center',
    paddingHorizontal: 10,
    borderBottomWidth: 2,
  },
});
