import { ServerError } from './errors';

function parseTokens(data) {
  if (typeof data.accessToken !== 'string' || typeof data.refreshToken !== 'string') {
    throw new ServerError('response lacks accessToken or refreshToken');
  }
  return data;
}

export async function requestSignInCode(client, { email, language }) {
  await client.post('/auth/request-code', { email, language }, { skipAuth: true });
}

/** @returns {Promise<{userId: string, accessToken: string, refreshToken: string, needsOnboarding: boolean}>} */
export async function verifySignInCode(client, { email, code }) {
  const { data } = await client.post('/auth/verify', { email, code }, { skipAuth: true });
  return parseTokens(data);
}

/** @returns {Promise<string>} */
export async function requestAccessToken(client, refreshToken) {
  const { data } = await client.post('/auth/refresh', { refreshToken }, { skipAuth: true });
  return parseTokens(data).accessToken;
}

/** Ends the session of `refreshToken` on the server, whichever account is signed in now. */
export async function revokeSession(client, refreshToken) {
  const headers = { Authorization: `Bearer ${await requestAccessToken(client, refreshToken)}` };
  await client.request({ method: 'post', url: '/auth/sign-out', skipAuth: true, headers });
}

export async function requestAccountDeletion(client) {
  await client.delete('/account');
}
