import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '../context/ServicesContext';
import { useUser } from '../context/UserContext';
import { refreshQueries } from '../services/queryUpdates';
import { ACCOUNT_KEY } from './useAccount';
import { applyFriendProgress, CIRCLE_KEY } from './useCircle';
import { applyGroupProgress, GROUPS_KEY, refreshGroup } from './useGroups';
import { NUDGES_KEY } from './useNudges';

function createEventHandlers(queryClient, { journey, reminders }) {
  const refreshKeys = (...keys) => keys.forEach((key) => refreshQueries(queryClient, key));

  function syncAccount() {
    refreshKeys(ACCOUNT_KEY);
    // The time zone and the Premium periods are also part of the journey.
    journey.sync();
  }

  return {
    // The server keeps no events for a closed socket.
    ready: () => refreshKeys(CIRCLE_KEY, GROUPS_KEY, NUDGES_KEY),
    reconnected() {
      syncAccount();
      reminders.sync();
    },
    'friend.progress': (progress) => applyFriendProgress(queryClient, progress),
    'circle.changed': () => refreshKeys(CIRCLE_KEY),
    'nudge.received': () => refreshKeys(NUDGES_KEY),
    'group.progress': (progress) => applyGroupProgress(queryClient, progress),
    'group.changed': ({ groupId }) => refreshGroup(queryClient, groupId),
    'journey.changed': () => journey.sync(),
    'account.changed': syncAccount,
    'reminders.changed': () => reminders.sync(),
  };
}

/** Applies socket events and foreground pushes to the signed-in user's data. Mount it once. */
export function useLiveUpdates() {
  const { push } = useServices();
  const user = useUser();
  const queryClient = useQueryClient();

  useEffect(() => {
    const handlers = createEventHandlers(queryClient, user);
    return user.realtime.subscribe(({ type, data }) => handlers[type]?.(data));
  }, [queryClient, user]);

  useEffect(
    () => push.onReceive(() => refreshQueries(queryClient, NUDGES_KEY)),
    [push, queryClient],
  );
}
