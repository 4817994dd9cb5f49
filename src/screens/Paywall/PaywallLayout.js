import { useEffect, useRef } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import { AppText } from '../../components/AppText';
import { ScreenFooter } from '../../components/Screen';
import { spacing } from '../../theme';
import { NOTICES, OutcomeNotice } from './OutcomeNotice';
import { ILLUSTRATION_HEIGHT, ProIllustration } from './ProIllustration';

// Below this window height the illustration would push the prices out of view.
const MIN_ILLUSTRATED_HEIGHT = 740;
const LARGE_FONT_SCALE = 1.3;

export function usePaywallDimensions() {
  const { height, fontScale } = useWindowDimensions();
  return {
    isShort: height < MIN_ILLUSTRATED_HEIGHT,
    hasLargeText: fontScale > LARGE_FONT_SCALE,
  };
}

/**
 * The paywall's page. The notice for `outcome` takes the illustration's slot, so the prices stay
 * where they are. `footer` is pinned, unless large text would let it cover the content.
 */
export function PaywallLayout({
  illustration = <ProIllustration />,
  title,
  message,
  outcome,
  footer,
  children,
}) {
  const scrollView = useRef(null);
  const { isShort, hasLargeText } = usePaywallDimensions();
  const hasNotice = outcome in NOTICES;
  const footerView = (
    <ScreenFooter style={styles.footer}>{footer}</ScreenFooter>
  );

  useEffect(() => {
    if (hasNotice) {
      scrollView.current.scrollTo({ y: 0 });
    }
  }, [hasNotice]);

  return (
    <>
      <ScrollView ref={scrollView} contentContainerStyle={styles.scrollContent}>
        <View style={styles.content}>
          <View style={[styles.hero, !isShort && styles.illustratedHero]}>
            {hasNotice && (
              <OutcomeNotice outcome={outcome} style={styles.notice} />
            )}
            {!hasNotice && !isShort && illustration}
          </View>
          <AppText
            role="heading"
            variant={isShort ? 'title' : 'display'}
            align="center"
          >
            {title}
          </AppText>
          <AppText
            variant={isShort ? 'secondary' : 'body'}
            color="textSecondary"
            align="center"
            style={[styles.message, !isShort && styles.spacedMessage]}
          >
            {message}
          </AppText>
          {children}
        </View>
        {hasLargeText && footerView}
      </ScrollView>
      {!hasLargeText && footerView}
    </>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xs,
  },
  hero: { alignItems: 'center', justifyContent: 'center' },
  illustratedHero: { minHeight: ILLUSTRATION_HEIGHT, marginBottom: spacing.xs },
  notice: { alignSelf: 'stretch' },
  message: { alignSelf: 'center', maxWidth: 330, marginTop: -2 },
  spacedMessage: { marginBottom: spacing.md },
  footer: { paddingBottom: 0 },
});
