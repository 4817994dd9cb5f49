import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { useServices } from '../../hooks/useServices';

export const RESEND_DELAY_MS = 30_000;

/** Counts down by the clock, because timers stop while the person is in their mail app. */
export function ResendButton({ sentAtMs, isLoading, onPress }) {
  const { t } = useTranslation('account');
  const { clock } = useServices();
  const [timeMs, setTimeMs] = useState(sentAtMs);
  const remainingSeconds = Math.ceil(
    (RESEND_DELAY_MS - Math.max(0, timeMs - sentAtMs)) / 1000,
  );
  const isWaiting = remainingSeconds > 0;

  useEffect(() => {
    if (isWaiting) {
      const timer = setInterval(() => setTimeMs(clock.now()), 1000);
      return () => clearInterval(timer);
    }
  }, [clock, isWaiting]);

  return (
    <Button
      isCompact
      variant="text"
      label={
        isWaiting
          ? t('code.resendIn', { seconds: remainingSeconds })
          : t('code.resend')
      }
      disabled={isWaiting}
      isLoading={isLoading}
      onPress={onPress}
    />
  );
}
