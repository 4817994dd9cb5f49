import { getQuotaResetTime } from '@tolka/common';
import StoreIcon from 'lucide-react-native/icons/store';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { NoticeCard } from '../../components/NoticeCard';
import { useServices } from '../../hooks/useServices';
import { formatTime } from '../../i18n/formatDate';
import { Outcome } from '../../store/billing/checkout';
import { spacing } from '../../theme';
import { ComparisonTable } from './ComparisonTable';
import { PaywallLayout, useIsCompactPaywall } from './PaywallLayout';
import { PaywallLinks } from './PaywallLinks';
import { PlanPicker } from './PlanPicker';
import { usePlans } from './usePlans';

// A payment is under way, so a second purchase could charge twice.
const AWAITING_OUTCOMES = [Outcome.PENDING, Outcome.UNCONFIRMED];

function SubscribeButton({ plan, checkout }) {
  const { t } = useTranslation('billing');
  if (checkout.activity) {
    return <Button isLoading label={t(`activity.${checkout.activity}`)} />;
  }
  return (
    <Button
      label={
        plan
          ? t(`plan.${plan.planId}.subscribe`, { price: plan.displayPrice })
          : t('subscribe')
      }
      disabled={!plan || AWAITING_OUTCOMES.includes(checkout.outcome)}
      onPress={() => checkout.purchase(plan.planId)}
    />
  );
}

/** The paywall for a free user. `limitName` is the limit that opened it, if any. */
export function OfferView({ limitName, checkout }) {
  const { t, i18n } = useTranslation('billing');
  const { billing, clock } = useServices();
  const { plansById, reloadPlans } = usePlans();
  const isCompact = useIsCompactPaywall();
  const [chosenPlanId, setChosenPlanId] = useState('yearly');
  const plan =
    plansById && (plansById[chosenPlanId] ?? Object.values(plansById)[0]);
  const isUnavailable = plansById !== null && !plan;
  const store = t(`store.${billing.storeName}`);
  const resetTime = formatTime(getQuotaResetTime(clock.now()), i18n.language);

  const footer = (
    <>
      {isUnavailable ? (
        <Button label={t('common:retry')} onPress={reloadPlans} />
      ) : (
        <SubscribeButton plan={plan} checkout={checkout} />
      )}
      <AppText variant="caption" color="textSecondary" align="center">
        {plan ? t(`plan.${plan.planId}.terms`, { store }) : t('genericTerms')}
      </AppText>
      <PaywallLinks checkout={checkout} />
    </>
  );

  return (
    <PaywallLayout
      title={t('title')}
      message={
        limitName
          ? t(`limit.${limitName}.message`, { resetTime })
          : t('subtitle')
      }
      outcome={checkout.outcome}
      footer={footer}
    >
      {!isCompact && <ComparisonTable />}
      {isUnavailable ? (
        <NoticeCard
          icon={StoreIcon}
          tone="warning"
          title={t('unavailable.title')}
          message={t('unavailable.message', { store })}
          style={styles.unavailable}
        />
      ) : (
        <PlanPicker
          plansById={plansById}
          selectedPlanId={plan?.planId}
          disabled={checkout.activity !== null}
          onSelect={setChosenPlanId}
        />
      )}
      {isCompact && <ComparisonTable />}
    </PaywallLayout>
  );
}

const styles = StyleSheet.create({
  unavailable: { marginTop: spacing.lg, marginBottom: spacing.xs },
});
