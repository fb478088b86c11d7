import { useTranslation } from 'react-i18next';

import { Screen, TitleHeader } from '../../components/common';
import { CountChart } from '../../components/journey/CountChart';
import { GridCard } from '../../components/journey/GridCard';
import { JourneyStats } from '../../components/journey/JourneyStats';
import { PhaseTimeline } from '../../components/journey/PhaseTimeline';
import { useFocusedJourney } from '../../hooks/useFocusedJourney';

export function JourneyScreen() {
  const { t } = useTranslation();
  const journey = useFocusedJourney();

  return (
    <Screen header={<TitleHeader title={t('tabs.journey')} />}>
      <JourneyStats journey={journey} />
      <GridCard journey={journey} />
      <PhaseTimeline journeyDay={journey.journeyDay} phase={journey.phase} />
      <CountChart journey={journey} />
    </Screen>
  );
}
