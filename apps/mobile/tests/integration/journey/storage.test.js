import { addDays } from '../../../src/domain/calendar';
import { advanceTime, installFakeTimers } from '../../support/fakeClock';
import { listCompletedCounts } from '../../support/fakeJourney';
import { createFakeServer } from '../../support/fakeServer';
import { createResponseGate, dropRequest } from '../../support/fakeTransport';
import {
  DAY_MS,
  findStorageKey,
  launchDevice,
  listReportLabels,
  MINUTE_MS,
  setUpDevice,
  UPLOAD_URL,
} from '../../support/setUpDevice';

const TODAY = '2027-06-10';
installFakeTimers(`${TODAY}T12:00:00Z`);

const setUpDeviceOnDay = (journeyDay) =>
  setUpDevice({ counts: [...listCompletedCounts(journeyDay - 1), 0] });

const failStorage = (device, method) =>
  jest.spyOn(device.storage, method).mockRejectedValue(new Error('disk I/O error'));

async function relaunchOffline(device) {
  await advanceTime();
  await device.kill();
  device.setOnline(false);
  await device.launch();
}

test('17 taps, kill, reopen shows 17', async () => {
  const { device } = await setUpDevice();
  device.tap(17);

  await relaunchOffline(device);

  expect(device.getState()).toMatchObject({ status: 'ready', count: 17 });
});

test('start opens from storage without waiting for the server', async () => {
  const { device } = await setUpDevice({ counts: [25, 12] });
  device.transport.inject(UPLOAD_URL, createResponseGate().fault);

  await device.launch();

  expect(device.getState()).toMatchObject({ status: 'ready', count: 12, currentStreak: 1 });
});

test('with nothing stored and the server down, the journey is unavailable until a retry', async () => {
  const server = createFakeServer();
  const device = await launchDevice(server);
  device.transport.inject(UPLOAD_URL, dropRequest);
  await device.signIn(server.createSession(server.addUser()));
  expect(device.getState().status).toBe('unavailable');

  device.transport.clearFaults();
  await advanceTime(MINUTE_MS);

  expect(device.getState().status).toBe('ready');
});

test.each([0, 1, 2, 3, 4, 5])('a kill after %i writes of an upload counts once', async (count) => {
  // The upload ends day 143, which also archives the first history chunk.
  const { device, user } = await setUpDeviceOnDay(142);
  device.tap(9);
  await advanceTime();
  jest.setSystemTime(Date.now() + DAY_MS);
  const { totalCount } = device.getState();
  device.killAfterWrites(count);
  await device.journey.sync();

  await relaunchOffline(device);
  expect(device.getState().totalCount).toBe(totalCount);
  device.setOnline(true);
  await advanceTime();

  expect([device.getState().totalCount, user.journey.getCount(TODAY)]).toEqual([totalCount, 9]);
});

test('stop waits for pending writes', async () => {
  const { device } = await setUpDevice();
  device.tap(4);

  await device.journey.stop();
  await device.launch();

  expect(device.getState().count).toBe(4);
});

test('a response that arrives after stop writes nothing', async () => {
  const { device } = await setUpDevice();
  const gate = createResponseGate();
  device.transport.inject(UPLOAD_URL, gate.fault);
  device.tap(25);
  await advanceTime();
  await device.journey.stop();
  const setItem = jest.spyOn(device.storage, 'setItem');

  gate.release();
  await advanceTime(MINUTE_MS);

  expect(setItem).not.toHaveBeenCalled();
});

describe('cost', () => {
  test.each([1, 3650])('a tap on day %i makes one write under 1 KB', async (journeyDay) => {
    const { device } = await setUpDeviceOnDay(journeyDay);
    for (let index = 0; index < 200; index += 1) device.journey.addCount(1 + (index % 2) * 499);
    await advanceTime();
    const setItem = jest.spyOn(device.storage, 'setItem');

    device.tap();
    await advanceTime();

    expect(setItem).toHaveBeenCalledTimes(1);
    expect(setItem.mock.calls[0].join('').length).toBeLessThan(1024);
  });

  test('a launch on day 3,650 reads under 4 KB', async () => {
    const { device } = await setUpDeviceOnDay(3650);
    const getItem = jest.spyOn(device.storage, 'getItem');

    await relaunchOffline(device);

    const values = await Promise.all(getItem.mock.results.map(({ value }) => value));
    expect(values.join('').length).toBeLessThan(4096);
    expect(device.getState()).toMatchObject({ journeyDay: 3650, currentStreak: 3649 });
  });
});

describe('a failed write', () => {
  test('is shown, and reported once', async () => {
    const { device } = await setUpDevice();
    failStorage(device, 'setItem');

    device.tap(3);
    await advanceTime(MINUTE_MS);

    expect(device.getState()).toMatchObject({ count: 3, syncProblem: 'storage' });
    expect(listReportLabels(device)).toEqual(['storage.write']);
  });

  test('is retried without another tap', async () => {
    const { device } = await setUpDevice();
    jest.spyOn(device.storage, 'setItem').mockRejectedValueOnce(new Error('disk full'));
    device.tap(3);

    await advanceTime(2_000);
    expect(device.getState().syncProblem).toBeNull();
    await relaunchOffline(device);

    expect(device.getState().count).toBe(3);
  });

  test('delays the upload until the batch is stored', async () => {
    const { device, user } = await setUpDevice();
    const setItem = failStorage(device, 'setItem');
    device.tap(3);
    await device.journey.sync();
    expect(device.transport.requests).toEqual([]);

    setItem.mockRestore();
    await advanceTime(MINUTE_MS);

    expect(user.journey.getCount()).toBe(3);
  });
});

test('a failed read overwrites nothing and is retried', async () => {
  const { device } = await setUpDevice();
  device.tap(8);
  await advanceTime();
  const getItem = failStorage(device, 'getItem');
  await device.launch();
  await advanceTime(MINUTE_MS);
  expect(device.getState()).toMatchObject({ status: 'unavailable', syncProblem: 'storage' });

  getItem.mockRestore();
  await advanceTime(MINUTE_MS);

  expect(device.getState()).toMatchObject({ status: 'ready', count: 8 });
});

describe.each([':queue:open', ':queue:sealed', ':journey'])('the record %s', (suffix) => {
  test.each([
    ['truncated JSON', '{"version":1,"bat'],
    ['missing fields', '{"version":1}'],
    ['a newer version', '{"version":2,"batches":[],"rejectedBatches":[]}'],
  ])('with %s is kept aside and reported', async (name, text) => {
    const { device } = await setUpDevice();
    device.tap(2);
    await device.journey.sync();
    await device.kill();
    device.storage.entries.set(findStorageKey(device, suffix), text);

    await device.launch();
    await device.journey.sync();

    expect([...device.storage.entries.values()]).toContain(text);
    expect(listReportLabels(device)).toEqual(['storage.unreadable']);
    expect(device.getState()).toMatchObject({ status: 'ready', count: 2 });
  });
});

describe('history', () => {
  test('lists every date with local taps, from storage alone', async () => {
    const { device } = await setUpDeviceOnDay(300);
    await relaunchOffline(device);
    device.tap(3);

    const history = await device.journey.loadHistory();

    expect(history).toHaveLength(300);
    expect([history[0], history[299]]).toEqual([
      { date: addDays(TODAY, -299), journeyDay: 1, goal: 25, count: 25, status: 'completed' },
      { date: TODAY, journeyDay: 300, goal: 250, count: 3, status: 'pending' },
    ]);
  });

  test('recentDays holds the 14 dates before today', async () => {
    const { device } = await setUpDeviceOnDay(143);
    const history = await device.journey.loadHistory();
    expect(device.getState().recentDays).toEqual(history.slice(-15, -1));
  });

  test("another device's batch for an archived date repairs the streak", async () => {
    const counts = [25, 0, ...listCompletedCounts(299).slice(2), 0];
    const { device, user } = await setUpDevice({ counts });
    expect(device.getState().currentStreak).toBe(297);

    user.journey.applyBatch({ id: 'late', date: addDays(TODAY, -298), delta: 30 });
    await device.journey.sync();
    await relaunchOffline(device);

    expect(device.getState().currentStreak).toBe(299);
  });

  test('a damaged chunk is fetched again', async () => {
    const { device } = await setUpDeviceOnDay(300);
    device.storage.entries.set(findStorageKey(device, ':history:1'), '{');

    await expect(device.journey.loadHistory()).rejects.toThrow('history chunk 1 is missing');
    await advanceTime();

    expect(await device.journey.loadHistory()).toHaveLength(300);
  });
});
