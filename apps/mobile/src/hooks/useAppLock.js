import { useUser } from '../context/UserContext';
import { getLockExpiry } from '../services/appLock/lockConfiguration';
import { useJourney } from './useJourney';
import { useStore } from './useStore';

function getLockStatus({ isEnabled, isShielding, permissions }, { isEntitled, isCompleted }) {
  if (!isEntitled) return isEnabled ? 'suspended' : 'premiumRequired';
  if (permissions?.some(({ isGranted }) => !isGranted)) return 'permissionRequired';
  if (!isEnabled) return 'off';
  if (isCompleted) return 'unlocked';
  return isShielding ? 'locked' : 'off';
}

/** Returns the lock's state with its `status`. The actions are on `useUser().lock`. */
export function useAppLock() {
  const state = useStore(useUser().lock);
  const isEntitled = useJourney((journey) => getLockExpiry(journey) > 0);
  const isCompleted = useJourney((journey) => journey.isCompleted);
  return { ...state, status: getLockStatus(state, { isEntitled, isCompleted }) };
}
