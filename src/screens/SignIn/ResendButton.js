import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { useServices } from '../../hooks/useServices';
import { spacing } from '../../theme';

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

  return isWaiting ? (
    <AppText
      variant="label"
      color="textSecondary"
      align="center"
      style={styles.countdown}
    >
      {t('code.resendIn', { seconds: remainingSeconds })}
    </AppText>
  ) : (
    <Button
      isCompact
      variant="text"
      label={t('code.resend')}
      isLoading={isLoading}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  countdown: { paddingVertical: spacing.md, fontVariant: ['tabular-nums'] },
});
