import { useTranslation } from 'react-i18next';

import { useJourney } from './useJourney';

const PROBLEM_ICONS = { clock: 'time-outline', storage: 'save-outline' };

/** Returns a Home notice for a sync problem that only the user can solve, or null. */
export function useSyncProblemNotice() {
  const { t } = useTranslation();
  const problem = useJourney((journey) => journey.syncProblem);
  const icon = PROBLEM_ICONS[problem];
  return icon ? { icon, tone: 'error', message: t(`home.problems.${problem}`) } : null;
}
