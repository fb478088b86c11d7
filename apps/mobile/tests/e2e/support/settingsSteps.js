/** Returns a Settings row by the start of its name, which also holds its caption. */
export function getRow(phone, title) {
  return phone.page.getByRole('button', { name: title }).filter({ visible: true });
}

export async function openSettingsRow(phone, title) {
  await phone.openTab('settings');
  await getRow(phone, title).click();
}

export function getSheetButton(phone, name) {
  return phone.page.getByRole('dialog').getByRole('button', { name, exact: true });
}

export async function pickTime(phone, time) {
  await phone.page.locator('input[type=time]').fill(time);
  await getSheetButton(phone, phone.t('common.done')).click();
}

export async function chooseTimeZone(phone, city) {
  await openSettingsRow(phone, phone.t('timeZone.title'));
  await phone.getField(phone.t('timeZone.search')).fill(city);
  await phone.page.getByRole('radio').first().click();
}

export async function signOut(phone, confirmLabel = phone.t('common.signOut')) {
  await openSettingsRow(phone, phone.t('common.signOut'));
  await getSheetButton(phone, confirmLabel).click();
  await phone.getButton(phone.t('welcome.signIn')).waitFor();
}

/** Sets the stand-in's `permission` or `promptAnswer`, and returns to the app. */
export function configureNotifications(phone, changes) {
  return phone.page.evaluate(async (value) => {
    await globalThis.saharDev.services.notifications.configure(value);
    globalThis.saharDev.simulator.returnToForeground();
  }, changes);
}

/** Returns the stand-in's `pending` and `delivered` notifications. */
export function getNotifications(phone) {
  return phone.page.evaluate(() => globalThis.saharDev.services.notifications.getState());
}

export function saveReminders(server, user, times) {
  const reminders = times.map((time) => ({ time, enabled: true }));
  return server.requestAs(user, 'PUT', '/reminders', { reminders, skipIfDone: true });
}
