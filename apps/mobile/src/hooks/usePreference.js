import { useServices } from '../context/ServicesContext';
import { useStore } from './useStore';

/** Returns one of the phone's preferences. Change them with `services.preferences.update`. */
export function usePreference(name) {
  return useStore(useServices().preferences, (preferences) => preferences[name]);
}
