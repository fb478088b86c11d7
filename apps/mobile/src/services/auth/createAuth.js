import { requestAccessToken, requestAccountDeletion, verifySignInCode } from '../../api/auth';
import { createClient } from '../../api/client';
import { createSessionEndedError, isUnauthenticated, NetworkError } from '../../api/errors';
import { startJourney } from '../../api/journey';
import { createStore } from '../createStore';
import { saveSnapshot } from '../journey/snapshotStorage';
import { eraseUserRecords } from '../records';
import { authReducer, INITIAL_AUTH_STATE } from './authReducer';
import { createRevoker } from './createRevoker';
import { createSessionStorage } from './sessionStorage';

/**
 * @typedef {object} Session
 * @property {string} userId
 * @property {string} [accessToken]
 * @property {string} [refreshToken]
 * @property {Promise<string>} [refresh] The refresh in flight.
 * @property {boolean} [isDeletionRequested]
 */

/** Owns the session: its state, its stored tokens, and the API client that sends them. */
export function createAuth(services) {
  const store = createStore(INITIAL_AUTH_STATE);
  const sessionStorage = createSessionStorage(services);
  /** @type {Session | null} */
  let session = null;
  let lastOperation = Promise.resolve();

  const client = createClient({
    apiUrl: services.apiUrl,
    httpAdapter: services.httpAdapter,
    getUserId: () => session?.userId ?? null,
    getAccessToken,
    discardAccessToken(rejectedToken) {
      if (session && session.accessToken === rejectedToken) session.accessToken = undefined;
    },
  });
  const revokePendingSessions = createRevoker({ services, client, sessionStorage, runExclusive });

  const dispatch = (action) => store.setState(authReducer(store.getState(), action));
  const reportError = (error) => services.crashReports.recordError(error, 'auth.storage');

  /** Serializes storage operations, so that a sign-out's clean-up cannot erase the next sign-in. */
  function runExclusive(operation) {
    const result = lastOperation.then(operation);
    lastOperation = result.catch(() => {});
    return result;
  }

  /** Queues the keychain's token for revocation, after erasing its user's cached data. */
  async function retireCredentials() {
    const credentials = await sessionStorage.readCredentials();
    if (!credentials) return;
    await eraseUserRecords(services, credentials.userId, { keepQueue: true });
    const refreshTokens = new Set(await sessionStorage.readRevocations());
    await sessionStorage.writeRevocations([...refreshTokens.add(credentials.refreshToken)]);
    await sessionStorage.removeCredentials();
  }

  /** Either half of the clean-up ends the stored session, and `restore` completes the other. */
  async function endSession({ keepQueue }) {
    const userId = session?.userId;
    session = null;
    dispatch({ type: 'sessionEnded' });
    await runExclusive(async () => {
      await sessionStorage.removeSession().catch(reportError);
      if (userId) await eraseUserRecords(services, userId, { keepQueue }).catch(reportError);
      await retireCredentials().catch(reportError);
    });
    revokePendingSessions();
  }

  const signOut = () => endSession({ keepQueue: true });

  async function readRefreshToken(userId) {
    const credentials = await sessionStorage.readCredentials().catch(() => {
      throw new NetworkError('refresh was not sent because secure storage is unreadable');
    });
    if (credentials?.userId !== userId) throw createSessionEndedError();
    return credentials.refreshToken;
  }

  async function refreshSession(target) {
    try {
      target.refreshToken ??= await readRefreshToken(target.userId);
      target.accessToken = await requestAccessToken(client, target.refreshToken);
    } catch (error) {
      if (isUnauthenticated(error) && session === target) {
        // After a deletion whose response was lost or is late, this 401 is the confirmation.
        await endSession({ keepQueue: !target.isDeletionRequested });
      }
      throw error;
    } finally {
      target.refresh = undefined;
    }
    if (session !== target) throw createSessionEndedError();
    return target.accessToken;
  }

  /** Resolves with a new access token. Concurrent calls share one request. */
  async function refreshAccessToken() {
    if (!session) throw createSessionEndedError();
    session.refresh ??= refreshSession(session);
    return session.refresh;
  }

  /** Resolves with the current access token, which the first call after a launch requests. */
  async function getAccessToken() {
    return session?.accessToken ?? refreshAccessToken();
  }

  /** Reads the stored session. A read that throws gives undefined, and proves no absence. */
  async function restoreSession() {
    const [record, credentials] = await Promise.all([
      sessionStorage.readSession().catch((error) => void reportError(error)),
      sessionStorage.readCredentials().catch(() => undefined),
    ]);
    const stored = record === undefined ? credentials : record;
    if (!stored) {
      if (credentials) await retireCredentials().catch(reportError);
      return null;
    }
    const isTokenAbsent = credentials !== undefined && credentials?.userId !== stored.userId;
    return { ...stored, refreshToken: credentials?.refreshToken, isTokenAbsent };
  }

  async function restoreAuthState() {
    const stored = await runExclusive(restoreSession);
    if (store.getState().status !== 'restoring') return;
    if (stored) {
      const { userId, refreshToken, needsOnboarding, isTokenAbsent } = stored;
      session = { userId, refreshToken };
      if (isTokenAbsent) await signOut();
      else dispatch({ type: 'sessionStarted', userId, needsOnboarding });
    } else {
      dispatch({ type: 'sessionEnded' });
    }
    revokePendingSessions();
  }

  /** Rejects if the session cannot be stored, because it would not survive a restart. */
  async function startSession({ userId, accessToken, refreshToken, needsOnboarding }) {
    if (session) await signOut();
    await runExclusive(async () => {
      await sessionStorage.writeCredentials({ userId, refreshToken });
      await sessionStorage.writeSession({ userId, needsOnboarding });
    });
    session = { userId, accessToken, refreshToken };
    dispatch({ type: 'sessionStarted', userId, needsOnboarding });
  }

  async function completeOnboarding(profile) {
    const journey = await startJourney(client, profile);
    const { userId } = session;
    // The server has the journey, so a failed write costs only a fetch or a repeated onboarding.
    await runExclusive(async () => {
      await saveSnapshot(services, userId, { journey });
      await sessionStorage.writeSession({ userId, needsOnboarding: false });
    }).catch(reportError);
    dispatch({ type: 'onboardingCompleted', userId });
  }

  return {
    client,
    getState: store.getState,
    subscribe: store.subscribe,
    restore: restoreAuthState,
    startSession,
    completeOnboarding,
    signOut,
    getAccessToken,
    refreshAccessToken,
    async verifyCode({ email, code }) {
      await startSession(await verifySignInCode(client, { email, code }));
    },
    async deleteAccount() {
      if (session) session.isDeletionRequested = true;
      await requestAccountDeletion(client);
      await endSession({ keepQueue: false });
    },
  };
}
