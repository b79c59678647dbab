import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { ScrollViewInstance, ViewInstance } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import type { LeadSummary } from '../../../core/contacts/lead-list';
import type { LeadStage } from '../../../core/db/tables/contacts';
import { edgeScroll, offsetOf, stageAt } from './geometry';

/** A stalled frame should not fling the board past several columns. */
const LONGEST_FRAME_MS = 50;

interface Finger {
  absoluteX: number;
  absoluteY: number;
}

export interface DragHandlers {
  lift: (lead: LeadSummary, finger: Finger) => void;
  follow: (finger: Finger) => void;
  drop: (lead: LeadSummary, finger: Finger & { canceled: boolean }) => void;
}

/** Calls back at each frame with the time since the last. Gives the function that stops it. */
function everyFrame(advance: (milliseconds: number) => void) {
  let last: number | undefined;
  let request = requestAnimationFrame(function step(time) {
    advance(Math.min(time - (last ?? time), LONGEST_FRAME_MS));
    last = time;
    request = requestAnimationFrame(step);
  });
  return () => cancelAnimationFrame(request);
}

/** Tracks the card under the finger and the column beneath it, and scrolls at the board's edges. */
export function useCardDrag(onDrop: (lead: LeadSummary, stage: LeadStage) => void) {
  const frameRef = useRef<ViewInstance>(null);
  const scrollerRef = useRef<ScrollViewInstance>(null);
  const frame = useRef({ left: 0, top: 0, width: Infinity });
  const offset = useRef(0);
  /** The finger, within the board's frame. */
  const finger = useRef({ x: 0, y: 0 });
  const position = useSharedValue({ x: 0, y: 0 });
  const [lifted, setLifted] = useState<LeadSummary>();
  const [target, setTarget] = useState<LeadStage>();

  const stageUnderFinger = () => stageAt(offset.current + finger.current.x);
  const measure = () =>
    frameRef.current?.measureInWindow((left, top, width) => {
      frame.current = { left, top, width };
    });

  function follow({ absoluteX, absoluteY }: Finger) {
    finger.current = { x: absoluteX - frame.current.left, y: absoluteY - frame.current.top };
    position.set(finger.current);
  }

  const advance = useEffectEvent((milliseconds: number) => {
    const x = edgeScroll(offset.current, finger.current.x, frame.current.width, milliseconds);
    if (x !== offset.current) scrollerRef.current?.scrollTo({ x, animated: false });
    offset.current = x;
    setTarget(stageUnderFinger());
  });

  useEffect(() => lifted && everyFrame((milliseconds) => advance(milliseconds)), [lifted]);

  const handlers: DragHandlers = {
    lift(lead, at) {
      measure();
      follow(at);
      setLifted(lead);
      setTarget(lead.stage);
    },
    follow,
    drop(lead, at) {
      follow(at);
      setLifted(undefined);
      const stage = stageUnderFinger();
      if (!stage || at.canceled) return;
      scrollerRef.current?.scrollTo({ x: offsetOf(stage, frame.current.width) });
      onDrop(lead, stage);
    },
  };

  // During a drag the offset is set here, and the scroller's reports lag behind it.
  const scrolledTo = (x: number) => void (lifted || (offset.current = x));

  return {
    frameRef,
    scrollerRef,
    measure,
    scrolledTo,
    handlers,
    position,
    lifted,
    target: lifted && target,
  };
}
