import { useIsFocused } from '@react-navigation/native';
import { useId } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { spacing, useTheme } from '../../theme';

/** A light status bar on a fading scrim, which stays legible over any photo in both themes. */
export function MediaStatusBar() {
  const { colors } = useTheme();
  const isFocused = useIsFocused();
  const gradientId = useId();
  const height = useSafeAreaInsets().top + spacing.xxl;
  return (
    <View aria-hidden style={[styles.scrim, { height }]}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors.media} stopOpacity={0.72} />
            <Stop offset={0.45} stopColor={colors.media} stopOpacity={0.5} />
            <Stop offset={1} stopColor={colors.media} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={height} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: {
    position: 'absolute',
    zIndex: 1,
    top: 0,
    left: 0,
    right: 0,
    pointerEvents: 'none',
  },
});
