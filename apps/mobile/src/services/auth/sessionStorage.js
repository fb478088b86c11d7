import { readRecord, writeRecord } from '../records';

const SESSION_KEY = 'sahar:session';
// SecureStore keys cannot contain a colon.
const CREDENTIALS_KEY = 'sahar.credentials';
const REVOCATIONS_KEY = 'sahar.revocations';

/**
 * Stores a session in two parts. The session record says who is signed in: it is readable while
 * the phone is locked, and an uninstall removes it. The keychain holds the refresh token: a locked
 * read throws, a backup omits it, and it can survive a reinstall.
 */
export function createSessionStorage(services) {
  const { storage, secureStorage } = services;

  const readSecret = async (key) => JSON.parse(await secureStorage.getItem(key));
  const writeSecret = (key, value) => secureStorage.setItem(key, JSON.stringify(value));

  return {
    /** @returns {Promise<{userId: string, needsOnboarding: boolean} | null>} */
    readSession: () =>
      readRecord(services, SESSION_KEY, ({ userId }) => typeof userId === 'string'),
    writeSession: (session) => writeRecord(services, SESSION_KEY, session),
    removeSession: () => storage.removeItem(SESSION_KEY),

    /** @returns {Promise<{userId: string, refreshToken: string} | null>} */
    readCredentials: () => readSecret(CREDENTIALS_KEY),
    writeCredentials: (credentials) => writeSecret(CREDENTIALS_KEY, credentials),
    removeCredentials: () => secureStorage.removeItem(CREDENTIALS_KEY),

    /** @returns {Promise<string[]>} Refresh tokens whose sign-out the server has not confirmed. */
    readRevocations: async () => (await readSecret(REVOCATIONS_KEY)) ?? [],
    writeRevocations: (refreshTokens) =>
      refreshTokens.length > 0
        ? writeSecret(REVOCATIONS_KEY, refreshTokens)
        : secureStorage.removeItem(REVOCATIONS_KEY),
  };
}
