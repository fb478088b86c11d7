import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useUser } from '../context/UserContext';
import { useIsOnline } from './useIsOnline';

/** A failed read marks the stored history for download, so one more read follows a sync. */
async function loadOrRestoreHistory(journey) {
  try {
    return await journey.loadHistory();
  } catch {
    await journey.sync();
    return journey.loadHistory();
  }
}

/**
 * Reads every stored day while the screen is focused, and again when a past day can have changed.
 * @returns {{history: import('../domain/days').Day[], hasFailed: boolean, retry: () => void}}
 */
export function useHistory({ today, revision }) {
  const { journey } = useUser();
  const isOnline = useIsOnline();
  const [history, setHistory] = useState([]);
  const [hasFailed, setHasFailed] = useState(false);
  const [attemptCount, setAttemptCount] = useState(0);

  useFocusEffect(
    useCallback(() => {
      let isCurrent = true;
      setHasFailed(false);
      loadOrRestoreHistory(journey).then(
        (days) => isCurrent && setHistory(days),
        () => isCurrent && setHasFailed(true),
      );
      return () => {
        isCurrent = false;
      };
      // eslint-disable-next-line react-hooks/exhaustive-deps -- Each extra value triggers a reload.
    }, [journey, today, revision, isOnline, attemptCount]),
  );

  return { history, hasFailed, retry: () => setAttemptCount(attemptCount + 1) };
}
