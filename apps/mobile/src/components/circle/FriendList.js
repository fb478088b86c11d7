import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRemoveFriend } from '../../hooks/useCircle';
import { useDeferredRows } from '../../hooks/useDeferredRows';
import { useModerationActions } from '../../hooks/useModerationActions';
import { ListCard } from '../common';
import { ActionSheet } from '../social/ActionSheet';
import { FriendRow } from './FriendRow';

function FriendMenu({ friend: { id, displayName: name }, actionId, onClose }) {
  const { t } = useTranslation();
  const removal = useRemoveFriend();
  const [reportAction, blockAction] = useModerationActions(id, name);
  const removeAction = {
    id: 'remove',
    icon: 'person-remove-outline',
    title: t('circle.remove.action'),
    isDestructive: true,
    confirmation: {
      title: t('circle.remove.title', { name }),
      message: t('circle.remove.message'),
    },
    run: () => removal.mutateAsync(id),
  };

  return (
    <ActionSheet
      title={name}
      actions={[reportAction, removeAction, blockAction]}
      initialActionId={actionId}
      onClose={onClose}
    />
  );
}

export function FriendList({ friends, isOffline }) {
  const [menu, setMenu] = useState(null);
  const renderedFriends = useDeferredRows(friends);
  // A press that ends a swipe must not replace the question that the swipe opened.
  const openMenu = useCallback(
    (friend, actionId) => setMenu((shown) => shown ?? { friend, actionId }),
    [],
  );

  return (
    <>
      <ListCard>
        {renderedFriends.map((friend) => (
          <FriendRow key={friend.id} friend={friend} isOffline={isOffline} onOpenMenu={openMenu} />
        ))}
      </ListCard>
      {menu && <FriendMenu {...menu} onClose={() => setMenu(null)} />}
    </>
  );
}
