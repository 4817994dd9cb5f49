import XIcon from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { ControlCaption } from '../../components/speech/ControlCaption';
import { ControlPanel } from '../../components/speech/ControlPanel';
import { MicrophoneButton } from '../../components/speech/MicrophoneButton';
import { RecordingTimer } from '../../components/speech/RecordingTimer';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { AutoReadSwitch } from './AutoReadSwitch';

function getInstructionKey(capture) {
  if (!capture || capture.isFinishing) {
    return 'microphone.hold';
  }
  if (capture.isCancelling) {
    return 'microphone.releaseToCancel';
  }
  return capture.isLocked ? 'microphone.tapToFinish' : 'microphone.release';
}

export function MicrophonePanel({ microphone, languageCode }) {
  const { t } = useTranslation('voice');
  const isShortScreen = useIsShortScreen();
  const { capture, controls } = microphone;
  const isListening = Boolean(capture) && !capture.isFinishing;
  const isHeld = isListening && !capture.isLocked && !capture.isCancelling;

  return (
    <ControlPanel>
      <View style={[styles.buttons, isShortScreen && styles.shortButtons]}>
        <View style={styles.side}>
          <AutoReadSwitch />
        </View>
        <MicrophoneButton
          microphone={microphone}
          languageCode={languageCode}
          diameter={isShortScreen ? 64 : 88}
        />
        <View style={styles.side}>
          {isListening && capture.isLocked && (
            <IconButton
              icon={XIcon}
              variant="outline"
              label={t('common:cancel')}
              onPress={controls.cancel}
            />
          )}
        </View>
      </View>
      {/* One line each: a wrapped line would move the button while it is held. */}
      <ControlCaption
        variant="heading"
        color={capture?.isCancelling ? 'danger' : 'text'}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {t(getInstructionKey(capture))}
      </ControlCaption>
      <ControlCaption numberOfLines={1} adjustsFontSizeToFit>
        {isListening ? (
          <RecordingTimer startedAtMs={capture.startedAtMs} />
        ) : (
          t('microphone.tapHint')
        )}
        {isHeld && ` · ${t('microphone.slideHint')}`}
      </ControlCaption>
    </ControlPanel>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', alignItems: 'center', paddingVertical: 26 },
  shortButtons: { paddingVertical: 16 },
  side: { flex: 1, alignItems: 'center' },
});
