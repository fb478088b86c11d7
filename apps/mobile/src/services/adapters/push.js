import * as Notifications from 'expo-notifications';

import { i18n } from '../../locales/i18n';

/** On Android the channel decides the sound, and the server names one of these in each push. */
async function createChannels() {
  await Notifications.setNotificationChannelAsync('nudges', {
    name: i18n.t('nudges.channel'),
    importance: Notifications.AndroidImportance.DEFAULT,
  });
  await Notifications.setNotificationChannelAsync('nudges-silent', {
    name: i18n.t('nudges.silentChannel'),
    importance: Notifications.AndroidImportance.LOW,
    sound: null,
  });
}

export const push = {
  /**
   * Resolves with the APNs or FCM token, which needs no permission and shows no prompt.
   * Rejects in Expo Go on Android, and on Android without Firebase configuration.
   */
  async register() {
    await createChannels();
    return (await Notifications.getDevicePushTokenAsync()).data;
  },

  /** Calls `listener` with the data of each push that arrives in the foreground. */
  onReceive(listener) {
    const subscription = Notifications.addNotificationReceivedListener(({ request }) => {
      if (request.trigger?.type === 'push') listener(request.content.data);
    });
    return () => subscription.remove();
  },
};
