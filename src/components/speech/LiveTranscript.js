import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles, spacing } from '../../theme';
import { AppText } from '../AppText';
import { InputBars } from './SoundBars';

/** What `capture` has heard so far. Only the last `maxLength` characters show, so the newest are in view. */
export function LiveTranscript({ capture, level, maxLength }) {
  const styles = useStyles();
  const { t } = useTranslation('voice');
  const { languageCode, isRecording, isFinishing } = capture;
  const characters = [...capture.text];
  const text =
    (characters.length > maxLength ? '…' : '') +
    characters.slice(-maxLength).join('');
  const placeholder = t(
    isRecording ? 'microphone.recording' : 'microphone.speakNow',
  );

  return (
    <View style={styles.container}>
      <View style={styles.heading}>
        {!isFinishing && <View style={styles.dot} />}
        <AppText
          variant="label"
          color={isFinishing ? 'textSecondary' : 'danger'}
          style={styles.status}
        >
          {t(isFinishing ? 'microphone.finishing' : 'microphone.listening')}
        </AppText>
        <InputBars level={level} />
      </View>
      {text ? (
        <AppText variant="input" languageCode={languageCode}>
          {text}
        </AppText>
      ) : (
        <AppText variant="input" color="textSecondary">
          {isFinishing ? '…' : placeholder}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { gap: spacing.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  dot: { width: 8, height: 8, borderRadius: 4, backgroundColor: colors.danger },
  status: { flex: 1 },
}));
