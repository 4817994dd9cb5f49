import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SheetHandle } from '../../components/SheetParts';
import { createStyles, radius, spacing } from '../../theme';

const SWIPE_DISTANCE = 12;

/** The surface below the photo. A swipe on its top calls `onExpand(isExpanded)`, if given. */
export function Panel({ header, onExpand, style, children }) {
  const styles = useStyles();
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
            <View style={styles.handle}>
              <SheetHandle />
            </View>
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
  top: { paddingTop: spacing.md },
  handle: { position: 'absolute', top: 0, left: 0, right: 0 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingHorizontal: 20,
  },
}));
