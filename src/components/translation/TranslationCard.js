import { countCodePoints, getLanguage } from '@tolka/common';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useLanguageName } from '../../hooks/useLanguageName';
import { spacing, useTheme } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { FadeIn } from '../FadeIn';
import { SkeletonLines } from '../SkeletonLines';

const FULL_WIDTH_SCRIPTS = ['Jpan', 'Hans', 'Hant', 'Kore'];
const SKELETON_LINES = [
  { width: '80%', height: 32 },
  { width: '55%', height: 18 },
];

/** Returns the typography variant for a translation: the shorter it is, the larger. */
export function getTranslationVariant(text, languageCode) {
  const characterWidth = FULL_WIDTH_SCRIPTS.includes(
    getLanguage(languageCode)?.script,
  )
    ? 2
    : 1;
  const width = countCodePoints(text) * characterWidth;
  if (width > 120 || text.split('\n').length > 2) {
    return 'translationSmall';
  }
  return width <= 22 ? 'translationLarge' : 'translationMedium';
}

/**
 * The tinted result card. Without `text` it shows a skeleton; `isUpdating` keeps the previous
 * text on screen while the next one loads. `children` are its actions.
 */
export function TranslationCard({
  languageCode,
  heading,
  text,
  romanization,
  isUpdating = false,
  style,
  children,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const getLanguageName = useLanguageName();
  const isLargeText = useIsLargeText();
  useAnnouncement(text);

  return (
    <Card variant="tinted" style={[styles.card, style]}>
      <View style={styles.heading}>
        <AppText variant="label" color="primary" style={styles.headingText}>
          {heading ?? getLanguageName(languageCode)}
        </AppText>
        {text && isUpdating ? (
          <ActivityIndicator
            aria-label={t('translating')}
            color={colors.primary}
          />
        ) : null}
      </View>
      {text ? (
        <FadeIn style={styles.texts}>
          <AppText
            selectable
            variant={
              isLargeText
                ? 'translationSmall'
                : getTranslationVariant(text, languageCode)
            }
            languageCode={languageCode}
          >
            {text}
          </AppText>
          {romanization ? (
            <AppText selectable color="textSecondary">
              {romanization}
            </AppText>
          ) : null}
        </FadeIn>
      ) : (
        <View style={styles.skeleton}>
          <SkeletonLines
            isTinted
            lines={SKELETON_LINES}
            label={t('translating')}
          />
        </View>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  heading: { flexDirection: 'row', alignItems: 'center' },
  headingText: { flex: 1 },
  texts: { flexGrow: 1, gap: spacing.xs },
  skeleton: { flexGrow: 1, paddingTop: spacing.xs },
});
