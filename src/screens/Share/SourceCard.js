import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { TextLink } from '../../components/TextLink';
import { spacing } from '../../theme';

const COLLAPSED_LINE_COUNT = 4;
const MAX_SHORT_TEXT_LENGTH = 160;
const MIN_HEIGHT_FOR_LARGE_TEXT = 700;

/** The shared text under `heading`. Long text starts collapsed, so that its result is in view. */
export function SourceCard({ heading, text, languageCode }) {
  const { t } = useTranslation('share');
  const { height } = useWindowDimensions();
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong =
    text.length > MAX_SHORT_TEXT_LENGTH ||
    text.split('\n').length > COLLAPSED_LINE_COUNT;
  const isLarge = !isLong && height >= MIN_HEIGHT_FOR_LARGE_TEXT;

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
        selectable={!isLong || isExpanded}
        variant={isLarge ? 'input' : 'body'}
        languageCode={languageCode}
        numberOfLines={isLong && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}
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
