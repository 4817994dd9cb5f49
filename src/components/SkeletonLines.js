import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useServices } from '../hooks/useServices';
import { spacing, useTheme } from '../theme';

const SHIMMER_DURATION_MS = 1200;

/** Loading placeholders: one bar for each of `lines` (`{width, height}`). */
export function SkeletonLines({ lines, label, isTinted = false }) {
  const { Skeleton } = useServices();
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <View accessible role="progressbar" aria-label={label}>
      <Skeleton
        backgroundColor={isTinted ? colors.primaryContainer : colors.border}
        highlightColor={isTinted ? colors.primarySurface : colors.surfaceMuted}
        speed={isMotionReduced ? 0 : SHIMMER_DURATION_MS}
      >
        <View>
          {lines.map(({ width, height }, index) => (
            <View
              key={index}
              style={{
                width,
                height,
                borderRadius: spacing.sm,
                marginTop: index === 0 ? 0 : spacing.md,
              }}
            />
          ))}
        </View>
      </Skeleton>
    </View>
  );
}
