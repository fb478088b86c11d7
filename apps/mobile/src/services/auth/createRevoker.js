import { revokeSession } from '../../api/auth';
import { isUnauthenticated } from '../../api/errors';
import { createRetryLoop } from '../createRetryLoop';

/**
 * Creates `revokePendingSessions`, which sends the stored sign-outs, and retries them with
 * backoff, on reconnect and on foreground until the server has confirmed each one.
 */
export function createRevoker({ services, client, sessionStorage, runExclusive }) {
  let unsubscribes = [];

  async function revokeToken(refreshToken) {
    await revokeSession(client, refreshToken).catch((error) => {
      if (!isUnauthenticated(error)) throw error;
    });
    await runExclusive(async () => {
      const refreshTokens = await sessionStorage.readRevocations();
      await sessionStorage.writeRevocations(refreshTokens.filter((item) => item !== refreshToken));
    });
  }

  function retryWhenTrue(isAvailable) {
    if (!isAvailable) return;
    loop.resetBackoff();
    loop.runNow();
  }

  const loop = createRetryLoop(async () => {
    unsubscribes.forEach((unsubscribe) => unsubscribe());
    unsubscribes = [];
    try {
      for (const refreshToken of await sessionStorage.readRevocations()) {
        await revokeToken(refreshToken);
      }
      return true;
    } catch {
      const sources = [services.network, services.appState];
      unsubscribes = sources.map((source) => source.subscribe(retryWhenTrue));
      return false;
    }
  });

  return loop.runNow;
}
