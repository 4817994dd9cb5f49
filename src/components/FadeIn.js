import { useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { duration } from '../theme';

/** A View that fades in when it mounts. Reanimated skips the fade under Reduce Motion. */
export function FadeIn({ style, ...props }) {
  const opacity = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withTiming(1, { duration: duration.short }));
  }, [opacity]);
  return <Animated.View style={[style, animatedStyle]} {...props} />;
}
