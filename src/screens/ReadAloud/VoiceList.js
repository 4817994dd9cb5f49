import VolumeOffIcon from 'lucide-react-native/icons/volume-off';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { ListCard } from '../../components/ListCard';
import { ChoiceRow } from '../../components/ListRow';
import { NoticeCard } from '../../components/NoticeCard';
import { SkeletonLines } from '../../components/SkeletonLines';
import { useIsAppActive } from '../../hooks/useIsAppActive';
import {
  filterServerVoices,
  listPhoneVoices,
} from '../../store/readAloud/voices';
import { selectCapabilities } from '../../store/session';
import { selectVoice, setVoice } from '../../store/voice/voicePreferences';
import { playSample, SampleCard } from './SampleCard';

const SKELETON_LINES = [
  { width: '100%', height: 84 },
  { width: '100%', height: 60 },
];

/** Returns null until they are listed. They are listed again after a visit to the phone's settings. */
function usePhoneVoices(languageCode) {
  const dispatch = useDispatch();
  const isAppActive = useIsAppActive();
  const [voices, setVoices] = useState(null);
  useEffect(() => {
    if (isAppActive) {
      dispatch(listPhoneVoices(languageCode)).then(setVoices);
    }
  }, [dispatch, isAppActive, languageCode]);
  return voices;
}

/** The sample and the voices for `languageCode`. Choosing a voice plays the sample. */
export function VoiceList({ languageCode }) {
  const { t } = useTranslation('voice');
  const dispatch = useDispatch();
  const phoneVoices = usePhoneVoices(languageCode);
  const serverVoices = filterServerVoices(
    useSelector(selectCapabilities).voices,
    languageCode,
  );
  const savedVoice = useSelector(state => selectVoice(state, languageCode));

  if (phoneVoices === null) {
    return <SkeletonLines lines={SKELETON_LINES} label={t('common:loading')} />;
  }
  const voices = [...serverVoices, ...phoneVoices];
  if (voices.length === 0) {
    return (
      <NoticeCard
        icon={VolumeOffIcon}
        tone="warning"
        title={t('settings.noVoiceTitle')}
        message={t('settings.noVoiceMessage')}
      />
    );
  }

  function chooseVoice(voice) {
    dispatch(setVoice({ languageCode, voice }));
    dispatch(playSample(languageCode));
  }

  const renderGroup = (heading, group, isOnPhone) =>
    group.length > 0 && (
      <ListCard heading={heading}>
        {group.map(({ id, name, locale }) => (
          <ChoiceRow
            key={id}
            title={name}
            subtitle={locale}
            isSelected={id === savedVoice?.id}
            onPress={() => chooseVoice({ id, name, isOnPhone })}
          />
        ))}
      </ListCard>
    );

  return (
    <>
      <SampleCard languageCode={languageCode} />
      <ListCard>
        <ChoiceRow
          title={t('settings.default')}
          subtitle={t('settings.defaultHint')}
          isSelected={!voices.some(voice => voice.id === savedVoice?.id)}
          onPress={() => chooseVoice(null)}
        />
      </ListCard>
      {renderGroup(t('settings.serverVoices'), serverVoices, false)}
      {renderGroup(t('settings.phoneVoices'), phoneVoices, true)}
    </>
  );
}
