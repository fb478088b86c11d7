import { subscribeToSignOut } from '../events';

export function unlockOnSignOut({ auth, appLock, crashReports }) {
  subscribeToSignOut(auth, () =>
    appLock.reset().catch((error) => crashReports.recordError(error, 'appLock.reset')),
  );
}
