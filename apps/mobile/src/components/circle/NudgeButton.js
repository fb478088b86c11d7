import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { useNudgeFriend } from '../../hooks/useCircle';
import { useOutcomeToast } from '../../hooks/useOutcomeToast';
import { Button } from '../common';

/** On a narrower screen the icon would wrap the friend's figures onto a second line. */
const MIN_SCREEN_WIDTH_FOR_ICON = 384;

/** It stays pressable after a nudge: the server knows whether the friend's date has changed. */
export function NudgeButton({ friend: { id, displayName: name, isNudged }, isOffline }) {
  const { t } = useTranslation();
  const nudge = useNudgeFriend();
  const showOutcome = useOutcomeToast();
  const hasIcon = useWindowDimensions().width >= MIN_SCREEN_WIDTH_FOR_ICON && !isNudged;

  return (
    <Button
      isCompact
      variant={isNudged ? 'quiet' : 'tint'}
      icon={hasIcon ? 'hand-left-outline' : undefined}
      label={t(isNudged ? 'nudges.nudged' : 'nudges.nudge')}
      aria-label={t(isNudged ? 'nudges.nudgedLabel' : 'nudges.nudgeLabel', { name })}
      disabled={isOffline}
      isLoading={nudge.isPending}
      onPress={() => showOutcome(nudge.mutateAsync(id), () => t('nudges.sent', { name }))}
    />
  );
}
