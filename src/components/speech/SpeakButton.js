import { useFocusEffect } from '@react-navigation/native';
import SquareIcon from 'lucide-react-native/icons/square';
import Volume2Icon from 'lucide-react-native/icons/volume-2';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { useUtterance } from '../../hooks/useUtterance';
import { createUtterance, stopUtterance } from '../../store/readAloud/playback';
import { IconButton } from '../IconButton';

function StopIcon(props) {
  return <SquareIcon {...props} size={14} />;
}

/** Reads `text` aloud, and is the stop button meanwhile. `variant` is an IconButton variant. */
export function SpeakButton({ text, languageCode, variant = 'text' }) {
  const { t } = useTranslation('voice');
  const dispatch = useDispatch();
  const utterance = createUtterance(text, languageCode);
  const { status, isActive, toggle } = useUtterance(utterance);

  // Playback must not outlast its stop button.
  useFocusEffect(
    useCallback(
      () => () => dispatch(stopUtterance(utterance.id)),
      [dispatch, utterance.id],
    ),
  );

  return (
    <IconButton
      variant={variant}
      icon={isActive ? StopIcon : Volume2Icon}
      isFilled={status === 'playing'}
      label={t(isActive ? 'readAloud.stop' : 'readAloud.play')}
      aria-busy={status === 'loading'}
      onPress={toggle}
    />
  );
}
