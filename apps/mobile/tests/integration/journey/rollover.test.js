import { advanceTime, installFakeTimers } from '../../support/fakeClock';
import { listCompletedCounts } from '../../support/fakeJourney';
import { DAY_MS, MINUTE_MS, setUpDevice } from '../../support/setUpDevice';

installFakeTimers('2027-06-10T12:00:00Z');

const HOUR_MS = 60 * MINUTE_MS;

const advanceTo = (instant) => advanceTime(Date.parse(instant) - Date.now());

test('taps at 23:59:59 and 00:00:01 land on two dates', async () => {
  const { device, user } = await setUpDevice({ timeZone: 'Asia/Jakarta' });
  await advanceTo('2027-06-10T23:59:59+07:00');
  device.tap();
  await advanceTime(2_000);
  device.tap(2);

  await device.journey.sync();

  expect(['2027-06-10', '2027-06-11'].map((date) => user.journey.getCount(date))).toEqual([1, 2]);
});

test('the state rolls over at midnight without a tap', async () => {
  const { device } = await setUpDevice({ counts: [25] });

  await advanceTo('2027-06-11T00:00:00Z');

  expect(device.getState()).toMatchObject({ today: '2027-06-11', goal: 30, count: 0 });
});

test('a tap after midnight counts for the new date even if no timer has run', async () => {
  const { device } = await setUpDevice({ counts: [20] });
  device.clock.setTime('2027-06-11T00:00:01Z');

  expect(device.journey.addCount()).toMatchObject({ count: 1, goal: 30 });
});

test('an incomplete day uses the freeze and keeps the streak', async () => {
  const { device } = await setUpDevice({ counts: [...listCompletedCounts(8), 0] });

  await advanceTime(DAY_MS);

  expect(device.getState()).toMatchObject({ currentStreak: 8, freezesHeld: 0 });
  expect(device.getState().recentDays.at(-1).status).toBe('frozen');
});

test('an incomplete day without a freeze resets the streak', async () => {
  const { device } = await setUpDevice({ counts: [...listCompletedCounts(7), 0, 55, 0] });

  await advanceTime(DAY_MS);

  expect(device.getState()).toMatchObject({ currentStreak: 0, bestStreak: 8 });
});

describe('a wrong phone clock', () => {
  test('moved forward and back destroys nothing', async () => {
    const { device } = await setUpDevice({ counts: [...listCompletedCounts(8), 10] });
    const expectedState = device.getState();
    device.clock.setTime('2027-07-10T12:00:00Z');
    await device.launch();
    await device.journey.sync();
    expect(device.getState().currentStreak).toBe(0);

    device.clock.setTime('2027-06-10T12:00:00Z');
    await advanceTime(MINUTE_MS);

    expect(device.getState()).toEqual({ ...expectedState, revision: expect.any(Number) });
  });

  test("in the past counts toward the server's date", async () => {
    const { device, user } = await setUpDevice();
    device.clock.setTime('2020-01-01T00:00:00Z');

    device.tap(3);
    await device.journey.sync();

    expect(user.journey.getCount('2027-06-10')).toBe(3);
  });

  async function setUpDeferredTaps() {
    const { device, user } = await setUpDevice({ counts: [4] });
    device.clock.setTime('2027-06-13T12:00:00Z');
    device.tap(6);
    await device.journey.sync();
    return { device, user };
  }

  test('days ahead keeps the taps and names the clock as the problem', async () => {
    const { device } = await setUpDeferredTaps();
    expect(device.getState()).toMatchObject({
      count: 6,
      hasPendingTaps: true,
      syncProblem: 'clock',
    });
  });

  test('once corrected moves the deferred taps to today', async () => {
    const { device, user } = await setUpDeferredTaps();

    device.clock.setTime('2027-06-10T12:00:00Z');
    await advanceTime(10_000);

    expect(user.journey.getCount()).toBe(10);
    expect(device.getState()).toMatchObject({ count: 10, syncProblem: null });
  });

  test('once corrected moves an unsent undo along with its deferred tap', async () => {
    const { device } = await setUpDeferredTaps();
    device.setOnline(false);
    device.journey.undo();
    await advanceTime();

    device.clock.setTime('2027-06-10T12:00:00Z');
    await device.launch();

    expect(device.getState().count).toBe(9);
  });

  test('a minute ahead at midnight shows no problem and uploads later', async () => {
    const { device, user } = await setUpDevice();
    await advanceTo('2027-06-10T23:59:30Z');
    device.clock.setTime('2027-06-11T00:00:30Z');
    device.tap();
    await device.journey.sync();
    expect(device.getState()).toMatchObject({ hasPendingTaps: true, syncProblem: null });

    await advanceTime(MINUTE_MS);

    expect(user.journey.getCount('2027-06-11')).toBe(1);
  });
});

test.each([
  ['Europe/London', 'America/Los_Angeles', '2027-06-10T23:00:00Z', '2027-06-12T07:00:00Z'],
  ['America/Los_Angeles', 'Europe/London', '2027-06-11T07:00:00Z', '2027-06-11T23:00:00Z'],
])('%s to %s repeats no date and ends no day early', async (timeZone, newTimeZone, ...dayEnds) => {
  const { device, user } = await setUpDevice({ timeZone });
  user.journey.changeTimeZone(newTimeZone);
  await device.journey.sync();
  device.setOnline(false);
  const rollovers = new Map([[device.getState().today, null]]);
  device.journey.subscribe(({ today }) => rollovers.has(today) || rollovers.set(today, Date.now()));

  await advanceTo(dayEnds[1]);

  expect([...rollovers]).toEqual([
    ['2027-06-10', null],
    ['2027-06-11', Date.parse(dayEnds[0])],
    ['2027-06-12', Date.parse(dayEnds[1])],
  ]);
});

test('a date that a zone change skips offline is frozen without a freeze', async () => {
  const { device, user } = await setUpDevice({ timeZone: 'Pacific/Pago_Pago', counts: [25] });
  user.journey.changeTimeZone('Pacific/Apia');
  await device.journey.sync();

  await advanceTo('2027-06-11T11:00:00Z');

  expect(device.getState()).toMatchObject({
    today: '2027-06-12',
    currentStreak: 1,
    recentDays: [{ status: 'completed' }, { status: 'frozen' }],
  });
});

describe('Premium', () => {
  function setUpSubscriber(remainingMs) {
    const period = { startsAt: Date.now() - 30 * DAY_MS, endsAt: Date.now() + remainingMs };
    return setUpDevice({ counts: [...listCompletedCounts(14), 0], premiumPeriods: [period] });
  }

  test('expiry while the app is open caps the freezes', async () => {
    const { device } = await setUpSubscriber(HOUR_MS);
    const premiumExpiresAt = Date.now() + HOUR_MS;
    expect(device.getState()).toMatchObject({ isPremium: true, premiumExpiresAt, freezesHeld: 2 });

    await advanceTime(HOUR_MS);

    expect(device.getState()).toMatchObject({
      isPremium: false,
      premiumExpiresAt: null,
      freezesHeld: 1,
    });
  });

  test('a date that ends offline takes its freeze limit from its end', async () => {
    const { device } = await setUpSubscriber(HOUR_MS);

    await advanceTime(DAY_MS);

    expect(device.getState()).toMatchObject({ currentStreak: 14, freezesHeld: 0 });
  });

  test('a purchase is active at once on a phone whose clock is behind', async () => {
    const period = { startsAt: Date.now(), endsAt: Date.now() + DAY_MS };
    const { device } = await setUpDevice({ premiumPeriods: [period] });
    device.clock.setTime('2027-06-10T11:58:00Z');

    await device.journey.sync();

    expect(device.getState().isPremium).toBe(true);
  });
});
