import ArrowLeftRightIcon from 'lucide-react-native/icons/arrow-left-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';

import { useServices } from '../../hooks/useServices';
import { createStyles, duration, radius } from '../../theme';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

export function SwapButton({ disabled, onPress }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { haptics } = useServices();
  const [swapCount, setSwapCount] = useState(0);
  const rotation = useAnimatedStyle(() => ({
    transform: [
      {
        rotate: withTiming(`${swapCount * 180}deg`, {
          duration: duration.medium,
        }),
      },
    ],
  }));

  function swap() {
    haptics.tap();
    setSwapCount(swapCount + 1);
    onPress();
  }

  return (
    <Touchable
      aria-label={t('language.swap')}
      disabled={disabled}
      hitSlop={1}
      onPress={swap}
      style={styles.button}
    >
      <Animated.View style={rotation}>
        <Icon
          icon={ArrowLeftRightIcon}
          color={disabled ? 'textSecondary' : 'primary'}
          size={18}
        />
      </Animated.View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    width: 42,
    height: 42,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceMuted,
  },
}));
