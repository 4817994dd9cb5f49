import { StyleSheet, View } from 'react-native';

import { MAX_HEADER_FONT_SCALE, spacing } from '../theme';
import { AppText } from './AppText';

/** A display title with one explanatory sentence, at the top of a screen's content. */
export function PageTitle({ title, message }) {
  return (
    <View style={styles.container}>
      <AppText
        role="heading"
        variant="display"
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
      >
        {title}
      </AppText>
      <AppText color="textSecondary">{message}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6, paddingBottom: spacing.xs },
});
