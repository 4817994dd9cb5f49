import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { AppText } from './AppText';

/** An overline above a card, with optional `children` on the right. */
export function SectionHeading({ title, style, children }) {
  return (
    <View style={[styles.row, style]}>
      <AppText
        role="heading"
        variant="overline"
        color="textSecondary"
        style={styles.title}
      >
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.sm,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  title: { flex: 1 },
});
