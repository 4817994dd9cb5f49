import ImageOffIcon from 'lucide-react-native/icons/image-off';
import ScanTextIcon from 'lucide-react-native/icons/scan-text';
import { useTranslation } from 'react-i18next';

import { FailureReason } from '../../api/ApiError';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { FailureCard } from '../FailureCard';
import { NoticeCard } from '../NoticeCard';

// Failures that only photos have; trying the same photo again would not help.
const PHOTO_PRESENTATIONS = {
  [FailureReason.NO_TEXT]: { icon: ScanTextIcon, tone: 'primary' },
  [FailureReason.IMAGE_UNREADABLE]: { icon: ImageOffIcon, tone: 'danger' },
  [FailureReason.IMAGE_TOO_LARGE]: { icon: ImageOffIcon, tone: 'danger' },
};

export function needsAnotherPhoto(reason) {
  return reason in PHOTO_PRESENTATIONS;
}

/** FailureCard, with the failures and the wording of a photo. */
export function PhotoFailureCard({ reason, style, children, ...actions }) {
  const { t } = useTranslation('camera');
  const title = needsAnotherPhoto(reason) ? t(`failure.${reason}.title`) : null;
  const message =
    t(`failure.${reason}.message`, { defaultValue: '' }) || undefined;
  useAnnouncement(title);

  return needsAnotherPhoto(reason) ? (
    <NoticeCard
      {...PHOTO_PRESENTATIONS[reason]}
      title={title}
      message={message}
      style={style}
    >
      {children}
    </NoticeCard>
  ) : (
    <FailureCard reason={reason} message={message} style={style} {...actions}>
      {children}
    </FailureCard>
  );
}
