import { useEffect } from 'react';

import { FriendInvite } from '../../components/circle/FriendInvite';
import { BackHeader, Screen } from '../../components/common';
import { GroupInvite } from '../../components/groups/GroupInvite';
import { useServices } from '../../context/ServicesContext';

/** Asks before acting on an invite. Its params are `{kind, code}`. */
export function InviteScreen({ navigation, route }) {
  const { kind, code } = route.params;
  const { invites } = useServices();
  const Invite = kind === 'friend' ? FriendInvite : GroupInvite;

  // Leaving the screen answers the invite. A restart does not, so the app then asks again.
  useEffect(() => navigation.addListener('beforeRemove', invites.clear), [navigation, invites]);

  return (
    <Screen header={<BackHeader isModal />}>
      <Invite key={code} code={code} />
    </Screen>
  );
}
