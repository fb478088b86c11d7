import { addDays } from './calendar';
import { getGoal, JOURNEY_LENGTH } from './goal';

/**
 * @typedef {object} Day
 * @property {string} date
 * @property {number} journeyDay
 * @property {number} goal
 * @property {number} count
 * @property {'completed'|'frozen'|'missed'|'pending'|'upcoming'|'unknown'} status
 */

/**
 * Returns any day of the journey. Today and `recentDays` take precedence over `history`, which can
 * be stale. An older day that `history` lacks has the status 'unknown'.
 * @param {object} journey The journey's state.
 * @param {number} journeyDay
 * @param {Day[]} [history] Every day from day 1.
 * @returns {Day}
 */
export function getDay(journey, journeyDay, history = []) {
  const offset = journeyDay - journey.journeyDay;
  const pastDay = offset < 0 && (journey.recentDays.at(offset) ?? history[journeyDay - 1]);
  if (pastDay) return pastDay;

  const date = addDays(journey.today, offset);
  if (offset === 0) {
    const { goal, count, isCompleted } = journey;
    return { date, journeyDay, goal, count, status: isCompleted ? 'completed' : 'pending' };
  }
  const status = offset > 0 ? 'upcoming' : 'unknown';
  return { date, journeyDay, goal: getGoal(journeyDay), count: 0, status };
}

/** Returns the days from `firstDay` to `lastDay`, inclusive. */
export function listDayRange(journey, { firstDay, lastDay }, history) {
  return Array.from({ length: lastDay - firstDay + 1 }, (_, index) =>
    getDay(journey, firstDay + index, history),
  );
}

/** Returns the `dayCount` days that end today or, early in the journey, start at day 1. */
export function listLatestDays(journey, dayCount) {
  const lastDay = Math.max(journey.journeyDay, dayCount);
  return listDayRange(journey, { firstDay: lastDay - dayCount + 1, lastDay });
}

/** The grid shows one period of `JOURNEY_LENGTH` days. Period 0 is the 66-day journey itself. */
export function getPeriodIndex(journeyDay) {
  return Math.floor((journeyDay - 1) / JOURNEY_LENGTH);
}

export function getPeriodRange(periodIndex) {
  const firstDay = periodIndex * JOURNEY_LENGTH + 1;
  return { firstDay, lastDay: firstDay + JOURNEY_LENGTH - 1 };
}
