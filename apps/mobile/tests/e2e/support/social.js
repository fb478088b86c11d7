/** Steps for Circle and Groups. Those that take `server` act through the API, as other phones do. */

export function requestFriendship(server, sender, recipient) {
  return server.requestAs(sender, 'POST', '/friends/request', { friendCode: recipient.friendCode });
}

/** Creates a user from `fields`, as a friend of `user`. */
export async function createFriend(server, user, fields) {
  const friend = await server.createUser(fields);
  await requestFriendship(server, friend, user);
  await requestFriendship(server, user, friend);
  return friend;
}

export async function createGroup(server, owner, name = 'Masjid An-Nur') {
  await server.grantPremium(owner);
  return server.requestAs(owner, 'POST', '/groups', { name });
}

export function joinGroup(server, user, { inviteCode }) {
  return server.requestAs(user, 'POST', '/groups/join', { inviteCode });
}

/** Creates a user from `fields`, as a member of `group`. */
export async function createMember(server, group, fields) {
  const member = await server.createUser(fields);
  await joinGroup(server, member, group);
  return member;
}

export async function signInAtTab(phone, user, tab) {
  await phone.signIn(user);
  await phone.openTab(tab);
}

export function openLink(phone, url) {
  return phone.page.evaluate((value) => globalThis.saharDev.services.links.receiveUrl(value), url);
}

export function listSharedItems(phone) {
  return phone.page.evaluate(() => globalThis.saharDev.services.sharing.shared);
}

/** Returns the control of a friend, a member or a group, whose label starts with `name`. */
export function getRow(phone, name) {
  return phone.page.getByRole('button', { name: new RegExp(`^${name}`) }).filter({ visible: true });
}

/** Drags the row of `name` sideways by `distance` pixels, which is positive toward the right. */
export async function swipeRow(phone, name, distance) {
  const { x, y, width, height } = await getRow(phone, name).boundingBox();
  const { mouse } = phone.page;
  await mouse.move(x + width / 2, y + height / 2);
  await mouse.down();
  await mouse.move(x + width / 2 + distance, y + height / 2, { steps: 12 });
  await mouse.up();
}

export async function selectGroupOption(phone, key) {
  await phone.getButton(phone.t('groups.options')).click();
  await phone.getButton(phone.t(key)).click();
}

/** @param {string | {name: string, mimeType: string, buffer: Buffer}} file */
export async function chooseGroupPhoto(phone, file = 'assets/icon.png') {
  const fileChooser = phone.page.waitForEvent('filechooser');
  await selectGroupOption(phone, 'groups.photo.add');
  await (await fileChooser).setFiles(file);
}
