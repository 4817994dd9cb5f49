import ShieldCheckIcon from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { spacing } from '../../theme';

/** Says what the keyboard sends and when: before the system's prompt in full, and afterwards briefly. */
export function PrivacyExplanation({ platform, isBrief }) {
  const { t } = useTranslation('onboarding');
  const shield = <Icon icon={ShieldCheckIcon} color="primary" />;

  if (isBrief) {
    return (
      <View style={[styles.row, styles.brief]}>
        {shield}
        <AppText variant="secondary" color="textSecondary" style={styles.text}>
          {t('privacy.whatIsSent')}
        </AppText>
      </View>
    );
  }
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        {shield}
        <AppText role="heading" variant="heading" style={styles.text}>
          {t(`privacy.${platform}.title`)}
        </AppText>
      </View>
      <AppText variant="secondary" color="textSecondary">
        {t(`privacy.${platform}.reason`)}
      </AppText>
      <AppText variant="secondary" color="textSecondary">
        {t('privacy.whatIsSent')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  brief: { padding: spacing.xs },
  text: { flex: 1 },
});
