import { listCompletedCounts, DAY_MS, expect, START_INSTANT, test } from './support/fixtures';
import {
  createFriend,
  getRow,
  listSharedItems,
  requestFriendship,
  signInAtTab,
  swipeRow,
} from './support/social';

/** Opens Circle as Amina, whose one friend is Bilal. */
async function openCircleWithFriend(phone, server) {
  const user = await server.createUser();
  const friend = await createFriend(server, user, { displayName: 'Bilal', counts: [25, 10] });
  await signInAtTab(phone, user, 'circle');
  await getRow(phone, 'Bilal').waitFor();
  return { user, friend };
}

async function submitFriendCode(phone, text) {
  await phone.getButton('Add friend').click();
  await phone.getField('Their friend code').fill(text);
  await phone.getButton('Send request').click();
}

test('acceptance check 6: A enters the code of B, B accepts, and each sees the progress of the other', async ({
  openPhone,
  server,
}) => {
  const amina = await server.createUser({ counts: [12] });
  const bilal = await server.createUser({
    displayName: 'Bilal',
    counts: [...listCompletedCounts(2), 7],
  });
  const [aminaPhone, bilalPhone] = [await openPhone(), await openPhone()];
  await signInAtTab(aminaPhone, amina, 'circle');
  await signInAtTab(bilalPhone, bilal, 'circle');

  await submitFriendCode(aminaPhone, ` ${bilal.friendCode.toLowerCase()} `);
  await bilalPhone.getButton('Accept Amina').click();

  await expect(getRow(aminaPhone, 'Bilal')).toContainText(/7 of 30.*2 days/);
  await expect(getRow(bilalPhone, 'Amina')).toContainText('12 of 25');
});

test('acceptance check 7: the first nudge delivers a push, and the second is refused', async ({
  openPhone,
  server,
}) => {
  const [aminaPhone, bilalPhone] = [await openPhone(), await openPhone()];
  const { friend } = await openCircleWithFriend(aminaPhone, server);
  const registration = bilalPhone.page.waitForResponse((response) =>
    response.url().endsWith('/push-token'),
  );
  await bilalPhone.signIn(friend);
  await registration;
  const listPushes = async () =>
    (await server.http.get('/dev/pushes', { params: { userId: friend.id } })).data.pushes;

  await aminaPhone.getButton('Nudge Bilal').click();
  await expect(bilalPhone.getText(/Amina.* sent you a gentle nudge/)).toBeVisible();
  await expect.poll(listPushes).toHaveLength(1);

  await aminaPhone.getButton('Nudged Bilal').click();
  await expect(aminaPhone.getText('Already nudged today.')).toBeVisible();
  expect(await listPushes()).toHaveLength(1);
});

test('the empty state shows the code of the user', async ({ phone, server }) => {
  const user = await server.createUser();
  await signInAtTab(phone, user, 'circle');
  await expect(phone.getText('Add your first friend')).toBeVisible();
  await expect(phone.getText(user.friendCode)).toBeVisible();
});

test('the shared text has the invite link', async ({ phone, server }) => {
  const { user } = await openCircleWithFriend(phone, server);
  await phone.getButton('Share link').click();
  const [{ message }] = await listSharedItems(phone);
  expect(message).toContain(`/invite/friend/${user.friendCode}`);
});

test('the QR code is shared as a PNG file', async ({ phone, server }) => {
  await openCircleWithFriend(phone, server);
  await phone.getButton('Show QR code').click();
  await phone.getButton('Share image').click();
  await expect
    .poll(() => listSharedItems(phone))
    .toMatchObject([{ mimeType: 'image/png', content: expect.stringMatching(/^iVBORw0KGgo/) }]);
});

test('a refused code shows its cause and stays in the field', async ({ phone, server }) => {
  const { user } = await openCircleWithFriend(phone, server);
  await submitFriendCode(phone, user.friendCode);
  await expect(phone.getText('That’s your own code')).toBeVisible();
  await expect(phone.getField('Their friend code')).toHaveValue(user.friendCode);
});

test('a request shows on the tab while Home is open', async ({ phone, server }) => {
  const user = await server.createUser();
  await phone.signIn(user);
  await requestFriendship(server, await server.createUser({ displayName: 'Safiya' }), user);
  await expect(phone.page.getByRole('tab', { name: 'Circle, 1 friend request' })).toBeVisible();
});

test('a declined request leaves the list', async ({ phone, server }) => {
  const user = await server.createUser();
  await requestFriendship(server, await server.createUser({ displayName: 'Safiya' }), user);
  await signInAtTab(phone, user, 'circle');
  await phone.getButton('Decline Safiya').click();
  await expect(phone.getText('Add your first friend')).toBeVisible();
});

test('a cancelled request is withdrawn from its recipient', async ({ phone, server }) => {
  const [user, recipient] = [
    await server.createUser(),
    await server.createUser({ displayName: 'Safiya' }),
  ];
  await requestFriendship(server, user, recipient);
  await signInAtTab(phone, user, 'circle');
  await phone.getButton('Cancel your request to Safiya').click();
  await phone.getText('Add your first friend').waitFor();
  expect((await server.requestAs(recipient, 'GET', '/circle')).incomingRequests).toEqual([]);
});

test('the count of a friend updates without a refresh', async ({ phone, server }) => {
  const { friend } = await openCircleWithFriend(phone, server);
  await server.addTaps(friend, 5);
  await expect(getRow(phone, 'Bilal')).toContainText('15 of 30');
});

test('the figures of a friend disappear when they stop sharing them', async ({ phone, server }) => {
  const { friend } = await openCircleWithFriend(phone, server);
  await server.requestAs(friend, 'PATCH', '/account', { sharing: 'doneOnly' });
  await expect(getRow(phone, 'Bilal')).toHaveAccessibleName('Bilal, Not yet today');
});

test('taps from another device of the user update Home', async ({ phone, server }) => {
  const { user } = await openCircleWithFriend(phone, server);
  await phone.openTab('home');
  await server.addTaps(user, 9);
  await expect(phone.count).toHaveText('9');
});

for (const [locale, distance] of [
  ['en', -120],
  ['ar', 120],
]) {
  test.describe(`@${locale}`, () => {
    test.use({ locale });
    test('a swipe toward the start edge removes a friend after a question', async ({
      phone,
      server,
    }) => {
      await openCircleWithFriend(phone, server);
      await swipeRow(phone, 'Bilal', distance);
      await phone.getButton(phone.t('common.cancel')).waitFor();
      await phone.getButton(phone.t('circle.remove.action')).click();
      await expect(phone.getText(phone.t('circle.empty.title'))).toBeVisible();
    });
  });
}

test('after an offline restart Circle shows cached friends with actions disabled', async ({
  phone,
  server,
}) => {
  await openCircleWithFriend(phone, server);
  await phone.page.waitForFunction(() => JSON.stringify(localStorage).includes('Bilal'));
  await phone.setOffline(true);
  await phone.relaunch();
  await phone.openTab('circle');

  await expect(phone.getText('You’re offline. Showing what was last saved.')).toBeVisible();
  await expect(phone.getText('10 of 30')).toBeVisible();
  await expect(phone.getButton('Nudge Bilal')).toBeDisabled();
  await expect(phone.getButton('Add friend')).toBeDisabled();
});

test('a reconnect shows what changed while offline', async ({ phone, server }) => {
  const { friend } = await openCircleWithFriend(phone, server);
  await phone.setOffline(true);
  await server.addTaps(friend, 20);
  await phone.setOffline(false);
  await expect(phone.getText('Your friend has finished today')).toBeVisible();
});

test('a friend can be nudged again on their next date', async ({ phone, server }) => {
  await openCircleWithFriend(phone, server);
  await phone.getButton('Nudge Bilal').click();
  await phone.getButton('Nudged Bilal').waitFor();
  await phone.setClocks(START_INSTANT + DAY_MS);
  await expect(phone.getButton('Nudge Bilal')).toBeVisible();
});

test('a nudge sent while the app was closed is seen once dismissed', async ({ phone, server }) => {
  const user = await server.createUser();
  const friend = await createFriend(server, user, { displayName: 'Bilal' });
  await server.requestAs(friend, 'POST', '/nudges', { toUserId: user.id });
  await phone.signIn(user);
  await phone.getText(/Bilal.* sent you a gentle nudge/).waitFor();
  await phone.getButton('Dismiss').click();
  await expect.poll(() => server.requestAs(user, 'GET', '/nudges/unseen')).toEqual({ nudges: [] });
});

test('a blocked friend can be unblocked in Settings', async ({ phone, server }) => {
  await openCircleWithFriend(phone, server);
  await getRow(phone, 'Bilal').click();
  await phone.getButton('Block').click();
  await phone.getButton('Block').click();
  await phone.getText('Add your first friend').waitFor();

  await phone.openTab('settings');
  await phone.getText('Privacy and nudges').click();
  await phone.getText('Blocked people').click();
  await phone.getButton('Unblock Bilal').click();
  await expect(phone.getText('No one is blocked')).toBeVisible();
});

for (const [role, name, expected] of [
  ['radio', 'Done or not yet', { sharing: 'doneOnly' }],
  ['switch', 'Mute all nudges', { nudgesMuted: true }],
]) {
  test(`the privacy choice "${name}" is saved to the account`, async ({ phone, server }) => {
    const user = await server.createUser();
    await signInAtTab(phone, user, 'settings');
    await phone.getText('Privacy and nudges').click();
    await phone.page.getByRole(role, { name }).click();
    await expect.poll(() => server.requestAs(user, 'GET', '/account')).toMatchObject(expected);
  });
}

test('the server accepts a report about a friend', async ({ phone, server }) => {
  await openCircleWithFriend(phone, server);
  await getRow(phone, 'Bilal').click();
  await phone.getButton('Report').click();
  await phone.getText('Harassment or spam').click();
  await phone.getButton('Send report').click();
  await expect(phone.getText('Thank you for telling us')).toBeVisible();
});
