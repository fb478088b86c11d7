import * as Notifications from 'expo-notifications';

import { i18n } from '../../locales/i18n';

const CHANNEL_ID = 'reminders';

export const notifications = {
  /** @returns {Promise<'granted' | 'denied' | 'undetermined'>} */
  async requestPermission() {
    // Android shows the prompt only once a channel exists.
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: i18n.t('onboarding.reminder'),
      importance: Notifications.AndroidImportance.DEFAULT,
    });
    return (await Notifications.requestPermissionsAsync()).status;
  },
};
