import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import InfoIcon from 'lucide-react-native/icons/info';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';

import { hideToast, selectToast } from '../store/toast';
import { createStyles, radius, size, spacing } from '../theme';
import { AppText } from './AppText';
import { FadeIn } from './FadeIn';
import { Icon } from './Icon';
import { TextLink } from './TextLink';

const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 6000;
const ICONS = {
  success: CircleCheckIcon,
  info: InfoIcon,
  danger: CircleAlertIcon,
};

function Toast({ toast }) {
  const { messageKey, values, tone = 'success', onUndo } = toast;
  const styles = useStyles();
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const message = t(messageKey, values);
  const durationMs =
    onUndo || tone !== 'success' ? LONG_DURATION_MS : SHORT_DURATION_MS;

  // Depending on `toast` repeats the announcement when the same message is shown again.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(() => dispatch(hideToast()), durationMs);
    return () => clearTimeout(timer);
  }, [dispatch, durationMs, message, toast]);

  function undo() {
    dispatch(hideToast());
    onUndo();
  }

  return (
    <FadeIn style={[styles.toast, !onUndo && styles.passThrough]}>
      <View>
        <Icon icon={ICONS[tone]} color="onInverseSurface" size={18} />
      </View>
      <AppText variant="label" color="onInverseSurface" style={styles.message}>
        {message}
      </AppText>
      {onUndo && (
        <TextLink label={t('undo')} color="inversePrimary" onPress={undo} />
      )}
    </FadeIn>
  );
}

/** Shows the store's current toast above the tab bar, or above the keyboard while it is open. */
export function ToastHost() {
  const styles = useStyles();
  const toast = useSelector(selectToast);
  const bottom = useSafeAreaInsets().bottom + size.tabBar + spacing.xl;
  return (
    toast && (
      <KeyboardStickyView
        offset={{ opened: bottom - spacing.md }}
        style={[styles.host, { bottom }]}
      >
        <View role="status" style={styles.status}>
          <Toast toast={toast} />
        </View>
      </KeyboardStickyView>
    )
  );
}

const useStyles = createStyles(({ colors }) => ({
  host: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  status: { maxWidth: '100%', pointerEvents: 'box-none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 48,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.inverseSurface,
  },
  passThrough: { pointerEvents: 'none' },
  message: { flexShrink: 1, marginRight: spacing.xs },
}));
