import { StyleSheet, View } from 'react-native';
import { Stack } from './layout';
import { Text } from './Text';
import { radius, useColors } from './theme';

/** `fraction` runs from 0 to 1. */
export function Progress({ label, fraction }: { label: string; fraction: number }) {
  const { sunken, accent } = useColors();
  const percent = Math.round(fraction * 100);
  return (
    <Stack gap="sm">
      <Text variant="caption">{label}</Text>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={[styles.bar, { backgroundColor: sunken }]}
      >
        <View style={[styles.bar, { width: `${percent}%`, backgroundColor: accent }]} />
      </View>
    </Stack>
  );
}

const styles = StyleSheet.create({ bar: { height: 8, borderRadius: radius.pill } });
