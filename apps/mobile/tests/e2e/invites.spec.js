import { createEmail, expect, test } from './support/fixtures';
import { createGroup, createMember, openLink } from './support/social';

const listRequests = async (server, user) =>
  (await server.requestAs(user, 'GET', '/circle')).incomingRequests;

test('a friend link survives a restart, sign-in and onboarding', async ({ phone, server }) => {
  const inviter = await server.createUser({ displayName: 'Bilal' });
  await openLink(phone, `sahar://invite/friend/${inviter.friendCode}`);
  await phone.relaunch();
  await phone.getButton('Sign in with email').waitFor();
  await phone.page.evaluate((email) => globalThis.saharDev.signIn(email), createEmail());
  await phone.getField('Your name').fill('Amina');
  await phone.getButton('Continue').click();
  await phone.getButton('Not now').click();
  await phone.getButton('Send request').click();

  await expect(phone.getButton('Cancel your request to Bilal')).toBeVisible();
  expect(await listRequests(server, inviter)).toMatchObject([{ displayName: 'Amina' }]);
});

test('a friend link that is put aside sends nothing and is not offered again', async ({
  phone,
  server,
}) => {
  const inviter = await server.createUser({ displayName: 'Bilal' });
  await phone.signIn(await server.createUser());
  await openLink(phone, `sahar://invite/friend/${inviter.friendCode}`);
  await phone.getButton('Not now').click();
  await phone.counter.waitFor();
  await phone.relaunch();
  await phone.openTab('circle');

  await expect(phone.getText('Add your first friend')).toBeVisible();
  expect(await listRequests(server, inviter)).toEqual([]);
});

test('a free user joins from a group link, with the list beneath the group', async ({
  phone,
  server,
}) => {
  const group = await createGroup(server, await server.createUser({ displayName: 'Yusuf' }));
  await phone.signIn(await server.createUser());
  await openLink(phone, group.inviteUrl);
  await phone.getButton('Join group').click();
  await phone.getButton('Back').click();
  await expect(phone.getText('0 of 2 done today')).toBeVisible();
});

test('the link of a group that the user is in offers to open it', async ({ phone, server }) => {
  const user = await server.createUser();
  const group = await createGroup(server, user);
  await phone.signIn(user);
  await openLink(phone, group.inviteUrl);
  await phone.getButton('Open group').click();
  await expect(phone.getButton('Group options')).toBeVisible();
});

test('the link of a full group says so', async ({ phone, server }) => {
  const group = await createGroup(server, await server.createUser());
  await Promise.all(Array.from({ length: 49 }, () => createMember(server, group)));
  await phone.signIn(await server.createUser());
  await openLink(phone, group.inviteUrl);
  await expect(phone.getText('This group is full at 50 members.')).toBeVisible();
});

test('a link with an unknown code asks for a new one', async ({ phone, server }) => {
  await phone.signIn(await server.createUser());
  await openLink(phone, 'sahar://invite/group/R8TW3NPE');
  await expect(phone.getText('That invite doesn’t work.')).toBeVisible();
});
