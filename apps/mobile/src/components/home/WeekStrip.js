import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { listLatestDays } from '../../domain/days';
import { useFormat } from '../../hooks/useFormat';
import { useJourney } from '../../hooks/useJourney';
import { spacing } from '../../styles';
import { Card, Text } from '../common';
import { DayMark } from '../journey/DayMark';

const DAY_COUNT = 7;

/** The last seven days. During the first week, the days still to come fill the row. */
export function WeekStrip() {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const recentDays = useJourney((journey) => journey.recentDays);
  const today = useJourney((journey) => journey.today);
  const journeyDay = useJourney((journey) => journey.journeyDay);
  const isCompleted = useJourney((journey) => journey.isCompleted);

  const days = listLatestDays({ recentDays, today, journeyDay, isCompleted }, DAY_COUNT);

  return (
    <Card style={styles.strip}>
      {days.map((day) => (
        <View
          key={day.date}
          accessible
          role="img"
          aria-label={t('day.summary', {
            date: formatDate(day.date, 'full'),
            status: t(`day.status.${day.status}`),
          })}
          style={styles.day}
        >
          <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.4}>
            {formatDate(day.date, 'weekday')}
          </Text>
          <DayMark status={day.status} journeyDay={day.journeyDay} />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', paddingVertical: spacing.sm, paddingHorizontal: spacing.xs },
  day: { flex: 1, alignItems: 'center', gap: spacing.xxs },
});
