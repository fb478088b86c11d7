import { randomUUID } from 'node:crypto';

import { createAuth } from '../../src/services/auth/createAuth';
import { createStore } from '../../src/services/createStore';
import { createJourney } from '../../src/services/journey/createJourney';
import { createFakeClock } from './fakeClock';
import { createFakeStorage } from './fakeStorage';
import { createFakeTransport, dropRequest } from './fakeTransport';

const WRITE_METHODS = ['setItem', 'removeItem', 'multiRemove'];

/** Gives one launch of the app its access to a device. After a kill, every I/O call fails. */
function createProcess(device, { apiUrl, connectivity, visibility }) {
  const appProcess = { isKilled: false, remainingWriteCount: Infinity };

  function guardStorage(storage) {
    const guardMethod = (method) => async (key, value) => {
      if (WRITE_METHODS.includes(method) && appProcess.remainingWriteCount-- <= 0) {
        appProcess.isKilled = true;
      }
      if (appProcess.isKilled) throw new Error(`${method} was called after the kill`);
      return storage[method](key, value);
    };
    const methods = ['getItem', 'getAllKeys', ...WRITE_METHODS];
    return Object.fromEntries(methods.map((method) => [method, guardMethod(method)]));
  }

  const isOnline = () => connectivity.getState().value;
  const subscribeTo = (store) => (listener) => store.subscribe(({ value }) => listener(value));

  appProcess.services = {
    apiUrl,
    clock: device.clock,
    createUuid: randomUUID,
    storage: guardStorage(device.storage),
    secureStorage: guardStorage(device.secureStorage),
    network: { isOnline, subscribe: subscribeTo(connectivity) },
    appState: { isActive: () => visibility.getState().value, subscribe: subscribeTo(visibility) },
    httpAdapter: async (config) =>
      isOnline() && !appProcess.isKilled ? device.transport.adapter(config) : dropRequest(config),
    crashReports: {
      recordError(error, label) {
        if (!appProcess.isKilled) device.crashReports.push({ error, label });
      },
    },
  };
  return appProcess;
}

/**
 * Creates a phone that runs the real session and journey code over in-memory storage.
 * `auth` and `journey` belong to the current launch.
 * @param {object} options
 * @param {import('axios').AxiosAdapter} options.adapter Reaches the server.
 */
export function createFakeDevice({ adapter, apiUrl, clock = createFakeClock(), entries = {} }) {
  const connectivity = createStore({ value: true });
  const visibility = createStore({ value: true });
  let appProcess = null;

  const device = {
    clock,
    storage: createFakeStorage(entries.storage),
    secureStorage: createFakeStorage(entries.secureStorage),
    transport: createFakeTransport(adapter),
    crashReports: [],
    auth: null,
    journey: null,

    setOnline: (value) => connectivity.setState({ value }),
    setActive: (value) => visibility.setState({ value }),
    getState: () => device.journey.getState(),
    getServices: () => appProcess.services,

    /** Kills the running app, if any, and starts it again from storage. */
    async launch({ killAfterWrites = Infinity } = {}) {
      await device.kill();
      appProcess = createProcess(device, { apiUrl, connectivity, visibility });
      device.killAfterWrites(killAfterWrites);
      device.auth = createAuth(appProcess.services);
      await device.auth.restore();
      await device.startJourney();
    },

    async startJourney() {
      const { client, getState } = device.auth;
      const { status, userId } = getState();
      if (status !== 'signedIn') return;
      device.journey = createJourney({ services: appProcess.services, client, userId });
      await device.journey.start();
    },

    async signIn(session) {
      await device.auth.startSession(session);
      await device.startJourney();
      await device.journey?.sync();
    },

    async signOut() {
      await device.journey.sync();
      await device.journey.stop();
      await device.auth.signOut();
    },

    async kill() {
      if (appProcess) appProcess.isKilled = true;
      await device.journey?.stop();
      device.journey = null;
    },

    /** Kills the app at the storage write that follows the next `writeCount` writes. */
    killAfterWrites(writeCount) {
      appProcess.remainingWriteCount = writeCount;
    },

    tap(tapCount = 1) {
      return Array.from({ length: tapCount }, () => device.journey.addCount());
    },
  };
  return device;
}
