import { advanceTime, installFakeTimers } from '../../support/fakeClock';
import { listCompletedCounts } from '../../support/fakeJourney';
import {
  createResponseGate,
  dropRequest,
  dropResponse,
  respondWith,
  respondWithApiError,
} from '../../support/fakeTransport';
import {
  DAY_MS,
  launchDevice,
  listReportLabels,
  MINUTE_MS,
  setUpDevice,
  UPLOAD_URL,
} from '../../support/setUpDevice';

installFakeTimers('2027-06-10T23:00:00Z');

const countUploads = (device) => device.transport.getBodies(UPLOAD_URL).length;

function recordCounts(device) {
  const counts = new Set();
  device.journey.subscribe(({ count }) => counts.add(count));
  return counts;
}

describe('schedule', () => {
  test('taps are uploaded 10 seconds after the first', async () => {
    const { device, user } = await setUpDevice();
    device.tap(3);

    await advanceTime(9_999);
    expect(user.journey.getCount()).toBe(0);
    await advanceTime(1);
    expect(user.journey.getCount()).toBe(3);
  });

  test('an idle app sends nothing', async () => {
    const { device } = await setUpDevice();
    await advanceTime(DAY_MS);
    expect(device.transport.requests).toEqual([]);
  });

  test.each([
    ['backgrounding', 3, (device) => device.setActive(false)],
    ['completing the goal', 25, (device) => device.tap(22)],
  ])('%s uploads at once', async (name, expectedCount, trigger) => {
    const { device, user } = await setUpDevice();
    device.tap(3);

    trigger(device);
    await advanceTime();

    expect(user.journey.getCount()).toBe(expectedCount);
  });

  test('offline taps are uploaded on reconnect', async () => {
    const { device, user } = await setUpDevice();
    device.setOnline(false);
    device.tap(40);
    await advanceTime(10 * MINUTE_MS);
    expect(device.getState()).toMatchObject({ hasPendingTaps: true, syncProblem: 'offline' });

    device.setOnline(true);
    await advanceTime();

    expect(user.journey.getCount()).toBe(40);
    expect(device.getState()).toMatchObject({ hasPendingTaps: false, syncProblem: null });
  });

  test('retries back off', async () => {
    const { device } = await setUpDevice();
    device.transport.inject(UPLOAD_URL, dropRequest);
    await device.journey.sync();

    await advanceTime(10 * MINUTE_MS);

    expect(countUploads(device)).toBeGreaterThan(10);
    expect(countUploads(device)).toBeLessThan(26);
  });

  test('a reconnect resets the backoff', async () => {
    const { device, user } = await setUpDevice();
    device.setOnline(false);
    device.tap();
    await advanceTime(10 * MINUTE_MS);
    device.transport.inject(UPLOAD_URL, dropRequest, 1);

    device.setOnline(true);
    await advanceTime(2_000);

    expect(user.journey.getCount()).toBe(1);
  });

  test('one upload is in flight at a time', async () => {
    const { device } = await setUpDevice();
    device.transport.inject(UPLOAD_URL, createResponseGate().fault);
    device.tap();
    await advanceTime(10_000);

    device.tap(30);
    await advanceTime(MINUTE_MS);

    expect(countUploads(device)).toBe(1);
  });
});

test('a lost response and a resend count once, and the display never doubles', async () => {
  const { device, user } = await setUpDevice();
  device.tap(7);
  const shownCounts = recordCounts(device);
  device.transport.inject(UPLOAD_URL, dropResponse, 1);

  await device.journey.sync();
  await device.journey.sync();

  expect(user.journey.getCount()).toBe(7);
  expect([...shownCounts]).toEqual([7]);
});

test('taps made during an upload stay on the display', async () => {
  const { device } = await setUpDevice();
  const gate = createResponseGate();
  device.transport.inject(UPLOAD_URL, gate.fault, 1);
  device.tap(7);
  await advanceTime(10_000);
  device.tap(2);

  gate.release();
  await advanceTime();

  expect(device.getState()).toMatchObject({ count: 9, hasPendingTaps: true });
});

test('two devices count 30 and 5, and both show 35', async () => {
  const { server, user, device } = await setUpDevice();
  const otherDevice = await launchDevice(server, user);
  device.tap(30);
  otherDevice.tap(5);

  await advanceTime(10_000);
  await device.journey.sync();

  expect([device.getState().count, otherDevice.getState().count]).toEqual([35, 35]);
});

test('a goal completed offline and uploaded three days later returns its freeze', async () => {
  const { server, user, device } = await setUpDevice({ counts: [...listCompletedCounts(7), 0] });
  const otherDevice = await launchDevice(server, user);
  device.setOnline(false);
  device.tap(50);
  jest.setSystemTime(Date.now() + 3 * DAY_MS);
  const getStatuses = () => otherDevice.getState().recentDays.map(({ status }) => status);
  await otherDevice.journey.sync();
  expect(getStatuses().slice(-3)).toEqual(['frozen', 'missed', 'missed']);

  device.setOnline(true);
  await advanceTime();
  await otherDevice.journey.sync();

  expect(getStatuses().slice(-3)).toEqual(['completed', 'frozen', 'missed']);
});

test.each([
  ['a 500', respondWithApiError(500, 'internal')],
  ["a captive portal's page", respondWith(200, '<html>Sign in to Wi-Fi</html>')],
  ["a captive portal's 400", respondWith(400, '<html>Bad request</html>')],
  ['JSON that is not a journey', respondWith(200, { success: true })],
  ['a 400 that no batch causes', respondWithApiError(400, 'invalid_request')],
])('%s drops no batch', async (name, fault) => {
  const { device, user } = await setUpDevice();
  device.tap(4);
  device.transport.inject(UPLOAD_URL, fault);
  await device.journey.sync();
  expect(device.getState()).toMatchObject({ count: 4, syncProblem: 'server' });

  device.transport.clearFaults();
  await device.journey.sync();

  expect(user.journey.getCount()).toBe(4);
});

test('a repeated server failure is reported once', async () => {
  const { device } = await setUpDevice();
  device.transport.inject(UPLOAD_URL, respondWithApiError(500, 'internal'));
  device.tap();

  await advanceTime(5 * MINUTE_MS);

  expect(listReportLabels(device)).toEqual(['sync.upload']);
});

describe.each([400, 413])('a batch that the server refuses with %i', (status) => {
  const REFUSED_AMOUNT = 13;

  async function setUpRefusedBatch() {
    const { device, user } = await setUpDevice();
    device.transport.inject(UPLOAD_URL, dropResponse);
    for (const amount of [2, 3]) {
      device.journey.addCount(amount);
      await device.journey.sync();
    }
    device.transport.inject(UPLOAD_URL, (config, forward) =>
      JSON.parse(config.data).batches.some(({ delta }) => delta === REFUSED_AMOUNT)
        ? respondWithApiError(status, 'invalid_request')(config)
        : forward(config),
    );
    device.journey.addCount(REFUSED_AMOUNT);
    const shownCounts = recordCounts(device);
    await device.journey.sync();
    return { device, user, shownCounts };
  }

  test('does not block later taps', async () => {
    const { device, user } = await setUpRefusedBatch();
    device.tap();
    await device.journey.sync();
    expect(user.journey.getCount()).toBe(6);
  });

  test('does not double the batches around it', async () => {
    const { shownCounts } = await setUpRefusedBatch();
    expect([...shownCounts]).toEqual([5]);
  });

  test('is reported and kept in storage', async () => {
    const { device, user } = await setUpRefusedBatch();
    await advanceTime();

    const record = JSON.parse(device.storage.entries.get(`sahar:user:${user.id}:queue:sealed`));
    expect(record.rejectedBatches).toMatchObject([{ delta: REFUSED_AMOUNT }]);
    expect(listReportLabels(device)).toEqual(['sync.rejectedBatch']);
  });

  test('cannot be undone', async () => {
    const { device } = await setUpRefusedBatch();
    expect(device.getState().undoAmount).toBe(0);
  });
});

test('a year offline uploads in pages, and the display never changes', async () => {
  const { device } = await setUpDevice();
  device.setOnline(false);
  for (let launchIndex = 0; launchIndex < 730; launchIndex += 1) {
    jest.setSystemTime(Date.now() + DAY_MS / 2);
    await device.launch();
    device.journey.addCount(125);
    await advanceTime();
  }
  const shownTotals = new Set();
  device.journey.subscribe((state) => shownTotals.add(`${state.totalCount}/${state.bestStreak}`));

  device.setOnline(true);
  await advanceTime();

  const batchCounts = device.transport.getBodies(UPLOAD_URL).map(({ batches }) => batches.length);
  expect(batchCounts.filter(Boolean)).toEqual([500, 230]);
  expect([...shownTotals]).toEqual([`${730 * 125}/365`]);
});
