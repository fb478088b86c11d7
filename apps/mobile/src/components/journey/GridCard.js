import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getDay, getPeriodIndex, getPeriodRange, listDayRange } from '../../domain/days';
import { useHistory } from '../../hooks/useHistory';
import { spacing } from '../../styles';
import { Banner, Button, Card } from '../common';
import { DayGrid } from './DayGrid';
import { DaySheet } from './DaySheet';
import { GridHeading } from './GridHeading';
import { GridLegend } from './GridLegend';
import { PeriodPicker } from './PeriodPicker';

/** The grid of days. Only one period is mounted, so its cost is the same on day 1 and day 3,650. */
export function GridCard({ journey }) {
  const { t } = useTranslation();
  const { history, hasFailed, retry } = useHistory(journey);
  const [selectedDay, setSelectedDay] = useState(null);
  // Counted back from today's period, so that the default follows today into a new period.
  const [periodOffset, setPeriodOffset] = useState(0);
  const todayIndex = getPeriodIndex(journey.journeyDay);
  const periodIndex = Math.max(todayIndex - periodOffset, 0);
  const showPeriod = (index) => setPeriodOffset(todayIndex - index);

  function selectDay(journeyDay) {
    setSelectedDay(journeyDay);
    showPeriod(getPeriodIndex(journeyDay));
  }

  return (
    <>
      {hasFailed && (
        <Banner
          icon="cloud-offline-outline"
          message={t('journey.historyFailed')}
          action={{ label: t('common.retry'), onPress: retry }}
        />
      )}
      <Card style={styles.card}>
        <GridHeading
          journeyDay={journey.journeyDay}
          onPress={() => selectDay(journey.journeyDay)}
        />
        {todayIndex > 0 && (
          <PeriodPicker journey={journey} periodIndex={periodIndex} onChange={showPeriod} />
        )}
        <DayGrid
          days={listDayRange(journey, getPeriodRange(periodIndex), history)}
          onSelectDay={selectDay}
        />
        <GridLegend />
        {periodIndex !== todayIndex && (
          <Button
            isCompact
            variant="tint"
            label={t('journey.backToToday')}
            onPress={() => showPeriod(todayIndex)}
            style={styles.todayButton}
          />
        )}
      </Card>
      {selectedDay !== null && (
        <DaySheet
          day={getDay(journey, selectedDay, history)}
          lastDay={getPeriodRange(todayIndex).lastDay}
          onSelectDay={selectDay}
          onClose={() => setSelectedDay(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xxs },
  todayButton: { marginTop: spacing.sm },
});
