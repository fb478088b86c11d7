/** Resets the native lock at each sign-out or deletion, and at each launch without a session. */
export function unlockOnSignOut({ auth, appLock, crashReports }) {
  auth.subscribe(({ status }) => {
    if (status !== 'signedOut') return;
    appLock.reset().catch((error) => crashReports.recordError(error, 'appLock.reset'));
  });
}
