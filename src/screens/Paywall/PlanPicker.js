import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { PlanCard, PlanCardSkeleton } from './PlanCard';
import { getYearlySavingPercent } from './pricing';

/** The plans side by side, or their skeletons while `plansById` is null. */
export function PlanPicker({
  plansById,
  selectedPlanId,
  isStacked,
  disabled,
  onSelect,
}) {
  const { t } = useTranslation('billing');
  const style = [styles.plans, !isStacked && styles.row];
  if (!plansById) {
    return (
      <View style={style}>
        <PlanCardSkeleton />
        <PlanCardSkeleton />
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
          onPress={() => onSelect(plan.planId)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  plans: { gap: spacing.md, marginTop: spacing.md },
  row: { flexDirection: 'row' },
});
