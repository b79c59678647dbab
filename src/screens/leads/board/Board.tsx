import { useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { readStageTotals } from '../../../core/contacts/lead-list';
import { LEAD_STAGES } from '../../../core/db/tables/contacts';
import { useRead } from '../../../hooks/useRead';
import { useLeadSteps } from '../useLeadSteps';
import { Column } from './Column';
import { BOARD_MARGIN, COLUMN_GAP, COLUMN_WIDTH } from './geometry';
import { FloatingCard } from './LeadCard';
import { useCardDrag } from './useCardDrag';

const FLOATING_WIDTH = 208;
/** Keeps the name clear of the thumb. */
const FLOATING_LIFT = 64;

export function Board() {
  const totals = useRead(readStageTotals);
  const { move, askStage } = useLeadSteps();
  const { frameRef, scrollerRef, measure, scrolledTo, handlers, position, lifted, target } =
    useCardDrag(move);
  // Cards are drawn only in the columns that have come into view.
  const { width } = useWindowDimensions();
  const columnsUpTo = (x: number) => Math.ceil((x + width) / (COLUMN_WIDTH + COLUMN_GAP));
  const [reached, setReached] = useState(0);
  const underFinger = useAnimatedStyle(() => ({
    transform: [{ translateX: position.get().x }, { translateY: position.get().y }],
  }));

  return (
    <View ref={frameRef} onLayout={measure} style={styles.frame}>
      <ScrollView
        ref={scrollerRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        onScroll={({ nativeEvent }) => {
          scrolledTo(nativeEvent.contentOffset.x);
          setReached(Math.max(reached, columnsUpTo(nativeEvent.contentOffset.x)));
        }}
        scrollEventThrottle={16}
        contentContainerStyle={styles.columns}
      >
        {LEAD_STAGES.map((stage, index) => (
          <Column
            key={stage}
            stage={stage}
            total={totals?.find((total) => total.stage === stage)}
            isReached={index < Math.max(reached, columnsUpTo(0))}
            isTarget={stage === target}
            liftedId={lifted?.id}
            drag={handlers}
            onMove={askStage}
          />
        ))}
      </ScrollView>
      <Animated.View aria-hidden style={[styles.floating, underFinger]}>
        {lifted && <FloatingCard lead={lifted} />}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  columns: { gap: COLUMN_GAP, paddingHorizontal: BOARD_MARGIN },
  floating: {
    position: 'absolute',
    left: -FLOATING_WIDTH / 2,
    top: -FLOATING_LIFT,
    width: FLOATING_WIDTH,
    pointerEvents: 'none',
  },
});
