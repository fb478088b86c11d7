import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';

import { ApiError } from '../api/errors';

/** Change it when a cached response's shape changes. The old cache is then fetched again. */
const CACHE_VERSION = '1';
const MAX_RETRY_COUNT = 2;

function shouldRetry(failureCount, error) {
  return !(error instanceof ApiError) && failureCount < MAX_RETRY_COUNT;
}

/** Returns the props of PersistQueryClientProvider for one user's storage. */
export function createQueryCache(userStorage) {
  const client = new QueryClient({
    defaultOptions: {
      queries: { gcTime: Infinity, retry: shouldRetry },
      // An action fails at once while offline, rather than running unexpectedly on reconnect.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  const persistOptions = {
    persister: createAsyncStoragePersister({ storage: userStorage, key: 'queries' }),
    buster: CACHE_VERSION,
    maxAge: Infinity,
    dehydrateOptions: {
      // The default drops a query whose last refetch failed, which is when its data is needed.
      shouldDehydrateQuery: (query) =>
        query.state.data !== undefined && query.meta?.isPersisted !== false,
    },
  };
  return { client, persistOptions };
}
