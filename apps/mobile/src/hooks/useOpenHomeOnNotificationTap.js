import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '../context/ServicesContext';

/** Call it in the `Tabs` screen. A tap on a reminder or a nudge then closes what covers Home. */
export function useOpenHomeOnNotificationTap() {
  const { notifications } = useServices();
  const navigation = useNavigation();

  useEffect(
    () => notifications.subscribeToTaps(() => navigation.popTo('Tabs', { screen: 'Home' })),
    [notifications, navigation],
  );
}
