import { act } from '@testing-library/react-native';

import { createFakeWebSockets } from './fakeWebSocket';
import { renderApp, settleApp } from './renderApp';

export { pressLabel, pressText } from './pressControl';

const FRIEND = {
  id: 'bilal',
  displayName: 'Bilal',
  status: 'pending',
  count: 30,
  goal: 75,
  currentStreak: 9,
  isNudged: false,
};

export const GROUP = {
  id: 'family',
  name: 'Our family',
  inviteCode: 'R8TW3NPE',
  inviteUrl: 'https://api.example.com/invite/group/R8TW3NPE',
  role: 'member',
  isMuted: false,
  hasNudgedToday: false,
  photoVersion: null,
  members: [
    { id: 'bilal', displayName: 'Bilal', role: 'owner', isCompleted: false },
    { id: 'hana', displayName: 'Hana', role: 'member', isCompleted: true },
  ],
};

const DEFAULT_RESPONSES = {
  'get /account': {
    displayName: 'Amina',
    email: 'amina@example.com',
    friendCode: 'K7M4QX',
    inviteUrl: 'https://api.example.com/invite/friend/K7M4QX',
    timeZone: 'UTC',
    language: 'en',
    entitlement: null,
    sharing: 'progress',
    nudgesMuted: false,
  },
  'get /circle': { friends: [FRIEND], incomingRequests: [], outgoingRequests: [] },
  'get /groups': { groups: [{ ...GROUP, memberCount: 2, completedCount: 1 }] },
  'get /groups/family': GROUP,
};

/** Renders the app for a user with one friend and one group. `emitEvent` acts as the socket. */
export async function renderSocialApp({ responses, adapters } = {}) {
  const { sockets, createWebSocket } = createFakeWebSockets();
  const app = await renderApp({
    responses: { ...DEFAULT_RESPONSES, ...responses },
    adapters: { createWebSocket, ...adapters },
  });

  async function emitEvent(type, data) {
    act(() => sockets.at(-1).emitEvent(type, data));
    await settleApp();
  }
  await emitEvent('ready');
  return { ...app, sockets, emitEvent };
}
