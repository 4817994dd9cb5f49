import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getHoldToSpeakCaption } from '../../i18n/spokenPhrases';
import { spacing } from '../../theme';
import { ControlCaption } from '../speech/ControlCaption';
import { getCapture } from '../speech/MicrophoneButton';
import { RecordingTimer } from '../speech/RecordingTimer';

/**
 * The line under a speaker's microphone: how to use it, in their language, or the recording time.
 * The hint keeps its space while hidden, so that the microphone does not move while it is held.
 */
export function SpeakerCaption({ microphone, languageCode, hasHint = true }) {
  const { t } = useTranslation('voice');
  const capture = getCapture(microphone, languageCode);
  const isListening = Boolean(capture) && !capture.isFinishing;
  const isHintHidden = isListening || !hasHint;
  return (
    <View style={styles.container}>
      <ControlCaption
        aria-hidden={isHintHidden}
        languageCode={languageCode}
        style={isHintHidden && styles.hidden}
      >
        {getHoldToSpeakCaption(languageCode)}
      </ControlCaption>
      {isListening && (
        <View style={StyleSheet.absoluteFill}>
          {capture.isCancelling ? (
            <ControlCaption variant="captionStrong" color="danger">
              {t('microphone.releaseToCancel')}
            </ControlCaption>
          ) : (
            <RecordingTimer startedAtMs={capture.startedAtMs} />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch', paddingHorizontal: spacing.xs },
  hidden: { opacity: 0 },
});
