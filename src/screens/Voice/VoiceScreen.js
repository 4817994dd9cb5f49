import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useDispatch, useSelector } from 'react-redux';

import { Card } from '../../components/Card';
import { Header } from '../../components/Header';
import { LanguageBar } from '../../components/language/LanguageBar';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QuotaChip } from '../../components/QuotaChip';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { LiveTranscript } from '../../components/speech/LiveTranscript';
import {
  hasMicrophoneNotice,
  MicrophoneNotice,
} from '../../components/speech/MicrophoneNotice';
import { SpeechEmptyState } from '../../components/speech/SpeechEmptyState';
import { useFeatureFocus } from '../../hooks/useFeatureFocus';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { useMicrophone } from '../../hooks/useMicrophone';
import { selectTranscriptText } from '../../store/voice/transcript';
import {
  changeVoicePair,
  openVoiceTranslation,
  submitSpeech,
} from '../../store/voice/transcriptActions';
import { selectVoicePair } from '../../store/voice/voicePreferences';
import { spacing } from '../../theme';
import { MicrophonePanel } from './MicrophonePanel';
import { TranscriptCard } from './TranscriptCard';
import { VoiceResult } from './VoiceResult';

// The space between the caret and the keyboard; it fits the transcript's Translate button.
const KEYBOARD_OFFSET = 80;

export function VoiceScreen({ navigation, route }) {
  const { t } = useTranslation('voice');
  const dispatch = useDispatch();
  const microphone = useMicrophone(submitSpeech);
  const { sourceLang, targetLang } = useSelector(selectVoicePair);
  const text = useSelector(selectTranscriptText);
  const isKeyboardVisible = useKeyboardState(keyboard => keyboard.isVisible);
  const isShortScreen = useIsShortScreen();
  const scrollViewRef = useRef(null);
  const translationId = route.params?.translationId;
  const isListening = Boolean(microphone.capture);
  const hasStatus = isListening || hasMicrophoneNotice(microphone);
  useFeatureFocus('voice');

  useEffect(() => {
    if (translationId) {
      dispatch(openVoiceTranslation(translationId));
      navigation.setParams({ translationId: undefined });
    }
  }, [dispatch, navigation, translationId]);

  useEffect(() => {
    if (hasStatus) {
      scrollViewRef.current?.scrollTo({ y: 0 });
    }
  }, [hasStatus]);

  // A long transcript or a short screen would leave the translation out of view.
  function scrollToResult({ nativeEvent: { layout } }) {
    if (!hasStatus && !isKeyboardVisible) {
      scrollViewRef.current?.scrollTo({ y: layout.y - spacing.sm });
    }
  }

  function changeLanguages(languagePair) {
    microphone.controls.interrupt();
    dispatch(changeVoicePair(languagePair));
  }

  return (
    <Screen isTab>
      <Header isLarge title={t('common:tabs.Voice')}>
        <QuotaChip />
      </Header>
      <ScreenScrollView ref={scrollViewRef} bottomOffset={KEYBOARD_OFFSET}>
        {text === null && <OfflineBanner message={t('offline')} />}
        <LanguageBar
          sourceLang={sourceLang}
          targetLang={targetLang}
          onChange={changeLanguages}
        />
        {(text !== null || !microphone.deniedPermission) && (
          <MicrophoneNotice microphone={microphone} />
        )}
        {isListening && (
          <Card>
            <LiveTranscript
              capture={microphone.capture}
              level={microphone.level}
              maxLength={isShortScreen ? 100 : 260}
            />
          </Card>
        )}
        {!isListening && text !== null && (
          <TranscriptCard text={text} languageCode={sourceLang} />
        )}
        {text !== null && (
          <View style={styles.result} onLayout={scrollToResult}>
            <VoiceResult targetLang={targetLang} isListening={isListening} />
          </View>
        )}
        {text === null && !isListening && (
          <SpeechEmptyState
            title={t('empty.title')}
            message={t('empty.message')}
            deniedPermission={microphone.deniedPermission}
          />
        )}
      </ScreenScrollView>
      {(isListening || !isKeyboardVisible) && (
        <MicrophonePanel microphone={microphone} languageCode={sourceLang} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  result: { gap: spacing.md },
});
