import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../hooks/useIsLargeText';
import { spacing } from '../theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { IconTile } from './IconTile';

/** An inline explanation with an icon tile. `children` are its compact buttons. */
export function NoticeCard({
  icon,
  tone = 'primary',
  title,
  message,
  trailing,
  style,
  children,
}) {
  const isLargeText = useIsLargeText();
  return (
    <Card style={[styles.card, style]}>
      {!isLargeText && <IconTile icon={icon} tone={tone} />}
      <View style={styles.body}>
        <AppText
          role="heading"
          variant="heading"
          color={tone === 'warning' ? 'warning' : 'text'}
        >
          {title}
        </AppText>
        <AppText variant="secondary" color="textSecondary">
          {message}
        </AppText>
        {children ? <View style={styles.actions}>{children}</View> : null}
      </View>
      {trailing}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  body: { flex: 1, gap: 2 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    marginTop: 10,
  },
});
