import { createEmail } from '../e2e/support/fixtures';
import { defineScenes } from './defineScenes';

defineScenes('sign-in and onboarding', async ({ phone, server, capture }) => {
  const { t } = phone;
  const email = createEmail();
  await capture('welcome');

  await phone.getButton(t('welcome.signIn')).click();
  await capture('email');
  await phone.getField(t('signIn.emailLabel')).fill(email);
  await phone.setOffline(true);
  await phone.getButton(t('signIn.sendCode')).click();
  await phone.getText(t('errors.network')).waitFor();
  await capture('email-offline');

  await phone.setOffline(false);
  await phone.getButton(t('common.retry')).click();
  await phone.getField(t('signIn.codeLabel')).waitFor();
  await capture('code');
  const code = await server.getSignInCode(email);
  await phone.getField(t('signIn.codeLabel')).fill(code === '123456' ? '654321' : '123456');
  await phone.getText(t('errors.invalid_code')).waitFor();
  await capture('code-wrong');

  await phone.getField(t('signIn.codeLabel')).fill(code);
  await phone.getButton(t('common.continue')).click();
  await capture('onboarding-blank-name');
  await phone.getField(t('onboarding.nameLabel')).fill('Amina');
  await phone.getText(t('timeZone.title')).click();
  await phone.getField(t('timeZone.search')).fill('united');
  await capture('time-zone');
  await phone.page.getByRole('radio').nth(1).click();
  await capture('onboarding');
  await phone.getButton(t('common.continue')).click();
  await capture('onboarding-notifications');

  await phone.getButton(t('onboarding.allowNotifications')).click();
  await phone.counter.waitFor();
  await capture('home-day-1');
});
