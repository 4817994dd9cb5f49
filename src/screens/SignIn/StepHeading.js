import { StyleSheet, View } from 'react-native';

import { CenteredTitle } from '../../components/CenteredTitle';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { spacing } from '../../theme';

/** A short screen omits the `illustration`, which would push the form's button out of view. */
export function StepHeading({ illustration, title, children }) {
  const isShortScreen = useIsShortScreen();
  return (
    <View style={styles.container}>
      {!isShortScreen && (
        <View style={styles.illustration}>{illustration}</View>
      )}
      <CenteredTitle title={title} isCompact={isShortScreen}>
        {children}
      </CenteredTitle>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.lg, marginBottom: spacing.sm },
  illustration: { alignItems: 'center' },
});
