import { findTermOccurrences } from '@tolka/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { useSelector } from 'react-redux';

import { AppText, getDirectionStyle } from '../../components/AppText';
import { AppTextInput } from '../../components/AppTextInput';
import { selectDraftResult } from '../../store/draft/draft';
import { selectDetectedLang } from '../../store/draft/draftActions';
import { selectSourceLang } from '../../store/preferences';
import { createStyles, typography } from '../../theme';

const MIN_HEIGHT = 3 * typography.input.lineHeight;
const MAX_HEIGHT = 7 * typography.input.lineHeight;

function UnderlinedText({ text, occurrences, languageCode }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.overlay}>
      <AppText variant="input" languageCode={languageCode}>
        {occurrences.map(({ start, end }, index) => (
          <Text key={start}>
            {text.slice(occurrences[index - 1]?.end ?? 0, start)}
            <Text style={styles.missingTerm}>{text.slice(start, end)}</Text>
          </Text>
        ))}
        {text.slice(occurrences.at(-1).end)}
      </AppText>
    </View>
  );
}

/**
 * The text box. Glossary terms that the translation lacks are underlined by a copy of the text
 * drawn over it, for as long as the text is unchanged and fits without scrolling.
 */
export function DraftInput({ text, onChangeText }) {
  const styles = useStyles();
  const { t } = useTranslation('translate');
  const result = useSelector(selectDraftResult);
  const languageCode = useSelector(
    state => selectDetectedLang(state) ?? selectSourceLang(state),
  );
  const [isScrollable, setIsScrollable] = useState(false);
  const canUnderline = !isScrollable && result?.sourceText === text.trim();
  const occurrences = canUnderline
    ? findTermOccurrences(text, result.missingTerms)
    : [];
  const isUnderlined = occurrences.length > 0;

  return (
    <View
      style={styles.container}
      onLayout={event =>
        setIsScrollable(event.nativeEvent.layout.height >= MAX_HEIGHT - 1)
      }
    >
      <AppTextInput
        multiline
        aria-label={t('inputLabel')}
        placeholder={t('placeholder')}
        value={text}
        onChangeText={onChangeText}
        style={[
          styles.input,
          getDirectionStyle(languageCode),
          isUnderlined && styles.covered,
        ]}
      />
      {isUnderlined && (
        <UnderlinedText
          text={text}
          occurrences={occurrences}
          languageCode={languageCode}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { flex: 1 },
  input: {
    ...typography.input,
    minHeight: MIN_HEIGHT,
    maxHeight: MAX_HEIGHT,
    textAlignVertical: 'top',
  },
  covered: { color: colors.surface },
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  missingTerm: { color: colors.warning, textDecorationLine: 'underline' },
}));
