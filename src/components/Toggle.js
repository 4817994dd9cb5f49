import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';

import { createStyles, duration, radius } from '../theme';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 20;
const HIT_SLOP = 8;

/** The drawing of a switch, for a control that is itself the switch. */
export function ToggleTrack({ isOn }) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(isOn ? THUMB_TRAVEL : 0, {
          duration: duration.short,
        }),
      },
    ],
  }));
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View
        style={[styles.thumb, isOn && styles.thumbOn, thumbStyle]}
      />
    </View>
  );
}

export function Toggle({ label, isOn, onChange, style }) {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      hitSlop={HIT_SLOP}
      onPress={() => onChange(!isOn)}
      style={style}
    >
      <ToggleTrack isOn={isOn} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    width: 50,
    height: 30,
    padding: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.switchTrack,
  },
  trackOn: { backgroundColor: colors.primary },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: radius.pill,
    backgroundColor: colors.switchThumb,
  },
  thumbOn: { backgroundColor: colors.onPrimary },
}));
