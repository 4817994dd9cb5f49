import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { BackHeader } from '../../components/Header';
import { ListCard } from '../../components/ListCard';
import { ChoiceRow } from '../../components/ListRow';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { selectFrequentLang } from '../../store/preferences';
import {
  selectSpeechRate,
  setSpeechRate,
} from '../../store/voice/voicePreferences';
import { playSample, SampleCard } from './SampleCard';

const RATES_BY_NAME = {
  slowest: 0.5,
  slow: 0.75,
  normal: 1,
  fast: 1.25,
  fastest: 1.5,
};

export function ReadAloudSpeedScreen() {
  const { t } = useTranslation('voice');
  const dispatch = useDispatch();
  const languageCode = useSelector(selectFrequentLang);
  const selectedRate = useSelector(selectSpeechRate);

  function chooseRate(rate) {
    dispatch(setSpeechRate(rate));
    dispatch(playSample(languageCode));
  }

  return (
    <Screen isEdgeToEdge>
      <BackHeader title={t('settings.speed')} />
      <ScreenScrollView>
        <SampleCard languageCode={languageCode} />
        <ListCard>
          {Object.entries(RATES_BY_NAME).map(([name, rate]) => (
            <ChoiceRow
              key={name}
              title={t(`settings.rates.${name}`)}
              subtitle={t('settings.rate', { rate })}
              isSelected={rate === selectedRate}
              onPress={() => chooseRate(rate)}
            />
          ))}
        </ListCard>
      </ScreenScrollView>
    </Screen>
  );
}
