import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../hooks/useIsLargeText';
import { spacing } from '../theme';

/** Lays out its buttons side by side with equal widths, or with large text one above the other. */
export function ButtonRow({ children, style }) {
  const isLargeText = useIsLargeText();
  return (
    <View style={[isLargeText ? styles.column : styles.row, style]}>
      {Children.map(
        children,
        child =>
          child && <View style={!isLargeText && styles.cell}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  cell: { flex: 1 },
});
