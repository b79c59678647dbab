import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { StoredImage } from '../shared/StoredImage';

const MAX_ZOOM = 5;
const SWIPE_DISTANCE = 80;

interface ZoomablePhotoProps {
  path: string;
  label: string;
  onSwipe: (step: 1 | -1) => void;
}

/** Pinch to zoom. A drag moves a zoomed photo, and otherwise turns to the next one. */
export function ZoomablePhoto({ path, label, onSwipe }: ZoomablePhotoProps) {
  const zoom = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);

  function centreUnlessZoomed() {
    if (zoom.get() > 1) return;
    x.set(withTiming(0));
    y.set(withTiming(0));
  }

  const pinch = usePinchGesture({
    runOnJS: true,
    onUpdate: ({ scaleChange }) =>
      zoom.set(Math.min(MAX_ZOOM, Math.max(1, zoom.get() * scaleChange))),
    onDeactivate: () => centreUnlessZoomed(),
  });
  const pan = usePanGesture({
    runOnJS: true,
    maxPointers: 1,
    onUpdate: ({ changeX, changeY }) => {
      x.set(x.get() + changeX);
      if (zoom.get() > 1) y.set(y.get() + changeY);
    },
    onDeactivate: ({ translationX, canceled }) => {
      const isSwipe = !canceled && zoom.get() === 1 && Math.abs(translationX) > SWIPE_DISTANCE;
      centreUnlessZoomed();
      if (isSwipe) onSwipe(translationX < 0 ? 1 : -1);
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan);
  const placement = useAnimatedStyle(() => ({
    transform: [{ translateX: x.get() }, { translateY: y.get() }, { scale: zoom.get() }],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View style={styles.frame}>
        <Animated.View style={[styles.photo, placement]}>
          <StoredImage path={path} label={label} contentFit="contain" style={styles.photo} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  photo: { flex: 1, pointerEvents: 'none' },
});
