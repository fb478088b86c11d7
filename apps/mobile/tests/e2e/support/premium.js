import { expect } from './fixtures';

/** Calls one of the fake store's controls, such as 'expireNow'. */
export function controlStore(phone, name) {
  return phone.page.evaluate((value) => globalThis.saharDev.store[value](), name);
}

/** @param {{behavior?: string, delayMs?: number}} changes */
export function configureStore(phone, changes) {
  return phone.page.evaluate((value) => globalThis.saharDev.store.state.update(value), changes);
}

/** Calls one of the App Lock stand-in's controls, such as 'revokePermissions'. */
export function controlLock(phone, name, argument) {
  return phone.page.evaluate(
    ([key, value]) => globalThis.saharDev.fakeLock[key](value),
    [name, argument],
  );
}

export const getSystemScreen = (phone) => phone.page.getByTestId('system-screen');

export function pressSystemButton(phone, name) {
  return getSystemScreen(phone).getByRole('button', { name, exact: true }).click();
}

export function pickSystemApp(phone, name) {
  return getSystemScreen(phone).getByRole('checkbox', { name }).click();
}

export function getTrialButton(phone) {
  return phone.page.getByRole('button', { name: /free trial$|^جرّبه/ });
}

export async function openPaywall(phone) {
  await phone.openTab('settings');
  await phone.getText(/^(Sahar Premium|Premium ·|سَحَر المميّز)/).click();
}

/** Starts the yearly plan's trial from Settings, where the phone then is. */
export async function startTrial(phone) {
  await openPaywall(phone);
  await getTrialButton(phone).click();
  await expect(phone.getText(phone.t('premium.unlocked'))).toBeVisible();
}

export async function openAppLock(phone) {
  await phone.openTab('settings');
  await phone.getText(new RegExp(`^${phone.t('appLock.title')}$`)).click();
}

export function getLockSwitch(phone) {
  return phone.page.getByRole('switch', { name: phone.t('appLock.switchTitle') });
}
