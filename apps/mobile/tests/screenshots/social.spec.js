import { listCompletedCounts } from '../e2e/support/fixtures';
import {
  chooseGroupPhoto,
  createFriend,
  createGroup,
  createMember,
  getRow,
  joinGroup,
  openLink,
  requestFriendship,
  selectGroupOption,
  signInAtTab,
} from '../e2e/support/social';
import { defineScenes } from './defineScenes';

const LONGEST_NAME = 'Abdurrahman ibn Muhammad Ansar';
const LONGEST_GROUP_NAME = 'حلقة الفجر في مسجد عمر بن الخطاب الكبير';
const OTHER_LONGEST_GROUP_NAMES = ['Wolverhampton Central Mosque Fajr Circle', '🌙'.repeat(40)];

const createCounts = (streak, count) => [...listCompletedCounts(streak), count];
const pressButton = (phone, key) => phone.getButton(phone.t(key)).last().click();
const waitForText = (phone, key) => phone.getText(phone.t(key)).first().waitFor();

async function populateCircle(server, user) {
  const addFriend = (displayName, counts) => createFriend(server, user, { displayName, counts });
  const bilal = await addFriend('Bilal', createCounts(9, 30));
  const hana = await addFriend('Hana', createCounts(4, 0));
  await addFriend('Idris', createCounts(71, 180));
  await addFriend('Maryam', listCompletedCounts(33));
  const yusuf = await addFriend('يوسف', createCounts(9, 70));
  await server.requestAs(yusuf, 'PATCH', '/account', { sharing: 'doneOnly' });
  await server.requestAs(user, 'POST', '/nudges', { toUserId: hana.id });
  await requestFriendship(server, await server.createUser({ displayName: 'Safiya' }), user);
  return bilal;
}

defineScenes('Circle', async ({ phone, server, capture }) => {
  const user = await server.createUser();
  await signInAtTab(phone, user, 'circle');
  await phone.getText(user.friendCode).waitFor();
  await capture('circle-empty');
  await pressButton(phone, 'invite.showQr');
  await capture('circle-qr');
  await pressButton(phone, 'common.close');
  await pressButton(phone, 'circle.addFriend');
  await capture('circle-add');
  await phone.getField(phone.t('invite.friend.entryLabel')).fill('K7M4QX');
  await pressButton(phone, 'invite.friend.submit');
  await waitForText(phone, 'errors.friend_code_not_found');
  await capture('circle-add-error');
  await pressButton(phone, 'common.close');

  const bilal = await populateCircle(server, user);
  await phone.getText('Safiya').waitFor();
  await capture('circle');
  await getRow(phone, 'Bilal').click();
  await capture('circle-friend-menu');
  await pressButton(phone, 'circle.remove.action');
  await capture('circle-remove');
  await pressButton(phone, 'common.cancel');

  await server.requestAs(bilal, 'POST', '/nudges', { toUserId: user.id });
  await phone.openTab('home');
  await phone.getText('Bilal').first().waitFor();
  await capture('home-nudge');
  await phone.openTab('circle');
  await phone.setOffline(true);
  await capture('circle-offline');
  await phone.openTab('groups');
  await capture('groups-unavailable');
});

defineScenes('Privacy', async ({ phone, server, capture }) => {
  const user = await server.createUser();
  await createFriend(server, user, { displayName: LONGEST_NAME, counts: createCounts(120, 140) });
  await createFriend(server, user, { displayName: '🌙'.repeat(30) });
  const sender = await server.createUser({ displayName: 'عبد الرحمن بن إبراهيم الأنصاري' });
  await requestFriendship(server, sender, user);
  await requestFriendship(server, user, await server.createUser({ displayName: 'Zayd' }));
  await signInAtTab(phone, user, 'circle');
  await getRow(phone, LONGEST_NAME).waitFor();
  await capture('circle-long-names');

  await getRow(phone, LONGEST_NAME).click();
  await pressButton(phone, 'block.action');
  await capture('circle-block');
  await pressButton(phone, 'common.cancel');
  await getRow(phone, LONGEST_NAME).click();
  await pressButton(phone, 'report.action');
  await pressButton(phone, 'report.submit');
  await capture('report-error');
  await phone.getText(phone.t('report.reasons.name')).click();
  await capture('report');
  await pressButton(phone, 'report.submit');
  await waitForText(phone, 'report.sent');
  await capture('report-sent');
  await pressButton(phone, 'common.done');

  await phone.openTab('settings');
  await phone.getText(phone.t('privacy.title')).click();
  await capture('privacy');
  await phone.getText(phone.t('block.listTitle')).click();
  await waitForText(phone, 'block.empty.title');
  await capture('blocked-empty');
  await server.requestAs(user, 'PUT', `/blocks/${sender.id}`);
  await pressButton(phone, 'common.back');
  await phone.getText(phone.t('block.listTitle')).click();
  await waitForText(phone, 'block.unblock');
  await capture('blocked');

  await openLink(phone, 'sahar://invite/friend/K7M4QX');
  await waitForText(phone, 'invite.friend.title');
  await capture('invite-friend');
});

defineScenes('Groups as a member', async ({ phone, server, capture }) => {
  const [user, owner] = [
    await server.createUser(),
    await server.createUser({ displayName: 'Yusuf', counts: [25] }),
  ];
  const group = await createGroup(server, owner, LONGEST_GROUP_NAME);
  await signInAtTab(phone, user, 'groups');
  await waitForText(phone, 'groups.empty.title');
  await capture('groups-empty');
  await pressButton(phone, 'groups.join');
  await capture('groups-join');
  await phone.getField(phone.t('invite.group.entryLabel')).fill(group.inviteUrl);
  await pressButton(phone, 'invite.group.submit');
  await waitForText(phone, 'invite.group.join');
  await capture('invite-group');
  await pressButton(phone, 'invite.group.join');
  await phone.getText('Yusuf').waitFor();
  await server.addTaps(user, 25);
  await waitForText(phone, 'groups.status.allDone');
  await capture('group-completed');

  await server.requestAs(owner, 'DELETE', `/groups/${group.id}/members/${user.id}`);
  await waitForText(phone, 'groups.gone.title');
  await capture('group-removed');
  await openLink(phone, 'sahar://invite/group/R8TW3NPE');
  await waitForText(phone, 'invite.group.unavailable');
  await capture('invite-invalid');

  const fullGroup = await createGroup(server, owner);
  await Promise.all(Array.from({ length: 49 }, () => createMember(server, fullGroup)));
  await openLink(phone, fullGroup.inviteUrl);
  await waitForText(phone, 'errors.group_full');
  await capture('invite-full');
});

defineScenes('Groups as an owner', async ({ phone, server, capture }) => {
  const user = await server.createUser({ displayName: 'Yusuf', counts: [25] });
  const group = await createGroup(server, user);
  const counts = { Bilal: 10, Hamza: 0, Khadija: 25, Maryam: 25, Omar: 25, [LONGEST_NAME]: 25 };
  for (const [displayName, count] of Object.entries(counts)) {
    await createMember(server, group, { displayName, counts: [count] });
  }
  for (const name of [LONGEST_GROUP_NAME, ...OTHER_LONGEST_GROUP_NAMES]) {
    await joinGroup(server, user, await createGroup(server, await server.createUser(), name));
  }
  await signInAtTab(phone, user, 'groups');
  await getRow(phone, group.name).click();
  await phone.getText('Hamza').waitFor();
  await capture('group');
  await getRow(phone, 'Bilal').click();
  await capture('group-member-menu');
  await pressButton(phone, 'common.close');

  await chooseGroupPhoto(phone);
  await phone.page.getByTestId('photo').filter({ visible: true }).waitFor();
  await pressButton(phone, 'groups.options');
  await capture('group-menu');
  await pressButton(phone, 'groups.delete.action');
  await capture('group-delete');
  await pressButton(phone, 'common.cancel');
  await selectGroupOption(phone, 'groups.rename');
  await capture('group-rename');
  await pressButton(phone, 'common.back');
  await phone.setOffline(true);
  await capture('group-offline');
  await phone.setOffline(false);
  await pressButton(phone, 'common.back');
  await capture('groups');
  await pressButton(phone, 'groups.create');
  await capture('group-create');
  await phone.getField(phone.t('groups.nameLabel')).fill(OTHER_LONGEST_GROUP_NAMES[0]);
  await pressButton(phone, 'common.back');
  await capture('group-discard');
  await pressButton(phone, 'common.cancel');
  await pressButton(phone, 'groups.create');
  await waitForText(phone, 'groups.status.alone');
  await capture('group-new');
  await pressButton(phone, 'invite.showQr');
  await capture('group-qr');
});
