import { SubscriptionStatus } from '@tolka/common';
import CalendarIcon from 'lucide-react-native/icons/calendar';
import CreditCardIcon from 'lucide-react-native/icons/credit-card';
import SparklesIcon from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { formatDate } from '../../i18n/formatDate';
import { selectSubscription } from '../../store/billing/billing';
import { selectIsPro, selectPlanRenewsAtMs } from '../../store/session';

export function SubscriptionDetails() {
  const { t, i18n } = useTranslation('billing');
  const { status, store, planId } = useSelector(selectSubscription);
  const isPro = useSelector(selectIsPro);
  const periodEndMs = useSelector(selectPlanRenewsAtMs);
  return (
    <ListCard>
      {planId && (
        <ListRow
          icon={SparklesIcon}
          title={t('details.plan')}
          value={t(`plan.${planId}.name`)}
        />
      )}
      {isPro && (
        <ListRow
          icon={CalendarIcon}
          title={t(
            status === SubscriptionStatus.ACTIVE
              ? 'details.renews'
              : 'details.ends',
          )}
          value={formatDate(periodEndMs, i18n.language)}
        />
      )}
      {store && (
        <ListRow
          icon={CreditCardIcon}
          title={t('details.store')}
          value={t(`details.${store}`)}
        />
      )}
    </ListCard>
  );
}
