import Trash2Icon from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { createStyles, duration, MAX_HEADER_FONT_SCALE } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const BUTTON_WIDTH = 80;
const ACTIVATION_DISTANCE = 12;
const TIMING = { duration: duration.short };

/** Returns the props that give a row's main control the screen-reader equivalent of the swipe. */
export function useDeleteAction(onDelete) {
  const { t } = useTranslation();
  return {
    accessibilityActions: [{ name: 'delete', label: t('delete') }],
    onAccessibilityAction: event =>
      event.nativeEvent.actionName === 'delete' && onDelete(),
  };
}

/**
 * A short swipe to the left reveals Delete; a swipe across half the screen deletes at once.
 * `children(isSwiped)` renders the row, which ignores presses while it is swiped.
 */
export function SwipeToDelete({ onDelete, children }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const [isRevealed, setIsRevealed] = useState(false);
  const offset = useSharedValue(0);
  const rowStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }],
  }));

  function close() {
    offset.set(
      withTiming(0, TIMING, isFinished => {
        'worklet';
        if (isFinished) {
          scheduleOnRN(setIsRevealed, false);
        }
      }),
    );
  }

  const swipe = Gesture.Pan()
    .activeOffsetX([
      -ACTIVATION_DISTANCE,
      isRevealed ? ACTIVATION_DISTANCE : width,
    ])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => scheduleOnRN(setIsRevealed, true))
    .onChange(event => offset.set(Math.min(0, offset.get() + event.changeX)))
    .onEnd((_event, wasCompleted) => {
      if (wasCompleted && offset.get() < -width / 2) {
        scheduleOnRN(onDelete);
      } else if (offset.get() < -BUTTON_WIDTH / 2) {
        offset.set(withTiming(-BUTTON_WIDTH, TIMING));
      } else {
        scheduleOnRN(close);
      }
    });

  return (
    <View>
      {isRevealed && (
        <View style={styles.underlay}>
          <Touchable onPress={onDelete} style={styles.button}>
            <Icon icon={Trash2Icon} color="onDangerFill" />
            <AppText
              variant="captionStrong"
              color="onDangerFill"
              maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            >
              {t('delete')}
            </AppText>
          </Touchable>
        </View>
      )}
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <Animated.View style={[styles.row, rowStyle]}>
          {children(isRevealed)}
          {isRevealed && (
            <Pressable
              accessible={false}
              onPress={close}
              style={StyleSheet.absoluteFill}
            />
          )}
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { backgroundColor: colors.surface },
  underlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'flex-end',
    backgroundColor: colors.dangerFill,
  },
  button: {
    flex: 1,
    width: BUTTON_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
}));
