import { ScrollView, View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { useIsNarrowLayout } from '../hooks/useIsNarrowLayout';
import { createStyles, radius, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { TextLink } from './TextLink';

/** A warning strip at the top of a screen, with an optional action as `children`. */
export function Banner({ icon, title, message, style, children }) {
  const styles = useStyles();
  const isNarrow = useIsNarrowLayout();
  const isLargeText = useIsLargeText();
  useAnnouncement(title);
  return (
    <View role="alert" style={[styles.banner, style]}>
      {!isLargeText && <Icon icon={icon} color="warning" />}
      <View style={styles.texts}>
        <AppText variant="label" color="warning">
          {title}
        </AppText>
        <AppText variant="secondary" color="warning">
          {message}
        </AppText>
        {isNarrow && <View style={styles.action}>{children}</View>}
      </View>
      {!isNarrow && children}
    </View>
  );
}

/** The action of a Banner, underlined because it has the colour of the banner's text. */
export function BannerLink(props) {
  const styles = useStyles();
  return <TextLink color="warning" labelStyle={styles.link} {...props} />;
}

/** Holds the banners pinned above a list. It scrolls before large text leaves the list no room. */
export function BannerArea({ children }) {
  const styles = useStyles();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={styles.area}
      contentContainerStyle={styles.areaContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.warningBorder,
    backgroundColor: colors.warningSurface,
  },
  texts: { flex: 1 },
  action: { alignItems: 'flex-start' },
  link: { paddingVertical: spacing.xs, textDecorationLine: 'underline' },
  area: { flexGrow: 0, flexShrink: 0, maxHeight: '30%' },
  areaContent: { paddingHorizontal: spacing.lg },
}));
