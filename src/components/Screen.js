import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, spacing } from '../theme';

/** The background and safe area of a screen. In a tab, the tab bar covers the bottom inset. */
export function Screen({ isTab = false, style, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const padding = {
    paddingTop: insets.top,
    paddingBottom: isTab ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return <View style={[styles.screen, padding, style]}>{children}</View>;
}

/** A screen's scrolling content: gutters, gaps between cards, and the focused field kept visible. */
export function ScreenScrollView({ contentContainerStyle, ...props }) {
  const styles = useStyles();
  return (
    <KeyboardAwareScrollView
      bottomOffset={spacing.xxl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...props}
    />
  );
}

/** The buttons pinned below a screen's content. */
export function ScreenFooter({ style, ...props }) {
  const styles = useStyles();
  return <View style={[styles.footer, style]} {...props} />;
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
}));
