import { planReminders, setReminderTime } from '../../../src/domain/reminders';
import { areTimeZonesEquivalent } from '../../../src/domain/timeZoneComparison';

const NOON = '2027-03-05T12:00:00Z';
const createReminders = (times) => times.map((time) => ({ time, enabled: true }));

/** Returns the planned instants, in UTC to the minute. */
function planInstants({
  times = ['20:00'],
  reminders = createReminders(times),
  skipIfDone = true,
  isCompleted = false,
  now = NOON,
  today = now.slice(0, 10),
  ...calendarFields
} = {}) {
  const calendar = { timeZone: 'UTC', minimumDate: null, exemptDates: [], ...calendarFields };
  const journey = { calendar, today, isCompleted };
  return planReminders({ reminders, skipIfDone }, journey, Date.parse(now)).map(({ firesAt }) =>
    new Date(firesAt).toISOString().slice(0, 16),
  );
}

describe('planReminders', () => {
  test('a pending day keeps its later reminders and not its earlier ones', () => {
    expect(planInstants({ times: ['05:45', '20:00'] }).slice(0, 2)).toEqual([
      '2027-03-05T20:00',
      '2027-03-06T05:45',
    ]);
  });

  test('a completed day is skipped', () => {
    expect(planInstants({ isCompleted: true })[0]).toBe('2027-03-06T20:00');
  });

  test('a completed day is kept when skipIfDone is off', () => {
    expect(planInstants({ isCompleted: true, skipIfDone: false })[0]).toBe('2027-03-05T20:00');
  });

  test('a disabled reminder is not planned', () => {
    expect(planInstants({ reminders: [{ time: '20:00', enabled: false }] })).toEqual([]);
  });

  test.each([
    [['20:00'], '2027-05-03T20:00'],
    [['05:45', '13:30', '20:00'], '2027-03-25T05:45'],
  ])('the times %j give 60 occurrences, the last at %s', (times, lastInstant) => {
    expect(planInstants({ times }).slice(59)).toEqual([lastInstant]);
  });

  test('the wall-clock time holds across daylight saving', () => {
    const instants = planInstants({ timeZone: 'Europe/London', now: '2027-03-27T12:00:00Z' });
    expect(instants.slice(0, 2)).toEqual(['2027-03-27T20:00', '2027-03-28T19:00']);
  });

  test('a time that daylight saving moves onto another fires once', () => {
    const instants = planInstants({
      times: ['01:30', '02:30'],
      timeZone: 'Europe/London',
      now: '2027-03-27T12:00:00Z',
    });
    expect(instants.slice(0, 2)).toEqual(['2027-03-28T01:30', '2027-03-29T00:30']);
  });

  test('a pending westward change applies from the next date', () => {
    const instants = planInstants({
      timeZone: 'Europe/London',
      pendingTimeZone: 'America/Los_Angeles',
      effectiveAt: '2027-03-06T00:00:00Z',
    });
    expect(instants.slice(0, 2)).toEqual(['2027-03-05T20:00', '2027-03-07T04:00']);
  });

  test('an eastward change drops the times before the next date starts', () => {
    const instants = planInstants({
      times: ['05:45', '20:00'],
      now: '2027-03-05T20:00:00Z',
      timeZone: 'America/Los_Angeles',
      pendingTimeZone: 'Europe/London',
      effectiveAt: '2027-03-06T08:00:00Z',
    });
    expect(instants.slice(0, 2)).toEqual(['2027-03-06T04:00', '2027-03-06T20:00']);
  });

  test('a midnight reminder fires at the start of its date', () => {
    expect(planInstants({ times: ['00:00'], isCompleted: true })[0]).toBe('2027-03-06T00:00');
  });
});

describe('setReminderTime', () => {
  test('a moved reminder is enabled and sorted', () => {
    const reminders = [...createReminders(['13:30']), { time: '20:00', enabled: false }];
    expect(setReminderTime(reminders, '05:45', '20:00')).toEqual(
      createReminders(['05:45', '13:30']),
    );
  });

  test('the list never exceeds three', () => {
    expect(setReminderTime(createReminders(['05:45', '13:30', '20:00']), '21:00')).toEqual(
      createReminders(['05:45', '13:30', '21:00']),
    );
  });
});

test.each([
  ['Asia/Calcutta', 'Asia/Kolkata', true],
  ['UTC', 'Etc/UTC', true],
  ['Europe/London', 'UTC', false],
  ['Europe/London', 'America/Los_Angeles', false],
])('areTimeZonesEquivalent(%s, %s) is %s', (timeZone, otherTimeZone, expected) => {
  expect(areTimeZonesEquivalent(timeZone, otherTimeZone, Date.parse(NOON))).toBe(expected);
});
