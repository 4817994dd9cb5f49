import WifiOffIcon from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectIsOnline } from '../store/network';
import { Banner } from './Banner';

/** Renders nothing while the phone is online. */
export function OfflineBanner({ message, style }) {
  const { t } = useTranslation();
  const isOnline = useSelector(selectIsOnline);
  return isOnline ? null : (
    <Banner
      icon={WifiOffIcon}
      title={t('offline.title')}
      message={message ?? t('offline.message')}
      style={style}
    />
  );
}
