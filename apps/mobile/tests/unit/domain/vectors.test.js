import vectors from '../../../../../testdata/journey-vectors.json';
import { getDayEnd, getToday, resolveCalendar } from '../../../src/domain/calendar';
import { getGoal, getPhase } from '../../../src/domain/goal';
import { replayDays } from '../../../src/domain/replay';
import { createCalendar, requestTimeZone } from '../../support/fakeJourney';

test.each(vectors.goals)('day $journeyDay has goal $goal in $phase', (vector) => {
  const { journeyDay } = vector;
  expect({ journeyDay, goal: getGoal(journeyDay), phase: getPhase(journeyDay) }).toEqual(vector);
});

test.each(vectors.replays)('replay: $name', ({ days, expected }) => {
  const { statuses, totals } = replayDays(
    days.map((day, index) => ({
      ...day,
      goal: getGoal(index + 1),
      isToday: index === days.length - 1,
    })),
  );
  expect({ statuses, ...totals }).toMatchObject(expected);
});

test.each(vectors.calendars)('calendar: $name', ({ timeZone, timeZoneChanges, now, expected }) => {
  const calendar = timeZoneChanges.reduce(
    (current, change) => requestTimeZone(current, change.timeZone, Date.parse(change.requestedAt)),
    createCalendar(timeZone),
  );
  const today = getToday(calendar, Date.parse(now));

  expect({
    today,
    dayEndsAt: getDayEnd(calendar, today),
    exemptDates: resolveCalendar(calendar, Date.parse(now)).exemptDates,
  }).toEqual({ ...expected, dayEndsAt: Date.parse(expected.dayEndsAt) });
});
