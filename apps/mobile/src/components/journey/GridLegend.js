import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles';
import { Text } from '../common';
import { DayMark } from './DayMark';

const STATUSES = ['completed', 'frozen', 'missed'];

/** Hidden from screen readers, because each cell speaks its own status. */
export function GridLegend() {
  const { t } = useTranslation();
  return (
    <View aria-hidden style={styles.legend}>
      {STATUSES.map((status) => (
        <View key={status} style={styles.item}>
          <DayMark status={status} size={18} />
          <Text variant="caption" color="textSecondary">
            {t(`day.status.${status}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    rowGap: spacing.xxs,
    marginTop: spacing.xs,
  },
  item: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
