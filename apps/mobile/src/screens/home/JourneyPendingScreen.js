import { useTranslation } from 'react-i18next';

import { Button, ErrorState, LoadingState, Screen } from '../../components/common';
import { useServices } from '../../context/ServicesContext';
import { useUser } from '../../context/UserContext';
import { useAction } from '../../hooks/useAction';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useJourney } from '../../hooks/useJourney';

/** Shown until the journey is read from storage or, after a sign-in, first downloaded. */
export function JourneyPendingScreen() {
  const { t } = useTranslation();
  const { auth } = useServices();
  const isOnline = useIsOnline();
  const isUnavailable = useJourney((journey) => journey.status === 'unavailable');
  const retry = useAction(useUser().journey.sync);

  if (!isUnavailable) {
    return (
      <Screen>
        <LoadingState />
      </Screen>
    );
  }
  return (
    <Screen footer={<Button variant="quiet" label={t('common.signOut')} onPress={auth.signOut} />}>
      <ErrorState isOffline={!isOnline} isRetrying={retry.isPending} onRetry={retry.run} />
    </Screen>
  );
}
