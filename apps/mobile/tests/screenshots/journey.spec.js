import { listCompletedCounts } from '../e2e/support/fixtures';
import { defineScenes } from './defineScenes';

/** Returns completed counts that vary above their goals, as a real history does. */
const createVariedCounts = (dayCount) =>
  listCompletedCounts(dayCount).map((count, index) => count + ((index * 7) % 5) * 4);

async function openJourney({ phone, server }, counts) {
  await phone.signIn(await server.createUser({ counts }));
  await phone.openTab('journey');
  await phone.page.getByTestId('day-cell').first().waitFor();
}

defineScenes('Journey', async ({ phone, server, capture }) => {
  await openJourney({ phone, server }, [...createVariedCounts(22), 64].with(18, 12));
  await capture('journey');

  await phone.page.getByTestId('day-cell').nth(17).click();
  await capture('journey-day-completed');
  await phone.getButton(phone.t('journey.detail.nextDay')).click();
  await capture('journey-day-frozen');
  await phone.getButton(phone.t('common.close')).click();
  await phone.page.getByTestId('day-cell').last().click();
  await capture('journey-day-upcoming');
});

defineScenes('Journey on day 1', async ({ phone, server, capture }) => {
  await openJourney({ phone, server }, [0]);
  await capture('journey-first-day');
});

defineScenes('Journey after ten years', async ({ phone, server, capture }) => {
  const counts = [...createVariedCounts(3649), 90].with(3640, 0).with(3641, 120);
  await phone.signIn(await server.createUser({ counts }));
  await capture('home-ten-years');
  await phone.openTab('journey');
  await capture('journey-ten-years');

  await phone.page.getByTestId('period').click();
  await capture('journey-periods');
  await phone.page.getByRole('radio').nth(1).click();
  await capture('journey-earlier-period');

  await phone.setOffline(true);
  await phone.page.evaluate(() => {
    const chunkKey = Object.keys(localStorage).find((key) => key.endsWith(':history:0'));
    localStorage.removeItem(chunkKey);
  });
  await phone.relaunch();
  await phone.openTab('journey');
  await phone.getText(phone.t('journey.historyFailed')).waitFor();
  await capture('journey-history-failed');
});
