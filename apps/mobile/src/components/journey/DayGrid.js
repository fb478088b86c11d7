import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import { spacing } from '../../styles';
import { DayMark } from './DayMark';

const COLUMN_COUNT = 11;
const MAX_MARK_SIZE = 30;
const MARK_GAP = 2.5;
// The screen's gutter and the card's padding, on both sides.
const HORIZONTAL_INSET = 4 * spacing.md;

/**
 * Eleven columns cannot be 44 points wide on a phone. The cells therefore adjoin, so that every
 * touch opens some day, and DaySheet has full-size buttons that step to any other.
 */
export function DayGrid({ days, onSelectDay }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const columnWidth = (useWindowDimensions().width - HORIZONTAL_INSET) / COLUMN_COUNT;
  const markSize = Math.min(Math.floor(columnWidth - MARK_GAP), MAX_MARK_SIZE);
  const rows = Array.from({ length: days.length / COLUMN_COUNT }, (_, rowIndex) =>
    days.slice(rowIndex * COLUMN_COUNT, (rowIndex + 1) * COLUMN_COUNT),
  );

  const renderCell = ({ date, journeyDay, status }, columnIndex) => (
    <Pressable
      key={columnIndex}
      role="button"
      testID="day-cell"
      aria-label={t('journey.cellLabel', {
        day: journeyDay,
        date: formatDate(date, 'long'),
        status: t(`day.status.${status}`),
      })}
      onPress={() => onSelectDay(journeyDay)}
      style={({ pressed }) => [styles.cell, pressed && styles.pressed]}
    >
      <DayMark status={status} journeyDay={journeyDay} size={markSize} />
    </Pressable>
  );

  return (
    <View>
      {rows.map((row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {row.map(renderCell)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  cell: { flex: 1, alignItems: 'center', justifyContent: 'center', minHeight: 32 },
  pressed: { opacity: 0.5 },
});
