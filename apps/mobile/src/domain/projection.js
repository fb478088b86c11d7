import {
  addDays,
  getDayEnd,
  getDaysBetween,
  getLaterDate,
  getToday,
  resolveCalendar,
} from './calendar';
import { getGoal, getPhase } from './goal';
import { getFreezeLimit, getPremiumExpiry } from './premium';
import { DAYS_PER_FREEZE, replayDay, replayDays } from './replay';

/**
 * @typedef {object} Snapshot The journey as the server last reported it.
 * @property {string} startDate
 * @property {string} today
 * @property {number} serverNow
 * @property {number} revision
 * @property {import('./calendar').Calendar} calendar
 * @property {import('./premium').PremiumPeriod[]} premiumPeriods
 * @property {number} firstDayIndex Days from `startDate` to `days[0]`.
 * @property {import('./replay').Totals} checkpoint The fold of all dates before `days[0]`.
 * @property {[count: number, goal: number, freezeLimit: number][]} days Up to `today`.
 * @property {string[]} acknowledgedIds Batches of the last upload that `days` includes.
 *
 * @typedef {{id: string, date: string, delta: number}} Batch
 */

export const RECENT_DAY_COUNT = 14;
const MAX_DAY_COUNT = 1_000_000;

export const clampCount = (count) => Math.min(Math.max(count, 0), MAX_DAY_COUNT);

/** A phone clock that runs behind cannot reopen a date, or delay a purchase, that the server saw. */
function getEffectiveTime(snapshot, phoneNow) {
  const now = Math.max(phoneNow, snapshot.serverNow);
  const calendar = resolveCalendar(snapshot.calendar, now);
  return { now, calendar, today: getLaterDate(getToday(calendar, now), snapshot.today) };
}

/** Lists the facts of each date from `snapshot.days[0]` to today, with `batches` added. */
function listDays(snapshot, batches, { now, calendar, today }) {
  const { startDate, firstDayIndex, premiumPeriods } = snapshot;
  const firstDate = addDays(startDate, firstDayIndex);
  const length = Math.max(getDaysBetween(firstDate, today), 0) + 1;

  const days = Array.from({ length }, (_, index) => {
    const date = addDays(firstDate, index);
    const journeyDay = firstDayIndex + index + 1;
    const isToday = index === length - 1;
    const [count = 0, goal = getGoal(journeyDay), storedLimit] = snapshot.days[index] ?? [];
    // The server's freezeLimit is final only for dates that had ended when it answered.
    const freezeLimit =
      date < snapshot.today
        ? storedLimit
        : getFreezeLimit(premiumPeriods, isToday ? now : getDayEnd(snapshot.calendar, date));
    const isExempt = calendar.exemptDates.includes(date);
    return { date, journeyDay, goal, count, freezeLimit, isExempt, isToday };
  });

  for (const batch of batches) {
    const day = days[getDaysBetween(firstDate, getLaterDate(batch.date, startDate))];
    if (day) day.count = clampCount(day.count + batch.delta);
  }
  return days;
}

function attachStatuses(days, statuses) {
  return days.map(({ date, journeyDay, goal, count }, index) => ({
    date,
    journeyDay,
    goal,
    count,
    status: statuses[index],
  }));
}

/**
 * Returns every date that `snapshot` covers, continued to today, with `batches` added.
 * @param {Snapshot} snapshot
 * @param {Batch[]} batches
 */
export function projectHistory(snapshot, batches, phoneNow) {
  const days = listDays(snapshot, batches, getEffectiveTime(snapshot, phoneNow));
  return attachStatuses(days, replayDays(days, snapshot.checkpoint).statuses);
}

/**
 * Derives everything that a tap leaves unchanged. The result holds from `validFrom` until
 * `validUntil`, the next midnight or Premium boundary.
 * @param {Snapshot} snapshot
 * @param {Batch[]} batches
 */
export function projectJourney(snapshot, batches, phoneNow) {
  const time = getEffectiveTime(snapshot, phoneNow);
  const pastDays = listDays(snapshot, batches, time);
  const day = pastDays.pop();
  const { statuses, totals } = replayDays(pastDays, snapshot.checkpoint);
  const dayEndsAt = getDayEnd(time.calendar, day.date);
  const premiumExpiresAt = getPremiumExpiry(snapshot.premiumPeriods, time.now);
  const premiumBoundaries = snapshot.premiumPeriods
    .flatMap(({ startsAt, endsAt }) => [startsAt, endsAt])
    .filter((instant) => instant > time.now);

  return {
    day,
    pastTotals: totals,
    validFrom: phoneNow,
    validUntil: Math.min(dayEndsAt, ...premiumBoundaries),
    fields: {
      today: day.date,
      dayEndsAt,
      startDate: snapshot.startDate,
      journeyDay: day.journeyDay,
      phase: getPhase(day.journeyDay),
      goal: day.goal,
      recentDays: attachStatuses(pastDays, statuses).slice(-RECENT_DAY_COUNT),
      isPremium: premiumExpiresAt !== null,
      premiumExpiresAt,
      calendar: time.calendar,
      revision: snapshot.revision,
    },
  };
}

/** Derives the fields that depend on today's `count`, in constant time. */
export function projectCount({ day, pastTotals }, count) {
  const { status, totals } = replayDay(pastTotals, { ...day, count });
  const { currentStreak, bestStreak, freezesHeld, totalCount } = totals;
  const isCompleted = status === 'completed';
  const didEarnFreeze = freezesHeld > pastTotals.freezesHeld;
  const daysToNextFreeze =
    freezesHeld < day.freezeLimit
      ? DAYS_PER_FREEZE - (totals.consecutiveCount % DAYS_PER_FREEZE)
      : null;
  return {
    count,
    isCompleted,
    currentStreak,
    bestStreak,
    freezesHeld,
    didEarnFreeze,
    daysToNextFreeze,
    totalCount,
  };
}
