import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { spacing } from '../../theme';
import { PlanCard, PlanCardSkeleton } from './PlanCard';
import { getYearlySavingPercent } from './pricing';

/** The plans side by side, or their skeletons while `plansById` is null. */
export function PlanPicker({ plansById, selectedPlanId, disabled, onSelect }) {
  const { t } = useTranslation('billing');
  const isStacked = useIsLargeText();
  const style = [styles.plans, !isStacked && styles.row];
  const cardStyle = !isStacked && styles.column;
  if (!plansById) {
    return (
      <View style={style}>
        <PlanCardSkeleton style={cardStyle} />
        <PlanCardSkeleton style={cardStyle} />
      </View>
    );
  }
  const plans = [plansById.yearly, plansById.monthly].filter(Boolean);
  return (
    <View role="radiogroup" aria-label={t('plans')} style={style}>
      {plans.map(plan => (
        <PlanCard
          key={plan.planId}
          plan={plan}
          savingPercent={
            plan === plansById.yearly ? getYearlySavingPercent(plansById) : 0
          }
          isSelected={plan.planId === selectedPlanId}
          disabled={disabled}
          style={cardStyle}
          onPress={() => onSelect(plan.planId)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  plans: { gap: spacing.md, marginTop: spacing.lg, marginBottom: spacing.xs },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
