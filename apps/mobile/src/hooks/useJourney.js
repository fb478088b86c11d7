import { useUser } from '../context/UserContext';
import { useStore } from './useStore';

/** Selects one value of the journey's state. A tap re-renders only those whose value it changes. */
export function useJourney(select) {
  return useStore(useUser().journey, select);
}
