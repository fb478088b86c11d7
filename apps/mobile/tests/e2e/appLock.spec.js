import { DAY_MS, expect, START_INSTANT, test } from './support/fixtures';
import {
  controlLock,
  controlStore,
  getLockSwitch,
  getSystemScreen,
  openAppLock,
  pickSystemApp,
  pressSystemButton,
  startTrial,
} from './support/premium';

const SHIELD_TEXT = 'This app opens once you complete today’s goal in Sahar.';
const REVOKED_TEXT = 'App Lock is off: its permission was removed.';
const MIDNIGHT = Date.parse('2027-03-06T00:00:00Z');

/** Opens an app from the launcher, checks what it shows, and returns to Sahar. */
async function expectApp(phone, name, expectedState) {
  const isShielded = expectedState === 'shielded';
  await controlLock(phone, 'openLauncher');
  await getSystemScreen(phone).getByText(name, { exact: true }).click();
  await expect(getSystemScreen(phone)).toContainText(isShielded ? SHIELD_TEXT : `${name} is open`);
  await pressSystemButton(phone, isShielded ? 'Close' : 'Back to the launcher');
  await getSystemScreen(phone).getByText('Sahar', { exact: true }).click();
}

/** Signs in a Premium user who is one tap below the goal, and opens App Lock. */
async function openAsSubscriber(phone, server) {
  const user = await server.createUser({ counts: [24] });
  await phone.signIn(user);
  await startTrial(phone);
  await openAppLock(phone);
}

test.describe('with Videos locked on iOS', () => {
  test.beforeEach(async ({ phone, server }) => {
    await openAsSubscriber(phone, server);
    await phone.getButton('Continue').click();
    await pressSystemButton(phone, 'Allow');
    await getLockSwitch(phone).click();
    await pickSystemApp(phone, 'Videos');
    await pressSystemButton(phone, 'Done');
    await expect(phone.getText('Locked now')).toBeVisible();
    await phone.getButton('Back').click();
    await phone.openTab('home');
  });

  test('acceptance check 9: the app is shielded until the goal is complete', async ({ phone }) => {
    await expectApp(phone, 'Videos', 'shielded');
    await phone.tap();
    await expectApp(phone, 'Videos', 'open');
  });

  test('an app that was not chosen opens', async ({ phone }) => {
    await expectApp(phone, 'Feed', 'open');
  });

  test('completion unlocks while offline', async ({ phone }) => {
    await phone.setOffline(true);
    await phone.tap();
    await expectApp(phone, 'Videos', 'open');
  });

  test('midnight locks again without Sahar in the foreground', async ({ phone }) => {
    await phone.tap();
    await controlLock(phone, 'openLauncher');
    await phone.page.evaluate(
      (now) => globalThis.saharDev.simulator.settings.update({ clockOffsetMs: now - Date.now() }),
      MIDNIGHT,
    );
    await getSystemScreen(phone).getByText('Videos').click();
    await expect(getSystemScreen(phone)).toContainText(SHIELD_TEXT);
  });

  test('undo below the goal locks again', async ({ phone }) => {
    await phone.tap();
    await phone.getButton('Undo').click();
    await expectApp(phone, 'Videos', 'shielded');
  });

  test('the lock survives a restart', async ({ phone }) => {
    await phone.relaunch();
    await phone.counter.waitFor();
    await expectApp(phone, 'Videos', 'shielded');
  });

  test('expiry suspends the lock, offline too', async ({ phone }) => {
    await phone.setOffline(true);
    await phone.setPhoneClock(START_INSTANT + 8 * DAY_MS);
    await expectApp(phone, 'Videos', 'open');
  });

  test('a renewal resumes the suspended lock', async ({ phone }) => {
    await phone.openTab('settings');
    await controlStore(phone, 'expireNow');
    await expect(phone.getText('Paused, as Premium has ended')).toBeVisible();
    await controlStore(phone, 'renew');
    await expect(phone.getText('Locked until today’s goal')).toBeVisible();
    await expectApp(phone, 'Videos', 'shielded');
  });

  test('revocation turns the lock off, and Home shows a banner', async ({ phone }) => {
    await controlLock(phone, 'revokePermissions');
    await expect(phone.getText(REVOKED_TEXT)).toBeVisible();
    await phone.getText('Set up again').click();
    await phone.getButton('Continue').click();
    await pressSystemButton(phone, 'Allow');
    await expect(getLockSwitch(phone)).not.toBeChecked();
  });

  test('the revocation banner can be dismissed', async ({ phone }) => {
    await controlLock(phone, 'revokePermissions');
    await phone.getButton('Dismiss').click();
    await expect(phone.getText(REVOKED_TEXT)).toBeHidden();
  });

  test('signing out unlocks', async ({ phone }) => {
    await phone.page.evaluate(() => globalThis.saharDev.services.auth.signOut());
    await expectApp(phone, 'Videos', 'open');
  });
});

test.describe('with Videos and Feed locked on Android', () => {
  test.beforeEach(async ({ phone, server }) => {
    await controlLock(phone, 'setPlatform', 'android');
    await openAsSubscriber(phone, server);
    for (const label of ['Allow usage access in Settings', 'Allow display in Settings']) {
      await phone.getButton(label).click();
      await pressSystemButton(phone, 'Allow');
    }
    await phone.getText('Choose apps').click();
    await pickSystemApp(phone, 'Videos');
    await phone.getText('Add another app').click();
    await pickSystemApp(phone, 'Feed');
    await getLockSwitch(phone).click();
    await expect(phone.getText('Locked now')).toBeVisible();
  });

  test('removing an app unlocks only that app', async ({ phone }) => {
    await phone.page.getByRole('button', { name: /Remove .Feed/ }).click();
    await expectApp(phone, 'Feed', 'open');
    await expectApp(phone, 'Videos', 'shielded');
  });

  test('the switch turns the lock off', async ({ phone }) => {
    await getLockSwitch(phone).click();
    await expectApp(phone, 'Videos', 'open');
  });
});
