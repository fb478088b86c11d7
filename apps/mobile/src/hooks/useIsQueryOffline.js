import { NetworkError, ServerError } from '../api/errors';
import { useIsOnline } from './useIsOnline';

/** Returns whether the phone is offline, or the query's last attempt did not reach the API. */
export function useIsQueryOffline({ failureReason }) {
  const isOnline = useIsOnline();
  return !isOnline || failureReason instanceof NetworkError || failureReason instanceof ServerError;
}
