import { useEffect, useRef, type ComponentRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from './theme';

interface ChipRowProps {
  /** How far along the chosen one is, from 0 to 1. Choosing brings it and the next into view. */
  chosenAt?: number;
  children: ReactNode;
}

/** A single line of chips or tabs, scrolling to the screen's edges when they do not fit. */
export function ChipRow({ chosenAt, children }: ChipRowProps) {
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const widths = useRef({ row: 0, content: 0 });
  useEffect(() => {
    const hidden = widths.current.content - widths.current.row;
    if (chosenAt !== undefined && hidden > 0) scroller.current?.scrollTo({ x: hidden * chosenAt });
  }, [chosenAt]);

  return (
    <ScrollView
      ref={scroller}
      onLayout={({ nativeEvent }) => (widths.current.row = nativeEvent.layout.width)}
      onContentSizeChange={(width) => (widths.current.content = width)}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bleed}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bleed: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
  chips: { flexGrow: 1, gap: space.sm, paddingHorizontal: space.lg },
});
