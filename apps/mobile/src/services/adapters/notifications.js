import * as Notifications from 'expo-notifications';

import { i18n } from '../../locales/i18n';

const CHANNEL_ID = 'reminders';

/**
 * `undetermined` means that a request shows the system prompt.
 * @typedef {'granted' | 'denied' | 'undetermined'} Permission
 * @typedef {{id: string, firesAt: number, title: string, body: string}} ScheduledNotification
 */

function toPermission({ status, granted, canAskAgain }) {
  if (status === 'granted') return 'granted';
  // Android 13 reports `denied` before its first prompt. It also reports `denied`, with `granted`
  // true, when the app holds the permission and its notifications are turned off.
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

/** Creates the Android channel, or renames it in the current language. */
function saveChannel() {
  return Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('reminders.title'),
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

/** In the foreground the app shows a nudge itself, so the system must not show it too. */
async function getForegroundBehavior({ request }) {
  const isShown = request.content.data?.type !== 'nudge';
  return {
    shouldShowBanner: isShown,
    shouldShowList: isShown,
    shouldPlaySound: isShown,
    shouldSetBadge: false,
  };
}

Notifications.setNotificationHandler({ handleNotification: getForegroundBehavior });

export const notifications = {
  /** @returns {Promise<Permission>} */
  getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),

  /** @returns {Promise<Permission>} */
  async requestPermission() {
    // Android shows the prompt only once a channel exists.
    await saveChannel();
    return toPermission(await Notifications.requestPermissionsAsync());
  },

  async getScheduledIds() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map((request) => request.identifier);
  },

  /**
   * Schedules each notification once. One with the id of a scheduled one replaces it.
   * @param {ScheduledNotification[]} scheduledNotifications
   */
  async schedule(scheduledNotifications) {
    await saveChannel();
    for (const { id, firesAt, title, body } of scheduledNotifications) {
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: firesAt,
          channelId: CHANNEL_ID,
        },
      });
    }
  },

  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

  /** Removes the delivered notifications from the system's list. */
  dismissAll: () => Notifications.dismissAllNotificationsAsync(),

  /** Calls `listener` for the tap that launched the app, if any, and for each later one. */
  subscribeToTaps(listener) {
    function handleTap() {
      // The library keeps the last response, which the next subscriber would receive again.
      Notifications.clearLastNotificationResponse();
      listener();
    }
    if (Notifications.getLastNotificationResponse()) handleTap();
    const subscription = Notifications.addNotificationResponseReceivedListener(handleTap);
    return () => subscription.remove();
  },
};
