import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { space, useColors, type Tone } from './theme';

export function Badge({ label, tone = 'neutral' }: { label: string; tone?: Tone }) {
  return (
    <View style={[styles.badge, { backgroundColor: useColors()[`${tone}Soft`] }]}>
      <Text variant="small" ink={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { maxWidth: '100%', paddingHorizontal: space.sm, paddingVertical: 2, borderRadius: 6 },
});
