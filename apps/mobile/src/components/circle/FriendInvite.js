import { useTranslation } from 'react-i18next';

import { useAddFriend } from '../../hooks/useAddFriend';
import { useReturnToTab } from '../../hooks/useReturnToTab';
import { EmptyState } from '../common';
import { InviteAnswer } from '../social/InviteAnswer';

export function FriendInvite({ code }) {
  const { t } = useTranslation();
  const addFriend = useAddFriend(useReturnToTab().showCircle);

  return (
    <EmptyState
      icon="person-add"
      title={t('invite.friend.title')}
      message={t('invite.friend.message', { code })}
    >
      <InviteAnswer acceptLabel={t('invite.friend.submit')} onAccept={() => addFriend(code)} />
    </EmptyState>
  );
}
