import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';

import { AppText } from '../../components/AppText';
import { ListCard } from '../../components/ListCard';
import { createStyles, duration, radius, spacing, useTheme } from '../../theme';

const AnimatedPath = Animated.createAnimatedComponent(Path);
const MARKER_SIZE = 26;
const TICK_LENGTH = 17;

function Tick() {
  const { colors } = useTheme();
  const hiddenLength = useSharedValue(TICK_LENGTH);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: hiddenLength.get(),
  }));
  useEffect(() => {
    hiddenLength.set(withTiming(0, { duration: duration.medium }));
  }, [hiddenLength]);

  return (
    <Svg width={MARKER_SIZE} height={MARKER_SIZE}>
      <Circle cx={13} cy={13} r={13} fill={colors.success} />
      <AnimatedPath
        d="M7.5 13.5l3.8 3.8 7.2-8"
        fill="none"
        stroke={colors.surface}
        strokeWidth={2.4}
        strokeLinecap="round"
        strokeLinejoin="round"
        strokeDasharray={[TICK_LENGTH, TICK_LENGTH]}
        animatedProps={animatedProps}
      />
    </Svg>
  );
}

/** `items` are `{label, isDone}`. A row's number turns into a green tick once it is done. */
export function SetupChecklist({ items }) {
  const styles = useStyles();
  const { t } = useTranslation('onboarding');
  return (
    <ListCard>
      {items.map(({ label, isDone }, index) => {
        const status = t(isDone ? 'checklist.done' : 'checklist.notYet');
        return (
          <View
            key={label}
            accessible
            aria-label={`${label}: ${status}`}
            style={styles.row}
          >
            {isDone ? (
              <Tick />
            ) : (
              <View style={styles.number}>
                <AppText
                  variant="captionStrong"
                  color="textSecondary"
                  allowFontScaling={false}
                >
                  {index + 1}
                </AppText>
              </View>
            )}
            <AppText variant="bodyMedium" style={styles.label}>
              {label}
            </AppText>
            <AppText
              variant={isDone ? 'label' : 'secondary'}
              color={isDone ? 'success' : 'textSecondary'}
            >
              {status}
            </AppText>
          </View>
        );
      })}
    </ListCard>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  number: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  label: { flex: 1 },
}));
