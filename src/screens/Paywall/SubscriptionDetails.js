import { SubscriptionStatus } from '@tolka/common';
import CalendarIcon from 'lucide-react-native/icons/calendar';
import CreditCardIcon from 'lucide-react-native/icons/credit-card';
import SparklesIcon from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { formatDate } from '../../i18n/formatDate';
import { selectSubscription } from '../../store/billing/billing';
import { selectIsPro, selectPlanRenewsAtMs } from '../../store/session';
import { spacing } from '../../theme';

export function SubscriptionDetails() {
  const { t, i18n } = useTranslation('billing');
  const { status, store, planId } = useSelector(selectSubscription);
  const isPro = useSelector(selectIsPro);
  const periodEndMs = useSelector(selectPlanRenewsAtMs);
  return (
    <ListCard style={styles.card}>
      {planId && (
        <ListRow
          style={styles.row}
          icon={SparklesIcon}
          title={t('details.plan')}
          value={t(`plan.${planId}.name`)}
        />
      )}
      {isPro && (
        <ListRow
          style={styles.row}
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
          style={styles.row}
          icon={CreditCardIcon}
          title={t('details.store')}
          value={t(`details.${store}`)}
        />
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.sm },
  row: { paddingRight: spacing.lg + spacing.xs },
});
