import type { ReactNode } from 'react';
import { View } from 'react-native';
import { space } from './theme';

interface StackProps {
  children: ReactNode;
  gap?: keyof typeof space | 'none';
  /** Takes the room that is left, in equal shares with any others that do. */
  fill?: boolean;
  align?: 'flex-start' | 'center' | 'flex-end' | 'stretch';
}

export function Stack({ children, gap = 'lg', fill, align }: StackProps) {
  return (
    <View
      style={{
        gap: gap === 'none' ? 0 : space[gap],
        flex: fill ? 1 : undefined,
        alignItems: align,
      }}
    >
      {children}
    </View>
  );
}

interface InlineProps extends StackProps {
  wrap?: boolean;
  /** Pushes the first and last child to the edges. */
  spread?: boolean;
}

export function Inline({
  children,
  gap = 'sm',
  fill,
  align = 'center',
  wrap,
  spread,
}: InlineProps) {
  return (
    <View
      style={{
        flexDirection: 'row',
        flex: fill ? 1 : undefined,
        gap: gap === 'none' ? 0 : space[gap],
        alignItems: align,
        flexWrap: wrap ? 'wrap' : 'nowrap',
        justifyContent: spread ? 'space-between' : 'flex-start',
      }}
    >
      {children}
    </View>
  );
}
