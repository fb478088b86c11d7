import { randomUUID } from 'node:crypto';

import { createFakeJourney } from './fakeJourney';
import { settleResponse } from './fakeTransport';

export const SIGN_IN_CODE = '123456';

const ACCESS_TOKEN_LIFETIME_MS = 15 * 60_000;

const createFailure = (status, code) => [status, { code, message: code }];

/**
 * Creates an in-memory stand-in for the sign-in and journey operations, as an axios `adapter`.
 * Its clock is `Date.now`. The tests in tests/durability run against the real server instead.
 */
export function createFakeServer() {
  const usersByEmail = new Map();
  const usersByRefreshToken = new Map();
  const grantsByAccessToken = new Map();

  function issueTokens(refreshToken) {
    const accessToken = `access-${randomUUID()}`;
    const expiresAt = Date.now() + ACCESS_TOKEN_LIFETIME_MS;
    grantsByAccessToken.set(accessToken, { refreshToken, expiresAt });
    return { accessToken, refreshToken };
  }

  /** Adds a user who has a journey, unless `isOnboarded` is false. */
  function addUser({ email = `${randomUUID()}@example.com`, isOnboarded = true, ...options } = {}) {
    const user = { id: randomUUID(), email, journey: isOnboarded && createFakeJourney(options) };
    usersByEmail.set(email, user);
    return user;
  }

  function createSession(user) {
    const refreshToken = `refresh-${randomUUID()}`;
    usersByRefreshToken.set(refreshToken, user);
    return { ...issueTokens(refreshToken), userId: user.id, needsOnboarding: !user.journey };
  }

  const listRefreshTokens = (user) =>
    [...usersByRefreshToken.keys()].filter((token) => usersByRefreshToken.get(token) === user);

  function endSessions(user) {
    listRefreshTokens(user).forEach((refreshToken) => usersByRefreshToken.delete(refreshToken));
  }

  const publicRoutes = {
    'post /auth/request-code': () => [204],
    'post /auth/verify': ({ email, code }) =>
      code === SIGN_IN_CODE
        ? [200, createSession(usersByEmail.get(email) ?? addUser({ email, isOnboarded: false }))]
        : createFailure(400, 'invalid_code'),
    'post /auth/refresh': ({ refreshToken }) =>
      usersByRefreshToken.has(refreshToken)
        ? [200, issueTokens(refreshToken)]
        : createFailure(401, 'unauthenticated'),
  };

  const privateRoutes = {
    'post /auth/sign-out': (body, user, refreshToken) => {
      usersByRefreshToken.delete(refreshToken);
      return [204];
    },
    'get /account': (body, user) => [200, { id: user.id, email: user.email }],
    'delete /account': (body, user) => {
      endSessions(user);
      usersByEmail.delete(user.email);
      return [204];
    },
    'post /journey': ({ timeZone }, user) => {
      user.journey ||= createFakeJourney({ timeZone });
      return [200, user.journey.buildResponse()];
    },
    'post /taps/batch': ({ batches, sinceRevision }, { journey }) => {
      const results = batches.map((batch) => ({ id: batch.id, status: journey.applyBatch(batch) }));
      return [200, { results, journey: journey.buildResponse(sinceRevision) }];
    },
  };

  function routeRequest({ method, url, data, headers }) {
    const route = `${method} ${url}`;
    const body = data && JSON.parse(data);
    if (publicRoutes[route]) return publicRoutes[route](body);
    const grant = grantsByAccessToken.get(headers.Authorization?.replace('Bearer ', ''));
    const user = grant?.expiresAt > Date.now() && usersByRefreshToken.get(grant.refreshToken);
    if (!user) return createFailure(401, 'unauthenticated');
    return (
      privateRoutes[route]?.(body, user, grant.refreshToken) ?? createFailure(404, 'not_found')
    );
  }

  return {
    adapter: async (config) => settleResponse(config, ...routeRequest(config)),
    addUser,
    createSession,
    endSessions,
    countSessions: (user) => listRefreshTokens(user).length,
  };
}
