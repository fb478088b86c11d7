import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { fetchUnseenNudges, markNudgesSeen } from '../api/nudges';
import { useUser } from '../context/UserContext';
import { useJourney } from './useJourney';

export const NUDGES_KEY = ['nudges'];

/** Returns today's nudges that the user has not dismissed. None applies once the goal is met. */
export function useUnseenNudges() {
  const { client } = useUser();
  const today = useJourney((journey) => journey.today);
  const isCompleted = useJourney((journey) => journey.isCompleted);
  const { data } = useQuery({
    queryKey: [...NUDGES_KEY, today],
    queryFn: () => fetchUnseenNudges(client),
    meta: { isPersisted: false },
  });
  return data && !isCompleted ? data : [];
}

/** Hides the nudges with the given ids at once. Offline, the request waits for the reconnect. */
export function useDismissNudges() {
  const { client } = useUser();
  const queryClient = useQueryClient();

  async function hideNudges(ids) {
    await queryClient.cancelQueries({ queryKey: NUDGES_KEY });
    queryClient.setQueriesData({ queryKey: NUDGES_KEY }, (nudges) =>
      nudges?.filter((nudge) => !ids.includes(nudge.id)),
    );
  }

  return useMutation({
    networkMode: 'online',
    mutationFn: (ids) => markNudgesSeen(client, ids),
    onMutate: hideNudges,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: NUDGES_KEY }),
  });
}
