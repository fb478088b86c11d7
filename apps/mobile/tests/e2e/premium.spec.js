import { listCompletedCounts, DAY_MS, expect, START_INSTANT, test } from './support/fixtures';
import {
  configureStore,
  controlStore,
  getTrialButton,
  openPaywall,
  startTrial,
} from './support/premium';

const TRIAL_CAPTION = 'Free trial until March 12, 2027';
const FREE_CAPTION = 'Groups, App Lock and a second freeze';
const AFTER_TRIAL = START_INSTANT + 7 * DAY_MS + 3_600_000;

async function signInNewUser(phone, server, fields) {
  const user = await server.createUser(fields);
  await phone.signIn(user);
  return user;
}

async function checkIsPremium(server, user) {
  return (await server.requestAs(user, 'GET', '/account')).isPremium;
}

async function reinstallApp(phone) {
  const reloaded = phone.page.waitForEvent('load');
  await phone.page.evaluate(() => void globalThis.saharDev.reinstall());
  await reloaded;
  await phone.getButton('Sign in with email').waitFor();
}

const getFreezeChip = (phone, label) => phone.page.getByLabel(label).filter({ visible: true });

test('a trial unlocks Premium at once, and Settings shows its plan and end', async ({
  phone,
  server,
}) => {
  await signInNewUser(phone, server);
  await startTrial(phone);
  await expect(phone.getText('Premium · Yearly')).toBeVisible();
  await expect(phone.getText(TRIAL_CAPTION)).toBeVisible();
});

test('acceptance check 12: Restore after a reinstall makes Premium active', async ({
  phone,
  server,
}) => {
  const user = await signInNewUser(phone, server);
  await startTrial(phone);
  await reinstallApp(phone);
  await phone.signIn(user);
  await openPaywall(phone);
  await phone.getButton('Restore').click();
  await expect(phone.getText('Your subscription is restored.')).toBeVisible();
  await expect(phone.getText(TRIAL_CAPTION)).toBeVisible();
});

test('Restore moves the subscription to the signed-in account', async ({ phone, server }) => {
  const firstUser = await signInNewUser(phone, server);
  await startTrial(phone);
  await reinstallApp(phone);
  await signInNewUser(phone, server);
  await openPaywall(phone);
  await phone.getButton('Restore').click();
  await expect(phone.getText(TRIAL_CAPTION)).toBeVisible();
  expect(await checkIsPremium(server, firstUser)).toBe(false);
});

test('signing in to another account leaves the subscription with its holder', async ({
  phone,
  server,
}) => {
  const firstUser = await signInNewUser(phone, server);
  await startTrial(phone);
  await reinstallApp(phone);
  const answered = phone.page.waitForResponse(
    (response) =>
      response.url().endsWith('/billing/receipts') && response.request().method() === 'POST',
  );
  const secondUser = await signInNewUser(phone, server);
  await answered;
  expect(await checkIsPremium(server, firstUser)).toBe(true);
  expect(await checkIsPremium(server, secondUser)).toBe(false);
});

test('Restore without a subscription says so', async ({ phone, server }) => {
  await signInNewUser(phone, server);
  await openPaywall(phone);
  await phone.getButton('Restore').click();
  await expect(phone.getText('no active subscription to restore')).toBeVisible();
});

test('a purchase made while the API is down takes effect once it is back', async ({
  phone,
  server,
}) => {
  await signInNewUser(phone, server);
  await openPaywall(phone);
  const isApiUrl = (url) => url.origin === server.url && !url.pathname.startsWith('/dev/');
  await phone.page.route(isApiUrl, (route) => route.abort());
  await getTrialButton(phone).click();
  await expect(phone.getText('Your purchase is safe.')).toBeVisible();
  await phone.page.unrouteAll();
  await expect(phone.getText(TRIAL_CAPTION)).toBeVisible();
});

test('a pending purchase takes effect when it is approved', async ({ phone, server }) => {
  await signInNewUser(phone, server);
  await configureStore(phone, { behavior: 'pending' });
  await openPaywall(phone);
  await getTrialButton(phone).click();
  await expect(phone.getText('Waiting for approval')).toBeVisible();
  await controlStore(phone, 'approvePending');
  await expect(phone.getText(TRIAL_CAPTION)).toBeVisible();
});

test('the trial is offered once per store account', async ({ phone, server }) => {
  await signInNewUser(phone, server);
  await startTrial(phone);
  await controlStore(phone, 'expireNow');
  await reinstallApp(phone);
  await signInNewUser(phone, server);
  await openPaywall(phone);
  await expect(phone.getText('has used its free trial')).toBeVisible();
  await expect(getTrialButton(phone)).toBeHidden();
});

test('a renewal is picked up on foreground', async ({ phone, server }) => {
  await signInNewUser(phone, server);
  await startTrial(phone);
  await phone.setClocks(AFTER_TRIAL);
  await expect(phone.getText('Active until March 12, 2028')).toBeVisible();
});

test('a cancelled subscription lasts to the end of its period', async ({ phone, server }) => {
  await signInNewUser(phone, server);
  await startTrial(phone);
  await controlStore(phone, 'cancelRenewal');
  await phone.setClocks(START_INSTANT + 6 * DAY_MS);
  await expect(phone.getText(TRIAL_CAPTION)).toBeVisible();
  await phone.setClocks(AFTER_TRIAL);
  await expect(phone.getText(FREE_CAPTION)).toBeVisible();
});

test('Premium expires while the phone is offline', async ({ phone, server }) => {
  await signInNewUser(phone, server);
  await startTrial(phone);
  await phone.setOffline(true);
  await phone.setPhoneClock(AFTER_TRIAL);
  await expect(phone.getText(FREE_CAPTION)).toBeVisible();
});

test.describe('after Premium has expired', () => {
  test.beforeEach(async ({ phone, server }) => {
    const user = await signInNewUser(phone, server);
    await startTrial(phone);
    await server.requestAs(user, 'POST', '/groups', { name: 'Family' });
    await controlStore(phone, 'expireNow');
    await expect(phone.getText(FREE_CAPTION)).toBeVisible();
    await phone.openTab('groups');
  });

  test('the user keeps their group', async ({ phone }) => {
    await expect(phone.getText('Family')).toBeVisible();
  });

  test('creating a group opens the Paywall', async ({ phone }) => {
    await phone.getText('Family').waitFor();
    await phone.getButton('Create group').click();
    await expect(phone.getButton('Restore')).toBeVisible();
  });

  test('closing the Paywall drops the action that opened it', async ({ phone }) => {
    await phone.getText('Family').waitFor();
    await phone.getButton('Create group').click();
    await phone.getButton('Close').click();
    await phone.openTab('settings');
    await controlStore(phone, 'renew');
    await expect(phone.getText('Premium · Yearly')).toBeVisible();
    await phone.openTab('groups');
    await expect(phone.getText('Family')).toBeVisible();
    await expect(phone.page.getByRole('textbox')).toBeHidden();
  });
});

test.describe('one tap before the 14th consecutive completed day', () => {
  const counts = listCompletedCounts(14).with(13, listCompletedCounts(14)[13] - 1);

  test('a free user stays at one freeze', async ({ phone, server }) => {
    await signInNewUser(phone, server, { counts });
    await phone.tap();
    await expect(getFreezeChip(phone, 'Streak: 14 days')).toBeVisible();
    await expect(getFreezeChip(phone, '1 freeze')).toBeVisible();
  });

  test('a Premium user earns a second freeze', async ({ phone, server }) => {
    await signInNewUser(phone, server, { counts });
    await startTrial(phone);
    await phone.openTab('home');
    await phone.tap();
    await expect(getFreezeChip(phone, '2 freezes')).toBeVisible();
  });

  for (const isOffline of [false, true]) {
    test(`expiry caps freezes at one, ${isOffline ? 'offline' : 'online'}`, async ({
      phone,
      server,
    }) => {
      const user = await server.createUser({ counts });
      const expiresAt = START_INSTANT + 3_600_000;
      const order = { storeAccount: user.email, planId: 'monthly', expiresAt: new Date(expiresAt) };
      const { receipt } = (await server.http.post('/dev/receipts', order)).data;
      await server.requestAs(user, 'POST', '/billing/receipts', { receipt });
      await phone.signIn(user);
      await phone.tap();
      await expect(getFreezeChip(phone, '2 freezes')).toBeVisible();
      await phone.setOffline(isOffline);
      await phone.setClocks(expiresAt);
      await expect(getFreezeChip(phone, '1 freeze')).toBeVisible();
    });
  }
});
