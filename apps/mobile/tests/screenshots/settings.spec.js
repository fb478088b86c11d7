import {
  chooseTimeZone,
  configureNotifications,
  getRow,
  getSheetButton,
  openSettingsRow,
  pickTime,
} from '../e2e/support/settingsSteps';
import { defineScenes } from './defineScenes';

const LONGEST_NAME = 'Abdurrahman ibn Abdullah Yusuf';
const LONGEST_NAMES = {
  arabic: 'عبد الرحمن بن عبد الله الهاشمي',
  emoji: '🌙'.repeat(30),
  unbroken: 'W'.repeat(30),
};

defineScenes('Settings', async ({ phone, server, capture }) => {
  const { t } = phone;
  const closeSheet = () => getSheetButton(phone, t('common.close')).click();
  const user = await server.createUser({ displayName: LONGEST_NAME, timeZone: 'Europe/London' });
  await phone.signIn(user);
  await phone.getText(t('settings.timeZone.accept')).waitFor();
  await capture('home-time-zone-offer');

  await openSettingsRow(phone, LONGEST_NAME);
  await phone.getField(t('onboarding.nameLabel')).fill('');
  await phone.getButton(t('common.save')).click();
  await capture('settings-name-error');
  await closeSheet();
  await capture('settings-name-discard');
  await phone.getButton(t('settings.profile.discard')).click();
  await capture('settings');

  await chooseTimeZone(phone, 'los angeles');
  await capture('settings-time-zone-pending');
  await getRow(phone, t('settings.language.title')).click();
  await capture('settings-language');
  await closeSheet();
  await getRow(phone, t('settings.deletion.row')).click();
  await capture('settings-delete');
  await closeSheet();
  await capture('settings-end');
  await getRow(phone, t('common.signOut')).click();
  await capture('settings-sign-out');
  await closeSheet();

  await phone.setOffline(true);
  await phone.openTab('home');
  await phone.tap();
  await openSettingsRow(phone, t('common.signOut'));
  await capture('settings-sign-out-unsent');
  await closeSheet();
  await phone.getText(t('settings.offline')).scrollIntoViewIfNeeded();
  await capture('settings-offline');
});

defineScenes('Settings with the longest names', async ({ phone, server, capture }) => {
  const user = await server.createUser();
  await phone.signIn(user);
  await phone.openTab('settings');
  for (const [script, displayName] of Object.entries(LONGEST_NAMES)) {
    await server.requestAs(user, 'PATCH', '/account', { displayName });
    await phone.getText(displayName).waitFor();
    await capture(`settings-name-${script}`);
  }
});

defineScenes('Reminders', async ({ phone, server, capture }) => {
  const { t } = phone;
  async function addReminder(time) {
    await phone.getButton(t('reminders.add')).click();
    await pickTime(phone, time);
  }

  await phone.page.route('**/reminders', (route) => route.abort());
  await phone.signIn(await server.createUser());
  await openSettingsRow(phone, t('reminders.title'));
  await phone.getButton(t('common.retry')).waitFor();
  await capture('reminders-unavailable');
  await phone.page.unroute('**/reminders');
  await configureNotifications(phone, { promptAnswer: 'denied' });
  await phone.getText(t('reminders.empty')).waitFor();
  await capture('reminders-empty');

  await addReminder('20:00');
  await phone.getButton(t('common.openSettings')).waitFor();
  await capture('reminders-denied');
  await configureNotifications(phone, { permission: 'undetermined' });
  await capture('reminders-undetermined');
  await configureNotifications(phone, { permission: 'granted' });

  await addReminder('05:45');
  await addReminder('12:30');
  await phone.page.getByRole('switch', { name: /12:30|١٢:٣٠/ }).click();
  await capture('reminders');

  await phone.setOffline(true);
  await phone.page.getByRole('switch', { name: t('reminders.skip.title') }).click();
  await phone.getButton(t('reminders.edit')).click();
  await capture('reminders-editing-offline');
});
