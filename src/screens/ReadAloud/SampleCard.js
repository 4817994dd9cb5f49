import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { SpeakButton } from '../../components/speech/SpeakButton';
import { getVoiceSample } from '../../i18n/spokenPhrases';
import { createUtterance, playUtterance } from '../../store/readAloud/playback';
import { spacing } from '../../theme';

export function playSample(languageCode) {
  return playUtterance(
    createUtterance(getVoiceSample(languageCode), languageCode),
  );
}

export function SampleCard({ languageCode }) {
  const { t } = useTranslation('voice');
  const text = getVoiceSample(languageCode);
  return (
    <Card variant="tinted" style={styles.card}>
      <View style={styles.texts}>
        <AppText variant="label" color="primary">
          {t('settings.sample')}
        </AppText>
        <AppText variant="translationSmall" languageCode={languageCode}>
          {text}
        </AppText>
      </View>
      <SpeakButton variant="primary" text={text} languageCode={languageCode} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
});
