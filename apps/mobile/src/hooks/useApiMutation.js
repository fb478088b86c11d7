import { useMutation, useQueryClient } from '@tanstack/react-query';

import { ApiError } from '../api/errors';
import { useUser } from '../context/UserContext';
import { refreshQueries } from '../services/queryUpdates';

/**
 * A mutation that calls `request(client, variables)`, and stays pending until the queries under
 * `queryKeys` show its result. A refusal refetches them too, since it suggests stale data.
 */
export function useApiMutation(request, queryKeys) {
  const { client } = useUser();
  const queryClient = useQueryClient();
  const refreshAll = () => Promise.all(queryKeys.map((key) => refreshQueries(queryClient, key)));

  return useMutation({
    mutationFn: (variables) => request(client, variables),
    onSuccess: refreshAll,
    onError(error) {
      if (error instanceof ApiError) refreshAll();
    },
  });
}
