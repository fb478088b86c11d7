import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { listLatestDays } from '../../domain/days';
import { useFormat } from '../../hooks/useFormat';
import { spacing } from '../../styles';
import { Card, Text } from '../common';
import { CountPlot, GoalLine } from './CountPlot';

const DAY_COUNT = 14;

export function CountChart({ journey }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const days = listLatestDays(journey, DAY_COUNT);
  const counts = days.map((day) => day.count);
  const summary = t('journey.chart.summary', {
    date: formatDate(days[0].date, 'full'),
    days: t('common.dayCount', { count: Math.min(journey.journeyDay, DAY_COUNT) }),
    completed: days.filter((day) => day.status === 'completed').length,
    total: counts.reduce((sum, count) => sum + count),
    highest: Math.max(...counts),
  });

  return (
    <Card accessible role="img" aria-label={summary} style={styles.card}>
      <View style={styles.row}>
        <Text variant="bodyStrong">{t('journey.chart.title')}</Text>
        <View style={styles.legend}>
          <Svg width={20} height={2}>
            <GoalLine points="0,1 20,1" />
          </Svg>
          <Text variant="caption" color="textSecondary">
            {t('journey.chart.goal', { goal: journey.goal })}
          </Text>
        </View>
      </View>
      <CountPlot days={days} />
      <View style={styles.row}>
        {[days[0], days.at(-1)].map(({ date }) => (
          <Text key={date} variant="caption" color="textSecondary">
            {date === journey.today ? t('journey.today') : formatDate(date, 'short')}
          </Text>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, paddingBottom: spacing.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
  legend: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
