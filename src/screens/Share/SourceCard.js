import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { TextLink } from '../../components/TextLink';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { spacing } from '../../theme';

// Text over `maxLength` characters or `lineCount` lines is collapsed to `lineCount` lines.
const TALL_SCREEN_LIMITS = { maxLength: 160, lineCount: 4 };
const SHORT_SCREEN_LIMITS = { maxLength: 80, lineCount: 2 };

/** The shared text under `heading`. Long text starts collapsed, so that its result is in view. */
export function SourceCard({ heading, text, languageCode }) {
  const { t } = useTranslation('share');
  const isScreenTall = !useIsShortScreen();
  const [isExpanded, setIsExpanded] = useState(false);
  const { maxLength, lineCount } = isScreenTall
    ? TALL_SCREEN_LIMITS
    : SHORT_SCREEN_LIMITS;
  const isLong = text.length > maxLength || text.split('\n').length > lineCount;
  const isCollapsed = isLong && !isExpanded;

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <AppText variant="label" color="textSecondary" style={styles.title}>
          {heading}
        </AppText>
        {isLong && (
          <TextLink
            label={t(isExpanded ? 'showLess' : 'showAll')}
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </View>
      <AppText
        selectable={!isCollapsed}
        variant={isScreenTall && !isLong ? 'input' : 'body'}
        languageCode={languageCode}
        numberOfLines={isCollapsed ? lineCount : undefined}
      >
        {text}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  heading: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});
