import EyeOffIcon from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { Banner, BannerLink } from '../../components/Banner';
import {
  selectIsHistoryEnabled,
  setHistoryEnabled,
} from '../../store/preferences';

/** Renders nothing while history is on. */
export function HistoryOffBanner({ style }) {
  const { t } = useTranslation('history');
  const dispatch = useDispatch();
  return useSelector(selectIsHistoryEnabled) ? null : (
    <Banner
      icon={EyeOffIcon}
      title={t('off.title')}
      message={t('off.message')}
      style={style}
    >
      <BannerLink
        label={t('off.action')}
        onPress={() => dispatch(setHistoryEnabled(true))}
      />
    </Banner>
  );
}
