import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { MAX_ADDED_COUNT, parseAddedCount } from '../../domain/addedCount';
import { useCountTap } from '../../hooks/useCountTap';
import { useFormat } from '../../hooks/useFormat';
import { useJourney } from '../../hooks/useJourney';
import { spacing } from '../../styles';
import { Button, FormField, Sheet, Text } from '../common';

const COMMON_AMOUNTS = [33, 100];

/** Adds a typed amount to today as one entry. `form` has the single field `amount`. */
export function AddCountSheet({ form, onClose }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const addCount = useCountTap();
  const remaining = useJourney((journey) => journey.goal - journey.count);

  const presets = COMMON_AMOUNTS.map((amount) => ({ amount, label: formatNumber(amount) }));
  if (remaining > 0) {
    presets.push({ amount: remaining, label: t('addCount.remaining', { amount: remaining }) });
  }

  function validateAmount(text) {
    const { problem } = parseAddedCount(text);
    return !problem || t(`addCount.problems.${problem}`, { maxAmount: MAX_ADDED_COUNT });
  }

  const submit = form.handleSubmit(() => {
    // Read from the form, because a second press that raced the first must find it reset.
    const { amount } = parseAddedCount(form.getValues('amount'));
    if (!amount) return;
    form.reset();
    addCount(amount);
    onClose();
    // A toast would cover the notice that completing the goal can show.
    AccessibilityInfo.announceForAccessibility(t('addCount.added', { amount }));
  });

  return (
    <Sheet title={t('addCount.title')} onClose={onClose}>
      <Text color="textSecondary">{t('addCount.message')}</Text>
      <FormField
        control={form.control}
        name="amount"
        rules={{ validate: validateAmount }}
        label={t('addCount.label')}
        hint={t('addCount.hint')}
        inputMode="numeric"
        returnKeyType="done"
        onSubmitEditing={submit}
      />
      <View style={styles.presets}>
        {presets.map(({ amount, label }) => (
          <Button
            key={label}
            isCompact
            variant="tint"
            label={label}
            onPress={() => form.setValue('amount', formatNumber(amount), { shouldValidate: true })}
            style={styles.preset}
          />
        ))}
      </View>
      <Button label={t('addCount.submit')} onPress={submit} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  presets: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  preset: { flexGrow: 1 },
});
