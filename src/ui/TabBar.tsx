import { StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from './Icon';
import type { Shortcut } from './Shortcuts';
import { contentWidth, radius, space, useColors } from './theme';
import { Touchable } from './Touchable';

export function TabBar({ tabs }: { tabs: (Shortcut & { selected: boolean })[] }) {
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      style={{
        backgroundColor: colors.card,
        borderTopWidth: 1,
        borderColor: colors.border,
        paddingBottom: bottom,
      }}
    >
      <View role="tablist" aria-label="Main" style={styles.tabs}>
        {tabs.map(({ label, icon, selected, onPress }) => (
          <Touchable
            key={label}
            role="tab"
            aria-selected={selected}
            onPress={onPress}
            style={styles.tab}
          >
            <View
              style={[styles.pill, { backgroundColor: selected ? colors.accentSoft : colors.card }]}
            >
              <Icon glyph={icon} ink={selected ? 'accent' : 'muted'} />
            </View>
            {/* Five labels fit only at their own size, as in the systems' tab bars. */}
            <Text
              allowFontScaling={false}
              style={[styles.label, { color: selected ? colors.accent : colors.muted }]}
            >
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { ...contentWidth, flexDirection: 'row', paddingHorizontal: space.xs },
  tab: {
    flexGrow: 1,
    minWidth: 56,
    height: 62,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  pill: { paddingHorizontal: space.lg, paddingVertical: space.xs, borderRadius: radius.pill },
  label: { fontSize: 12, fontWeight: '600' },
});
