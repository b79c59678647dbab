import { createContext, use, type ReactNode } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';
import { useColors, type Ink } from './theme';

interface TextProps {
  children: ReactNode;
  variant?: keyof typeof variants;
  ink?: Ink;
  align?: 'center' | 'right';
  lines?: number;
  role?: 'heading' | 'alert';
}

/** Body text at 200%. Type that starts larger grows less, as the systems' own titles do. */
const LARGEST_SIZE = 34;
const MostGrowth = createContext(2);

/** Holds back the system text size where there is no room to scroll: bars, grids and columns. */
export function Compact({ children }: { children: ReactNode }) {
  return <MostGrowth value={1.3}>{children}</MostGrowth>;
}

export function Text({ children, variant = 'body', ink, align, lines, role }: TextProps) {
  const color = useColors()[ink ?? (variant === 'caption' ? 'muted' : 'ink')];
  return (
    <NativeText
      role={role}
      numberOfLines={lines}
      maxFontSizeMultiplier={Math.min(use(MostGrowth), LARGEST_SIZE / variants[variant].fontSize)}
      style={[styles.base, variants[variant], { color, textAlign: align ?? 'left' }]}
    >
      {children}
    </NativeText>
  );
}

const styles = StyleSheet.create({ base: { flexShrink: 1, fontVariant: ['tabular-nums'] } });

const variants = StyleSheet.create({
  figure: { fontSize: 34, lineHeight: 40, fontWeight: '700', letterSpacing: -0.6 },
  title: { fontSize: 28, lineHeight: 34, fontWeight: '700', letterSpacing: -0.4 },
  heading: { fontSize: 20, lineHeight: 26, fontWeight: '700', letterSpacing: -0.2 },
  strong: { fontSize: 17, lineHeight: 23, fontWeight: '600' },
  body: { fontSize: 17, lineHeight: 23 },
  label: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 15, lineHeight: 20 },
  small: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
});
