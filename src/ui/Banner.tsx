import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { StyleSheet, View } from 'react-native';
import { Button } from './Button';
import { Icon } from './Icon';
import { Stack } from './layout';
import { Text } from './Text';
import { radius, space, useColors } from './theme';

const GLYPHS = {
  neutral: Info,
  info: Info,
  success: CircleCheck,
  warning: CircleAlert,
  danger: CircleAlert,
};

interface BannerProps {
  message: string;
  tone?: keyof typeof GLYPHS;
  action?: { label: string; onPress: () => void };
}

export function Banner({ message, tone = 'info', action }: BannerProps) {
  return (
    <View style={[styles.banner, { backgroundColor: useColors()[`${tone}Soft`] }]}>
      <Icon glyph={GLYPHS[tone]} ink={tone} size={20} />
      <Stack gap="sm" fill align="flex-start">
        <Text variant="label" ink={tone} role={tone === 'danger' ? 'alert' : undefined}>
          {message}
        </Text>
        {action && <Button {...action} />}
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: space.sm, padding: space.md, borderRadius: radius.control },
});
