import { savePushToken } from '../api/nudges';
import { joinUnsubscribes } from './events';

/** Gives the server this device's push token, and again whenever the system has replaced it. */
export function createPushRegistration({ push, platform, appState, network }, client) {
  let savedToken = null;
  let unsubscribe = null;

  async function registerDevice() {
    if (!appState.isActive() || !network.isOnline()) return;
    try {
      const token = await push.register();
      if (token === savedToken) return;
      await savePushToken(client, { token, platform });
      savedToken = token;
    } catch {
      // Nudges still arrive in the app, and the next foreground or reconnect tries again.
    }
  }

  return {
    start() {
      unsubscribe = joinUnsubscribes(
        appState.subscribe(registerDevice),
        network.subscribe(registerDevice),
      );
      registerDevice();
    },
    stop() {
      unsubscribe?.();
    },
  };
}
