import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { spacing } from '../../styles';
import { Card, Text } from '../common';

const STAT_NAMES = ['currentStreak', 'bestStreak', 'totalCount'];

/** Three cards side by side, or at large text sizes three rows of one card. */
export function JourneyStats({ journey }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const isLargeText = useIsLargeText();
  const [Group, Stat] = isLargeText ? [Card, View] : [View, Card];

  return (
    <Group style={isLargeText ? styles.list : styles.cards}>
      {STAT_NAMES.map((name) => (
        <Stat key={name} accessible testID={name} style={isLargeText ? styles.row : styles.card}>
          <Text variant="heading" maxFontSizeMultiplier={1.5}>
            {formatNumber(journey[name])}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t(`journey.stats.${name}`)}
          </Text>
        </Stat>
      ))}
    </Group>
  );
}

const styles = StyleSheet.create({
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  card: { flexGrow: 1, minWidth: 96, gap: 2, padding: spacing.sm },
  list: { paddingVertical: spacing.xs },
  row: {
    flexDirection: 'row-reverse',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
