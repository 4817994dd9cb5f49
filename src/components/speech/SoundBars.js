import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { createStyles } from '../../theme';

const INPUT_HEIGHTS = [7, 13, 20, 11, 16, 9, 14, 19, 8, 5, 7, 12];
const OUTPUT_HEIGHTS = [7, 13, 18, 10];
const MIN_SCALE = 0.45;
const PULSE = { duration: 380 };

function Bar({ height, level, isInverted }) {
  const styles = useStyles();
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      {
        scaleY:
          MIN_SCALE +
          (1 - MIN_SCALE) * (isInverted ? 1 - level.get() : level.get()),
      },
    ],
  }));
  return <Animated.View style={[styles.bar, { height }, animatedStyle]} />;
}

/** A waveform that follows the shared value `level`. */
export function InputBars({ level }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.row}>
      {INPUT_HEIGHTS.map((height, index) => (
        <Bar key={index} height={height} level={level} />
      ))}
    </View>
  );
}

/** A waveform that pulses while something is read aloud. */
export function OutputBars() {
  const styles = useStyles();
  const level = useSharedValue(0.5);
  useEffect(() => {
    level.set(withRepeat(withTiming(1, PULSE), -1, true));
  }, [level]);
  return (
    <View aria-hidden style={styles.row}>
      {OUTPUT_HEIGHTS.map((height, index) => (
        <Bar
          key={index}
          height={height}
          level={level}
          isInverted={index % 2 === 1}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 3, height: 20 },
  bar: { width: 3, borderRadius: 2, backgroundColor: colors.primary },
}));
