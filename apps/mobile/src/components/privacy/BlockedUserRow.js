import { useTranslation } from 'react-i18next';

import { useUnblockUser } from '../../hooks/useModeration';
import { useOutcomeToast } from '../../hooks/useOutcomeToast';
import { Button } from '../common';
import { PersonRow } from '../social/PersonRow';

export function BlockedUserRow({ user: { id, displayName: name }, isOffline }) {
  const { t } = useTranslation();
  const unblock = useUnblockUser();
  const showOutcome = useOutcomeToast();

  return (
    <PersonRow name={name}>
      <Button
        isCompact
        variant="tint"
        label={t('block.unblock')}
        aria-label={t('block.unblockLabel', { name })}
        disabled={isOffline}
        isLoading={unblock.isPending}
        onPress={() => showOutcome(unblock.mutateAsync(id), () => t('block.undone', { name }))}
      />
    </PersonRow>
  );
}
