import { create } from 'axios';

import { devConfig } from './devConfig';

/** A client for the dev server that the panel's offline switch does not affect. */
export const devApi = create({ baseURL: devConfig.apiUrl, timeout: 5000 });

/** Returns tokens for the account with `{email}` or `{userId}`, without a sign-in code. */
export async function createDevSession(account) {
  return (await devApi.post('/dev/sessions', account)).data;
}
