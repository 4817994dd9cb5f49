import { useSelector } from 'react-redux';

import { selectIsAutoReadEnabled } from '../store/voice/voicePreferences';
import { useAnnouncement } from './useAnnouncement';

/** Announces the translation of `turn` to a screen reader, unless the app reads it aloud itself. */
export function useTurnAnnouncement(turn) {
  const isAutoReadEnabled = useSelector(selectIsAutoReadEnabled);
  useAnnouncement(!isAutoReadEnabled && turn?.resultText);
}
