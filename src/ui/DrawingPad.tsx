import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';
import { radius, useColors } from './theme';

interface DrawingProps {
  /** The coordinates of `strokes`, whatever the size on screen. */
  box: { width: number; height: number };
  /** SVG path data. */
  strokes: string;
}

/** Fills its parent with the strokes. */
export function Drawing({ box, strokes }: DrawingProps) {
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${box.width} ${box.height}`} style={styles.ink}>
      <Path
        d={strokes}
        fill="none"
        stroke={useColors().ink}
        strokeWidth={5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

interface DrawingPadProps extends DrawingProps {
  label: string;
  invalid?: boolean;
  /** Runs each time the finger lifts. */
  onChange: (strokes: string) => void;
}

/** A box to draw in with a finger. Keep it out of scroll views, which compete for the drag. */
export function DrawingPad({ box, strokes, label, invalid, onChange }: DrawingPadProps) {
  const colors = useColors();
  const [width, setWidth] = useState(box.width);
  const [wet, setWet] = useState('');
  // Touches can arrive faster than renders, so the stroke grows here and is only shown from state.
  const stroke = useRef('');

  function draw(path: string) {
    stroke.current = path;
    setWet(path);
  }
  function point({ x, y }: { x: number; y: number }) {
    const fit = (value: number, max: number) =>
      Math.round(Math.min(max, Math.max(0, (value * box.width) / width)));
    return `${fit(x, box.width)} ${fit(y, box.height)}`;
  }

  const pan = usePanGesture({
    runOnJS: true,
    minDistance: 0,
    maxPointers: 1,
    // A line of no length is the dot of an i.
    onBegin: (touch) => draw(`M${point(touch)}L${point(touch)}`),
    onUpdate: (touch) => draw(`${stroke.current}L${point(touch)}`),
    onFinalize: () => {
      onChange(strokes + stroke.current);
      draw('');
    },
  });

  return (
    <GestureDetector gesture={pan}>
      <View
        accessible
        role="img"
        aria-label={label}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={[
          styles.pad,
          { aspectRatio: box.width / box.height, backgroundColor: colors.card },
          { borderColor: invalid ? colors.danger : colors.outline },
        ]}
      >
        <View style={[styles.rule, { borderColor: colors.border }]} />
        <Drawing box={box} strokes={strokes + wet} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  pad: { width: '100%', borderWidth: 1, borderRadius: radius.control, overflow: 'hidden' },
  rule: { position: 'absolute', left: '6%', right: '6%', bottom: '22%', borderBottomWidth: 2 },
  ink: { position: 'absolute', pointerEvents: 'none' },
});
