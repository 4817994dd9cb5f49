import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useServices } from '../../hooks/useServices';
import { selectSubscription } from '../../store/billing/billing';
import { manageSubscription } from '../../store/billing/checkout';
import { PaymentProblemIllustration } from './PaymentProblemIllustration';
import { PaywallLayout } from './PaywallLayout';
import { PaywallLinks } from './PaywallLinks';
import { SubscriptionDetails } from './SubscriptionDetails';

/** The paywall for a subscriber. `variant` is `upgraded`, `pro`, `gracePeriod` or `onHold`. */
export function StatusView({ variant, checkout, onClose }) {
  const { t } = useTranslation('billing');
  const dispatch = useDispatch();
  const { billing, haptics } = useServices();
  const storeName = useSelector(selectSubscription).store ?? billing.storeName;
  const canManage = storeName === billing.storeName;
  const isUpgraded = variant === 'upgraded';
  const hasPaymentProblem = variant === 'gracePeriod' || variant === 'onHold';
  const store = t(`store.${storeName}`);
  const title = t(`status.${variant}.title`);

  useAnnouncement(isUpgraded && title);
  useEffect(() => {
    if (isUpgraded) {
      haptics.confirm();
    }
  }, [haptics, isUpgraded]);

  const action =
    isUpgraded || !canManage
      ? {
          label: t(isUpgraded ? 'common:continue' : 'common:done'),
          onPress: onClose,
        }
      : {
          label: t(hasPaymentProblem ? 'updatePayment' : 'manageSubscription'),
          onPress: () => dispatch(manageSubscription()),
        };

  return (
    <PaywallLayout
      illustration={
        hasPaymentProblem ? <PaymentProblemIllustration /> : undefined
      }
      title={title}
      message={t(`status.${variant}.message`, { store })}
      outcome={variant === 'onHold' ? checkout.outcome : null}
      footer={
        <>
          <Button {...action} />
          <PaywallLinks
            checkout={checkout}
            canRestore={variant === 'onHold'}
            canManage={isUpgraded && canManage}
          />
        </>
      }
    >
      <SubscriptionDetails />
      {!canManage && (
        <AppText variant="secondary" color="textSecondary" align="center">
          {t('otherStore', { store })}
        </AppText>
      )}
    </PaywallLayout>
  );
}
