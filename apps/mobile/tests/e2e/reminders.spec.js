import { createEmail, expect, test } from './support/fixtures';
import {
  chooseTimeZone,
  configureNotifications,
  getNotifications,
  openSettingsRow,
  pickTime,
  saveReminders,
  signOut,
} from './support/settingsSteps';

const TONIGHT = '2027-03-05T20:00';
const TOMORROW_NIGHT = '2027-03-06T20:00';

const parseMinute = (minute) => Date.parse(`${minute}:00Z`);
const getMinutes = (notifications) =>
  notifications.map(({ firesAt }) => new Date(firesAt).toISOString().slice(0, 16));
const getPendingMinutes = async (phone) => getMinutes((await getNotifications(phone)).pending);
const getServerReminders = async (server, user) =>
  (await server.requestAs(user, 'GET', '/reminders')).reminders;

async function expectNextMinute(phone, minute) {
  await expect.poll(async () => (await getPendingMinutes(phone))[0]).toBe(minute);
}

/** Moves the phone's clock without telling the app, and returns what the system delivered. */
async function getMinutesDeliveredBy(phone, minute) {
  const delivered = await phone.page.evaluate(async (now) => {
    const { simulator, services } = globalThis.saharDev;
    simulator.settings.update({ clockOffsetMs: now - Date.now() });
    return (await services.notifications.getState()).delivered;
  }, parseMinute(minute));
  return getMinutes(delivered);
}

async function signInWithReminders(phone, server, { times = ['20:00'], ...userFields } = {}) {
  const user = await server.createUser(userFields);
  await saveReminders(server, user, times);
  await configureNotifications(phone, { permission: 'granted' });
  await phone.signIn(user);
  await expect.poll(() => getPendingMinutes(phone)).not.toEqual([]);
  return user;
}

async function completeOnboarding(phone, email) {
  await phone.page.evaluate((value) => globalThis.saharDev.signIn(value), email);
  await phone.getField('Your name').fill('Amina');
  await phone.getText('Daily reminder').click();
  await pickTime(phone, '21:15');
  await phone.getButton('Continue').click();
  await phone.getButton('Allow notifications').click();
  await phone.counter.waitFor();
}

test('acceptance check 10: completing at 19:00 skips the 20:00 reminder', async ({
  phone,
  server,
}) => {
  await signInWithReminders(phone, server, { counts: [24] });
  await phone.setClocks(parseMinute('2027-03-05T19:00'));
  await phone.tap();
  await expectNextMinute(phone, TOMORROW_NIGHT);
  expect(await getMinutesDeliveredBy(phone, '2027-03-05T20:01')).toEqual([]);
});

test('at 20 of 25 the reminder fires', async ({ phone, server }) => {
  await signInWithReminders(phone, server, { counts: [19] });
  await phone.tap();
  expect(await getMinutesDeliveredBy(phone, '2027-03-05T20:01')).toEqual([TONIGHT]);
});

test('after a completion, tomorrow’s fires without the app being opened', async ({
  phone,
  server,
}) => {
  await signInWithReminders(phone, server, { counts: [24] });
  await phone.tap();
  await expectNextMinute(phone, TOMORROW_NIGHT);
  expect(await getMinutesDeliveredBy(phone, '2027-03-06T20:01')).toEqual([TOMORROW_NIGHT]);
});

test('undo below the goal restores today’s reminder', async ({ phone, server }) => {
  await signInWithReminders(phone, server, { counts: [24] });
  await phone.tap();
  await expectNextMinute(phone, TOMORROW_NIGHT);
  await phone.getButton('Undo').click();
  await expectNextMinute(phone, TONIGHT);
});

test('turning off "Skip if already done" restores today’s reminder', async ({ phone, server }) => {
  await signInWithReminders(phone, server, { counts: [25] });
  await openSettingsRow(phone, 'Reminders');
  await phone.page.getByRole('switch', { name: 'Skip if already done' }).click();
  await expect(phone.getText(/Next reminder: today at 8:00\sPM/)).toBeVisible();
});

test('a zone change reschedules from tomorrow', async ({ phone, server }) => {
  await signInWithReminders(phone, server, { timeZone: 'Europe/London' });
  await chooseTimeZone(phone, 'los angeles');
  await expect
    .poll(async () => (await getPendingMinutes(phone)).slice(0, 2))
    .toEqual([TONIGHT, '2027-03-07T04:00']);
});

test('three reminders leave 60 notifications pending', async ({ phone, server }) => {
  await signInWithReminders(phone, server, { times: ['05:45', '13:30', '20:00'] });
  expect(await getPendingMinutes(phone)).toHaveLength(60);
});

test('sign-out cancels every notification', async ({ phone, server }) => {
  await signInWithReminders(phone, server);
  await signOut(phone);
  await expect.poll(() => getPendingMinutes(phone)).toEqual([]);
});

test('a language change rewrites the pending notifications', async ({ phone, server }) => {
  await signInWithReminders(phone, server);
  await openSettingsRow(phone, 'Language');
  await phone.page.getByRole('radio', { name: 'العربية' }).click();
  await expect
    .poll(async () => (await getNotifications(phone)).pending.map(({ title }) => title))
    .toEqual(Array(60).fill('لحظة للاستغفار'));
});

test('onboarding’s time is the first scheduled reminder', async ({ phone }) => {
  await completeOnboarding(phone, createEmail());
  await expectNextMinute(phone, '2027-03-05T21:15');
});

test('onboarding’s time reaches the account after a refused permission', async ({
  phone,
  server,
}) => {
  const email = createEmail();
  await configureNotifications(phone, { promptAnswer: 'denied' });
  await completeOnboarding(phone, email);
  await expect
    .poll(() => getServerReminders(server, { email }))
    .toEqual([{ time: '21:15', enabled: true }]);
});

test('an offline edit survives a relaunch and uploads on reconnect', async ({ phone, server }) => {
  const user = await signInWithReminders(phone, server);
  await phone.setOffline(true);
  await openSettingsRow(phone, 'Reminders');
  await phone.getButton('Add a reminder').click();
  await pickTime(phone, '13:00');
  await expectNextMinute(phone, '2027-03-05T13:00');
  await phone.relaunch();
  await phone.counter.waitFor();
  await phone.setOffline(false);
  await expect
    .poll(async () => (await getServerReminders(server, user)).map(({ time }) => time))
    .toEqual(['13:00', '20:00']);
});

test('allowing notifications in the system’s settings schedules on return', async ({
  phone,
  server,
}) => {
  await signInWithReminders(phone, server);
  await configureNotifications(phone, { permission: 'denied' });
  await expect.poll(() => getPendingMinutes(phone)).toEqual([]);
  await configureNotifications(phone, { permission: 'granted' });
  await expectNextMinute(phone, TONIGHT);
});

test('tapping a notification opens Home', async ({ phone, server }) => {
  await signInWithReminders(phone, server);
  await openSettingsRow(phone, 'Reminders');
  await phone.page.evaluate(() => globalThis.saharDev.services.notifications.simulateTap());
  await expect(phone.page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
});
