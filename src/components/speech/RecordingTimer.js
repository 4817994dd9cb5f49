import { MAX_RECORDING_MS } from '@tolka/common';
import { format } from 'date-fns';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useServices } from '../../hooks/useServices';
import { ControlCaption } from './ControlCaption';
import { useElapsedMs } from './useElapsedMs';

const COUNTDOWN_SECONDS = 10;

function formatDuration(durationMs) {
  return format(new Date(2000, 0, 1, 0, 0, 0, durationMs), 'm:ss');
}

/** The elapsed time, and a countdown over the last seconds before the limit. */
export function RecordingTimer({ startedAtMs }) {
  const { t } = useTranslation('voice');
  const { haptics } = useServices();
  const elapsedMs = useElapsedMs(startedAtMs);
  const seconds = Math.ceil((MAX_RECORDING_MS - elapsedMs) / 1000);
  const isCountingDown = seconds <= COUNTDOWN_SECONDS;

  // A spoken warning would be recorded, so the countdown is signalled by touch.
  useEffect(() => {
    if (isCountingDown) {
      haptics.tap();
    }
  }, [haptics, isCountingDown]);

  return (
    <ControlCaption
      variant={isCountingDown ? 'captionStrong' : 'caption'}
      color={isCountingDown ? 'danger' : 'textSecondary'}
      style={styles.time}
    >
      {isCountingDown
        ? t('microphone.secondsLeft', { seconds })
        : `${formatDuration(elapsedMs)} / ${formatDuration(MAX_RECORDING_MS)}`}
    </ControlCaption>
  );
}

const styles = StyleSheet.create({ time: { fontVariant: ['tabular-nums'] } });
