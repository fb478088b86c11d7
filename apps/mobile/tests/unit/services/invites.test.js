import { createFakeLinks } from '../../../dev/preview/fakeLinks';
import { formatInviteCode, parseInviteInput, parseInviteLink } from '../../../src/domain/invites';
import { createInvites } from '../../../src/services/createInvites';
import { advanceTime, installFakeTimers } from '../../support/fakeClock';
import { createFakeStorage } from '../../support/fakeStorage';

installFakeTimers('2027-03-05T09:00:00Z');

const FRIEND_INVITE = { kind: 'friend', code: 'K7M4QX' };
const FRIEND_URL = 'sahar://invite/friend/K7M4QX';

test.each([
  'k7m4qx',
  ' K7M-4QX ',
  'k٧m۴ qx',
  '\u2068K7M4QX\u2069',
  'sahar://invite/friend/K7M4QX',
  'https://api.example.com/invite/friend/k7m4qx?lang=ar',
  'My friend code is K7M4QX.\nhttps://api.example.com/invite/friend/K7M4QX',
])('the input %j is a friend code', (text) => {
  expect(parseInviteInput(text, 'friend')).toEqual(FRIEND_INVITE);
});

test.each(['', 'K7M4Q', 'R8TW3NPE', 'https://example.com', 'K'.repeat(600)])(
  'the input %j is not a friend code',
  (text) => {
    expect(parseInviteInput(text, 'friend')).toBeNull();
  },
);

test('a pasted link keeps its own kind', () => {
  expect(parseInviteInput('sahar://invite/group/R8TW3NPE', 'friend').kind).toBe('group');
});

test('a link whose code has the wrong length is no invite', () => {
  expect(parseInviteLink('sahar://invite/group/K7M4QX')).toBeNull();
});

test('only an 8-character code is split for display', () => {
  expect(['K7M4QX', 'R8TW3NPE'].map(formatInviteCode)).toEqual(['K7M4QX', 'R8TW 3NPE']);
});

describe('the pending invite', () => {
  async function launchApp(storage, launchUrl = null) {
    const links = { ...createFakeLinks(), getLaunchUrl: async () => launchUrl };
    const invites = createInvites({ storage, links });
    invites.start();
    await advanceTime();
    return { ...invites, receiveUrl: links.receiveUrl };
  }

  async function createStorageWithInvite() {
    const storage = createFakeStorage();
    await launchApp(storage, FRIEND_URL);
    return storage;
  }

  async function createStorageWithAnsweredInvite() {
    const storage = createFakeStorage();
    await (await launchApp(storage, FRIEND_URL)).clear();
    return storage;
  }

  test('does not return when the system repeats the launch URL', async () => {
    const invites = await launchApp(await createStorageWithAnsweredInvite(), FRIEND_URL);
    expect(invites.getState().invite).toBeNull();
  });

  test('returns when its link opens the running app', async () => {
    const invites = await launchApp(await createStorageWithAnsweredInvite(), FRIEND_URL);
    invites.receiveUrl(FRIEND_URL);
    await advanceTime();
    expect(invites.getState().invite).toEqual(FRIEND_INVITE);
  });

  test('returns when its link launches the app after an ordinary launch', async () => {
    const storage = await createStorageWithAnsweredInvite();
    await launchApp(storage);
    expect((await launchApp(storage, FRIEND_URL)).getState().invite).toEqual(FRIEND_INVITE);
  });

  test('survives a restart', async () => {
    const invites = await launchApp(await createStorageWithInvite());
    expect(invites.getState().invite).toEqual(FRIEND_INVITE);
  });

  test('is replaced by another link that launches the app', async () => {
    const storage = await createStorageWithInvite();
    const invites = await launchApp(storage, 'sahar://invite/group/R8TW3NPE');
    expect(invites.getState().invite).toEqual({ kind: 'group', code: 'R8TW3NPE' });
  });

  test('is kept when another kind of link opens the app', async () => {
    const invites = await launchApp(await createStorageWithInvite(), 'sahar://');
    expect(invites.getState().invite).toEqual(FRIEND_INVITE);
  });
});
