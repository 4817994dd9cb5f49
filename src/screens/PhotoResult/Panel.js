import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Touchable } from '../../components/Touchable';
import { createStyles, radius, spacing } from '../../theme';

const SWIPE_DISTANCE = 12;
const HANDLE_HIT_SLOP = { top: 20, bottom: 6 };

/** The surface below the photo. With `onExpand`, a tap or swipe on its top expands or collapses it. */
export function Panel({ header, isExpanded, onExpand, style, children }) {
  const styles = useStyles();
  const { t } = useTranslation('camera');
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.md);
  const swipe = Gesture.Pan()
    .enabled(Boolean(onExpand))
    .runOnJS(true)
    .activeOffsetY([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .onEnd(({ translationY }) => onExpand(translationY < 0));

  return (
    <View style={[styles.panel, { paddingBottom }, style]}>
      <GestureDetector gesture={swipe}>
        <View collapsable={false} style={styles.top}>
          {onExpand && (
            <Touchable
              aria-label={t(isExpanded ? 'collapseList' : 'expandList')}
              hitSlop={HANDLE_HIT_SLOP}
              onPress={() => onExpand(!isExpanded)}
              style={styles.handleTarget}
            >
              <View style={styles.handle} />
            </Touchable>
          )}
          <View style={styles.header}>{header}</View>
        </View>
      </GestureDetector>
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panel: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  top: { paddingTop: spacing.sm, paddingBottom: 2 },
  handleTarget: {
    position: 'absolute',
    zIndex: 1,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: 7,
  },
  handle: {
    width: 36,
    height: 5,
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingHorizontal: 20,
  },
}));
