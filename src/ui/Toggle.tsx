import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Stack } from './layout';
import { Text } from './Text';
import { radius, size, space, useColors } from './theme';
import { Touchable } from './Touchable';

export interface ToggleProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the target, which a thumb hits more easily than the mark alone. */
function Checkable({
  role,
  label,
  hint,
  value,
  onChange,
  children,
}: ToggleProps & { role: 'switch' | 'checkbox'; children: ReactNode }) {
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      {role === 'checkbox' && children}
      <Stack gap="none" fill>
        <Text>{label}</Text>
        {hint ? <Text variant="caption">{hint}</Text> : null}
      </Stack>
      {role === 'switch' && children}
    </Touchable>
  );
}

export function Toggle(props: ToggleProps) {
  const { accent, outline, card } = useColors();
  return (
    <Checkable {...props} role="switch">
      <View
        style={[
          styles.track,
          props.value
            ? { backgroundColor: accent, alignItems: 'flex-end' }
            : { backgroundColor: outline },
        ]}
      >
        <View style={[styles.thumb, { backgroundColor: card }]} />
      </View>
    </Checkable>
  );
}

export function Checkbox(props: ToggleProps) {
  const { accent, outline } = useColors();
  return (
    <Checkable {...props} role="checkbox">
      <View
        style={[
          styles.box,
          props.value ? { backgroundColor: accent, borderColor: accent } : { borderColor: outline },
        ]}
      >
        {props.value && <Icon glyph={Check} ink="onAccent" size={18} />}
      </View>
    </Checkable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: size.target, flexDirection: 'row', alignItems: 'center', gap: space.md },
  track: { width: 50, padding: 3, borderRadius: radius.pill },
  thumb: { width: 24, height: 24, borderRadius: radius.pill },
  box: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: 7,
  },
});
