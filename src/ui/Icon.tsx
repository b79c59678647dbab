import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { useColors, type Ink } from './theme';

export type Glyph = LucideIcon;

export function Icon({
  glyph: Shape,
  ink = 'ink',
  size = 22,
}: {
  glyph: Glyph;
  ink?: Ink;
  size?: number;
}) {
  return (
    <View aria-hidden>
      <Shape color={useColors()[ink]} size={size} />
    </View>
  );
}
