import { subscribeToSignOut } from './events';

/** Erases the user's data outside storage: exported files, and friends' names in notifications. */
export function eraseCopiesOnSignOut({ auth, notifications, sharing, crashReports }) {
  const reportError = (error) => crashReports.recordError(error, 'signOut.erase');
  subscribeToSignOut(auth, () => {
    notifications.dismissAll().catch(reportError);
    sharing.deleteSharedFiles().catch(reportError);
  });
}
