import { View } from 'react-native';

import { createStyles, radius, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** A warning strip at the top of a screen, with an optional action as `children`. */
export function Banner({ icon, title, message, style, children }) {
  const styles = useStyles();
  return (
    <View role="alert" aria-live="polite" style={[styles.banner, style]}>
      <Icon icon={icon} color="warning" />
      <View style={styles.texts}>
        <AppText variant="label" color="warning">
          {title}
        </AppText>
        <AppText variant="secondary" color="warning">
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.warningBorder,
    backgroundColor: colors.warningSurface,
  },
  texts: { flex: 1 },
}));
