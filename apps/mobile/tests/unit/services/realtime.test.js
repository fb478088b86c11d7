import { createRealtime } from '../../../src/services/createRealtime';
import { advanceTime, installFakeTimers } from '../../support/fakeClock';
import { createFakeConditions } from '../../support/fakeSignal';
import { createFakeWebSockets } from '../../support/fakeWebSocket';

installFakeTimers('2027-03-05T09:00:00Z');

const FIRST_RETRY_MS = 2000;

// Without jitter, each retry waits for its whole delay.
beforeEach(() => jest.spyOn(Math, 'random').mockReturnValue(0));
afterEach(() => jest.restoreAllMocks());

function setUpRealtime() {
  const { sockets, createWebSocket } = createFakeWebSockets();
  const conditions = createFakeConditions();
  const auth = {
    getAccessToken: jest.fn().mockResolvedValue('first-token'),
    refreshAccessToken: jest.fn().mockResolvedValue('second-token'),
  };
  const apiUrl = 'https://api.example.com';
  const realtime = createRealtime({ ...conditions, apiUrl, auth, createWebSocket });
  const events = [];
  realtime.subscribe((event) => events.push(event));
  return { ...conditions, realtime, auth, sockets, events };
}

async function startRealtime() {
  const context = setUpRealtime();
  context.realtime.start();
  await advanceTime();
  context.sockets[0].accept();
  return context;
}

test('the token goes in the first message and not in the URL', async () => {
  const { sockets } = await startRealtime();
  expect(sockets).toMatchObject([
    { url: 'wss://api.example.com/ws', sent: [{ accessToken: 'first-token' }] },
  ]);
});

test('events reach the listeners', async () => {
  const { sockets, events } = await startRealtime();
  sockets[0].emitEvent('group.changed', { groupId: 'family' });
  expect(events.at(-1)).toEqual({ type: 'group.changed', data: { groupId: 'family' } });
});

test('a message that is not JSON is ignored', async () => {
  const { sockets, events } = await startRealtime();
  sockets[0].onmessage({ data: '<html>' });
  expect(events.map(({ type }) => type)).toEqual(['ready']);
});

describe.each(['appState', 'network'])('when %s turns false', (adapterName) => {
  test('the socket closes and stays closed', async () => {
    const context = await startRealtime();
    context[adapterName].setValue(false);
    await advanceTime(600_000);
    expect(context.sockets).toMatchObject([{ isClosed: true }]);
  });

  test('and true again, a socket opens without backoff', async () => {
    const context = await startRealtime();
    context.sockets[0].drop();
    context[adapterName].setValue(false);
    context[adapterName].setValue(true);
    await advanceTime();
    expect(context.sockets).toHaveLength(2);
  });
});

test('a repeated foreground event keeps the open socket', async () => {
  const { sockets, appState } = await startRealtime();
  appState.setValue(true);
  await advanceTime();
  expect(sockets).toMatchObject([{ isClosed: false }]);
});

test('the delay doubles after each failed attempt', async () => {
  const { sockets } = await startRealtime();
  sockets[0].drop();
  await advanceTime(FIRST_RETRY_MS);
  sockets[1].drop();
  await advanceTime(2 * FIRST_RETRY_MS - 1);
  expect(sockets).toHaveLength(2);
  await advanceTime(1);
  expect(sockets).toHaveLength(3);
});

test('a connection after a drop is reported as a reconnect', async () => {
  const { sockets, events } = await startRealtime();
  sockets[0].drop();
  await advanceTime(FIRST_RETRY_MS);
  sockets[1].accept();
  expect(events.map(({ type }) => type)).toEqual(['ready', 'ready', 'reconnected']);
});

test('close code 4401 refreshes the token before the next attempt', async () => {
  const { sockets } = await startRealtime();
  sockets[0].drop(4401);
  await advanceTime(FIRST_RETRY_MS);
  sockets[1].accept();
  expect(sockets[1].sent).toEqual([{ accessToken: 'second-token' }]);
});

test('a failed token request is retried', async () => {
  const { realtime, auth, sockets } = setUpRealtime();
  auth.getAccessToken.mockRejectedValueOnce(new Error('timeout'));
  realtime.start();
  await advanceTime(FIRST_RETRY_MS);
  expect(sockets).toHaveLength(1);
});

test('a socket that never becomes ready is replaced', async () => {
  const { realtime, sockets } = setUpRealtime();
  realtime.start();
  await advanceTime(15_000 + FIRST_RETRY_MS);
  expect(sockets).toMatchObject([{ isClosed: true }, { isClosed: false }]);
});

test('stop during the token request opens no socket', async () => {
  const { realtime, sockets } = setUpRealtime();
  realtime.start();
  realtime.stop();
  await advanceTime(600_000);
  expect(sockets).toEqual([]);
});
