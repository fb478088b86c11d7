import { useTranslation } from 'react-i18next';

import { useIsQueryOffline } from '../../hooks/useIsQueryOffline';
import { Banner } from './Banner';
import { ErrorState } from './ErrorState';
import { LoadingState } from './LoadingState';

/**
 * Renders `children(data)` for a react-query result, or its loading, error or offline state.
 * Cached data is shown at once, and marked when it cannot be refreshed.
 */
export function QueryContent({ query, children }) {
  const { t } = useTranslation();
  const isOffline = useIsQueryOffline(query);

  if (query.data !== undefined) {
    return (
      <>
        {isOffline && <Banner icon="cloud-offline-outline" message={t('states.offline.cached')} />}
        {children(query.data)}
      </>
    );
  }
  if (isOffline || query.isError) {
    return (
      <ErrorState isOffline={isOffline} isRetrying={query.isFetching} onRetry={query.refetch} />
    );
  }
  return <LoadingState />;
}
