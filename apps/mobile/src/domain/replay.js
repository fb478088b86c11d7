/**
 * @typedef {object} Totals The result of the fold after some date.
 * @property {number} currentStreak
 * @property {number} bestStreak
 * @property {number} freezesHeld
 * @property {number} consecutiveCount Completed dates since the last frozen or missed one.
 * @property {number} totalCount
 *
 * @typedef {object} DayFacts
 * @property {number} count
 * @property {number} goal
 * @property {number} freezeLimit
 * @property {boolean} isExempt
 * @property {boolean} isToday
 */

export const DAYS_PER_FREEZE = 7;

/** @type {Totals} */
export const INITIAL_TOTALS = {
  currentStreak: 0,
  bestStreak: 0,
  freezesHeld: 0,
  consecutiveCount: 0,
  totalCount: 0,
};

/**
 * Folds one date into the totals of the dates before it.
 * @param {Totals} previous
 * @param {DayFacts} day
 */
export function replayDay(previous, day) {
  const totals = {
    ...previous,
    freezesHeld: Math.min(previous.freezesHeld, day.freezeLimit),
    totalCount: previous.totalCount + day.count,
  };
  if (day.count >= day.goal) {
    totals.currentStreak += 1;
    totals.bestStreak = Math.max(totals.bestStreak, totals.currentStreak);
    totals.consecutiveCount += 1;
    if (totals.consecutiveCount % DAYS_PER_FREEZE === 0) {
      totals.freezesHeld = Math.min(totals.freezesHeld + 1, day.freezeLimit);
    }
    return { status: 'completed', totals };
  }
  if (day.isToday) return { status: 'pending', totals };
  if (day.isExempt) return { status: 'frozen', totals };

  totals.consecutiveCount = 0;
  if (totals.freezesHeld > 0) {
    totals.freezesHeld -= 1;
    return { status: 'frozen', totals };
  }
  totals.currentStreak = 0;
  return { status: 'missed', totals };
}

/**
 * Folds consecutive dates, oldest first, starting from `initialTotals`.
 * @param {DayFacts[]} days
 * @returns {{statuses: string[], totals: Totals}}
 */
export function replayDays(days, initialTotals = INITIAL_TOTALS) {
  const statuses = [];
  let totals = initialTotals;
  for (const day of days) {
    const result = replayDay(totals, day);
    statuses.push(result.status);
    totals = result.totals;
  }
  return { statuses, totals };
}
