import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { BillingError } from '../../../src/services/adapters/billing';
import { installFakeTimers } from '../../support/fakeClock';
import { createFakeNativeLock } from '../../support/fakeNativeLock';
import { createFakeStore, RECEIPTS_URL } from '../../support/fakeStore';
import { respondWithApiError } from '../../support/fakeTransport';
import { pressLabel, pressText } from '../../support/pressControl';
import { renderApp, settleApp } from '../../support/renderApp';

installFakeTimers('2027-03-05T09:00:00Z');

const PREMIUM_USER = {
  premiumPeriods: [{ startsAt: 0, endsAt: Date.parse('2027-04-05T09:00:00Z') }],
};
const GRANTED = [{ name: 'screenTime', isGranted: true }];

async function openSettings({ userOptions, adapters } = {}) {
  const { billing, user, responses } = createFakeStore(userOptions);
  const app = await renderApp({ user, responses, adapters: { billing, ...adapters } });
  await pressText('Settings');
  return { ...app, billing };
}

async function openAppLock(lockOptions) {
  const appLock = createFakeNativeLock(lockOptions);
  const app = await openSettings({ userOptions: PREMIUM_USER, adapters: { appLock } });
  await pressText('App Lock');
  return { ...app, appLock };
}

describe('Paywall', () => {
  test('states the trial, price and renewal of the selected plan', async () => {
    await openSettings();
    await pressText('Sahar Premium');
    await pressText('Monthly');
    expect(screen.getByText(/Free for 7 days, then .\$2\.99. a month\. Renews/)).toBeOnTheScreen();
  });

  test('buys the selected plan', async () => {
    const { billing } = await openSettings();
    await pressText('Sahar Premium');
    await pressText('Monthly');
    await pressText('Start 7-day free trial');
    expect(billing.purchase).toHaveBeenCalledWith('monthly');
  });

  test.each([
    ['cancelled', /You weren’t charged/],
    ['pending', /Waiting for approval/],
    ['alreadyOwned', /already subscribed/],
    ['failed', /couldn’t complete/],
    ['unavailable', /Can’t reach the store/],
  ])('explains a purchase that ends as %s', async (code, message) => {
    const { billing } = await openSettings();
    billing.purchase.mockRejectedValue(new BillingError(code));
    await pressText('Sahar Premium');
    await pressText('Start 7-day free trial');
    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test('explains a receipt that the server refuses', async () => {
    const { transport } = await openSettings();
    transport.inject(RECEIPTS_URL, respondWithApiError(400, 'invalid_receipt'));
    await pressText('Sahar Premium');
    await pressText('Start 7-day free trial');
    expect(screen.getByText('We couldn’t confirm that purchase.')).toBeOnTheScreen();
  });

  test('offers no second purchase while one is unconfirmed', async () => {
    const { transport } = await openSettings();
    transport.inject(RECEIPTS_URL, respondWithApiError(503, 'unavailable'));
    await pressText('Sahar Premium');
    await pressText('Start 7-day free trial');
    expect(screen.queryByText('Start 7-day free trial')).toBeNull();
  });

  test('says when the store is unavailable', async () => {
    const { billing } = await openSettings();
    billing.getPlans.mockRejectedValue(new BillingError('unavailable'));
    await pressText('Sahar Premium');
    expect(screen.getByText('The store is unavailable')).toBeOnTheScreen();
  });

  test('opens this platform’s subscription page for a subscriber', async () => {
    const { services } = await openSettings({ userOptions: PREMIUM_USER });
    await pressText('Active until April 5, 2027');
    await pressText('Manage subscription');
    const expectedHost = { ios: 'apps.apple.com', android: 'play.google.com' }[Platform.OS];
    expect(services.links.opened).toEqual([expect.stringContaining(`https://${expectedHost}/`)]);
  });
});

describe('App Lock', () => {
  test('continues to the permission after a purchase', async () => {
    await openSettings();
    await pressText('App Lock');
    await pressText('See Premium');
    await pressText('Start 7-day free trial');
    expect(screen.getByText('Screen Time')).toBeOnTheScreen();
  });

  test('explains before it requests a permission', async () => {
    const { appLock } = await openAppLock();
    expect(screen.getByText(/With your permission/)).toBeOnTheScreen();
    expect(appLock.requestPermission).not.toHaveBeenCalled();
  });

  test('links to Settings after a refusal', async () => {
    const { services } = await openAppLock();
    await pressText('Continue');
    await pressText('Open Settings');
    expect(services.links.opened).toEqual(['system-settings']);
  });

  test('requests the first missing permission', async () => {
    const permissions = [
      { name: 'usageAccess', isGranted: true },
      { name: 'overlay', isGranted: false },
    ];
    const { appLock } = await openAppLock({ permissions });
    await pressText('Allow display in Settings');
    expect(appLock.requestPermission).toHaveBeenCalledWith('overlay');
  });

  test.each([
    ['tooManyApps', /up to 50 apps/],
    ['protectedApp', /always stays open/],
  ])('explains the picker result %s', async (result, message) => {
    const { appLock } = await openAppLock({ permissions: GRANTED });
    appLock.pickApps.mockResolvedValue(result);
    await pressText('Choose apps');
    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test('stays off when the switch opens the picker and it is cancelled', async () => {
    const { appLock } = await openAppLock({ permissions: GRANTED });
    fireEvent(screen.getByLabelText('Lock until my goal'), 'valueChange', true);
    await settleApp();
    expect(appLock.pickApps).toHaveBeenCalled();
    expect(appLock.configuration.isEnabled).toBe(false);
  });

  test('offers a retry when native code cannot be read', async () => {
    const appLock = createFakeNativeLock();
    appLock.getPermissions.mockRejectedValueOnce(new Error('native failure'));
    await openSettings({ userOptions: PREMIUM_USER, adapters: { appLock } });
    await pressText('App Lock');
    await pressText('Try again');
    expect(screen.getByText('Screen Time')).toBeOnTheScreen();
  });
});

describe('after Premium expires', () => {
  const SUSPENDED_NOTICE = 'App Lock is paused until Premium is renewed.';

  async function expirePremium({ isLockEnabled, counts = [0] }) {
    const appLock = createFakeNativeLock({
      permissions: GRANTED,
      selection: { count: 1, apps: [] },
    });
    const premiumPeriods = [{ startsAt: 0, endsAt: Date.now() + 60_000 }];
    await openSettings({ userOptions: { premiumPeriods, counts }, adapters: { appLock } });
    await pressText('App Lock');
    fireEvent(screen.getByLabelText('Lock until my goal'), 'valueChange', isLockEnabled);
    await settleApp();
    await pressLabel('Back');
    await pressLabel('Home');
    await settleApp(61_000);
  }

  test('Home says that an enabled lock is paused', async () => {
    await expirePremium({ isLockEnabled: true });
    expect(screen.getByText(SUSPENDED_NOTICE)).toBeOnTheScreen();
  });

  test('Dismiss hides the App Lock notice', async () => {
    await expirePremium({ isLockEnabled: true });
    await pressLabel('Dismiss');
    expect(screen.queryByText(SUSPENDED_NOTICE)).toBeNull();
  });

  test('a moment takes precedence over the App Lock notice', async () => {
    await expirePremium({ isLockEnabled: true, counts: [0, 0] });
    expect(screen.getByText('Welcome back')).toBeOnTheScreen();
  });

  test('Home has no notice for a disabled lock', async () => {
    await expirePremium({ isLockEnabled: false });
    expect(screen.queryByText(SUSPENDED_NOTICE)).toBeNull();
  });
});
