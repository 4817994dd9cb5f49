import { View } from 'react-native';

import { createStyles, radius, spacing } from '../../theme';

/** The raised surface above the tab bar that holds a screen's microphones. */
export function ControlPanel({ style, ...props }) {
  const styles = useStyles();
  return <View style={[styles.panel, style]} {...props} />;
}

const useStyles = createStyles(({ colors }) => ({
  panel: {
    paddingHorizontal: spacing.xs,
    paddingBottom: spacing.md,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
}));
