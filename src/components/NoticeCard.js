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
        <View style={styles.titleRow}>
          <AppText
            style={styles.title}
            role="heading"
            variant="heading"
            color={tone === 'warning' ? 'warning' : 'text'}
          >
            {title}
          </AppText>
          {trailing}
        </View>
        <AppText variant="secondary" color="textSecondary">
          {message}
        </AppText>
        {children ? <View style={styles.actions}>{children}</View> : null}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  body: { flex: 1, gap: 2 },
  // The zIndex keeps the message from taking touches on the lower edge of `trailing`.
  titleRow: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
  },
  title: { flex: 1 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    marginTop: 10,
  },
});
