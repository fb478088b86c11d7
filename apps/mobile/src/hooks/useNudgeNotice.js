import { useTranslation } from 'react-i18next';

import { useDismissNudges, useUnseenNudges } from './useNudges';

function describeNudges(nudges, t) {
  const [{ fromDisplayName: name, groupName }] = nudges;
  if (nudges.length > 1) return t('nudges.notice.several', { name, count: nudges.length - 1 });
  return t(groupName ? 'nudges.notice.group' : 'nudges.notice.friend', { name, groupName });
}

/** Returns the props of one Banner for all of today's unseen nudges, or null. */
export function useNudgeNotice() {
  const { t } = useTranslation();
  const nudges = useUnseenNudges();
  const dismissal = useDismissNudges();

  if (nudges.length === 0) return null;
  return {
    icon: 'hand-left-outline',
    message: describeNudges(nudges, t),
    onDismiss: () => dismissal.mutate(nudges.map((nudge) => nudge.id)),
  };
}
