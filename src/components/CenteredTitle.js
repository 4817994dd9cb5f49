import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';

/** A centred `title` above `children`, one explanatory sentence. `isCompact` suits a short screen. */
export function CenteredTitle({ title, isCompact, style, children }) {
  return (
    <View style={[styles.container, style]}>
      <AppText
        role="heading"
        variant={isCompact ? 'title' : 'display'}
        align="center"
      >
        {title}
      </AppText>
      <AppText
        variant={isCompact ? 'secondary' : 'body'}
        color="textSecondary"
        align="center"
        style={styles.message}
      >
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: 6 },
  message: { width: '100%', maxWidth: 340 },
});
