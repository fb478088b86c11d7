import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { radii, sizes, spacing } from '../../styles';
import { Icon, Touchable } from '../common';
import { AddCountSheet } from './AddCountSheet';

export function AddCountButton() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // The form outlives the sheet, so that closing it keeps what was typed.
  const form = useForm({ defaultValues: { amount: '' } });

  function openSheet() {
    form.reset(undefined, { keepValues: true, keepDefaultValues: true });
    setIsSheetOpen(true);
  }

  return (
    <>
      <Touchable aria-label={t('addCount.title')} onPress={openSheet} style={styles.button}>
        <View
          style={[styles.chip, isLargeText && styles.tallChip, { backgroundColor: colors.card }]}
        >
          <Icon name="add" color="accent" size={22} />
        </View>
      </Touchable>
      {isSheetOpen && <AddCountSheet form={form} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    // The visible chip, not the larger touch target, keeps the header's spacing.
    marginHorizontal: -spacing.xxs,
  },
  chip: { paddingHorizontal: 7, paddingVertical: 4, borderRadius: radii.control },
  tallChip: { paddingVertical: spacing.xs },
});
