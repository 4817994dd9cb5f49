import { findTermOccurrences } from '@tolka/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, useWindowDimensions, View } from 'react-native';
import { useSelector } from 'react-redux';

import { AppText, getDirectionStyle } from '../../components/AppText';
import { AppTextInput } from '../../components/AppTextInput';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { selectDraftResult } from '../../store/draft/draft';
import { selectDetectedLang } from '../../store/draft/draftActions';
import { selectSourceLang } from '../../store/preferences';
import { createStyles, MAX_FONT_SCALE, typography } from '../../theme';

const LINE_COUNTS = { min: 3, max: 7 };
const SHORT_SCREEN_LINE_COUNTS = { min: 2, max: 4 };

/** Returns the input's `minHeight` and `maxHeight`, which leave room for the translation. */
function useHeightLimits() {
  const { fontScale } = useWindowDimensions();
  const { min, max } = useIsShortScreen()
    ? SHORT_SCREEN_LINE_COUNTS
    : LINE_COUNTS;
  const lineHeight =
    typography.input.lineHeight * Math.min(fontScale, MAX_FONT_SCALE);
  return { minHeight: min * lineHeight, maxHeight: max * lineHeight };
}

function UnderlinedText({ text, occurrences, languageCode }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.overlay}>
      <AppText
        textBreakStrategy="simple"
        variant="input"
        languageCode={languageCode}
      >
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
  const heightLimits = useHeightLimits();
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
        setIsScrollable(
          event.nativeEvent.layout.height >= heightLimits.maxHeight - 1,
        )
      }
    >
      <AppTextInput
        multiline
        textBreakStrategy="simple"
        aria-label={t('inputLabel')}
        placeholder={t('placeholder')}
        value={text}
        onChangeText={onChangeText}
        style={[
          styles.input,
          heightLimits,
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
  input: { ...typography.input, textAlignVertical: 'top' },
  covered: { color: colors.surface },
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  missingTerm: { color: colors.warning, textDecorationLine: 'underline' },
}));
