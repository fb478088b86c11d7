import { randomUUID } from 'node:crypto';

import { act, render } from '@testing-library/react-native';

import { createFakePush } from '../../dev/fakePush';
import { createPreviewAdapters } from '../../dev/preview/createPreviewAdapters';
import { createFakeNotifications } from '../../dev/preview/fakeNotifications';
import { App } from '../../src/App';
import { TimePicker } from '../../src/components/common/TimePicker';
import { unavailableBilling } from '../../src/services/adapters/billing';
import { createServices } from '../../src/services/createServices';
import { advanceTime, createFakeClock } from './fakeClock';
import { createFakeNativeLock } from './fakeNativeLock';
import { createFakeServer } from './fakeServer';
import { createFakeConditions } from './fakeSignal';
import { createFakeStorage } from './fakeStorage';
import { createFakeTransport, settleResponse } from './fakeTransport';
import { createFakeWebSockets } from './fakeWebSocket';

/** What every signed-in launch requests, beyond the fake server's operations. */
const DEFAULT_RESPONSES = {
  'get /circle': { friends: [], incomingRequests: [], outgoingRequests: [] },
  'get /nudges/unseen': { nudges: [] },
  'get /reminders': { reminders: [], skipIfDone: true },
  'put /reminders': (settings) => settings,
  'put /push-token': () => undefined,
};

/** Advances the fake timers inside `act`, so that pending promises and renders finish. */
export const settleApp = (durationMs = 0) => act(() => advanceTime(durationMs));

function createTestAdapters(httpAdapter) {
  const adapters = {
    ...createPreviewAdapters(),
    ...createFakeConditions(),
    apiUrl: 'https://api.example.com',
    appLock: createFakeNativeLock(),
    billing: unavailableBilling,
    clock: createFakeClock(),
    crashReports: { recordError: jest.fn() },
    createUuid: randomUUID,
    createWebSocket: createFakeWebSockets().createWebSocket,
    device: { getTimeZone: () => 'UTC', getLanguages: () => ['en'], uses24HourClock: () => false },
    httpAdapter,
    layoutDirection: { apply: jest.fn() },
    push: createFakePush({ storage: createFakeStorage(), createUuid: randomUUID }),
    secureStorage: createFakeStorage(),
    storage: createFakeStorage(),
    TimePicker,
  };
  return { ...adapters, notifications: createFakeNotifications(adapters) };
}

/**
 * Renders the whole app over the fake server. The calling file installs fake timers first.
 * @param {object} [options]
 * @param {object | null} [options.user] Options for the fake server's `addUser`; null stays signed out.
 * @param {Record<string, object | ((body: object) => object)>} [options.responses] Bodies by route,
 *   such as 'get /circle', for operations that the fake server lacks.
 * @param {object} [options.adapters] Replaces individual adapters.
 */
export async function renderApp({ user: userOptions = {}, responses = {}, adapters = {} } = {}) {
  const server = createFakeServer();
  const transport = createFakeTransport(async (config) => {
    const response = { ...DEFAULT_RESPONSES, ...responses }[`${config.method} ${config.url}`];
    if (!response) return server.adapter(config);
    const body =
      typeof response === 'function' ? response(config.data && JSON.parse(config.data)) : response;
    return settleResponse(config, body ? 200 : 204, body);
  });
  const services = createServices({ ...createTestAdapters(transport.adapter), ...adapters });
  const user = userOptions && server.addUser(userOptions);

  render(<App services={services} />);
  await settleApp();
  if (user) {
    await act(() => services.auth.startSession(server.createSession(user)));
    await settleApp();
  }
  return { services, server, transport, user };
}
