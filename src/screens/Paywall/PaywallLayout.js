import { useEffect, useRef } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import { CenteredTitle } from '../../components/CenteredTitle';
import { ScreenFooter } from '../../components/Screen';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useScrollEdge } from '../../hooks/useScrollEdge';
import { spacing } from '../../theme';
import { NOTICES, OutcomeNotice } from './OutcomeNotice';
import { ILLUSTRATION_HEIGHT, ProIllustration } from './ProIllustration';

// Below this window height the illustration would push the prices out of view.
const MIN_ILLUSTRATED_HEIGHT = 740;

/** Returns whether the window, in font-scaled points, has no room for the illustration. */
export function useIsCompactPaywall() {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_ILLUSTRATED_HEIGHT;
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
  const scrollViewRef = useRef(null);
  const scrollEdge = useScrollEdge();
  const isCompact = useIsCompactPaywall();
  const isLargeText = useIsLargeText();
  const hasNotice = outcome in NOTICES;
  const footerView = (
    <ScreenFooter style={styles.footer}>{footer}</ScreenFooter>
  );

  useEffect(() => {
    if (hasNotice) {
      scrollViewRef.current.scrollTo({ y: 0 });
    }
  }, [hasNotice]);

  return (
    <>
      <ScrollView
        ref={scrollViewRef}
        {...scrollEdge}
        contentContainerStyle={styles.scrollContent}
      >
        <View style={styles.content}>
          <View style={[styles.hero, !isCompact && styles.illustratedHero]}>
            {hasNotice && (
              <OutcomeNotice outcome={outcome} style={styles.notice} />
            )}
            {!hasNotice && !isCompact && illustration}
          </View>
          <CenteredTitle
            title={title}
            isCompact={isCompact}
            style={!isCompact && styles.title}
          >
            {message}
          </CenteredTitle>
          {children}
        </View>
        {isLargeText && footerView}
      </ScrollView>
      {!isLargeText && footerView}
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
  notice: { alignSelf: 'stretch', marginBottom: spacing.xs },
  title: { marginBottom: spacing.md },
  footer: { paddingBottom: 0 },
});
