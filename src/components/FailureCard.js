import { getQuotaResetTime, MAX_TEXT_LENGTH } from '@tolka/common';
import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import GaugeIcon from 'lucide-react-native/icons/gauge';
import LanguagesIcon from 'lucide-react-native/icons/languages';
import RotateCwIcon from 'lucide-react-native/icons/rotate-cw';
import ScissorsIcon from 'lucide-react-native/icons/scissors';
import TimerIcon from 'lucide-react-native/icons/timer';
import WifiOffIcon from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { FailureReason } from '../api/ApiError';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useServices } from '../hooks/useServices';
import { formatTime } from '../i18n/formatDate';
import { Button } from './Button';
import { NoticeCard } from './NoticeCard';

const PRESENTATIONS = {
  [FailureReason.OFFLINE]: {
    icon: WifiOffIcon,
    tone: 'warning',
    canRetry: true,
  },
  [FailureReason.TIMEOUT]: { icon: TimerIcon, tone: 'warning', canRetry: true },
  [FailureReason.RATE_LIMITED]: {
    icon: TimerIcon,
    tone: 'warning',
    canRetry: true,
  },
  [FailureReason.REFUSED]: {
    icon: CircleAlertIcon,
    tone: 'danger',
    canRetry: true,
  },
  [FailureReason.QUOTA_EXCEEDED]: { icon: GaugeIcon, tone: 'primary' },
  [FailureReason.TEXT_TOO_LONG]: { icon: ScissorsIcon, tone: 'danger' },
  [FailureReason.SAME_LANGUAGE]: { icon: LanguagesIcon, tone: 'primary' },
  [FailureReason.UNSUPPORTED_LANGUAGE]: {
    icon: LanguagesIcon,
    tone: 'warning',
  },
  [FailureReason.UNKNOWN]: {
    icon: CircleAlertIcon,
    tone: 'danger',
    canRetry: true,
  },
};

/** Returns `{icon, tone, canRetry, title, message}` for a failed translation's `reason`. */
export function useFailureDescription(reason) {
  const { t, i18n } = useTranslation();
  const { clock } = useServices();
  const knownReason = reason in PRESENTATIONS ? reason : FailureReason.UNKNOWN;
  const values = {
    limit: MAX_TEXT_LENGTH,
    resetTime: formatTime(getQuotaResetTime(clock.now()), i18n.language),
  };
  return {
    ...PRESENTATIONS[knownReason],
    title: t(`failure.${knownReason}.title`, values),
    message: t(`failure.${knownReason}.message`, values),
  };
}

/** Explains a failed translation, with Retry or Upgrade where it helps, then `children`. */
export function FailureCard({
  reason,
  message,
  onRetry,
  onUpgrade,
  style,
  children,
}) {
  const { t } = useTranslation();
  const { canRetry, ...description } = useFailureDescription(reason);
  useAnnouncement(description.title);

  const buttons = [
    canRetry && onRetry && (
      <Button
        key="retry"
        isCompact
        variant="tonal"
        icon={RotateCwIcon}
        label={t('retry')}
        onPress={onRetry}
      />
    ),
    reason === FailureReason.QUOTA_EXCEEDED && onUpgrade && (
      <Button
        key="upgrade"
        isCompact
        label={t('upgradeToPro')}
        onPress={onUpgrade}
      />
    ),
  ].filter(Boolean);

  return (
    <NoticeCard
      {...description}
      message={message ?? description.message}
      style={style}
    >
      {(buttons.length > 0 || children) && (
        <>
          {buttons}
          {children}
        </>
      )}
    </NoticeCard>
  );
}
