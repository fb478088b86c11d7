import { i18n } from '../../../src/locales/i18n';
import { createLock } from '../../../src/services/appLock/createLock';
import { unlockOnSignOut } from '../../../src/services/appLock/unlockOnSignOut';
import { createAuth } from '../../../src/services/auth/createAuth';
import { createUserStorage } from '../../../src/services/createUserStorage';
import { advanceTime, installFakeTimers } from '../../support/fakeClock';
import { createFakeNativeLock } from '../../support/fakeNativeLock';
import { DAY_MS, listReportLabels, MINUTE_MS, setUpDevice } from '../../support/setUpDevice';

const MIDNIGHT = Date.parse('2027-03-06T00:00:00Z');
const GRANTED = [{ name: 'screenTime', isGranted: true }];
const DENIED = [{ name: 'screenTime', isGranted: false }];

installFakeTimers('2027-03-05T23:50:00Z');

const startedLocks = [];
afterEach(async () => {
  startedLocks.splice(0).forEach((lock) => lock.stop());
  await i18n.changeLanguage('en');
});

/** Returns an enabled lock on day 1, one tap below the goal. */
async function setUpLock({ endsAt = MIDNIGHT + DAY_MS } = {}) {
  const premiumPeriods = [{ startsAt: 0, endsAt }];
  const { user, device } = await setUpDevice({ counts: [24], premiumPeriods });
  const appLock = createFakeNativeLock({ permissions: GRANTED, selection: { count: 1, apps: [] } });

  async function startLock() {
    const services = { ...device.getServices(), auth: device.auth, appLock };
    const storage = createUserStorage(services, user.id);
    const lock = createLock({ services, storage, journey: device.journey, userId: user.id });
    unlockOnSignOut(services);
    startedLocks.push(lock);
    await lock.start();
    return lock;
  }

  const lock = await startLock();
  await lock.setEnabled(true);
  return { device, appLock, lock, startLock };
}

test('a pending day is locked until Premium expires', async () => {
  const { appLock } = await setUpLock();
  expect(appLock.configuration).toMatchObject({
    isEnabled: true,
    lockedFrom: 0,
    premiumExpiresAt: MIDNIGHT + DAY_MS,
  });
});

test('completion unlocks until midnight within the tap, offline too', async () => {
  const { appLock, device } = await setUpLock();
  device.setOnline(false);
  device.tap();
  expect(appLock.configuration.lockedFrom).toBe(MIDNIGHT);
});

test('completion does not wait for a permission check', async () => {
  const { appLock, device, lock } = await setUpLock();
  appLock.getPermissions.mockReturnValue(new Promise(() => {}));
  lock.refresh();
  await advanceTime();
  device.tap();
  expect(appLock.configuration.lockedFrom).toBe(MIDNIGHT);
});

test('an ordinary tap makes no native call', async () => {
  const { appLock, device } = await setUpLock();
  device.tap();
  appLock.configure.mockClear();
  device.tap(10);
  await advanceTime(MINUTE_MS);
  expect(appLock.configure).not.toHaveBeenCalled();
});

test('undo below the goal locks again', async () => {
  const { appLock, device } = await setUpLock();
  device.tap();
  device.journey.undo();
  expect(appLock.configuration.lockedFrom).toBe(0);
});

test('the status follows midnight while the app is open', async () => {
  const { device, lock } = await setUpLock();
  device.tap();
  await advanceTime(11 * MINUTE_MS);
  expect(lock.getState().isShielding).toBe(true);
});

test('expiry suspends the lock and keeps it enabled', async () => {
  const { appLock } = await setUpLock({ endsAt: Date.now() + MINUTE_MS });
  await advanceTime(2 * MINUTE_MS);
  expect(appLock.configuration).toMatchObject({ isEnabled: true, premiumExpiresAt: 0 });
});

test('an active Premium period resets a dismissed suspension', async () => {
  const { lock } = await setUpLock();
  await lock.dismissSuspension();
  await lock.refresh();
  expect(lock.getState().isSuspensionDismissed).toBe(false);
});

test('a restart never sends a disabled or expired configuration', async () => {
  const { appLock, device, lock, startLock } = await setUpLock();
  const { configuration } = appLock;
  lock.stop();
  appLock.configure.mockClear();
  await device.launch();
  await startLock();
  expect(appLock.configure.mock.calls).toEqual([[configuration]]);
});

test('a revoked permission turns the lock off on foreground', async () => {
  const { appLock, device } = await setUpLock();
  appLock.permissions = DENIED;
  device.setActive(false);
  device.setActive(true);
  await advanceTime();
  expect(appLock.configuration.isEnabled).toBe(false);
});

test('a failed permission check is not a revocation', async () => {
  const { appLock, lock } = await setUpLock();
  appLock.getPermissions.mockRejectedValue(new Error('native failure'));
  await lock.refresh();
  expect(lock.getState()).toMatchObject({ isEnabled: true, wasRevoked: false });
});

test('an outdated permission check is ignored', async () => {
  const { appLock, lock } = await setUpLock();
  appLock.getPermissions.mockReturnValueOnce(
    new Promise((resolve) => setTimeout(resolve, 5000, DENIED)),
  );
  lock.refresh();
  await lock.refresh();
  await advanceTime(5000);
  expect(lock.getState().isEnabled).toBe(true);
});

test.each(['signOut', 'deleteAccount'])('%s resets the native lock for good', async (method) => {
  const { appLock, device, lock } = await setUpLock();
  await device.auth[method]();
  await lock.refresh();
  expect(appLock.configuration).toBeNull();
});

test('a launch without a session resets the native lock', async () => {
  const { appLock, device } = await setUpLock();
  device.secureStorage.entries.clear();
  const services = device.getServices();
  const auth = createAuth(services);
  unlockOnSignOut({ ...services, auth, appLock });
  await auth.restore();
  expect(appLock.configuration).toBeNull();
});

test('removing the last app turns the lock off', async () => {
  const { appLock, lock } = await setUpLock();
  appLock.selection = { count: 0, apps: [] };
  await lock.removeApp('videos');
  expect(appLock.configuration.isEnabled).toBe(false);
});

test('the setting is kept when native code refuses a change', async () => {
  const { appLock, lock } = await setUpLock();
  appLock.configure.mockRejectedValueOnce(new Error('native failure'));
  await expect(lock.setEnabled(false)).rejects.toThrow('native failure');
  expect(lock.getState().isEnabled).toBe(true);
});

test('a native failure at completion is reported', async () => {
  const { appLock, device } = await setUpLock();
  appLock.configure.mockRejectedValueOnce(new Error('native failure'));
  device.tap();
  await advanceTime();
  expect(listReportLabels(device)).toEqual(['appLock']);
});

test('the shield follows the app’s language', async () => {
  const { appLock } = await setUpLock();
  await i18n.changeLanguage('ar');
  expect(appLock.configuration.texts.shieldTitle).toBe('الاستغفار أولًا');
});
