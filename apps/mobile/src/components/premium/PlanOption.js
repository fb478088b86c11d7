import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { radii, sizes, spacing } from '../../styles';
import { Icon, Text, Touchable } from '../common';

export function PlanOption({ plan, savingPercent, isSelected, ...touchableProps }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const themedStyle = {
    backgroundColor: colors.card,
    borderColor: isSelected ? colors.switchOn : colors.card,
    boxShadow: colors.cardShadow,
  };

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      style={[styles.option, themedStyle]}
      {...touchableProps}
    >
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        color={isSelected ? 'accent' : 'outline'}
        size={24}
      />
      <View style={styles.details}>
        <View>
          <Text variant="bodyStrong">{t(`premium.plans.${plan.id}.name`)}</Text>
          {savingPercent > 0 && (
            <Text variant="label" color="textSecondary">
              {t('premium.saving', { percent: savingPercent })}
            </Text>
          )}
        </View>
        <Text variant="bodyStrong">
          {t(`premium.plans.${plan.id}.price`, { price: plan.priceLabel })}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.input,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 2,
    borderRadius: radii.card,
  },
  details: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
});
