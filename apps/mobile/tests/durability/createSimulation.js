import { randomUUID } from 'node:crypto';
import { setImmediate as waitForImmediate } from 'node:timers/promises';

import { create, getAdapter } from 'axios';

import { createFakeDevice } from '../support/fakeDevice';
import { dropRequest, dropResponse } from '../support/fakeTransport';
import { createModel } from './createModel';
import { TICK_MS } from './scenarioArbitrary';

// The server's clock runs on from each setting while the devices' stands still. Staying just after
// a grid point keeps the two on the same side of every midnight.
const GRID_OFFSET_MS = 60_000;

const FAULTS = { dropRequest, dropResponse };
const httpAdapter = getAdapter('http');

const formatInstant = (instant) => new Date(instant).toISOString();

/** Asserts that no device has lost, doubled or reordered an entry, or reported an error. */
function checkDisplays(model, devices) {
  devices.forEach((device, deviceIndex) => {
    const { today, totalCount, undoAmount } = device.getState();
    const expectedUndoAmount = model.getUndoAmount(deviceIndex, today);
    expect(device.crashReports).toEqual([]);
    if (model.hasAmbiguousDates()) {
      expect([0, expectedUndoAmount]).toContain(undoAmount);
    } else {
      expect(undoAmount).toBe(expectedUndoAmount);
      expect(model.listValidTotals(deviceIndex)).toContain(totalCount);
    }
  });
}

/** Creates one new user on the server at `apiUrl`, two signed-in devices, and their model. */
export async function createSimulation(apiUrl, scenario) {
  const model = createModel(scenario, scenario.startsAt + GRID_OFFSET_MS);
  const api = create({ baseURL: apiUrl, proxy: false });
  const pendingRequests = new Set();

  function trackRequest(config) {
    const request = httpAdapter({ ...config, proxy: false });
    pendingRequests.add(request);
    return request.finally(() => pendingRequests.delete(request));
  }

  /** Waits for the syncs that a command started, so that a seed replays the same interleaving. */
  async function waitUntilIdle() {
    do {
      await Promise.allSettled(pendingRequests);
      await waitForImmediate();
    } while (pendingRequests.size > 0);
  }

  async function setClocks(instant) {
    await api.put('/dev/clock', { now: formatInstant(instant) });
    model.setNow(instant);
  }

  await setClocks(model.getNow());
  const { timeZone, counts } = scenario;
  const { data: user } = await api.post('/dev/users', { displayName: 'Test', timeZone, counts });
  const createSession = async () => (await api.post('/dev/sessions', { userId: user.id })).data;

  async function requestAsUser(method, url, data) {
    const tokens = await api.post('/auth/refresh', { refreshToken: user.refreshToken });
    const headers = { Authorization: `Bearer ${tokens.data.accessToken}` };
    return (await api.request({ method, url, data, headers })).data;
  }

  const clock = { now: model.getNow };
  const devices = [0, 1].map(() => createFakeDevice({ adapter: trackRequest, apiUrl, clock }));
  for (const device of devices) {
    await device.launch();
    await device.signIn(await createSession());
  }

  function setNetwork({ device, networkMode }) {
    device.transport.clearFaults();
    if (FAULTS[networkMode]) device.transport.inject('/taps/batch', FAULTS[networkMode]);
    device.setOnline(networkMode !== 'offline');
  }

  /** Runs `action` until a kill at the given write, and starts the app again. */
  async function runWithKill({ device, killAfterWrites }, action) {
    device.killAfterWrites(killAfterWrites);
    await action();
    await waitUntilIdle();
    await device.launch();
  }

  /**
   * Makes an entry and resolves with whether it counts. A killed entry is made offline, so that the
   * count after the restart shows the outcome: stored whole, or not at all.
   */
  async function makeEntry(command, delta, action) {
    const { device, killAfterWrites } = command;
    if (killAfterWrites === undefined) {
      action();
      return true;
    }
    const wasOnline = device.getServices().network.isOnline();
    device.setOnline(false);
    await waitUntilIdle();
    const previousCount = device.getState().count;
    await runWithKill(command, action);
    const { count } = device.getState();
    expect([previousCount, previousCount + delta]).toContain(count);
    device.setOnline(wasOnline);
    return count !== previousCount;
  }

  async function addCount(command) {
    const { device, deviceIndex, amount } = command;
    const { today } = device.getState();
    if (await makeEntry(command, amount, () => device.journey.addCount(amount))) {
      model.addEntry(deviceIndex, today, amount);
    }
  }

  async function advanceClockTo(instant) {
    await setClocks(instant);
    // Fires each device's midnight timer, and with it any upload that is waiting.
    jest.runOnlyPendingTimers();
  }

  const handlers = {
    addCount,
    setNetwork,
    advanceClock: ({ tickCount }) => advanceClockTo(model.getNow() + tickCount * TICK_MS),
    passMidnight: () => advanceClockTo(model.getDayEnd() + GRID_OFFSET_MS),

    async undo(command) {
      const { device, deviceIndex } = command;
      const { undoAmount } = device.getState();
      const isStored = await makeEntry(command, -undoAmount, () => device.journey.undo());
      if (isStored && undoAmount > 0) model.undoEntry(deviceIndex);
    },

    async sync(command) {
      const { sync } = command.device.journey;
      await (command.killAfterWrites === null ? sync() : runWithKill(command, sync));
    },

    async addCountDuringSync(command) {
      command.device.journey.sync();
      await waitForImmediate();
      await addCount(command);
    },

    async relaunch({ device, killAfterWrites }) {
      await device.launch({ killAfterWrites: killAfterWrites ?? Infinity });
      if (killAfterWrites === null) return;
      await waitUntilIdle();
      await device.launch();
    },

    async signOutAndIn({ device }) {
      await device.signOut();
      await waitUntilIdle();
      setNetwork({ device, networkMode: 'online' });
      await device.signIn(await createSession());
    },

    async changeTimeZone({ timeZone: newTimeZone }) {
      await requestAsUser('patch', '/account', { timeZone: newTimeZone });
      model.changeTimeZone(newTimeZone);
    },

    async subscribe({ tickCount }) {
      const purchasedAt = model.getNow() - GRID_OFFSET_MS;
      const { data } = await api.post('/dev/receipts', {
        storeAccount: randomUUID(),
        planId: 'monthly',
        purchasedAt: formatInstant(purchasedAt),
        expiresAt: formatInstant(purchasedAt + tickCount * TICK_MS),
      });
      await requestAsUser('post', '/billing/receipts', { receipt: data.receipt });
    },
  };

  return {
    model,
    devices,
    fetchServerJourney: () => requestAsUser('get', '/journey'),

    async runCommand(command) {
      await handlers[command.type]({ ...command, device: devices[command.deviceIndex] });
      // After a launch, this sees what storage held before a response can repair it.
      checkDisplays(model, devices);
      await waitUntilIdle();
      checkDisplays(model, devices);
    },

    /** Restores the network and syncs twice: both devices upload, then each reads the other's. */
    async converge() {
      devices.forEach((device) => setNetwork({ device, networkMode: 'online' }));
      await Promise.all(devices.map((device) => device.journey.sync()));
      await Promise.all(devices.map((device) => device.journey.sync()));
    },

    async dispose() {
      await Promise.all(devices.map((device) => device.kill()));
      await waitUntilIdle();
      jest.clearAllTimers();
    },
  };
}
