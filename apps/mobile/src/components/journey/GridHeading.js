import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { JOURNEY_LENGTH } from '../../domain/goal';
import { sizes, spacing } from '../../styles';
import { Text, Touchable } from '../common';

function getTexts(t, day) {
  if (day > JOURNEY_LENGTH) {
    return { title: t('journey.maintenance'), caption: t('journey.todayIs', { day }) };
  }
  const remaining = JOURNEY_LENGTH - day;
  return {
    title: t('day.numberOfTotal', { day, total: JOURNEY_LENGTH }),
    caption: remaining > 0 ? t('journey.remainingDays', { remaining }) : t('journey.lastDay'),
  };
}

/** States where today is. Pressing it is the full-size way into today's detail. */
export function GridHeading({ journeyDay, onPress }) {
  const { t } = useTranslation();
  const { title, caption } = getTexts(t, journeyDay);

  return (
    <Touchable accessibilityHint={t('journey.todayHint')} onPress={onPress} style={styles.heading}>
      <Text variant="bodyStrong">{title}</Text>
      <Text variant="label" color="textSecondary">
        {caption}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
    minHeight: sizes.touchTarget,
  },
});
