export function createFakeNotifications() {
  const notifications = {
    permission: 'undetermined',
    async requestPermission() {
      if (notifications.permission === 'undetermined') notifications.permission = 'granted';
      return notifications.permission;
    },
  };
  return notifications;
}
