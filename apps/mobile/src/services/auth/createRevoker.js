import { revokeSession } from '../../api/auth';
import { isUnauthenticated } from '../../api/errors';
import { createRetryLoop } from '../createRetryLoop';
import { joinUnsubscribes, subscribeToForeground, subscribeToReconnect } from '../events';

/**
 * Creates `revokePendingSessions`, which sends the stored sign-outs, and retries them with
 * backoff, on reconnect and on foreground until the server has confirmed each one.
 */
export function createRevoker({ services, client, sessionStorage, runExclusive }) {
  let unsubscribe = null;

  async function revokeToken(refreshToken) {
    await revokeSession(client, refreshToken).catch((error) => {
      if (!isUnauthenticated(error)) throw error;
    });
    await runExclusive(async () => {
      const refreshTokens = await sessionStorage.readRevocations();
      await sessionStorage.writeRevocations(refreshTokens.filter((item) => item !== refreshToken));
    });
  }

  const loop = createRetryLoop(async () => {
    unsubscribe?.();
    unsubscribe = null;
    try {
      for (const refreshToken of await sessionStorage.readRevocations()) {
        await revokeToken(refreshToken);
      }
      return true;
    } catch {
      unsubscribe = joinUnsubscribes(
        subscribeToReconnect(services.network, loop.restart),
        subscribeToForeground(services.appState, loop.restart),
      );
      return false;
    }
  });

  return loop.runNow;
}
