import CircleStopIcon from 'lucide-react-native/icons/circle-stop';
import Volume2Icon from 'lucide-react-native/icons/volume-2';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCopyText } from '../../hooks/useCopyText';
import { useUtterance } from '../../hooks/useUtterance';
import {
  createTurnUtterance,
  getSpeakerPair,
} from '../../store/conversation/conversation';
import { createStyles, radius, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { TurnStatus } from './TurnStatus';

const TAIL_RADIUS = 6;

/** One turn, on its speaker's side. A tap reads the translation aloud or stops it; a long press copies it. */
export const TurnBubble = memo(function TurnBubble({ turn, langA, langB }) {
  const styles = useStyles();
  const { t } = useTranslation('voice');
  const copyText = useCopyText();
  const { sourceLang, targetLang } = getSpeakerPair(
    { langA, langB },
    turn.speaker,
  );
  const { isActive, toggle } = useUtterance(
    createTurnUtterance({ langA, langB }, turn),
  );
  const copyTranslation = () => copyText(turn.resultText);
  const style = [
    styles.bubble,
    styles[turn.speaker],
    isActive && styles.active,
  ];
  const sourceText = (
    <AppText
      variant="secondary"
      color="textSecondary"
      languageCode={sourceLang}
    >
      {turn.sourceText}
    </AppText>
  );

  if (!turn.resultText) {
    return (
      <View style={style}>
        {sourceText}
        <TurnStatus turn={turn} />
      </View>
    );
  }
  return (
    <Touchable
      accessibilityHint={t(isActive ? 'readAloud.stop' : 'readAloud.play')}
      accessibilityActions={[{ name: 'copy', label: t('common:copy') }]}
      onAccessibilityAction={copyTranslation}
      onPress={toggle}
      onLongPress={copyTranslation}
      style={style}
    >
      {sourceText}
      <View style={styles.row}>
        <AppText
          variant="translationSmall"
          languageCode={targetLang}
          style={styles.result}
        >
          {turn.resultText}
        </AppText>
        <View style={styles.indicator}>
          <Icon
            icon={isActive ? CircleStopIcon : Volume2Icon}
            color={isActive ? 'primary' : 'textSecondary'}
          />
        </View>
      </View>
      {turn.romanization ? (
        <AppText variant="secondary" color="textSecondary">
          {turn.romanization}
        </AppText>
      ) : null}
      {turn.missingTerms.length > 0 && (
        <AppText variant="captionStrong" color="warning">
          {t('conversation.missingTerm', {
            terms: turn.missingTerms.map(term => term.targetTerm).join(', '),
          })}
        </AppText>
      )}
    </Touchable>
  );
});

const useStyles = createStyles(({ colors }) => ({
  bubble: {
    maxWidth: '88%',
    gap: 2,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    borderWidth: 1,
  },
  A: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: TAIL_RADIUS,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  B: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: TAIL_RADIUS,
    borderColor: colors.primaryBorder,
    backgroundColor: colors.primarySurface,
  },
  active: { borderColor: colors.primary },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md },
  result: { flexGrow: 1, flexShrink: 1, fontWeight: '600' },
  indicator: { width: 22, height: 28, justifyContent: 'center' },
}));
