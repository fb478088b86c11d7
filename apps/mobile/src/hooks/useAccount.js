import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { fetchAccount, updateAccount } from '../api/account';
import { useUser } from '../context/UserContext';

export const ACCOUNT_KEY = ['account'];

export function useAccount() {
  const { client } = useUser();
  return useQuery({
    queryKey: ACCOUNT_KEY,
    queryFn: () => fetchAccount(client),
    staleTime: 60_000,
  });
}

export function useUpdateAccount() {
  const { client, journey } = useUser();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (changes) => updateAccount(client, changes),
    async onSuccess(account, changes) {
      queryClient.setQueryData(ACCOUNT_KEY, account);
      // The pending zone change is part of the journey's calendar.
      if (changes.timeZone) await journey.sync();
    },
  });
}
