import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { Button } from '../../components/Button';
import { useServices } from '../../hooks/useServices';
import { manageSubscription } from '../../store/billing/checkout';
import { size, spacing } from '../../theme';

/** Terms and Privacy, after Restore if `canRestore` and Manage if `canManage`. */
export function PaywallLinks({
  checkout,
  canRestore = true,
  canManage = true,
}) {
  const { t } = useTranslation('billing', { keyPrefix: 'links' });
  const dispatch = useDispatch();
  const { configuration, device } = useServices();
  const linkProps = { variant: 'text', isCompact: true, style: styles.link };
  return (
    <View style={styles.links}>
      {canRestore && (
        <Button
          {...linkProps}
          label={t('restore')}
          disabled={checkout.activity !== null}
          onPress={checkout.restore}
        />
      )}
      {canManage && (
        <Button
          {...linkProps}
          label={t('manage')}
          onPress={() => dispatch(manageSubscription())}
        />
      )}
      <Button
        {...linkProps}
        role="link"
        label={t('terms')}
        onPress={() => device.openUrl(configuration.termsUrl)}
      />
      <Button
        {...linkProps}
        role="link"
        label={t('privacy')}
        onPress={() => device.openUrl(configuration.privacyUrl)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    marginTop: -spacing.sm,
    marginHorizontal: -spacing.md,
  },
  link: { minWidth: size.touchTarget, paddingHorizontal: 2 },
});
