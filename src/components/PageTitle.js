import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { AppText } from './AppText';

/** A display title with one explanatory sentence, at the top of a screen's content. */
export function PageTitle({ title, message }) {
  return (
    <View style={styles.container}>
      <AppText role="heading" variant="display">
        {title}
      </AppText>
      <AppText color="textSecondary">{message}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6, paddingBottom: spacing.xs },
});
