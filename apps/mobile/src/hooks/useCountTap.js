import { useCallback } from 'react';

import { useServices } from '../context/ServicesContext';
import { useUser } from '../context/UserContext';

/**
 * Returns a function that adds `amount` to today's count and plays exactly one haptic for it.
 * @param {number} [milestoneInterval] Multiples of this count get the milestone haptic.
 */
export function useCountTap(milestoneInterval) {
  const { haptics, preferences } = useServices();
  const { journey } = useUser();

  return useCallback(
    (amount = 1) => {
      const { count, didCompleteGoal } = journey.addCount(amount);
      if (!preferences.getState().isHapticsEnabled) return;
      if (didCompleteGoal) haptics.playGoal();
      else if (milestoneInterval && count % milestoneInterval === 0) haptics.playMilestone();
      else haptics.playTap();
    },
    [journey, haptics, preferences, milestoneInterval],
  );
}
