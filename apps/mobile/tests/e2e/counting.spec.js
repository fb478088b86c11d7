import { listCompletedCounts, DAY_MS, expect, START_INSTANT, test } from './support/fixtures';

const MIDNIGHT = Date.parse('2027-03-06T00:00:00Z');

test('acceptance check 1: the goal is 25 on day 1, 135 on day 33 and 250 on day 66', async ({
  phone,
  server,
}) => {
  await phone.signIn(await server.createUser());
  await expect(phone.counter).toHaveAccessibleName('0 of 25');
  await phone.setPhoneClock(START_INSTANT + 65 * DAY_MS);
  await expect(phone.counter).toHaveAccessibleName('0 of 250');
  await phone.setPhoneClock(START_INSTANT + 32 * DAY_MS);
  await expect(phone.counter).toHaveAccessibleName('0 of 135');
});

test('acceptance check 2: tap 25 of 25 completes the day', async ({ phone, server }) => {
  const user = await server.createUser({ counts: [24] });
  await phone.signIn(user);
  await phone.tap();
  await expect(phone.getText('Goal of 25 complete')).toBeVisible();
  await expect(phone.getLabelled('Streak: 1 day')).toBeVisible();
  expect(await phone.getHaptics()).toEqual(['goal']);
  await expect
    .poll(() => server.getJourney(user))
    .toMatchObject({ currentStreak: 1, days: [{ status: 'completed' }] });
});

test('acceptance check 3: 40 offline taps reach the server within 15 s', async ({
  phone,
  server,
}) => {
  const user = await server.createUser();
  await phone.signIn(user);
  await phone.page.context().setOffline(true);
  await phone.tap(40);
  await expect(phone.getText('Saved on this phone')).toBeVisible();
  await phone.page.context().setOffline(false);
  await expect.poll(() => server.getTodayCount(user), { timeout: 15_000 }).toBe(40);
});

test('acceptance check 4: a freeze keeps a streak of 8', async ({ phone, server }) => {
  const user = await server.createUser({ counts: [...listCompletedCounts(8), 0] });
  await phone.signIn(user);
  await expect(phone.getLabelled('1 freeze')).toBeVisible();
  await phone.setClocks(MIDNIGHT);
  await expect(phone.getLabelled('Friday, March 5: Frozen')).toBeVisible();
  await expect(phone.getLabelled('Streak: 8 days')).toBeVisible();
  await expect(phone.getLabelled('0 freezes')).toBeVisible();
  expect(await server.getJourney(user)).toMatchObject({ currentStreak: 8, freezesHeld: 0 });
});

test('acceptance check 5: a missed day without a freeze ends a streak of 8', async ({
  phone,
  server,
}) => {
  // Day 8 uses the freeze that days 1 to 7 earned, and day 9 brings the streak to 8.
  const counts = [...listCompletedCounts(9).with(7, 0), 0];
  const user = await server.createUser({ counts });
  await phone.signIn(user);
  await expect(phone.getLabelled('Streak: 8 days')).toBeVisible();
  await phone.setClocks(MIDNIGHT);
  await expect(phone.getLabelled('Friday, March 5: Missed')).toBeVisible();
  await expect(phone.getLabelled('Streak: 0 days')).toBeVisible();
  expect((await server.getJourney(user)).currentStreak).toBe(0);
});

test('17 taps survive a kill, and Home opens with the server down', async ({ phone, server }) => {
  await phone.signIn(await server.createUser());
  await phone.page.route(`${server.url}/**`, (route) => route.abort());
  await phone.tap(17);
  await phone.relaunch();
  await expect(phone.count).toHaveText('17');
});

test('two phones that count 30 and 5 both show 35', async ({ phone, openPhone, server }) => {
  const user = await server.createUser();
  const otherPhone = await openPhone();
  await phone.signIn(user);
  await otherPhone.signIn(user);
  await phone.tap(30);
  await otherPhone.tap(5);
  await expect.poll(() => server.getTodayCount(user), { timeout: 20_000 }).toBe(35);
  await expect(phone.count).toHaveText('35');
  await expect(otherPhone.count).toHaveText('35');
});

test('a lost response is resent and counts once', async ({ phone, server }) => {
  const user = await server.createUser({ counts: [20] });
  await phone.signIn(user);
  const dropResponse = (route) => route.fetch().then(() => route.abort());
  await phone.page.route('**/taps/batch', dropResponse);
  await phone.tap(5);
  await expect(phone.getText('Saved on this phone')).toBeVisible();
  await phone.page.unrouteAll({ behavior: 'wait' });
  await expect(phone.getText('Alhamdulillah')).toBeVisible();
  await expect(phone.count).toHaveText('25');
  expect(await server.getTodayCount(user)).toBe(25);
});

test('a goal completed offline and uploaded three days later returns its freeze', async ({
  phone,
  server,
}) => {
  const user = await server.createUser({ counts: [...listCompletedCounts(7), 49] });
  await phone.signIn(user);
  await phone.setClocks(Date.parse('2027-03-05T23:00:00Z'));
  await phone.setOffline(true);
  await phone.tap();
  await phone.setClocks(START_INSTANT + 3 * DAY_MS);
  const getStatuses = async () =>
    (await server.getJourney(user)).days.slice(7).map((day) => day.status);
  expect(await getStatuses()).toEqual(['frozen', 'missed', 'missed', 'pending']);
  await phone.setOffline(false);
  await expect.poll(getStatuses).toEqual(['completed', 'frozen', 'missed', 'pending']);
});

test('Home rolls over at midnight while it is open', async ({ phone, server }) => {
  await phone.signIn(await server.createUser({ counts: [25] }));
  await phone.setClocks(MIDNIGHT - 2000);
  await expect(phone.getText('Day 2 of 66')).toBeVisible();
  await expect(phone.counter).toHaveAccessibleName('0 of 30');
});

test('a second thumb counts while the first is still down', async ({ phone, server }) => {
  await phone.signIn(await server.createUser());
  const devTools = await phone.page.context().newCDPSession(phone.page);
  const left = { id: 1, x: 120, y: 400 };
  const right = { id: 2, x: 270, y: 400 };
  const sendTouches = (type, touchPoints) =>
    devTools.send('Input.dispatchTouchEvent', { type, touchPoints });
  await sendTouches('touchStart', [left]);
  await sendTouches('touchStart', [left, right]);
  await sendTouches('touchEnd', [left]);
  await sendTouches('touchStart', [right, { ...left, id: 3 }]);
  await sendTouches('touchEnd', []);
  await expect(phone.count).toHaveText('3');
});

test('Undo below the goal returns the day to pending', async ({ phone, server }) => {
  const user = await server.createUser({ counts: [24] });
  await phone.signIn(user);
  await phone.tap();
  await expect.poll(() => server.getTodayCount(user)).toBe(25);
  await phone.getButton('Undo').click();
  await expect(phone.getLabelled('Streak: 0 days')).toBeVisible();
  await expect.poll(() => server.getTodayCount(user), { timeout: 20_000 }).toBe(24);
});
