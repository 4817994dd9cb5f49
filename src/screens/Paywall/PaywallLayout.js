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

export function useHasLargeText() {
  return useWindowDimensions().fontScale > LARGE_FONT_SCALE;
}

/**
 * The paywall's page. The notice for `outcome` takes the illustration's slot, so the prices stay
 * where they are. `footer` is pinned, unless large text would let it cover the content.
 */
export function PaywallLayout({ title, message, outcome, footer, children }) {
  const scrollView = useRef(null);
  const isIllustrated = useWindowDimensions().height >= MIN_ILLUSTRATED_HEIGHT;
  const hasLargeText = useHasLargeText();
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
      <ScrollView ref={scrollView}>
        <View style={styles.content}>
          <View style={[styles.hero, isIllustrated && styles.illustratedHero]}>
            {hasNotice && (
              <OutcomeNotice outcome={outcome} style={styles.notice} />
            )}
            {!hasNotice && isIllustrated && <ProIllustration />}
          </View>
          <AppText
            role="heading"
            variant={isIllustrated ? 'display' : 'title'}
            align="center"
          >
            {title}
          </AppText>
          <AppText
            variant={isIllustrated ? 'body' : 'secondary'}
            color="textSecondary"
            align="center"
            style={styles.message}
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
  content: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xs,
  },
  hero: { alignItems: 'center', justifyContent: 'center' },
  illustratedHero: { minHeight: ILLUSTRATION_HEIGHT },
  notice: { alignSelf: 'stretch' },
  message: { marginBottom: spacing.sm, marginTop: -2 },
  footer: { paddingBottom: 0 },
});
