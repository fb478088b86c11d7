import { useTranslation } from 'react-i18next';

import { JOURNEY_LENGTH } from '../domain/goal';
import { useJourney } from './useJourney';

/** Returns the texts that state today's position in the journey. */
export function useDayHeading() {
  const { t } = useTranslation();
  const day = useJourney((journey) => journey.journeyDay);
  const phase = useJourney((journey) => journey.phase);
  const titleKey = day > JOURNEY_LENGTH ? 'day.number' : 'day.numberOfTotal';

  return {
    title: t(titleKey, { day, total: JOURNEY_LENGTH }),
    phaseName: t(`phases.${phase}.name`),
    motto: t(`phases.${phase}.motto`),
  };
}
