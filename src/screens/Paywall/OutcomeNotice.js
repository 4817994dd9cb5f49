import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import HourglassIcon from 'lucide-react-native/icons/hourglass';
import InfoIcon from 'lucide-react-native/icons/info';
import UserIcon from 'lucide-react-native/icons/user';
import WifiOffIcon from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { NoticeCard } from '../../components/NoticeCard';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useServices } from '../../hooks/useServices';
import { Outcome } from '../../store/billing/checkout';

/** The outcomes that leave the account without Pro. */
export const NOTICES = {
  [Outcome.PENDING]: { icon: HourglassIcon },
  [Outcome.UNCONFIRMED]: { icon: HourglassIcon },
  [Outcome.CANCELED]: { icon: InfoIcon },
  [Outcome.NOTHING_TO_RESTORE]: { icon: InfoIcon },
  [Outcome.OTHER_ACCOUNT]: { icon: UserIcon, tone: 'warning' },
  [Outcome.OFFLINE]: { icon: WifiOffIcon, tone: 'warning' },
  [Outcome.PURCHASE_FAILED]: { icon: CircleAlertIcon, tone: 'danger' },
  [Outcome.RESTORE_FAILED]: { icon: CircleAlertIcon, tone: 'danger' },
};

export function OutcomeNotice({ outcome, style }) {
  const { t } = useTranslation('billing');
  const { billing } = useServices();
  const title = t(`outcome.${outcome}.title`);
  const message = t(`outcome.${outcome}.message`, {
    store: t(`store.${billing.storeName}`),
  });
  useAnnouncement(`${title}. ${message}`);
  return (
    <NoticeCard
      {...NOTICES[outcome]}
      title={title}
      message={message}
      style={style}
    />
  );
}
