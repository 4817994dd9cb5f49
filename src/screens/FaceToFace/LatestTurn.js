import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { TurnStatus } from '../../components/conversation/TurnStatus';
import { getTranslationVariant } from '../../components/translation/TranslationCard';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { spacing } from '../../theme';

/** `turn` as the reader of `languageCode` needs it: in their language first, then in `otherLang`. */
export function LatestTurn({
  turn,
  isOwnTurn,
  hasStatus,
  languageCode,
  otherLang,
}) {
  const isShortScreen = useIsShortScreen();
  const [text, otherText] = isOwnTurn
    ? [turn.sourceText, turn.resultText]
    : [turn.resultText, turn.sourceText];
  return (
    <View style={styles.turn}>
      {text ? (
        <AppText
          variant={
            isShortScreen
              ? 'translationSmall'
              : getTranslationVariant(text, languageCode)
          }
          languageCode={languageCode}
        >
          {text}
        </AppText>
      ) : null}
      {otherText ? (
        <AppText
          variant={isShortScreen ? 'secondary' : 'body'}
          color="textSecondary"
          languageCode={otherLang}
        >
          {otherText}
        </AppText>
      ) : null}
      {hasStatus && <TurnStatus turn={turn} />}
    </View>
  );
}

const styles = StyleSheet.create({ turn: { gap: spacing.xs } });
