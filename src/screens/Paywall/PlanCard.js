import CheckIcon from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { SkeletonLines } from '../../components/SkeletonLines';
import { Touchable } from '../../components/Touchable';
import {
  createStyles,
  MAX_HEADER_FONT_SCALE,
  radius,
  spacing,
} from '../../theme';
import { formatMonthlyPrice } from './pricing';

const SKELETON_LINES = [
  { width: 64, height: 16 },
  { width: 104, height: 22 },
  { width: 84, height: 10 },
];

export function PlanCardSkeleton({ style }) {
  const styles = useStyles();
  const { t } = useTranslation('billing');
  return (
    <View style={[styles.card, style]}>
      <SkeletonLines lines={SKELETON_LINES} label={t('loadingPlans')} />
    </View>
  );
}

/** A `savingPercent` above 0 adds a badge. */
export function PlanCard({ plan, savingPercent, isSelected, style, ...props }) {
  const styles = useStyles();
  const { t } = useTranslation('billing');
  const { planId, displayPrice } = plan;
  const monthlyPrice = formatMonthlyPrice(plan);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      style={[styles.card, isSelected && styles.selectedCard, style]}
      {...props}
    >
      <View style={styles.titleRow}>
        <AppText variant="heading" style={styles.title}>
          {t(`plan.${planId}.name`)}
        </AppText>
        <View style={[styles.radio, isSelected && styles.selectedRadio]}>
          {isSelected && (
            <Icon
              icon={CheckIcon}
              color="onPrimary"
              size={14}
              strokeWidth={3}
            />
          )}
        </View>
      </View>
      <View style={styles.priceRow}>
        <AppText variant="title">{displayPrice}</AppText>
        <AppText variant="secondary" color="textSecondary">
          {t(`plan.${planId}.period`)}
        </AppText>
      </View>
      {monthlyPrice && (
        <AppText variant="caption" color="textSecondary">
          {t(`plan.${planId}.detail`, { monthlyPrice })}
        </AppText>
      )}
      {savingPercent > 0 && (
        <View style={styles.badge}>
          <AppText
            variant="captionStrong"
            color="successSurface"
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          >
            {t('saving', { percent: savingPercent })}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    gap: spacing.xs,
    paddingHorizontal: 14,
    paddingVertical: 17,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedCard: {
    paddingHorizontal: 13,
    paddingVertical: 16,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.primarySurface,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  radio: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: colors.switchTrack,
  },
  selectedRadio: {
    borderColor: colors.primary,
    backgroundColor: colors.primary,
  },
  priceRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 3,
  },
  badge: {
    position: 'absolute',
    top: -12,
    left: spacing.md,
    paddingHorizontal: 9,
    paddingVertical: 2,
    borderRadius: radius.pill,
    backgroundColor: colors.success,
  },
}));
