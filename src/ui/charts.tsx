import { StyleSheet, View } from 'react-native';
import { Inline, Stack } from './layout';
import { Text } from './Text';
import { radius, size, space, useColors } from './theme';
import { Touchable } from './Touchable';

/** The colour of each series, in order. */
export const SERIES_TONES = ['accent', 'secondSeries'] as const;

const percent = (fraction: number) => `${Math.max(0, fraction || 0) * 100}%` as const;

interface BarProps {
  label: string;
  detail?: string;
  value: string;
  /** Of the longest bar. */
  fraction: number;
  tone?: (typeof SERIES_TONES)[number];
  onPress: () => void;
}

/** One bar of a horizontal chart, with its figure. */
export function Bar({ label, detail, value, fraction, tone = 'accent', onPress }: BarProps) {
  const colors = useColors();
  return (
    <Touchable onPress={onPress} style={styles.bar}>
      <Inline spread wrap gap="xs">
        <Text>
          {label}
          {detail ? <Text variant="caption">{` · ${detail}`}</Text> : null}
        </Text>
        <Text variant="strong">{value}</Text>
      </Inline>
      <View style={[styles.track, { backgroundColor: colors.sunken }]}>
        <View style={[styles.track, { width: percent(fraction), backgroundColor: colors[tone] }]} />
      </View>
    </Touchable>
  );
}

interface ColumnsProps {
  series: string[];
  /** One value for each series. */
  groups: number[][];
  first: string;
  last: string;
}

/** Series side by side over time. It shows the shape; the figures belong in a list beside it. */
export function Columns({ series, groups, first, last }: ColumnsProps) {
  const colors = useColors();
  const tallest = Math.max(...groups.flat());
  const colorOf = (index: number) => colors[SERIES_TONES[index] ?? 'neutral'];
  return (
    <Stack gap="xs">
      <Inline gap="lg" wrap>
        {series.map((name, index) => (
          <Inline key={name} gap="xs">
            <View style={[styles.key, { backgroundColor: colorOf(index) }]} />
            <Text variant="small" ink="muted">
              {name}
            </Text>
          </Inline>
        ))}
      </Inline>
      <View
        accessible
        role="img"
        aria-label={`${series.join(' and ')}, ${first} to ${last}`}
        style={[styles.plot, { borderColor: colors.outline }]}
      >
        {groups.map((values, group) => (
          <View key={group} style={styles.group}>
            {values.map((value, index) => (
              <View
                key={index}
                style={[
                  styles.column,
                  { height: percent(value / tallest), backgroundColor: colorOf(index) },
                ]}
              />
            ))}
          </View>
        ))}
      </View>
      <Inline spread>
        <Text variant="small" ink="muted">
          {first}
        </Text>
        <Text variant="small" ink="muted" align="right">
          {last}
        </Text>
      </Inline>
    </Stack>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: size.target, gap: 6, paddingHorizontal: space.lg, paddingVertical: space.md },
  track: { height: 8, borderRadius: radius.pill },
  key: { width: 10, height: 10, borderRadius: 3 },
  plot: { height: 140, flexDirection: 'row', marginTop: space.sm, borderBottomWidth: 1 },
  group: { flex: 1, flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'center' },
  column: { width: '36%', maxWidth: 28, borderTopLeftRadius: 3, borderTopRightRadius: 3 },
});
