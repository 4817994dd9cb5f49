import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { getTextRegion } from '../../components/photo/overlay/layoutOverlay';
import { TranslatedPhoto } from '../../components/photo/TranslatedPhoto';
import { duration } from '../../theme';
import { clampViewport, getRegionViewport, zoomViewport } from './zoom';

// The photo is laid out larger and scaled down, so that its text stays sharp when zoomed.
const OVERSAMPLING = 2;
const DOUBLE_TAP_FACTOR = 2.5;
const FULL_WIDTH_VIEWPORT = { scale: 1, x: 0, y: 0 };
const TIMING = { duration: duration.medium };

function ZoomContainer({ viewSize, ...photoProps }) {
  const { photo, row } = photoProps;
  const blocks = row?.blocks;
  const sizes = useMemo(
    () => ({
      view: viewSize,
      photo: {
        width: viewSize.width,
        height: (viewSize.width * photo.height) / photo.width,
      },
    }),
    [photo, viewSize],
  );
  const defaultViewport = useMemo(
    () =>
      blocks
        ? getRegionViewport(getTextRegion(blocks, photo), sizes)
        : FULL_WIDTH_VIEWPORT,
    [blocks, photo, sizes],
  );
  const viewport = useSharedValue(defaultViewport);

  useEffect(() => {
    viewport.set(withTiming(defaultViewport, TIMING));
  }, [defaultViewport, viewport]);

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    viewport.set(
      zoomViewport(
        viewport.get(),
        scaleChange,
        { x: focalX, y: focalY },
        sizes,
      ),
    );
  });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = viewport.get();
      viewport.set(
        clampViewport({ scale, x: x + changeX, y: y + changeY }, sizes),
      );
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(20)
    .onStart(({ x, y }) => {
      const isZoomedIn = viewport.get().scale > defaultViewport.scale * 1.1;
      const nextViewport = isZoomedIn
        ? defaultViewport
        : zoomViewport(viewport.get(), DOUBLE_TAP_FACTOR, { x, y }, sizes);
      viewport.set(withTiming(nextViewport, TIMING));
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
      <View
        collapsable={false}
        style={[StyleSheet.absoluteFill, styles.container]}
      >
        <Animated.View style={animatedStyle}>
          <TranslatedPhoto
            {...photoProps}
            width={viewSize.width * OVERSAMPLING}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

/** A TranslatedPhoto with pinch, pan and double-tap zoom. By default it frames its text, and may overflow. */
export function ZoomablePhoto(props) {
  const [viewSize, setViewSize] = useState(null);
  const measureView = ({ nativeEvent: { layout } }) =>
    setViewSize({ width: layout.width, height: layout.height });
  return (
    <View testID="zoom-view" onLayout={measureView} style={styles.view}>
      {viewSize?.height > 0 && <ZoomContainer {...props} viewSize={viewSize} />}
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1 },
  container: { alignItems: 'center', justifyContent: 'center' },
});
