import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { duration } from '../../theme';
import { clampViewport, zoomViewport } from './zoom';

// The content is laid out larger and scaled down, so that its text stays sharp when zoomed.
const OVERSAMPLING = 2;
const DOUBLE_TAP_ZOOM = 2.5;

function ZoomableContent({ aspectRatio, viewSize, renderContent }) {
  const width = Math.min(viewSize.width, viewSize.height * aspectRatio);
  const photoSize = { width, height: width / aspectRatio };
  const viewport = useSharedValue({ scale: 1, x: 0, y: 0 });

  function getZoomedViewport(factor, x, y) {
    'worklet';
    const focus = { x: x - viewSize.width / 2, y: y - viewSize.height / 2 };
    return clampViewport(
      zoomViewport(viewport.get(), factor, focus),
      photoSize,
      viewSize,
    );
  }

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    viewport.set(getZoomedViewport(scaleChange, focalX, focalY));
  });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = viewport.get();
      viewport.set(
        clampViewport(
          { scale, x: x + changeX, y: y + changeY },
          photoSize,
          viewSize,
        ),
      );
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(20)
    .onStart(({ x, y }) => {
      const factor = viewport.get().scale > 1 ? 0 : DOUBLE_TAP_ZOOM;
      viewport.set(
        withTiming(getZoomedViewport(factor, x, y), {
          duration: duration.medium,
        }),
      );
    });

  const animatedStyle = useAnimatedStyle(() => {
    const { scale, x, y } = viewport.get();
    return {
      transform: [
        { translateX: x },
        { translateY: y },
        { scale: scale / OVERSAMPLING },
      ],
    };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View collapsable={false} style={styles.stage}>
        <Animated.View style={animatedStyle}>
          {renderContent(width * OVERSAMPLING)}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

/** Fits `renderContent(width)` in the free space, with pinch, pan and double-tap zoom. */
export function ZoomView(props) {
  const [viewSize, setViewSize] = useState(null);
  const measure = ({ nativeEvent: { layout } }) =>
    setViewSize({ width: layout.width, height: layout.height });
  return (
    <View testID="zoom-view" onLayout={measure} style={styles.view}>
      {viewSize && <ZoomableContent {...props} viewSize={viewSize} />}
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1 },
  stage: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
