import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { AppText } from './AppText';

/** An empty, denied or failed state: an illustration, one sentence, and actions as `children`. */
export function StateView({
  illustration,
  title,
  message,
  isCompact = false,
  style,
  children,
}) {
  return (
    <View style={[styles.container, style]}>
      {illustration && (
        <View style={[styles.illustration, !isCompact && styles.spaced]}>
          {illustration}
        </View>
      )}
      <AppText
        role="heading"
        variant={isCompact ? 'heading' : 'title'}
        align="center"
      >
        {title}
      </AppText>
      {message ? (
        <AppText
          variant={isCompact ? 'secondary' : 'body'}
          color="textSecondary"
          align="center"
          style={!isCompact && styles.message}
        >
          {message}
        </AppText>
      ) : null}
      {children ? (
        <View style={[styles.actions, !isCompact && styles.wideActions]}>
          {children}
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  illustration: {
    alignSelf: 'stretch',
    alignItems: 'center',
    marginBottom: spacing.sm,
  },
  spaced: { marginBottom: spacing.lg },
  message: { maxWidth: 320, marginTop: spacing.xs },
  actions: { gap: spacing.sm, marginTop: spacing.md },
  wideActions: { minWidth: 220, marginTop: 20 },
});
