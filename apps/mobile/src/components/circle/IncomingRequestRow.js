import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAcceptFriendRequest, useDeclineFriendRequest } from '../../hooks/useCircle';
import { useModerationActions } from '../../hooks/useModerationActions';
import { useOutcomeToast } from '../../hooks/useOutcomeToast';
import { spacing } from '../../styles';
import { Button } from '../common';
import { ActionSheet } from '../social/ActionSheet';
import { PersonRow } from '../social/PersonRow';

export const IncomingRequestRow = memo(function IncomingRequestRow({ request, isOffline }) {
  const { id, userId, displayName: name } = request;
  const { t } = useTranslation();
  const accept = useAcceptFriendRequest();
  const decline = useDeclineFriendRequest();
  const actions = useModerationActions(userId, name);
  const showOutcome = useOutcomeToast();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  return (
    <>
      <PersonRow
        hasWideActions
        name={name}
        detail={t('circle.request.incoming')}
        onPress={isOffline ? undefined : () => setIsMenuOpen(true)}
      >
        <Button
          isCompact
          variant="quiet"
          label={t('circle.request.decline')}
          aria-label={t('circle.request.declineLabel', { name })}
          disabled={isOffline || accept.isPending}
          isLoading={decline.isPending}
          onPress={() => showOutcome(decline.mutateAsync(id))}
          style={styles.decline}
        />
        <Button
          isCompact
          label={t('circle.request.accept')}
          aria-label={t('circle.request.acceptLabel', { name })}
          disabled={isOffline || decline.isPending}
          isLoading={accept.isPending}
          onPress={() =>
            showOutcome(accept.mutateAsync(id), () => t('circle.request.accepted', { name }))
          }
        />
      </PersonRow>
      {isMenuOpen && (
        <ActionSheet title={name} actions={actions} onClose={() => setIsMenuOpen(false)} />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  // Narrow enough for both buttons to fit beside a short name on a 360-point screen.
  decline: { paddingHorizontal: spacing.xs },
});
