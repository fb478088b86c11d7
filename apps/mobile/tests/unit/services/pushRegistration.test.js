import { createPushRegistration } from '../../../src/services/createPushRegistration';
import { advanceTime, installFakeTimers } from '../../support/fakeClock';
import { createFakeConditions } from '../../support/fakeSignal';

installFakeTimers('2027-03-05T09:00:00Z');

function setUpRegistration() {
  const conditions = createFakeConditions();
  const push = { register: jest.fn().mockResolvedValue('first-token') };
  const client = { put: jest.fn() };
  const registration = createPushRegistration({ ...conditions, push, platform: 'android' }, client);

  async function startAndReturnToForeground() {
    registration.start();
    await advanceTime();
    conditions.appState.setValue(true);
    await advanceTime();
    return client.put.mock.calls.map(([, body]) => body.token);
  }
  return { push, client, startAndReturnToForeground };
}

test('an unchanged token is sent once, with the platform', async () => {
  const { client, startAndReturnToForeground } = setUpRegistration();
  await startAndReturnToForeground();
  expect(client.put.mock.calls).toEqual([
    ['/push-token', { token: 'first-token', platform: 'android' }],
  ]);
});

test('a replaced token is sent on foreground', async () => {
  const { push, startAndReturnToForeground } = setUpRegistration();
  push.register.mockResolvedValueOnce('first-token').mockResolvedValueOnce('second-token');
  expect(await startAndReturnToForeground()).toEqual(['first-token', 'second-token']);
});

test('a failed registration is retried on foreground', async () => {
  const { push, startAndReturnToForeground } = setUpRegistration();
  push.register.mockRejectedValueOnce(new Error('Firebase is not configured'));
  expect(await startAndReturnToForeground()).toEqual(['first-token']);
});

test('a failed request is retried on foreground', async () => {
  const { client, startAndReturnToForeground } = setUpRegistration();
  client.put.mockRejectedValueOnce(new Error('timeout'));
  expect(await startAndReturnToForeground()).toEqual(['first-token', 'first-token']);
});
