import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { spacing } from '../../theme';

// On a shorter screen the emblem would push the form's button out of view.
const MIN_HEIGHT_FOR_EMBLEM = 700;

export function StepHeading({ emblem, title, children }) {
  const hasEmblem = useWindowDimensions().height >= MIN_HEIGHT_FOR_EMBLEM;
  return (
    <View style={styles.container}>
      {hasEmblem && <View style={styles.emblem}>{emblem}</View>}
      <AppText
        role="heading"
        variant={hasEmblem ? 'display' : 'title'}
        align="center"
      >
        {title}
      </AppText>
      <AppText
        variant={hasEmblem ? 'body' : 'secondary'}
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
  container: {
    alignItems: 'center',
    gap: spacing.sm,
    marginBottom: spacing.sm,
  },
  emblem: { marginBottom: spacing.sm },
  message: { width: '100%', maxWidth: 340 },
});
