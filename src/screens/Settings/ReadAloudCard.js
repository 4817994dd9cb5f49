import { useNavigation } from '@react-navigation/native';
import AudioLinesIcon from 'lucide-react-native/icons/audio-lines';
import GaugeIcon from 'lucide-react-native/icons/gauge';
import Volume2Icon from 'lucide-react-native/icons/volume-2';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { ListCard } from '../../components/ListCard';
import { ListRow, ToggleRow } from '../../components/ListRow';
import { selectFrequentLang } from '../../store/preferences';
import {
  selectIsAutoReadEnabled,
  selectSpeechRate,
  selectVoice,
  setAutoReadEnabled,
} from '../../store/voice/voicePreferences';

export function ReadAloudCard() {
  const { t } = useTranslation('voice');
  const navigation = useNavigation();
  const voice = useSelector(state =>
    selectVoice(state, selectFrequentLang(state)),
  );
  const dispatch = useDispatch();
  const isAutoReadEnabled = useSelector(selectIsAutoReadEnabled);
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
      <ToggleRow
        icon={Volume2Icon}
        title={t('readAloud.automatic')}
        isOn={isAutoReadEnabled}
        onChange={isOn => dispatch(setAutoReadEnabled(isOn))}
      />
    </ListCard>
  );
}
