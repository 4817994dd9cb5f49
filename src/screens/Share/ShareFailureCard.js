import ImageOffIcon from 'lucide-react-native/icons/image-off';
import RotateCwIcon from 'lucide-react-native/icons/rotate-cw';
import ScanTextIcon from 'lucide-react-native/icons/scan-text';
import { useTranslation } from 'react-i18next';

import { FailureReason } from '../../api/ApiError';
import { Button } from '../../components/Button';
import { FailureCard } from '../../components/FailureCard';
import { NoticeCard } from '../../components/NoticeCard';
import { useAnnouncement } from '../../hooks/useAnnouncement';

// The Camera's wording for these assumes that the user can take the photo again.
const IMAGE_PRESENTATIONS = {
  [FailureReason.NO_TEXT]: { icon: ScanTextIcon, tone: 'primary' },
  [FailureReason.IMAGE_TOO_LARGE]: { icon: ImageOffIcon, tone: 'danger' },
};

// FailureCard has no Retry for these, but a share cannot be submitted again in any other way.
const EXTRA_RETRY_REASONS = [
  FailureReason.NO_TEXT,
  FailureReason.QUOTA_EXCEEDED,
];

export function ShareFailureCard({ reason, onRetry, onUpgrade }) {
  const { t } = useTranslation('share');
  const presentation = IMAGE_PRESENTATIONS[reason];
  const title = presentation && t(`camera:failure.${reason}.title`);
  const message = t(`failureMessages.${reason}`, { defaultValue: '' });
  useAnnouncement(title);

  const retryButton = EXTRA_RETRY_REASONS.includes(reason) && (
    <Button
      isCompact
      variant="tonal"
      icon={RotateCwIcon}
      label={t('common:retry')}
      onPress={onRetry}
    />
  );
  return presentation ? (
    <NoticeCard {...presentation} title={title} message={message}>
      {retryButton}
    </NoticeCard>
  ) : (
    <FailureCard
      reason={reason}
      message={message || undefined}
      onRetry={onRetry}
      onUpgrade={onUpgrade}
    >
      {retryButton}
    </FailureCard>
  );
}
