import { getLanguage } from '@tolka/common';
import CircleStopIcon from 'lucide-react-native/icons/circle-stop';
import Volume2Icon from 'lucide-react-native/icons/volume-2';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { SpeakerCaption } from '../../components/conversation/SpeakerCaption';
import { IconButton } from '../../components/IconButton';
import { LiveTranscript } from '../../components/speech/LiveTranscript';
import {
  getCapture,
  MicrophoneButton,
} from '../../components/speech/MicrophoneButton';
import { OutputBars } from '../../components/speech/SoundBars';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { useUtterance } from '../../hooks/useUtterance';
import { getHoldToSpeakCaption } from '../../i18n/spokenPhrases';
import {
  createTurnUtterance,
  getSpeakerPair,
  selectIsTurnTranslating,
} from '../../store/conversation/conversation';
import { size, spacing } from '../../theme';
import { LatestTurn } from './LatestTurn';

function ReplayButton({ utterance }) {
  const { t } = useTranslation('voice');
  const { isActive, toggle } = useUtterance(utterance);
  return (
    <View style={styles.replay}>
      {isActive && <OutputBars />}
      <IconButton
        variant={isActive ? 'text' : 'quiet'}
        icon={isActive ? CircleStopIcon : Volume2Icon}
        label={t(isActive ? 'readAloud.stop' : 'readAloud.play')}
        onPress={toggle}
      />
    </View>
  );
}

/**
 * One person's half: the latest `turn` addressed to them, and their microphone. Speaker B's half is
 * upside down. A `notice` replaces the turn.
 */
export function SpeakerHalf({ speaker, languages, turn, microphone, notice }) {
  const isShortScreen = useIsShortScreen();
  const { sourceLang: languageCode, targetLang: otherLang } = getSpeakerPair(
    languages,
    speaker,
  );
  const capture = getCapture(microphone, languageCode);
  const isOwnTurn = turn?.speaker === speaker;
  const isTranslating = useSelector(state =>
    selectIsTurnTranslating(state, turn?.id),
  );
  // A failure is written in the interface language, so only speaker A sees it.
  const hasFailure =
    speaker === 'A' && turn?.resultText === '' && !isTranslating;
  const isEnlarged = isShortScreen && (hasFailure || Boolean(notice));
  const isEmpty = !turn && !capture && !notice;

  return (
    <Card
      variant={speaker === 'A' ? 'tinted' : 'surface'}
      style={[
        styles.half,
        isEnlarged && styles.enlarged,
        speaker === 'B' && styles.upsideDown,
      ]}
    >
      <View style={styles.heading}>
        <AppText
          role="heading"
          variant="label"
          color={speaker === 'A' ? 'primary' : 'textSecondary'}
        >
          {getLanguage(languageCode).nativeName}
        </AppText>
        {Boolean(turn?.resultText) && !isOwnTurn && !microphone.capture && (
          <ReplayButton utterance={createTurnUtterance(languages, turn)} />
        )}
      </View>
      <ScrollView key={turn?.id} style={styles.content}>
        {notice}
        {isEmpty && (
          <AppText
            variant={isShortScreen ? 'translationSmall' : 'translationMedium'}
            color="textSecondary"
            languageCode={languageCode}
          >
            {getHoldToSpeakCaption(languageCode)}
          </AppText>
        )}
        {capture && (
          <LiveTranscript
            capture={capture}
            level={microphone.level}
            maxLength={isShortScreen ? 50 : 120}
          />
        )}
        {turn && !capture && !notice && (
          <LatestTurn
            turn={turn}
            isOwnTurn={isOwnTurn}
            hasStatus={isTranslating || hasFailure}
            languageCode={languageCode}
            otherLang={otherLang}
          />
        )}
      </ScrollView>
      <View style={styles.microphone}>
        <MicrophoneButton
          microphone={microphone}
          languageCode={languageCode}
          diameter={isShortScreen ? 52 : 72}
          variant={speaker === 'A' ? 'primary' : 'tonal'}
        />
        <SpeakerCaption
          microphone={microphone}
          languageCode={languageCode}
          hasHint={!isEmpty}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  half: { flex: 1, paddingTop: spacing.xs, paddingBottom: spacing.md },
  enlarged: { flex: 1.7 },
  upsideDown: { transform: [{ rotate: '180deg' }] },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: size.touchTarget,
  },
  replay: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -spacing.md,
  },
  content: { flex: 1 },
  microphone: { alignItems: 'center', gap: 14, paddingTop: spacing.xs },
});
