import { useNavigation } from '@react-navigation/native';
import {
  FREE_TRANSLATIONS_PER_DAY,
  FREE_WRITE_TOOLS_PER_DAY,
} from '@tolka/common';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import UserIcon from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { usePaywall } from '../../hooks/usePaywall';
import { selectAccount, selectIsPro, selectQuota } from '../../store/session';
import { createStyles, radius, size, spacing } from '../../theme';

function UsageMeter({ label, used, limit, style }) {
  const styles = useStyles();
  const shownCount = Math.min(used, limit);
  return (
    <View accessible style={style}>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      <AppText variant="label">{`${shownCount}/${limit}`}</AppText>
      <View style={styles.track}>
        <View
          style={[styles.fill, { width: `${(100 * shownCount) / limit}%` }]}
        />
      </View>
    </View>
  );
}

function PlanSummary() {
  const styles = useStyles();
  const { t } = useTranslation('settings');
  const openPaywall = usePaywall();
  const isPro = useSelector(selectIsPro);
  const quota = useSelector(selectQuota);
  const isLargeText = useIsLargeText();
  const itemStyle = !isLargeText && styles.summaryItem;
  return (
    <View style={[styles.summary, !isLargeText && styles.summaryRow]}>
      {isPro ? (
        <AppText
          variant="secondary"
          color="textSecondary"
          style={!isLargeText && styles.texts}
        >
          {t('account.unlimited')}
        </AppText>
      ) : (
        <>
          <UsageMeter
            label={t('account.translations')}
            used={quota.translationsUsed}
            limit={FREE_TRANSLATIONS_PER_DAY}
            style={itemStyle}
          />
          <UsageMeter
            label={t('account.writeTools')}
            used={quota.writeToolsUsed}
            limit={FREE_WRITE_TOOLS_PER_DAY}
            style={itemStyle}
          />
        </>
      )}
      <Button
        isCompact
        variant={isPro ? 'tonal' : 'primary'}
        label={t(isPro ? 'account.managePlan' : 'account.upgrade')}
        onPress={() => openPaywall()}
      />
    </View>
  );
}

export function AccountCard() {
  const styles = useStyles();
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const email = useSelector(selectAccount)?.email;
  const planName = t(
    useSelector(selectIsPro) ? 'account.proPlan' : 'account.freePlan',
  );

  return (
    <Card style={styles.card}>
      <Touchable
        onPress={() => navigation.navigate('Account')}
        style={styles.identity}
      >
        <View aria-hidden style={styles.avatar}>
          {email ? (
            <AppText variant="heading" color="primary" allowFontScaling={false}>
              {email[0].toUpperCase()}
            </AppText>
          ) : (
            <Icon icon={UserIcon} color="primary" />
          )}
        </View>
        <View style={styles.texts}>
          <AppText variant="heading" numberOfLines={1} ellipsizeMode="middle">
            {email ?? t('account.guest')}
          </AppText>
          <AppText variant="secondary" color="textSecondary">
            {email ? planName : `${planName} · ${t('account.signInHint')}`}
          </AppText>
        </View>
        <Icon icon={ChevronRightIcon} color="textSecondary" size={18} />
      </Touchable>
      <PlanSummary />
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { gap: spacing.md },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  avatar: {
    width: size.touchTarget,
    height: size.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primaryContainer,
  },
  texts: { flex: 1 },
  summary: { gap: spacing.md },
  summaryRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  summaryItem: { flexGrow: 1, alignSelf: 'flex-end' },
  track: {
    height: 5,
    marginTop: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.primaryContainer,
  },
  fill: {
    height: 5,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
}));
