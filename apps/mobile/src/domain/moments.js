import { JOURNEY_LENGTH, PHASES } from './goal';

/** Reports whether `recentDays` reaches back to `firstDay` with no match from that day on. */
function isFirstSince({ journeyDay, recentDays }, firstDay, isMatch) {
  const elapsedDayCount = journeyDay - firstDay;
  if (elapsedDayCount < 0 || elapsedDayCount > recentDays.length) return false;
  return !recentDays.some((day) => day.journeyDay >= firstDay && isMatch(day));
}

function getCompletionMoments(journey) {
  const isFirstCompletion = isFirstSince(journey, JOURNEY_LENGTH, (day) => day.count >= day.goal);
  return [isFirstCompletion && 'journeyCompleted', journey.didEarnFreeze && 'freezeEarned'];
}

function getReturnMoment({ recentDays, calendar }) {
  const yesterday = recentDays.at(-1);
  if (yesterday?.status === 'frozen') {
    // An exempt date is frozen without using a freeze.
    return !calendar.exemptDates.includes(yesterday.date) && 'freezeUsed';
  }
  if (yesterday?.status !== 'missed') return false;
  // Someone who counts every day but stays below the goal was never away.
  return (yesterday.count === 0 || recentDays.at(-2)?.status !== 'missed') && 'welcomeBack';
}

function getPhaseMoment(journey) {
  const { name, firstDay } = PHASES.find((phase) => phase.name === journey.phase);
  return firstDay > 1 && isFirstSince(journey, firstDay, (day) => day.count > 0) && name;
}

/**
 * Returns the name of the moment that Home shows today, or null. A moment derives from the days
 * alone and lapses at midnight, so a new phone has no backlog of them.
 * @param {object} journey The journey's state.
 * @param {Record<string, string>} seenDates The date on which each moment was last dismissed.
 */
export function getMoment(journey, seenDates) {
  const dayMoments = journey.isCompleted
    ? getCompletionMoments(journey)
    : [getReturnMoment(journey)];
  const moments = [...dayMoments, getPhaseMoment(journey)];
  return moments.find((name) => name && seenDates[name] !== journey.today) ?? null;
}
