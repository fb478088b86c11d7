import { create, isAxiosError } from 'axios';

import {
  ApiError,
  createSessionEndedError,
  isUnauthenticated,
  NetworkError,
  ServerError,
} from './errors';

const TIMEOUT_MS = 15_000;

const isObject = (value) => typeof value === 'object' && value !== null;

function convertError(error) {
  if (!isAxiosError(error)) return error;
  if (!error.response) return new NetworkError(`request failed with code ${error.code}`);
  const { status, data } = error.response;
  if (typeof data?.code === 'string' && typeof data.message === 'string') {
    return new ApiError({ status, code: data.code, message: data.message, field: data.field });
  }
  return new ServerError(`response with status ${status} has no API error body`);
}

/**
 * Creates the API's axios instance. A request config takes two extra fields:
 * `skipAuth: true` sends the request without the session's token, and `userId` names the account
 * that the request belongs to (by default, the one signed in when it starts).
 *
 * @param {object} options
 * @param {string} options.apiUrl
 * @param {import('axios').AxiosAdapter} [options.httpAdapter]
 * @param {() => string | null} options.getUserId
 * @param {() => Promise<string>} options.getAccessToken
 * @param {(rejectedToken: string) => void} options.discardAccessToken
 */
export function createClient({
  apiUrl,
  httpAdapter,
  getUserId,
  getAccessToken,
  discardAccessToken,
}) {
  const client = create({ baseURL: apiUrl, timeout: TIMEOUT_MS, adapter: httpAdapter });

  function assertSameAccount({ userId }) {
    if (userId === null || userId !== getUserId()) throw createSessionEndedError();
  }

  async function authorizeRequest(config) {
    if (config.skipAuth) return config;
    config.userId ??= getUserId();
    assertSameAccount(config);
    config.accessToken = await getAccessToken();
    assertSameAccount(config);
    config.headers.Authorization = `Bearer ${config.accessToken}`;
    return config;
  }

  function checkResponse(response) {
    const { config, status, data } = response;
    if (!config.skipAuth) assertSameAccount(config);
    if (status !== 204 && !isObject(data)) {
      throw new ServerError(`response with status ${status} has no API body`);
    }
    return response;
  }

  function retryOrThrow(cause) {
    const error = convertError(cause);
    const { config } = cause;
    if (!isUnauthenticated(error) || !config || config.skipAuth || config.isRetry) throw error;
    discardAccessToken(config.accessToken);
    return client.request({ ...config, isRetry: true });
  }

  client.interceptors.request.use(authorizeRequest);
  client.interceptors.response.use(checkResponse, retryOrThrow);
  return client;
}
