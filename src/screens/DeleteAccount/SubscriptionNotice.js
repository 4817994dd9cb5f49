import { StoreName } from '@tolka/common';
import CreditCardIcon from 'lucide-react-native/icons/credit-card';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { Button } from '../../components/Button';
import { NoticeCard } from '../../components/NoticeCard';
import { useServices } from '../../hooks/useServices';
import { manageSubscription } from '../../store/billing/checkout';

/** Says what deleting the account does to a subscription that `storeName` still renews. */
export function SubscriptionNotice({ storeName }) {
  const { t } = useTranslation('billing');
  const dispatch = useDispatch();
  const { billing } = useServices();
  const isAppStore = storeName === StoreName.APP_STORE;
  return (
    <NoticeCard
      icon={CreditCardIcon}
      tone={isAppStore ? 'warning' : 'primary'}
      title={t(`deletion.subscription.${storeName}.title`)}
      message={t(`deletion.subscription.${storeName}.message`)}
    >
      {isAppStore && billing.storeName === storeName && (
        <Button
          isCompact
          variant="tonal"
          label={t('manageSubscription')}
          onPress={() => dispatch(manageSubscription())}
        />
      )}
    </NoticeCard>
  );
}
