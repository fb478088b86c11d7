import { useCallback } from 'react';

import { useServices } from '../context/ServicesContext';
import { useUser } from '../context/UserContext';

/**
 * Returns a function that adds `amount` to today's count, and plays at most one haptic and one
 * sound for it.
 * @param {number} [milestoneInterval] Multiples of this count get the milestone feedback.
 */
export function useCountTap(milestoneInterval) {
  const { haptics, sounds, preferences } = useServices();
  const { journey } = useUser();

  return useCallback(
    (amount = 1) => {
      const { count, didCompleteGoal } = journey.addCount(amount);

      function playFeedback(output) {
        if (didCompleteGoal) output.playGoal();
        else if (milestoneInterval && count % milestoneInterval === 0) output.playMilestone();
        else output.playTap();
      }

      const { isHapticsEnabled, isClickEnabled } = preferences.getState();
      if (isHapticsEnabled) playFeedback(haptics);
      if (isClickEnabled) playFeedback(sounds);
    },
    [journey, haptics, sounds, preferences, milestoneInterval],
  );
}
