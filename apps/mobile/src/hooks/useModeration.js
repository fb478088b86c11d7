import { useQuery } from '@tanstack/react-query';

import { blockUser, fetchBlockedUsers, sendReport, unblockUser } from '../api/moderation';
import { useUser } from '../context/UserContext';
import { useApiMutation } from './useApiMutation';
import { CIRCLE_KEY } from './useCircle';

const BLOCKS_KEY = ['blocks'];

export function useBlockedUsers() {
  const { client } = useUser();
  return useQuery({ queryKey: BLOCKS_KEY, queryFn: () => fetchBlockedUsers(client) });
}

export const useBlockUser = () => useApiMutation(blockUser, [BLOCKS_KEY, CIRCLE_KEY]);
export const useUnblockUser = () => useApiMutation(unblockUser, [BLOCKS_KEY]);
export const useSendReport = () => useApiMutation(sendReport, []);
