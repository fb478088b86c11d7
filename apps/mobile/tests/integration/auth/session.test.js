import { requestSignInCode } from '../../../src/api/auth';
import { advanceTime, installFakeTimers } from '../../support/fakeClock';
import { createFakeServer, SIGN_IN_CODE } from '../../support/fakeServer';
import { createResponseGate } from '../../support/fakeTransport';
import { DAY_MS, launchDevice, REFRESH_URL, setUpDevice } from '../../support/setUpDevice';

installFakeTimers('2027-06-10T12:00:00Z');

const EMAIL = 'new@example.com';

async function setUpNewUser() {
  const device = await launchDevice(createFakeServer());
  await requestSignInCode(device.auth.client, { email: EMAIL, language: 'en' });
  await device.auth.verifyCode({ email: EMAIL, code: SIGN_IN_CODE });
  return device;
}

const getStatus = (device) => device.auth.getState().status;

test('a wrong code is refused and signs nobody in', async () => {
  const device = await launchDevice(createFakeServer());

  const verification = device.auth.verifyCode({ email: EMAIL, code: '000000' });

  await expect(verification).rejects.toMatchObject({ status: 400, code: 'invalid_code' });
  expect(getStatus(device)).toBe('signedOut');
});

test('unfinished onboarding resumes after a restart', async () => {
  const device = await setUpNewUser();
  await device.launch();
  expect(getStatus(device)).toBe('onboarding');
});

test('onboarding stores the journey, so that it opens with no further request', async () => {
  const device = await setUpNewUser();
  await device.auth.completeOnboarding({ displayName: 'Amina', timeZone: 'Pacific/Auckland' });
  device.setOnline(false);

  await device.launch();

  expect(device.getState()).toMatchObject({ status: 'ready', today: '2027-06-11', goal: 25 });
});

test('the session continues after 30 days', async () => {
  const { device, user } = await setUpDevice();
  await device.kill();
  await advanceTime(30 * DAY_MS);

  await device.launch();

  expect((await device.auth.client.get('/account')).data.id).toBe(user.id);
});

test('restore waits for no request', async () => {
  const { device } = await setUpDevice();
  device.transport.inject(REFRESH_URL, createResponseGate().fault);

  await device.launch();

  expect(getStatus(device)).toBe('signedIn');
});

test('no token is written outside secure storage', async () => {
  const { device } = await setUpDevice();
  expect([...device.storage.entries.values()].join()).not.toMatch(/access-|refresh-/);
});

test('a locked keychain keeps the session, and sync resumes when it unlocks', async () => {
  const { device, user } = await setUpDevice();
  const getItem = jest
    .spyOn(device.secureStorage, 'getItem')
    .mockRejectedValue(new Error('locked'));
  await device.launch();
  device.tap(2);
  await device.journey.sync();
  expect(getStatus(device)).toBe('signedIn');

  getItem.mockRestore();
  await device.journey.sync();

  expect(user.journey.getCount()).toBe(2);
});

test('a restored backup without the token signs out and keeps the queue', async () => {
  const { server, user, device } = await setUpDevice();
  device.tap(6);
  await advanceTime();
  device.secureStorage.entries.clear();

  await device.launch();
  expect(getStatus(device)).toBe('signedOut');
  await device.signIn(server.createSession(user));

  expect(user.journey.getCount()).toBe(6);
});

test('a token that survives a reinstall is revoked', async () => {
  const { server, user, device } = await setUpDevice();
  await device.kill();
  device.storage.entries.clear();

  await device.launch();
  await advanceTime();

  expect(getStatus(device)).toBe('signedOut');
  expect(server.countSessions(user)).toBe(0);
});

test('a session that cannot be stored fails the sign-in', async () => {
  const device = await launchDevice(createFakeServer());
  jest.spyOn(device.secureStorage, 'setItem').mockRejectedValue(new Error('keychain error'));

  await expect(device.auth.verifyCode({ email: EMAIL, code: SIGN_IN_CODE })).rejects.toThrow();

  expect(getStatus(device)).toBe('signedOut');
});
