import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '../context/ServicesContext';
import { useAction } from './useAction';
import { useIsOnline } from './useIsOnline';
import { useJourney } from './useJourney';

// Other users' zones are private, but midnight in every zone is on a UTC quarter hour.
const QUARTER_HOUR_MS = 15 * 60_000;
// A phone whose clock is slightly ahead of the server's would otherwise refetch the previous date.
const CLOCK_SKEW_MARGIN_MS = 10_000;

function getRolloverDelayMs(now) {
  return QUARTER_HOUR_MS - ((now - CLOCK_SKEW_MARGIN_MS) % QUARTER_HOUR_MS);
}

/**
 * Refetches `query` when its screen gains focus, and while it has focus, whenever any user's date
 * can have changed, which sends no event. Returns the pull-to-refresh props of Screen.
 */
export function useScreenRefresh({ refetch }) {
  const { appState, clock } = useServices();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const today = useJourney((journey) => journey.today);
  const pull = useAction(refetch);

  useEffect(() => {
    if (!isFocused) return undefined;
    let timer;
    function refetchAndSchedule() {
      if (appState.isActive()) refetch({ cancelRefetch: false });
      timer = setTimeout(refetchAndSchedule, getRolloverDelayMs(clock.now()));
    }
    refetchAndSchedule();
    return () => clearTimeout(timer);
  }, [isFocused, today, refetch, appState, clock]);

  // An offline refetch stays pending until the phone reconnects.
  return { isRefreshing: pull.isPending && isOnline, onRefresh: () => isOnline && pull.run() };
}
