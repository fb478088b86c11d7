import { useTranslation } from 'react-i18next';

import { useJourney } from '../../hooks/useJourney';
import { Banner } from '../common';

/** The sync problems that only the user can solve. */
const PROBLEM_ICONS = { clock: 'time-outline', storage: 'save-outline' };

export function SyncProblemBanner() {
  const { t } = useTranslation();
  const problem = useJourney((journey) => journey.syncProblem);
  const icon = PROBLEM_ICONS[problem];
  return icon ? <Banner icon={icon} tone="error" message={t(`home.problems.${problem}`)} /> : null;
}
