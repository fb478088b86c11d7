import { useTranslation } from 'react-i18next';

import { useJourney } from '../../hooks/useJourney';
import { Text } from '../common';

function selectStatus({ hasPendingTaps, syncProblem, isCompleted }) {
  if (hasPendingTaps && (syncProblem === 'offline' || syncProblem === 'server')) return 'saved';
  return isCompleted ? 'completed' : 'counting';
}

/** The quiet line under the counter. It says so when taps are waiting to be uploaded. */
export function CounterStatus({ style }) {
  const { t } = useTranslation();
  const status = useJourney(selectStatus);
  return (
    <Text
      variant="label"
      color="textSecondary"
      isCentered
      numberOfLines={2}
      maxFontSizeMultiplier={1.3}
      style={style}
    >
      {t(`home.status.${status}`)}
    </Text>
  );
}
