import type { ReactElement } from 'react';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import type { LeadSummary } from '../../../core/contacts/lead-list';
import type { DragHandlers } from './useCardDrag';

const HOLD_MS = 300;

interface DraggableProps {
  lead: LeadSummary;
  drag: DragHandlers;
  children: ReactElement;
}

/** For a card's grip. */
export function DragAtOnce({ lead, drag, children }: DraggableProps) {
  const pan = usePanGesture({
    runOnJS: true,
    // It must claim the touch before a scroller does.
    minDistance: 1,
    onActivate: (finger) => drag.lift(lead, finger),
    onUpdate: (finger) => drag.follow(finger),
    onDeactivate: (finger) => drag.drop(lead, finger),
  });
  return <GestureDetector gesture={pan}>{children}</GestureDetector>;
}

/** For the rest of a card, where a swipe must still scroll the board. */
export function DragAfterHold({ lead, drag, children }: DraggableProps) {
  const pan = usePanGesture({
    runOnJS: true,
    enabled: !lead.customerId,
    activateAfterLongPress: HOLD_MS,
    onActivate: (finger) => drag.lift(lead, finger),
    onUpdate: (finger) => drag.follow(finger),
    onDeactivate: (finger) => drag.drop(lead, finger),
  });
  return <GestureDetector gesture={pan}>{children}</GestureDetector>;
}
