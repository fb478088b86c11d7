import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useJourney } from '../../hooks/useJourney';
import { ListRow, Sheet } from '../common';

/** Explains the streak and the freezes with the user's own figures. */
export function StreakSheet({ onClose }) {
  const { t } = useTranslation();
  const { currentStreak, freezesHeld, daysToNextFreeze } = useJourney();

  return (
    <Sheet title={t('streak.title')} onClose={onClose}>
      <View>
        <ListRow
          icon="flame"
          title={t('home.streakLabel', { count: currentStreak })}
          caption={t('streak.streakRule')}
        />
        <ListRow
          icon="snow"
          tone="frozen"
          title={t('home.freezesLabel', { count: freezesHeld })}
          caption={t('streak.freezeRule')}
        />
        <ListRow
          icon="calendar-outline"
          title={
            daysToNextFreeze === null
              ? t('streak.atLimit')
              : t('streak.nextFreeze', { count: daysToNextFreeze })
          }
          caption={t('streak.earnRule')}
        />
      </View>
    </Sheet>
  );
}
