import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import { useJourney } from '../../hooks/useJourney';
import { Chip } from '../common';

export function StreakChips() {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const streak = useJourney((journey) => journey.currentStreak);
  const freezesHeld = useJourney((journey) => journey.freezesHeld);

  return (
    <>
      <View accessible role="img" aria-label={t('home.streakLabel', { count: streak })}>
        <Chip icon="flame" label={t('common.dayCount', { count: streak })} background="card" />
      </View>
      <View accessible role="img" aria-label={t('home.freezesLabel', { count: freezesHeld })}>
        <Chip icon="snow" tone="frozen" label={formatNumber(freezesHeld)} />
      </View>
    </>
  );
}
