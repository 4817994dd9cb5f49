import { useTranslation } from 'react-i18next';

import { getHoldToSpeakCaption } from '../../i18n/spokenPhrases';
import { AppText } from '../AppText';
import { getCapture } from '../speech/MicrophoneButton';
import { RecordingTimer } from '../speech/RecordingTimer';

/** The line under a speaker's microphone: how to use it, in their language, or the recording time. */
export function SpeakerCaption({ microphone, languageCode }) {
  const { t } = useTranslation('voice');
  const capture = getCapture(microphone, languageCode);
  if (capture?.isCancelling) {
    return (
      <AppText variant="captionStrong" color="danger" align="center">
        {t('microphone.releaseToCancel')}
      </AppText>
    );
  }
  if (capture && !capture.isFinishing) {
    return <RecordingTimer startedAtMs={capture.startedAtMs} />;
  }
  return (
    <AppText
      variant="caption"
      color="textSecondary"
      align="center"
      languageCode={languageCode}
    >
      {getHoldToSpeakCaption(languageCode)}
    </AppText>
  );
}
