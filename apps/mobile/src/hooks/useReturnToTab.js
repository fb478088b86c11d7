import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

/** Returns functions that close a screen above the tabs, and show Circle or a group. */
export function useReturnToTab() {
  const navigation = useNavigation();

  return useMemo(
    () => ({
      showCircle: () => navigation.popTo('Tabs', { screen: 'Circle' }),
      showGroup(groupId) {
        // `initial: false` keeps the list beneath the group if the tab has not been opened yet.
        const params = { screen: 'Group', params: { groupId }, initial: false };
        navigation.popTo('Tabs', { screen: 'Groups', params });
      },
    }),
    [navigation],
  );
}
