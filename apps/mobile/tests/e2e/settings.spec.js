import { expect, test } from './support/fixtures';
import { getRow, getSheetButton, openSettingsRow, signOut } from './support/settingsSteps';

const getAccount = (server, user) => server.requestAs(user, 'GET', '/account');

async function deleteAccount(phone) {
  await openSettingsRow(phone, 'Delete account');
  await phone.getButton('Delete my account').click();
  await phone.getButton('Sign in with email').waitFor();
}

/** Leaves 7 unsent taps of a new user on the phone, signed out and online. Returns that user. */
async function signOutWithUnsentTaps(phone, server) {
  const owner = await server.createUser();
  await phone.signIn(owner);
  await phone.setOffline(true);
  await phone.tap(7);
  await signOut(phone, 'Sign out anyway');
  await phone.setOffline(false);
  return owner;
}

test('a new name reaches the account', async ({ phone, server }) => {
  const user = await server.createUser();
  await phone.signIn(user);
  await openSettingsRow(phone, 'Amina');
  await phone.getField('Your name').fill('  آمنة بنت وهب ');
  await phone.getButton('Save').click();
  await expect(getRow(phone, 'آمنة بنت وهب')).toBeVisible();
  expect((await getAccount(server, user)).displayName).toBe('آمنة بنت وهب');
});

test('the profile shows from the cache after an offline relaunch', async ({ phone, server }) => {
  const user = await server.createUser();
  await phone.signIn(user);
  await phone.page.waitForFunction(
    (email) => Object.values(globalThis.localStorage).some((value) => value.includes(email)),
    user.email,
  );
  await phone.setOffline(true);
  await phone.relaunch();
  await phone.openTab('settings');
  await expect(phone.getText(user.email)).toBeVisible();
});

test('a language chosen offline reaches the account on reconnect', async ({ phone, server }) => {
  const user = await server.createUser();
  await phone.signIn(user);
  await phone.setOffline(true);
  await openSettingsRow(phone, 'Language');
  await phone.page.getByRole('radio', { name: 'العربية' }).click();
  await phone.getText('المظهر').waitFor();
  await phone.setOffline(false);
  await expect.poll(async () => (await getAccount(server, user)).language).toBe('ar');
});

test('sign-out uploads the pending taps first', async ({ phone, server }) => {
  const user = await server.createUser();
  await phone.signIn(user);
  await phone.tap(3);
  await signOut(phone);
  expect(await server.getTodayCount(user)).toBe(3);
});

test('another account neither shows nor uploads unsent taps', async ({ phone, server }) => {
  const owner = await signOutWithUnsentTaps(phone, server);
  const otherUser = await server.createUser({ displayName: 'Bilal' });
  await phone.signIn(otherUser);
  await phone.tap();
  await expect(phone.count).toHaveText('1');
  await signOut(phone);
  const counts = [await server.getTodayCount(otherUser), await server.getTodayCount(owner)];
  expect(counts).toEqual([1, 0]);
});

test('unsent taps upload when their owner returns', async ({ phone, server }) => {
  const owner = await signOutWithUnsentTaps(phone, server);
  await phone.signIn(await server.createUser({ displayName: 'Bilal' }));
  await signOut(phone);
  await phone.signIn(owner);
  await expect.poll(() => server.getTodayCount(owner)).toBe(7);
});

test('deletion leaves no record of the user on the phone', async ({ phone, server }) => {
  const user = await server.createUser();
  await phone.signIn(user);
  await phone.tap(3);
  await deleteAccount(phone);
  const readStorage = () => phone.page.evaluate(() => JSON.stringify(globalThis.localStorage));
  await expect.poll(readStorage).not.toContain(user.id);
});

test('deletion returns the other devices to Welcome', async ({ phone, openPhone, server }) => {
  const user = await server.createUser();
  const otherPhone = await openPhone();
  await phone.signIn(user);
  await otherPhone.signIn(user);
  await deleteAccount(phone);
  await expect(otherPhone.getButton('Sign in with email')).toBeVisible();
});

test('cancelling the deletion keeps the account', async ({ phone, server }) => {
  const user = await server.createUser();
  await phone.signIn(user);
  await openSettingsRow(phone, 'Delete account');
  await getSheetButton(phone, 'Cancel').click();
  expect((await getAccount(server, user)).id).toBe(user.id);
});
