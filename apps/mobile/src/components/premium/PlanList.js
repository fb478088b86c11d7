import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getSavingPercent } from '../../domain/plans';
import { spacing } from '../../styles';
import { PlanOption } from './PlanOption';

export function PlanList({ plans, selectedPlan, disabled, onSelect }) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('premium.choosePlan')} style={styles.list}>
      {plans.map((plan) => (
        <PlanOption
          key={plan.id}
          plan={plan}
          savingPercent={getSavingPercent(plan, plans)}
          isSelected={plan === selectedPlan}
          disabled={disabled}
          onPress={() => onSelect(plan.id)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.xs },
});
