import { SubscriptionStatus } from '@tolka/common';
import XIcon from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { useServices } from '../../hooks/useServices';
import { selectSubscription } from '../../store/billing/billing';
import { selectIsPro } from '../../store/session';
import {
  createStyles,
  MAX_HEADER_FONT_SCALE,
  radius,
  spacing,
} from '../../theme';
import { FREE_LIMITS } from './limits';
import { OfferView } from './OfferView';
import { StatusView } from './StatusView';
import { useCheckout } from './useCheckout';

/** Returns the StatusView variant for the account, or null if the plans are to be offered. */
function useStatusVariant() {
  const { billing } = useServices();
  const { status, store } = useSelector(selectSubscription);
  const isPro = useSelector(selectIsPro);
  const [wasProOnOpen] = useState(isPro);
  const isPastDue = status === SubscriptionStatus.PAST_DUE;
  if (!isPro) {
    // A payment problem in the other store cannot be fixed from this phone.
    return isPastDue && store === billing.storeName ? 'onHold' : null;
  }
  if (isPastDue) {
    return 'gracePeriod';
  }
  return wasProOnOpen ? 'pro' : 'upgraded';
}

export function PaywallScreen({ navigation, route }) {
  const styles = useStyles();
  const { t } = useTranslation('billing');
  const checkout = useCheckout();
  const statusVariant = useStatusVariant();
  const limitName = route.params?.limitName;
  const closePaywall = () => navigation.goBack();

  return (
    <Screen>
      <View style={styles.topBar}>
        <IconButton
          icon={XIcon}
          variant="quiet"
          label={t('common:close')}
          onPress={closePaywall}
        />
        {limitName && !statusVariant && (
          <View style={styles.limitBadge}>
            <AppText
              variant="captionStrong"
              color="warning"
              maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            >
              {t(`limit.${limitName}.badge`, {
                limit: FREE_LIMITS[limitName].limit,
              })}
            </AppText>
          </View>
        )}
      </View>
      {statusVariant ? (
        <StatusView
          variant={statusVariant}
          checkout={checkout}
          onClose={closePaywall}
        />
      ) : (
        <OfferView limitName={limitName} checkout={checkout} />
      )}
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  topBar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: spacing.xs,
    paddingRight: spacing.lg,
  },
  limitBadge: {
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.warningBorder,
    backgroundColor: colors.warningSurface,
  },
}));
