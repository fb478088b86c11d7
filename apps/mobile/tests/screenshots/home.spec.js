import { createCompletedCounts, DAY_MS, START_INSTANT } from '../e2e/support/fixtures';
import { defineScenes } from './defineScenes';

defineScenes('Home', async ({ phone, server, capture }) => {
  const counts = [...createCompletedCounts(22), 63].with(18, 12);
  await phone.signIn(await server.createUser({ counts }));
  await phone.tap();
  await capture('home');

  await phone.setOffline(true);
  await phone.tap(35);
  await capture('home-offline');
  await phone.setOffline(false);
  await phone.tap();
  await capture('home-completed');

  await phone.setPreferences({ phraseId: 'alHayyulQayyum' });
  await capture('home-longest-phrase');
  await phone.setPreferences({ phraseId: 'astaghfirullah' });

  await phone.setPhoneClock(START_INSTANT + DAY_MS);
  await phone.tap();
  await phone.getText(phone.t('home.problems.clock')).waitFor();
  await capture('home-wrong-clock');
});

defineScenes('Home without a journey', async ({ phone, server, capture }) => {
  const user = await server.createUser();
  await phone.setOffline(true);
  await phone.page.evaluate((email) => globalThis.saharDev.signIn(email), user.email);
  await phone.getButton(phone.t('common.retry')).waitFor();
  await capture('home-unavailable');
});
