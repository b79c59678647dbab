import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Inline, Stack } from './layout';
import { Text } from './Text';
import { radius, space, useColors } from './theme';

export function Card({ children }: { children: ReactNode }) {
  const { card, border } = useColors();
  return (
    <View style={[styles.card, styles.padded, { backgroundColor: card, borderColor: border }]}>
      {children}
    </View>
  );
}

/** One row of `Rows`, for a child that draws several. */
export function Ruled({ isFirst, children }: { isFirst: boolean; children: ReactNode }) {
  const { border } = useColors();
  return <View style={!isFirst && { borderTopWidth: 1, borderColor: border }}>{children}</View>;
}

/** A card of rows with a rule between each. With no rows, it draws nothing. */
export function Rows({ children }: { children: ReactNode }) {
  const { card, border } = useColors();
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) return null;
  return (
    <View style={[styles.card, { backgroundColor: card, borderColor: border }]}>
      {rows.map((row, index) => (
        <Ruled key={row.key} isFirst={index === 0}>
          {row}
        </Ruled>
      ))}
    </View>
  );
}

export function Section({
  title,
  action,
  children,
}: {
  title: string;
  action?: ReactNode;
  children: ReactNode;
}) {
  return (
    <Stack gap="sm">
      <Inline spread wrap>
        <Text variant="heading" role="heading">
          {title}
        </Text>
        {action && <View style={styles.action}>{action}</View>}
      </Inline>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: radius.card, overflow: 'hidden' },
  padded: { padding: space.lg, gap: space.md },
  // The action keeps its full target without making the heading taller.
  action: { marginVertical: -space.sm },
});
