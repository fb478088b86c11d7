import { useQuery } from '@tanstack/react-query';

import {
  acceptFriendRequest,
  cancelFriendRequest,
  declineFriendRequest,
  fetchCircle,
  removeFriend,
  sendFriendRequest,
} from '../api/circle';
import { sendNudge } from '../api/nudges';
import { useUser } from '../context/UserContext';
import { patchQuery, replaceItem } from '../services/queryUpdates';
import { useApiMutation } from './useApiMutation';

export const CIRCLE_KEY = ['circle'];

const selectRequestCount = (circle) => circle.incomingRequests.length;

export function useCircle(select) {
  const { client } = useUser();
  return useQuery({ queryKey: CIRCLE_KEY, queryFn: () => fetchCircle(client), select });
}

export const useIncomingRequestCount = () => useCircle(selectRequestCount).data ?? 0;

export const useSendFriendRequest = () => useApiMutation(sendFriendRequest, [CIRCLE_KEY]);
export const useAcceptFriendRequest = () => useApiMutation(acceptFriendRequest, [CIRCLE_KEY]);
export const useDeclineFriendRequest = () => useApiMutation(declineFriendRequest, [CIRCLE_KEY]);
export const useCancelFriendRequest = () => useApiMutation(cancelFriendRequest, [CIRCLE_KEY]);
export const useRemoveFriend = () => useApiMutation(removeFriend, [CIRCLE_KEY]);
export const useNudgeFriend = () => useApiMutation(sendNudge, [CIRCLE_KEY]);

/** Replaces the friend rather than merging, so that fields they stopped sharing disappear. */
export function applyFriendProgress(queryClient, progress) {
  patchQuery(queryClient, CIRCLE_KEY, (circle) => ({
    ...circle,
    friends: replaceItem(circle.friends, progress.id, ({ isNudged }) => ({
      ...progress,
      isNudged,
    })),
  }));
}
