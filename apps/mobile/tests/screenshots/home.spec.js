import { listCompletedCounts, DAY_MS, START_INSTANT } from '../e2e/support/fixtures';
import { defineScenes } from './defineScenes';

defineScenes('Home', async ({ phone, server, capture }) => {
  const counts = [...listCompletedCounts(22), 63].with(18, 12);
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

defineScenes('Home sheets and Focus', async ({ phone, server, capture }) => {
  await phone.signIn(await server.createUser({ counts: [...listCompletedCounts(4), 12] }));
  await phone.page.getByTestId('streak-chip').click();
  await capture('home-streak');
  await phone.getButton(phone.t('common.close')).click();

  await phone.getButton(phone.t('addCount.title')).click();
  await capture('home-add-count');
  await phone.getField(phone.t('addCount.label')).fill('1.5');
  await phone.getButton(phone.t('addCount.submit')).click();
  await capture('home-add-count-error');
  await phone.getButton(phone.t('common.close')).click();

  await phone.getButton(phone.t('focus.open')).click();
  await capture('focus');
  await phone.setPreferences({ phraseId: 'alHayyulQayyum' });
  await phone.tap(30);
  await capture('focus-completed');
});

defineScenes('Home moments', async ({ phone, server, capture }) => {
  await phone.signIn(await server.createUser({ counts: [...listCompletedCounts(6), 44] }));
  await phone.tap();
  await capture('home-freeze-earned');

  const moments = [
    { dayCount: 2, name: 'freezeUsed', scene: 'home-freeze-used' },
    { dayCount: 8, name: 'welcomeBack', scene: 'home-welcome-back' },
  ];
  for (const { dayCount, name, scene } of moments) {
    await phone.setClocks(START_INSTANT + dayCount * DAY_MS);
    await phone.getText(phone.t(`moments.${name}.title`)).waitFor();
    await capture(scene);
  }
  await phone.getButton(phone.t('common.dismiss')).click();
  await capture('home-new-phase');
});

defineScenes('Home with a notice that has an action', async ({ phone, server, capture }) => {
  await phone.signIn(await server.createUser({ timeZone: 'Asia/Karachi' }));
  await phone.page.getByTestId('notice').waitFor();
  await capture('home-notice-action');
});

defineScenes('Home on day 66', async ({ phone, server, capture }) => {
  await phone.signIn(await server.createUser({ counts: listCompletedCounts(66) }));
  await capture('home-day-66');
});

defineScenes('Crash recovery', async ({ phone, server, capture }) => {
  await phone.signIn(await server.createUser());
  await phone.page.evaluate(() => {
    // Home formats the count on each tap, so its next render throws.
    Object.defineProperty(Intl.NumberFormat.prototype, 'format', { value: undefined });
  });
  await phone.tap();
  await phone.getText(phone.t('states.crashed.title')).waitFor();
  await capture('crash-recovery');
});

defineScenes('Practice settings', async ({ phone, server, capture }) => {
  await phone.signIn(await server.createUser());
  await phone.openTab('settings');
  await phone.getText(phone.t('practice.phrase.title')).click();
  await capture('practice-phrase');
  await phone.getButton(phone.t('common.close')).click();
  await phone.getText(phone.t('practice.milestone.title')).click();
  await capture('practice-milestone');
});
