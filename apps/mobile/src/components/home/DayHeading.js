import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { JOURNEY_LENGTH } from '../../domain/goal';
import { useJourney } from '../../hooks/useJourney';
import { Text } from '../common';

export function DayHeading() {
  const { t } = useTranslation();
  const day = useJourney((journey) => journey.journeyDay);
  const phase = useJourney((journey) => journey.phase);

  return (
    <View>
      <Text variant="heading" isCentered>
        {t(day > JOURNEY_LENGTH ? 'day.number' : 'day.numberOfTotal', {
          day,
          total: JOURNEY_LENGTH,
        })}
      </Text>
      <Text variant="label" color="textSecondary" isCentered>
        {t(`phases.${phase}.motto`)}
      </Text>
    </View>
  );
}
