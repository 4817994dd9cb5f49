import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { selectIsPro } from '../../store/session';
import {
  createStyles,
  MAX_HEADER_FONT_SCALE,
  radius,
  spacing,
} from '../../theme';

export function ProfileCard({ email }) {
  const styles = useStyles();
  const { t } = useTranslation('account');
  const isPro = useSelector(selectIsPro);
  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.avatar}>
        <AppText variant="display" color="primary" maxFontSizeMultiplier={1}>
          {email[0].toUpperCase()}
        </AppText>
      </View>
      <AppText
        variant="heading"
        align="center"
        selectable
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        style={styles.email}
      >
        {email}
      </AppText>
      <View style={[styles.badge, isPro && styles.proBadge]}>
        <AppText
          variant="captionStrong"
          color={isPro ? 'onGold' : 'textSecondary'}
        >
          {t(isPro ? 'plan.pro' : 'plan.free')}
        </AppText>
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { alignItems: 'center', gap: spacing.sm, paddingVertical: 20 },
  avatar: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primaryContainer,
  },
  email: { alignSelf: 'stretch' },
  badge: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceMuted,
  },
  proBadge: { backgroundColor: colors.gold },
}));
