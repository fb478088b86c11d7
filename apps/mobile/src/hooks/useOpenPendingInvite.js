import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '../context/ServicesContext';
import { useStore } from './useStore';

/** Opens the Invite screen for an invite link that the user has not answered. Mount it once. */
export function useOpenPendingInvite() {
  const navigation = useNavigation();
  const invite = useStore(useServices().invites, (state) => state?.invite);

  useEffect(() => {
    if (invite) navigation.navigate('Invite', invite, { pop: true });
  }, [invite, navigation]);
}
