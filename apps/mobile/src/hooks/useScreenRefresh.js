import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAction } from './useAction';
import { useIsOnline } from './useIsOnline';
import { useJourney } from './useJourney';

/**
 * Refetches `query` when its screen gains focus and when the date changes, which sends no event.
 * Returns the pull-to-refresh props of Screen.
 */
export function useScreenRefresh({ refetch }) {
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const today = useJourney((journey) => journey.today);
  const pull = useAction(refetch);

  useEffect(() => {
    if (isFocused) refetch({ cancelRefetch: false });
  }, [isFocused, today, refetch]);

  // An offline refetch stays pending until the phone reconnects.
  return { isRefreshing: pull.isPending && isOnline, onRefresh: () => isOnline && pull.run() };
}
