import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { useUser } from '../context/UserContext';

/**
 * Returns `runWithPremium(action)`. It runs `action` at once for a Premium user. Otherwise it opens
 * the Paywall, and runs `action` if the user returns to the calling screen with Premium.
 */
export function usePremiumGate() {
  const { journey } = useUser();
  const navigation = useNavigation();
  const deferredAction = useRef(null);

  useFocusEffect(
    useCallback(() => {
      const action = deferredAction.current;
      deferredAction.current = null;
      if (journey.getState().isPremium) action?.();
    }, [journey]),
  );

  return function runWithPremium(action) {
    if (journey.getState().isPremium) {
      action();
      return;
    }
    deferredAction.current = action;
    navigation.navigate('Paywall');
  };
}
