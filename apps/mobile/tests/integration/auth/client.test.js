import { inspect } from 'node:util';

import { ApiError, NetworkError, ServerError } from '../../../src/api/errors';
import { advanceTime, installFakeTimers } from '../../support/fakeClock';
import {
  createResponseGate,
  dropRequest,
  respondWith,
  respondWithApiError,
} from '../../support/fakeTransport';
import { MINUTE_MS, REFRESH_URL, setUpDevice } from '../../support/setUpDevice';

installFakeTimers('2027-06-10T12:00:00Z');

const ACCOUNT_URL = '/account';

const FAILURES = [
  ['a timeout', dropRequest, NetworkError],
  ['a 500', respondWithApiError(500, 'internal'), ApiError],
  ["a proxy's 502", respondWith(502, 'Bad Gateway'), ServerError],
  ["a captive portal's page", respondWith(200, '<html></html>'), ServerError],
  ["a captive portal's 401", respondWith(401, '<html></html>'), ServerError],
];

/** Resolves with the response, or with the error. */
const requestAccount = (device) => device.auth.client.get(ACCOUNT_URL).catch((error) => error);

async function setUpExpiredToken() {
  const setup = await setUpDevice();
  await advanceTime(16 * MINUTE_MS);
  return setup;
}

describe.each(FAILURES)('%s', (name, fault, errorClass) => {
  test(`rejects with a ${errorClass.name} that holds no token`, async () => {
    const { device } = await setUpDevice();
    device.transport.inject(ACCOUNT_URL, fault);

    const error = await requestAccount(device);

    expect(error).toBeInstanceOf(errorClass);
    expect(inspect(error, { depth: null, showHidden: true })).not.toContain('access-');
  });

  test('during refresh signs nobody out', async () => {
    const { device } = await setUpExpiredToken();
    device.transport.inject(REFRESH_URL, fault, 1);

    expect(await requestAccount(device)).toBeInstanceOf(errorClass);

    expect((await requestAccount(device)).status).toBe(200);
  });
});

test("an ApiError carries the server's code and field", async () => {
  const { device } = await setUpDevice();
  const body = { code: 'invalid_name', message: 'Enter a name.', field: 'displayName' };
  device.transport.inject(ACCOUNT_URL, respondWith(400, body));

  expect(await requestAccount(device)).toMatchObject({ status: 400, ...body });
});

test('concurrent 401s share one refresh', async () => {
  const { device } = await setUpExpiredToken();

  const responses = await Promise.all([1, 2, 3].map(() => requestAccount(device)));

  expect(responses.map(({ status }) => status)).toEqual([200, 200, 200]);
  expect(device.transport.getBodies(REFRESH_URL)).toHaveLength(1);
});

test('a request is retried only once after a 401', async () => {
  const { device } = await setUpDevice();
  device.transport.inject(ACCOUNT_URL, respondWithApiError(401, 'unauthenticated'));

  await requestAccount(device);

  expect(device.transport.getBodies(ACCOUNT_URL)).toHaveLength(2);
  expect(device.auth.getState().status).toBe('signedIn');
});

test('a 401 from refresh signs out and keeps the queue', async () => {
  const { server, user, device } = await setUpDevice();
  server.endSessions(user);
  device.tap(5);

  await device.journey.sync();
  expect(device.auth.getState().status).toBe('signedOut');
  await device.launch();
  await device.signIn(server.createSession(user));

  expect(user.journey.getCount()).toBe(5);
});

test.each([
  ['its 401', setUpExpiredToken, ACCOUNT_URL],
  ['its refresh', setUpExpiredToken, REFRESH_URL],
  ['its response', setUpDevice, ACCOUNT_URL],
])('a request ends if the account changes before %s arrives', async (name, setUp, delayedUrl) => {
  const { server, device } = await setUp();
  const gate = createResponseGate();
  device.transport.inject(delayedUrl, gate.fault, 1);
  const result = requestAccount(device);
  await advanceTime();
  await device.auth.startSession(server.createSession(server.addUser()));

  gate.release();

  expect(await result).toMatchObject({ code: 'unauthenticated' });
  expect(device.transport.getBodies(ACCOUNT_URL)).toHaveLength(1);
  expect(device.auth.getState().status).toBe('signedIn');
});
