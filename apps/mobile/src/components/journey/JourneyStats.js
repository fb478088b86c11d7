import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import { spacing } from '../../styles';
import { Card, Text } from '../common';

const STAT_NAMES = ['currentStreak', 'bestStreak', 'totalCount'];
const MIN_CARD_WIDTH = 96;

export function JourneyStats({ journey }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const minWidth = MIN_CARD_WIDTH * useWindowDimensions().fontScale;

  return (
    <View style={styles.row}>
      {STAT_NAMES.map((name) => (
        <Card key={name} accessible testID={name} style={[styles.card, { minWidth }]}>
          <Text variant="heading">{formatNumber(journey[name])}</Text>
          <Text variant="caption" color="textSecondary">
            {t(`journey.stats.${name}`)}
          </Text>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  card: { flexGrow: 1, gap: 2, padding: spacing.sm },
});
