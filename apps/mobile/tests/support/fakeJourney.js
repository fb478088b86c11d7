import {
  addDays,
  getDayEnd,
  getDaysBetween,
  getToday,
  resolveCalendar,
} from '../../src/domain/calendar';
import { getGoal } from '../../src/domain/goal';
import { getFreezeLimit } from '../../src/domain/premium';
import { clampCount } from '../../src/domain/projection';

const formatInstant = (instant) => new Date(instant).toISOString();

export function createCalendar(timeZone) {
  return { timeZone, minimumDate: null, pendingTimeZone: null, effectiveAt: null, exemptDates: [] };
}

/** Returns the calendar that the server reports after a zone change requested at `now`. */
export function requestTimeZone(calendar, timeZone, now) {
  const current = resolveCalendar(calendar, now);
  const effectiveAt = formatInstant(getDayEnd(current, getToday(current, now)));
  return { ...current, pendingTimeZone: timeZone, effectiveAt };
}

/** Lists the counts of `dayCount` completed days, from day 1. */
export function listCompletedCounts(dayCount) {
  return Array.from({ length: dayCount }, (_, index) => getGoal(index + 1));
}

/** Creates the fake server's side of one journey. The last of `counts` is today's. */
export function createFakeJourney({ counts = [0], timeZone = 'UTC', premiumPeriods = [] }) {
  let calendar = createCalendar(timeZone);
  const startDate = addDays(getToday(calendar, Date.now()), 1 - counts.length);
  const countsByDate = new Map(counts.map((count, index) => [addDays(startDate, index), count]));
  const appliedIds = new Set();
  // Indexed by revision: the oldest date that a client at that revision may need again.
  const oldestStaleDates = [startDate];

  function applyBatch({ id, date, delta }) {
    if (appliedIds.has(id)) return 'duplicate';
    if (date > getToday(calendar, Date.now())) return 'deferred';
    appliedIds.add(id);
    countsByDate.set(date, clampCount((countsByDate.get(date) ?? 0) + delta));
    oldestStaleDates.push([oldestStaleDates.pop(), date].sort()[0]);
    return 'applied';
  }

  function buildResponse(sinceRevision = 0) {
    const now = Date.now();
    const today = getToday(calendar, now);
    oldestStaleDates.push(today);
    const [firstDate] = oldestStaleDates.slice(sinceRevision).sort();
    const days = Array.from({ length: getDaysBetween(firstDate, today) + 1 }, (_, index) => {
      const date = addDays(firstDate, index);
      return {
        date,
        goal: getGoal(getDaysBetween(startDate, date) + 1),
        count: countsByDate.get(date) ?? 0,
        freezeLimit: getFreezeLimit(premiumPeriods, Math.min(getDayEnd(calendar, date), now)),
      };
    });
    return {
      today,
      startDate,
      days,
      revision: oldestStaleDates.length - 1,
      serverNow: formatInstant(now),
      calendar: resolveCalendar(calendar, now),
      premiumPeriods: premiumPeriods.map(({ startsAt, endsAt }) => ({
        startsAt: formatInstant(startsAt),
        endsAt: formatInstant(endsAt),
      })),
    };
  }

  return {
    applyBatch,
    buildResponse,
    getCount: (date = getToday(calendar, Date.now())) => countsByDate.get(date) ?? 0,
    changeTimeZone(newTimeZone) {
      calendar = requestTimeZone(calendar, newTimeZone, Date.now());
    },
  };
}
