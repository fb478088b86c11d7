import { NetworkError } from '../../../src/api/errors';
import { advanceTime, installFakeTimers } from '../../support/fakeClock';
import { dropResponse, respondWithApiError } from '../../support/fakeTransport';
import { launchDevice, MINUTE_MS, setUpDevice } from '../../support/setUpDevice';

installFakeTimers('2027-06-10T12:00:00Z');

const listKeys = (storage) => [...storage.entries.keys()].sort();

async function setUpOfflineSignOut() {
  const setup = await setUpDevice();
  setup.device.setOnline(false);
  setup.device.tap(9);
  await setup.device.signOut();
  await advanceTime();
  return setup;
}

test('sign-out revokes the session and empties the keychain', async () => {
  const { server, user, device } = await setUpDevice();

  await device.signOut();
  await advanceTime();

  expect(server.countSessions(user)).toBe(0);
  expect(listKeys(device.secureStorage)).toEqual([]);
});

test("sign-out erases the user's keys except the queue", async () => {
  const { user, device } = await setUpDevice();
  await device.storage.setItem(`sahar:user:${user.id}:circle`, '{}');
  await device.storage.setItem('sahar:preferences', '{}');
  device.setOnline(false);
  device.tap();

  await device.signOut();

  const expectedKeys = ['sahar:preferences', `sahar:user:${user.id}:queue:open`];
  expect(listKeys(device.storage)).toEqual(expectedKeys);
});

test.each([1, 2, 3])('a launch completes a sign-out killed after %i writes', async (count) => {
  const { server, user, device } = await setUpDevice();
  device.killAfterWrites(count);
  await device.auth.signOut();

  await device.launch();
  await advanceTime();

  expect(device.auth.getState().status).toBe('signedOut');
  expect([server.countSessions(user), listKeys(device.storage)]).toEqual([0, []]);
});

describe('an offline sign-out', () => {
  test('reaches the server on reconnect', async () => {
    const { server, user, device } = await setUpOfflineSignOut();
    expect(server.countSessions(user)).toBe(1);

    device.setOnline(true);
    await advanceTime();

    expect(server.countSessions(user)).toBe(0);
  });

  test('reaches the server after a restart', async () => {
    const { server, user, device } = await setUpOfflineSignOut();
    await device.kill();
    device.setOnline(true);

    await device.launch();
    await advanceTime();

    expect(server.countSessions(user)).toBe(0);
  });

  test('is retried after a server error', async () => {
    const { server, user, device } = await setUpOfflineSignOut();
    device.transport.inject('/auth/sign-out', respondWithApiError(500, 'internal'), 3);

    device.setOnline(true);
    await advanceTime(MINUTE_MS);

    expect(server.countSessions(user)).toBe(0);
  });

  test('is complete when the server has already ended the session', async () => {
    const { server, user, device } = await setUpOfflineSignOut();
    server.endSessions(user);

    device.setOnline(true);
    await advanceTime();

    expect(listKeys(device.secureStorage)).toEqual([]);
  });
});

describe('unsent taps', () => {
  test('are neither shown nor uploaded under another account', async () => {
    const { server, user, device } = await setUpOfflineSignOut();
    const otherUser = server.addUser();
    device.setOnline(true);

    await device.signIn(server.createSession(otherUser));

    expect(device.getState()).toMatchObject({ count: 0, undoAmount: 0, hasPendingTaps: false });
    expect([user.journey.getCount(), otherUser.journey.getCount()]).toEqual([0, 0]);
  });

  test('upload when their owner returns', async () => {
    const { server, user, device } = await setUpOfflineSignOut();
    device.setOnline(true);
    await device.signIn(server.createSession(server.addUser()));
    await device.signOut();

    await device.signIn(server.createSession(user));

    expect([device.getState().count, user.journey.getCount()]).toEqual([9, 9]);
  });

  test('are not sent by a journey that is still running after the account changed', async () => {
    const { server, device } = await setUpDevice();
    const otherUser = server.addUser();
    device.tap(9);

    await device.auth.startSession(server.createSession(otherUser));
    await advanceTime(MINUTE_MS);

    expect(otherUser.journey.getCount()).toBe(0);
  });
});

describe('account deletion', () => {
  test('erases every key of the user', async () => {
    const { device } = await setUpDevice();
    device.tap(3);

    await device.auth.deleteAccount();
    await advanceTime();

    expect([...listKeys(device.storage), ...listKeys(device.secureStorage)]).toEqual([]);
  });

  test('erases every key of the user after a lost response', async () => {
    const { device } = await setUpDevice();
    device.tap(3);
    device.transport.inject('/account', dropResponse);
    await expect(device.auth.deleteAccount()).rejects.toBeInstanceOf(NetworkError);

    await device.journey.sync();
    await advanceTime();

    expect([...listKeys(device.storage), ...listKeys(device.secureStorage)]).toEqual([]);
  });

  test('a sign-out after a failed deletion keeps the unsent taps', async () => {
    const { server, user, device } = await setUpDevice();
    device.setOnline(false);
    device.tap(3);
    await expect(device.auth.deleteAccount()).rejects.toBeInstanceOf(NetworkError);
    await device.signOut();

    device.setOnline(true);
    await device.signIn(server.createSession(user));

    expect(user.journey.getCount()).toBe(3);
  });

  test("signs out the user's other devices", async () => {
    const { server, user, device } = await setUpDevice();
    const otherDevice = await launchDevice(server, user);

    await device.auth.deleteAccount();
    await otherDevice.journey.sync();

    expect(otherDevice.auth.getState().status).toBe('signedOut');
  });

  test('fails offline and keeps the session', async () => {
    const { device } = await setUpDevice();
    device.setOnline(false);

    await expect(device.auth.deleteAccount()).rejects.toBeInstanceOf(NetworkError);

    expect(device.auth.getState().status).toBe('signedIn');
  });
});
