import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';

import { useUser } from '../context/UserContext';

const subscribeToNothing = () => () => {};

/** Returns the journey's whole state. An unfocused screen is unsubscribed, so a tap costs it nothing. */
export function useFocusedJourney() {
  const { journey } = useUser();
  const subscribe = useIsFocused() ? journey.subscribe : subscribeToNothing;
  return useSyncExternalStore(subscribe, journey.getState);
}
