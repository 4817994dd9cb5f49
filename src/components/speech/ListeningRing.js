import { MAX_RECORDING_MS } from '@tolka/common';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '../../theme';
import { useElapsedMs } from './useElapsedMs';

const ARC_GAP = 6;
const LARGE_BUTTON_DIAMETER = 80;
const ARC_WIDTH = 3;

function Halo({ diameter, level, growth, opacity }) {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { scale: 1 + growth * (isMotionReduced ? 0.5 : 0.3 + 0.7 * level.get()) },
    ],
  }));
  const style = {
    width: diameter,
    height: diameter,
    borderRadius: diameter / 2,
    opacity,
    backgroundColor: colors.primaryContainer,
  };
  return <Animated.View style={[styles.layer, style, animatedStyle]} />;
}

/** Around a button of `buttonDiameter`: halos that follow the input `level`, and the time limit's arc. */
export function ListeningRing({ buttonDiameter, level, startedAtMs }) {
  const { colors } = useTheme();
  const fraction = useElapsedMs(startedAtMs) / MAX_RECORDING_MS;
  const radius = buttonDiameter / 2 + ARC_GAP;
  const diameter = 2 * radius + ARC_WIDTH;
  const growth = buttonDiameter > LARGE_BUTTON_DIAMETER ? 0.3 : 0.2;
  const center = diameter / 2;
  const arcLength = 2 * Math.PI * radius;
  const circle = {
    cx: center,
    cy: center,
    r: radius,
    strokeWidth: ARC_WIDTH,
    fill: 'none',
  };
  return (
    <View aria-hidden style={styles.ring}>
      <Halo diameter={diameter} level={level} growth={growth} opacity={0.5} />
      <Halo diameter={diameter} level={level} growth={growth / 2} opacity={1} />
      <View style={styles.layer}>
        <Svg width={diameter} height={diameter}>
          <Circle {...circle} stroke={colors.primaryBorder} />
          <Circle
            {...circle}
            stroke={colors.primary}
            strokeLinecap="round"
            strokeDasharray={[fraction * arcLength, arcLength]}
            transform={`rotate(-90 ${center} ${center})`}
          />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  layer: { position: 'absolute' },
});
