import { getDay, getPeriodIndex, getPeriodRange, listLatestDays } from '../../../src/domain/days';
import { createJourneyState } from '../../support/createJourneyState';
import { listCompletedCounts } from '../../support/fakeJourney';

const dayThirty = createJourneyState([...listCompletedCounts(29), 7]);
const staleHistory = Array.from({ length: 30 }, () => ({ count: 1, status: 'missed' }));

test("today comes from the journey's state, not from history", () => {
  expect(getDay(dayThirty, 30, staleHistory)).toMatchObject({ count: 7, status: 'pending' });
});

test('the oldest recent day takes precedence over history', () => {
  expect(getDay(dayThirty, 16, staleHistory).status).toBe('completed');
});

test('an older day comes from history', () => {
  expect(getDay(dayThirty, 15, staleHistory)).toBe(staleHistory[14]);
});

test('an older day without history is unknown, not missed', () => {
  expect(getDay(dayThirty, 1)).toMatchObject({ date: '2027-01-01', status: 'unknown' });
});

test('a future day has its date and goal', () => {
  expect(getDay(dayThirty, 33)).toMatchObject({
    date: '2027-02-02',
    goal: 135,
    status: 'upcoming',
  });
});

test('the latest days end today', () => {
  expect(listLatestDays(dayThirty, 3).map((day) => day.journeyDay)).toEqual([28, 29, 30]);
});

test('the latest days never start before day 1', () => {
  const statuses = listLatestDays(createJourneyState([25, 0]), 3).map((day) => day.status);
  expect(statuses).toEqual(['completed', 'pending', 'upcoming']);
});

test.each([
  [1, 1, 66],
  [66, 1, 66],
  [67, 67, 132],
  [3650, 3631, 3696],
])('day %i is in the period from day %i to %i', (journeyDay, firstDay, lastDay) => {
  expect(getPeriodRange(getPeriodIndex(journeyDay))).toEqual({ firstDay, lastDay });
});
