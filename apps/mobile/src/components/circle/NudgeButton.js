import { useTranslation } from 'react-i18next';

import { useNudgeFriend } from '../../hooks/useCircle';
import { useOutcomeToast } from '../../hooks/useOutcomeToast';
import { Button } from '../common';

/** It stays pressable after a nudge: the server knows whether the friend's date has changed. */
export function NudgeButton({ friend: { id, displayName: name, isNudged }, isOffline }) {
  const { t } = useTranslation();
  const nudge = useNudgeFriend();
  const showOutcome = useOutcomeToast();

  return (
    <Button
      isCompact
      variant={isNudged ? 'quiet' : 'tint'}
      icon={isNudged ? undefined : 'hand-left-outline'}
      label={t(isNudged ? 'nudges.nudged' : 'nudges.nudge')}
      aria-label={t(isNudged ? 'nudges.nudgedLabel' : 'nudges.nudgeLabel', { name })}
      disabled={isOffline}
      isLoading={nudge.isPending}
      onPress={() => showOutcome(nudge.mutateAsync(id), () => t('nudges.sent', { name }))}
    />
  );
}
