import { MAX_BATCH_DELTA } from '../../../src/api/journey';
import { advanceTime, installFakeTimers } from '../../support/fakeClock';
import { listCompletedCounts } from '../../support/fakeJourney';
import { DAY_MS, launchDevice, setUpDevice, UPLOAD_URL } from '../../support/setUpDevice';

installFakeTimers('2027-06-10T12:00:00Z');

test('only tap 25 of 25 completes the goal', async () => {
  const { device } = await setUpDevice({ counts: [23] });

  expect(device.tap(3)).toEqual([
    { count: 24, goal: 25, didCompleteGoal: false },
    { count: 25, goal: 25, didCompleteGoal: true },
    { count: 26, goal: 25, didCompleteGoal: false },
  ]);
});

test('completing the goal extends the streak at once', async () => {
  const { device } = await setUpDevice({ counts: [25, 29] });

  device.tap();

  expect(device.getState()).toMatchObject({ isCompleted: true, currentStreak: 2, totalCount: 55 });
});

test('a tap keeps the identity of object fields', async () => {
  const { device } = await setUpDevice({ counts: [25, 0] });
  const { recentDays, calendar } = device.getState();

  device.tap();
  await device.journey.sync();

  expect(device.getState().recentDays).toBe(recentDays);
  expect(device.getState().calendar).toBe(calendar);
});

test.each([0, -1, 1.5, NaN, '3', MAX_BATCH_DELTA + 1])('addCount(%p) throws', async (amount) => {
  const { device } = await setUpDevice();
  expect(() => device.journey.addCount(amount)).toThrow(RangeError);
});

test('a new batch starts before a delta would pass the limit', async () => {
  const { device } = await setUpDevice({ counts: [25] });

  device.journey.addCount(MAX_BATCH_DELTA);
  device.tap();
  await device.journey.sync();

  const [{ batches }] = device.transport.getBodies(UPLOAD_URL);
  expect(batches.map(({ delta }) => delta)).toEqual([MAX_BATCH_DELTA, 1]);
});

test('an amount that passes the daily maximum is reduced to fit', async () => {
  const { device } = await setUpDevice({ counts: [999_990] });

  device.journey.addCount(100);

  expect(device.getState()).toMatchObject({ count: 1_000_000, undoAmount: 10 });
});

describe('undo', () => {
  test('removes entries whole, last first', async () => {
    const { device } = await setUpDevice();
    device.tap(2);
    device.journey.addCount(33);

    const counts = Array.from({ length: 4 }, () => {
      device.journey.undo();
      return device.getState().count;
    });

    expect(counts).toEqual([2, 1, 0, 0]);
  });

  test('survives an upload and a restart', async () => {
    const { device, user } = await setUpDevice({ counts: [3] });
    device.journey.addCount(10);
    await device.journey.sync();
    await device.launch();

    device.journey.undo();
    await device.journey.sync();

    expect([device.getState().count, user.journey.getCount()]).toEqual([3, 3]);
  });

  test('below the goal takes back the streak and the earned freeze', async () => {
    const { device } = await setUpDevice({ counts: [...listCompletedCounts(6), 44] });
    device.tap();
    expect(device.getState()).toMatchObject({ currentStreak: 7, freezesHeld: 1 });

    device.journey.undo();

    expect(device.getState()).toMatchObject({
      isCompleted: false,
      currentStreak: 6,
      freezesHeld: 0,
    });
  });

  test("does not remove another device's taps", async () => {
    const { server, user, device } = await setUpDevice();
    device.tap(5);
    await device.journey.sync();
    const otherDevice = await launchDevice(server, user);

    otherDevice.journey.undo();

    expect(otherDevice.getState()).toMatchObject({ count: 5, undoAmount: 0 });
  });

  test("does not remove yesterday's taps", async () => {
    const { device } = await setUpDevice();
    device.tap(5);
    await advanceTime(DAY_MS);

    device.journey.undo();

    expect(device.getState()).toMatchObject({ count: 0, totalCount: 5, undoAmount: 0 });
  });

  test('of an unsent tap leaves nothing to upload', async () => {
    const { device } = await setUpDevice();
    device.tap();

    device.journey.undo();

    expect(device.getState().hasPendingTaps).toBe(false);
  });
});
