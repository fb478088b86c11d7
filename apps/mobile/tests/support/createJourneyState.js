import { addDays } from '../../src/domain/calendar';
import { getGoal } from '../../src/domain/goal';
import { projectCount, projectJourney } from '../../src/domain/projection';
import { INITIAL_TOTALS } from '../../src/domain/replay';

const START_DATE = '2027-01-01';

/** Returns the state of a free user's journey that starts on 2027-01-01. The last count is today's. */
export function createJourneyState(counts, { exemptDates = [] } = {}) {
  const today = addDays(START_DATE, counts.length - 1);
  const snapshot = {
    startDate: START_DATE,
    today,
    serverNow: Date.parse(today),
    calendar: { timeZone: 'UTC', exemptDates },
    premiumPeriods: [],
    firstDayIndex: 0,
    checkpoint: INITIAL_TOTALS,
    days: counts.map((count, index) => [count, getGoal(index + 1), 1]),
  };
  const projection = projectJourney(snapshot, [], snapshot.serverNow);
  return { ...projection.fields, ...projectCount(projection, counts.at(-1)) };
}
