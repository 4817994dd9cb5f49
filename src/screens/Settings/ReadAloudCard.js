import { useNavigation } from '@react-navigation/native';
import AudioLinesIcon from 'lucide-react-native/icons/audio-lines';
import GaugeIcon from 'lucide-react-native/icons/gauge';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { AutoReadRow } from '../../components/speech/AutoReadRow';
import { selectFrequentLang } from '../../store/preferences';
import {
  selectSpeechRate,
  selectVoice,
} from '../../store/voice/voicePreferences';

export function ReadAloudCard() {
  const { t } = useTranslation('voice');
  const navigation = useNavigation();
  const voice = useSelector(state =>
    selectVoice(state, selectFrequentLang(state)),
  );
  const rate = useSelector(selectSpeechRate);
  return (
    <ListCard heading={t('settings.heading')}>
      <ListRow
        icon={AudioLinesIcon}
        title={t('settings.voice')}
        value={voice?.name ?? t('settings.default')}
        onPress={() => navigation.navigate('ReadAloudVoice')}
      />
      <ListRow
        icon={GaugeIcon}
        title={t('settings.speed')}
        value={t('settings.rate', { rate })}
        onPress={() => navigation.navigate('ReadAloudSpeed')}
      />
      <AutoReadRow />
    </ListCard>
  );
}
