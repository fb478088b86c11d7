import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useJourney } from '../../hooks/useJourney';
import { sizes } from '../../styles';
import { Chip, Touchable } from '../common';
import { StreakSheet } from './StreakSheet';

export function StreakChips() {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const streak = useJourney((journey) => journey.currentStreak);
  const freezesHeld = useJourney((journey) => journey.freezesHeld);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isLargeText = useIsLargeText();
  const streakText = isLargeText ? formatNumber(streak) : t('common.dayCount', { count: streak });
  const buttonProps = {
    accessibilityHint: t('streak.hint'),
    onPress: () => setIsSheetOpen(true),
    style: styles.button,
  };

  return (
    <>
      <Touchable
        testID="streak-chip"
        aria-label={t('home.streakLabel', { count: streak })}
        {...buttonProps}
      >
        <Chip icon="flame" label={streakText} background="card" />
      </Touchable>
      <Touchable aria-label={t('home.freezesLabel', { count: freezesHeld })} {...buttonProps}>
        <Chip icon="snow" tone="frozen" label={formatNumber(freezesHeld)} />
      </Touchable>
      {isSheetOpen && <StreakSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
