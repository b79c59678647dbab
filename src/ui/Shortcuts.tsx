import { StyleSheet } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Inline } from './layout';
import { Text } from './Text';
import { radius, space, useColors } from './theme';
import { Touchable } from './Touchable';

export interface Shortcut {
  label: string;
  icon: Glyph;
  onPress: () => void;
}

/** A row of one-tap actions under a record's heading. Falsy entries are left out. */
export function Shortcuts({ items }: { items: (Shortcut | false | null | undefined | '')[] }) {
  const colors = useColors();
  if (!items.some(Boolean)) return null;
  return (
    <Inline wrap align="stretch">
      {items
        .map(
          (item) =>
            item && (
              <Touchable
                key={item.label}
                onPress={item.onPress}
                style={[
                  styles.shortcut,
                  { backgroundColor: colors.card, borderColor: colors.border },
                ]}
              >
                <Icon glyph={item.icon} ink="accent" />
                <Text variant="small" align="center">
                  {item.label}
                </Text>
              </Touchable>
            ),
        )
        .filter(Boolean)}
    </Inline>
  );
}

const styles = StyleSheet.create({
  shortcut: {
    flexGrow: 1,
    minWidth: 64,
    minHeight: 64,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    padding: space.xs,
    borderWidth: 1,
    borderRadius: radius.control,
  },
});
