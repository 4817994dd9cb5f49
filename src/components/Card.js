import { View } from 'react-native';

import { createStyles, radius, spacing } from '../theme';

/** `variant` is `surface` or `tinted`. */
export function Card({ variant = 'surface', style, ...props }) {
  const styles = useStyles();
  return <View style={[styles.card, styles[variant], style]} {...props} />;
}

const useStyles = createStyles(({ colors }) => ({
  card: { padding: spacing.lg, borderRadius: radius.card, borderWidth: 1 },
  surface: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    boxShadow: `0 1px 3px ${colors.shadow}`,
  },
  tinted: {
    backgroundColor: colors.primarySurface,
    borderColor: colors.primaryBorder,
  },
}));
