import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { useCancelFriendRequest } from '../../hooks/useCircle';
import { useOutcomeToast } from '../../hooks/useOutcomeToast';
import { Button } from '../common';
import { PersonRow } from '../social/PersonRow';

export const OutgoingRequestRow = memo(function OutgoingRequestRow({ request, isOffline }) {
  const { id, displayName: name } = request;
  const { t } = useTranslation();
  const cancellation = useCancelFriendRequest();
  const showOutcome = useOutcomeToast();

  return (
    <PersonRow name={name} detail={t('circle.request.outgoing')}>
      <Button
        isCompact
        variant="quiet"
        label={t('common.cancel')}
        aria-label={t('circle.request.cancelLabel', { name })}
        disabled={isOffline}
        isLoading={cancellation.isPending}
        onPress={() => showOutcome(cancellation.mutateAsync(id))}
      />
    </PersonRow>
  );
});
