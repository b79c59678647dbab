import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { radius, space, useColors } from './theme';

interface EmptyProps {
  icon: Glyph;
  title: string;
  /** What to do next. */
  hint?: string;
  children?: ReactNode;
}

export function Empty({ icon, title, hint, children }: EmptyProps) {
  return (
    <View style={styles.empty}>
      <View style={[styles.disc, { backgroundColor: useColors().accentSoft }]}>
        <Icon glyph={icon} ink="accent" size={26} />
      </View>
      <Text variant="strong" align="center">
        {title}
      </Text>
      {hint ? (
        <Text variant="caption" align="center">
          {hint}
        </Text>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: 'center', gap: space.sm, padding: space.xl },
  disc: { padding: space.lg, borderRadius: radius.pill },
});
