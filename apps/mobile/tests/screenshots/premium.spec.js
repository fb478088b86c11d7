import {
  configureStore,
  controlLock,
  controlStore,
  getLockSwitch,
  getSystemScreen,
  getTrialButton,
  openAppLock,
  openPaywall,
  pickSystemApp,
  pressSystemButton,
  startTrial,
} from '../e2e/support/premium';
import { defineScenes } from './defineScenes';

const SLOW_STORE_DELAY_MS = 600_000;

/** Returns steps that find their targets by translation key. */
function createSteps(phone, capture) {
  return {
    press: (key) => phone.getButton(phone.t(key)).click(),
    async captureWithText(name, key) {
      await phone.getText(phone.t(key)).first().waitFor();
      await capture(name);
    },
  };
}

defineScenes('Paywall', async ({ phone, server, capture }) => {
  const { press, captureWithText } = createSteps(phone, capture);
  await phone.signIn(await server.createUser());
  await configureStore(phone, { delayMs: SLOW_STORE_DELAY_MS });
  await openPaywall(phone);
  await captureWithText('paywall-loading', 'premium.offerMessage');

  await configureStore(phone, { delayMs: 0, behavior: 'unavailable' });
  await phone.relaunch();
  await openPaywall(phone);
  await captureWithText('paywall-store-unavailable', 'premium.storeUnavailable.title');
  await phone.setOffline(true);
  await captureWithText('paywall-offline', 'premium.offline.message');
  await configureStore(phone, { behavior: 'success' });
  await phone.setOffline(false);
  await captureWithText('paywall', 'premium.plans.yearly.name');

  await press('premium.restore');
  await captureWithText('paywall-nothing-to-restore', 'premium.notices.nothingToRestore');
  for (const behavior of ['cancelled', 'failed', 'pending']) {
    await configureStore(phone, { behavior });
    await getTrialButton(phone).click();
    await captureWithText(`paywall-${behavior}`, `premium.notices.${behavior}`);
  }
});

defineScenes('Subscription', async ({ phone, server, capture }) => {
  const { press, captureWithText } = createSteps(phone, capture);
  await phone.signIn(await server.createUser());
  await openPaywall(phone);
  await phone.page.route('**/billing/receipts', (route) => route.abort());
  await getTrialButton(phone).click();
  await captureWithText('paywall-unconfirmed', 'premium.notices.unconfirmed');
  await phone.page.unrouteAll();
  await phone.page.evaluate(() => globalThis.saharDev.simulator.returnToForeground());
  await phone.getText(phone.t('premium.unlocked')).waitFor();
  await phone.getText(phone.t('premium.unlocked')).waitFor({ state: 'hidden' });

  await openPaywall(phone);
  await captureWithText('subscription', 'premium.manage');
  await press('premium.restore');
  await captureWithText('subscription-restored', 'premium.notices.restored');
  await press('common.close');
  await controlStore(phone, 'expireNow');
  await phone.getText(phone.t('premium.rowCaption')).waitFor();
  await openPaywall(phone);
  await captureWithText('paywall-trial-used', 'premium.offers.paid.terms');
});

defineScenes('App Lock on iOS', async ({ phone, server, capture }) => {
  const { press, captureWithText } = createSteps(phone, capture);
  await phone.signIn(await server.createUser({ counts: [24] }));
  await openAppLock(phone);
  await captureWithText('app-lock-premium-required', 'appLock.status.premiumRequired.action');
  await press('appLock.status.premiumRequired.action');
  await getTrialButton(phone).click();
  await phone.getText(phone.t('appLock.privacy')).waitFor();
  await phone.getText(phone.t('premium.unlocked')).waitFor({ state: 'hidden' });
  await capture('app-lock-permission');

  await press('appLock.permissions.screenTime.request');
  await pressSystemButton(phone, 'Don’t allow');
  await captureWithText('app-lock-denied', 'appLock.permissions.screenTime.denied');
  await press('appLock.permissions.screenTime.request');
  await pressSystemButton(phone, 'Allow');
  await captureWithText('app-lock-off', 'appLock.chooseApps');

  async function enableLockFor(appName) {
    await getLockSwitch(phone).click();
    await pickSystemApp(phone, appName);
    await pressSystemButton(phone, phone.t('common.done'));
  }
  await enableLockFor('60 games');
  await captureWithText('app-lock-too-many-apps', 'appLock.tooManyApps');
  await enableLockFor('Videos');
  await captureWithText('app-lock-locked', 'appLock.status.locked.message');

  await controlStore(phone, 'expireNow');
  await captureWithText('app-lock-suspended', 'appLock.status.suspended.title');
  await press('common.back');
  await phone.openTab('home');
  await captureWithText('home-lock-suspended', 'appLock.suspendedNotice');
  await controlLock(phone, 'revokePermissions');
  await captureWithText('home-lock-revoked', 'appLock.revoked.message');
});

defineScenes('App Lock on Android', async ({ phone, server, capture }) => {
  const { press, captureWithText } = createSteps(phone, capture);
  const user = await server.createUser({ counts: [24] });
  await controlLock(phone, 'setPlatform', 'android');
  await phone.signIn(user);
  await startTrial(phone);
  await openAppLock(phone);
  await phone.getText(phone.t('premium.unlocked')).waitFor({ state: 'hidden' });
  await captureWithText('app-lock-android-permissions', 'appLock.privacy');
  await press('appLock.permissions.usageAccess.request');
  await pressSystemButton(phone, 'Allow');
  await press('appLock.permissions.overlay.request');
  await pressSystemButton(phone, 'Don’t allow');
  await captureWithText('app-lock-android-denied', 'appLock.permissions.overlay.denied');
  await press('appLock.permissions.overlay.request');
  await pressSystemButton(phone, 'Allow');

  await getLockSwitch(phone).click();
  await pickSystemApp(phone, 'Videos');
  await controlLock(phone, 'openLauncher');
  await getSystemScreen(phone).getByText('Videos').click();
  await captureWithText('app-lock-simulated-shield', 'appLock.native.shieldMessage');
  await pressSystemButton(phone, phone.t('appLock.native.openButton'));

  await phone.getText(phone.t('appLock.addApp')).click();
  await pickSystemApp(phone, 'Clock');
  await captureWithText('app-lock-protected-app', 'appLock.protectedApp');
  await phone.getText(phone.t('appLock.addApp')).click();
  await pickSystemApp(phone, 'Feed');
  await server.addTaps(user, 1);
  await phone.page.evaluate(() => globalThis.saharDev.simulator.returnToForeground());
  await captureWithText('app-lock-unlocked', 'appLock.status.unlocked.message');
});
