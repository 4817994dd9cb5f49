import { createContext, useContext } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useScrollEdge } from '../hooks/useScrollEdge';
import { createStyles, spacing } from '../theme';

const ScrollInsetContext = createContext(0);

/** Returns the bottom padding, as a style, for the content of the Screen's scroll view. */
export function useScrollEndPadding() {
  return { paddingBottom: useContext(ScrollInsetContext) + spacing.lg };
}

/**
 * The background and safe area of a screen. In a tab, the tab bar covers the bottom inset. With
 * `isEdgeToEdge`, the screen ends in a scroll view, whose content passes under the home indicator.
 */
export function Screen({
  isTab = false,
  isEdgeToEdge = false,
  style,
  children,
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const padding = {
    paddingTop: insets.top,
    paddingBottom: isTab || isEdgeToEdge ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <ScrollInsetContext value={isEdgeToEdge ? insets.bottom : 0}>
      <View style={[styles.screen, padding, style]}>{children}</View>
    </ScrollInsetContext>
  );
}

/** A screen's scrolling content: gutters, gaps between cards, and the focused field kept visible. */
export function ScreenScrollView({ style, contentContainerStyle, ...props }) {
  const styles = useStyles();
  const endPadding = useScrollEndPadding();
  const scrollEdge = useScrollEdge();
  return (
    <KeyboardAwareScrollView
      bottomOffset={spacing.xxl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        endPadding,
        contentContainerStyle,
      ]}
      {...scrollEdge}
      style={[scrollEdge.style, style]}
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
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
