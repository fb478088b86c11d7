import { expect, HOUR_MS, START_INSTANT, test } from './support/fixtures';
import {
  chooseGroupPhoto,
  createGroup,
  createMember,
  getRow,
  selectGroupOption,
  signInAtTab,
} from './support/social';

/** Opens a group of the owner Yusuf and the member Bilal, as the one that has `role`. */
async function openGroup(phone, server, role) {
  const owner = await server.createUser({ displayName: 'Yusuf' });
  const group = await createGroup(server, owner);
  const member = await createMember(server, group, { displayName: 'Bilal' });
  await signInAtTab(phone, { owner, member }[role], 'groups');
  await getRow(phone, group.name).click();
  await phone.getButton('Group options').waitFor();
  return { owner, member, group, path: `/groups/${group.id}` };
}

const getPhoto = (phone) =>
  phone.page.getByTestId('photo').filter({ visible: true }).locator('img');

test('acceptance check 8: a free user buys Premium from Create group, and creates the group', async ({
  phone,
  server,
}) => {
  const user = await server.createUser();
  await signInAtTab(phone, user, 'groups');
  await phone.getButton('Create group').click();
  await phone.getButton('Start 7-day free trial').click();
  await phone.getField('Group name').fill('  Our family ');
  await phone.getButton('Create group').click();

  await expect(phone.getText('Share the invite code')).toBeVisible();
  const { groups } = await server.requestAs(user, 'GET', '/groups');
  expect(groups).toMatchObject([{ name: 'Our family', role: 'owner' }]);
});

test('a typed code leads to a preview and then into the group', async ({ phone, server }) => {
  const { inviteCode } = await createGroup(
    server,
    await server.createUser({ displayName: 'Yusuf' }),
  );
  await signInAtTab(phone, await server.createUser(), 'groups');
  await phone.getButton('Join with a code').click();
  await phone.getField('Invite code').fill(inviteCode.replace(/^..../, '$&-').toLowerCase());
  await phone.getButton('Find group').click();
  await phone.getText('1 member').waitFor();
  await phone.getButton('Join group').click();
  await expect(getRow(phone, 'Yusuf')).toBeVisible();
});

test('the completion of a member shows without a refresh', async ({ phone, server }) => {
  const { member } = await openGroup(phone, server, 'owner');
  await server.addTaps(member, 25);
  await expect(phone.page.getByRole('img', { name: '1 of 2 done today' })).toBeVisible();
});

test('Nudge all reaches the members who are not done', async ({ phone, server }) => {
  const { member, group } = await openGroup(phone, server, 'owner');
  await phone.getButton('Nudge all not done').click();
  await phone.getButton('Nudged today').waitFor();
  const { nudges } = await server.requestAs(member, 'GET', '/nudges/unseen');
  expect(nudges).toMatchObject([{ fromDisplayName: 'Yusuf', groupName: group.name }]);
});

test('a second Nudge all on one date is refused', async ({ phone, server }) => {
  await openGroup(phone, server, 'member');
  await phone.getButton('Nudge all not done').click();
  await phone.getButton('Nudged today').click();
  await expect(phone.getText('Already nudged today.')).toBeVisible();
});

test('a new name shows in the list', async ({ phone, server }) => {
  await openGroup(phone, server, 'owner');
  await selectGroupOption(phone, 'groups.rename');
  await phone.getField('Group name').fill('Friday circle');
  await phone.getButton('Save').click();
  await phone.getButton('Group options').waitFor();
  await phone.getButton('Back').click();
  await expect(getRow(phone, 'Friday circle')).toBeVisible();
});

test('leaving an edited name asks before discarding it', async ({ phone, server }) => {
  await openGroup(phone, server, 'owner');
  await selectGroupOption(phone, 'groups.rename');
  await phone.getField('Group name').fill('Friday circle');
  await phone.getButton('Back').click();
  await phone.getButton('Discard').click();
  await expect(phone.page.getByRole('heading', { name: 'Masjid An-Nur' })).toBeVisible();
});

test('a rotated code replaces the one on screen', async ({ phone, server }) => {
  const { owner, group, path } = await openGroup(phone, server, 'owner');
  await selectGroupOption(phone, 'groups.rotate.action');
  await phone.getButton('Change invite code').click();
  await phone.getText('The group has a new invite code.').waitFor();
  const { inviteCode } = await server.requestAs(owner, 'GET', path);
  expect(inviteCode).not.toBe(group.inviteCode);
  await expect(phone.getText(inviteCode.replace(/^..../, '$& '))).toBeVisible();
});

test('the owner removes a member', async ({ phone, server }) => {
  await openGroup(phone, server, 'owner');
  await getRow(phone, 'Bilal').click();
  await phone.getButton('Remove from group').click();
  await phone.getButton('Remove from group').click();
  await expect(phone.getText('Share the invite code')).toBeVisible();
});

test('a removed member is told while the group is open', async ({ phone, server }) => {
  const { owner, member, path } = await openGroup(phone, server, 'member');
  await server.requestAs(owner, 'DELETE', `${path}/members/${member.id}`);
  await expect(phone.getText('You’re no longer in this group')).toBeVisible();
});

test('an owner who hands the group over can leave it', async ({ phone, server }) => {
  const { member, path } = await openGroup(phone, server, 'owner');
  await getRow(phone, 'Bilal').click();
  await phone.getButton('Make owner').click();
  await phone.getButton('Make owner').click();
  await phone.getText('is now the owner').waitFor();
  await selectGroupOption(phone, 'groups.leave.action');
  await phone.getButton('Leave group').click();
  await phone.getText('Remember together').waitFor();
  const { members } = await server.requestAs(member, 'GET', path);
  expect(members).toMatchObject([{ displayName: 'Bilal', role: 'owner' }]);
});

test('the owner deletes the group for everyone', async ({ phone, server }) => {
  const { member } = await openGroup(phone, server, 'owner');
  await selectGroupOption(phone, 'groups.delete.action');
  await phone.getButton('Delete group').click();
  await phone.getText('Remember together').waitFor();
  expect(await server.requestAs(member, 'GET', '/groups')).toEqual({ groups: [] });
});

test('a member mutes the group', async ({ phone, server }) => {
  const { member, path } = await openGroup(phone, server, 'member');
  await selectGroupOption(phone, 'groups.mute.action');
  await expect.poll(() => server.requestAs(member, 'GET', path)).toMatchObject({ isMuted: true });
});

test('a member whose token has expired sees the photo that the owner chose', async ({
  openPhone,
  server,
}) => {
  const [ownerPhone, memberPhone] = [await openPhone(), await openPhone()];
  const { member } = await openGroup(ownerPhone, server, 'owner');
  await signInAtTab(memberPhone, member, 'groups');
  await server.setClock(START_INSTANT + HOUR_MS);
  await chooseGroupPhoto(ownerPhone);
  await expect
    .poll(() => getPhoto(memberPhone).evaluate((image) => image.naturalWidth))
    .toBeGreaterThan(0);
});

test('a file that is not a photo gets an error in the sheet', async ({ phone, server }) => {
  await openGroup(phone, server, 'owner');
  await chooseGroupPhoto(phone, {
    name: 'notes.png',
    mimeType: 'image/png',
    buffer: Buffer.from('notes'),
  });
  await expect(phone.getText('We couldn’t use that picture.')).toBeVisible();
});

test('the owner removes the photo', async ({ phone, server }) => {
  await openGroup(phone, server, 'owner');
  await chooseGroupPhoto(phone);
  await getPhoto(phone).waitFor({ state: 'attached' });
  await selectGroupOption(phone, 'groups.photo.remove');
  await phone.getButton('Remove photo').click();
  await expect(getPhoto(phone)).toHaveCount(0);
});

test('after an offline restart a group shows cached members with actions disabled', async ({
  phone,
  server,
}) => {
  const { group } = await openGroup(phone, server, 'owner');
  await phone.page.waitForFunction(() => JSON.stringify(localStorage).includes('Bilal'));
  await phone.setOffline(true);
  await phone.relaunch();
  await phone.openTab('groups');
  await getRow(phone, group.name).click();

  await expect(phone.getText('Bilal')).toBeVisible();
  await expect(phone.getButton('Nudge all not done')).toBeDisabled();
  await expect(phone.getButton('Group options')).toBeDisabled();
});
